import * as fc from 'fast-check';
import { expect, test } from 'vitest';

import { SEEDED } from '../testing/solving';
import { expiryOn, listedExpiries, monthlyExpiry, nearestListed } from './expiries';
import { INDEX_NAMES } from './indices';
import { anyDay } from './testing/boxes';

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
  expect(['US', 'Eurex'].map((market) => monthlyExpiry(dates[0], market))).toEqual(dates);
});

const months = (index, day) => listedExpiries(index, day).map(({ date }) => date.slice(0, 7));

// Eurex's page for ODAX on 7 February 2023 has the same months up to December 2026.
test('DAX lists three months, eleven quarters and two years', () => {
  expect(months('DAX', '2023-02-07').join(' ')).toBe(
    '2023-02 2023-03 2023-04 2023-06 2023-09 2023-12 2024-03 2024-06 2024-09 2024-12 2025-03 2025-06 2025-09 2025-12 2026-12 2027-12',
  );
});

test('SPX reaches five years out, and NDX and RUT list fewer', () => {
  const spx = listedExpiries('SPX', '2027-01-06');
  expect([spx[0], spx.at(-1)]).toEqual([
    { date: '2027-01-15', days: 9 },
    { date: '2031-12-19', days: 1808 },
  ]);
  expect(['SPX', 'NDX', 'RUT'].map((index) => months(index, '2027-01-06').length)).toEqual([19, 14, 9]);
});

test('on any day, every listed expiry is ahead, in order and within the six years', () => {
  fc.assert(
    fc.property(anyDay, fc.constantFrom(...INDEX_NAMES), (day, index) => {
      const days = listedExpiries(index, day).map((expiry) => expiry.days);
      expect(days).toEqual([...new Set(days)].sort((a, b) => a - b));
      expect([days[0] >= 1, days[0] <= 36, days.at(-1) <= 2191]).toEqual([true, true, true]);
    }),
    SEEDED,
  );
});

test('typed days are offered the listed expiry nearest to them', () => {
  expect(nearestListed('SPX', '2027-01-06', 520)).toEqual({ date: '2028-06-16', days: 527 });
});

test('a monthly expiry follows its month to the other exchange, and any other date stays', () => {
  expect(['2026-06-18', '2026-06-10'].map((date) => expiryOn(date, 'US', 'Eurex'))).toEqual([
    '2026-06-19',
    '2026-06-10',
  ]);
});
