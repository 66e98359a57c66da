import 'fake-indexeddb/auto';

import { IDBFactory, forceCloseDatabase } from 'fake-indexeddb';
import * as fc from 'fast-check';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';

import { fromStored, toStored } from '@/logic/records/stored';
import { nextVersion } from '@/logic/records/versions';

import format1 from '../testing/format1.json';
import { createBrowserStore } from './browserStore';

/** Like the real one, it lists its entries as its own properties. */
const localStorageOf = (entries = {}) =>
  Object.assign(
    Object.create({
      getItem(key) {
        return Object.hasOwn(this, key) ? this[key] : null;
      },
      setItem(key, text) {
        if (text === 'too big') throw new DOMException('Full', 'QuotaExceededError');
        this[key] = text;
      },
      removeItem(key) {
        delete this[key];
      },
    }),
    entries,
  );

const launch = (local, onChanged = () => {}) => createBrowserStore(() => local, onChanged).store;
const contents = async (store) => Object.fromEntries(await store.multiGet(await store.getAllKeys()));
const record = (id, title) => JSON.stringify({ format: 1, record: { id, title } });

/** Has the database refuse its `at`th write from now, counted from 0. */
function refuseWrite(method, at = 0) {
  const real = IDBObjectStore.prototype[method];
  let count = 0;
  return vi.spyOn(IDBObjectStore.prototype, method).mockImplementation(function (...parts) {
    if (count++ === at) throw new DOMException('Full', 'QuotaExceededError');
    return real.apply(this, parts);
  });
}

beforeEach(() => void vi.stubGlobal('indexedDB', new IDBFactory()));
afterEach(() => void vi.restoreAllMocks());

test('records go to the database, and a draft is in localStorage before the call returns', async () => {
  const local = localStorageOf();
  const changed = vi.fn();
  const store = launch(local, changed);
  void store.setItem('draft:roll', 'typed');
  expect({ ...local }).toEqual({ 'draft:roll': 'typed' });
  await store.setItem('record:a', 'saved');
  expect(await contents(launch(localStorageOf()))).toEqual({ 'record:a': 'saved' });
  expect(changed.mock.calls).toEqual([[['record:a']]]);
});

test('drafts and settings need no database', async () => {
  vi.stubGlobal('indexedDB', undefined);
  const store = launch(localStorageOf({ settings: 'dark', 'draft:box': 'typed' }));
  expect(await store.getItem('settings')).toBe('dark');
  expect(await store.getAllKeys(['draft:'])).toContain('draft:box');
  await expect(store.getAllKeys(['draft:', 'record:'])).rejects.toThrow();
});

test('it answers as a map does, whatever is set and removed', async () => {
  const key = fc.constantFrom('record:a', 'record:b', 'record:c', 'draft:a', 'settings');
  const step = fc.tuple(fc.uniqueArray(key), fc.option(fc.string()));
  await fc.assert(
    fc.asyncProperty(fc.array(step), fc.array(key), async (steps, asked) => {
      vi.stubGlobal('indexedDB', new IDBFactory());
      const [store, map] = [launch(localStorageOf()), new Map()];
      for (const [keys, text] of steps) {
        await (text === null ? store.multiRemove(keys) : store.multiSet(keys.map((each) => [each, text])));
        keys.forEach((each) => (text === null ? map.delete(each) : map.set(each, text)));
      }
      expect(await contents(store)).toEqual(Object.fromEntries(map));
      expect(await store.multiGet(asked)).toEqual(asked.map((each) => [each, map.get(each) ?? null]));
    }),
    { seed: 16, numRuns: 40 },
  );
});

test.each([
  ['the database', 'new', () => refuseWrite('put', 1)],
  ['localStorage', 'too big', () => {}],
])('a write of many that %s refuses part way changes nothing', async (_, lastDraft, breakIt) => {
  const store = launch(localStorageOf());
  const before = { 'record:a': 'old', 'draft:a': 'old' };
  await store.multiSet(Object.entries(before));
  breakIt();
  const pairs = {
    'record:a': 'new',
    'record:b': 'new',
    'record:c': 'new',
    'draft:a': 'new',
    'draft:b': lastDraft,
  };
  await expect(store.multiSet(Object.entries(pairs))).rejects.toMatchObject({ name: 'QuotaExceededError' });
  expect(await contents(store)).toEqual(before);
});

test('a database that the browser closed is opened again', async () => {
  const opened = vi.spyOn(indexedDB, 'open');
  const store = launch(localStorageOf());
  await store.setItem('record:a', 'one');
  forceCloseDatabase(opened.mock.results[0].value.result);
  await vi.waitFor(() => store.setItem('record:b', 'two'));
  expect(await contents(store)).toEqual({ 'record:a': 'one', 'record:b': 'two' });
});

const RELEASED = { 'record:a': record('a', 'PFE'), 'record:b': record('b', 'KO'), 'record:c': '{"cut' };

test('records move out of localStorage as they are, and nothing else does', async () => {
  const local = localStorageOf({ ...RELEASED, settings: 'dark', unrelated: 'x' });
  await launch(local).getAllKeys();
  expect({ ...local }).toEqual({ settings: 'dark', unrelated: 'x' });
  expect(await contents(launch(localStorageOf()))).toEqual(RELEASED);
});

test.each([0, 1, 2])(
  'a move that fails at write %i loses nothing, and the next launch ends it',
  async (at) => {
    const local = localStorageOf(RELEASED);
    const refusal = refuseWrite('add', at);
    expect(await contents(launch(local))).toEqual(RELEASED);
    expect({ ...local }).toEqual(RELEASED);
    refusal.mockRestore();
    expect(await contents(launch(local))).toEqual(RELEASED);
    expect({ ...local }).toEqual({});
  },
);

test('a move that is repeated, or made by two tabs at once, adds nothing', async () => {
  const local = localStorageOf(RELEASED);
  await Promise.all([launch(local).getAllKeys(), launch(local).getAllKeys()]);
  expect(await contents(launch(localStorageOf(RELEASED)))).toEqual(RELEASED);
});

test('another version of a stored record is kept beside it, once', async () => {
  await launch(localStorageOf()).multiSet([
    ['record:a', record('a', 'PFE, edited')],
    ['record:c', record('c', 'T')],
  ]);
  for (let launches = 0; launches < 2; launches += 1) {
    expect(await contents(launch(localStorageOf(RELEASED)))).toEqual({
      'record:a': record('a', 'PFE, edited'),
      'record:a-kept': record('a-kept', 'PFE'),
      'record:b': record('b', 'KO'),
      'record:c': record('c', 'T'),
      'record:c-kept': '{"cut',
    });
  }
});

test('a record that comes back to localStorage after it was edited makes no twin', async () => {
  const key = Object.keys(format1).find((name) => name.startsWith('record:'));
  const text = JSON.stringify(format1[key]);
  const { record: released } = fromStored(key.slice('record:'.length), text);
  const edited = toStored(nextVersion(released, { ...released, title: 'Edited' }, 'next', new Date())).text;
  await launch(localStorageOf({ [key]: text })).setItem(key, edited);
  expect(await contents(launch(localStorageOf({ [key]: text })))).toEqual({ [key]: edited });
});
