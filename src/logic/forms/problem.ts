import type { BoxProblem } from '../box/problem';
import type { Unreadable } from '../numbers/parse';
import type { RollProblem } from '../roll/problem';
import type { StrategyProblem } from '../strategies/problem';
import type { WheelProblem } from '../wheel/problem';

/** What a field's own limits refuse. */
export type FieldProblem =
  | { code: Unreadable | 'notWhole' | 'negative' | 'zero' }
  | { code: 'tooLarge' | 'sameDay'; max: number }
  | { code: 'outOfRange'; min: number; max: number };

/** Why an input is refused. src/wording/problems.ts puts each into words. */
export type Problem = FieldProblem | StrategyProblem | RollProblem | BoxProblem | WheelProblem;

/** By field path, such as "legs.0.strike". */
export type Problems = Record<string, Problem>;
