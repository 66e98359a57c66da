import { INDICES } from '@/logic/box/indices';
import { sideOf, type BoxInputs } from '@/logic/box/inputs';
import { createFormat, type Format } from '@/logic/numbers/format';
import type { BoxContent } from '@/logic/records/calculation';

import { counted } from '../counts';
import { writtenDate } from '../dates';
import { strikesText, titleOf, type RecordWords } from '../recordWords';

const inCurrency = ({ index }: BoxInputs, { separators }: Format) =>
  createFormat(separators, INDICES[index].currency);

export const BOX_RECORD: RecordWords<BoxContent> = {
  name: () => 'Box spread',
  title({ inputs }, format) {
    const { index, lowK, highK, expiry, dte, amountWanted } = inputs;
    const side = sideOf(inputs) === 'borrow' ? 'loan' : 'deposit';
    const size =
      amountWanted !== null && (lowK === null || highK === null)
        ? inCurrency(inputs, format).money(amountWanted, 0)
        : strikesText([lowK, highK], format);
    return titleOf(
      [index, size, side],
      expiry ? writtenDate(expiry) : dte !== null && counted(dte, 'day', format),
    );
  },
  keyFigure({ inputs, outputs }, format) {
    const { spreadBps } = outputs;
    const second = spreadBps === null ? undefined : { label: 'Spread', value: format.basisPoints(spreadBps) };
    return inputs.mode === 'inverse'
      ? { label: 'Premium', value: inCurrency(inputs, format).money(outputs.premium), tone: 'blue', second }
      : { label: 'Implied rate', value: format.percent(outputs.rate), second };
  },
};
