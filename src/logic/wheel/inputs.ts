import * as z from 'zod/mini';

import { numberFields, startingTrade, type Defaults, type NumberSchema } from '../forms/calculator';

export const MAX_CYCLES = 52;
/** Cycles, dividends and share trades together. */
export const MAX_ENTRIES = 260;

const optionalDate = z.nullable(z.iso.date());

const outcomeShape = (number: NumberSchema) =>
  z.object({
    kind: z.enum(['open', 'expired', 'boughtBack', 'assigned']),
    /** When it closed or, for an open option, when it expires. */
    date: optionalDate,
    /** Where dates do not settle the order: entries with keys up to this one came first, as did lower marks. */
    after: z.nullable(z.number()),
    /** Whether an assigned put's shares are those that the typed basis stands for. */
    lot: z.nullable(z.enum(['same', 'more'])),
    ...numberFields(number, ['contracts', 'buyback', 'fees']),
  });

export const wheelShape = (number: NumberSchema) =>
  z.object({
    ticker: z.nullable(z.string()),
    basisKind: z.enum(['paid', 'broker']),
    cycles: z.array(
      z.object({
        /** Rises with each entry made, and stays with it when it moves. */
        key: z.number(),
        type: z.enum(['put', 'call', 'dividend', 'purchase', 'sale']),
        date: optionalDate,
        outcomes: z.array(outcomeShape(number)),
        ...numberFields(number, ['premium', 'strike', 'contracts', 'price', 'shares', 'fees']),
      }),
    ),
    ...numberFields(number, [
      'costBasis',
      'underlyingPrice',
      'contracts',
      'dte',
      'fees',
      'nextStrike',
      'nextPremium',
    ]),
  });

export type WheelInputs = z.output<ReturnType<typeof wheelShape>>;
/** An option cycle, a dividend or a share trade. The last two use `price` and `shares`. */
export type Entry = WheelInputs['cycles'][number];
export type Outcome = Entry['outcomes'][number];

export const isCycle = <E extends Pick<Entry, 'type'>>(entry: E): entry is E & { type: 'put' | 'call' } =>
  entry.type === 'put' || entry.type === 'call';

export const blankWheel = (defaults: Defaults): WheelInputs => ({
  ticker: null,
  basisKind: 'paid',
  cycles: [],
  costBasis: null,
  underlyingPrice: null,
  dte: null,
  nextStrike: null,
  nextPremium: null,
  ...startingTrade(defaults),
});
