import { expect, test } from 'vitest';

import { fixture, imported } from '@/logic/import/testing/importing';
import { calculatorIdOf } from '@/logic/records/calculation';
import { solvedContent } from '@/logic/records/content';
import { US } from '@/logic/testing/solving';
import backup from '@/storage/testing/format2Backup.json';
import { keyFigure } from '@/wording/records';

import { launched } from './testing/device';

// The sample holds records and drafts as format 2 stores them. Never change it: add a migration instead.

const fromStorage = () =>
  launched(
    new Map([
      ...backup.records.map((stored) => [`record:${stored.record.id}`, JSON.stringify(stored)]),
      ...backup.drafts.map(({ id, text }) => [`draft:${id}`, text]),
    ]),
  );

async function fromBackup() {
  const app = await launched();
  await app.restore(JSON.stringify(backup));
  return app;
}

test.each([fromStorage, fromBackup])('every record and draft opens whole (%#)', async (open) => {
  const app = await open();
  const records = await app.records();
  expect(records).toMatchObject(backup.records.map(({ record }) => record));
  expect(
    records.map((record) => keyFigure(solvedContent(calculatorIdOf(record), record.inputs), US).value),
  ).toEqual(['$44.40', '−$1,146.30', '4.18%', '6', '$200.00', '$200.00', '$700.00']);
  const byCalculator = (drafts) =>
    Object.fromEntries(drafts.map((draft) => [draft.calculator, draft.values]));
  expect(byCalculator(app.unsaved())).toMatchObject(
    byCalculator(backup.drafts.map(({ text }) => JSON.parse(text))),
  );
});

test('an imported wheel still knows the rows of its file', async () => {
  const [wheel] = await (await fromStorage()).records();
  expect(imported(fixture('schwab'), [wheel])).toEqual([wheel]);
});
