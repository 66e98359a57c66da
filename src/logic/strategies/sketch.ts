import { riskCurve } from '../payoff/curve';
import { netCredit, positionOf } from './legs';
import { LEG_ROLES, type Strategy } from './strategy';

const PRICE = 100;

/** The shape of a strategy's payoff, for its icon. */
export function sketchCurve({ legs: roles, capital }: Pick<Strategy, 'legs' | 'capital'>) {
  const legs = roles.map(({ role, sketch: [strike, premium] }) => ({ ...LEG_ROLES[role], strike, premium }));
  const shares = capital === 'shares' ? 1 : 0;
  const position = positionOf(legs, 1, shares, netCredit(legs)!.minus(shares * PRICE));
  return riskCurve({ position, centre: PRICE, breakevens: [] });
}
