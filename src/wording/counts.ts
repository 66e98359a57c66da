import { decimal, type Amount } from '@/logic/numbers/decimal';
import type { Format } from '@/logic/numbers/format';

/** "1 contract", "1,200 shares". */
export const counted = (count: Amount, noun: string, format: Format): string =>
  `${format.number(count)} ${noun}${decimal(count).eq(1) ? '' : 's'}`;
