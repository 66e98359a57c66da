import { expect, test } from 'vitest';

import { evaluate, toTyped } from '../forms/typed';
import { plain, US } from '../testing/solving';
import { boxCalculator } from './calculator';
import { undoing, withIndex, withMode, withQuote, withQuoteTaken } from './edits';
import { boxOn, DAY, percent, ratesOf, savedOn } from './testing/boxes';

const priced = { date: DAY, fixing: ratesOf(3.87).SOFR };
const quotes = [
  { expiry: '2027-01-15', points: 998.7, priced },
  { expiry: '2027-02-19', points: 995.07, priced },
  { expiry: '2031-12-19', points: 815, priced },
];
const calculator = boxCalculator(ratesOf(3.87), DAY);
const valuesOf = (inputs) => toTyped(calculator, boxOn(DAY, inputs).inputs, US);
const spreads = ({ result }) => result.quotes.map(({ deal }) => deal.comparison.spreadBps.toFixed(1));

test('each quote is compared over its own loan days, before the box has a price', () => {
  expect(spreads(boxOn(DAY, { quotes }))).toEqual(['3.5', '-0.2', '21.0']);
});

test('an old quote keeps its day and its fixing', () => {
  expect(spreads(boxOn('2027-03-01', { quotes }, ratesOf(3, '2027-02-26')))).toEqual(['3.5', '-0.2', '21.0']);
});

test('quotes under a saved box are of today', () => {
  const saved = savedOn('2026-06-01', { dte: 900, premium: 900 }, ratesOf(5, '2026-05-29'));
  expect(spreads(boxOn(DAY, { ...saved, quotes }))).toEqual(['3.5', '-0.2', '21.0']);
});

test('quotes bear the box’s fees', () => {
  const [{ deal }] = boxOn(DAY, { quotes, contracts: 2, fees: 10 }).result.quotes;
  expect(percent(deal.allInRate)).toBe(percent((200_000 / 199_730) ** (365 / 12) - 1));
});

test('a quote that does not fit the strikes says so, and holds up nothing', () => {
  const { result } = boxOn(DAY, { quotes, highK: 5900, dte: 365, premium: 860 });
  expect(result.quotes.map(({ problem }) => problem?.code)).toEqual([
    'premiumAboveWidth',
    'premiumAboveWidth',
    undefined,
  ]);
  expect(result.loan.order.limit.toNumber()).toBe(860);
});

test('a quote that is taken becomes the order, on the strikes that it was priced with', () => {
  const plan = {
    quotes,
    mode: 'inverse',
    side: 'lend',
    targetRate: 4,
    dte: 30,
    highK: null,
    amountWanted: 1e5,
  };
  const { result } = boxOn(DAY, plan);
  const values = valuesOf(plan);
  const taken = withQuoteTaken(values, '2027-02-19', result, US);
  const { loan } = evaluate(calculator, { ...values, ...taken }, US.separators).answer.result;
  expect(plain(loan.deal)).toEqual(plain(result.quotes[1].deal));
  expect(plain(loan.order)).toMatchObject({
    limit: 995.07,
    legs: [{ action: 'buy', strike: 5000 }, {}, { strike: 6000 }, {}],
  });
});

const orderAfter = (values, changes) =>
  plain(evaluate(calculator, { ...values, ...changes }, US.separators).answer.result.loan.ticket);

test('a quote keeps its strikes when the form’s change, and takes them into the order', () => {
  const wider = { highK: 6100, quotes: quotes.map((quote) => ({ ...quote, strikes: [5000, 6000] })) };
  const answer = boxOn(DAY, wider);
  expect(spreads(answer)).toEqual(['3.5', '-0.2', '21.0']);
  const taken = withQuoteTaken(valuesOf(wider), '2031-12-19', answer.result, US);
  expect(orderAfter(valuesOf(wider), taken)).toMatchObject({ strikes: [5000, 6000], limit: 815 });
});

test('a price a little under the target’s, quoted or typed, is for the box that was chosen and not for two', () => {
  const plan = {
    ...{ mode: 'inverse', lowK: null, highK: null, amountWanted: 200_000, targetRate: 3.92, dte: 1080 },
    quotes: [{ expiry: '2029-12-21', points: 1995, priced, strikes: [5000, 7250] }],
  };
  const [{ result }, values] = [boxOn(DAY, plan), valuesOf(plan)];
  const oneBox = { strikes: [5000, 7250], contracts: 1, cash: 199_500 };
  expect(orderAfter(values, withQuoteTaken(values, '2029-12-21', result, US))).toMatchObject(oneBox);
  const typed = { ...withMode(values, 'credit', result.loan.ticket, US), premium: '1995' };
  expect(orderAfter(values, typed)).toMatchObject(oneBox);
});

test('there are at most six, one an expiry and in their order', () => {
  const days = ['09', '03', '03', '07', '01', '05', '02', '08'];
  const values = days.reduce((all, day) => ({ ...all, ...withQuote(all, `2027-03-${day}`) }), valuesOf({}));
  expect(values.quotes.map(({ expiry }) => expiry.slice(8))).toEqual(['01', '02', '03', '05', '07', '09']);
});

test('a change of currency clears the typed rates, and undoing it takes the index back with them', () => {
  const values = valuesOf({ manualRefRate: 5, bondYield: 4, expiry: '2027-06-17' });
  const changes = withIndex(values, 'DAX');
  expect(changes).toMatchObject({ manualRefRate: '', bondYield: '', expiry: '2027-06-18' });
  expect({ ...values, ...changes, ...undoing(changes, values) }).toEqual(values);
  expect(withIndex(values, 'NDX')).toEqual({ index: 'NDX', quotes: [] });
  expect(withIndex(values, 'SPX')).toEqual({});
});
