import { afterEach, describe, expect, test, vi } from 'vitest';

import { isStale } from './staleness';

afterEach(() => vi.unstubAllEnvs());

describe.each(['UTC', 'Pacific/Honolulu', 'Pacific/Auckland'])('in %s', (zone) => {
  test.each([
    ["Thursday's fixing on Monday morning", '2025-03-17T06:00', '2025-03-13', '2025-03-17T06:00', false],
    ['fetched exactly 3 days ago', '2025-03-14T12:00', '2025-03-14', '2025-03-17T12:00', false],
    ['fetched 3 days and a minute ago', '2025-03-14T12:00', '2025-03-14', '2025-03-17T12:01', true],
    ['dated 7 days ago, late in the day', '2025-03-21T23:59', '2025-03-14', '2025-03-21T23:59', false],
    ['dated 8 days ago, though just fetched', '2025-03-22T00:01', '2025-03-14', '2025-03-22T00:01', true],
    ['dated tomorrow', '2025-03-13T22:00', '2025-03-14', '2025-03-13T22:00', false],
  ])('%s', (_name, fetched, date, now, stale) => {
    vi.stubEnv('TZ', zone);
    expect(isStale(new Date(fetched).toISOString(), date, new Date(now))).toBe(stale);
  });
});
