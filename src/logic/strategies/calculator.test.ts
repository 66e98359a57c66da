import { describe, expect, test } from 'vitest';

import { condor, plain, trade } from '../testing/solving';

const figures = (...given) => plain(trade(...given).result);
const near = (value) => expect.closeTo(value, 12);
const spread = (low, high) => [low, high];
const BULL_PUT = spread([90, 0.5], [95, 1.5]);

describe('covered call', () => {
  const covered = (strike, premium, more = {}) =>
    figures('covered-call', [[strike, premium]], { underlyingPrice: 100, dte: 30, ...more });

  test('the yield counts the premium, and the profit is the one if assigned', () => {
    expect(covered(105, 2, { fees: 0 })).toMatchObject({
      capital: 10_000,
      periodReturn: 0.02,
      annualized: near((0.02 * 365) / 30),
      breakevens: [98],
      netProfit: 700,
      returnIfAssigned: 0.07,
      maxLoss: 9800,
    });
  });

  test('fees are a total, and move everything but the breakeven', () => {
    expect(covered(105, 2, { contracts: 2, fees: 10 })).toMatchObject({
      netProfit: 1390,
      periodReturn: 0.0195,
      maxLoss: 19_610,
      breakevens: [98],
    });
  });

  test('in the money, only time value is yield', () => {
    const { netProfit, annualized, breakevens } = covered(90, 10.5);
    expect([netProfit, annualized.toFixed(4), breakevens]).toEqual([50, '0.0608', [89.5]]);
  });

  test('a premium below intrinsic value loses at every price', () => {
    expect(covered(90, 9)).toMatchObject({
      netProfit: -100,
      periodReturn: -0.01,
      breakevens: [],
      maxLoss: 9100,
    });
  });

  test('a cost basis gives the result against it, and changes no other figure', () => {
    const sold = { underlyingPrice: 21.5, contracts: 3 };
    const { againstBasis, basisBreakeven, ...rest } = covered(24, 0.25, { ...sold, costBasis: 29 });
    expect([rest.netProfit, againstBasis, basisBreakeven]).toEqual([825, -1425, 28.75]);
    expect(covered(24, 0.25, sold)).toEqual({ ...rest, againstBasis: null, basisBreakeven: null });
  });

  test('the breakeven and max loss do not need the strike', () => {
    expect(covered(null, 2)).toMatchObject({ breakevens: [98], maxLoss: 9800, netProfit: null, risk: null });
  });
});

describe('single options', () => {
  const size = { contracts: 3, dte: 73, fees: 2, margin: 4000 };

  test('a cash-secured put is measured on its strike', () => {
    expect(figures('cash-secured-put', [[50, 1.5]], size)).toMatchObject({
      netProfit: 448,
      capital: 15_000,
      annualized: near((448 / 15_000) * 5),
      breakevens: [48.5],
      maxLoss: 14_552,
    });
  });

  test('a naked put is measured on the total margin', () => {
    expect(figures('naked-put', [[50, 1.5]], size)).toMatchObject({
      capital: 4000,
      marginPerContract: near(4000 / 3),
      periodReturn: 0.112,
      annualized: 0.56,
      breakevens: [48.5],
      maxLoss: 14_552,
    });
  });

  test('in the money, a put’s yield counts only time value', () => {
    const put = (id, underlyingPrice) =>
      figures(id, [[90, 19.5]], { underlyingPrice, dte: 44, margin: 9000 });
    for (const id of ['cash-secured-put', 'naked-put']) {
      expect(put(id, 71)).toMatchObject({
        annualized: expect.closeTo(0.0461, 4),
        netProfit: 1950,
        atPrice: 50,
      });
      for (const price of [null, 90]) expect(put(id, price).annualized).toBeCloseTo(1.7973, 4);
    }
  });

  test('a naked call has no limit to its loss', () => {
    expect(figures('naked-call', [[50, 1.5]], size)).toMatchObject({
      netProfit: 448,
      periodReturn: 0.112,
      breakevens: [51.5],
      maxLoss: 'unlimited',
    });
  });

  test.each(['naked-put', 'naked-call'])('a %s has no return without its margin', (id) => {
    expect(figures(id, [[50, 1.5]], { dte: 30 })).toMatchObject({
      netProfit: 150,
      capital: null,
      annualized: null,
    });
  });
});

