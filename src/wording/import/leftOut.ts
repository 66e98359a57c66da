import { grouped, type LeftOut, type Reason } from '@/logic/import/fill';
import type { Format } from '@/logic/numbers/format';

import { counted } from '../counts';
import { cellText } from './refusals';

/** In the order shown: what the user may want to mend comes first. */
const REASONS: Record<Reason, string> = {
  unreadable: 'Could not be read',
  currency: 'Not in US dollars',
  noOptionSold: 'Tickers with no option sold',
  indexOption: 'Index options',
  otherProduct: 'Futures, bonds, crypto and others',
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

/** As "Lines 3, 10–12". */
function placesOf(rows: readonly LeftOut[]): string {
  const places = rows.map(({ line }, at) => {
    if (rows[at - 1]?.line !== line - 1) return `${at > 0 ? ', ' : ''}${line}`;
    return rows[at + 1]?.line === line + 1 ? '' : `–${line}`;
  });
  return `${rows.length > 1 ? 'Lines' : 'Line'} ${places.join('')}`;
}

const ROWS_A_PARAGRAPH = 100;

/** A paragraph for the rows that have nothing but their lines to tell them apart. */
export function leftOutLines(rows: readonly LeftOut[]): string[] {
  const about = ({ ticker, cell }: LeftOut) => [ticker, cell && cellText(cell)].filter(Boolean).join(' · ');
  const paragraphs: string[] = [];
  for (const [subject, alike] of grouped(rows, about)) {
    for (let at = 0; at < alike.length; at += ROWS_A_PARAGRAPH)
      paragraphs.push(
        [subject, placesOf(alike.slice(at, at + ROWS_A_PARAGRAPH))].filter(Boolean).join(' · '),
      );
  }
  return paragraphs;
}
