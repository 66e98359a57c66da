import { SHARES_PER_CONTRACT } from '../../numbers/yields';
import { contractKey, exact, isTrade, total, type Fill } from '../fill';

/** One event of a campaign, made of one or more of the file's rows. */
export interface Step extends Omit<Fill, 'line' | 'ticker' | 'wheel'> {
  from: readonly Fill[];
  /** Of a split: the old shares and the new. */
  ratio: readonly [from: number, to: number] | null;
  /** Of a closing: the step that opened these contracts, and whether they were its last. */
  opening: Step | null;
  isLast: boolean;
}

/** Spelled out, since steps of one shape are several times faster than those made by spreading. */
const stepFrom = (base: Omit<Step, 'from' | 'ratio' | 'opening' | 'isLast'>, from: Step['from']): Step => ({
  date: base.date,
  action: base.action,
  option: base.option,
  quantity: base.quantity,
  cash: base.cash,
  price: base.price,
  fees: base.fees,
  note: base.note,
  from,
  ratio: null,
  opening: null,
  isLast: false,
});

export const stepOf = (fill: Fill): Step => stepFrom(fill, [fill]);

export const changed = (step: Step, own: Partial<Step>): Step =>
  Object.assign(stepFrom(step, step.from), own);

const NOTHING = { option: null, quantity: 0, cash: 0, price: null, fees: 0, note: null, from: [] };

/** A step that no row stands for, on the day of another. */
export const beside = (step: Step, own: Partial<Step> & Pick<Step, 'action'>): Step =>
  Object.assign(changed(step, NOTHING), own);

/** Before fees. */
export const gross = ({ cash, fees }: Step): number => exact((cash ?? 0) + fees);

/** A short put's assignment has a positive quantity, and brings shares. Without a strike it moves none. */
export function shareChange({ action, option, quantity }: Step): number {
  if (!option) return action === 'dividend' ? 0 : quantity;
  return action === 'delivered' && option.strike
    ? quantity * SHARES_PER_CONTRACT * (option.type === 'put' ? 1 : -1)
    : 0;
}

/** Takes `quantity` off a step, with its part of the cash and the fees. */
export function takePart(step: Step, quantity: number): Step {
  const part = stepFrom(step, step.from);
  if (quantity !== step.quantity) {
    const share = quantity / step.quantity;
    part.quantity = quantity;
    part.fees = Math.round(step.fees * share * 100) / 100;
    if (step.cash !== null) part.cash = exact(gross(step) * share - part.fees);
  }
  if (step.cash !== null) step.cash = exact(step.cash - part.cash!);
  step.fees = exact(step.fees - part.fees);
  step.quantity = exact(step.quantity - quantity);
  return part;
}

/** Adds the others to the first. */
export function combined(steps: readonly Step[]): Step {
  const first = steps[0]!;
  if (steps.length === 1) return first;
  // Two dividends of one day are paid on the same shares.
  const most = () => steps.reduce((shares, { quantity }) => Math.max(shares, quantity), 0);
  first.quantity = first.action === 'dividend' ? most() : total(steps, ({ quantity }) => quantity);
  if (first.cash !== null) first.cash = total(steps, ({ cash }) => cash);
  first.fees = total(steps, ({ fees }) => fees);
  first.from = joined(steps.map(({ from }) => from));
  return first;
}

const signOf = ({ quantity, cash }: Step) => ((quantity || (cash ?? 0)) < 0 ? -1 : 1);

/** A trade's price in cents. */
function priceOf(step: Step): number {
  return (isTrade(step) && Math.round(Math.abs(gross(step) / step.quantity) * (step.option ? 1 : 100))) || 0;
}

/** Tells the steps of one day apart, whichever files they came from. */
export const kindKey = (step: Step): string =>
  `${step.action} ${contractKey(step.option)} ${signOf(step) < 0 ? '-' : '+'}${priceOf(step)}${step.note ?? ''}`;

const byText = (a: string, b: string) => (a < b ? -1 : a > b ? 1 : 0);

/** Zero for steps with one `kindKey`. The order does not depend on the file's. */
const byKind = (a: Step, b: Step) =>
  byText(a.action, b.action) ||
  byText(a.option?.type ?? '', b.option?.type ?? '') ||
  byText(a.option?.expiry ?? '', b.option?.expiry ?? '') ||
  (a.option?.strike ?? 0) - (b.option?.strike ?? 0) ||
  signOf(a) - signOf(b) ||
  priceOf(a) - priceOf(b) ||
  byText(a.note ?? '', b.note ?? '');

export const byDate = (a: Pick<Step, 'date'>, b: Pick<Step, 'date'>): number =>
  a.date === b.date ? 0 : (a.date ?? '') < (b.date ?? '') ? -1 : 1;

/** An item without a date stays behind the one before it. */
export function inDateOrder<Item extends Pick<Step, 'date'>>(items: readonly Item[]): Item[] {
  let last: Step['date'] = null;
  const placed = items.map((item) => ({ item, date: (last = item.date ?? last) }));
  return placed.sort(byDate).map(({ item }) => item);
}

/** Cuts a list wherever an item does not belong with the first of its run. */
export function runs<Item>(items: readonly Item[], belongs: (first: Item, item: Item) => boolean): Item[][] {
  const found: Item[][] = [];
  let run: Item[] | undefined;
  for (const item of items) {
    if (run && belongs(run[0]!, item)) run.push(item);
    else found.push((run = [item]));
  }
  return found;
}

/** By date, with the fills of one kind and price on one day as one step. */
export function mergedByDay(steps: Step[]): Step[] {
  const order = (a: Step, b: Step) => byDate(a, b) || byKind(a, b);
  return runs(steps.sort(order), (first, step) => order(first, step) === 0).map(combined);
}

function joined<Item>(lists: readonly (readonly Item[])[]): Item[] {
  const all: Item[] = [];
  for (const list of lists) for (const item of list) all.push(item);
  return all;
}
