import { describe, expect, test } from 'vitest';

import { lived } from '../testing/livedWheel';
import { plain } from '../testing/solving';
import { placeByDate } from './edits';
import { eventsOf, ownCash, rollCredit, standingAfter } from './trades';

const fiftyPut = (more = {}) => lived().add('put', { strike: 50, premium: 1, date: '2026-11-02', ...more });
const NEXT = { strike: 48, premium: 2, expiry: '2026-12-18' };
const counts = ({ result }) => result.rows.map(({ contracts }) => contracts);

describe('a roll', () => {
  const rolled = fiftyPut().roll(0, { buyback: 1.5, date: '2026-11-17' }, NEXT);

  test.each(['2026-11-16', '2026-11-18'])('has one date, so moving it to %s leaves the capital', (date) => {
    const mended = rolled.mendOutcome(0, { date });
    expect([mended.result.rows[1].date, mended.figures().capital]).toEqual([date, 5000]);
  });

  test('sells as many as it buys back, until a count is typed', () => {
    expect(counts(rolled.mend(0, { contracts: 5 }).mendOutcome(0, { contracts: 2 }))).toEqual([5, 2]);
    expect(counts(rolled.mend(1, { contracts: 4 }).mend(0, { contracts: 5 }))).toEqual([5, 4]);
  });

  test('has a net credit after the fees of both legs', () => {
    const { result } = rolled.mendOutcome(0, { fees: 0.65 }).mend(1, { fees: 0.65 });
    expect(plain(rollCredit(result.rows[1], result.events))).toBe(48.7);
  });

  test('that is dated before a later entry goes to its date', () => {
    const late = fiftyPut()
      .add('purchase', { shares: 10, price: 45, date: '2026-11-20' })
      .roll(0, { buyback: 1.5, date: '2026-11-17' }, NEXT);
    expect([late.problems, late.result.rows.map(({ index }) => index)]).toEqual([{}, [0, 2, 1]]);
    expect(late.figures().capital).toBe(4800 + 450);
  });

  test('cannot be dated before its own option', () => {
    expect(Object.keys(rolled.mendOutcome(0, { date: '2026-11-01' }).problems)).toEqual([
      'cycles.0.outcomes.0.date',
    ]);
  });

  test.each([
    ['deleted', (wheel) => wheel.remove(0)],
    ['set to Open', (wheel) => wheel.setKind(0, 'open')],
    ['moved behind it', (wheel) => wheel.move(0, 1)],
  ])('leaves the new option its date and count when the old one is %s', (_, edit) => {
    const next = edit(rolled.mend(0, { contracts: 3 })).result.rows.find(({ entry }) => entry.strike === 48);
    expect(next).toMatchObject({ date: '2026-11-17', contracts: 3, rolledFrom: null });
  });

  test('is a plain buyback once its new option is deleted', () => {
    const again = rolled.remove(1).add('put', { ...NEXT, date: '2026-11-25' });
    expect(again.result.rows[1]).toMatchObject({ date: '2026-11-25', rolledFrom: null });
  });
});

describe('on one day', () => {
  const newPutFirst = fiftyPut()
    .add('put', { ...NEXT, date: '2026-11-17' })
    .close(0, 'boughtBack', { buyback: 1.5, date: '2026-11-17' });

  test('a closing comes before an opening, whichever was entered first', () => {
    expect(newPutFirst.figures().capital).toBe(5000);
    expect(newPutFirst.mendOutcome(0, { date: '2026-11-18' }).figures().capital).toBe(9800);
  });

  test('unless the user orders them otherwise', () => {
    expect(newPutFirst.mendOutcome(0, { ordered: true }).figures().capital).toBe(9800);
    expect(newPutFirst.mendOutcome(0, { ordered: true, date: '2026-11-16' }).figures().capital).toBe(5000);
  });

  test('an assignment can take the shares that were bought for it', () => {
    const covered = lived()
      .add('call', { strike: 50, premium: 1, date: '2026-11-02' })
      .add('purchase', { shares: 100, price: 53, date: '2026-11-20' })
      .close(0, 'assigned', { date: '2026-11-20' });
    expect(covered.figures().total).toBe(-200);
  });

  test('closings keep the order in which they were entered', () => {
    const both = lived({ costBasis: 50 })
      .add('call', { strike: 52, premium: 1 })
      .add('put', { strike: 40, premium: 1 });
    const assigned = (wheel, index) => wheel.close(index, 'assigned', { date: '2026-11-20', lot: 'more' });
    // With the put's shares the average cost is 45, so the call gains 700; without them, 200.
    expect(
      [
        [1, 0],
        [0, 1],
      ].map((order) => order.reduce(assigned, both).figures().netProfit),
    ).toEqual([900, 400]);
  });
});

