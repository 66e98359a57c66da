import { unparse } from 'papaparse';

import { roundHalfUp } from '../numbers/decimal';
import type { Separators } from '../numbers/separators';
import type { Calculation } from '../records/calculation';
import { cellsOf, COLUMNS, type Cell } from './columns';

/** Excel needs it to read the file as UTF-8. */
const BOM = '\ufeff';
const LINE_END = '\r\n';
const PLACES = 10;
/** Text that a spreadsheet would run. The library's own guard would catch negative numbers too. */
const FORMULA = /^[\t\r]|^\s*[=+\-@＝＋－＠]/;

/** Spreadsheets that write decimals with a comma part their columns with a semicolon. */
export const delimiterFor = ({ decimal }: Separators) => (decimal === ',' ? ';' : ',');

function cellText(cell: Cell, { decimal }: Separators): string {
  if (cell === null || cell === undefined) return '';
  if (typeof cell === 'string') return FORMULA.test(cell) ? `'${cell}` : cell;
  return roundHalfUp(cell, PLACES).toFixed().replace('.', decimal);
}

const rowsOf = (records: readonly Calculation[], separators: Separators): string[][] =>
  records.map((record) => cellsOf(record).map((cell) => cellText(cell, separators)));

export function csvText(records: readonly Calculation[], separators: Separators): string {
  const options = { delimiter: delimiterFor(separators), newline: LINE_END };
  return BOM + unparse([COLUMNS, ...rowsOf(records, separators)], options) + LINE_END;
}

/** The file's cells for these records, column by column, without the columns that they leave empty. */
export function csvSample(records: readonly Calculation[], separators: Separators) {
  const rows = rowsOf(records, separators);
  const columns = COLUMNS.map((name, at) => ({
    name,
    cells: rows.map((row) => row[at] ?? ''),
  }));
  const filled = columns.filter(({ cells }) => cells.some(Boolean));
  // The title says which row is which, so it leads.
  return [
    ...filled.filter(({ name }) => name === 'title'),
    ...filled.filter(({ name }) => name !== 'title' && name !== 'id'),
  ];
}
