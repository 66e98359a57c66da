import { expect, test } from 'vitest';

import { sizingCalculator } from '@/logic/sizing/calculator';
import { solve, US } from '@/logic/testing/solving';

import { assignmentFigures, capitalSplit, sizingReport, stressRows } from './report';

const size = (more = {}) =>
  solve(sizingCalculator, { capital: 100_000, riskPct: 20, marginPerContract: 3000, ...more });

test('the split of capital, and the stress rows with their shortfalls in red', () => {
  const { result } = size();
  expect(capitalSplit(result, US).description).toBe(
    'Capital: Committed $18,000.00, Available $2,000.00, Reserve $80,000.00',
  );
  expect(stressRows(result, US).map((row) => [...row.map(({ text }) => text), row[2].tone])).toEqual([
    ['−25%', '8', '$0.00', undefined],
    ['+25%', '5', '$2,500.00', 'red'],
    ['+50%', '4', '$7,000.00', 'red'],
  ]);
});

test('notional and leverage wait for the strike', () => {
  const values = (strike) => assignmentFigures(size({ strike }), US).map(({ value }) => value);
  expect([values(null), values(250)]).toEqual([
    ['—', '—'],
    ['$150,000.00', '1.50×'],
  ]);
});

test('zero contracts comes with its reason', () => {
  expect(sizingReport(size({ riskPct: 2 }), US)).toMatchObject({
    headline: { value: '0' },
    remarks: [{ text: 'One contract needs $3,000.00 of margin, more than the $2,000.00 risk budget.' }],
  });
  expect(sizingReport(size(), US).remarks).toEqual([]);
});
