import type { RollContent } from '@/logic/records/calculation';

import { counted } from './counts';
import { gainFigure, titleOf, type RecordWords } from './recordWords';
import { VERDICTS } from './roll';

export const ROLL_RECORD: RecordWords<RollContent> = {
  name: () => 'Roll',
  title: ({ inputs: { buyback, newPremium, newDte } }, format) =>
    titleOf(
      [
        'Roll',
        buyback !== null && format.exact(buyback),
        newPremium !== null && `to ${format.exact(newPremium)}`,
      ],
      newDte !== null && counted(newDte, 'day', format),
    ),
  keyFigure: ({ outputs: { netCredit, verdict } }, format) =>
    gainFigure(verdict ? `${VERDICTS[verdict]} · Net credit` : 'Net credit', netCredit, format),
};
