import * as fc from 'fast-check';
import { expect, test } from 'vitest';

import { roll } from '@/logic/records/testing/samples';

import { launched } from './testing/device';

const withDays = (newDte) => (record) => ({ ...record, inputs: { ...record.inputs, newDte } });
const summary = async (device) =>
  (await device.records()).map(({ title, inputs }) => [title, inputs.newDte]).sort();

async function twoPhones() {
  const [a, b] = [await launched(), await launched()];
  const { id } = await a.library.add(roll(), 'Shared');
  await b.restore(await a.backup());
  return { a, b, id };
}

test('a rename on one phone does not undo the other’s edit: both are kept, once', async () => {
  const { a, b, id } = await twoPhones();
  await b.library.revise(id, withDays(45));
  await a.library.rename(id, 'Renamed');

  expect((await b.restore(await a.backup())).keptBoth.map(({ title }) => title)).toEqual(['Shared']);
  expect((await b.restore(await a.backup())).writes).toEqual([]);
  expect(await summary(b)).toEqual([
    ['Renamed (from backup)', 30],
    ['Shared', 45],
  ]);
});

test('a version made from this phone’s replaces it, and an older one changes nothing', async () => {
  const { a, b, id } = await twoPhones();
  const older = await a.backup();
  for (const days of [40, 50]) await a.library.revise(id, withDays(days));
  expect(await b.restore(await a.backup())).toMatchObject({ updated: 1, keptBoth: [] });
  expect(await b.restore(older)).toMatchObject({ unchanged: 1, writes: [] });
  expect(await summary(b)).toEqual([['Shared', 50]]);
});

test('a backup carries unsaved work, which comes back once and replaces nothing', async () => {
  const { a, b } = await twoPhones();
  a.type('roll', { buyback: '1.' });
  a.type('sizing', { capital: '5' });
  b.type('roll', { buyback: '2' });
  await b.restore(await a.backup());
  await b.restore(await a.backup());

  const later = await launched(b.data);
  expect([later.shown('roll').buyback, later.shown('sizing').capital]).toEqual(['2', '5']);
  expect(
    later
      .unsaved()
      .map(({ values }) => values.buyback ?? values.capital)
      .sort(),
  ).toEqual(['1.', '2', '5']);
});

test('two devices that edit, rename and restore in any order lose no version', async () => {
  const action = fc.tuple(fc.constantFrom('edit', 'rename', 'backup', 'restore'), fc.nat(1), fc.nat(9));
  await fc.assert(
    fc.asyncProperty(fc.array(action, { maxLength: 25, size: 'max' }), async (script) => {
      const { a, b } = await twoPhones();
      const backups = [];
      // Each change leaves a mark of its own, so a record's marks tell all that it was made from.
      const marksOf = ({ title, inputs }) => [
        ...(title.match(/#\d+/g) ?? []),
        ...inputs.margin
          .toString(2)
          .split('')
          .reverse()
          .flatMap((bit, at) => (bit === '1' && at >= 10 ? `#${at - 10}` : [])),
      ];
      const versionsOn = async (device) => (await device.records()).map(marksOf);
      const covers = (versions, marks) =>
        versions.some((version) => marks.every((mark) => version.includes(mark)));

      for (const [turn, [name, side, pick]] of script.entries()) {
        const device = [a, b][side];
        const records = await device.records();
        const { id, title, inputs } = records[pick % records.length];
        if (name === 'edit') {
          const margin = inputs.margin + 2 ** (turn + 10);
          await device.library.revise(id, (record) => ({ ...record, inputs: { ...inputs, margin } }));
        }
        if (name === 'rename')
          await device.library.rename(id, `${title.replace(' (from backup)', '')}#${turn}`);
        if (name === 'backup')
          backups.push({ text: await device.backup(), versions: await versionsOn(device) });
        if (name === 'restore' && backups.length > 0) {
          const { text, versions } = backups[pick % backups.length];
          const before = await versionsOn(device);
          await device.restore(text);
          const after = await versionsOn(device);
          expect([...before, ...versions].filter((marks) => !covers(after, marks))).toEqual([]);
          expect((await device.restore(text)).writes).toEqual([]);
        }
      }
    }),
    { seed: 11, numRuns: 300 },
  );
});
