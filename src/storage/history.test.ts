import { expect, test } from 'vitest';

import { readable, toStored, unwrap } from '@/logic/records/stored';
import { everyKind, manyRecords, recordOf, roll } from '@/logic/records/testing/samples';

import { createHistoryStorage } from './history';
import { failing, memoryStore } from './testing/memoryStore';

const [first, second] = [recordOf(roll(), 1), recordOf(roll(), 2)];
const holding = (...records) =>
  new Map(records.map((record) => [`record:${record.id}`, toStored(record).text]));
const titled = (title) => (record) => ({ ...record, title });

test('lists newest first, and a long history reports its newest rows early', async () => {
  const records = manyRecords(600, 1);
  let early;
  const all = await createHistoryStorage(memoryStore(holding(...records))).list((rows) => (early = rows));
  expect(readable(all)).toEqual([...records].reverse());
  expect(early).toEqual(all.slice(0, 30));
});

test('saving is one write and no read, whatever is stored', async () => {
  const steps = [];
  const store = memoryStore(holding(...manyRecords(50, 2)), (kind, act) => (steps.push(kind), act()));
  await createHistoryStorage(store).add(recordOf(roll(), 99));
  expect(steps).toEqual(['write']);
});

test.each([
  ['cut-off text', toStored(first).text.slice(0, 90)],
  ['empty text', ''],
  ['a newer format', JSON.stringify({ format: 2, record: first })],
  [
    'a figure of the wrong type',
    JSON.stringify({ format: 1, record: { ...first, outputs: { netCredit: '2' } } }),
  ],
  ['another record’s id', toStored(second).text],
  ['a condor with one leg', toStored({ ...first, ...everyKind().nakedPut, strategy: 'iron-condor' }).text],
])('%s is kept untouched and hides no other record', async (_, text) => {
  const data = holding(second).set(`record:${first.id}`, text);
  const history = createHistoryStorage(memoryStore(data));

  const all = await history.list();
  expect([all.length, readable(all)]).toEqual([2, [second]]);
  expect(await history.find(first.id)).toBeNull();
  await expect(history.change(first.id, new Date(), titled('x'))).rejects.toThrow();

  // A good copy from a backup goes beside it, once.
  await history.merge([toStored(first)]);
  expect(await history.merge([toStored(first)])).toMatchObject({ added: 0, unchanged: 1 });
  expect(readable(await history.list()).map(({ title }) => title)).toEqual(['Trade 2', 'Trade 1']);
  expect(data.get(`record:${first.id}`)).toBe(text);
});

test('a failed read leads to no write', async () => {
  const data = holding(first);
  const history = createHistoryStorage(memoryStore(data, failing('read')));
  await expect(history.change(first.id, new Date(), titled('x'))).rejects.toThrow();
  await expect(history.remove(first.id)).rejects.toThrow();
  await expect(history.merge([toStored(second)])).rejects.toThrow();
  await expect(history.putBack(toStored(second))).rejects.toThrow();
  await expect(history.clear()).rejects.toThrow();
  expect(data).toEqual(holding(first));
});

test('refuses a record that it could not read back', async () => {
  const data = new Map();
  await expect(
    createHistoryStorage(memoryStore(data)).add({ ...first, outputs: { netCredit: Infinity } }),
  ).rejects.toThrow();
  expect(data.size).toBe(0);
});

test('a change made after the clock went back still beats an older backup', async () => {
  const history = createHistoryStorage(memoryStore(holding(first)));
  await history.change(first.id, new Date('2001-01-01'), titled('Renamed'));
  await history.merge([toStored(first)]);
  expect((await history.find(first.id)).title).toBe('Renamed');
});

test('a rename that overlaps a deletion does not bring the record back', async () => {
  const data = holding(first);
  const history = createHistoryStorage(memoryStore(data));
  await Promise.allSettled([history.remove(first.id), history.change(first.id, new Date(), titled('x'))]);
  expect(data.size).toBe(0);
});

test('clearing removes records only', async () => {
  const data = holding(first, second).set('settings', '{}');
  await createHistoryStorage(memoryStore(data)).clear();
  expect([...data.keys()]).toEqual(['settings']);
});

test('migrations run in order from the record’s own format', () => {
  const steps = ['a', 'b'].map((mark) => (record) => ({ ...record, title: record.title + mark }));
  const titleFrom = (format) => unwrap({ format, record: first }, steps).title;
  expect([1, 2, 3].map(titleFrom)).toEqual(['Trade 1ab', 'Trade 1b', 'Trade 1']);
  expect(unwrap({ format: 4, record: first }, steps)).toBe('newer');
});
