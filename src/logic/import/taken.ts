import * as z from 'zod/mini';

import { ACTIONS, contractKey, type Fill } from './fill';

/** The trades that a wheel has taken in from one reader's files, as the wheel stores them. */
export interface Taken {
  reader: string;
  /** Which of that reader's accounts, counted from 1 in the order of their first imports. */
  account: number;
  ticker: string;
  wheel: string | null;
  fills: Fill[];
}

const figure = z.nullable(z.number());
const day = z.nullable(z.iso.date());
const words = z.nullable(z.string());
const packedContract = z.nullable(z.tuple([z.enum(['put', 'call']), figure, day, z.boolean()]));
const packedFill = z.tuple([
  day,
  z.enum(ACTIONS),
  z.number(),
  figure,
  figure,
  z.number(),
  words,
  packedContract,
]);
const packedTaken = z.tuple([z.string(), z.string(), words, z.array(packedFill), z.optional(z.int())]);

export function takenText({ reader, account, ticker, wheel, fills }: Taken): string {
  const rows = fills.map(
    ({ date, action, quantity, cash, price, fees, note, option }): z.output<typeof packedFill> => [
      date,
      action,
      quantity,
      cash,
      price,
      fees,
      note,
      option && [option.type, option.strike, option.expiry, option.adjusted],
    ],
  );
  return JSON.stringify([reader, ticker, wheel, rows, account]);
}

/** Null for a wheel entered by hand, or one whose text is damaged: neither can be extended. */
export function readTaken(text: string | null): Taken | null {
  if (text === null) return null;
  try {
    const [reader, ticker, wheel, rows, account = 1] = packedTaken.parse(JSON.parse(text));
    const fills = rows.map(([date, action, quantity, cash, price, fees, note, contract]): Fill => {
      const option = contract && {
        type: contract[0],
        strike: contract[1],
        expiry: contract[2],
        adjusted: contract[3],
      };
      return { line: 0, ticker, wheel, date, action, option, quantity, cash, price, fees, note };
    });
    return { reader, account, ticker, wheel, fills };
  } catch {
    return null;
  }
}

/** A spreadsheet may have rounded the cash to cents. */
const identity = ({ ticker, wheel, date, action, option, quantity, cash }: Fill) =>
  `${ticker} ${wheel} ${date} ${action} ${contractKey(option)} ${quantity} ${cash === null ? '' : Math.round(Math.abs(cash) * 100) * Math.sign(cash)}`;

/** Identical rows can be separate fills, so each one taken in before accounts for just one of them. */
export function notYetTaken(fills: readonly Fill[], taken: readonly Fill[]): Fill[] {
  if (taken.length === 0) return [...fills];
  const counts = new Map<string, number>();
  for (const key of taken.map(identity)) counts.set(key, (counts.get(key) ?? 0) + 1);
  return fills.filter((fill) => {
    const key = identity(fill);
    const left = counts.get(key) ?? 0;
    counts.set(key, left - 1);
    return left <= 0;
  });
}
