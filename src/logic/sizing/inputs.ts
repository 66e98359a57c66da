import { COUNT, ROUND_AMOUNT } from '../forms/fields';
import type { Limits } from '../forms/limits';
import { SHARES_PER_CONTRACT } from '../numbers/yields';

/** The strategy calculator's work that is being sized, and what it handed over. */
export interface SizedTrade {
  strategy: string;
  draftId: string;
  strike: number | null;
  marginPerContract: number | null;
}

export interface SizingInputs {
  capital: number | null;
  riskPct: number | null;
  marginPerContract: number | null;
  strike: number | null;
  multiplier: number | null;
  trade: SizedTrade | null;
}

export const SIZING_LIMITS: Limits<SizingInputs> = {
  capital: ROUND_AMOUNT,
  riskPct: { kind: 'percent', min: 0.1, max: 100, places: 0 },
  marginPerContract: ROUND_AMOUNT,
  strike: ROUND_AMOUNT,
  multiplier: COUNT,
};

export const blankSizing = (): SizingInputs => ({
  capital: null,
  riskPct: null,
  marginPerContract: null,
  strike: null,
  multiplier: SHARES_PER_CONTRACT,
  trade: null,
});

/** Whether the user has typed nothing but the account, which the next trade takes over. */
export const holdsOnlyAccount = ({ marginPerContract, strike, multiplier, trade }: SizingInputs): boolean =>
  marginPerContract === (trade?.marginPerContract ?? null) &&
  strike === (trade?.strike ?? null) &&
  multiplier === SHARES_PER_CONTRACT;
