import * as fc from 'fast-check';
import { expect, test } from 'vitest';

import { boxCalculator } from '@/logic/box/calculator';
import { INDEX_NAMES } from '@/logic/box/indices';
import { riskCurve } from '@/logic/payoff/curve';
import { CALCULATORS } from '@/logic/records/calculators';
import { rollCalculator } from '@/logic/roll/calculator';
import { sizingCalculator } from '@/logic/sizing/calculator';
import { STRATEGIES } from '@/logic/strategies/catalog';
import { entry, outcome, wheel } from '@/logic/testing/campaigns';
import { blankOf, box, plain, SEEDED, solve, trade, US } from '@/logic/testing/solving';

import { boxBreakdown } from './box/breakdown';
import { amountLine, ladderRows, orderWords } from './box/order';
import { boxReport, boxTrade } from './box/report';
import { riskDescription } from './charts';
import { problemText } from './problems';
import { rollBreakdown, rollContext, rollReport } from './roll';
import { assignmentFigures, capitalSplit, sizingBreakdown, sizingReport, stressRows } from './sizing';
import { strategyBreakdown, strategyReport, strategyTrade } from './strategies';
import { wheelBreakdown } from './wheel/breakdown';
import { planLines } from './wheel/plan';
import { wheelReport, wheelTrade } from './wheel/report';
import { breakevenSteps } from './wheel/steps';

const LIMITS = Object.values(CALCULATORS).flatMap(({ limits }) => [
  limits,
  ...(limits.legs ?? []),
  ...(limits.cycles ?? []),
  ...(limits.cycles?.[0].outcomes ?? []),
]);
const ruleOf = (name) => LIMITS.findLast((limits) => limits[name])?.[name];

const EXTREMES = [
  -2500, -99, -0.00000001, 0, 0.00000001, 0.004, 0.1, 1, 2, 30, 95, 100, 1095, 2500, 1e6, 1e12,
];

/** A blank, or a value that the field accepts, its limits among them. */
function anyValue(name) {
  const { min, max, whole } = ruleOf(name);
  const least = { any: 0, positive: Number.MIN_VALUE }[min] ?? min;
  const accepted = EXTREMES.filter((value) => value >= least && value <= max && !(whole && value % 1));
  return fc.option(fc.constantFrom(...accepted), { freq: 8 });
}

const fields = (names, more = {}) =>
  fc.record({ ...Object.fromEntries(names.map((name) => [name, anyValue(name)])), ...more });
const oneOf = fc.constantFrom;
const leaves = (value) =>
  typeof value === 'object' && value ? Object.values(value).flatMap(leaves) : [value];
const chartOf = (risk) => risk && [riskCurve(risk), riskDescription(risk, riskCurve(risk), US)];

const BROKEN = /NaN|Infinity|undefined|\bnull\b|\de[+-]\d|−\$?0(\.0+)?(?![.\d])/;
const isBroken = (leaf) => (typeof leaf === 'number' ? !Number.isFinite(leaf) : BROKEN.test(leaf ?? ''));

/** Every input gives either messages, or finite results that can be put into words. */
function expectSound(solutions, wordsFor, numRuns = 400) {
  let answered = 0;
  const check = (solved) => {
    const output = solved.result
      ? [plain(solved.result), wordsFor(solved)]
      : Object.values(solved.problems).map((problem) => problemText(problem, US));
    answered += solved.result ? 1 : 0;
    expect(leaves(output).filter(isBroken)).toEqual([]);
  };
  fc.assert(fc.property(solutions, check), { ...SEEDED, numRuns });
  expect(answered).toBeGreaterThan(numRuns / 10);
}

test.each(STRATEGIES)('$id', (strategy) => {
  const legs = fc
    .array(fc.tuple(anyValue('strike'), anyValue('premium')), { minLength: 4, maxLength: 4 })
    .map((all) => all.slice(0, strategy.legs.length).sort(([a], [b]) => a - b));
  const solutions = fc
    .tuple(legs, fields(['underlyingPrice', 'contracts', 'dte', 'fees', 'margin']))
    .map((given) => trade(strategy.id, ...given));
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

const anyInputs = (calculator) =>
  fields(Object.keys(blankOf(calculator))).map((given) => solve(calculator, given));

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

test('box', () => {
  const blank = blankOf(boxCalculator({}));
  const numbers = Object.keys(blank).filter((name) => ruleOf(name));
  const choices = {
    index: oneOf(...INDEX_NAMES),
    mode: oneOf('credit', 'debit', 'inverse'),
    premiumUnit: oneOf('currency', 'points'),
    side: oneOf('borrow', 'lend'),
    targetKind: oneOf('rate', 'spread'),
    manualRefKind: oneOf('overnight', 'annual'),
  };
  const wordsFor = (answer) => {
    const { inputs, result } = answer;
    const { order } = result;
    return [
      boxReport({ mode: inputs.mode, hasReference: true, stale: false }, answer, US),
      [boxBreakdown, boxTrade].map((words) => words(answer, US)),
      order && [ladderRows(order, US), orderWords(inputs, order, null, US)],
      order?.forAmount && amountLine(inputs, order.forAmount, US),
    ];
  };
  expectSound(
    fields(numbers, choices).map((given) => box(given)),
    wordsFor,
    2000,
  );
});

test('wheel', () => {
  const outcomes = fields(['buyback', 'fees'], {
    kind: oneOf('open', 'expired', 'boughtBack', 'assigned'),
    contracts: oneOf(null, 1),
    lot: oneOf('same', 'more'),
    after: oneOf(null, 2, 4),
  }).map((given) => outcome(given.kind, given));
  const entries = fields(['premium', 'strike', 'contracts', 'price', 'shares', 'fees'], {
    type: oneOf('put', 'call', 'dividend', 'purchase', 'sale'),
    date: oneOf(null, null, '2026-01-05'),
    outcomes: fc.array(outcomes, { maxLength: 2 }),
  }).map((given) => entry(given.type, given));
  const inputs = fields(
    ['costBasis', 'underlyingPrice', 'contracts', 'dte', 'fees', 'nextStrike', 'nextPremium'],
    {
      basisKind: oneOf('paid', 'broker'),
    },
  );
  expectSound(
    fc.tuple(fc.array(entries, { maxLength: 4 }), inputs).map((given) => wheel(...given)),
    (answer) => [
      [wheelReport, wheelBreakdown, wheelTrade, breakevenSteps].map((words) => words(answer, US)),
      planLines(answer.result.figures?.plan ?? {}, US),
      chartOf(answer.result.figures?.risk),
    ],
    600,
  );
});
