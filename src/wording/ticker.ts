import { asOfText } from './dates';

export const TICKER = {
  label: 'Ticker',
  hint: 'Fills in the price',
  placeholder: 'Search',
  lookUp: 'Look up',
  offline: 'Price lookup needs a connection; enter the price by hand',
  noMatch: 'No match. Try the symbol, or enter the price by hand',
};

export const lookingUpText = (symbol: string): string => `Looking up ${symbol}…`;

export const unknownSymbolText = (symbol: string): string =>
  `Unknown symbol ${symbol}. Check it, or enter the price by hand`;

export const quoteDateText = (symbol: string, date: string, stale: boolean): string =>
  `${symbol} price ${asOfText(date, stale)}`;
