import { expect, test } from 'vitest';

import { strategyCalculator } from '@/logic/strategies/calculator';
import { sketchCurve } from '@/logic/strategies/sketch';
import { blankOf, solve, US } from '@/logic/testing/solving';

import { problemText } from '../problems';
import { shown, worked } from '../testing/shown';
import { strategyBreakdown } from './breakdown';
import { strategyReport } from './report';

// A strategy that is not in the catalog, to show that its one file would be enough.
const straddle = {
  id: 'short-straddle',
  legs: [
    { role: 'shortPut', sketch: [100, 6] },
    { role: 'shortCall', sketch: [100, 6] },
  ],
  capital: 'margin',
};

function sell(putStrike, callStrike) {
  const calculator = strategyCalculator(straddle);
  const [put, call] = blankOf(calculator).legs;
  const legs = [
    { ...put, strike: putStrike, premium: 3 },
    { ...call, strike: callStrike, premium: 3.5 },
  ];
  return solve(calculator, { legs, underlyingPrice: 101, margin: 2600, dte: 73 });
}

test('a straddle’s legs share their strike, and it has a report, a breakdown and an icon', () => {
  const answer = sell(100, 100);
  const report = strategyReport(straddle, { inputs: answer.inputs, answer }, US);
  expect(shown(report)).toEqual({
    netProfit: '$650.00',
    annualized: '125.00%',
    periodReturn: '25.00%',
    breakevens: '$93.50 and $106.50',
    maxProfit: '$650.00',
    maxLoss: 'Unlimited',
    credit: '$6.50',
  });
  expect(report.figures[2].label).toBe('Breakevens');
  expect(worked(strategyBreakdown(straddle, answer, US))['Breakeven, before fees'][1]).toBe(
    '$100.00 − $6.50 and $100.00 + $6.50',
  );
  expect(Math.max(...sketchCurve(straddle).profits)).toBe(12);
});

test('its call still cannot lie below its put', () => {
  expect(problemText(sell(100, 95).problems['legs.1.strike'], US)).toBe(
    'Cannot be below the short put’s strike, 100.',
  );
});
