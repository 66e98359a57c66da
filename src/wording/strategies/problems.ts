import type { StrategyProblem } from '@/logic/strategies/problem';

import type { ProblemWords } from '../problemWords';

const LOWER_STRIKES = {
  longPut: 'the long put’s strike',
  shortPut: 'the short put’s strike',
  shortCall: 'the short call’s strike',
  longCall: 'the long call’s strike',
  lowK: 'the lower strike',
};

export const STRATEGY_PROBLEMS: ProblemWords<StrategyProblem> = {
  strikeOrder: ({ below, strike }, format) =>
    `Must be above ${LOWER_STRIKES[below]}, ${format.number(strike)}.`,
  strikeBelow: ({ below, strike }, format) =>
    `Cannot be below ${LOWER_STRIKES[below]}, ${format.number(strike)}.`,
  premiumAboveStrike: () => 'A put’s premium must be below its strike. Enter it per share.',
  premiumAbovePrice: () => 'A call’s premium must be below the share price. Enter it per share.',
  premiumNeedsPrice: () =>
    'This is too high for a call’s premium. Enter it per share, or add the underlying price if it is right.',
  noCredit: () => 'No credit: the premium received must be more than the premium paid.',
  creditAboveWidth: ({ credit, width }, format) =>
    `The credit, ${format.exact(credit)}, must be less than the width between the strikes, ${format.exact(width)}.`,
};
