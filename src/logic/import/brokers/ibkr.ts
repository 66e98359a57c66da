// What Interactive Brokers' two reports have in common.
import { remembered } from '../file/remembered';
import type { Row } from '../file/row';
import { exact, type Action } from '../fill';
import { otherRow, type Details, type Reading } from './reader';
import { instrumentOf, otherCurrency, type Instrument } from './symbols';

/** Codes are compared whole: "A" is an assignment, and "IA" is not. */
const meaningOf = remembered((codes: string) => {
  const has = (code: string) => codes.split(/[;, ]+/).includes(code);
  const action: Action = has('EP')
    ? 'expired'
    : ['A', 'EX', 'AEX', 'MEX', 'GEA'].some(has)
      ? 'delivered'
      : has('O') === has('C')
        ? 'trade'
        : has('O')
          ? 'open'
          : 'close';
  return { action, opens: has('O'), cancels: has('CA') };
});

export function tradeByCodes(
  codes: string,
  { option }: Instrument,
  quantity: number,
  cash: number,
  fees: number,
): Details {
  const { action, opens, cancels } = meaningOf(codes);
  const note = cancels ? 'cancel' : !option && opens && quantity < 0 ? 'short' : null;
  return { action: option && !cancels ? action : 'trade', quantity, cash, fees, note };
}

/** Other markets' symbols need only be named, as rows that are left out for their currency. */
export function traded(row: Row<'symbol' | 'currency'>, isOption: boolean | null): Instrument {
  const symbol = row.words('symbol');
  const instrument = instrumentOf(symbol);
  if (instrument && isOption !== !instrument.option) return instrument;
  return otherCurrency(row.text('currency')) ? { ticker: symbol, option: null } : row.fault('symbol');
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

/** A dividend, its tax or a fee, described as "KO(US1912161007) Cash Dividend USD 0.51 per Share". */
export function payment(row: Row<'description' | 'amount'>, symbol = ''): Reading {
  const words = row.words('description');
  const instrument = instrumentOf(symbol || (/^([A-Z. ]+?) ?\(\w{9,12}\)/.exec(words)?.[1] ?? ''));
  if (!instrument) return 'account';
  return {
    instrument: { ticker: instrument.ticker, option: null },
    details() {
      const other = otherRow(words.replace(/^[^(]*\(/, ''), 0, row.amount('amount'));
      const rate = other.action === 'dividend' && Number(/USD ([\d.]+) PER SHARE/.exec(words)?.[1]);
      // The amount is rounded to the cent, so it gives no more than whole shares.
      return rate ? { ...other, quantity: Math.floor(exact(other.cash! / rate + 0.005 / rate)) } : other;
    },
  };
}

/** Described as "KO(US1912161007) Split 2 for 1 (KO, COCA-COLA CO, US1912161007)", ending in what it moves. */
export function corporateAction(row: Row<'description' | 'quantity' | 'amount'>): Reading {
  const words = row.words('description');
  const symbol = /.*\(([^,()]+),/.exec(words)?.[1] ?? /^[^(]*/.exec(words)![0];
  const instrument = instrumentOf(symbol.trim().replace(/^\d+|\.OLD$/g, ''));
  if (!instrument) return words ? 'otherProduct' : 'notATrade';
  return {
    instrument,
    details() {
      const quantity = row.amount('quantity');
      if (/\) SPLIT \d/.test(words)) return { action: 'split', quantity };
      if (quantity > 0 && /\) STOCK DIVIDEND/.test(words)) return { action: 'trade', quantity };
      return otherRow('MERGER', quantity, row.number('amount') ?? 0);
    },
  };
}

export function transfer(row: Row<'symbol' | 'quantity'>): Reading {
  const instrument = instrumentOf(row.words('symbol'));
  if (!instrument) return 'account';
  return {
    instrument,
    details: () => ({ action: 'moved', quantity: row.amount('quantity') }),
  };
}
