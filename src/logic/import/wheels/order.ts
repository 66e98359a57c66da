import type { Fill } from '../fill';
import { withActionsSettled } from './corporateActions';
import { withoutCancelled } from './corrections';
import { withDeliveries } from './deliveries';
import { sharesHeldBefore } from './heldBefore';
import { Positions } from './positions';
import { beside, byDay, shareChange, stepOf, type Step } from './step';

export interface Story {
  steps: Step[];
  /** Null when there were some, but nothing shows how many. */
  heldBefore: number | null;
  /** Assignments and exercises whose share row the file lacks. */
  assumed: number;
}

/**
 * Most files have no times, so a day is put in one order: corporate actions, payments, closings,
 * purchases, sales, openings, closings of that day's options, and last what happens after the bell.
 */
function rank(step: Step, positions: Positions): number {
  const { action, option, quantity } = step;
  if (action === 'dividend') return 3;
  if (action === 'cash' || action === 'event') return 4;
  if (action === 'split' || (action === 'moved' && option))
    return !option ? 1 : positions.lots.closable(step) ? 0 : 2;
  if (!option) return quantity > 0 ? 6 : 7;
  if (action === 'expired') return 11;
  if (action === 'delivered') return shareChange(step) > 0 ? 12 : 13;
  if (action !== 'open' && positions.lots.closable(step) >= Math.abs(quantity)) return 5;
  return action === 'close' ? 10 : quantity < 0 ? 8 : 9;
}

/** A wheel cannot owe shares, so a short sale waits for the day on which it is covered. */
function play(days: readonly Step[][], positions: Positions): Step[] {
  let waiting: Step[] = [];
  const isCovered = (step: Step) => positions.shares + shareChange(step) >= 0;
  for (const day of days) {
    const ranked = day.map((step) => ({ step, rank: rank(step, positions) })).sort((a, b) => a.rank - b.rank);
    for (const { step } of ranked) {
      if (isCovered(step)) positions.take(step);
      else waiting.push(step);
    }
    waiting = waiting.filter(
      (step) => !isCovered(step) || void positions.take({ ...step, date: day[0]!.date }),
    );
  }
  return waiting;
}

const byDate = (a: Pick<Fill, 'date'>, b: Pick<Fill, 'date'>) =>
  a.date! < b.date! ? -1 : a.date! > b.date! ? 1 : 0;

/** One ticker's fills, in any order, as the steps that its ledger plays. */
export function storyOf(fills: readonly Fill[]): Story {
  const dated = fills.map(stepOf).sort(byDate);
  const { steps, assumed } = withDeliveries(withActionsSettled(withoutCancelled(dated)));
  const days = byDay(steps);
  const heldBefore = sharesHeldBefore(days);
  const positions = new Positions(heldBefore ?? 0);

  for (const sale of play(days, positions)) {
    if (sale.option) positions.take({ ...sale, action: 'expired', cash: 0, fees: 0, note: null });
    positions.take(beside(sale, { action: 'cash', cash: sale.cash ?? 0, from: sale.from }));
    positions.take(beside(sale, { action: 'event', note: 'shortShares' }));
  }
  const told = positions.steps.sort(byDate);
  if (positions.lots.anyAdjusted)
    told.push(beside(told[told.length - 1]!, { action: 'event', note: 'adjustedOption' }));
  return { steps: told, heldBefore, assumed };
}

/** As `storyOf`, for rows that are in the order of events, some perhaps without a date. */
export function storyAsWritten(fills: readonly Fill[]): Story {
  let last = '';
  const placed = fills.map((fill) => ({ fill, date: (last = fill.date ?? last) })).sort(byDate);
  const steps = placed.map(({ fill }) => {
    const [to, from] = fill.action === 'split' ? fill.note!.split(' ').map(Number) : [];
    return from && to ? { ...stepOf(fill), ratio: [from, to] as const } : stepOf(fill);
  });
  // These say by themselves what was held, or leave it beyond counting.
  const isStated = steps.some(
    ({ action }) => action === 'starting' || action === 'split' || action === 'event',
  );
  const moves = steps.filter(({ action }) => action !== 'dividend').map((step) => [step]);
  const heldBefore = isStated ? 0 : sharesHeldBefore(moves);
  const positions = new Positions(heldBefore ?? 0);
  for (const step of steps) positions.take(step);
  return { steps: positions.steps, heldBefore, assumed: 0 };
}
