import Papa from 'papaparse';

import { Refused } from '../refusal';
import type { Work } from '../work';

export interface Line {
  /** Counted as a text editor does, so a quoted line break counts. */
  number: number;
  cells: string[];
}

export const DELIMITERS = [',', ';', '\t'] as const;
export type Delimiter = (typeof DELIMITERS)[number];

const SLICE = 200_000;
const HEAD = 30_000;

/**
 * Evens out what papaparse would misread: mixed line ends, a space before an opening quote, and text after a
 * closing one, as in the rows of Fidelity's crypto deposits.
 */
const tidy = (text: string, delimiter: Delimiter) =>
  (text.includes('\r') ? text.replace(/\r\n?/g, '\n') : text)
    .replace(new RegExp(`${delimiter} +"`, 'g'), `${delimiter}"`)
    .replace(
      new RegExp(`(${delimiter}"[^"\n${delimiter}]+)"( [^"\n${delimiter}]+)(?=${delimiter})`, 'g'),
      '$1$2"',
    );

const parse = (text: string, delimiter: Delimiter, more: boolean) =>
  new Papa.Parser({ delimiter, newline: '\n' }).parse(text, 0, more) as Papa.ParseResult<string[]>;

/** Enough of a file to tell whose it is. */
export const firstRows = (text: string, delimiter: Delimiter): string[][] =>
  parse(tidy(text.slice(0, HEAD), delimiter), delimiter, false).data;

function breaksIn(cells: readonly string[]): number {
  let count = 0;
  for (const cell of cells)
    for (let at = cell.indexOf('\n'); at >= 0; at = cell.indexOf('\n', at + 1)) count += 1;
  return count;
}

/** Hands over each row that holds anything. */
export function* readLines(file: string, delimiter: Delimiter, take: (line: Line) => void): Work<void> {
  const text = tidy(file, delimiter).trimEnd();

  let number = 1;
  for (let at = 0, more = true; more; yield at / text.length) {
    more = at + SLICE < text.length;
    const { data, errors, meta } = parse(text.slice(at, at + SLICE), delimiter, more);
    const misquoted = new Set(errors.map(({ row }) => row));
    data.forEach((cells, index) => {
      const breaks = breaksIn(cells);
      // A stray quote swallows the rows after it, which must not pass for a shorter file.
      if (breaks > 0 && misquoted.has(index)) throw new Refused({ cause: 'openQuote', line: number });
      if (cells.some((cell) => cell.trim())) take({ number, cells });
      number += 1 + breaks;
    });
    if (more && meta.cursor === 0) throw new Refused({ cause: 'openQuote', line: number });
    at += meta.cursor;
  }
}
