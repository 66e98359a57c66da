import * as z from 'zod/mini';

import { storedFeeUnit } from './forms/fees';

/** In percent, as the broker quotes it. */
const marginRate = z._default(z.nullable(z.number()), null);

/** The settings that move to a new phone with a backup. */
export const preferencesSchema = z.object({
  theme: z.enum(['system', 'light', 'dark']),
  defaultFees: z.number().check(z.minimum(0)),
  defaultFeeUnit: storedFeeUnit,
  defaultContracts: z.int().check(z.minimum(1)),
  stayOffline: z.boolean(),
  marginRateUSD: marginRate,
  marginRateEUR: marginRate,
});

export type Preferences = z.output<typeof preferencesSchema>;

export const FIRST_PREFERENCES: Preferences = {
  theme: 'system',
  defaultFees: 0,
  defaultFeeUnit: 'total',
  defaultContracts: 1,
  stayOffline: false,
  marginRateUSD: null,
  marginRateEUR: null,
};

/** The preferences that a backup would change. It never turns "Stay offline" off, nor blanks a rate. */
export function preferenceChanges(mine: Preferences, restored: Preferences): Partial<Preferences> {
  const next = { ...restored, stayOffline: mine.stayOffline || restored.stayOffline };
  return Object.fromEntries(
    Object.entries(next).filter(
      ([name, value]) => value !== null && value !== mine[name as keyof Preferences],
    ),
  );
}
