import type { FeeUnit } from '@/logic/forms/fees';
import type { Amount } from '@/logic/numbers/decimal';
import type { Format } from '@/logic/numbers/format';

import { counted } from './counts';

/** What fees per contract come to, over every leg. */
export const feesNote = (
  { fees, feeUnit }: { fees: number | null; feeUnit: FeeUnit },
  result: { fees: Amount | null; traded: number | null } | undefined,
  format: Format,
): string | undefined =>
  fees && feeUnit === 'perContract' && result?.traded
    ? `${format.money(result.fees)} for ${counted(result.traded, 'contract', format)}`
    : undefined;
