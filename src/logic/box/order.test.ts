import * as fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { evaluate, toTyped } from '../forms/typed';
import { intrinsic } from '../testing/arbitraries';
import { box, BOXES, plain, SEEDED, US } from '../testing/solving';
import { boxCalculator } from './calculator';
import { withTicket } from './edits';
import { INDICES } from './indices';
import { anyTarget, boxOn, cashAt, DAY, loanOn, percent, savedOn } from './testing/boxes';

const { year, lend, inverse } = BOXES;
const loanOf = (inputs) => plain(box(inputs).result.loan);
const orderOf = (inputs) => loanOf(inputs).order;

test.each([
  ['credit', -1000],
  ['debit', 1000],
])('the four legs of a %s box settle for %d points at any price', (mode, points) => {
  const { legs } = orderOf({ ...year, mode });
  const settle = (price) =>
    legs.reduce((total, leg) => total + (leg.action === 'buy' ? 1 : -1) * intrinsic(leg, price), 0);
  expect(legs).toHaveLength(4);
  expect([0, 4000, 4321, 5000, 9000].map(settle)).toEqual(Array(5).fill(points));
});

describe('the limit', () => {
  test.each([
    [inverse, 936.17],
    [{ ...inverse, side: 'lend' }, 936.16],
    [{ ...lend, premium: 4950.3 }, 990],
    [{ ...lend, premium: 4950.3, mode: 'credit' }, 991],
    [{ ...lend, highK: 20_200, premium: 988 }, 197.5],
    [{ ...lend, index: 'SX5E', premium: 9900.3, mode: 'credit' }, 990.1],
    [year, 950],
    // 1,000 ÷ 1.25 is on a step, whatever floats make of it.
    [{ ...year, mode: 'inverse', targetRate: 25 }, 800],
    [{ ...year, mode: 'inverse', targetRate: 25, side: 'lend' }, 800],
  ])('for %j is %d, rounded the user’s way', (inputs, limit) => {
    expect(orderOf(inputs).limit).toBe(limit);
  });

  // 10,000 ÷ 1.045^(72 ÷ 365) = 9,913.55, less 10 of fees.
  test('leaves room for a lender’s fees', () => {
    const xsp = { index: 'XSP', lowK: 500, highK: 600, dte: 72, fees: 10 };
    const { limit, deal } = orderOf({ ...xsp, mode: 'inverse', side: 'lend', targetRate: 4.5 });
    expect([limit, percent(deal.allInRate)]).toEqual([99.03, percent((10_000 / 9913) ** (365 / 72) - 1)]);
  });

  test('is the worst valid step that meets the target after fees, over the loan’s days', () => {
    let ordered = 0;
    fc.assert(
      fc.property(anyTarget, ({ day, inputs }) => {
        const { order, terms } = plain(boxOn(day, inputs).result?.loan) ?? {};
        if (typeof order !== 'object') return;
        ordered += 1;
        const { index, side, highK, contracts, targetRate } = inputs;
        const atExpiry = (highK - 5000) * INDICES[index].multiplier * contracts;
        const way = side === 'borrow' ? 1 : -1;
        const margin = (points) =>
          way *
          (targetRate / 100 +
            1 -
            (atExpiry / cashAt(inputs, points, contracts)) ** (365 / terms.term.loanDays));
        const step = index === 'DAX' ? (order.limit < 250 ? 0.5 : 1) : index === 'SX5E' ? 0.1 : 0.01;
        expect(order.limit / step).toBeCloseTo(Math.round(order.limit / step), 6);
        expect(margin(order.limit)).toBeGreaterThan(-1e-9);
        expect(margin(order.limit - way * step)).toBeLessThan(0);
      }),
      SEEDED,
    );
    expect(ordered).toBeGreaterThan(250);
  });

  test('is never a credit of the whole width', () => {
    expect(orderOf({ ...year, dte: 1, premium: 99_999.5 })).toBe('noTradablePrice');
    const { ladder } = orderOf({ ...inverse, dte: 1, targetRate: 0.5 });
    expect(ladder.map(({ points }) => points)).toEqual([999.99, 999.98, 999.97]);
  });
});

describe('the ladder', () => {
  const pricesOf = (inputs) => orderOf(inputs).ladder.map(({ points }) => points);

  test('has two steps on each side of the limit, each with its rate and spread', () => {
    expect(pricesOf(inverse)).toEqual([936.19, 936.18, 936.17, 936.16, 936.15]);
    expect(
      orderOf(inverse)
        .ladder.slice(2, 4)
        .map(({ isLimit, deal }) => [isLimit, percent(deal.allInRate), deal.comparison.spreadBps.toFixed(1)]),
    ).toEqual([
      [true, '4.4995', '3.3'],
      [false, '4.5003', '3.4'],
    ]);
  });

  test('follows DAX’s steps where they change, and a typed price has none', () => {
    const dax = { ...lend, mode: 'inverse', side: 'lend', highK: 20_255, dte: 365, targetRate: 2 };
    expect(pricesOf(dax)).toEqual([252, 251, 250, 249.5, 249]);
    expect(pricesOf(lend)).toEqual([]);
  });
});

