import { expect, test } from 'vitest';

import { plausibleFixing, plausibleQuote } from './plausible';

const NOW = Date.parse('2025-03-14T23:59:59Z');
const sofr = (ratePct, effectiveDate = '2025-03-13') => ({ name: 'SOFR', ratePct, effectiveDate });

test.each([
  [sofr(-3), true],
  [sofr(-3.01), false],
  [sofr(0), true],
  [sofr(25), true],
  [sofr(25.01), false],
  [sofr(4.31, '2025-03-14'), true],
  [sofr(4.31, '2025-03-15'), false],
])('with nothing kept, %j is plausible: %s', (fixing, expected) => {
  expect(plausibleFixing(fixing, NOW)).toBe(expected);
});

test.each([
  [0.81, '2025-03-12', true],
  [7.81, '2025-03-12', true],
  [0.809, '2025-03-12', false],
  [7.82, '2025-03-12', false],
  [0, '2025-03-13', false],
  [0, '2025-02-11', false],
  [0, '2025-02-10', true],
])('%d on 13 March after 4.31 on %s is plausible: %s', (ratePct, keptDate, expected) => {
  expect(plausibleFixing(sofr(ratePct), NOW, sofr(4.31, keptDate))).toBe(expected);
});

test.each([
  [0.0001, '2025-03-14', true],
  [780_000, '2025-03-14', true],
  [1e300, '2025-03-14', false],
  [1e-9, '2025-03-14', false],
  [512.34, '2025-03-15', false],
])('a price of %d on %s is plausible: %s', (price, asOf, expected) => {
  expect(plausibleQuote({ symbol: 'X', price, asOf }, NOW)).toBe(expected);
});