describe('spreads', () => {
  test('a bull put spread needs no price and no days for its risk', () => {
    expect(figures('bull-put-spread', BULL_PUT, { contracts: 2 })).toMatchObject({
      credit: 1,
      netProfit: 200,
      maxLoss: 800,
      breakevens: [94],
      periodReturn: 0.25,
      annualized: null,
    });
  });

  test('a bear call spread’s capital is its max loss, fees included', () => {
    expect(figures('bear-call-spread', spread([105, 1.5], [110, 0.3]), { fees: 20 })).toMatchObject({
      netProfit: 100,
      maxLoss: 400,
      capital: 400,
      periodReturn: 0.25,
      breakevens: [106.2],
    });
  });

  test('a condor has two breakevens and loses on its wider wing', () => {
    expect(plain(condor([90, 95, 105, 115], 2).result)).toMatchObject({
      netProfit: 200,
      maxLoss: 800,
      breakevens: [93, 107],
      safeSide: null,
    });
  });

  test.each([
    [[94, 95, 105, 110], 107, 'downside'],
    [[90, 95, 105, 106], 93, 'upside'],
  ])('a %j condor with credit 2 has one breakeven, %d, and no %s risk', (strikes, breakeven, safeSide) => {
    expect(plain(condor(strikes, 2).result)).toMatchObject({
      breakevens: [breakeven],
      maxLoss: 300,
      safeSide,
    });
  });

  test('fees per contract are charged on every leg', () => {
    const { result } = condor([90, 95, 105, 110], 2, { contracts: 2, fees: 0.65, feeUnit: 'perContract' });
    expect(plain(result)).toMatchObject({ fees: 5.2, netProfit: 394.8, maxLoss: 605.2 });
  });

  test('a wing is not safe once fees take what the credit left', () => {
    expect(condor([94, 95, 105, 110], 1.01, { fees: 2 }).result.safeSide).toBeNull();
  });
});

describe('partial input', () => {
  test('a blank premium is not a premium of zero', () => {
    expect(figures('cash-secured-put', [[50]])).toMatchObject({
      netProfit: null,
      breakevens: null,
      capital: 5000,
    });
    expect(figures('cash-secured-put', [[50, 0]])).toMatchObject({ netProfit: 0, breakevens: [50] });
  });

  test('blank contracts leave the figures per share', () => {
    expect(figures('bull-put-spread', BULL_PUT, { contracts: null })).toMatchObject({
      credit: 1,
      breakevens: [94],
      netProfit: null,
      maxLoss: null,
    });
  });

  test('a blank long strike leaves the profit and the breakeven', () => {
    expect(figures('bull-put-spread', spread([null, 0.5], [95, 1.5]))).toMatchObject({
      netProfit: 100,
      breakevens: [94],
      maxLoss: null,
    });
  });
});

describe('refused trades', () => {
  test.each([
    [[95, 90, 105, 110], 1, 'longPut', 95],
    [[90, 105, 95, 110], 2, 'shortPut', 105],
    [[90, 100, 100, 110], 2, 'shortPut', 100],
    [[90, 95, 110, 105], 3, 'shortCall', 110],
    [[90, null, 85, 110], 2, 'longPut', 90],
  ])('condor strikes %j are out of order at leg %d', (strikes, leg, below, strike) => {
    expect(condor(strikes, 1).problems).toEqual({
      [`legs.${leg}.strike`]: { code: 'strikeOrder', below, strike },
    });
  });

  test.each([
    ['bull-put-spread', spread([95, 0.5], [90, 1.5]), 'legs.1.strike', 'strikeOrder'],
    ['bear-call-spread', spread([110, 1.5], [105, 0.5]), 'legs.1.strike', 'strikeOrder'],
    ['bull-put-spread', spread([90, 1.5], [95, 1.5]), 'legs.1.premium', 'noCredit'],
    ['bear-call-spread', spread([105, 0.5], [110, 1.5]), 'legs.0.premium', 'noCredit'],
    // In floats, 0.3 − 0.1 is less than 90.2 − 90.
    ['bull-put-spread', spread([90, 0.1], [90.2, 0.3]), 'legs.1.premium', 'creditAboveWidth'],
    ['cash-secured-put', [[50, 50]], 'legs.0.premium', 'premiumAboveStrike'],
    ['naked-put', [[50, 150]], 'legs.0.premium', 'premiumAboveStrike'],
    ['naked-call', [[140, 192]], 'legs.0.premium', 'premiumAbovePrice'],
    ['naked-call', [[null, 192]], 'legs.0.premium', 'premiumAbovePrice'],
    ['bear-call-spread', spread([105, 150], [110, 50]), 'legs.0.premium', 'premiumAbovePrice'],
    [
      'iron-condor',
      [
        [90, 1.5],
        [95, 0.5],
        [105, 2.5],
        [110, 0.5],
      ],
      'legs.1.premium',
      'noCredit',
    ],
    [
      'iron-condor',
      [
        [90, 0.5],
        [95, 2.5],
        [105, 0.5],
        [110, 1.5],
      ],
      'legs.2.premium',
      'noCredit',
    ],
    ['iron-condor', [[90], [95], [105, 0.5], [110, 1.5]], 'legs.2.premium', 'noCredit'],
    ['covered-call', [[105, 100]], 'legs.0.premium', 'premiumAbovePrice'],
    ['covered-call', [[105, 200]], 'legs.0.premium', 'premiumAbovePrice'],
  ])('%s %j: %s has %s', (id, legs, path, code) => {
    expect(trade(id, legs, { underlyingPrice: 100 }).problems).toEqual({
      [path]: expect.objectContaining({ code }),
    });
  });

  test('a condor’s credit is held against its wider wing', () => {
    expect(plain(condor([94, 95, 105, 110], 5).problems)).toEqual({
      'legs.1.premium': { code: 'creditAboveWidth', credit: 5, width: 5 },
    });
  });
});
