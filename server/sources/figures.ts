import { type Quote, quoteReply, type Rate, type RateName, rateReply } from '@contract/replies';
import { normalizeSymbol } from '@contract/symbol';

/** Rounds away the providers' float noise (7722.7202), keeping four decimals below a dollar. */
export const checkedQuote = (symbol: string, price: number, asOf: string): Quote =>
  quoteReply.parse({ symbol, price: Number(price.toFixed(price < 1 ? 4 : 2)), asOf });

/** Throws when a reply names a symbol that is not, in any spelling, the one asked for. */
export function checkSymbol(named: string | undefined, asked: string): void {
  if (named !== undefined && normalizeSymbol(named) !== asked)
    throw new Error('The reply is for another symbol.');
}

/** The latest row that holds a usable fixing, in whatever order the rows came. */
export function latestRate(name: RateName, rows: { ratePct: unknown; effectiveDate: unknown }[]): Rate {
  const [latest] = rows
    .flatMap((row) => rateReply.safeParse({ name, ...row }).data ?? [])
    .sort((a, b) => (a.effectiveDate < b.effectiveDate ? 1 : -1));
  if (!latest) throw new Error(`The reply holds no ${name} fixing.`);
  return latest;
}
