import { expect, test } from 'vitest';

import { isSettlementDay } from '@/logic/box/calendar';
import { daysAfter } from '@/logic/dates/calendarDate';

import { readTable } from './outsideData';

/** The days, from the first fixing to the last, on which there is a fixing but no settlement, or the reverse. */
function disagreements(dates, market) {
  const fixed = new Set(dates);
  const found = { fixingOnly: [], settlementOnly: [] };
  for (let day = dates[0]; day <= dates.at(-1); day = daysAfter(day, 1)) {
    if (fixed.has(day) !== isSettlementDay(day, market))
      found[fixed.has(day) ? 'fixingOnly' : 'settlementOnly'].push(day);
  }
  return found;
}

test('US settlement days are the days of SOFR', () => {
  // A dot marks a holiday.
  const dates = readTable('fixings/fred_SOFR.csv').flatMap((row) => (row.SOFR === '.' ? [] : row.DATE));
  expect(dates.length).toBeGreaterThan(1200);
  expect(disagreements(dates, 'US')).toEqual({ fixingOnly: [], settlementOnly: [] });
});

test('Eurex’s are the days of €STR, but for 24 and 31 December, when TARGET is open and Eurex is not', () => {
  const dates = readTable('fixings/ESTR_2021-08_2026-08.csv').map((row) =>
    row.DATE.replace(/(....)(..)(..)/, '$1-$2-$3'),
  );
  const eves = dates.filter((date) => /-12-(24|31)$/.test(date));
  expect([dates.length > 1200, eves.length]).toEqual([true, 6]);
  expect(disagreements(dates, 'Eurex')).toEqual({ fixingOnly: eves, settlementOnly: [] });
});
