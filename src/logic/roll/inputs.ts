import type { Defaults } from '../forms/calculator';
import { COUNT, DAYS, MAX_DAYS, PRICE, ROUND_AMOUNT } from '../forms/fields';
import type { Limits } from '../forms/limits';

export interface RollInputs {
  origPremium: number | null;
  origDaysTotal: number | null;
  origDaysHeld: number | null;
  buyback: number | null;
  newPremium: number | null;
  newDte: number | null;
  margin: number | null;
  contracts: number | null;
}

export const ROLL_LIMITS: Limits<RollInputs> = {
  origPremium: PRICE,
  origDaysTotal: DAYS,
  origDaysHeld: { ...COUNT, min: 0, max: MAX_DAYS },
  buyback: PRICE,
  newPremium: PRICE,
  newDte: DAYS,
  margin: ROUND_AMOUNT,
  contracts: COUNT,
};

export const blankRoll = ({ defaultContracts }: Defaults): RollInputs => ({
  origPremium: null,
  origDaysTotal: null,
  origDaysHeld: null,
  buyback: null,
  newPremium: null,
  newDte: null,
  margin: null,
  contracts: defaultContracts,
});
