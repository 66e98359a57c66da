import { expect, test } from 'vitest';

import { premiumProblem } from './premium';

test.each([
  ['put', 50, { strike: 50, price: 60 }, 'premiumAboveStrike'],
  ['put', 49.99, { strike: 50, price: 1 }, undefined],
  ['put', 150, { price: 60 }, undefined],
  ['call', 192, { strike: 140, price: 131.05 }, 'premiumAbovePrice'],
  ['call', 192, { price: 131.05 }, 'premiumAbovePrice'],
  ['call', 120, { strike: 52, basis: 50 }, 'premiumNeedsPrice'],
  ['call', 52, { strike: 52 }, 'premiumNeedsPrice'],
  // A tiny basis, a price that has collapsed, and a call deep in the money.
  ['call', 2, { strike: 52, basis: 0.5 }, undefined],
  ['call', 2, { strike: 52, price: 1.5, basis: 50 }, undefined],
  ['call', 96, { strike: 5, price: 100 }, undefined],
  ['call', 192, {}, undefined],
  ['call', null, { strike: 52 }, undefined],
])('a %s at %s with %j: %s', (type, premium, known, code) => {
  expect(premiumProblem(type, premium, known)?.code).toBe(code);
});
