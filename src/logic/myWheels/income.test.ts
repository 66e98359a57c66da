import * as fc from 'fast-check';
import { expect, test } from 'vitest';

import { roundHalfUp, sum } from '../numbers/decimal';
import { boughtPut, call, CALLED_AWAY, entry, outcome, put, wheel, workedWheel } from '../testing/campaigns';
import { incomeBook } from './income';
import { incomeView, openingMonth } from './incomeView';
import { anyCampaign } from './testing/anyCampaign';
import { saved, sixWheels } from './testing/portfolio';

const plain = (income) =>
  Object.fromEntries(Object.entries(income).map(([kind, amount]) => [kind, Number(amount)]));
const worked = incomeBook([saved(workedWheel(CALLED_AWAY))]);

test('the worked wheel’s months make 992.20', () => {
  const { months, income, listed, average } = incomeView(worked, '2026-05', '2026-10');
  expect(months.map((month) => Number(month.income.total))).toEqual([
    298.7, 57.4, 178.7, -41.3, 298.7, 0, 200, 0, 0, 0, 0, 0,
  ]);
  expect(plain(worked.inMonth('2026-05'))).toEqual({
    options: 218.7,
    payouts: 80,
    shareGains: 0,
    total: 298.7,
  });
  expect(plain(income)).toEqual({ options: 712.2, payouts: 80, shareGains: 200, total: 992.2 });
  expect([listed.length, average.toFixed(2)]).toEqual([7, '141.74']);
  expect(worked.undated).toBeNull();
});

test('bought options, rebates and other cash go to their kinds and months, and undated entries to a line of their own', () => {
  const book = incomeBook([
    saved(
      wheel(
        [
          call(55, 1),
          boughtPut(45, 0.4, [outcome('boughtBack', { buyback: 0.9, date: '2027-01-08' })], {
            date: '2026-12-01',
            fees: -0.1,
          }),
          entry('cash', { amount: -3, date: '2027-01-15' }),
        ],
        { costBasis: 50, contracts: 1, fees: 2 },
      ),
    ),
  ]);
  expect(plain(book.undated).total).toBe(98);
  expect(plain(book.inYear(2026)).total).toBe(-39.9);
  expect(plain(book.inMonth('2027-01'))).toEqual({ options: 90, payouts: -3, shareGains: 0, total: 87 });
  expect([book.years, Number(book.netProfit), book.total]).toEqual([[2026, 2027], 145.1, null]);
});

test('thirds of a cent leave no cent over', () => {
  const bought = [entry('purchase', { shares: 1, price: 11 }), entry('purchase', { shares: 2, price: 10 })];
  const sales = ['01', '02', '03'].map((month) =>
    entry('sale', { shares: 1, price: 11, date: `2026-${month}-15` }),
  );
  const book = incomeBook([saved(wheel([...bought, ...sales]))]);
  expect(book.months.map((month) => Number(book.inMonth(month).total))).toEqual([0.67, 0.66, 0.67]);
});

test('several wheels add up, with what they still hold shown apart, and one without figures is named', () => {
  const merged = saved(
    wheel([put(10, 1, 'assigned', { date: '2026-10-01' }), entry('event', { mark: 'merger' })]),
  );
  const book = incomeBook([...sixWheels(), merged]);
  expect(Number(book.inMonth('2026-10').total)).toBe(925.65);
  expect(book.earnersIn('2026-10').map(({ record }) => record.inputs.ticker)).toEqual(['PFE', 'AMD', 'SOFI']);
  expect([book.netProfit, book.stillHeld, book.total].map(Number)).toEqual([3105.9, -3250, -144.1]);
  expect(book.leftOut).toEqual([merged]);
});

test('idle months count in the average while a wheel runs, and every year with income can be reached', () => {
  const running = incomeBook([saved(workedWheel())]);
  expect(incomeView(running, '2026-10', '2026-10').listed).toHaveLength(10);
  expect(incomeView(worked, '2029-03', '2029-03')).toMatchObject({
    listed: [],
    yearSteps: { earlier: '2026-07', later: null },
    monthSteps: { earlier: '2029-02', later: null },
  });
  expect(incomeView(worked, '2026-12', '2029-03')).toMatchObject({
    yearSteps: { earlier: null, later: '2029-03' },
    monthSteps: { earlier: '2026-11', later: '2027-01' },
  });
  expect(incomeView(worked, '2026-01', '2029-03').monthSteps.earlier).toBeNull();
});

test('a new year opens on the old one until it has income', () => {
  const running = incomeBook([saved(workedWheel())]);
  expect([openingMonth(running, '2026-12'), openingMonth(running, '2027-01')]).toEqual([
    '2026-12',
    '2026-05',
  ]);
});

test('the months and the undated line add up to the wheels’ net profit, to the cent', () => {
  const addsUp = (answers) => {
    const book = incomeBook(answers.map((answer, number) => saved(answer, number)));
    const months = book.years.flatMap((year) => incomeView(book, `${year}-01`, '2026-10').listed);
    const lines = [...months.map(({ income }) => income), ...(book.undated ? [book.undated] : [])];
    const kinds = lines.flatMap(({ options, payouts, shareGains }) => [options, payouts, shareGains]);
    const netProfit = sum(answers.map(({ result }) => roundHalfUp(result.figures.netProfit, 2)));
    expect([sum(kinds).toFixed(), book.netProfit.toFixed()]).toEqual(Array(2).fill(netProfit.toFixed()));
  };
  fc.assert(fc.property(fc.array(anyCampaign, { maxLength: 3 }), addsUp), { seed: 12, numRuns: 150 });
});
