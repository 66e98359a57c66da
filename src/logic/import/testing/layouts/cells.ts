import Papa from 'papaparse';

import { grossOf, sharesMoved, type Deal } from '../campaign';

export type Cells = (string | number)[];

export const MONTHS = 'JAN FEB MAR APR MAY JUN JUL AUG SEP OCT NOV DEC'.split(' ');
export const bare = (cents: number) => (cents / 100).toFixed(2);
export const grouped = (cents: number) => bare(cents).replace(/\B(?=(\d{3})+\.)/g, ',');
export const american = (date: string) => `${date.slice(5, 7)}/${date.slice(8)}/${date.slice(0, 4)}`;
export const short = (date: string) => american(date).replace(/\b0/g, '');
export const digits = (date: string) => date.replace(/-/g, '');
export const monday = (date: string) =>
  new Date(Date.parse(date) + 3 * 86_400_000).toISOString().slice(0, 10);
export const side = ({ option }: Deal) => option!.type[0]!.toUpperCase();
export const net = (deal: Deal) => grossOf(deal) - deal.fees;
export const occ = (deal: Deal) =>
  `${deal.ticker.padEnd(6)}${digits(deal.option!.expiry).slice(2)}${side(deal)}${String(deal.option!.strike * 1000).padStart(8, '0')}`;
export const isEnding = ({ kind }: Deal) => kind === 'expired' || kind === 'delivered';

export type Row = Deal & { isLeg?: true };

/** An assignment is two rows: the option's removal, and a trade of shares at the strike. */
export const rowsOf = (deals: readonly Deal[]): Row[] =>
  deals.flatMap((deal): Row[] =>
    deal.kind === 'delivered'
      ? [
          { ...deal, fees: 0 },
          {
            ...deal,
            kind: 'shares',
            option: undefined,
            quantity: sharesMoved(deal),
            price: deal.option!.strike * 100,
            isLeg: true,
          },
        ]
      : [deal],
  );

export const csv = (...rows: (string | Cells)[][]) =>
  Papa.unparse(rows.flat().map((row) => (typeof row === 'string' ? row.split(',') : row)));
