import * as fc from 'fast-check';

import { outcome, workedWheel } from '../../testing/campaigns';
import { BOXES, ROLL, solve, box as solveBox, trade } from '../../testing/solving';
import type { Calculation, Content } from '../calculation';
import { CALCULATORS } from '../calculators';
import { contentOf } from '../content';

// Records made by the real calculators, for tests and benchmarks.

/** Legs are [strike, premium], in rising strike order. */
export const strategy = (id, legs: number[][], changes = {}): Content =>
  contentOf(id, trade(id, legs, { underlyingPrice: 100, dte: 30, ...changes }));

/** Adjusted breakeven (9,600 − 1,240 + 520) ÷ 200 = 44.40; all-in, with 7.80 of fees and 80 of dividends, 44.04. */
export const detailedWheel = (): Content =>
  contentOf('wheel', workedWheel([outcome('open', { date: '2026-07-02' })], { ticker: 'KO' }));

export const ROLL_INPUTS = ROLL;

export const roll = (changes = {}): Content =>
  contentOf('roll', solve(CALCULATORS.roll, { ...ROLL, ...changes }));

export const box = (changes = {}): Content => contentOf('box', solveBox({ ...BOXES.year, ...changes }));

export const sizing = (changes = {}): Content =>
  contentOf(
    'sizing',
    solve(CALCULATORS.sizing, {
      capital: 100_000,
      riskPct: 20,
      marginPerContract: 3000,
      strike: 50,
      ...changes,
    }),
  );

/** One or more of every calculator. */
export const everyKind = (): Record<string, Content> => ({
  coveredCall: strategy('covered-call', [[105, 2]], { ticker: 'SPY' }),
  cashSecuredPut: strategy('cash-secured-put', [[95, 1.5]], { fees: 0.65 }),
  nakedPut: strategy('naked-put', [[90, 1]], { margin: 1500 }),
  nakedCall: strategy('naked-call', [[110, 1]], { margin: 1500 }),
  bullPutSpread: strategy(
    'bull-put-spread',
    [
      [90, 0.5],
      [95, 1.5],
    ],
    { contracts: 2 },
  ),
  bearCallSpread: strategy('bear-call-spread', [
    [105, 1.5],
    [110, 0.5],
  ]),
  ironCondor: strategy('iron-condor', [
    [90, 0.5],
    [95, 1.5],
    [105, 1.5],
    [110, 0.5],
  ]),
  wheel: detailedWheel(),
  roll: roll(),
  loan: box(),
  deposit: box(BOXES.lend),
  inverse: box({ mode: 'inverse', premium: null, targetRate: 5 }),
  sizing: sizing(),
});

/** A higher number is a newer record. */
export function recordOf(content: Content, number: number, changes = {}): Calculation {
  const at = new Date(Date.UTC(2026, 5, 1, 12, number)).toISOString();
  const id = `00000000-0000-4000-8000-${String(number).padStart(12, '0')}`;
  const versions = { version: `first-${number}`, supersedes: [] };
  return {
    id,
    title: `Trade ${number}`,
    named: true,
    createdAt: at,
    updatedAt: at,
    ...versions,
    ...content,
    ...changes,
  };
}

export function manyRecords(count: number, seed: number): Calculation[] {
  const contents = fc.sample(fc.constantFrom(...Object.values(everyKind())), { numRuns: count, seed });
  return contents.map((content, number) => recordOf(content, number));
}

let made = 0;

/** What a merge needs, with ids that count up. */
export const COPYING = {
  newId: () => `00000000-0000-4000-9000-${String((made += 1)).padStart(12, '0')}`,
  titleOfCopy: (title) => title,
};
