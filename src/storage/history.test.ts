import { expect, test } from 'vitest';

import { readable, toStored } from '@/logic/records/stored';
import { COPYING, everyKind, manyRecords, recordOf, roll } from '@/logic/records/testing/samples';

import { createHistoryStorage, OutdatedError } from './history';
import { failing, memoryStore } from './testing/memoryStore';

const historyOn = (store) => createHistoryStorage(store, COPYING);
const [first, second] = [recordOf(roll(), 1), recordOf(roll(), 2)];
const holding = (...records) =>
  new Map(records.map((record) => [`record:${record.id}`, toStored(record).text]));
const titled = (title) => (record) => ({ ...record, title });

test('lists newest first, and a long history reports its newest rows early', async () => {
  const records = manyRecords(600, 1);
  let early;
  const all = await historyOn(memoryStore(holding(...records))).list((rows) => (early = rows));
  expect(readable(all)).toEqual([...records].reverse());
  expect(early).toEqual(all.slice(0, 30));
});

test('saving is one write and no read, whatever is stored', async () => {
  const steps = [];
  const store = memoryStore(holding(...manyRecords(50, 2)), (kind, act) => (steps.push(kind), act()));
  await historyOn(store).add(recordOf(roll(), 99));
  expect(steps).toEqual(['write']);
});

test.each([
  ['cut-off text', toStored(first).text.slice(0, 90)],
  ['empty text', ''],
  ['a newer format', JSON.stringify({ format: 3, record: first })],
  [
    'a figure of the wrong type',
    JSON.stringify({ format: 2, record: { ...first, outputs: { netCredit: '2' } } }),
  ],
  ['another record’s id', toStored(second).text],
  ['a condor with one leg', toStored({ ...first, ...everyKind().nakedPut, strategy: 'iron-condor' }).text],
])('%s is kept untouched and hides no other record', async (_, text) => {
  const data = holding(second).set(`record:${first.id}`, text);
  const history = historyOn(memoryStore(data));

  const all = await history.list();
  expect([all.length, readable(all)]).toEqual([2, [second]]);
  expect(await history.find(first.id)).toBeNull();
  expect(await history.change(first.id, titled('x'))).toBeNull();

  // A good copy from a backup goes beside it, once.
  await history.merge([toStored(first)]);
  expect(await history.merge([toStored(first)])).toMatchObject({ added: 0, unchanged: 1 });
  expect(readable(await history.list()).map(({ title }) => title)).toEqual(['Trade 2', 'Trade 1']);
  expect(data.get(`record:${first.id}`)).toBe(text);
});

test('a failed read leads to no write', async () => {
  const data = holding(first);
  const history = historyOn(memoryStore(data, failing('read')));
  await expect(history.change(first.id, titled('x'))).rejects.toThrow();
  await expect(history.remove(first.id)).rejects.toThrow();
  await expect(history.merge([toStored(second)])).rejects.toThrow();
  await expect(history.reviseAll([{ before: null, after: second }])).rejects.toThrow();
  await expect(history.clear()).rejects.toThrow();
  expect(data).toEqual(holding(first));
});

test('refuses a record that it could not read back', async () => {
  const data = new Map();
  await expect(
    historyOn(memoryStore(data)).add({ ...first, outputs: { netCredit: Infinity } }),
  ).rejects.toThrow();
  expect(data.size).toBe(0);
});

test('a change beats the backup that it was made from, whatever the clocks say', async () => {
  const first = recordOf(roll(), 1, { updatedAt: '2099-01-01T00:00:00.000Z' });
  const history = historyOn(memoryStore(holding(first)));
  await history.change(first.id, titled('Renamed'));
  await history.merge([toStored(first)]);
  expect((await history.find(first.id)).title).toBe('Renamed');
});

test('a rename that overlaps a deletion does not bring the record back', async () => {
  const data = holding(first);
  const history = historyOn(memoryStore(data));
  await Promise.allSettled([history.remove(first.id), history.change(first.id, titled('x'))]);
  expect(data.size).toBe(0);
});

test('clearing removes records only', async () => {
  const data = holding(first, second).set('settings', '{}');
  await historyOn(memoryStore(data)).clear();
  expect([...data.keys()]).toEqual(['settings']);
});

test('lists one calculator’s records, whatever the others are titled', async () => {
  const wheel = recordOf(everyKind().wheel, 3);
  const data = holding({ ...first, title: 'wheel' }, wheel);
  expect(await historyOn(memoryStore(data)).listOf('wheel')).toEqual([wheel]);
});

const third = recordOf(roll(), 3);
const REVISIONS = [
  { before: first, after: { ...first, title: 'Changed' } },
  { before: second, after: null },
  { before: null, after: third },
];
const titles = async (history) => readable(await history.list()).map(({ title }) => title);

test('several revisions are made together, and undone together', async () => {
  const history = historyOn(memoryStore(holding(first, second)));
  const undo = await history.reviseAll(REVISIONS);
  expect(await titles(history)).toEqual(['Trade 3', 'Changed']);
  await history.reviseAll(undo);
  expect(await titles(history)).toEqual(['Trade 2', 'Trade 1']);
});

test.each([0, 1, 2])('revisions whose write %i fails leave the records as they were', async (refused) => {
  const data = holding(first, second);
  let writes = 0;
  const store = memoryStore(data, (kind, act) =>
    kind === 'write' && writes++ === refused ? failing(kind)(kind, act) : act(),
  );
  await expect(historyOn(store).reviseAll(REVISIONS)).rejects.toThrow('write failed');
  expect(data).toEqual(holding(first, second));
});

test('revisions of a record that has changed since are refused', async () => {
  const history = historyOn(memoryStore(holding(first, second)));
  await history.change(second.id, titled('Newer'));
  await expect(history.reviseAll(REVISIONS)).rejects.toThrow(OutdatedError);
  expect(await titles(history)).toEqual(['Newer', 'Trade 1']);
});
