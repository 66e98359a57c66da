import * as z from 'zod/mini';

import { rateReply } from '@contract/replies';

import { numberFields, startingTrade, type Defaults, type NumberSchema } from '../forms/calculator';
import { DEFAULT_INDEX, INDEX_NAMES } from './indices';

export const boxShape = (number: NumberSchema) =>
  z.object({
    index: z.enum(INDEX_NAMES),
    mode: z.enum(['credit', 'debit', 'inverse']),
    premiumUnit: z.enum(['currency', 'points']),
    /** Inverse mode only: the other two modes are a side. */
    side: z.enum(['borrow', 'lend']),
    targetKind: z.enum(['rate', 'spread']),
    manualRefKind: z.enum(['overnight', 'annual']),
    /** The published fixing that a saved box was compared with. Null follows the latest. */
    reference: z.nullable(rateReply),
    /** The expiry that the days were filled in from. Typing days clears it. */
    picked: z.optional(z.nullable(z.iso.date())),
    ...numberFields(number, [
      'lowK',
      'highK',
      'dte',
      'premium',
      'targetRate',
      'targetBps',
      'contracts',
      'fees',
      'amountWanted',
      'manualRefRate',
    ]),
  });

export type BoxInputs = z.output<ReturnType<typeof boxShape>>;
export type Side = BoxInputs['side'];

export const sideOf = ({ mode, side }: Pick<BoxInputs, 'mode' | 'side'>): Side =>
  mode === 'inverse' ? side : mode === 'credit' ? 'borrow' : 'lend';

export const blankBox = (defaults: Defaults): BoxInputs => ({
  index: DEFAULT_INDEX,
  mode: 'credit',
  premiumUnit: 'currency',
  side: 'borrow',
  targetKind: 'rate',
  manualRefKind: 'overnight',
  reference: null,
  lowK: null,
  highK: null,
  dte: null,
  premium: null,
  targetRate: null,
  targetBps: null,
  amountWanted: null,
  manualRefRate: null,
  ...startingTrade(defaults),
});

/** Saving adds the reference, and the days to a picked expiry count down. */
export const boxWork = ({ reference, picked, dte, ...typed }: BoxInputs) => ({
  ...typed,
  term: picked ?? dte,
});
