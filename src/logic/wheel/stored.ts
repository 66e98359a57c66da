import * as z from 'zod/mini';

import { storedFeeUnit } from '../forms/fees';
import { storedQuote } from '../quote';
import { storedNumbers, type StoredNumber } from '../records/definition';
import { ENTRY_TYPES, MARKS, OUTCOME_KINDS } from './inputs';

const orNull = <Value extends z.ZodMiniType>(value: Value) => z._default(z.nullable(value), null as never);
const date = orNull(z.iso.date());
const no = z._default(z.boolean(), false);
const none = z._default(z.number(), 0);

export const storedWheel = (number: StoredNumber) =>
  z.object({
    ticker: z.nullable(z.string()),
    quote: storedQuote,
    basisKind: z.enum(['paid', 'broker']),
    imported: orNull(z.string()),
    counted: orNull(z.boolean()),
    cycles: z.array(
      z.object({
        key: z.number(),
        type: z.enum(ENTRY_TYPES),
        date,
        expiry: date,
        feeUnit: storedFeeUnit,
        sizedBy: z._default(z.enum(['wheel', 'shares', 'roll']), 'wheel'),
        priceBefore: none,
        source: orNull(z.string()),
        mark: orNull(z.enum(MARKS)),
        outcomes: z.array(
          z.object({
            kind: z.enum(OUTCOME_KINDS),
            date,
            atExpiry: no,
            after: none,
            ordered: no,
            rolledTo: none,
            lot: z.nullable(z.enum(['same', 'more'])),
            feeUnit: storedFeeUnit,
            ...storedNumbers(number, 'contracts', 'buyback', 'fees'),
          }),
        ),
        ...storedNumbers(number, 'premium', 'strike', 'contracts', 'price', 'shares', 'fees'),
        ...storedNumbers(number, 'amount', 'splitFrom', 'splitTo'),
      }),
    ),
    ...storedNumbers(number, 'costBasis', 'underlyingPrice', 'contracts', 'dte', 'fees'),
    ...storedNumbers(number, 'nextStrike', 'nextPremium'),
  });