describe('an amount', () => {
  test.each([
    ['credit', 200_000, {}, 3, 285_000],
    ['credit', 190_000, {}, 2, 190_000],
    ['credit', 190_000, { fees: 5 }, 3, 284_995],
    ['credit', 189_990, { fees: 1.25, feeUnit: 'perContract' }, 2, 189_990],
    ['debit', 200_000, {}, 2, 190_000],
    ['debit', 190_000, { fees: 5 }, 1, 95_005],
    ['debit', 200_000, { sizeBy: 'contracts' }, 7, 665_000],
  ])(
    'sizes a %s box at 95,000: %d with %j is %d contracts',
    (mode, amountWanted, more, contracts, cashToday) => {
      const { order, deal } = loanOf({ ...year, mode, contracts: 7, amountWanted, ...more });
      expect([order.contracts, order.deal.cashToday, deal.cashToday]).toEqual([
        contracts,
        cashToday,
        cashToday,
      ]);
    },
  );

  test('that one box exceeds gives a lender no order, but a narrower box at the same rate', () => {
    const { order, closer } = loanOf({ ...year, mode: 'debit', contracts: 3, amountWanted: 50_000 });
    expect(order).toBe('aboveAmount');
    expect(closer).toMatchObject({ strikes: [4000, 4525], contracts: 1, limit: 498.75, cash: 49_875 });
  });

  const LOAN = { mode: 'inverse', amountWanted: 200_000, targetRate: 3.92, dte: 1080 };

  test('with blank strikes chooses the width', () => {
    const { ticket, deal, closer } = loanOn(DAY, { ...LOAN, lowK: null, highK: null });
    expect(ticket).toMatchObject({ strikes: [5000, 7250], contracts: 1, limit: 2008.04 });
    expect([deal.cashToday.toFixed(2), closer]).toEqual(['200803.54', null]);
    expect(loanOn(DAY, { ...LOAN, lowK: 4000, highK: null }).ticket.strikes).toEqual([4000, 6250]);
    expect(loanOn(DAY, { ...LOAN, lowK: null, highK: 7000 }).ticket.strikes).toEqual([4750, 7000]);
  });

  test('with typed strikes that overshoot offers the width that does not', () => {
    const { deal, closer } = loanOn(DAY, { ...LOAN, highK: 7000 });
    expect(deal.cashToday.toFixed(0)).toBe('356984');
    expect(closer).toMatchObject({ strikes: [5000, 7250], contracts: 1, cash: 200_804 });
  });

  test('offers no other strikes for a box that has been traded', () => {
    expect(loanOn('2027-02-10', savedOn(DAY, { ...LOAN, highK: 7000 })).closer).toBeNull();
  });

  test('too small for any box gets a message', () => {
    const { problems } = boxOn(DAY, { ...LOAN, side: 'lend', amountWanted: 1000, highK: null });
    expect(problems).toEqual({ amountWanted: { code: 'noBoxForAmount' } });
  });

  const anyAmount = fc.integer({ min: 100, max: 5000 }).map((thousands) => thousands * 1000);

  test('is met closely on round strikes: at least it for a borrower, at most for a lender', () => {
    fc.assert(
      fc.property(anyTarget, anyAmount, ({ day, inputs }, amountWanted) => {
        const { order } = loanOn(day, { ...inputs, lowK: null, highK: null, amountWanted });
        if (order === 'noTradablePrice') return;
        const miss = cashAt(inputs, order.limit, order.contracts) / amountWanted - 1;
        const over = inputs.side === 'borrow' ? miss : -miss;
        expect([over >= -1e-12, over < (inputs.index === 'SPX' ? 0.03 : 0.08)]).toEqual([true, true]);
        expect(order.legs.map(({ strike }) => strike % (inputs.index === 'XSP' ? 5 : 25))).toEqual([
          0, 0, 0, 0,
        ]);
      }),
      SEEDED,
    );
  });

  test('gets the very order that was offered, once that is taken', () => {
    const calculator = boxCalculator({}, DAY);
    const typed = fc.record({
      mode: fc.constantFrom('credit', 'debit'),
      premium: fc.integer({ min: 90_000, max: 99_000 }).map((cents) => cents / 100),
      fees: fc.constantFrom(null, 1.3, 40),
      feeUnit: fc.constantFrom('total', 'perContract'),
      amountWanted: anyAmount.map((amount) => amount / 10),
    });
    let offered = 0;
    fc.assert(
      fc.property(typed, (given) => {
        const { inputs, result } = boxOn(DAY, { ...given, dte: 365 });
        const { closer } = result.loan;
        if (!closer) return;
        offered += 1;
        const values = toTyped(calculator, inputs, US);
        const { answer } = evaluate(
          calculator,
          { ...values, ...withTicket(values, closer, US) },
          US.separators,
        );
        const { contracts, limit, cash } = plain(closer);
        expect(plain(answer.result.loan.order)).toMatchObject({
          contracts,
          limit,
          deal: { cashToday: cash },
        });
      }),
      SEEDED,
    );
    expect(offered).toBeGreaterThan(150);
  });
});

test('one typed contract that falls just short of the amount is offered a wider box', () => {
  // 1,996 ÷ 2,350 × 2,375 is 2,017.234 points.
  const short = { highK: 7350, dte: 1080, premium: 1996, amountWanted: 200_000, sizeBy: 'contracts' };
  expect(loanOn(DAY, short).closer).toMatchObject({ strikes: [5000, 7375], contracts: 1, cash: 201_724 });
});
