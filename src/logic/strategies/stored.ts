import * as z from 'zod/mini';

import { storedFeeUnit } from '../forms/fees';
import { storedQuote } from '../quote';
import { storedNumbers, type StoredNumber } from '../records/definition';
import { LEG_ROLES, type Strategy } from './strategy';

/** A calculator can open only its own legs. */
export function storedStrategy({ legs }: Strategy, number: StoredNumber) {
  const roles = legs.map(({ role }) => LEG_ROLES[role]);
  const leg = z.object({
    side: z.enum(['sell', 'buy']),
    type: z.enum(['call', 'put']),
    ...storedNumbers(number, 'strike', 'premium'),
  });
  return z.object({
    ticker: z.nullable(z.string()),
    quote: storedQuote,
    legs: z.array(leg).check(
      z.length(roles.length),
      z.refine((all) =>
        all.every(({ side, type }, at) => side === roles[at]?.side && type === roles[at].type),
      ),
    ),
    feeUnit: storedFeeUnit,
    expiry: z._default(z.nullable(z.iso.date()), null),
    marginWasFor: z._default(z.int().check(z.gte(0)), 0),
    ...storedNumbers(number, 'underlyingPrice', 'costBasis', 'contracts', 'dte', 'fees', 'margin'),
  });
}
