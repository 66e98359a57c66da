import { decimal, larger, type Amount, type Decimal } from '../numbers/decimal';
import type { OptionType } from './position';

/** What an option is in the money by, per share. The rest of its premium is time value. */
export const intrinsicValue = (type: OptionType, strike: Amount, price: Amount): Decimal =>
  larger(0, type === 'call' ? decimal(price).minus(strike) : decimal(strike).minus(price));
