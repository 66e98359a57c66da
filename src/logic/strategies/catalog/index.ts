import { bearCallSpread } from './bearCallSpread';
import { bullPutSpread } from './bullPutSpread';
import { cashSecuredPut } from './cashSecuredPut';
import { coveredCall } from './coveredCall';
import { ironCondor } from './ironCondor';
import { nakedCall } from './nakedCall';
import { nakedPut } from './nakedPut';

/** The single-expiry strategies, in the picker's order. The wheel has a ledger of its own. */
export const STRATEGIES = [
  coveredCall,
  cashSecuredPut,
  nakedPut,
  nakedCall,
  bullPutSpread,
  bearCallSpread,
  ironCondor,
];

export type StrategyId = (typeof STRATEGIES)[number]['id'];

export const findStrategy = (id: string) => STRATEGIES.find((strategy) => strategy.id === id);
