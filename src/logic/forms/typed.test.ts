import { expect, test } from 'vitest';

import { CALCULATOR_IDS, CALCULATORS } from '../records/calculators';
import { workedWheel } from '../testing/campaigns';
import { blankOf, GERMAN, type } from '../testing/solving';
import { ruleAt } from './limits';
import { toTyped } from './typed';

const { roll, sizing, wheel } = CALCULATORS;

test.each(CALCULATOR_IDS)('an untouched %s form has no error', (id) => {
  expect(type(CALCULATORS[id], {})).toMatchObject({ inputs: blankOf(CALCULATORS[id]), result: {} });
});

test('every invalid field gets its message, and there is no result, even one that does not need them', () => {
  const typed = { capital: '100000', riskPct: '20', marginPerContract: '3000', strike: 'x', multiplier: '0' };
  expect(type(sizing, typed)).toEqual({
    problems: { strike: { code: 'notANumber' }, multiplier: { code: 'zero' } },
  });
});

test('a calculator’s own check lands on its field', () => {
  expect(type(roll, { origDaysTotal: '30', origDaysHeld: '31' })).toEqual({
    problems: { origDaysHeld: { code: 'heldTooLong' } },
  });
});

test('a form is read with the device’s marks', () => {
  const { result } = type(sizing, { capital: '100.000', riskPct: '8,7', marginPerContract: '2.900' }, GERMAN);
  expect(result.maxContracts.toNumber()).toBe(3);
});

test('saved inputs come back from the form unchanged', () => {
  const { inputs } = workedWheel();
  const typed = toTyped(wheel, inputs, GERMAN);
  expect(typed.cycles[0]).toMatchObject({ strike: '50', premium: '1,50', contracts: '' });
  expect(type(wheel, typed, GERMAN).inputs).toEqual(inputs);
});

test('an error between two fields shows while a third cannot be read', () => {
  expect(type(roll, { origDaysTotal: '30', origDaysHeld: '31', margin: 'x' }).problems).toMatchObject({
    margin: { code: 'notANumber' },
    origDaysHeld: { code: 'heldTooLong' },
  });
});

test('fields of one name have their own limits', () => {
  const limits = { fees: { max: 1 }, rows: [{ fees: { max: 2 }, parts: [{ fees: { max: 3 } }] }] };
  expect(['fees', 'rows.12.fees', 'rows.0.parts.1.fees'].map((path) => ruleAt(limits, path).max)).toEqual([
    1, 2, 3,
  ]);
});
