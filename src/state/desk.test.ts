import { expect, test } from 'vitest';

import { GERMAN } from '@/logic/testing/solving';
import { failing } from '@/storage/testing/memoryStore';

import { launched, ROLL_TYPED } from './testing/device';

const HALF_TYPED = {
  capital: '95,000',
  riskPct: '8.7',
  marginPerContract: '1.2.3',
  strike: '5.',
  multiplier: '',
};
const draftKeys = (data) => [...data.keys()].filter((key) => key.startsWith('draft:'));

async function withWheel(app, ticker) {
  app.desk.start('wheel');
  app.type('wheel', { ticker, costBasis: '50' });
  return (await app.save('wheel')).record;
}

test('a draft comes back as typed, half-finished and invalid text included', async () => {
  const app = await launched();
  app.type('sizing', HALF_TYPED);
  expect((await launched(app.data)).shown('sizing')).toMatchObject(HALF_TYPED);
});

test('numbers keep their value when the device’s marks change', async () => {
  const app = await launched();
  app.type('sizing', HALF_TYPED);
  expect((await launched(app.data, { format: GERMAN })).shown('sizing')).toMatchObject({
    ...HALF_TYPED,
    capital: '95.000',
    riskPct: '8,7',
    strike: '5',
  });
});

test.each([
  ['cut short', (text) => text.slice(0, -5)],
  ['of a later format', (text) => text.replace('"format":2', '"format":3')],
  ['holding a number for text', (text) => text.replace('"8.7"', '8.7')],
])('a draft that is %s is reported, never overwritten, and carried in a backup', async (_, damage) => {
  const first = await launched();
  first.type('sizing', HALF_TYPED);
  const [[key, text]] = [...first.data].map(([name, stored]) => [name, damage(stored)]);

  const app = await launched(new Map([[key, text]]));
  expect(app.desk.state.getState().unreadable).toHaveLength(1);
  app.type('sizing', { capital: '1' });
  app.desk.discard(app.draftId('sizing'));
  expect([...app.data]).toEqual([[key, text]]);

  const other = await launched();
  await other.restore(await app.backup());
  await other.restore(await app.backup());
  expect([...other.data.values()]).toEqual([text]);
});

test('a draft that the device refuses is marked, and stays on screen', async () => {
  const app = await launched(new Map(), { step: failing('write') });
  app.type('sizing', HALF_TYPED);
  await expect.poll(() => app.desk.state.getState().unstored).toEqual([app.draftId('sizing')]);
  expect(app.shown('sizing')).toMatchObject(HALF_TYPED);
});

test('opening a record sets unsaved work aside, where it outlasts a restart and can be resumed', async () => {
  const app = await launched();
  const ko = await withWheel(app, 'KO');
  app.desk.start('wheel', { ticker: 'PFE', costBasis: 29 });
  expect(app.desk.open(ko)).toBe(true);

  const later = await launched(app.data);
  expect(later.shown('wheel').ticker).toBe('KO');
  expect(later.desk.resume(later.unsaved()[0])).toBe(false);
  expect(later.shown('wheel')).toMatchObject({ ticker: 'PFE', costBasis: '29.00' });
});

test('looking through records leaves one draft behind, and no unsaved work', async () => {
  const app = await launched();
  const records = [await withWheel(app, 'KO'), await withWheel(app, 'PFE'), await withWheel(app, 'F')];
  expect(records.map(app.desk.open)).toEqual([false, false, false]);
  expect([draftKeys(app.data).length, app.unsaved()]).toEqual([1, []]);
});

test('a number retyped in another way is no edit, and another number is', async () => {
  const app = await launched();
  app.desk.open(await withWheel(app, 'KO'));
  app.type('wheel', { costBasis: '50.0' });
  expect(app.unsaved()).toEqual([]);
  app.type('wheel', { costBasis: '51' });
  expect(app.unsaved()).toHaveLength(1);
});

test('a form with only a choice made is no unsaved work, and takes new defaults', async () => {
  const app = await launched();
  app.type('box', { mode: 'debit' });
  app.type('naked-put', { margin: '2,016' });
  const before = { ...app.defaults };
  Object.assign(app.defaults, { defaultFees: 1.3, defaultFeeUnit: 'perContract' });
  app.desk.followDefaults(before);

  expect(app.shown('box')).toMatchObject({ mode: 'debit', fees: '1.30', feeUnit: 'perContract' });
  expect(app.shown('naked-put')).toMatchObject({ fees: '', feeUnit: 'total' });
  expect(app.unsaved().map(({ calculator }) => calculator)).toEqual(['naked-put']);
});

test('an edit that arrives after Reset does not bring the work back', async () => {
  const app = await launched();
  app.type('roll', ROLL_TYPED);
  const [id, values] = [app.draftId('roll'), app.shown('roll')];
  app.desk.discard(id);
  app.desk.keep('roll', id, { ...values, buyback: '2' });
  expect([app.shown('roll').buyback, app.data.size]).toEqual(['', 0]);
});

test('discarded work can be put back without replacing what was typed since', async () => {
  const app = await launched();
  app.type('roll', { buyback: '1' });
  const discarded = app.desk.discard(app.draftId('roll'));
  app.type('roll', { buyback: '2' });
  await app.desk.putBack(discarded);
  expect(app.shown('roll').buyback).toBe('2');
  expect(
    app
      .unsaved()
      .map(({ values }) => values.buyback)
      .sort(),
  ).toEqual(['1', '2']);
});

test('browser tabs share a draft, and each keeps the wheel that it has open', async () => {
  const one = await launched();
  const two = await launched(one.data);
  const tell = (tab, id) => tab.desk.reread(id);

  one.type('roll', { buyback: '1' });
  await tell(two, one.draftId('roll'));
  expect(two.shown('roll').buyback).toBe('1');

  const [ko, pfe] = [await withWheel(one, 'KO'), await withWheel(one, 'PFE')];
  one.desk.open(pfe);
  await tell(two, one.draftId('wheel'));
  two.desk.open(ko);
  for (const id of [one.draftId('wheel'), two.draftId('wheel')]) await tell(one, id);
  expect([one, two].map((tab) => tab.shown('wheel').ticker)).toEqual(['PFE', 'KO']);
});
