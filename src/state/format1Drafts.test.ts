import { afterEach, expect, test } from 'vitest';

import { PRICE } from '@/logic/forms/fields';
import { evaluate } from '@/logic/forms/typed';
import { CALCULATOR_IDS, CALCULATORS } from '@/logic/records/calculators';
import { US } from '@/logic/testing/solving';
import records from '@/storage/testing/format1.json';
import drafts from '@/storage/testing/format1Drafts.json';

import { launched } from './testing/device';

// The samples are what the first release stored. Never change them: add a migration instead.

const stored = (changes = {}) =>
  new Map(
    Object.entries({ ...records, ...drafts, ...changes }).map(([key, value]) => [key, JSON.stringify(value)]),
  );
const resultOf = (app, id) => evaluate(CALCULATORS[id], app.shown(id), US.separators).answer.result;

test('a draft of every calculator opens as it was typed', async () => {
  const app = await launched(stored());
  expect(app.desk.state.getState().unreadable).toEqual([]);
  expect(Object.fromEntries(CALCULATOR_IDS.map((id) => [id, app.shown(id)]))).toMatchObject({
    'covered-call': { ticker: 'SPY', legs: [{ strike: '105', premium: '2.00' }] },
    'cash-secured-put': { fees: '0.65', feeUnit: 'total' },
    'naked-put': { ticker: 'F', margin: '2,016', dte: '45' },
    'naked-call': { margin: '1.2.3' },
    'bull-put-spread': { underlyingPrice: '1,234.50', legs: [{ premium: '0.50' }, { premium: '1.50' }] },
    'bear-call-spread': { contracts: '4' },
    'iron-condor': { fees: '5.' },
    wheel: { ticker: 'KO' },
    roll: { origPremium: '2.35', margin: '1,200', contracts: '2' },
    box: { lowK: '4,000', premium: '95,000.00', dte: '365' },
    sizing: { capital: '250,000' },
  });
  // The saved wheel's 44.40, less the 0.75 of a call that was never saved.
  expect(resultOf(app, 'wheel').breakeven.toFixed(2)).toBe('43.65');
});

test('only those that were edited look edited', async () => {
  const app = await launched(stored());
  const edited = app.unsaved().map(({ calculator }) => calculator);
  expect(CALCULATOR_IDS.filter((id) => !edited.includes(id))).toEqual([
    'covered-call',
    'cash-secured-put',
    'box',
  ]);
});

test.each(['wheel', 'bear-call-spread'])(
  'the edited %s still belongs to its record, which has not moved on',
  async (id) => {
    const app = await launched(stored());
    const { as, record } = await app.save(id, async (_, movedOn) => (movedOn ? 'none' : 'source'));
    expect([as, record.id]).toEqual(['update', drafts[`draft:${id}`].recordId]);
  },
);

test.each(['covered-call', 'cash-secured-put', 'box'])('saving the unedited %s adds no twin', async (id) => {
  expect((await (await launched(stored())).save(id)).as).toBe('unchanged');
});

test('a default title is known as one in any locale, and a title that differs in a mark is the user’s', async () => {
  const key = 'record:00000000-0000-4000-8000-000000000012';
  const named = async (title) => {
    const app = await launched(stored({ [key]: { format: 1, record: { ...records[key].record, title } } }));
    return (await app.records()).filter((record) => record.named).length;
  };
  const titles = ['Sizing $100,000, 20% risk', 'Sizing 100.000\u00a0$, 20% risk', 'Sizing $100,000 20% risk'];
  expect(await Promise.all(titles.map(named))).toEqual([0, 0, 1]);
});

const allLimits = () => CALCULATOR_IDS.map((id) => CALCULATORS[id].limits);
afterEach(() => allLimits().forEach((limits) => delete limits.addedLater));

test('a field that a form gains is blank in every stored draft and record', async () => {
  for (const limits of allLimits()) limits.addedLater = PRICE;
  const app = await launched(stored());
  expect(CALCULATOR_IDS.map((id) => app.shown(id).addedLater)).toEqual(CALCULATOR_IDS.map(() => ''));
  const saved = await app.records();
  const opened = saved.map(
    (record) => (app.desk.open(record), app.shown(record.strategy ?? record.kind).addedLater),
  );
  expect(opened).toEqual(Array(13).fill(''));
});
