import * as fc from 'fast-check';
import { expect, test } from 'vitest';

import { whole } from '../testing/arbitraries';
import { plain, SEEDED, solve } from '../testing/solving';
import { sizingCalculator } from './calculator';

const size = (capital, riskPct, marginPerContract, more = {}) =>
  plain(solve(sizingCalculator, { capital, riskPct, marginPerContract, ...more }).result);

test('contracts, the split of capital and the stress test need no strike', () => {
  expect(size(100_000, 20, 3000)).toEqual({
    budget: 20_000,
    maxContracts: 6,
    tradable: 6,
    committed: 18_000,
    available: 2000,
    reserve: 80_000,
    notional: null,
    leverage: null,
    stress: [
      { shock: -0.25, margin: 2250, contractsAllowed: 8, shortfall: 0 },
      { shock: 0.25, margin: 3750, contractsAllowed: 5, shortfall: 2500 },
      { shock: 0.5, margin: 4500, contractsAllowed: 4, shortfall: 7000 },
    ],
  });
});

test('notional and leverage use the strike and the multiplier', () => {
  expect(size(100_000, 20, 3000, { strike: 250 })).toMatchObject({ notional: 150_000, leverage: 1.5 });
  expect(size(100_000, 20, 3000, { strike: 250, multiplier: 5 })).toMatchObject({
    notional: 7500,
    leverage: 0.075,
  });
});

test('the floor is exact where floats lose a contract', () => {
  expect(size(100_000, 8.7, 2900)).toMatchObject({ maxContracts: 3, available: 0 });
});

test('zero contracts is an answer', () => {
  expect(size(10_000, 10, 3000, { strike: 50 })).toMatchObject({
    maxContracts: 0,
    available: 1000,
    leverage: 0,
  });
});

test('the reserve does not wait for the margin', () => {
  expect(size(100_000, 20, null)).toMatchObject({ reserve: 80_000, maxContracts: null, available: null });
});

test('the parts make up the capital, and one more contract never fits', () => {
  fc.assert(
    fc.property(whole(1, 1e7), whole(1, 1000), whole(1, 50_000), (capital, perMille, margin) => {
      const { maxContracts, committed, available, reserve } = size(capital, perMille / 10, margin);
      expect(BigInt(maxContracts)).toBe(BigInt(capital * perMille) / BigInt(1000 * margin));
      expect(committed + available + reserve).toBeCloseTo(capital, 6);
    }),
    SEEDED,
  );
});
