import { expect, test } from 'vitest';

import { CALCULATORS } from '../records/calculators';
import { GERMAN, US } from '../testing/solving';
import { allowsNegative, readField, tidyField, withSignFlipped } from './fields';
import { ruleAt } from './limits';

const { box, roll, sizing, 'naked-put': put } = CALCULATORS;
const ruleOf = (path) => ruleAt({ ...box.limits, ...roll.limits, ...sizing.limits, ...put.limits }, path);
const read = (path, text) => readField(text, ruleOf(path), US.separators);

test.each([
  ['premium', '0', 0],
  ['premium', '', null],
  ['premium', '-1', { code: 'negative' }],
  ['legs.0.strike', '0', { code: 'zero' }],
  ['margin', '0', { code: 'zero' }],
  ['capital', '1,000,000,000,000', 1e12],
  ['capital', '1,000,000,000,000.01', { code: 'tooLarge', max: 1e12 }],
  ['contracts', '1,000,000', 1e6],
  ['contracts', '1,000,001', { code: 'tooLarge', max: 1e6 }],
  ['contracts', '1.5', { code: 'notWhole' }],
  ['contracts', '0', { code: 'zero' }],
  ['dte', '1', 1],
  ['dte', '1,095', 1095],
  ['dte', '0', { code: 'sameDay', max: 1095 }],
  ['dte', '1096', { code: 'outOfRange', min: 1, max: 1095 }],
  ['dte', '30.5', { code: 'notWhole' }],
  ['origDaysHeld', '0', 0],
  ['riskPct', '0.1', 0.1],
  ['riskPct', '100%', 100],
  ['riskPct', '0.09', { code: 'outOfRange', min: 0.1, max: 100 }],
  ['riskPct', '100.1', { code: 'outOfRange', min: 0.1, max: 100 }],
  ['manualRefRate', '−0.549', -0.549],
  ['targetRate', '-1%', -1],
  ['fees', 'abc', { code: 'notANumber' }],
])('%s reads “%s” as %j', (path, text, value) => {
  expect(read(path, text)).toEqual(value);
});

test('only rates offer a minus, which flips back and forth', () => {
  const paths = ['targetRate', 'targetBps', 'manualRefRate', 'premium', 'riskPct', 'origDaysHeld'];
  expect(paths.filter((path) => allowsNegative(ruleOf(path)))).toEqual(paths.slice(0, 3));
  expect(['0.5', '−0.5', '-0.5', '+2', ''].map(withSignFlipped)).toEqual(['−0.5', '0.5', '0.5', '−2', '−']);
});

test.each([
  ['premium', '1,5', '1.50', '1,50'],
  ['premium', '0.125', '0.125', '0,125'],
  ['capital', '95,000', '95,000', '95'],
  ['capital', '95.000', '95', '95.000'],
  ['premium', '.', '', ''],
  ['premium', '1.2.3', '1.2.3', '1.2.3'],
  ['capital', '12345678901234567891', '12345678901234567891', '12345678901234567891'],
])('leaving %s with “%s” shows “%s” in en-US and “%s” in de-DE', (path, text, ...shown) => {
  expect([US, GERMAN].map((format) => tidyField(text, ruleOf(path), format.separators, format))).toEqual(
    shown,
  );
});
