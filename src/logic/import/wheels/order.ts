import { contractKey, dayGap, SAME_EVENT_DAYS, type Fill } from '../fill';
import { withActionsSettled } from './corporateActions';
import { withoutCancelled } from './corrections';
import { withDeliveries } from './deliveries';
import { sharesHeldBefore } from './heldBefore';
import type { Lots } from './lots';
import { Positions } from './positions';
import {
  beside,
  byDate,
  changed,
  inDateOrder,
  mergedByDay,
  runs,
  shareChange,
  stepOf,
  type Step,
} from './step';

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
function rank(step: Step, closesEarlier: boolean): number {
  const { action, option, quantity } = step;
  if (action === 'dividend') return 3;
  if (action === 'cash') return 4;
  if (action === 'event') return 8;
  if (!option) return action === 'split' ? 1 : quantity > 0 ? 6 : 7;
  if (action === 'split' || action === 'moved') return closesEarlier ? 0 : 2;
  if (action === 'expired') return 12;
  if (action === 'delivered') return shareChange(step) > 0 ? 13 : 14;
  if (closesEarlier) return 5;
  return action === 'close' ? 11 : quantity < 0 ? 9 : 10;
}

function inOrder(day: Step[], lots: Lots): Step[] {
  if (day.length === 1) return day;
  let claimed = 0;
  const ranked = day.map((step, at) => {
    const { action, option, quantity } = step;
    // The closings of one contract stand together, and share what was open at the start of the day.
    const last = day[at - 1];
    if (
      last?.action !== action ||
      last.option?.strike !== option?.strike ||
      contractKey(last.option) !== contractKey(option)
    )
      claimed = 0;
    claimed += Math.abs(quantity);
    const closesEarlier = !!option && action !== 'open' && lots.closable(option, quantity) >= claimed;
    return { step, rank: rank(step, closesEarlier) };
  });
  return ranked.sort((a, b) => a.rank - b.rank).map(({ step }) => step);
}

/** A wheel cannot owe shares, so a short sale waits for the day on which it is covered. */
function play(days: readonly Step[][], positions: Positions): Step[] {
  const waiting: Step[] = [];
  const isCovered = (step: Step) => positions.shares + shareChange(step) >= 0;
  for (const day of days) {
    for (const step of inOrder(day, positions.lots)) {
      if (step.action === 'split' || isCovered(step)) positions.take(step);
      else waiting.push(step);
    }
    while (waiting[0] && isCovered(waiting[0]))
      positions.take(changed(waiting.shift()!, { date: day[0]!.date }));
  }
  return waiting;
}

/** An option ends by its expiry, though its row may be booked after the weekend. */
function stepOnItsDay(fill: Fill): Step {
  const step = stepOf(fill);
  const date = step.action === 'expired' || step.action === 'delivered' ? step.option!.expiry : null;
  if (date && date < step.date! && dayGap(step, { date }) <= SAME_EVENT_DAYS) step.date = date;
  return step;
}

/** One ticker's fills, in any order, as the steps that its ledger plays. */
export function storyOf(fills: readonly Fill[]): Story {
  const settled = withActionsSettled(withoutCancelled(fills.map(stepOnItsDay)));
  const { steps, assumed } = withDeliveries(mergedByDay(settled));
  const days = runs(steps, (first, step) => first.date === step.date);
  const heldBefore = sharesHeldBefore(days);
  const positions = new Positions(heldBefore ?? 0);

  for (const sale of play(days, positions)) {
    if (sale.option) positions.take(changed(sale, { action: 'expired', cash: 0, fees: 0, note: null }));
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
  const steps = inDateOrder(fills).map((fill) => {
    const [to, from] = fill.action === 'split' ? fill.note!.split(' ').map(Number) : [];
    return from && to ? changed(stepOf(fill), { ratio: [from, to] }) : stepOf(fill);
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
