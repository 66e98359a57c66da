import * as z from 'zod/mini';

import type { Format1 } from '../format1/shapes';
import { storedFeeUnit } from '../forms/fees';
import { storedNumbers, type StoredNumber } from '../records/definition';
import { INDEX_NAMES } from './indices';

export const storedBox = (number: StoredNumber) =>
  z.object({
    index: z.enum(INDEX_NAMES),
    mode: z.enum(['credit', 'debit', 'inverse']),
    premiumUnit: z.enum(['currency', 'points']),
    side: z.enum(['borrow', 'lend']),
    targetKind: z.enum(['rate', 'spread']),
    manualRefKind: z.enum(['overnight', 'annual']),
    reference: z.nullable(
      z.object({ name: z.enum(['SOFR', 'ESTR']), ratePct: z.number(), effectiveDate: z.iso.date() }),
    ),
    picked: z.nullable(z.iso.date()),
    feeUnit: storedFeeUnit,
    ...storedNumbers(number, 'lowK', 'highK', 'dte', 'premium', 'targetRate', 'targetBps'),
    ...storedNumbers(number, 'contracts', 'fees', 'amountWanted', 'manualRefRate'),
  });

export const boxFromFormat1 = (inputs: Format1<'box'>) => ({ ...inputs, picked: inputs.picked ?? null });
