import * as z from 'zod/mini';

import { storedFeeUnit } from './forms/fees';

/** The settings that move to a new phone with a backup. */
export const preferencesSchema = z.object({
  theme: z.enum(['system', 'light', 'dark']),
  defaultFees: z.number().check(z.minimum(0)),
  defaultFeeUnit: storedFeeUnit,
  defaultContracts: z.int().check(z.minimum(1)),
  stayOffline: z.boolean(),
});

export type Preferences = z.output<typeof preferencesSchema>;

export const FIRST_PREFERENCES: Preferences = {
  theme: 'system',
  defaultFees: 0,
  defaultFeeUnit: 'total',
  defaultContracts: 1,
  stayOffline: false,
};

/** The preferences that a backup would change. It never turns "Stay offline" off. */
export function preferenceChanges(mine: Preferences, restored: Preferences): Partial<Preferences> {
  const next = { ...restored, stayOffline: mine.stayOffline || restored.stayOffline };
  return Object.fromEntries(
    Object.entries(next).filter(([name, value]) => value !== mine[name as keyof Preferences]),
  );
}
