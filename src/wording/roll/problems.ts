import type { RollProblem } from '@/logic/roll/problem';

import type { ProblemWords } from '../problemWords';

export const ROLL_PROBLEMS: ProblemWords<RollProblem> = {
  heldTooLong: () => 'Cannot be more than the original term.',
  premiumOutOfLine: ({ times, hasStrike }, format) =>
    `This is ${format.number(times)} times the other premiums, or more. Enter it per share, as in ${format.number(2.9, 2)}.${hasStrike ? '' : ' If it is right, add the strike.'}`,
};
