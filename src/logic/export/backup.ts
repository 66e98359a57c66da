import * as z from 'zod/mini';

import { preferencesSchema, type Preferences } from '../preferences';
import { calculatorIdOf, MAX_TITLE, type Calculation } from '../records/calculation';
import { CALCULATORS } from '../records/calculators';
import { FORMAT, moment } from '../records/shapes';
import { fromStored, readable, toStored, unwrap, wrap, type Stored } from '../records/stored';
import { jsonOrNull } from '../text';

const APP = 'options-premium-calculator';

export const MAX_BACKUP_MB = 20;
export const MAX_BACKUP_BYTES = MAX_BACKUP_MB * 1024 * 1024;

const header = z.object({ app: z.literal(APP), format: z.int().check(z.minimum(1)) });

const texts = z.array(z.object({ id: z.string(), text: z.string() }));

const body = z.object({
  createdAt: moment,
  preferences: preferencesSchema,
  records: z.array(z.unknown()),
  /** Records that the app could not open when it made the backup, letter for letter. */
  unreadable: texts,
  /** Unsaved work, as it is stored. Format 1 carried none. */
  drafts: z._default(texts, []),
});

export interface Backup {
  createdAt: string;
  preferences: Preferences;
  records: Stored[];
  drafts: z.output<typeof texts>;
}

export type BackupFault =
  | { fault: 'empty' | 'tooLarge' | 'csv' | 'notABackup' | 'cutOff' | 'newer' | 'notOpened' | 'garbled' }
  | { fault: 'damagedPart'; part: string }
  | { fault: 'damagedRecord'; position: number }
  | { fault: 'longTitle' | 'manyEntries'; position: number; max: number };

const escaped = (character: string) => `\\u${character.charCodeAt(0).toString(16).padStart(4, '0')}`;

/** In ASCII alone, so that an editor which saves it again as ANSI changes nothing. */
export function backupText({ createdAt, preferences, records, drafts }: Backup): string {
  return JSON.stringify({
    app: APP,
    format: FORMAT,
    createdAt,
    // Parsing drops whatever else the settings hold, such as the purchase.
    preferences: preferencesSchema.parse(preferences),
    records: readable(records).map(wrap),
    unreadable: records.filter(({ record }) => !record).map(({ id, text }) => ({ id, text })),
    drafts: drafts.map(({ id, text }) => ({ id, text })),
  }).replace(/[\u0080-\uffff]/g, escaped);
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

function limitPassed(record: Calculation, position: number): BackupFault | null {
  if (record.title.length > MAX_TITLE) return { fault: 'longTitle', position, max: MAX_TITLE };
  const max = CALCULATORS[calculatorIdOf(record)].entryLimitPassed?.(record.inputs);
  return max ? { fault: 'manyEntries', position, max } : null;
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
  // What bytes that are not UTF-8 are read as.
  if (text.includes('\ufffd')) return { fault: 'garbled' };
  const { data, error } = body.safeParse(json);
  if (!data) return { fault: 'damagedPart', part: error.issues[0]?.path.join('.') ?? '' };

  const records: Stored[] = [];
  for (const wrapped of data.records) {
    const record = unwrap(wrapped);
    if (record === 'newer') return { fault: 'newer' };
    if (record === 'damaged') return { fault: 'damagedRecord', position: records.length + 1 };
    records.push(toStored(record));
  }
  records.push(...data.unreadable.map((kept) => fromStored(kept.id, kept.text)));
  const [passed] = records.flatMap(({ record }, at) => (record && limitPassed(record, at + 1)) ?? []);
  return passed ?? { createdAt: data.createdAt, preferences: data.preferences, records, drafts: data.drafts };
}
