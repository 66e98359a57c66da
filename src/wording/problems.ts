import type { Problem } from '@/logic/forms/problem';
import type { Format } from '@/logic/numbers/format';
import { MAX_DIGITS, MAX_PLACES } from '@/logic/numbers/parse';

import { counted } from './counts';
import { writtenDate } from './dates';

const LOWER_STRIKES = {
  longPut: 'the long put’s strike',
  shortPut: 'the short put’s strike',
  shortCall: 'the short call’s strike',
  longCall: 'the long call’s strike',
  lowK: 'the lower strike',
};

export function problemText(problem: Problem, format: Format): string {
  const example = format.number(1234.5, 2);
  switch (problem.code) {
    case 'invalid':
      return 'This value cannot be read.';
    case 'notANumber':
      return `This is not a number. Use digits, as in ${example}.`;
    case 'misplacedMark':
      return `A decimal or thousands mark is out of place. Write it as in ${example}.`;
    case 'ambiguousMark':
      return `This mark could mean decimals or thousands. Leave it out for thousands, or use “${format.separators.decimal}” for decimals.`;
    case 'tooManyDigits':
      return `Too many digits: use at most ${MAX_DIGITS}, with up to ${MAX_PLACES} decimals.`;
    case 'notWhole':
      return 'Must be a whole number.';
    case 'negative':
      return 'Cannot be negative.';
    case 'zero':
      return 'Must be more than 0.';
    case 'tooLarge':
      return `Too large: the limit is ${format.number(problem.max)}.`;
    case 'outOfRange':
      return `Must be from ${format.number(problem.min)} to ${format.number(problem.max)}.`;
    case 'strikeOrder':
      return `Must be above ${LOWER_STRIKES[problem.below]}, ${format.number(problem.strike)}.`;
    case 'premiumAboveStrike':
      return 'A put’s premium must be below its strike. Enter it per share.';
    case 'premiumAbovePrice':
      return 'A call’s premium must be below the share price. Enter it per share.';
    case 'noCredit':
      return 'No credit: the premium received must be more than the premium paid.';
    case 'creditAboveWidth':
      return `The credit, ${format.exact(problem.credit)}, must be less than the width between the strikes, ${format.exact(problem.width)}.`;
    case 'heldTooLong':
      return 'Cannot be more than the days in total.';
    case 'premiumAboveWidth':
      return `A credit must be less than the ${format.money(problem.width)} that the box pays at expiry.`;
    case 'looksLikePoints':
      return `This looks like a price in index points, not a total in ${format.currency}.`;
    case 'looksLikeCurrency':
      return `This looks like a total in ${format.currency}, not a price in index points.`;
    case 'rateTooLarge':
      return 'This gives a rate too large to show. Check it against the strikes and the days.';
    case 'feesAbovePremium':
      return 'The fees take all of the premium.';
    case 'tooManyCycles':
      return `A wheel holds up to ${problem.max} cycles. Delete this one or another.`;
    case 'tooManyEntries':
      return `A wheel holds up to ${problem.max} entries. Delete this one or another.`;
    case 'tooManyClosed':
      return `This closes ${counted(problem.closed, 'contract', format)}, more than the ${format.number(problem.sold)} open.`;
    case 'tooFewShares':
      return problem.held === 0
        ? 'No shares are held at this point. Enter a cost basis, or the assigned put or purchase before it.'
        : `This needs ${counted(problem.needed, 'share', format)}, more than the ${format.number(problem.held)} held.`;
    case 'dividendWithoutShares':
      return 'No shares are held at this point. Move the dividend, or enter the shares that it was paid on.';
    case 'basisBelowAssigned':
      return 'The assigned shares alone cost more than this basis allows. Check the basis and the contracts.';
    case 'dateOrder':
      return `Out of order: this cannot be before ${writtenDate(problem.earlier)}.`;
  }
}
