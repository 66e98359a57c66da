import { READERS } from '../brokers';
import type { Reader } from '../brokers/reader';
import type { Fill, LeftOut } from '../fill';
import { Refused } from '../refusal';
import { stretch, type Work } from '../work';
import { DELIMITERS, firstRows, readLines, type Delimiter } from './lines';
import { otherFormat, otherTable } from './otherFiles';
import { recognises, Tables } from './tables';
import { rowTaker } from './take';

export interface FileContents {
  reader: Reader;
  fills: Fill[];
  leftOut: LeftOut[];
}

const ROWS_A_STEP = 500;
/** Enough of a report's other sections to say what it is. */
const ROWS_TO_NAME = 5000;

function recognise(text: string): { reader: Reader; delimiter: Delimiter } {
  for (const delimiter of DELIMITERS) {
    const rows = firstRows(text, delimiter);
    const reader = READERS.find((each) => recognises(each, rows));
    if (reader) return { reader, delimiter };
  }
  const named = DELIMITERS.map((delimiter) => otherTable(firstRows(text, delimiter)));
  throw new Refused({ cause: named.find(Boolean) ?? 'unknown' });
}

/** Goes by the steps within each wheel, since a file lists one wheel after another. */
function isNewestFirst(fills: readonly Fill[]): boolean {
  const dated = fills.filter(({ date }) => date);
  const direction = (fill: Fill, at: number) => {
    const last = dated[at - 1];
    return last?.wheel !== fill.wheel || last.date === fill.date ? 0 : last.date! < fill.date! ? 1 : -1;
  };
  return dated.reduce((balance, fill, at) => balance + direction(fill, at), 0) < 0;
}

/** Every row of a broker's file, as a fill or with the reason why it is none. Throws `Refused`. */
export function* readFile(file: string): Work<FileContents> {
  const text = file.replace(/^\ufeff/, '');
  const format = /[^\s,;"]/.test(text) ? otherFormat(text) : 'empty';
  if (format) throw new Refused({ cause: format });
  const { reader, delimiter } = recognise(text);

  const tables = new Tables(reader, delimiter);
  yield* stretch(
    0,
    0.4,
    readLines(text, delimiter, (line) => tables.add(line)),
  );
  if (!tables.found.some(({ table }) => table === reader.tables[0])) {
    const other = otherTable(tables.rest.slice(0, ROWS_TO_NAME).map(({ cells }) => cells));
    if (!tables.found.length || other === 'ibkrTranslated') {
      throw new Refused(other ? { cause: other } : { cause: 'noRows', broker: reader.name });
    }
  }

  const fills: Fill[] = [];
  const leftOut = tables.rest.map(({ number }): LeftOut => ({
    line: number,
    reason: 'notATrade',
    ticker: null,
  }));
  for (const { table, sheet } of tables.found) {
    const repeats = tables.found.some(
      (other) => other.table === table.repeats && other.sheet.rows.length > 1,
    );
    const take = rowTaker(reader, table, sheet, repeats ? () => 'repeat' : table.reader(sheet.rows));
    for (const row of sheet.rows) {
      const taken = take(row);
      if ('reason' in taken) leftOut.push(taken);
      else fills.push(taken);
      const done = fills.length + leftOut.length;
      if (done % ROWS_A_STEP === 0) yield 0.4 + (0.6 * done) / tables.count;
    }
  }
  return { reader, fills: reader.asWritten && isNewestFirst(fills) ? fills.reverse() : fills, leftOut };
}
