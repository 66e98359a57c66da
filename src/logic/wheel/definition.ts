import * as z from 'zod/mini';

import { define } from '../records/definition';
import { outputsOf, plain } from '../records/outputs';
import { wheelCalculator, type WheelResult } from './calculator';
import { isCycle, MAX_ENTRIES, type WheelInputs } from './inputs';
import { storedWheel, wheelFromFormat1 } from './stored';

const { figure, limit, list } = outputsOf<WheelInputs, WheelResult>();

export const wheelDefinition = define(wheelCalculator, {
  stored: storedWheel,
  fromFormat1: wheelFromFormat1,
  isComplete: ({ result }) => Boolean(result.breakeven ?? result.figures?.netProfit),
  livesOn: true,
  entryLimitPassed: ({ cycles }) => (cycles.length > MAX_ENTRIES ? MAX_ENTRIES : null),
  outputs: {
    /** The adjusted breakeven. Empty once the wheel is closed. */
    breakevens: list(z.optional(z.array(z.number())), ({ result: { breakeven, figures } }) =>
      breakeven ? [plain(breakeven)] : figures?.stage === 'closed' ? [] : undefined,
    ),
    netProfit: figure(({ result }) => result.figures?.netProfit),
    capital: figure(({ result }) => result.figures?.capital),
    periodReturn: figure(({ result }) => result.figures?.periodReturn),
    annualized: figure(({ result }) => result.figures?.annualized),
    allInBreakeven: figure(({ result }) => result.figures?.allInBreakeven),
    maxProfit: limit(({ result }) => result.figures?.maxProfit),
    maxLoss: limit(({ result }) => result.figures?.maxLoss),
    shares: figure(({ result }) => result.figures?.books.shares),
  },
  inputColumns: ['ticker', 'underlyingPrice', 'contracts', 'dte', 'fees', 'costBasis'],
  columns: {
    cycles: ({ inputs }) => inputs.cycles.filter(isCycle).length,
    breakeven: ({ outputs }) => outputs.breakevens?.[0],
  },
});
