import { expect, test } from 'vitest';

import { afterRestoring, changesLacking } from './lastBackup';

const [MAY, JULY] = ['2026-05-01T12:00:00.000Z', '2026-07-01T12:00:00.000Z'];
const WORK = [{ updatedAt: MAY }, { updatedAt: JULY }, { touchedAt: MAY }, { touchedAt: JULY }];
const NONE = { lastBackupAt: null, restoredSince: 0 };
const JUNE = { ...NONE, lastBackupAt: '2026-06-01T12:00:00.000Z' };

test('a backup lacks what has changed since', () => {
  expect([changesLacking(NONE, WORK), changesLacking(JUNE, WORK)]).toEqual([4, 2]);
});

test.each([NONE, JUNE])('it lacks all that a later restore brings, however old', (last) => {
  expect(changesLacking(afterRestoring(last, WORK), WORK)).toBe(4);
});
