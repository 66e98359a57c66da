import { describe, expect, test } from 'vitest';

import { call, CALLED_AWAY, entry, outcome, put, wheel, workedWheel } from '../testing/campaigns';
import { plain } from '../testing/solving';
import { breakevenSeries, eventsOf, ownCash, standingAfter } from './trades';

const figuresOf = ({ result }) => plain(result.figures);
const figures = (...given) => figuresOf(wheel(...given));
const near = (value) => expect.closeTo(value, 4);

describe('the simple case', () => {
  const cycles = [put(null, 1.2), call(null, 0.8), call(null, 1)];

  test('the breakeven is the basis less the premiums', () => {
    expect(figures(cycles, { costBasis: 50 })).toMatchObject({
      breakeven: 47,
      netProfit: 300,
      capital: 5000,
      periodReturn: 0.06,
      annualized: null,
      maxProfit: 'unlimited',
      maxLoss: 4700,
    });
  });

  test('an assigned mark without a strike changes no figure, and asks for one', () => {
    const { result } = wheel([put(null, 1.2, 'assigned'), call(null, 1.8, 'assigned')], { costBasis: 50 });
    expect(plain(result)).toMatchObject({ breakeven: 47, books: { shares: 100 } });
    expect([...result.needs.values()]).toEqual(['strike', 'strike']);
  });

  test('blank contracts leave the breakeven, unless an entry has a size of its own', () => {
    const blank = { costBasis: 50, contracts: null };
    expect(plain(wheel(cycles, blank).result)).toMatchObject({ breakeven: 47, figures: null });
    expect(wheel([call(null, 1, [], { contracts: 2 })], blank).result.breakeven).toBeNull();
  });

  test('a blank premium is not zero', () => {
    expect(figures([call(null, null)], { costBasis: 50 })).toMatchObject({ breakeven: null, capital: 5000 });
  });

  test('there are no figures before the first input, and no capital before a basis or a strike', () => {
    expect(figures([])).toBeNull();
    expect(figures([put(null, 1)])).toMatchObject({ netProfit: 100, capital: null, periodReturn: null });
  });
});

describe('the worked wheel', () => {
  test('buybacks, fees and dividends move the breakevens', () => {
    expect(figuresOf(workedWheel())).toMatchObject({
      breakeven: 44.4,
      allInBreakeven: 44.039,
      netProfit: 792.2,
      books: { shares: 200, premiumsKept: 720, dividends: 80, fees: 7.8 },
      maxProfit: 992.2,
      maxLoss: 8807.8,
    });
  });

  test('called away, it closes with its return on peak capital', () => {
    expect(figuresOf(workedWheel(CALLED_AWAY))).toMatchObject({
      stage: 'closed',
      breakeven: null,
      netProfit: 992.2,
      capital: 10_000,
      periodReturn: 0.09922,
      days: 178,
      annualized: near(0.2035),
      risk: null,
    });
  });

  test('with one contract called, 100 shares are left', () => {
    expect(figuresOf(workedWheel([outcome('assigned', { contracts: 1 })]))).toMatchObject({
      books: { shares: 100 },
      breakeven: 39.8,
      allInBreakeven: 39.078,
    });
  });

  test('each row has its own cash, and the breakeven that it left', () => {
    const { result } = workedWheel(CALLED_AWAY);
    const own = result.rows.map((row) => eventsOf(row, result.events));
    expect(plain(own.map(ownCash))).toEqual([-182.6, 538.7, 137.4, 80, 218.7]);
    expect(plain(own.map((events) => standingAfter(events).breakeven))).toEqual([
      null,
      46.2,
      45.5,
      45.5,
      null,
    ]);
    expect(plain(breakevenSeries(result))).toEqual([48.5, 46.2, 46.2, 45.3, 45.5, 45.5, 44.4]);
  });

  test('a price adds the unrealized gain, the total and the distance', () => {
    expect(figuresOf(workedWheel('open', { underlyingPrice: 42 }))).toMatchObject({
      unrealized: -1200,
      total: -407.8,
      distance: -2.4,
    });
  });

  test('typed days win over the dates, and the wheel’s own fees add to the entries’', () => {
    expect(figuresOf(workedWheel(CALLED_AWAY, { dte: 73, fees: 2.2 }))).toMatchObject({
      netProfit: 990,
      annualized: 0.495,
    });
  });
});

