import { given, larger, ZERO, type Amount, type Decimal } from '../numbers/decimal';
import type { Position } from '../payoff/position';
import type { Leg } from './inputs';

export const netCredit = (legs: readonly { side: Leg['side']; premium: Amount | null }[]): Decimal | null =>
  legs.reduce<Decimal | null>(
    (total, { side, premium }) =>
      total === null || premium === null
        ? null
        : side === 'sell'
          ? total.plus(premium)
          : total.minus(premium),
    ZERO,
  );

/** The distance between the strikes of a spread, or of a condor's wider wing. */
export function widestWing(legs: readonly Leg[]): Decimal | null {
  const wings = legs
    .filter((leg) => leg.side === 'buy')
    .map((long) => {
      const short = legs.find((leg) => leg.side === 'sell' && leg.type === long.type);
      return given([long.strike, short?.strike ?? null], (a, b) => a.minus(b).abs());
    });
  return wings.length === 0 ? null : given(wings, (...widths) => widths.reduce(larger));
}

/** `units` of each leg that has a strike, on top of `shares` and `cash`. */
export function positionOf(legs: readonly Leg[], units: number, shares: number, cash: Decimal): Position {
  const options = legs
    .filter((leg): leg is Leg & { strike: number } => leg.strike !== null)
    .map(({ side, type, strike }) => ({ type, strike, units: side === 'sell' ? -units : units }));
  return { options, shares, cash };
}

export const shortStrikes = (legs: readonly Leg[]): (number | null)[] =>
  legs.filter((leg) => leg.side === 'sell').map((leg) => leg.strike);
