import type { Reader, Table } from '../brokers/reader';
import { Refused } from '../refusal';
import type { Delimiter, Line } from './lines';
import { Row, Sheet, type FileHabits } from './row';

const SAMPLE_LINES = 300;

/** Case, spaces, marks and a unit in brackets vary between exports of one column. */
const plainName = (name: string) => name.toLowerCase().replace(/[(（].*|[^a-z]/g, '');

/** Where each of the table's columns stands, if these cells are its header. */
function placesIn(cells: readonly string[], { columns, knownBy, without = [] }: Table) {
  const names = cells.map(plainName);
  const find = (spellings: readonly string[]) =>
    spellings.map((name) => names.indexOf(plainName(name))).find((place) => place >= 0);
  if (find(without) !== undefined || knownBy.some((column) => find(columns[column]!) === undefined))
    return null;
  return Object.fromEntries(Object.entries(columns).map(([column, spellings]) => [column, find(spellings)]));
}

/** A header has several cells, and none of them is a number or a date. */
const mayBeHeader = (cells: readonly string[]) =>
  !cells.some((cell) => /^\W*\d[^a-z]*$/i.test(cell)) && cells.filter(Boolean).length > 2;

export const recognises = ({ tables, sections }: Reader, rows: readonly string[][]): boolean =>
  rows.some(
    (cells) =>
      sections?.test(cells.join(',')) ||
      (mayBeHeader(cells) && tables.some((table) => placesIn(cells, table))),
  );

/** Deals a file's lines out to the reader's tables. `rest` are those that belong to none. */
export class Tables {
  readonly found: { table: Table; sheet: Sheet }[] = [];
  readonly rest: Line[] = [];
  count = 0;
  private current: Sheet | null = null;
  private readonly file: FileHabits;

  constructor(
    private readonly reader: Reader,
    delimiter: Delimiter,
  ) {
    this.file = { sample: [], commas: delimiter === ',', monthFirst: !!reader.monthFirst };
  }

  add(line: Line): void {
    if ((this.count += 1) <= SAMPLE_LINES) for (const cell of line.cells) this.file.sample.push(cell.trim());
    if (mayBeHeader(line.cells)) {
      if (this.reader.tables.some((table) => this.start(table, line))) return;
      // Right under a header and as wide as it, such a row holds units and starts no other table.
      const isUnits =
        this.current?.rows.length === 0 && this.current.header.cells.length === line.cells.length;
      if (this.reader.sections && !isUnits) this.current = null;
    }
    if (this.current) this.current.rows.push(new Row(this.current, line.number, line.cells));
    else this.rest.push(line);
  }

  private start(table: Table, header: Line): boolean {
    const places = placesIn(header.cells, table);
    if (!places) return false;
    const missing = table.needs.find((column) => places[column] === undefined);
    if (missing) {
      throw new Refused({
        cause: 'missingColumn',
        broker: this.reader.name,
        column: table.columns[missing]![0]!,
      });
    }
    this.current = new Sheet(header, places, this.file);
    this.found.push({ table, sheet: this.current });
    return true;
  }
}
