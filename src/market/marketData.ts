import type { Quote, Rate, RateName } from '@contract/replies';

/** Either call may reject. Symbols are spelled as `normalizeSymbol` gives them. */
export interface MarketData {
  quote(symbol: string): Promise<Quote>;
  rate(name: RateName): Promise<Rate>;
}

/** The backend answered that no such symbol exists, as opposed to not answering. */
export class UnknownSymbolError extends Error {
  override name = 'UnknownSymbolError';
}

/** The backend answered that its sources gave it nothing. */
export class SourceDownError extends Error {
  override name = 'SourceDownError';
}
