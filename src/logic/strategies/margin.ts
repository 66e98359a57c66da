import { decimal, roundHalfUp, type Amount } from '../numbers/decimal';
import type { StrategyInputs } from './inputs';

type Margined = Pick<StrategyInputs, 'margin' | 'contracts' | 'marginWasFor'>;

/** The count to remember when the user changes it: a typed total margin does not follow by itself. */
export const countBehindMargin = ({ margin, contracts, marginWasFor }: Margined): number =>
  margin === null ? 0 : marginWasFor || (contracts ?? 0);

export const marginFor = (total: Amount, from: number, to: number): number =>
  roundHalfUp(decimal(total).times(to).div(from), 2).toNumber();

/** Null unless the margin was typed for another count than today's. */
export function marginMismatch({ margin, contracts, marginWasFor }: Margined) {
  if (margin === null || contracts === null || marginWasFor === 0 || marginWasFor === contracts) return null;
  return { margin, was: marginWasFor, contracts, scaled: marginFor(margin, marginWasFor, contracts) };
}

export type MarginMismatch = NonNullable<ReturnType<typeof marginMismatch>>;
