import { payoffAt } from '../payoff/curve';
import { netCredit, positionOf } from './legs';
import { LEG_ROLES, type Strategy } from './strategy';

const PRICE = 100;
const REACH = 18;

/** The shape of a strategy's payoff, as profits at evenly spaced prices. */
export function sketchProfits(strategy: Strategy): number[] {
  const legs = strategy.legs.map(({ role, sketch: [strike, premium] }) => ({
    ...LEG_ROLES[role],
    strike,
    premium,
  }));
  const shares = strategy.capital === 'shares' ? 1 : 0;
  const position = positionOf(legs, 1, shares, netCredit(legs)!.minus(shares * PRICE));
  return payoffAt(
    position,
    Array.from({ length: 2 * REACH + 1 }, (_, step) => PRICE - REACH + step),
  );
}
