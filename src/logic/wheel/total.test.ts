import { describe, expect, test } from 'vitest';

import { boughtCall, boughtPut, call, entry, outcome, put, wheel } from '../testing/campaigns';
import { plain } from '../testing/solving';
import { cashOf, incomeOf } from './events';

const figures = (...given) => plain(wheel(...given).result.figures);
const bought = (shares, price) => entry('purchase', { shares, price });

describe('the total', () => {
  // 870 + 240 of premiums, less 6.30 of fees.
  const underWater = [put(29, 2.9, 'assigned', { fees: 3.15 }), call(24, 0.8, 'open', { fees: 3.15 })];
  const at = (underlyingPrice) => figures(underWater, { contracts: 3, underlyingPrice });

  test('is a loss where the net profit is a gain', () => {
    expect(at(21.5)).toMatchObject({
      netProfit: 1103.7,
      total: -1146.3,
      totalReturn: expect.closeTo(-0.13176, 5),
    });
  });

  test('gives up what an open call is in the money by', () => {
    expect([at(24).total, at(30).total, at(30).optionsInTheMoney]).toEqual([-396.3, -396.3, -1800]);
  });

  test('takes a price, unless the wheel is closed', () => {
    expect([at(null).total, figures([put(50, 1, 'open')]).total, figures([put(50, 1)]).total]).toEqual([
      null,
      null,
      100,
    ]);
  });

  test('is not known while an open option has no strike', () => {
    expect(figures([call(null, 1, 'open')], { costBasis: 50, underlyingPrice: 60 }).total).toBeNull();
  });
});

test.each([
  ['totals', { fees: 2.6 }, { fees: 0.65 }],
  ['an amount per contract', { fees: 0.65, feeUnit: 'perContract' }, { fees: 0.65, feeUnit: 'perContract' }],
])('realized leaves out the open options and their share of the fees, given as %s', (_, opening, closing) => {
  const ends = [outcome('boughtBack', { contracts: 1, buyback: 0.4, ...closing }), outcome('open')];
  expect(figures([put(50, 1, ends, { contracts: 4, ...opening })])).toMatchObject({
    realized: 58.7,
    openCash: 298.05,
    netProfit: 356.75,
  });
});

describe('fees', () => {
  test.each(['assigned', 'expired'])('count on a put that is %s', (kind) => {
    expect(figures([put(50, 1, [outcome(kind, { fees: 15 })])]).netProfit).toBe(85);
  });

  test('on an assignment raise the all-in breakeven, and leave the adjusted one', () => {
    const assigned = put(50, 1, [outcome('assigned', { fees: 15 })]);
    expect(figures([assigned])).toMatchObject({ breakeven: 49, allInBreakeven: 49.15 });
    expect(figures([assigned, call(52, 1, [outcome('assigned', { fees: 5 })])]).total).toBe(380);
  });

  test('are negative for a rebate', () => {
    expect(figures([put(50, 1, 'assigned', { fees: -0.18 })])).toMatchObject({
      netProfit: 100.18,
      allInBreakeven: 48.9982,
    });
  });
});

describe('a bought option', () => {
  const collar = (ends, inputs = {}) =>
    figures([call(55, 1, 'open'), boughtPut(45, 0.4, ends)], { costBasis: 50, ...inputs });

  test('adds its cost to the breakeven, and puts a floor under the loss', () => {
    expect(collar('open')).toMatchObject({ breakeven: 49.4, maxLoss: 440, netProfit: 60, realized: 0 });
    expect(collar('open', { underlyingPrice: 30 }).total).toBe(-440);
    expect(collar('open').risk.position.options.map(({ units }) => units)).toEqual([-100, 100]);
  });

  test('ends as expired, sold or exercised', () => {
    expect(collar('expired')).toMatchObject({ breakeven: 49.4, maxLoss: 4940 });
    expect(collar([outcome('boughtBack', { buyback: 3 })]).breakeven).toBe(46.4);
    expect(collar('assigned')).toMatchObject({ books: { shares: 0 }, netProfit: -440 });
    expect(figures([boughtCall(45, 2, 'assigned')])).toMatchObject({ books: { shares: 100 }, breakeven: 47 });
  });

  test('covers a call, and keeps the wheel open', () => {
    const { result } = wheel([boughtCall(45, 8, 'open'), call(55, 1, 'open')]);
    expect([result.needs.size, result.figures.stage, plain(result.figures.maxLoss)]).toEqual([
      0,
      'optionOpen',
      700,
    ]);
  });
});

test('shares may be fractional, add up exactly, and cover a call by the full hundred', () => {
  const sold = entry('sale', { shares: 0.3, price: 10 });
  expect(figures([bought(0.1, 10), bought(0.2, 10), sold]).stage).toBe('closed');
  const { result } = wheel([bought(199.9, 10), call(11, 0.2, 'open', { sizedBy: 'shares' })], {
    contracts: 5,
  });
  expect([result.rows[1].contracts, plain(result.figures.maxLoss)]).toEqual([1, 1979]);
});

test('other cash, and a dividend as a total, count in the all-in breakeven and the net profit', () => {
  const entries = [entry('dividend', { amount: 50 }), entry('cash', { amount: -7.5 })];
  expect(figures(entries, { costBasis: 50 })).toMatchObject({
    breakeven: 50,
    allInBreakeven: 49.575,
    netProfit: 42.5,
  });
});

describe('what is not known', () => {
  test('shares of unknown cost leave the cash, and no breakeven or profit', () => {
    const { result } = wheel([bought(null, null), call(52, 1, 'assigned')]);
    expect(result.figures).toMatchObject({ breakeven: null, netProfit: null, total: null });
    expect(plain(result.events.map(cashOf))).toEqual([null, 100, 5200]);
    expect(plain(incomeOf(result.events[2]))).toMatchObject({ options: 0, shareGains: null });
  });

  test('an event that cannot be modelled does the same', () => {
    const entries = [put(50, 1, 'assigned'), entry('event'), entry('sale', { shares: 130, price: 40 })];
    expect(figures(entries, { underlyingPrice: 40 })).toMatchObject({
      netProfit: null,
      total: null,
      risk: null,
    });
  });
});
