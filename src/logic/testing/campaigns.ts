import { wheelCalculator } from '../wheel/calculator';
import { blankEntry, blankOutcome } from '../wheel/inputs';
import { solve } from './solving';

export const outcome = (kind, more = {}) => ({ ...blankOutcome(kind, null), ...more });

export const entry = (type, more = {}) => ({ ...blankEntry(0, type, null), ...more });

/** `ends` is an outcome's kind, or a list of outcomes. The date of an open one is the option's expiry. */
const option =
  (type) =>
  (strike, premium, ends = [], more = {}) => {
    const given = typeof ends === 'string' ? [outcome(ends)] : ends;
    const expiry = given.find(({ kind }) => kind === 'open')?.date ?? null;
    const outcomes = given.map((each) => (each.kind === 'open' ? { ...each, date: null } : each));
    return entry(type, { strike, premium, outcomes, expiry, ...more });
  };

export const put = option('put');
export const call = option('call');
export const boughtPut = option('boughtPut');
export const boughtCall = option('boughtCall');
export const split = (splitFrom, splitTo, more = {}) => entry('split', { splitFrom, splitTo, ...more });

/** Solves a wheel. Its entries get the keys 1, 2, 3 and so on. */
export const wheel = (entries, inputs = {}) =>
  solve(wheelCalculator, { ...inputs, cycles: entries.map((each, at) => ({ ...each, key: at + 1 })) });

const boughtBack = (buyback, date) => [outcome('boughtBack', { buyback, date, fees: 1.3 })];

/** The worked example of docs/wheel.md. `ends` are the outcomes of its last call. */
export const workedWheel = (ends = 'open', inputs = {}) =>
  wheel(
    [
      put(50, 1.5, boughtBack(2.4, '2026-02-13'), { date: '2026-01-05', fees: 1.3 }),
      put(48, 2.7, [outcome('assigned', { date: '2026-03-20' })], { date: '2026-02-13', fees: 1.3 }),
      call(49, 0.9, boughtBack(0.2, '2026-04-08'), { date: '2026-03-23', fees: 1.3 }),
      entry('dividend', { price: 0.4, date: '2026-05-08' }),
      call(49, 1.1, ends, { date: '2026-05-18', fees: 1.3 }),
    ],
    { contracts: 2, ...inputs },
  );

export const CALLED_AWAY = [outcome('assigned', { date: '2026-07-02' })];
