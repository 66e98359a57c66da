import * as fc from 'fast-check';

import { daysAfter } from '../../dates/calendarDate';
import { contentOf } from '../../records/content';
import { asStored } from '../../records/stored';
import { fixing, plain, solve } from '../../testing/solving';
import { boxCalculator } from '../calculator';
import { INDEX_NAMES, INDICES } from '../indices';

/** A Wednesday. */
export const DAY = '2027-01-06';

export const ratesOf = (sofr, date = '2027-01-05') => ({
  SOFR: fixing('SOFR', sofr, date),
  ESTR: fixing('ESTR', 1.93, date),
});

/** A box 1,000 points wide and priced in points, unless the inputs say otherwise. */
export const boxOn = (day, inputs, rates = ratesOf(3.87)) =>
  solve(boxCalculator(rates, day), { lowK: 5000, highK: 6000, premiumUnit: 'points', ...inputs });

export const loanOn = (...given) => plain(boxOn(...given).result.loan);

/** The inputs as they come back from History. */
export const savedOn = (...given) => asStored(contentOf('box', boxOn(...given)));

export const percent = (rate) => (Number(rate) * 100).toFixed(4);

const between = (min, max) => fc.integer({ min, max });

export const anyDay = between(0, 1500).map((days) => daysAfter('2026-01-01', days));

/** A day, and a box with a target for it: typed days or an expiry, either side, and any kind of fees. */
export const anyTarget = fc
  .record({
    day: anyDay,
    index: fc.constantFrom(...INDEX_NAMES),
    side: fc.constantFrom('borrow', 'lend'),
    width: between(1, 30).map((hundreds) => hundreds * 100),
    days: between(20, 1095),
    dated: fc.boolean(),
    targetRate: between(150, 900).map((basisPoints) => basisPoints / 100),
    contracts: between(1, 20),
    fees: fc.option(between(1, 150).map((cents) => cents / 100)),
    feeUnit: fc.constantFrom('total', 'perContract'),
  })
  .map(({ day, width, days, dated, ...inputs }) => ({
    day,
    inputs: {
      ...inputs,
      mode: 'inverse',
      highK: 5000 + width,
      ...(dated ? { expiry: daysAfter(day, days) } : { dte: days }),
    },
  }));

/** What changes hands for an order, from its own figures alone. */
export function cashAt({ index, side, fees, feeUnit }, points, contracts) {
  const allFees = (fees ?? 0) * (feeUnit === 'perContract' ? 4 * contracts : 1);
  return points * INDICES[index].multiplier * contracts + (side === 'borrow' ? -allFees : allFees);
}
