import * as fc from 'fast-check';

/** An event of an invented account, in no broker's words. Money is in cents. */
export interface Deal {
  date: string;
  ticker: string;
  kind: 'open' | 'close' | 'expired' | 'delivered' | 'shares' | 'dividend' | 'tax' | 'split';
  option?: { type: 'put' | 'call'; strike: number; expiry: string };
  /** The change in the position. For a dividend, the shares paid on. */
  quantity: number;
  /** A share. For tax, all of it. */
  price: number;
  fees: number;
}

export const sharesMoved = ({ kind, option, quantity }: Deal) =>
  kind === 'delivered'
    ? quantity * (option!.type === 'put' ? 100 : -100)
    : kind === 'shares' || kind === 'split'
      ? quantity
      : 0;

/** Before fees. */
export function grossOf(deal: Deal): number {
  const { kind, option, quantity, price } = deal;
  if (kind === 'delivered') return -sharesMoved(deal) * option!.strike * 100;
  if (kind === 'dividend') return quantity * price;
  if (kind === 'tax') return -price;
  return -quantity * price * (option ? 100 : 1) || 0;
}

const FIRST_MONDAY = Date.UTC(2021, 0, 18);
const dayOf = (week: number, day: number) =>
  new Date(FIRST_MONDAY + (week * 7 + day) * 86_400_000).toISOString().slice(0, 10);

const week = fc.record({
  type: fc.constantFrom('put', 'put', 'call'),
  strike: fc.integer({ min: 40, max: 120 }).map((halves) => halves / 2),
  fills: fc.array(fc.integer({ min: 1, max: 3 }), { minLength: 1, maxLength: 3 }),
  premium: fc.integer({ min: 5, max: 400 }),
  fees: fc.integer({ min: 0, max: 70 }),
  boughtBack: fc.nat(2),
  ending: fc.constantFrom('expired', 'delivered', 'close'),
  extra: fc.constantFrom('none', 'none', 'hedge', 'buy', 'sell', 'dividend', 'split'),
});
type Week = typeof week extends fc.Arbitrary<infer Value> ? Value : never;

/** Each week sells an option on Monday and ends it by Friday. The last week's may stay open. */
export function dealsOf(weeks: readonly Week[], ticker: string, leaveOpen = false): Deal[] {
  const deals: Deal[] = [];
  let shares = 0;
  let splits = 0;
  weeks.forEach(({ strike, fills, premium, fees, extra, ending, ...plan }, at) => {
    const add = (
      day: number,
      kind: Deal['kind'],
      quantity: number,
      price = 0,
      option?: Deal['option'],
      paid = 0,
    ) => {
      deals.push({ date: dayOf(at, day), ticker, kind, option, quantity, price, fees: paid });
      shares += sharesMoved(deals[deals.length - 1]!);
    };
    if (extra === 'split' && shares > 0 && splits++ === 0) add(0, 'split', shares);
    if (extra === 'buy') add(0, 'shares', 130, strike * 100);
    if (extra === 'sell' && shares > 0) add(0, 'shares', -Math.min(shares, 130), strike * 100, undefined, 3);

    const sold = fills.reduce((sum, count) => sum + count);
    const type =
      plan.type === 'call' || shares >= sold * 100 ? (shares >= sold * 100 ? 'call' : 'put') : 'put';
    const option = { type, strike, expiry: dayOf(at, 4) } as const;
    const hedge = { type: 'put', strike: strike - 5, expiry: option.expiry } as const;
    for (const count of fills) add(0, 'open', -count, premium, option, fees * count);
    if (extra === 'hedge') add(1, 'open', 1, 20, hedge, fees);
    if (extra === 'dividend' && shares > 0) {
      add(2, 'dividend', shares, 25);
      add(2, 'tax', 0, 150);
    }
    const early = Math.min(plan.boughtBack, sold - 1);
    if (early > 0) add(3, 'close', early, premium + 7, option, fees * early);
    if (leaveOpen && at === weeks.length - 1) return;
    if (extra === 'hedge') add(4, 'expired', -1, 0, hedge);
    if (ending === 'close') add(4, 'close', sold - early, 3, option, fees);
    else add(4, ending, sold - early, 0, option, ending === 'delivered' && type === 'call' ? 2 : 0);
  });
  return deals;
}

export const campaigns = (maxWeeks = 14) =>
  fc
    .tuple(fc.array(week, { minLength: 1, maxLength: maxWeeks, size: 'max' }), fc.boolean())
    .map(([weeks, leaveOpen]) => dealsOf(weeks, 'ABC', leaveOpen));

/** An account with this many tickers, each traded for `weeks`, oldest first. */
export function account(tickers: number, weeks: number): Deal[] {
  const letter = (at: number) => String.fromCharCode(65 + (Math.floor(at) % 26));
  return Array.from({ length: tickers }, (_, at) =>
    dealsOf(
      fc.sample(week, { numRuns: weeks, seed: at + 1 }),
      `Q${letter(at / 676)}${letter(at / 26)}${letter(at)}`,
      true,
    ),
  )
    .flat()
    .sort((a, b) => (a.date < b.date ? -1 : a.date > b.date ? 1 : 0));
}