describe('outcomes', () => {
  test.each([
    ['named', [outcome('assigned', { contracts: 2 }), outcome('expired', { contracts: 3 })]],
    ['left over', [outcome('assigned', { contracts: 2 })]],
    ['the only count', [outcome('assigned'), outcome('expired', { contracts: 3 })]],
  ])('2 of 5 puts assigned, with the 3 that expired %s', (_, ends) => {
    expect(figures([put(50, 1, ends, { contracts: 5 })])).toMatchObject({
      books: { shares: 200 },
      breakeven: 47.5,
      capital: 25_000,
    });
  });

  test('assigned and called away closes the wheel', () => {
    expect(figures([put(50, 1, 'assigned'), call(52, 0.8, 'assigned')])).toMatchObject({
      stage: 'closed',
      netProfit: 380,
      breakeven: null,
    });
  });

  test('an open put has a breakeven if assigned, which counts earlier premiums', () => {
    expect(figures([put(52, 0.5), put(50, 1, 'open')])).toMatchObject({
      stage: 'putOpen',
      breakeven: 48.5,
      netProfit: 150,
      maxProfit: 150,
      maxLoss: 4850,
    });
    expect(figures([put(null, 1, 'open')])).toMatchObject({ stage: 'putOpen', breakeven: null, risk: null });
  });

  test('a blank buyback hides the figures that need it, and asks', () => {
    const { result } = wheel([call(52, 1, 'boughtBack')], { costBasis: 50 });
    expect([result.breakeven, result.needs.get(0)]).toEqual([null, 'buyback']);
  });
});

describe('shares', () => {
  test('several lots are sold at their average cost', () => {
    const entries = [
      put(50, 1, 'assigned'),
      put(40, 2, 'assigned'),
      entry('sale', { shares: 50, price: 47 }),
    ];
    expect(figures(entries)).toMatchObject({
      pricePaid: 45,
      books: { shareGains: 100 },
      netProfit: 400,
      breakeven: near((9000 - 2350 - 300) / 150),
      capital: 9000,
    });
  });

  test('a sale or a dividend without a count is for all the shares held', () => {
    const entries = [
      entry('purchase', { shares: 150, price: 20 }),
      entry('dividend', { price: 0.25 }),
      entry('sale', { price: 21 }),
    ];
    expect(figures(entries)).toMatchObject({ stage: 'closed', netProfit: 187.5, capital: 3000 });
  });

  test('a dividend can be paid after its shares were called away', () => {
    const entries = [call(52, 1, 'assigned'), entry('dividend', { price: 0.5, shares: 100 })];
    expect(figures(entries, { costBasis: 50 }).netProfit).toBe(350);
  });

  test('selling the shares from under an open call leaves no limit to the loss', () => {
    const entries = [call(52, 1, 'open'), entry('sale', { price: 51 })];
    expect(figures(entries, { costBasis: 50 })).toMatchObject({ stage: 'optionOpen', maxLoss: 'unlimited' });
  });
});

describe('options that overlap', () => {
  const twoPuts = (end, date = null) =>
    figures([put(50, 1, [outcome('expired', end)]), put(40, 1, [], { date })]);

  test.each([
    ['follow one another by default', {}, null, 5000],
    ['overlap when marked so', { after: 2 }, null, 9000],
    ['overlap by their dates', { date: '2026-02-20' }, '2026-02-19', 9000],
    ['follow one another on one date', { date: '2026-02-20' }, '2026-02-20', 5000],
    ['obey their dates before a mark', { date: '2026-02-20', after: 2 }, '2026-02-21', 5000],
  ])('%s', (_, end, date, capital) => {
    expect(twoPuts(end, date).capital).toBe(capital);
  });

  test('a dividend paid before the call is assigned counts on its shares', () => {
    const entries = [call(52, 1, CALLED_AWAY), entry('dividend', { price: 0.5, date: '2026-06-15' })];
    expect(figures(entries, { costBasis: 50 }).netProfit).toBe(350);
  });

  test('outcomes play in the order of their dates', () => {
    const entries = [
      call(52, 1, CALLED_AWAY, { date: '2026-06-01' }),
      put(50, 1, [outcome('assigned', { date: '2026-06-19' })], { date: '2026-06-02' }),
    ];
    expect(figures(entries)).toMatchObject({ netProfit: 400, days: 31 });
  });
});

describe('the risk chart marks where its curve crosses zero', () => {
  const marks = (entries) => figures(entries, { costBasis: 50 }).risk.breakevens;

  test('which is the all-in breakeven of covered shares', () => {
    expect(figuresOf(workedWheel()).risk.breakevens).toEqual([44.039]);
  });

  test('nowhere, when an open call locks in a loss', () => {
    expect(marks([call(45, 1, 'open')])).toEqual([]);
  });

  test('higher than the shares’ breakeven, when an open put is in the money there', () => {
    expect(marks([put(50, 2, 'open')])).toEqual([49]);
  });
});
