import { expect, test } from 'vitest';

import { comingExpiries, expiryOf, monthlyExpiry } from './expiries';

test.each([
  ['a month that starts on a Friday', '2026-05-15', '2026-05-15'],
  ['a month that starts on a Saturday', '2026-08-21', '2026-08-21'],
  ['Good Friday 2022', '2022-04-14', '2022-04-14'],
  ['Good Friday 2025', '2025-04-17', '2025-04-17'],
  ['Good Friday 2030', '2030-04-18', '2030-04-18'],
  ['Good Friday in March', '2008-03-20', '2008-03-20'],
  ['Good Friday in another week', '2026-04-17', '2026-04-17'],
  ['Juneteenth on the Friday', '2026-06-18', '2026-06-19'],
  ['Juneteenth observed on the Friday', '2027-06-17', '2027-06-18'],
  ['Juneteenth on the Thursday', '2025-06-20', '2025-06-20'],
])('%s: %s in the US and %s on Eurex', (_, ...dates) => {
  const [year, month] = dates[0].split('-').map(Number);
  expect(['US', 'Eurex'].map((market) => monthlyExpiry(year, month - 1, market))).toEqual(dates);
});

test('the coming expiries run from tomorrow to 1,095 days, one a month', () => {
  const coming = comingExpiries('2026-01-15', 'US');
  expect([coming[0], coming.at(-1)]).toEqual([
    { date: '2026-01-16', days: 1 },
    { date: '2028-12-15', days: 1065 },
  ]);
  expect(coming).toHaveLength(36);
  expect(comingExpiries('2026-01-16', 'US')[0]).toEqual({ date: '2026-02-20', days: 35 });
});

test('typed days name their expiry only when they land on one', () => {
  expect([17, 18].map((dte) => expiryOf({ index: 'SPX', dte }, '2026-06-01'))).toEqual([
    { date: '2026-06-18', days: 17 },
    null,
  ]);
});

test('a picked expiry keeps its month as time passes', () => {
  const box = { index: 'SPX', dte: 45, picked: '2026-06-18' };
  // Forty-five days from 2 June is July's expiry.
  expect(expiryOf(box, '2026-06-02')).toEqual({ date: '2026-06-18', days: 16 });
  expect(expiryOf({ ...box, index: 'DAX' }, '2026-06-02')).toEqual({ date: '2026-06-19', days: 17 });
});
