import { roundHalfUp, roundToStep, type Decimal } from '../numbers/decimal';
import { INDICES, type IndexName } from './indices';
import type { Side } from './inputs';

/** Up for a borrower and down for a lender. Float noise must not push a value over a step that it sits on. */
export const roundFor = (side: Side, value: Decimal, step: number): Decimal =>
  roundToStep(roundHalfUp(value, 8), step, side === 'borrow' ? 'up' : 'down');

const stepAt = (index: IndexName, points: Decimal): number =>
  INDICES[index].priceSteps.find(([from]) => from === 0 || points.gte(from))![1];

/** A tradable price, rounded the user's way so that a fill is never worse than the rate shown. */
export const limitFor = (index: IndexName, side: Side, points: Decimal): Decimal =>
  roundFor(side, points, stepAt(index, points));

const LESS_THAN_A_STEP = 0.001;

/** A limit with the two tradable prices on each side of it, highest first. */
export function pricesAround(index: IndexName, limit: Decimal): Decimal[] {
  const above = (points: Decimal) => limitFor(index, 'borrow', points.plus(LESS_THAN_A_STEP));
  const below = (points: Decimal) => limitFor(index, 'lend', points.minus(LESS_THAN_A_STEP));
  return [above(above(limit)), above(limit), limit, below(limit), below(below(limit))];
}
