import { addDays } from 'date-fns/addDays';
import * as fc from 'fast-check';
import { afterEach, expect, test, vi } from 'vitest';

import { SEEDED } from '../testing/solving';
import { calendarDate, daysAfter, daysApart, fridayFrom, weekdayOf } from './calendarDate';

afterEach(() => vi.unstubAllEnvs());

test.each(['UTC', 'America/New_York', 'America/Santiago', 'Pacific/Kiritimati', 'Pacific/Pago_Pago'])(
  'days count the same in %s, across clock changes and leap days',
  (zone) => {
    vi.stubEnv('TZ', zone);
    expect(daysApart('2026-01-05', '2026-07-02')).toBe(178);
    expect(daysApart('2026-09-05', '2026-11-02')).toBe(58);
    expect(daysAfter('2028-02-28', 2)).toBe('2028-03-01');
    expect(daysAfter('2026-03-09', -2)).toBe('2026-03-07');
    expect(calendarDate(new Date(2025, 2, 14, 23, 59))).toBe('2025-03-14');
  },
);

test('the Friday from a Friday is that day', () => {
  expect(['2026-01-02', '2026-01-03', '2026-01-08'].map(fridayFrom)).toEqual([
    '2026-01-02',
    '2026-01-09',
    '2026-01-09',
  ]);
});

test('days and weekdays are those of the local calendar, where the clocks change', () => {
  vi.stubEnv('TZ', 'America/New_York');
  const days = fc.integer({ min: -4000, max: 4000 });
  fc.assert(
    fc.property(days, days, (start, apart) => {
      const from = addDays(new Date(2026, 0, 1, 12), start);
      const to = addDays(from, apart);
      expect(daysAfter(calendarDate(from), apart)).toBe(calendarDate(to));
      expect(daysApart(calendarDate(from), calendarDate(to))).toBe(apart);
      expect(weekdayOf(calendarDate(to))).toBe(to.getDay());
    }),
    SEEDED,
  );
});
