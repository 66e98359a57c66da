import * as z from 'zod/mini';

import type { Format1 } from '../format1/shapes';
import { storedQuote } from '../quote';
import { storedNumbers, type StoredNumber } from '../records/definition';

const date = z.nullable(z.iso.date());

export const storedWheel = (number: StoredNumber) =>
  z.object({
    ticker: z.nullable(z.string()),
    quote: storedQuote,
    basisKind: z.enum(['paid', 'broker']),
    cycles: z.array(
      z.object({
        key: z.number(),
        type: z.enum(['put', 'call', 'dividend', 'purchase', 'sale']),
        date,
        outcomes: z.array(
          z.object({
            kind: z.enum(['open', 'expired', 'boughtBack', 'assigned']),
            date,
            after: z.nullable(z.number()),
            lot: z.nullable(z.enum(['same', 'more'])),
            ...storedNumbers(number, 'contracts', 'buyback', 'fees'),
          }),
        ),
        ...storedNumbers(number, 'premium', 'strike', 'contracts', 'price', 'shares', 'fees'),
      }),
    ),
    ...storedNumbers(
      number,
      'costBasis',
      'underlyingPrice',
      'contracts',
      'dte',
      'fees',
      'nextStrike',
      'nextPremium',
    ),
  });

export const wheelFromFormat1 = (inputs: Format1<'wheel'>) => inputs;
