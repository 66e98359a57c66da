import * as fc from 'fast-check';
import { expect } from 'vitest';

import { riskCurve } from '@/logic/payoff/curve';
import { plain, SEEDED, US } from '@/logic/testing/solving';

import { riskDescription } from '../charts';
import { problemText } from '../problems';

const EXTREMES = [
  -2500, -99, -0.00000001, 0, 0.00000001, 0.004, 0.1, 1, 2, 30, 95, 100, 1095, 2500, 1e6, 1e12,
];

/** A blank, or a value that the field accepts, its limits among them. */
export function anyValue({ min, max, whole }) {
  const least = { any: 0, positive: Number.MIN_VALUE }[min] ?? min;
  const accepted = EXTREMES.filter((value) => value >= least && value <= max && !(whole && value % 1));
  return fc.option(fc.constantFrom(...accepted), { freq: 8 });
}

/** Any values for the typed numbers of `limits`, with `more` arbitraries beside or in place of them. */
export function anyFields(limits, more = {}) {
  const rules = Object.entries(limits).filter(([, rule]) => !Array.isArray(rule));
  return fc.record({ ...Object.fromEntries(rules.map(([name, rule]) => [name, anyValue(rule)])), ...more });
}

export const oneOf = fc.constantFrom;

const leaves = (value) =>
  typeof value === 'object' && value ? Object.values(value).flatMap(leaves) : [value];

export const chartOf = (risk) => risk && [riskCurve(risk), riskDescription(risk, riskCurve(risk), US)];

const BROKEN = /NaN|Infinity|undefined|\bnull\b|\de[+-]\d|−\$?0(\.0+)?(?![.\d])/;
const isBroken = (leaf) => (typeof leaf === 'number' ? !Number.isFinite(leaf) : BROKEN.test(leaf ?? ''));

/** Every input gives either messages, or finite results that can be put into words. */
export function expectSound(solutions, wordsFor, numRuns = 400) {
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
