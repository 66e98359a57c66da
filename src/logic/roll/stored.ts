import * as z from 'zod/mini';

import { storedFeeUnit } from '../forms/fees';
import { storedQuote } from '../quote';
import { storedNumbers, type StoredNumber } from '../records/definition';

const wheelLink = z.object({
  draftId: z.string(),
  recordId: z.nullable(z.string()),
  entryKey: z.number(),
  ticker: z.nullable(z.string()),
});

/** Format 1 had none of the fields that have a default. */
export const storedRoll = (number: StoredNumber) =>
  z.object({
    ticker: z._default(z.nullable(z.string()), null),
    quote: storedQuote,
    type: z._default(z.enum(['put', 'call']), 'put'),
    newExpiry: z._default(z.nullable(z.iso.date()), null),
    feeUnit: storedFeeUnit,
    wheel: z._default(z.nullable(wheelLink), null),
    ...storedNumbers(number, 'underlyingPrice', 'margin', 'fees'),
    ...storedNumbers(
      number,
      'origStrike',
      'origPremium',
      'origDaysTotal',
      'origDaysHeld',
      'buyback',
      'contracts',
    ),
    ...storedNumbers(number, 'newStrike', 'newPremium', 'newDte', 'newContracts'),
  });
