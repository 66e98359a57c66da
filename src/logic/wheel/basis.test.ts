import { describe, expect, test } from 'vitest';

import { call, outcome, put, wheel } from '../testing/campaigns';
import { plain } from '../testing/solving';

const assigned = (strike, premium, lot, more = {}) =>
  put(strike, premium, [outcome('assigned', { lot })], more);

function holding(entries, inputs) {
  const { books, breakeven, capital } = plain(wheel(entries, inputs).result.figures);
  return { shares: books.shares, breakeven, capital };
}

describe('a put assigned beside a typed basis', () => {
  test('hides the figures until it is known whose shares they are', () => {
    const { result } = wheel([assigned(48, 1, null)], { costBasis: 48 });
    expect([result.figures, result.breakeven, result.needs.get(0)]).toEqual([null, null, 'lot']);
  });

  test('counts the same shares once', () => {
    expect(holding([assigned(48, 1, 'same')], { costBasis: 48 })).toEqual({
      shares: 100,
      breakeven: 47,
      capital: 4800,
    });
  });

  test('adds more shares at the strike', () => {
    expect(holding([assigned(48, 1, 'more')], { costBasis: 52 })).toEqual({
      shares: 200,
      breakeven: 49.5,
      capital: 10_000,
    });
  });

  test.each([null, 5])(
    'is all the shares there are when only some of the wheel’s puts were assigned, counted as %s',
    (contracts) => {
      const two = put(50, 1, [outcome('assigned', { lot: 'same', contracts: 2 })], { contracts });
      expect(holding([two], { costBasis: 49, basisKind: 'broker', contracts: 5 })).toEqual({
        shares: 200,
        breakeven: 47.5,
        capital: 25_000,
      });
    },
  );

  test('asks nothing once the typed shares have been called away', () => {
    // 5,000 − 100 − 5,200 − 100 + 4,800
    expect(holding([call(52, 1, 'assigned'), assigned(48, 1, null)], { costBasis: 50 })).toMatchObject({
      shares: 100,
      breakeven: 44,
    });
  });

  test('is still the same shares after a call that is marked but has no strike', () => {
    const entries = [call(null, 1, 'assigned'), assigned(48, 1, 'same')];
    expect(holding(entries, { costBasis: 48 })).toMatchObject({ shares: 100, breakeven: 46 });
  });

  test('can be a part of the shares that the basis averages', () => {
    const entries = [assigned(48, 1, 'same', { contracts: 1 })];
    expect(holding(entries, { costBasis: 50, contracts: 2 })).toMatchObject({ shares: 200, breakeven: 49.5 });
    expect(wheel(entries, { costBasis: 20, contracts: 2 }).problems).toEqual({
      costBasis: { code: 'basisBelowAssigned' },
    });
  });
});

describe('a broker’s 29.70 after a 31 put sold for 1.30', () => {
  const broker = { costBasis: 29.7, basisKind: 'broker' };

  test.each([
    ['assigned at its strike', assigned(31, 1.3, 'same')],
    ['assigned, with no strike', assigned(null, 1.3, null)],
    ['only a premium', put(null, 1.3)],
    ['a strike and a premium', put(31, 1.3)],
  ])('counts premium and capital once when the put is %s', (_, entry) => {
    expect(holding([entry], broker)).toEqual({ shares: 100, breakeven: 29.7, capital: 3100 });
  });

  test('taken as the price paid, it counts the premium again', () => {
    expect(holding([put(null, 1.3)], { costBasis: 29.7 }).breakeven).toBe(28.4);
  });

  test('other puts and calls still lower it', () => {
    const entries = [put(null, 0.5), put(null, 1.3), call(null, 0.2), put(null, 0.1)];
    expect(holding(entries, broker).breakeven).toBe(28.9);
  });

  test('a put for more shares is never the one in the basis', () => {
    expect(holding([assigned(null, 1, 'more')], broker).breakeven).toBe(28.7);
    expect(holding([put(null, 1.3), assigned(28, 1, 'more')], broker).breakeven).toBe(28.35);
  });
});
