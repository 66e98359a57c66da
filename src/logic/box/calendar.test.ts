import { expect, test } from 'vitest';

import { isTradingDay, settlementAfter } from './calendar';

test.each([
  ['a Friday', '2027-02-19', '2027-02-22', '2027-02-22'],
  ['Martin Luther King Day', '2027-01-15', '2027-01-19', '2027-01-18'],
  ['Easter', '2027-03-25', '2027-03-29', '2027-03-30'],
  ['1 May', '2026-04-30', '2026-05-01', '2026-05-04'],
  ['Memorial Day on the 31st', '2027-05-28', '2027-06-01', '2027-05-31'],
  ['Juneteenth on a Saturday', '2027-06-17', '2027-06-21', '2027-06-18'],
  ['4 July on a Sunday', '2027-07-02', '2027-07-06', '2027-07-05'],
  ['Columbus Day', '2027-10-08', '2027-10-12', '2027-10-11'],
  ['Veterans Day', '2027-11-10', '2027-11-12', '2027-11-11'],
  ['Thanksgiving', '2027-11-24', '2027-11-26', '2027-11-25'],
  ['Christmas on a Thursday', '2025-12-23', '2025-12-24', '2025-12-29'],
  ['New Year on a Saturday', '2027-12-30', '2027-12-31', '2028-01-03'],
])('before %s, %s settles on %s in the US and %s on Eurex', (_, day, ...settled) => {
  expect(['US', 'Eurex'].map((market) => settlementAfter(day, market))).toEqual(settled);
});

test('the exchange trades on Columbus Day and Veterans Day', () => {
  expect(['2027-10-11', '2027-11-11'].map((day) => isTradingDay(day, 'US'))).toEqual([true, true]);
});
