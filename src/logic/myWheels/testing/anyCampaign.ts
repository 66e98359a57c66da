import * as fc from 'fast-check';

import { daysAfter } from '../../dates/calendarDate';
import { boughtPut, call, entry, outcome, put, split, wheel } from '../../testing/campaigns';

const cents = (min: number, max: number) => fc.integer({ min, max }).map((value) => value / 100);

const step = fc.record({
  kind: fc.constantFrom('put', 'call', 'hedge', 'dividend', 'purchase', 'sale', 'cash', 'split'),
  ends: fc.constantFrom('expired', 'boughtBack', 'assigned'),
  strike: fc.integer({ min: 20, max: 60 }),
  price: cents(1, 400),
  fees: cents(-20, 200),
  dated: fc.integer({ min: 0, max: 5 }).map(Boolean),
});

const DAYS_APART = 23;

/** Solved wheels with every kind of entry, over more than a year, some undated. They never run out of shares. */
export const anyCampaign = fc
  .record({
    steps: fc.array(step, { maxLength: 24, size: 'max' }),
    fees: cents(0, 500),
    running: fc.boolean(),
  })
  .map(({ steps, fees: otherFees, running }) => {
    const entries = steps.map(({ kind, ends, strike, price, fees, dated }, at) => {
      const day = (later: number) => (dated ? daysAfter('2025-11-03', at * DAYS_APART + later) : null);
      const opened = { date: day(0), fees };
      const closing = [outcome(ends, { date: day(DAYS_APART - 1), buyback: price / 2, fees })];
      const option = (make) => make(strike, price, closing, { ...opened, contracts: 1 });
      return {
        put: () => option(put),
        call: () => option(call),
        hedge: () => option(boughtPut),
        dividend: () => entry('dividend', { ...opened, price: price / 8 }),
        purchase: () => entry('purchase', { ...opened, price: strike, shares: price }),
        sale: () => entry('sale', { ...opened, price: strike, shares: price }),
        cash: () => entry('cash', { ...opened, amount: -price }),
        split: () => split(2, 3, opened),
      }[kind]();
    });
    const start = entry('purchase', { price: 41.37, shares: 2503 });
    const last = running ? put(30, 1, 'open', { contracts: 1 }) : entry('sale', { price: 44 });
    return wheel([start, ...entries, last], { ticker: 'XYZ', fees: otherFees });
  });
