import * as fc from 'fast-check';

import { STRATEGIES } from '../strategies/catalog';
import { entry, outcome } from './campaigns';
import { trade } from './solving';

export const whole = (min, max) => fc.integer({ min, max });
export const cents = (min, max) => whole(min, max).map((value) => value / 100);

/** A valid trade of any single-expiry strategy, solved. */
export const trades = fc
  .record({
    strategy: fc.constantFrom(...STRATEGIES),
    gaps: fc.array(whole(1, 60), { minLength: 4, maxLength: 4 }),
    premiums: fc.array(cents(0, 600), { minLength: 4, maxLength: 4 }),
    underlyingPrice: cents(2000, 20_000),
    contracts: whole(1, 50),
    dte: whole(1, 1095),
    fees: cents(0, 2000),
    margin: whole(100, 50_000),
  })
  .map(({ strategy, gaps, premiums, ...more }) => {
    let strike = 50;
    const legs = strategy.legs.map((_, at) => [(strike += gaps[at] / 2), premiums[at]]);
    return trade(strategy.id, legs, more);
  })
  .filter(({ result }) => result !== undefined);

const steps = fc.record({
  type: fc.constantFrom('put', 'put', 'call', 'call', 'dividend', 'purchase', 'sale'),
  end: fc.constantFrom('open', 'expired', 'boughtBack', 'assigned', 'assigned'),
  contracts: whole(1, 5),
  closed: whole(1, 5),
  shares: whole(1, 250),
  price: whole(2000, 8000),
  premium: whole(0, 400),
  buyback: whole(0, 400),
  fees: whole(0, 300),
});

/** Plays one step against an account in whole cents, and returns its entry, or null where it cannot happen. */
function play(account, { type, end, contracts, closed, shares, price, premium, buyback, fees }) {
  const move = (count, each) => {
    account.shares += count;
    account.cash -= count * each;
  };
  const done = (more) => {
    account.cash -= fees;
    account.extras -= fees;
    return entry(type, { fees: fees / 100, ...more });
  };
  if (type === 'dividend') {
    if (account.shares === 0) return null;
    account.cash += account.shares * premium;
    account.extras += account.shares * premium;
    return done({ price: premium / 100 });
  }
  if (type === 'purchase' || type === 'sale') {
    if (type === 'sale' && shares > account.shares) return null;
    move(type === 'sale' ? -shares : shares, price);
    return done({ price: price / 100, shares });
  }

  const units = 100 * Math.min(closed, contracts);
  if (type === 'call' && end === 'assigned' && units > account.shares) return null;
  account.cash += 100 * contracts * premium;
  if (end === 'boughtBack') account.cash -= units * buyback;
  if (end === 'assigned') move(type === 'put' ? units : -units, price);
  if (end === 'open') account.open.push({ type, strike: price / 100, units });
  const outcomes = [outcome(end, { contracts: units / 100, buyback: buyback / 100 })];
  return done({ strike: price / 100, premium: premium / 100, contracts, outcomes });
}

/**
 * A valid campaign, with the account of a broker who knows nothing of the app: its shares, its open
 * options, its cash in cents, and how much of that cash is dividends less fees.
 */
export const campaigns = fc.array(steps, { minLength: 1, maxLength: 14, size: 'max' }).map((all) => {
  const account = { cash: 0, extras: 0, shares: 0, open: [] };
  return { entries: all.map((step) => play(account, step)).filter(Boolean), account };
});

export const intrinsic = ({ type, strike }, price) =>
  Math.max(0, type === 'call' ? price - strike : strike - price);
