import { decimal, type Amount } from '../numbers/decimal';
import type { OptionType } from '../payoff/position';

export type PremiumProblem = { code: 'premiumAboveStrike' | 'premiumAbovePrice' | 'premiumNeedsPrice' };

/** What is known, per share, of the shares under an option. */
interface Known {
  strike?: Amount | null;
  price?: Amount | null;
  basis?: Amount | null;
}

/**
 * Catches a premium that was typed for a whole contract. A put is never worth its strike. A call has to reach
 * everything that is known, since a basis can be tiny and a price can have collapsed since the sale.
 */
export function premiumProblem(
  type: OptionType,
  premium: Amount | null,
  { strike = null, price = null, basis = null }: Known,
): PremiumProblem | null {
  const bounds = (type === 'put' ? [strike] : [strike, price, basis]).filter((bound) => bound !== null);
  if (premium === null || bounds.length === 0 || bounds.some((bound) => decimal(premium).lt(bound)))
    return null;
  if (type === 'put') return { code: 'premiumAboveStrike' };
  return { code: price === null ? 'premiumNeedsPrice' : 'premiumAbovePrice' };
}
