import { expect, test } from 'vitest';

import { GERMAN, US } from '../testing/solving';
import { decimal, given, ratio } from './decimal';
import { createFormat } from './format';
import { separatorsFor } from './separators';

test('halves round up, also where a float lies just below the half', () => {
  expect([1.005, 2.675, 0.125, -1.005].map((value) => US.money(value))).toEqual([
    '$1.01',
    '$2.68',
    '$0.13',
    '−$1.01',
  ]);
  expect(US.percent(0.01005)).toBe('1.01%');
});

test('what rounds to zero has no sign', () => {
  for (const value of [-0, -0.00000001, decimal(0).negated()]) {
    expect([US.money(value), US.change(value), US.percent(value), US.basisPoints(value)]).toEqual([
      '$0.00',
      '$0.00',
      '0.00%',
      '0.0\u00a0bp',
    ]);
  }
});

test('a blank is a dash', () => {
  for (const write of [US.number, US.money, US.exact, US.change, US.percent, US.basisPoints])
    expect([write(null), write(undefined)]).toEqual(['—', '—']);
});

test('marks and the currency’s place follow the device', () => {
  expect(US.money(1_234_567.5)).toBe('$1,234,567.50');
  expect(createFormat(GERMAN.separators, '€').money(-1_234_567.5)).toBe('−1.234.567,50\u00a0€');
});

test('very large and very small values have no exponent', () => {
  expect([US.number(1e21), US.exact(1e-8)]).toEqual(['1,000,000,000,000,000,000,000', '$0.00000001']);
});

test('a zero divisor or a blank gives no figure', () => {
  expect([ratio(1, 0), ratio(0, 0), ratio(null, 2), given([1, null], (a, b) => a.plus(b))]).toEqual([
    null,
    null,
    null,
    null,
  ]);
});

test('where amounts are read in lakhs, they are shown in lakhs', () => {
  const india = createFormat(separatorsFor('.', ',', 'IN'));
  expect([india.money(12_345_678.5), india.number(100_000), india.number(99_999)]).toEqual([
    '$1,23,45,678.50',
    '1,00,000',
    '99,999',
  ]);
  expect(createFormat(separatorsFor('.', ',', 'GB')).number(100_000)).toBe('100,000');
});
