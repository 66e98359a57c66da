import type { Amount } from '../numbers/decimal';
import type { LegRole } from './strategy';

export type StrategyProblem =
  | { code: 'strikeOrder'; below: LegRole | 'lowK'; strike: number }
  | { code: 'premiumAboveStrike' | 'premiumAbovePrice' | 'noCredit' }
  | { code: 'creditAboveWidth'; credit: Amount; width: Amount };
