import equal from 'fast-deep-equal';

import { playWheel } from './calculator';
import type { WheelInputs } from './inputs';

/** The names of the inputs that differ. */
export const changedInputs = (before: WheelInputs, after: WheelInputs): string[] =>
  (Object.keys(after) as (keyof WheelInputs)[]).filter((name) => !equal(before[name], after[name]));

/** How many entries a change of the wheel's own count has resized. */
export function resizedEntries(before: WheelInputs, after: WheelInputs): number {
  if (after.contracts === null || after.contracts === before.contracts) return 0;
  const counts = (inputs: WheelInputs) => playWheel(inputs).result.rows.map(({ contracts }) => contracts);
  const old = counts({ ...after, contracts: before.contracts });
  return counts(after).filter((count, at) => count !== old[at]).length;
}

const symbolOf = ({ ticker }: WheelInputs) => ticker?.trim().toUpperCase() ?? '';

/** A wheel that was saved without a ticker may be given one. */
export const isOtherTicker = (saved: WheelInputs, now: WheelInputs): boolean =>
  symbolOf(saved) !== '' && symbolOf(saved) !== symbolOf(now);

/** Whether nothing differs but the ticker and the price that goes with it, as when a company changes its symbol. */
export const isRenaming = (saved: WheelInputs, now: WheelInputs): boolean =>
  symbolOf(now) !== '' &&
  changedInputs(saved, now).every((name) => ['ticker', 'quote', 'underlyingPrice'].includes(name));

/** What My wheels can change in a wheel without touching its trades. */
const ASIDES = [['underlyingPrice', 'quote'], ['counted']];

export const hasSameTrades = (a: WheelInputs, b: WheelInputs): boolean =>
  changedInputs(a, b).every((name) => ASIDES.flat().includes(name));

/** The inputs that `mine` takes from `theirs`, where both come from `saved`. What it has changed itself stays. */
export function asidesToTake(saved: WheelInputs, theirs: WheelInputs, mine: WheelInputs): string[] {
  const changedIn = (inputs: WheelInputs, names: string[]) =>
    changedInputs(saved, inputs).some((name) => names.includes(name));
  return ASIDES.filter((names) => changedIn(theirs, names) && !changedIn(mine, names)).flat();
}
