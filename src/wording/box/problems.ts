import type { BoxProblem } from '@/logic/box/problem';

import type { ProblemWords } from '../problemWords';

export const BOX_PROBLEMS: ProblemWords<BoxProblem> = {
  premiumAboveWidth: ({ width }, format) =>
    `A credit must be less than the ${format.money(width)} that the box pays at expiry.`,
  looksLikePoints: (_, format) =>
    `This looks like a price in index points, not a total in ${format.currency}.`,
  looksLikeCurrency: (_, format) =>
    `This looks like a total in ${format.currency}, not a price in index points.`,
  rateTooLarge: () => 'This gives a rate too large to show. Check it against the strikes and the days.',
  feesAbovePremium: () => 'The fees take all of the premium.',
};
