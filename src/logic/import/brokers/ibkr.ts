// What Interactive Brokers' two reports have in common.
import type { Row } from '../file/row';
import { exact } from '../fill';
import { otherRow, type Details, type Reading } from './reader';
import { instrumentOf } from './symbols';

/** Codes are compared whole: "A" is an assignment, and "IA" is not. */
export function tradeByCodes(
  codes: string,
  isOption: boolean,
  quantity: number,
): Pick<Details, 'action' | 'note'> {
  const all = codes.split(/[;, ]+/);
  const has = (code: string) => all.includes(code);
  if (has('CA')) return { action: 'trade', note: 'cancel' };
  if (!isOption) return { action: 'trade', note: quantity < 0 && has('O') ? 'short' : null };
  if (has('EP')) return { action: 'expired' };
  if (['A', 'EX', 'AEX', 'MEX', 'GEA'].some(has)) return { action: 'delivered' };
  return { action: has('O') === has('C') ? 'trade' : has('O') ? 'open' : 'close' };
}

/** A report can hold each row at several levels of detail. Tells the rows of the first level that it has. */
export function atOneLevel<Column extends string>(
  rows: readonly Row<Column>[],
  column: Column,
  levels: string[],
) {
  const level = levels.find((each) => rows.some((row) => row.words(column) === each)) ?? '';
  return (row: Row<Column>) => row.words(column) === level;
}

const currencyAndDate = (row: Row<'currency' | 'date'>, rest: () => Omit<Details, 'date'>) => ({
  currency: row.text('currency'),
  details: () => ({ date: row.date('date'), ...rest() }),
});

/** A dividend, its tax or a fee, described as "KO(US1912161007) Cash Dividend USD 0.51 per Share". */
export function payment(row: Row<'currency' | 'date' | 'description' | 'amount'>, symbol = ''): Reading {
  const words = row.words('description');
  const instrument = instrumentOf(symbol || (/^([A-Z. ]+?) ?\(\w{9,12}\)/.exec(words)?.[1] ?? ''));
  if (!instrument) return 'account';
  return {
    ticker: instrument.ticker,
    ...currencyAndDate(row, () => {
      const other = otherRow(words.replace(/^[^(]*\(/, ''), 0, row.amount('amount'));
      const rate = other.action === 'dividend' && Number(/USD ([\d.]+) PER SHARE/.exec(words)?.[1]);
      // The amount is rounded to the cent, so it gives no more than whole shares.
      return rate ? { ...other, quantity: Math.floor(exact(other.cash! / rate + 0.005 / rate)) } : other;
    }),
  };
}

/** Described as "KO(US1912161007) Split 2 for 1 (KO, COCA-COLA CO, US1912161007)", ending in what it moves. */
export function corporateAction(
  row: Row<'currency' | 'date' | 'description' | 'quantity' | 'amount'>,
): Reading {
  const words = row.words('description');
  const symbol = /.*\(([^,()]+),/.exec(words)?.[1] ?? /^[^(]*/.exec(words)![0];
  const instrument = instrumentOf(symbol.trim().replace(/^\d+|\.OLD$/g, ''));
  if (!instrument) return words ? 'otherProduct' : 'notATrade';
  return {
    ...instrument,
    ...currencyAndDate(row, () => {
      const quantity = row.amount('quantity');
      if (/\) SPLIT \d/.test(words)) return { action: 'split', quantity };
      if (quantity > 0 && /\) STOCK DIVIDEND/.test(words)) return { action: 'trade', quantity };
      return otherRow('MERGER', quantity, row.number('amount') ?? 0);
    }),
  };
}

export function transfer(row: Row<'currency' | 'date' | 'symbol' | 'quantity'>): Reading {
  const instrument = instrumentOf(row.words('symbol'));
  if (!instrument) return 'account';
  return {
    ...instrument,
    ...currencyAndDate(row, () => ({ action: 'moved', quantity: row.amount('quantity') })),
  };
}
