import { expect, test } from 'vitest';

import { plausibleFixing } from '@contract/plausible';

import { readTable } from './outsideData';

const SERIES = {
  // A dot marks a holiday.
  SOFR: () =>
    readTable('fixings/fred_SOFR.csv')
      .filter((row) => row.SOFR !== '.')
      .map((row) => [row.DATE, row.SOFR]),
  ESTR: () =>
    readTable('fixings/ESTR_2021-08_2026-08.csv').map((row) => [
      row.DATE.replace(/(....)(..)(..)/, '$1-$2-$3'),
      row.CLOSE,
    ]),
};

test.each(Object.keys(SERIES))(
  'no real %s fixing is refused, whichever earlier one is kept',
  (name) => {
    const fixings = SERIES[name]().map(([effectiveDate, rate]) => ({
      name,
      effectiveDate,
      ratePct: Number(rate),
    }));
    const refused = fixings.filter((fixing, at) =>
      [null, ...fixings.slice(0, at)].some(
        (kept) => !plausibleFixing(fixing, Date.parse(fixing.effectiveDate), kept),
      ),
    );
    expect(fixings.length).toBeGreaterThan(1200);
    expect(refused).toEqual([]);
  },
  60_000,
);
