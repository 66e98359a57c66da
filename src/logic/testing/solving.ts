import { BigNumber } from 'bignumber.js';

import { boxCalculator } from '../box/calculator';
import { evaluate, toTyped } from '../forms/typed';
import { createFormat } from '../numbers/format';
import { FIRST_PREFERENCES } from '../preferences';
import { strategyCalculator } from '../strategies/calculator';
import { findStrategy } from '../strategies/catalog';

export const US = createFormat({ decimal: '.', group: ',' });
export const GERMAN = createFormat({ decimal: ',', group: '.' });
export const SEEDED = { seed: 7, numRuns: 300 };

export const blankOf = (calculator) => calculator.blank(FIRST_PREFERENCES);

/** The inputs with their `result` or their `problems`. Fields that are not given are as on a fresh install. */
export function solve(calculator, given = {}) {
  const inputs = { ...blankOf(calculator), ...given };
  return { inputs, ...calculator.solve(inputs) };
}

/** As `solve`, from text typed into the form. */
export function type(calculator, typed, format = US) {
  const values = { ...toTyped(calculator, blankOf(calculator), format), ...typed };
  const { answer, problems } = evaluate(calculator, values, format.separators);
  return answer ?? { problems };
}

/** A copy with every decimal as a number, to compare with `toEqual`. */
export function plain(value) {
  if (BigNumber.isBigNumber(value)) return value.toNumber() + 0;
  if (Array.isArray(value) || value instanceof Map) return [...value].map(plain);
  if (typeof value !== 'object' || value === null) return value;
  return Object.fromEntries(Object.entries(value).map(([key, each]) => [key, plain(each)]));
}

/** `legs` are [strike, premium], in rising strike order. */
export function trade(id, legs, more = {}) {
  const strategy = findStrategy(id);
  const calculator = strategyCalculator(strategy);
  const filled = blankOf(calculator).legs.map((leg, at) => {
    const [strike = null, premium = null] = legs[at] ?? [];
    return { ...leg, strike, premium };
  });
  return { strategy, ...solve(calculator, { legs: filled, ...more }) };
}

export const condor = (strikes, credit, more = {}) =>
  trade(
    'iron-condor',
    strikes.map((strike, at) => [strike, [0, credit, 0, 0][at]]),
    more,
  );

export const fixing = (name, ratePct, effectiveDate = '2025-03-13') => ({ name, ratePct, effectiveDate });

export const RATES = { SOFR: fixing('SOFR', 4.31), ESTR: fixing('ESTR', 1.93) };

export const box = (inputs, rates = RATES) => solve(boxCalculator(rates), inputs);

export const BOXES = {
  year: { lowK: 4000, highK: 5000, dte: 365, premium: 95_000 },
  borrow: { lowK: 5000, highK: 6000, dte: 547, premium: 937, premiumUnit: 'points' },
  lend: { index: 'DAX', mode: 'debit', lowK: 20_000, highK: 21_000, dte: 182, premium: 4950 },
  inverse: { mode: 'inverse', lowK: 5000, highK: 6000, dte: 547, targetRate: 4.5 },
};

/** Original 2.00 over 30 days, bought back at 1.00, and 3.00 for 30 more. */
export const ROLL = {
  origPremium: 2,
  origDaysTotal: 30,
  buyback: 1,
  newPremium: 3,
  newDte: 30,
  margin: 1000,
};
