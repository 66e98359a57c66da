import * as fc from 'fast-check';

import { boxCalculator } from '../../box/calculator';
import type { Calculation, Content } from '../calculation';
import { CALCULATORS } from '../calculators';
import { boxContent, rollContent, sizingContent, strategyContent, wheelContent } from '../content';

// Records made by the real calculators, for tests and benchmarks.

function answer(calculator, changes) {
  const inputs = { ...calculator.blank({ defaultFees: 0, defaultContracts: 1 }), ...changes };
  const { result, problems } = calculator.solve(inputs);
  if (!result) throw new Error(JSON.stringify(problems));
  return { inputs, result };
}

/** Legs are [strike, premium], in rising strike order. */
export function strategy(id, legs: number[][], changes = {}): Content {
  const blank = answer(CALCULATORS[id], {}).inputs;
  const filled = blank.legs.map((leg, at) => ({ ...leg, strike: legs[at][0], premium: legs[at][1] }));
  return strategyContent(
    id,
    answer(CALCULATORS[id], { legs: filled, underlyingPrice: 100, dte: 30, ...changes }),
  );
}

const entry = (key, type, date, changes, outcome?) => ({
  ...{ key, type, date, premium: null, strike: null, contracts: null, price: null, shares: null, fees: null },
  ...changes,
  outcomes: outcome
    ? [{ date: null, after: null, lot: null, contracts: null, buyback: null, fees: null, ...outcome }]
    : [],
});

/** Adjusted breakeven (9,600 − 1,240 + 520) ÷ 200 = 44.40; all-in, with 7.80 of fees and 80 of dividends, 44.04. */
export function detailedWheel(): Content {
  const sold = (strike, premium) => ({ strike, premium, fees: 1.3 });
  const boughtBack = (date, buyback) => ({ kind: 'boughtBack', date, buyback, fees: 1.3 });
  const cycles = [
    entry(1, 'put', '2026-01-05', sold(50, 1.5), boughtBack('2026-02-13', 2.4)),
    entry(2, 'put', '2026-02-13', sold(48, 2.7), { kind: 'assigned', date: '2026-03-20' }),
    entry(3, 'call', '2026-03-23', sold(49, 0.9), boughtBack('2026-04-08', 0.2)),
    entry(4, 'dividend', '2026-05-08', { price: 0.4 }),
    entry(5, 'call', '2026-05-18', sold(49, 1.1), { kind: 'open', date: '2026-07-02' }),
  ];
  return wheelContent(answer(CALCULATORS.wheel, { ticker: 'KO', contracts: 2, cycles }));
}

export const ROLL_INPUTS = {
  origPremium: 2,
  origDaysTotal: 30,
  buyback: 1,
  newPremium: 3,
  newDte: 30,
  margin: 1000,
};

export const roll = (changes = {}): Content =>
  rollContent(answer(CALCULATORS.roll, { ...ROLL_INPUTS, ...changes }));

const RATES = {
  SOFR: { name: 'SOFR', ratePct: 4.31, effectiveDate: '2025-03-13' },
  ESTR: { name: 'ESTR', ratePct: 1.93, effectiveDate: '2025-03-13' },
} as const;

export const box = (changes = {}): Content =>
  boxContent(
    answer(boxCalculator(RATES), { lowK: 4000, highK: 5000, dte: 365, premium: 95_000, ...changes }),
  );

export const sizing = (changes = {}): Content =>
  sizingContent(
    answer(CALCULATORS.sizing, {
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
  deposit: box({ index: 'DAX', mode: 'debit', lowK: 20_000, highK: 21_000, dte: 182, premium: 4950 }),
  inverse: box({ mode: 'inverse', premium: null, targetRate: 5 }),
  sizing: sizing(),
});

/** A higher number is a newer record. */
export function recordOf(content: Content, number: number, changes = {}): Calculation {
  const at = new Date(Date.UTC(2026, 5, 1, 12, number)).toISOString();
  const id = `00000000-0000-4000-8000-${String(number).padStart(12, '0')}`;
  return { id, title: `Trade ${number}`, createdAt: at, updatedAt: at, ...content, ...changes };
}

export function manyRecords(count: number, seed: number): Calculation[] {
  const contents = fc.sample(fc.constantFrom(...Object.values(everyKind())), { numRuns: count, seed });
  return contents.map((content, number) => recordOf(content, number));
}
