import type { OptionType } from '../payoff/position';

export const LEG_ROLES = {
  longPut: { side: 'buy', type: 'put' },
  shortPut: { side: 'sell', type: 'put' },
  shortCall: { side: 'sell', type: 'call' },
  longCall: { side: 'buy', type: 'call' },
} as const satisfies Record<string, { side: 'buy' | 'sell'; type: OptionType }>;

export type LegRole = keyof typeof LEG_ROLES;

/** All that the picker, the calculator screen and the payoff routine know about a strategy. */
export interface Strategy<Id extends string = string> {
  id: Id;
  name: string;
  whenUsed: string;
  help: string;
  /**
   * In rising strike order. The sketch's strikes and premiums, at a price of 100, draw the picker's icon.
   * Two legs that are sketched at one strike may share it, as a straddle's do.
   */
  legs: readonly { role: LegRole; sketch: [strike: number, premium: number] }[];
  /** What the return is measured on. With 'shares', 100 shares a contract are bought at the underlying price. */
  capital: 'shares' | 'strike' | 'margin' | 'maxLoss';
}

/** A lone put or a covered call. */
export const isWheelTrade = ({ legs, capital }: Strategy): boolean =>
  capital === 'shares' || (legs.length === 1 && legs[0]?.role === 'shortPut');
