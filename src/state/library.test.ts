import { expect, test, vi } from 'vitest';

import { launched, ROLL_TYPED } from './testing/device';

async function withRoll() {
  const app = await launched();
  app.type('roll', ROLL_TYPED);
  return { app, record: (await app.save('roll')).record };
}

const buybacks = async (app) => (await app.records()).map(({ inputs }) => inputs.buyback).sort();

test('saving twice adds no twin, and the next trade is a new record without a question', async () => {
  const { app } = await withRoll();
  const choose = vi.fn();
  expect((await app.save('roll', choose)).as).toBe('unchanged');
  app.type('roll', { buyback: '0.5' });
  expect((await app.save('roll', choose)).as).toBe('new');
  expect([await buybacks(app), choose.mock.calls]).toEqual([[0.5, 1], []]);
});

test('what was saved and then deleted can be saved again', async () => {
  const { app, record } = await withRoll();
  await app.library.remove(record.id);
  expect((await app.save('roll')).as).toBe('new');
});

test.each([
  ['source', [0.5]],
  ['new', [0.5, 1]],
  ['none', [1]],
])('a reopened record is saved to "%s"', async (target, saved) => {
  const { app, record } = await withRoll();
  app.desk.open(record);
  app.type('roll', { buyback: '0.5' });
  await app.save('roll', async () => target);
  expect(await buybacks(app)).toEqual(saved);
});

test('an update refreshes a default title, and keeps one that differs from it in a mark', async () => {
  const { app, record } = await withRoll();
  const update = async (buyback) => {
    app.type('roll', { buyback });
    return (await app.save('roll')).record.title;
  };
  app.desk.open(record);
  expect(await update('0.5')).toBe('Roll $0.50 to $3.00, 30 days');
  await app.library.rename(record.id, 'Roll $0.50 to $3.00 30 days');
  expect(await update('0.25')).toBe('Roll $0.50 to $3.00 30 days');
});

test('an answer given after other work was opened goes to the record that was asked about', async () => {
  const app = await launched();
  const wheels = {};
  for (const ticker of ['KO', 'PFE']) {
    app.desk.start('wheel', { ticker, costBasis: 50 });
    wheels[ticker] = (await app.save('wheel')).record;
  }
  app.type('wheel', { costBasis: '29' });
  await app.save('wheel', async () => (app.desk.open(wheels.KO), 'source'));
  app.type('wheel', { costBasis: '60' });
  await app.save('wheel');

  const held = Object.fromEntries(
    (await app.records()).map(({ id, inputs }) => [id, [inputs.ticker, inputs.costBasis]]),
  );
  expect(held).toEqual({ [wheels.KO.id]: ['KO', 60], [wheels.PFE.id]: ['PFE', 29] });
  expect(app.unsaved()).toEqual([]);
});

test('a record that changes while the question is open is asked about again', async () => {
  const { app, record } = await withRoll();
  app.desk.open(record);
  app.type('roll', { buyback: '0.5' });
  const asked = [];
  await app.save('roll', async (_, movedOn) => {
    asked.push(movedOn);
    if (movedOn) return 'new';
    await app.library.revise(record.id, (stored) => ({
      ...stored,
      inputs: { ...stored.inputs, buyback: 2 },
    }));
    return 'source';
  });
  expect([asked, await buybacks(app)]).toEqual([
    [false, true],
    [0.5, 2],
  ]);
});

test('an open record follows its changes, unless it is being edited', async () => {
  const { app, record } = await withRoll();
  const revise = (newDte) =>
    app.library.revise(record.id, (stored) => ({ ...stored, inputs: { ...stored.inputs, newDte } }));
  app.desk.open(record);
  await revise(40);
  expect(app.shown('roll').newDte).toBe('40');
  app.type('roll', { buyback: '0.5' });
  await revise(50);
  expect(app.shown('roll')).toMatchObject({ newDte: '40', buyback: '0.5' });
});

test.each([
  [{}, ''],
  [{ buyback: '0.5' }, '0.5'],
])('deleting an open record with %j typed over it leaves “%s”', async (typed, left) => {
  const { app, record } = await withRoll();
  app.desk.open(record);
  app.type('roll', typed);
  await app.library.remove(record.id);
  expect(app.shown('roll').buyback).toBe(left);
});
