import { SHARES_PER_CONTRACT } from '../../numbers/yields';
import { contractKey, exact, grouped, total, type Fill } from '../fill';

/** One event of a campaign, made of one or more of the file's rows. */
export interface Step extends Omit<Fill, 'line'> {
  from: Fill[];
  /** Of a split: the old shares and the new. */
  ratio?: readonly [from: number, to: number];
  /** Of a closing: the step that opened these contracts. */
  opening?: Step;
}

export const stepOf = (fill: Fill): Step => ({ ...fill, from: [fill] });

/** A step that no row stands for, on the day of another. */
export const beside = ({ ticker, date, wheel }: Step, own: Partial<Step> & Pick<Step, 'action'>): Step => ({
  ticker,
  date,
  wheel,
  option: null,
  quantity: 0,
  cash: 0,
  price: null,
  fees: 0,
  note: null,
  from: [],
  ...own,
});

/** Before fees. */
export const gross = ({ cash, fees }: Pick<Fill, 'cash' | 'fees'>): number => exact((cash ?? 0) + fees);

/** What an assignment or an exercise does to the shares. A short put ends with a positive quantity. */
export const sharesDelivered = ({ option, quantity }: Step): number =>
  option?.strike ? quantity * SHARES_PER_CONTRACT * (option.type === 'put' ? 1 : -1) : 0;

export function shareChange(step: Step): number {
  if (step.action === 'delivered') return sharesDelivered(step);
  return step.option || step.action === 'dividend' ? 0 : step.quantity;
}

/** Takes `quantity` off a step, with its part of the cash and the fees. */
export function takePart(step: Step, quantity: number): Step {
  const share = (amount: number) =>
    quantity === step.quantity ? amount : exact((amount * quantity) / step.quantity);
  const fees = quantity === step.quantity ? step.fees : Math.round(share(step.fees) * 100) / 100;
  const part = {
    ...step,
    quantity,
    fees,
    cash: step.cash === null ? null : exact(share(gross(step)) - fees),
  };
  step.cash = step.cash === null ? null : exact(step.cash - part.cash!);
  step.fees = exact(step.fees - fees);
  step.quantity = exact(step.quantity - quantity);
  return part;
}

export function combined(steps: readonly Step[]): Step {
  const [first] = steps as [Step];
  if (steps.length === 1) return first;
  // Two dividends of one day are paid on the same shares.
  const most = () => steps.reduce((shares, { quantity }) => Math.max(shares, quantity), 0);
  return {
    ...first,
    quantity: first.action === 'dividend' ? most() : total(steps, ({ quantity }) => quantity),
    cash: first.cash === null ? null : total(steps, ({ cash }) => cash),
    fees: total(steps, ({ fees }) => fees),
    from: steps.flatMap(({ from }) => from),
  };
}

/** Tells a day's steps apart, and gives them an order that does not depend on the file's. */
export function kindKey(step: Step): string {
  const { action, option, quantity, cash, note } = step;
  const isTrade = action === 'trade' || action === 'open' || action === 'close';
  const price = isTrade ? Math.round((gross(step) / quantity) * (option ? 1 : 100)) : '';
  return `${action} ${contractKey(option)} ${(quantity || (cash ?? 0)) < 0 ? '-' : '+'}${price}${note ?? ''}`;
}

/** The fills of one kind and price on one day become one step. */
export const byDay = (steps: readonly Step[]): Step[][] =>
  inKeyOrder(grouped(steps, ({ date }) => date ?? '')).map((day) =>
    day.length === 1 ? day : inKeyOrder(grouped(day, kindKey)).map(combined),
  );

const inKeyOrder = <Item>(groups: Map<string, Item>) =>
  [...groups.keys()].sort().map((key) => groups.get(key)!);
