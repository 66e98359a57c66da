import * as z from 'zod/mini';

import { preferencesSchema, type Preferences } from '../preferences';
import { moment } from '../records/calculation';
import { fromStored, readable, toStored, unwrap, wrap, type Stored } from '../records/stored';
import { jsonOrNull } from '../text';

const APP = 'options-premium-calculator';
const FORMAT = 1;

export const MAX_BACKUP_MB = 20;
export const MAX_BACKUP_BYTES = MAX_BACKUP_MB * 1024 * 1024;

const header = z.object({ app: z.literal(APP), format: z.int().check(z.minimum(1)) });

const body = z.object({
  createdAt: moment,
  preferences: preferencesSchema,
  records: z.array(z.unknown()),
  /** Records that the app could not open when it made the backup, letter for letter. */
  unreadable: z.array(z.object({ id: z.string(), text: z.string() })),
});

export interface Backup {
  createdAt: string;
  preferences: Preferences;
  records: Stored[];
}

export type BackupFault =
  | { fault: 'empty' | 'tooLarge' | 'csv' | 'notABackup' | 'cutOff' | 'newer' | 'notOpened' }
  | { fault: 'damagedPart'; part: string }
  | { fault: 'damagedRecord'; position: number };

export function backupText({ createdAt, preferences, records }: Backup): string {
  return JSON.stringify({
    app: APP,
    format: FORMAT,
    createdAt,
    // Parsing drops whatever else the settings hold, such as the purchase.
    preferences: preferencesSchema.parse(preferences),
    records: readable(records).map(wrap),
    unreadable: records.filter(({ record }) => !record).map(({ id, text }) => ({ id, text })),
  });
}

/** What a text that is not JSON most likely is. */
function faultOfText(text: string): BackupFault {
  if (text === '') return { fault: 'empty' };
  if (text.startsWith('{')) {
    const start = `{"app":"${APP}"`;
    return { fault: text.includes(APP) || start.startsWith(text) ? 'cutOff' : 'notABackup' };
  }
  return { fault: /^"?\w+"?([,;\t])"?\w+"?\1/.test(text) ? 'csv' : 'notABackup' };
}

/** Checks the whole file: one bad record refuses all of it. */
export function readBackup(fileText: string): Backup | BackupFault {
  // Trimming takes off a byte order mark too.
  const text = fileText.trim();
  const json = jsonOrNull(text);
  if (json === null) return faultOfText(text);
  const format = header.safeParse(json).data?.format;
  if (format === undefined) return { fault: 'notABackup' };
  if (format > FORMAT) return { fault: 'newer' };
  const { data, error } = body.safeParse(json);
  if (!data) return { fault: 'damagedPart', part: error.issues[0]?.path.join('.') ?? '' };

  const records: Stored[] = [];
  for (const wrapped of data.records) {
    const record = unwrap(wrapped);
    if (record === 'newer') return { fault: 'newer' };
    if (record === 'damaged') return { fault: 'damagedRecord', position: records.length + 1 };
    records.push(toStored(record));
  }
  const carried = data.unreadable.map((kept) => fromStored(kept.id, kept.text));
  return { createdAt: data.createdAt, preferences: data.preferences, records: records.concat(carried) };
}
