import type { Rate, RateName } from '@contract/replies';

import { daysApart, type CalendarDate } from '../dates/calendarDate';

import { INDICES, type IndexName } from './indices';
import type { BoxInputs, Priced, Saved } from './inputs';

export type LatestRates = Partial<Record<RateName, Rate>>;

export interface Now {
  today: CalendarDate;
  latest: LatestRates;
}

/** A box's trade date and fixing, and where they come from. */
export interface Dating extends Priced {
  /** 'carried' is today, with yesterday's price. 'earlier' is the day of an older price. */
  kind: 'today' | 'carried' | 'earlier' | 'chosen' | 'saved';
}

/** A fixing stands for a day up to this long after its own. */
const FIXING_LASTS = 7;

/** Without what a cache has added, and only if it is this index's. */
function fixingFor(index: IndexName, fixing: Rate | null | undefined): Rate | null {
  if (fixing?.name !== INDICES[index].reference) return null;
  return { name: fixing.name, ratePct: fixing.ratePct, effectiveDate: fixing.effectiveDate };
}

export const pricedNow = (index: IndexName, { today, latest }: Now): Priced => ({
  date: today,
  fixing: fixingFor(index, latest[INDICES[index].reference]),
});

/** A price counts as today's overnight. An older one keeps its own day, so it is never spread over a shorter term. */
export function datingOfPrice(index: IndexName, priced: Priced | null, now: Now): Dating {
  const kept = fixingFor(index, priced?.fixing);
  const old = priced !== null && priced.date < now.today;
  if (old && daysApart(priced.date, now.today) > 1)
    return { kind: 'earlier', date: priced.date, fixing: kept };
  return { kind: old ? 'carried' : 'today', date: now.today, fixing: pricedNow(index, now).fixing ?? kept };
}

type Identity = Pick<
  BoxInputs,
  'index' | 'mode' | 'expiry' | 'lowK' | 'highK' | 'dte' | 'premium' | 'amountWanted'
>;

export function identityOf(box: Identity): Pick<Saved, 'contract' | 'premium'> {
  const inverse = box.mode === 'inverse';
  // Where a strike is left to the app, the amount stands for it.
  const strikes = [box.lowK, box.highK].map((strike) => strike ?? box.amountWanted);
  return {
    contract: [box.index, ...strikes, box.expiry ?? box.dte, inverse ? 'target' : 'price'].join(' '),
    premium: inverse ? null : box.premium,
  };
}

/** Changing the contract or the price mends a saved box. Changing both types another over it. */
function isStill(saved: Saved, inputs: Identity): boolean {
  const { contract, premium } = identityOf(inputs);
  return contract === saved.contract || (premium !== null && premium === saved.premium);
}

/** A trade date that came with a saved box is not that of another typed over it. */
const ownTradeDate = (inputs: BoxInputs) =>
  inputs.saved && !isStill(inputs.saved, inputs) ? null : inputs.tradeDate;

/** The app notes the dates and fixings, and a price for closing is only tried out. */
export function boxWork(inputs: BoxInputs) {
  const { priced, saved, closePrice, closeDate, ...typed } = inputs;
  return {
    ...typed,
    tradeDate: ownTradeDate(inputs),
    sizeBy: typed.amountWanted === null ? 'amount' : typed.sizeBy,
    quotes: typed.quotes.map(({ expiry, points }) => ({ expiry, points })),
  };
}

export function datingOf(inputs: BoxInputs, now: Now): Dating {
  const { index, saved, priced } = inputs;
  if (saved && isStill(saved, inputs))
    return { kind: 'saved', date: saved.date, fixing: fixingFor(index, saved.fixing) };
  const tradeDate = ownTradeDate(inputs);
  if (tradeDate === null)
    return datingOfPrice(index, identityOf(inputs).premium === null ? null : priced, now);

  const latest = pricedNow(index, now).fixing;
  const standsFor = (fixing: Rate | null) =>
    fixing && fixing.effectiveDate <= tradeDate && daysApart(fixing.effectiveDate, tradeDate) <= FIXING_LASTS;
  const fixing = tradeDate < now.today ? [fixingFor(index, priced?.fixing), latest].find(standsFor) : latest;
  return { kind: 'chosen', date: tradeDate, fixing: fixing ?? null };
}

export const isTraded = ({ kind, date }: Dating, today: CalendarDate): boolean =>
  kind === 'saved' || (kind === 'chosen' && date < today);

export const withFactsFixed = (inputs: BoxInputs, { kind, date, fixing }: Dating): BoxInputs => ({
  ...inputs,
  tradeDate: ownTradeDate(inputs),
  saved: { date, fixing, ...identityOf(inputs), plainTarget: kind === 'saved' && inputs.saved!.plainTarget },
  priced: null,
  closePrice: null,
  closeDate: null,
});
