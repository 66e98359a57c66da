import { INDEX_SYMBOLS, normalizeSymbol } from '@contract/symbol';

import { dayOf } from '../file/dates';
import { remembered } from '../file/remembered';
import type { Contract } from '../fill';

export interface Instrument {
  ticker: string;
  option: Contract | null;
}

/** Option roots, and some brokers' symbols, drop the mark before a share class. */
const SHARE_CLASSES = new Set([
  'BRKA',
  'BRKB',
  'BFA',
  'BFB',
  'PBRA',
  'MOGA',
  'HEIA',
  'LENB',
  'CWENA',
  'UHALB',
]);
const INDEX_ROOTS = /^(?:SPXW|SPXQ|SPXPM|NDXP|RUTW|RUTQ|VIXW|DJX|DJXW|OEX|XEO|XND|NQX|MRUT|NANOS|XAU|SOX)$/;

export const isIndex = (ticker: string): boolean => INDEX_SYMBOLS.has(ticker) || INDEX_ROOTS.test(ticker);
export const isMoneyFund = (ticker: string): boolean => /^[A-Z]{3}XX$/.test(ticker);

const tickerOf = remembered((symbol: string): string | null => {
  const ticker = normalizeSymbol(symbol.replace(' ', '.'));
  return ticker && SHARE_CLASSES.has(ticker) ? `${ticker.slice(0, -1)}.${ticker.slice(-1)}` : ticker;
});

const ROOT = String.raw`\$?([A-Z]{1,5}(?:[./][A-Z])?)(\d?)`;
/** Each gives the root, its digit, then year, month, day, side and strike in the order that it names. */
const SPELLINGS: [pattern: RegExp, order: string, strikeUnits?: number][] = [
  [new RegExp(String.raw`^${ROOT} ?(\d\d)(\d\d)(\d\d)([CP])(\d{8})$`), 'ymdts', 1000],
  [new RegExp(String.raw`^-?${ROOT}(\d\d)(\d\d)(\d\d)([CP])([\d.]+)$`), 'ymdts'],
  [new RegExp(String.raw`^${ROOT} (\d\d?)/(\d\d?)/(\d+) ([\d.,]+) ([CP])$`), 'mdyst'],
  [new RegExp(String.raw`^${ROOT} (\d\d?)/(\d\d?)/(\d+) ([CP])(?:ALL|UT) \$([\d.,]+)$`), 'mdyts'],
  [new RegExp(String.raw`^${ROOT} (\d\d?)([A-Z]{3})(\d\d) ([\d.]+) ([CP])$`), 'dmyst'],
];

/** Shares or an option, in any broker's spelling, from text in capitals. Null for anything else. */
export const instrumentOf = remembered((symbol: string): Instrument | null => {
  for (const [pattern, order, strikeUnits = 1] of symbol.length > 8 ? SPELLINGS : []) {
    const parts = pattern.exec(symbol);
    if (!parts) continue;
    const part = (letter: string) => parts[3 + order.indexOf(letter)]!;
    const ticker = tickerOf(parts[1]!);
    const expiry = dayOf(part('y'), part('m'), part('d'));
    const strike = Number(part('s').replace(/,(?=\d{3})/g, '')) / strikeUnits;
    if (!ticker || !expiry || !(strike > 0)) return null;
    return {
      ticker,
      option: { type: part('t') === 'P' ? 'put' : 'call', strike, expiry, adjusted: !!parts[2] },
    };
  }
  const ticker = tickerOf(symbol);
  return ticker ? { ticker, option: null } : null;
});

/** A bond, or shares whose ticker has been retired. */
export const isCusip = (symbol: string): boolean => /^(?=.*\d)[A-Z\d]{9}$/.test(symbol);

/** One export has its prices under Currency, so only letters count. */
export const otherCurrency = (cell: string): boolean => cell !== 'USD' && /^(?!usd)[a-z]{3}$/i.test(cell);
