import type { BoxProblem } from '@/logic/box/problem';

import { writtenDate } from '../dates';
import type { ProblemWords } from '../problemWords';

export const BOX_PROBLEMS: ProblemWords<BoxProblem> = {
  premiumAboveWidth: ({ width }, format) =>
    `A credit must be less than the ${format.money(width)} that the box pays at expiry.`,
  targetAboveWidth: ({ width }, format) =>
    `A borrower’s target must be above 0%: a credit must be less than the ${format.money(width)} that the box pays at expiry.`,
  looksLikePoints: (_, format) =>
    `This looks like a price in index points, not a total in ${format.currency}.`,
  looksLikeCurrency: (_, format) =>
    `This looks like a total in ${format.currency}, not a price in index points.`,
  rateTooLarge: () => 'This gives a rate too large to show. Check it against the strikes and the days.',
  feesAbovePremium: () => 'The fees take all of the premium.',
  feesAboveInterest: () =>
    'The fees alone cost more than the target allows. Try a wider box or a longer term.',
  noBoxForAmount: () =>
    'No box on round strikes fits this amount. Type both strikes, or try a smaller index.',
  expiryNotAhead: ({ tradeDate }) => `The expiry must come after ${writtenDate(tradeDate)}, the trade date.`,
  expiryTooFar: ({ years }) => `The expiry can be at most ${years} years after the trade.`,
  tradeDateTooFar: ({ years }) => `The trade date must be within ${years} years of today.`,
  noLoanDays: () => 'The trade and this expiry settle on the same day, so nothing is lent.',
};
