import { expect, test } from 'vitest';

import { CALCULATOR_IDS, CALCULATORS } from '../records/calculators';
import { workedWheel } from '../testing/campaigns';
import { blankOf, GERMAN, type } from '../testing/solving';
import { toTyped } from './schemas';
import { snapshot } from './snapshot';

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

test('a snapshot shares what did not change, and nothing with the values that it copies', () => {
  const before = { rows: [{ text: 'a' }, { text: 'b' }] };
  const next = { rows: [{ text: 'a' }, { text: 'c' }] };
  const after = snapshot(before, next);
  expect(after).toEqual(next);
  expect(after.rows[0]).toBe(before.rows[0]);
  expect(after.rows[1]).not.toBe(next.rows[1]);
  expect(snapshot(before, structuredClone(before))).toBe(before);
  expect(snapshot(before, { rows: [{ text: 'a' }] }).rows).toHaveLength(1);
});
