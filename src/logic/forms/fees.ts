import * as z from 'zod/mini';

import { decimal, type Decimal } from '../numbers/decimal';

export type FeeUnit = 'total' | 'perContract';

/** Whatever was stored without a unit is a total. */
export const storedFeeUnit = z._default(z.enum(['total', 'perContract']), 'total');

/** `traded` counts the contracts of every leg: 8 for two condors. Blank fees are none. */
export const totalFees = (
  { fees, feeUnit }: { fees: number | null; feeUnit: FeeUnit },
  traded: number,
): Decimal => decimal(fees ?? 0).times(feeUnit === 'perContract' ? traded : 1);
