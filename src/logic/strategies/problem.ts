import type { Amount } from '../numbers/decimal';
import type { PremiumProblem } from './premium';
import type { LegRole } from './strategy';

export type StrategyProblem =
  | { code: 'strikeOrder'; below: LegRole | 'lowK'; strike: number }
  | { code: 'strikeBelow'; below: LegRole; strike: number }
  | PremiumProblem
  | { code: 'noCredit' }
  | { code: 'creditAboveWidth'; credit: Amount; width: Amount };
