import { SHARES_PER_CONTRACT } from '../../numbers/yields';
import type { WheelInputs } from '../../wheel/inputs';
import { exact, spanOf, total, type Fill } from '../fill';
import { storyOf } from '../wheels/order';
import type { Portable } from '../wheels/portable';
import { shareChange } from '../wheels/step';

/** What the user has said of the shares held before the files, less those that an earlier file now brings. */
export interface StatedShares {
  /** As a cost basis, or as purchases from before the first row. */
  typed: number;
  /** Those, and a count given to the entry that asks for their cost. */
  all: number;
  /** An earlier file has the shares that the cost basis stood for. */
  basisFound: boolean;
}

export const NONE_STATED: StatedShares = { typed: 0, all: 0, basisFound: false };

function inBasis(wheel: WheelInputs): number {
  const wereAssigned = wheel.cycles.some(({ outcomes }) => outcomes.some(({ lot }) => lot === 'same'));
  return wheel.costBasis && !wereAssigned ? (wheel.contracts ?? 1) * SHARES_PER_CONTRACT : 0;
}

function boughtBefore(day: string, wheel: WheelInputs): number {
  const start = wheel.cycles.findIndex(({ source, date }) => source && date);
  const purchases = wheel.cycles.filter(
    ({ source, type, date }, at) => !source && type === 'purchase' && (date ? date < day : at < start),
  );
  return total(purchases, ({ shares }) => shares);
}

/** `fewest` is what the `old` fills show to have been held before them. */
export function statedShares(
  wheels: readonly WheelInputs[],
  old: readonly Fill[],
  fresh: readonly Fill[],
  fewest: number | null,
): StatedShares {
  const start = spanOf(old).first ?? '';
  const brought = Math.max(0, total(storyOf(fresh.filter(({ date }) => date! < start)).steps, shareChange));
  const basis = total(wheels, inBasis);
  const typed = basis + total(wheels, (wheel) => boughtBefore(start, wheel));
  const count = total(
    wheels.flatMap(({ cycles }) => cycles),
    ({ mark, shares }) => (mark === 'heldBefore' && shares !== fewest ? shares : 0),
  );
  return {
    typed: Math.max(0, exact(typed - brought)),
    all: Math.max(0, exact(typed + count - brought)),
    basisFound: basis > 0 && brought >= basis,
  };
}

/** The shares held before that the user's own entries do not account for, if any. */
export function lessTyped(entry: Portable, { typed }: StatedShares): Portable[] {
  if (entry.mark !== 'heldBefore' || typed === 0) return [entry];
  const shares = exact((entry.shares ?? 0) - typed);
  return shares > 0 ? [{ ...entry, shares }] : [];
}
