import * as fc from 'fast-check';
import { test } from 'vitest';

import { rollCalculator } from '@/logic/roll/calculator';
import { sizingCalculator } from '@/logic/sizing/calculator';
import { STRATEGIES } from '@/logic/strategies/catalog';
import { STRATEGY_LIMITS } from '@/logic/strategies/inputs';
import { solve, trade, US } from '@/logic/testing/solving';

import { rollBreakdown, rollContext, rollReport } from './roll';
import { assignmentFigures, capitalSplit, sizingBreakdown, sizingReport, stressRows } from './sizing';
import { strategyBreakdown, strategyReport, strategyTrade } from './strategies';
import { anyFields, anyValue, chartOf, expectSound } from './testing/anyInput';

test.each(STRATEGIES)('$id', (strategy) => {
  const [leg] = STRATEGY_LIMITS.legs;
  const legs = fc
    .array(fc.tuple(anyValue(leg.strike), anyValue(leg.premium)), { minLength: 4, maxLength: 4 })
    .map((all) => all.slice(0, strategy.legs.length).sort(([a], [b]) => a - b));
  const solutions = fc.tuple(legs, anyFields(STRATEGY_LIMITS)).map((given) => trade(strategy.id, ...given));
  expectSound(
    solutions,
    (answer) => [
      strategyReport(strategy, answer, US),
      strategyBreakdown(strategy, answer, US),
      strategyTrade(strategy, answer.inputs, US),
      chartOf(answer.result.risk),
    ],
    200,
  );
});

const anyInputs = (calculator) => anyFields(calculator.limits).map((given) => solve(calculator, given));

test('roll', () => {
  expectSound(anyInputs(rollCalculator), (answer) =>
    [rollReport, rollContext, rollBreakdown].map((words) => words(answer, US)),
  );
});

test('sizing', () => {
  expectSound(anyInputs(sizingCalculator), (answer) => [
    [sizingReport, sizingBreakdown].map((words) => words(answer, US)),
    [capitalSplit, assignmentFigures, stressRows].map((words) => words(answer.result, US)),
  ]);
});
