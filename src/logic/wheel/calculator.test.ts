import { expect, test } from 'vitest';

import { wheelCalculator } from './calculator';

const NONE = { date: null, contracts: null, fees: null };
const outcome = (kind, more = {}) => ({ ...NONE, kind, after: null, lot: null, buyback: null, ...more });
const entry = (type, more) => ({
  ...NONE,
  type,
  outcomes: [],
  premium: null,
  strike: null,
  price: null,
  shares: null,
  ...more,
});
const option = (type, strike, premium, date, end) =>
  entry(type, { strike, premium, date, fees: 1.3, outcomes: [end] });

function figures(inputs, entries) {
  const blank = wheelCalculator.blank({ defaultFees: 0, defaultContracts: 1 });
  return wheelCalculator.solve({
    ...blank,
    ...inputs,
    cycles: entries.map((each, key) => ({ ...each, key })),
  }).result.figures;
}

const workedWheel = (end) =>
  figures({ contracts: 2 }, [
    option(
      'put',
      50,
      1.5,
      '2026-01-05',
      outcome('boughtBack', { buyback: 2.4, fees: 1.3, date: '2026-02-13' }),
    ),
    option('put', 48, 2.7, '2026-02-13', outcome('assigned', { date: '2026-03-20' })),
    option(
      'call',
      49,
      0.9,
      '2026-03-23',
      outcome('boughtBack', { buyback: 0.2, fees: 1.3, date: '2026-04-08' }),
    ),
    entry('dividend', { price: 0.4, date: '2026-05-08' }),
    option('call', 49, 1.1, '2026-05-18', end),
  ]);

test('with no detail, the breakeven is the basis less the premiums', () => {
  const cycles = [1.2, 0.8, 1].map((premium) => entry('call', { premium }));
  expect(figures({ costBasis: 50 }, cycles).breakeven.toFixed(2)).toBe('47.00');
});

test('buybacks, fees and dividends move the breakevens', () => {
  const { breakeven, allInBreakeven } = workedWheel(outcome('open'));
  expect([breakeven, allInBreakeven].map((price) => price.toFixed(2))).toEqual(['44.40', '44.04']);
});

test('a wheel that is called away closes with its return on peak capital', () => {
  const { netProfit, capital, days, annualized } = workedWheel(outcome('assigned', { date: '2026-07-02' }));
  expect([netProfit.toNumber(), capital.toNumber(), days, annualized.toFixed(4)]).toEqual([
    992.2,
    10000,
    178,
    '0.2035',
  ]);
});

test('a broker’s basis does not count the put’s premium twice', () => {
  const put = entry('put', { premium: 1.3, outcomes: [outcome('assigned')] });
  expect(figures({ costBasis: 29.7, basisKind: 'broker' }, [put]).breakeven.toFixed(2)).toBe('29.70');
});
