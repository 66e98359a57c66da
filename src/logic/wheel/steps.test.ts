import { expect, test } from 'vitest';

import { lived } from '../testing/livedWheel';
import { dateOfNewStep, nextSteps } from './nextSteps';
import { optionForRoll, optionRolled, recordOutcome, wheelFromOption, withDoneRoll } from './steps';

const UNDERLYING = { ticker: 'KO', underlyingPrice: 51, quote: null };
const SOLD = {
  ...UNDERLYING,
  strike: 50,
  premium: 1,
  contracts: 3,
  fees: 1.95,
  date: '2026-11-02',
  expiry: '2026-12-18',
};
const threePuts = lived(wheelFromOption({ ...SOLD, type: 'put', costBasis: null }));

const ROLL = {
  ...{ type: 'put', strike: 50, premium: 1, contracts: 3, buyback: 1.5, fees: 3.9, date: '2026-11-17' },
  ...{
    newStrike: 48,
    newPremium: 2,
    newContracts: 3,
    newExpiry: '2027-01-15',
    underlyingPrice: 49,
    quote: null,
  },
} as const;

test('a put or a covered call starts a wheel', () => {
  expect(threePuts.figures()).toMatchObject({ stage: 'putOpen', breakeven: 49, netProfit: 298.05, days: 46 });
  expect(lived(wheelFromOption({ ...SOLD, type: 'call', costBasis: 45 })).figures()).toMatchObject({
    books: { shares: 300, callShares: 300 },
    breakeven: 44,
  });
});

test('an outcome is recorded once, on the expiry', () => {
  const record = (inputs) => recordOutcome(inputs, { index: 0, outcome: 0 }, 'assigned', '2027-01-04');
  const once = record(threePuts.inputs);
  expect(lived(once).result.events[1]).toMatchObject({ action: 'assigned', date: '2026-12-18', quantity: 3 });
  expect(record(once)).toBe(once);
});

test('an open option goes to the roll analyzer, and its roll comes back once', () => {
  const { inputs, result } = threePuts;
  const { link, ...option } = optionForRoll(inputs, result, result.open[0], { draftId: 'a', recordId: null });
  expect({ ...option, fees: 1.95 }).toEqual({ ...SOLD, type: 'put', costBasis: null });

  const rolled = lived(withDoneRoll(inputs, optionRolled(inputs, link.entryKey, ROLL), ROLL));
  // 300 − 450 + 600 − 5.85 of fees, and a 48 put that is out of the money at 49.
  expect(rolled.figures()).toMatchObject({ total: 444.15, breakeven: 46.5, capital: 15_000, days: 74 });
  expect(optionRolled(rolled.inputs, link.entryKey, ROLL)).toBeUndefined();
});

test.each([{ strike: 49 }, { premium: 2 }, { contracts: 4 }, { type: 'call' } as const])(
  'a roll of another option, with %o, finds none',
  (change) => expect(optionRolled(threePuts.inputs, 1, { ...ROLL, ...change })).toBeUndefined(),
);

test('a roll of some contracts into more leaves the others open', () => {
  const roll = { ...ROLL, contracts: 1, newContracts: 4 };
  const { open } = lived(withDoneRoll(threePuts.inputs, threePuts.result.open[0], roll)).result;
  expect(open.map(({ contracts, strike }) => [contracts, strike])).toEqual([
    [2, 50],
    [4, 48],
  ]);
});

test('a roll from an older price leaves the wheel its later one', () => {
  const quote = (price, asOf) => ({ symbol: 'KO', price, asOf, fetchedAt: `${asOf}T21:00:00Z` });
  const { inputs, result } = threePuts.set({ quote: quote(51, '2026-11-16') });
  const priceAfter = (asOf) =>
    withDoneRoll(inputs, result.open[0], { ...ROLL, quote: quote(49, asOf) }).underlyingPrice;
  expect(['2026-11-13', '2026-11-17'].map(priceAfter)).toEqual([51, 49]);
});

test('the likely next steps follow the wheel', () => {
  const holding = threePuts.close(0, 'assigned');
  const wheels = [lived(), threePuts, holding, holding.add('call', { strike: 52, premium: 1 })];
  expect(wheels.map(({ result }) => nextSteps(result).likely)).toEqual([
    ['put'],
    [],
    ['call', 'dividend', 'sale'],
    ['dividend', 'sale'],
  ]);
});

test('a new step is today’s only in a saved wheel whose dates have come', () => {
  const { result } = threePuts;
  expect([
    dateOfNewStep(result, true, '2026-11-02'),
    dateOfNewStep(result, false, '2026-11-02'),
    dateOfNewStep(result, true, '2026-11-01'),
    dateOfNewStep(lived({ costBasis: 50 }).result, true, '2026-11-02'),
  ]).toEqual(['2026-11-02', null, null, null]);
});
