import * as z from 'zod/mini';

import { boxShape } from '../box/inputs';
import { storedNumber } from '../forms/schemas';
import { rollCalculator } from '../roll/calculator';
import { sizingCalculator } from '../sizing/calculator';
import { STRATEGIES } from '../strategies/catalog';
import { strategyShape } from '../strategies/inputs';
import { wheelShape } from '../wheel/inputs';

/** A figure that the inputs did not give is left out. Rates and returns are fractions. */
const figure = z.optional(z.number());
const figures = <Name extends string>(...names: Name[]) =>
  Object.fromEntries(names.map((name) => [name, figure])) as Record<Name, typeof figure>;

/** Null means unlimited. */
const limit = z.optional(z.nullable(z.number()));

const strategyOutputs = {
  ...figures('netProfit', 'capital', 'periodReturn', 'annualized'),
  breakevens: z.optional(z.array(z.number())),
  maxProfit: limit,
  maxLoss: limit,
};

/** In UTC and of one length, however a tool has rewritten it, so that moments sort as text. */
export const moment = z.pipe(
  z.iso.datetime({ offset: true }),
  z.transform((text) => new Date(text).toISOString()),
);

const identity = {
  id: z.string().check(z.minLength(1)),
  title: z.string(),
  createdAt: moment,
  updatedAt: moment,
};

export const calculationSchema = z.union([
  z.object({
    ...identity,
    kind: z.literal('strategy'),
    strategy: z.enum(STRATEGIES.map((strategy) => strategy.id)),
    inputs: strategyShape(storedNumber),
    outputs: z.object(strategyOutputs),
  }),
  z.object({
    ...identity,
    kind: z.literal('strategy'),
    strategy: z.literal('wheel'),
    inputs: wheelShape(storedNumber),
    /** `breakevens` holds the adjusted breakeven, and is empty once the wheel is closed. */
    outputs: z.object({ ...strategyOutputs, ...figures('allInBreakeven', 'shares') }),
  }),
  z.object({
    ...identity,
    kind: z.literal('roll'),
    strategy: z.null(),
    inputs: rollCalculator.shape(storedNumber),
    outputs: z.object({
      ...figures('netCredit', 'origDaily', 'newDaily', 'origAnnual', 'newAnnual'),
      verdict: z.optional(z.enum(['roll', 'hold'])),
    }),
  }),
  z.object({
    ...identity,
    kind: z.literal('box'),
    strategy: z.null(),
    inputs: boxShape(storedNumber),
    outputs: z.object({
      rate: z.number(),
      /** For one box, in the index's currency. */
      premium: z.number(),
      rateAfterFees: z.number(),
      refName: z.enum(['SOFR', 'ESTR']),
      /** As published or typed. A typed one has no date. */
      refRate: z.nullable(z.number()),
      refDate: z.nullable(z.iso.date()),
      spreadBps: z.nullable(z.number()),
    }),
  }),
  z.object({
    ...identity,
    kind: z.literal('sizing'),
    strategy: z.null(),
    inputs: sizingCalculator.shape(storedNumber),
    outputs: z.object({
      ...figures('maxContracts', 'committed', 'available', 'reserve', 'notional', 'leverage'),
      stress: z.array(z.object({ shock: z.number(), ...figures('margin', 'contractsAllowed', 'shortfall') })),
    }),
  }),
]);

export type Calculation = z.output<typeof calculationSchema>;

type Without<Each, Key extends PropertyKey> = Each extends unknown ? Omit<Each, Key> : never;

/** What a calculator hands over to be saved. */
export type Content = Without<Calculation, keyof typeof identity>;

/** Names a calculator, its draft and its route. */
export type CalculatorId = NonNullable<Calculation['strategy']> | Exclude<Calculation['kind'], 'strategy'>;

export const calculatorIdOf = (content: Content): CalculatorId =>
  content.kind === 'strategy' ? content.strategy : content.kind;
