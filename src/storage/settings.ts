import * as z from 'zod/mini';

import type { LastBackup } from '@/logic/export/lastBackup';
import { FIRST_PREFERENCES, preferencesSchema, type Preferences } from '@/logic/preferences';
import { jsonOrNull } from '@/logic/text';

import { KEYS } from './keys';
import type { KeyValueStore } from './keyValueStore';
import { createQueue } from './queue';

export type StoredSettings = Preferences & LastBackup;

export const FIRST_SETTINGS: StoredSettings = { ...FIRST_PREFERENCES, lastBackupAt: null, restoredSince: 0 };

const FIELDS = {
  ...preferencesSchema.shape,
  lastBackupAt: z.nullable(z.iso.datetime()),
  restoredSince: z.int(),
};

/** What is damaged may have said "Stay offline", so that is what it is taken to say. */
const IF_DAMAGED: Record<string, unknown> = { ...FIRST_SETTINGS, stayOffline: true };

/** A field that cannot be read costs no other. */
function understood(stored: Record<string, unknown>): StoredSettings {
  const fields = Object.entries(FIELDS)
    .filter(([name]) => name in stored)
    .map(([name, schema]) => [name, schema.safeParse(stored[name]).data ?? IF_DAMAGED[name]]);
  return { ...FIRST_SETTINGS, ...Object.fromEntries(fields) };
}

export function createSettingsStorage(store: KeyValueStore) {
  const inTurn = createQueue();

  async function readFields(): Promise<Record<string, unknown>> {
    const text = await store.getItem(KEYS.settings);
    return text === null ? {} : (z.looseObject({}).safeParse(jsonOrNull(text)).data ?? IF_DAMAGED);
  }

  return {
    read: () => inTurn(async () => understood(await readFields())),

    /** Keeps every other stored field, including those of a newer version. */
    change: (changes: Partial<StoredSettings>) =>
      inTurn(async () => {
        const fields = { format: 1, ...(await readFields()), ...changes };
        await store.setItem(KEYS.settings, JSON.stringify(fields));
      }),
  };
}
