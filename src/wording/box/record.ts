import { INDICES } from '@/logic/box/indices';
import { sideOf } from '@/logic/box/inputs';
import { createFormat } from '@/logic/numbers/format';
import type { BoxContent } from '@/logic/records/calculation';

import { counted } from '../counts';
import { strikesText, titleOf, type RecordWords } from '../recordWords';

export const BOX_RECORD: RecordWords<BoxContent> = {
  name: () => 'Box spread',
  title({ inputs }, format) {
    const { index, lowK, highK, dte } = inputs;
    const side = sideOf(inputs) === 'borrow' ? 'loan' : 'deposit';
    return titleOf(
      [index, strikesText([lowK, highK], format), side],
      dte !== null && counted(dte, 'day', format),
    );
  },
  keyFigure({ inputs, outputs }, format) {
    if (inputs.mode !== 'inverse') return { label: 'Implied rate', value: format.percent(outputs.rate) };
    const { money } = createFormat(format.separators, INDICES[inputs.index].currency);
    return { label: 'Premium', value: money(outputs.premium), tone: 'blue' };
  },
};
