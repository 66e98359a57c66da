import type { LeftOut, Reason } from '@/logic/import/fill';
import type { Format } from '@/logic/numbers/format';

import { counted } from '../counts';
import { cellText } from './refusals';

/** In the order shown: what the user may want to mend comes first. */
const REASONS: Record<Reason, string> = {
  unreadable: 'Could not be read',
  currency: 'Not in US dollars',
  noOptionSold: 'Tickers with no option sold',
  indexOption: 'Index options',
  otherProduct: 'Futures, bonds and other products',
  moneyFund: 'Money funds',
  account: 'Deposits, interest and account fees',
  repeat: 'Repeats of other rows',
  notATrade: 'Titles, totals and notes',
};

export const leftOutGroups = (rows: readonly LeftOut[]) =>
  (Object.keys(REASONS) as Reason[])
    .map((reason) => ({ reason, rows: rows.filter((row) => row.reason === reason) }))
    .filter((group) => group.rows.length > 0);

export const leftOutHeading = (count: number, format: Format): string =>
  `Left out: ${counted(count, 'row', format)}`;

export const reasonLabel = (reason: Reason, count: number, format: Format): string =>
  `${REASONS[reason]} (${format.number(count)})`;

/** One line for each row, or for each run of rows that have nothing to tell them apart. */
export function leftOutLines(rows: readonly LeftOut[]): string[] {
  const lines: string[] = [];
  for (let at = 0; at < rows.length; at += 1) {
    const { line, ticker, cell } = rows[at]!;
    let last = line;
    while (!cell && rows[at + 1]?.line === last + 1 && rows[at + 1]!.ticker === ticker)
      [at, last] = [at + 1, last + 1];
    const place = last === line ? `Line ${line}` : `Lines ${line} to ${last}`;
    lines.push([place, ticker, cell && cellText(cell)].filter(Boolean).join(' · '));
  }
  return lines;
}