describe('a count that was not typed', () => {
  const closed = fiftyPut({ date: null })
    .close(0, 'assigned')
    .add('call', { strike: 52, premium: 0.8 })
    .add('dividend', { price: 0.5 })
    .close(1, 'assigned');

  test('follows the wheel’s contracts, and the put’s own', () => {
    expect(
      [closed, closed.set({ contracts: 2 }), closed.mend(0, { contracts: 3 })].map(
        (each) => each.figures().total,
      ),
    ).toEqual([430, 860, 1290]);
  });

  test('of a dividend that is paid after the shares have gone is the last held', () => {
    expect(closed.add('dividend', { price: 0.5 }).figures().total).toBe(480);
  });
});

describe('an option keeps its expiry', () => {
  const running = fiftyPut({ expiry: '2026-12-18' }).on('2026-11-04');

  test('through a buyback that is set to Open again', () => {
    const mistaken = running.close(0, 'boughtBack', { buyback: 0.5, fees: 1 });
    expect(mistaken.figures().days).toBe(2);
    expect(mistaken.setKind(0, 'open').figures()).toMatchObject({
      netProfit: 100,
      days: 46,
      annualized: expect.closeTo(0.1587, 4),
    });
  });

  test.each(['expired', 'assigned'])('and is %s on it, wherever it is moved', (kind) => {
    const ended = running.on('2026-12-21').close(0, kind);
    expect([ended, ended.mend(0, { expiry: '2026-12-11' })].map((each) => each.figures().days)).toEqual([
      46, 39,
    ]);
  });

  test('when it is marked as expired early, which frees its shares from that day', () => {
    const next = lived({ costBasis: 50 }, '2026-12-17')
      .add('call', { strike: 52, premium: 1, date: '2026-11-02', expiry: '2026-12-18' })
      .close(0, 'expired');
    expect([next.result.events[2].date, next.figures().days]).toEqual(['2026-12-17', 46]);
    expect(next.add('call', { strike: 52, premium: 1, date: '2026-12-17' }).result.needs.size).toBe(0);
  });

  test('in a what-if that is dated ahead, where today means nothing', () => {
    expect(running.on('2026-10-01').close(0, 'expired').result.events[1].date).toBe('2026-12-18');
  });
});

test('a row has its own cash, and the breakeven that it left', () => {
  const { result } = lived({ costBasis: 50 })
    .add('call', { strike: 52, premium: 1 })
    .add('dividend', { price: 0.5 })
    .close(0, 'boughtBack', { buyback: 4.6, fees: 3.96 });
  const rows = result.rows.map((row) => eventsOf(row, result.events));
  expect(plain(rows.map((own) => [ownCash(own), standingAfter(own).breakeven]))).toEqual([
    [-363.96, 53.6],
    [50, 49],
  ]);
});

describe('closing some of the contracts', () => {
  const endings = ({ result }) =>
    result.rows[0].parts
      .filter((part) => part.contracts)
      .map(({ kind, contracts }) => `${contracts} ${kind}`);
  const five = fiftyPut({ contracts: 5 });

  test('leaves the rest open, to be closed in turn', () => {
    const some = five.close(0, 'assigned', { contracts: 2 });
    expect([endings(some), endings(some.close(0, 'expired'))]).toEqual([
      ['2 assigned', '3 open'],
      ['2 assigned', '3 expired'],
    ]);
  });

  test('also where the open ones were counted', () => {
    const three = five.mendOutcome(0, { contracts: 3 });
    expect(endings(three.close(0, 'boughtBack', { contracts: 1, buyback: 1 }))).toEqual([
      '1 boughtBack',
      '2 open',
      '2 expired',
    ]);
  });
});

test('without dates, a closing comes after the entries made so far and before the next', () => {
  const puts = (wheel, strike) => wheel.add('put', { strike, premium: 1 });
  const three = puts([50, 40].reduce(puts, lived()).close(0, 'expired'), 30);
  expect([three.figures().capital, three.inputs.cycles.map(({ key }) => key)]).toEqual([9000, [1, 2, 4]]);
});

test('an entry that is dated too early can be moved to its date', () => {
  const early = fiftyPut()
    .add('put', { ...NEXT, date: '2026-11-09' })
    .add('cash', { amount: 1, date: '2026-11-05' });
  const { rows } = early.result;
  expect(Object.keys(early.problems)).toEqual(['cycles.2.date']);
  expect(
    early.move(
      2,
      placeByDate(
        rows,
        rows.find(({ index }) => index === 2),
      ),
    ).problems,
  ).toEqual({});
});
