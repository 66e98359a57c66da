import { expect, test } from 'vitest';

import { FIRST_PREFERENCES, preferenceChanges } from '../preferences';
import { planMerge } from '../records/merge';
import { fromStored, readable, toStored } from '../records/stored';
import { COPYING, everyKind, recordOf } from '../records/testing/samples';
import { backupText, readBackup } from './backup';
import { csvText } from './csv';

const records = Object.values(everyKind()).map((content, number) => recordOf(content, number));
const backupOf = (stored, preferences = FIRST_PREFERENCES) =>
  backupText({ createdAt: '2026-06-02T12:00:00.000Z', preferences, records: stored, drafts: [] });
const text = backupOf(records.map(toStored));
const edited = (edit) => {
  const json = JSON.parse(text);
  edit(json);
  return JSON.stringify(json);
};

test.each([
  ['as written', text],
  ['with a BOM', `\ufeff${text}`],
  ['indented, with CR LF', `${JSON.stringify(JSON.parse(text), null, 2).replaceAll('\n', '\r\n')}\r\n`],
  ['with its times in another zone', text.replace(/T12(:\d\d:00)\.000Z/g, 'T14$1+02:00')],
])('every kind of record comes back from a file %s', (_, file) => {
  expect(readable(readBackup(file).records)).toEqual(records);
});

test('any title outlives being saved again as ANSI', () => {
  const titled = { ...records[0], title: 'Küche € 🏠' };
  const resaved = Buffer.from(backupOf([toStored(titled)]), 'latin1').toString();
  expect(readable(readBackup(resaved).records)).toEqual([titled]);
});

test('holds the preferences and not the purchase', () => {
  const file = backupOf([], { ...FIRST_PREFERENCES, theme: 'dark', adsRemoved: true });
  expect(file).not.toContain('adsRemoved');
  expect(readBackup(file).preferences.theme).toBe('dark');
});

test('carries records that this version cannot open, letter for letter', () => {
  const odd = [fromStored('a', '{"format":1,"rec'), fromStored('b', '{"format":7,"record":{}}')];
  const merge = planMerge([], readBackup(backupOf(odd)).records, COPYING);
  expect(merge).toMatchObject({ writes: odd, added: 0, unreadable: 2 });
  expect(planMerge([toStored({ ...records[0], id: 'a' })], odd, COPYING).writes).toEqual([odd[1]]);
});

test.each([
  ['nothing', ' \n', { fault: 'empty' }],
  ['a CSV', csvText(records, { decimal: '.', group: ',' }), { fault: 'csv' }],
  ['a German CSV', csvText(records, { decimal: ',', group: '.' }), { fault: 'csv' }],
  ['a PDF', '%PDF-1.7', { fault: 'notABackup' }],
  [
    'a title in another encoding',
    Buffer.from(text.replace('Trade', 'Küche'), 'latin1').toString(),
    { fault: 'garbled' },
  ],
  ['other JSON', '{"records":[]}', { fault: 'notABackup' }],
  [
    'a newer file',
    edited((json) => Object.assign(json, { format: 3, records: 'moved' })),
    { fault: 'newer' },
  ],
  ['a newer record', edited((json) => (json.records[3].format = 3)), { fault: 'newer' }],
  [
    'a bad record',
    edited((json) => delete json.records[3].record.inputs),
    { fault: 'damagedRecord', position: 4 },
  ],
  [
    'a title past the limit',
    edited((json) => (json.records[1].record.title = 'x'.repeat(121))),
    { fault: 'longTitle', position: 2, max: 120 },
  ],
  [
    'a wheel past the limit on entries',
    edited(
      ({
        records: {
          7: { record },
        },
      }) => (record.inputs.cycles = Array(5000).fill(record.inputs.cycles[3])),
    ),
    { fault: 'manyEntries', position: 8, max: expect.any(Number) },
  ],
  [
    'a bad preference',
    edited((json) => (json.preferences.theme = 1)),
    { fault: 'damagedPart', part: 'preferences.theme' },
  ],
])('names the cause for %s', (_, file, fault) => {
  expect(readBackup(file)).toEqual(fault);
});

test('a file cut off anywhere says so', () => {
  const faults = Array.from({ length: text.length - 1 }, (_, at) => readBackup(text.slice(0, at + 1)).fault);
  expect(new Set(faults)).toEqual(new Set(['cutOff']));
});

test('a backup can turn "Stay offline" on, but never off', () => {
  const offline = { ...FIRST_PREFERENCES, stayOffline: true };
  expect(preferenceChanges(FIRST_PREFERENCES, offline)).toEqual({ stayOffline: true });
  expect(preferenceChanges(offline, { ...FIRST_PREFERENCES, theme: 'dark' })).toEqual({ theme: 'dark' });
});
