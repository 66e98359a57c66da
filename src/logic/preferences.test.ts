import { expect, test } from 'vitest';

import { FIRST_PREFERENCES, preferenceChanges, preferencesSchema } from './preferences';

const mine = { ...FIRST_PREFERENCES, marginRateUSD: 6.83, marginRateEUR: 4.5 };

test('a backup brings its margin rates, and one without them leaves those of the device', () => {
  const older = preferencesSchema.parse({
    theme: 'system',
    defaultFees: 0,
    defaultContracts: 1,
    stayOffline: false,
  });
  expect(preferenceChanges(mine, older)).toEqual({});
  expect(preferenceChanges(mine, { ...older, marginRateEUR: 3.9 })).toEqual({ marginRateEUR: 3.9 });
});
