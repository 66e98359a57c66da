import * as fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { daysAfter } from '../dates/calendarDate';
import { sum } from '../numbers/decimal';
import { campaigns, cents, whole } from '../testing/arbitraries';
import { boughtPut, call, entry, put, split, wheel } from '../testing/campaigns';
import { lived } from '../testing/livedWheel';
import { plain, SEEDED } from '../testing/solving';
import { breakevenOf } from './books';
import { cashOf, incomeOf } from './events';
import { linkedWheels } from './linkedWheels';

const started = campaigns.filter(({ entries }) => entries.length > 0);

describe('mending a field', () => {
  const day = (offset) => daysAfter('2026-01-05', offset);
  const FIELDS = {
    usual: whole(1, 5),
    contracts: fc.option(whole(1, 5)),
    strike: whole(40, 60),
    premium: cents(1, 300),
    fees: cents(-50, 300),
    rolledOn: whole(0, 29).map(day),
    buyback: cents(0, 300),
    expiry: whole(30, 60).map(day),
    bought: whole(1, 250),
    splitTo: whole(1, 4),
    dividend: cents(1, 90),
    callExpiry: whole(70, 90).map(day),
    callEnds: fc.constantFrom('expired', 'assigned', 'open'),
  };

  /** A put that is rolled and assigned, more shares, a split, and a call with a dividend while it is open. */
  function enter(f) {
    const open = lived({ contracts: f.usual })
      .add('put', {
        strike: f.strike,
        premium: f.premium,
        contracts: f.contracts,
        fees: f.fees,
        feeUnit: 'perContract',
        date: day(0),
      })
      .roll(0, { buyback: f.buyback, date: f.rolledOn }, { strike: 45, premium: 2, expiry: f.expiry })
      .close(1, 'assigned')
      .add('purchase', { shares: f.bought, price: 44, date: day(61) })
      .add('split', { splitFrom: 1, splitTo: f.splitTo, date: day(62) })
      .add('call', { strike: 47, premium: 0.8, date: day(63), expiry: f.callExpiry })
      .add('dividend', { price: f.dividend, date: day(65) })
      .set({ underlyingPrice: 46 });
    return f.callEnds === 'open' ? open : open.close(4, f.callEnds);
  }

  const MEND = {
    usual: (w, contracts) => w.set({ contracts }),
    contracts: (w, contracts) => w.mend(0, { contracts }),
    strike: (w, strike) => w.mend(0, { strike }),
    premium: (w, premium) => w.mend(0, { premium }),
    fees: (w, fees) => w.mend(0, { fees }),
    rolledOn: (w, date) => w.mendOutcome(0, { date }),
    buyback: (w, buyback) => w.mendOutcome(0, { buyback }),
    expiry: (w, expiry) => w.mend(1, { expiry }),
    bought: (w, shares) => w.mend(2, { shares }),
    splitTo: (w, splitTo) => w.mend(3, { splitTo }),
    dividend: (w, price) => w.mend(5, { price }),
    callExpiry: (w, expiry) => w.mend(4, { expiry }),
    callEnds: (w, kind) => w.setKind(4, kind),
  };

  const summary = (each) => [
    each.figures(),
    plain(each.result.events.map((event) => [event.action, event.date, event.quantity, cashOf(event)])),
  ];

  test('gives the figures and the events of the mended campaign entered afresh', () => {
    const names = fc.subarray(Object.keys(FIELDS), { minLength: 1, maxLength: 3 });
    fc.assert(
      fc.property(fc.record(FIELDS), fc.record(FIELDS), names, (wrong, right, mistakes) => {
        const typed = { ...right, ...Object.fromEntries(mistakes.map((name) => [name, wrong[name]])) };
        const mended = mistakes.reduce((each, name) => MEND[name](each, right[name]), enter(typed));
        expect(mended.problems).toEqual({});
        expect(summary(mended)).toEqual(summary(enter(right)));
      }),
      SEEDED,
    );
  });
});

test('a split changes no total, and no limit of the profit or the loss', () => {
  const ratios = fc.constantFrom([1, 2], [1, 20], [2, 3], [8, 1], [3, 1], [3.7, 74]);
  const totals = ({ result: { figures } }) =>
    plain([figures.total, figures.netProfit, figures.realized, figures.capital, figures.maxLoss]);
  fc.assert(
    fc.property(started, cents(500, 9000), ratios, ({ entries }, underlyingPrice, [from, to]) => {
      const after = wheel([...entries, split(from, to, { priceBefore: underlyingPrice })], {
        underlyingPrice,
      });
      const near = (value) => (typeof value === 'number' ? expect.closeTo(value, 3) : value);
      expect(totals(after)).toEqual(totals(wheel(entries, { underlyingPrice })).map(near));
    }),
    SEEDED,
  );
});

test('the events’ cash is the broker’s, and their income is the net profit', () => {
  fc.assert(
    fc.property(started, ({ entries, account }) => {
      const { events, figures } = wheel(entries).result;
      expect(sum(events.map(cashOf)).times(100).toNumber() + 0).toBe(account.cash);
      expect(sum(events.flatMap((event) => Object.values(incomeOf(event)))).eq(figures.netProfit)).toBe(true);
    }),
    SEEDED,
  );
});

describe('past 52 cycles', () => {
  const calls = (count) => Array(count).fill(call(60, 0.25));
  const sizes = ({ result }) => linkedWheels(result).map(({ rows }) => rows.length);

  test('the campaign continues in a linked wheel, and only cycles count toward the cut', () => {
    const others = [entry('dividend', { price: 1 }), boughtPut(40, 1)];
    expect(sizes(wheel([...calls(52), ...others], { costBasis: 50 }))).toEqual([54]);
    expect(sizes(wheel([...others, ...calls(105)], { costBasis: 50 }))).toEqual([54, 52, 1]);
  });

  test('which starts from the first one’s standing, however that is mended, and changes no total', () => {
    fc.assert(
      fc.property(whole(0, 300), whole(52, 120), (premium, count) => {
        const { result } = wheel([put(50, premium / 100, 'assigned'), ...calls(count)], {
          underlyingPrice: 40,
        });
        expect(plain(breakevenOf(linkedWheels(result)[1].carried))).toBe((5000 - premium - 51 * 25) / 100);
        expect(plain(result.figures)).toMatchObject({
          breakeven: (5000 - premium - count * 25) / 100,
          total: premium + count * 25 - 1000,
        });
        expect(linkedWheels(result).flatMap(({ rows }) => rows)).toEqual(result.rows);
      }),
      { ...SEEDED, numRuns: 20 },
    );
  });
});
