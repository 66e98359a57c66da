import { expect, test } from 'vitest';

import { readBackup } from '@/logic/export/backup';
import { createFormat } from '@/logic/numbers/format';
import { calculatorIdOf } from '@/logic/records/calculation';
import { CALCULATORS } from '@/logic/records/calculators';
import { readable } from '@/logic/records/stored';
import { COPYING } from '@/logic/records/testing/samples';
import { keyFigure } from '@/wording/records';

import { createDraftStorage } from './drafts';
import { createHistoryStorage } from './history';
import { createSettingsStorage } from './settings';
import sample from './testing/format1.json';
import backup from './testing/format1Backup.json';
import { memoryStore } from './testing/memoryStore';

// The samples are what the first release stored. Never change them: add a migration instead.

const format = createFormat({ decimal: '.', group: ',' });
const stored = () =>
  memoryStore(new Map(Object.entries(sample).map(([key, value]) => [key, JSON.stringify(value)])));
const records = async () => readable(await createHistoryStorage(stored(), COPYING).list()).reverse();

test('every record opens, with the figure that it was saved with', async () => {
  expect(
    (await records()).map((record) => [calculatorIdOf(record), keyFigure(record, format).value]),
  ).toEqual([
    ['covered-call', '$700.00'],
    ['cash-secured-put', '$149.35'],
    ['naked-put', '$100.00'],
    ['naked-call', '$100.00'],
    ['bull-put-spread', '$200.00'],
    ['bear-call-spread', '$100.00'],
    ['iron-condor', '$200.00'],
    ['wheel', '$44.40'],
    ['roll', '$200.00'],
    ['box', '5.26%'],
    ['box', '2.04%'],
    ['box', '$95,238.10'],
    ['sizing', '6'],
  ]);
});

test('every calculator accepts its stored inputs, and the wheel keeps its detail', async () => {
  const solved = (await records()).map((record) => CALCULATORS[calculatorIdOf(record)].solve(record.inputs));
  expect(solved.filter((each) => 'problems' in each)).toEqual([]);
  expect(solved[7].result.figures.allInBreakeven.toFixed(2)).toBe('44.04');
});

test('the draft and the settings open', async () => {
  const [{ draft }] = await createDraftStorage(stored(), format).readAll();
  expect(draft.values).toMatchObject({ origPremium: '2.35', margin: '1,200' });
  expect(await createSettingsStorage(stored()).read()).toMatchObject({
    theme: 'dark',
    defaultFees: 1.3,
    defaultFeeUnit: 'total',
    defaultContracts: 2,
    stayOffline: false,
    lastBackupAt: '2026-06-02T12:00:00.000Z',
  });
});

test('the backup opens', () => {
  const { records, preferences } = readBackup(JSON.stringify(backup));
  expect(records.map(({ record }) => keyFigure(record, format).value)).toEqual([
    '$700.00',
    '$44.40',
    '5.26%',
  ]);
  expect(preferences.theme).toBe('dark');
});
