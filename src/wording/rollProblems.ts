import type { RollProblem } from '@/logic/roll/problem';

import type { ProblemWords } from './problemWords';

export const ROLL_PROBLEMS: ProblemWords<RollProblem> = {
  heldTooLong: () => 'Cannot be more than the days in total.',
};
