import { exact } from '../fill';
import { shareChange, type Step } from './step';

/** Dividends state their shares to six decimals, and reinvestments are rounded. */
const ROUNDING = 0.001;

/**
 * The fewest shares that must have been held before these days for their sales and dividends to be
 * possible. Null when there were some but nothing shows how many.
 */
export function sharesHeldBefore(days: readonly (readonly Step[])[]): number | null {
  let before = 0;
  let someHeld = false;
  let change = 0;
  let peak = 0;
  let borrowed = 0;
  /** What one share held before has become, through the splits that give a ratio and no count. */
  let scale = 1;
  const atLeast = (shares: number) => (before = Math.max(before, exact(shares / scale)));

  for (const day of days) {
    for (const { action, ratio, quantity } of day) {
      if (action !== 'split' || !ratio) continue;
      someHeld ||= change <= 0 && quantity !== 0;
      if (quantity !== 0) atLeast(ratio[0] - change);
      else [change, scale] = [exact((change * ratio[1]) / ratio[0]), (scale * ratio[1]) / ratio[0]];
    }
    for (const step of day) {
      const shares = shareChange(step);
      change = exact(change + shares);
      if (step.note === 'short' && shares < 0) borrowed -= shares;
      if (shares > 0) peak = Math.max(peak, change, shares);
    }
    atLeast(-change - borrowed);
    borrowed = Math.min(borrowed, Math.max(0, -change - before * scale));
    for (const { action, quantity } of day) {
      if (action !== 'dividend') continue;
      someHeld ||= peak === 0;
      if (quantity - peak > ROUNDING) atLeast(quantity - peak);
    }
  }
  return before === 0 && someHeld ? null : before;
}
