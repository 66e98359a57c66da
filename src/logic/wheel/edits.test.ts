import { describe, expect, test } from 'vitest';

import { plain, type, US } from '../testing/solving';
import { wheelCalculator } from './calculator';
import {
  latestDate,
  newOutcome,
  withClosing,
  withEntry,
  withEntryAt,
  withEntryRestored,
  withOutcomes,
} from './edits';
import { typedShares } from './typedOutcomes';

const TODAY = '2026-03-10';

const typed = (kind, more = {}) => ({ ...newOutcome(kind), ...more });
const sell = (entries, more = {}) =>
  withEntry(entries, 'put', { strike: '50', premium: '1', outcomes: [typed('open')], ...more });
const resultOf = (cycles) => type(wheelCalculator, { cycles, contracts: '5' }).result;
const keys = (entries) => entries.map(({ key }) => key);

/** The contracts of the first entry, by how they ended. */
const endings = (entries) =>
  resultOf(entries).rows[0].parts.map(({ kind, contracts }) => `${contracts} ${kind}`);

const editOutcome = (entries, at, change) =>
  withOutcomes(
    entries,
    0,
    entries[0].outcomes.map((each, index) => (index === at ? { ...each, ...change } : each)),
  );

describe('closing an open option', () => {
  test('closes all of it, and leaves the list that it was given alone', () => {
    const before = sell([]);
    expect(endings(withClosing(before, 0, 0, 'assigned', TODAY))).toEqual(['5 assigned']);
    expect(before).toEqual(sell([]));
  });

  test('in part leaves the rest open, to be closed in turn', () => {
    const part = editOutcome(withClosing(sell([]), 0, 0, 'assigned', TODAY), 0, { contracts: '2' });
    expect(endings(part)).toEqual(['2 assigned', '3 open']);
    expect(endings(withClosing(part, 0, 1, 'expired', TODAY))).toEqual(['2 assigned', '3 expired']);
  });

  test.each([
    ['all of them', [typed('open', { contracts: '5' })], ['1 boughtBack', '4 open']],
    ['some of them', [typed('open', { contracts: '3' })], ['1 boughtBack', '2 open', '2 expired']],
    [
      'some, with the others assigned',
      [typed('open', { contracts: '3' }), typed('assigned')],
      ['1 boughtBack', '2 open', '2 assigned'],
    ],
  ])('in part leaves the rest open where its count was typed as %s', (_, outcomes, expected) => {
    const entries = sell([], { outcomes });
    const closed = withClosing(entries, 0, 0, 'boughtBack', TODAY, resultOf(entries).rows[0].parts);
    expect(endings(editOutcome(closed, 0, { contracts: '1' }))).toEqual(expected);
  });

  test('keeps a coming expiry’s date only for an expiry, and offers the usual fee only for a buyback', () => {
    const entries = sell([], { fees: '1.30', outcomes: [typed('open', { date: '2026-03-20' })] });
    const closing = (kind) => withClosing(entries, 0, 0, kind, TODAY)[0].outcomes[0];
    expect(closing('expired')).toMatchObject({ date: '2026-03-20', fees: '' });
    expect(closing('boughtBack')).toMatchObject({ date: null, fees: '1.30' });
  });

  test('dates an assignment at the expiry once that has come', () => {
    const entries = sell([], { outcomes: [typed('open', { date: '2026-03-20' })] });
    const assignedOn = (today) => withClosing(entries, 0, 0, 'assigned', today)[0].outcomes[0].date;
    expect(['2026-03-19', '2026-03-20'].map(assignedOn)).toEqual([null, '2026-03-20']);
  });

  test.each([
    // 100 shares at 50 and 100 at 40 average 45, so the call at 52 gains 700; alone, the first gain 200.
    ['the put', [1, 0], 900],
    ['the call', [0, 1], 400],
  ])('without dates happens in the order entered: %s first', (_, order, netProfit) => {
    const both = sell(withEntry([], 'call', { strike: '52', premium: '1', outcomes: [typed('open')] }), {
      strike: '40',
    });
    const cycles = order.reduce((entries, index) => withClosing(entries, index, 0, 'assigned', TODAY), both);
    const { figures } = type(wheelCalculator, { cycles, costBasis: '50' }).result;
    expect(figures.netProfit.toNumber()).toBe(netProfit);
  });

  test('comes after the entries made so far, and before the next', () => {
    const entries = sell(withClosing(sell(sell([]), { strike: '40' }), 0, 0, 'expired', TODAY), {
      strike: '30',
    });
    expect(resultOf(entries).figures.capital.toNumber()).toBe(500 * (50 + 40));
  });

  test('still overlaps the entries made so far when a later one is moved between them', () => {
    const expired = [0, 1].reduce(
      (list, at) => withClosing(list, at, 0, 'expired', TODAY),
      sell(sell([]), { strike: '40' }),
    );
    const entries = withEntry(expired, 'purchase', { shares: '1', price: '10' });
    expect(resultOf(withEntryAt(entries, entries[2], 1)).figures.capital.toNumber()).toBe(
      500 * (50 + 40) + 10,
    );
  });

  test('as a roll secures one put at a time', () => {
    const boughtBack = editOutcome(withClosing(sell([]), 0, 0, 'boughtBack', TODAY), 0, { buyback: '2.40' });
    const { figures } = resultOf(sell(boughtBack, { strike: '48', premium: '2.70' }));
    expect(plain(figures)).toMatchObject({ breakeven: 46.7, capital: 25_000 });
  });
});

describe('the list', () => {
  const three = sell(sell(sell([])));

  test('an entry moves with its key', () => {
    expect(keys(withEntryAt(three, three[0], 1))).toEqual([2, 1, 3]);
    expect(keys(withEntryAt(three, three[2], 0))).toEqual([3, 1, 2]);
  });

  test('undo puts a deleted entry back, and loses none made since', () => {
    expect(withEntryRestored([three[0], three[2]], three[1], 1)).toEqual(three);
    const restored = withEntryRestored(withEntry(three.slice(0, 2), 'dividend'), three[2], 2);
    expect(restored.map((entry) => entry.type)).toEqual(['put', 'put', 'put', 'dividend']);
    expect(new Set(keys(restored)).size).toBe(4);
  });

  test('a key that an outcome refers to is not handed out again', () => {
    expect(keys(sell(withClosing(three, 0, 0, 'expired', TODAY).slice(0, 2)))).toEqual([1, 2, 5]);
  });

  test('the latest date counts outcomes, but not the one being dated', () => {
    const end = typed('expired', { date: '2026-02-20' });
    const entries = sell([], { date: '2026-01-05', outcomes: [end] });
    expect([latestDate(entries), latestDate(entries, end), latestDate(three)]).toEqual([
      '2026-02-20',
      '2026-01-05',
      null,
    ]);
  });
});

test('contracts are shared out as typed, while other fields cannot be read', () => {
  const sharedOut = (contracts) => {
    const [entry] = sell([], { premium: 'x', outcomes: [typed('assigned', { contracts }), typed('open')] });
    return typedShares(entry, '5', US.separators);
  };
  expect(sharedOut('2')).toEqual({ counts: [2, 3], rest: 0, inUse: [true, true], usual: 5 });
  expect(sharedOut('')).toEqual({ counts: [5, 0], rest: 0, inUse: [true, false], usual: 5 });
});
