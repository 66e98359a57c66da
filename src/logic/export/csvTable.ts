import { unparse } from 'papaparse';

import { roundHalfUp, type Amount } from '../numbers/decimal';
import type { Separators } from '../numbers/separators';

/** A string is written as text and an amount as a number. */
export type Cell = string | Amount | null | undefined;
type Rows = readonly (readonly Cell[])[];

/** Excel needs it to read the file as UTF-8. */
const BOM = '\ufeff';
const LINE_END = '\r\n';
const PLACES = 10;
/** Text that a spreadsheet would run. The library's own guard would catch negative numbers too. */
const FORMULA = /^[\t\r]|^\s*[=+\-@＝＋－＠]/;
/** A spreadsheet may split on another mark than the file's own. */
const ANY_DELIMITER = /[,;\t|]/;

/** Spreadsheets that write decimals with a comma part their columns with a semicolon. */
export const delimiterFor = ({ decimal }: Separators) => (decimal === ',' ? ';' : ',');

function cellText(cell: Cell, { decimal }: Separators): string {
  if (cell === null || cell === undefined) return '';
  if (typeof cell === 'string') return FORMULA.test(cell) ? `'${cell}` : cell;
  return roundHalfUp(cell, PLACES).toFixed().replace('.', decimal);
}

/** Each cell as a spreadsheet reads it from the file. */
export const csvCells = (rows: Rows, separators: Separators): string[][] =>
  rows.map((row) => row.map((cell) => cellText(cell, separators)));

export function csvFile(header: readonly string[], rows: Rows, separators: Separators): string {
  const delimiter = delimiterFor(separators);
  const line = (row: readonly Cell[]) =>
    unparse(csvCells([row], separators), {
      delimiter,
      quotes: row.map((cell) => typeof cell === 'string' && ANY_DELIMITER.test(cell)),
    });
  return BOM + [header, ...rows].map(line).join(LINE_END) + LINE_END;
}
