import { readFileSync } from 'node:fs';

import { describe, expect, test } from 'vitest';

import { readTyped } from '../forms/typed';
import { inputsFromFormat1, savedInputs, typedInputs, upgradingNumbers } from '../records/shapes';
import { lived } from '../testing/livedWheel';
import { US } from '../testing/solving';
import { wheelCalculator } from './calculator';

/** Random campaigns, entered with the edits of format 1, each with the figures that its ledger gave them. */
const FROZEN = readFileSync(new URL('../testing/format1Wheels.jsonl', import.meta.url), 'utf8')
  .trim()
  .split('\n')
  .map((line) => JSON.parse(line));

const upgraded = (inputs) =>
  lived(savedInputs('wheel').parse(inputsFromFormat1('wheel', inputs, upgradingNumbers(null))));

const NOT_FIGURES = new Set(['ticker', 'date', 'lot', 'key', 'after']);
const asTyped = (inputs) =>
  JSON.parse(JSON.stringify(inputs), (name, value) =>
    !NOT_FIGURES.has(name) && (value === null || typeof value === 'number') ? String(value ?? '') : value,
  );
const upgradingText = {
  savedAt: null,
  read: (text) => (text === '' ? null : Number(text)),
  write: (value) => String(value ?? ''),
};

test.each(FROZEN.map((each, at) => [at + 1, each]))(
  'wheel %d opens with the figures that it had',
  (_, { inputs, figures }) => {
    const wheel = upgraded(inputs);
    const near = Object.entries(figures).map(([name, value]) => [
      name,
      typeof value === 'number' ? expect.closeTo(value, 5) : value,
    ]);
    expect({ ...wheel.figures(), shares: wheel.result.books.shares }).toMatchObject(Object.fromEntries(near));

    const draft = typedInputs('wheel').parse(inputsFromFormat1('wheel', asTyped(inputs), upgradingText));
    expect(readTyped(wheelCalculator, draft as never, US.separators).inputs).toEqual(wheel.inputs);
  },
);

describe('what format 1 froze follows again', () => {
  const BLANK = { date: null, contracts: null, fees: null };
  const end = (kind, more = {}) => ({ ...BLANK, kind, after: null, lot: null, buyback: null, ...more });
  const old = (...cycles) =>
    upgraded({
      ...{ ticker: null, basisKind: 'paid', costBasis: null, underlyingPrice: null, contracts: 1 },
      ...{ dte: null, fees: null, nextStrike: null, nextPremium: null },
      cycles: cycles.map((entry, at) => ({
        ...{ ...BLANK, key: at + 1, outcomes: [], premium: null, strike: null, price: null, shares: null },
        ...entry,
      })),
    });
  const put = (outcomes, more = {}) => ({
    type: 'put',
    strike: 50,
    premium: 1,
    date: '2026-11-02',
    outcomes,
    ...more,
  });
  const stillOpen = end('open', { date: '2026-12-18' });

  test('a roll’s date', () => {
    const rolled = old(
      put([end('boughtBack', { buyback: 1.5, date: '2026-11-17' }), stillOpen]),
      put([stillOpen], { strike: 48, premium: 2, date: '2026-11-17' }),
    );
    expect(rolled.mendOutcome(0, { date: '2026-11-18' }).figures().capital).toBe(5000);
  });

  test('a dividend’s shares', () => {
    const closed = old(
      put([end('assigned')], { date: null }),
      { type: 'call', strike: 52, premium: 0.8, outcomes: [end('assigned', { after: 4 })] },
      { type: 'dividend', price: 0.5, shares: 100 },
    );
    expect([closed.figures().total, closed.set({ contracts: 2 }).figures().total]).toEqual([430, 860]);
  });

  test('the expiry of a put that was bought back and set to Open again', () => {
    expect(old(put([end('open', { date: '2026-11-04' }), stillOpen])).figures().days).toBe(46);
  });
});
