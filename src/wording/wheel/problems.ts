import type { WheelProblem } from '@/logic/wheel/problem';

import { counted } from '../counts';
import { writtenDate } from '../dates';
import type { ProblemWords } from '../problemWords';

export const WHEEL_PROBLEMS: ProblemWords<WheelProblem> = {
  tooManyEntries: ({ max }, format) =>
    `A campaign holds up to ${format.number(max)} entries. Delete this one or another.`,
  tooManyClosed: ({ closed, sold }, format) =>
    `This closes ${counted(closed, 'contract', format)}, more than the ${format.number(sold)} open.`,
  tooFewShares: ({ needed, held }, format) =>
    held === 0
      ? 'No shares are held at this point. Enter a cost basis, or the assigned put or purchase before it.'
      : `This needs ${counted(needed, 'share', format)}, more than the ${format.number(held)} held.`,
  dividendWithoutShares: () =>
    'No shares are held at this point. Move the dividend, or enter the shares that it was paid on.',
  basisBelowAssigned: () =>
    'The assigned shares alone cost more than this basis allows. Check the basis and the contracts.',
  dateOrder: ({ earlier }) => `Out of order: this cannot be before ${writtenDate(earlier)}.`,
};
