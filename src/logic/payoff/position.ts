import type { Amount, Decimal } from '../numbers/decimal';

export type OptionType = 'call' | 'put';

export interface HeldOption {
  type: OptionType;
  strike: number;
  /** Shares that the option covers: negative when sold. */
  units: number;
}

/** What is held at expiry, and the net cash that it took to get there. */
export interface Position {
  options: readonly HeldOption[];
  /** May be fractional. */
  shares: Amount;
  cash: Decimal;
}
