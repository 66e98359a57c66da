import * as z from 'zod/mini';

import { monthlyIncome, savedIncome } from '../myWheels/monthlyIncome';
import { define } from '../records/definition';
import { outputsOf, plain } from '../records/outputs';
import { stageOf, STAGES } from './books';
import { hasStarted, wheelCalculator, type WheelResult } from './calculator';
import { wheelFromFormat1 } from './format1';
import { isCycle, MAX_ENTRIES, type WheelInputs } from './inputs';
import { storedWheel } from './stored';

const { figure, limit, list } = outputsOf<WheelInputs, WheelResult>();

const savedOption = z.object({
  index: z.number(),
  outcome: z.number(),
  type: z.enum(['put', 'call']),
  bought: z.boolean(),
  strike: z.nullable(z.number()),
  contracts: z.number(),
  expiry: z.nullable(z.iso.date()),
});

/** Why a wheel has no net profit: something that cannot be modelled, an unknown share cost, or another blank. */
function withheld({ figures, needs, books }: WheelResult) {
  if (figures?.netProfit) return undefined;
  if ([...needs.values()].includes('unmodelled')) return 'unmodelled';
  return books.shareCost && books.shareGains ? 'blank' : 'shareCost';
}

export const wheelDefinition = define(wheelCalculator, {
  stored: storedWheel,
  fromFormat1: wheelFromFormat1,
  solvesFormat1: true,
  isComplete: ({ inputs }) => hasStarted(inputs),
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
    total: figure(({ result }) => result.figures?.total),
    totalReturn: figure(({ result }) => result.figures?.totalReturn),
    realized: figure(({ result }) => result.figures?.realized),

    // What lists of wheels show without playing each one. None of these has a column.
    price: list(z.optional(z.number()), ({ result }) => result.price ?? undefined),
    stage: list(z.optional(z.enum(STAGES)), ({ result }) => stageOf(result.books)),
    open: list(z.optional(z.array(savedOption)), ({ result }) =>
      result.open.map((option) => savedOption.parse(option)),
    ),
    income: list(savedIncome, ({ result }) => monthlyIncome(result)),
    withheld: list(z.optional(z.enum(['unmodelled', 'shareCost', 'blank'])), ({ result }) =>
      withheld(result),
    ),
  },
  inputColumns: ['ticker', 'underlyingPrice', 'contracts', 'dte', 'fees', 'costBasis'],
  columns: {
    cycles: ({ inputs }) => inputs.cycles.filter(isCycle).length,
    breakeven: ({ outputs }) => outputs.breakevens?.[0],
  },
});
