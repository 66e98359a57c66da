import * as fc from 'fast-check';
import { test } from 'vitest';

import { rollCalculator } from '@/logic/roll/calculator';
import { sizingCalculator } from '@/logic/sizing/calculator';
import { STRATEGIES } from '@/logic/strategies/catalog';
import { STRATEGY_LIMITS } from '@/logic/strategies/inputs';
import { solve, trade, US } from '@/logic/testing/solving';

import { rollBreakdown } from './roll/breakdown';
import { rollPosition } from './roll/position';
import { rollReport, rollTrade } from './roll/report';
import { sizingBreakdown } from './sizing/breakdown';
import { assignmentFigures, capitalSplit, sizingReport, stressRows } from './sizing/report';
import { strategyBreakdown } from './strategies/breakdown';
import { strategyReport, strategyTrade } from './strategies/report';
import { anyFields, anyValue, chartOf, expectSound, oneOf } from './testing/anyInput';

const feeUnit = oneOf('total', 'perContract');

test.each(STRATEGIES)('$id', (strategy) => {
  const [leg] = STRATEGY_LIMITS.legs;
  const legs = fc
    .array(fc.tuple(anyValue(leg.strike), anyValue(leg.premium)), { minLength: 4, maxLength: 4 })
    .map((all) => all.slice(0, strategy.legs.length).sort(([a], [b]) => a - b))
    // Half of the time the bought legs are free, since few random premiums make a credit.
    .chain((all) =>
      oneOf(
        all,
        all.map(([strike, premium], at) => [strike, strategy.legs[at].role.startsWith('long') ? 0 : premium]),
      ),
    );
  const solutions = fc
    .tuple(legs, anyFields(STRATEGY_LIMITS, { feeUnit }))
    .map((given) => trade(strategy.id, ...given));
  expectSound(
    solutions,
    (answer) => [
      strategyReport(strategy, { inputs: answer.inputs, answer }, US),
      strategyBreakdown(strategy, answer, US),
      strategyTrade(strategy, answer, US),
      chartOf(answer.result.risk),
    ],
    300,
  );
});

const anyInputs = (calculator, choices) =>
  anyFields(calculator.limits, choices).map((given) => solve(calculator, given));

test('roll', () => {
  expectSound(anyInputs(rollCalculator, { feeUnit, type: oneOf('put', 'call') }), (answer) =>
    [rollReport, rollPosition, rollTrade, rollBreakdown].map((words) => words(answer, US)),
  );
});

test('sizing', () => {
  expectSound(anyInputs(sizingCalculator), (answer) => [
    [sizingReport, sizingBreakdown, assignmentFigures].map((words) => words(answer, US)),
    [capitalSplit, stressRows].map((words) => words(answer.result, US)),
  ]);
});
