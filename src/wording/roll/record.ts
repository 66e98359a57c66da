import type { RollContent } from '@/logic/records/calculation';
import { strikesOf } from '@/logic/roll/inputs';

import { counted } from '../counts';
import { strikesText, tickerAnd, titleOf, type RecordWords } from '../recordWords';
import { partTone } from '../tones';
import { VERDICTS } from './verdict';

export const ROLL_RECORD: RecordWords<RollContent> = {
  name: () => 'Roll',
  title({ inputs }, format) {
    const { ticker, type, buyback, newPremium, newDte } = inputs;
    const { origStrike, newStrike } = strikesOf(inputs);
    const move =
      origStrike === null
        ? [buyback !== null && format.exact(buyback), newPremium !== null && `to ${format.exact(newPremium)}`]
        : [
            strikesText([origStrike], format),
            type,
            newStrike !== origStrike && `to ${strikesText([newStrike], format)}`,
          ];
    return titleOf([tickerAnd(ticker, 'Roll'), ...move], newDte !== null && counted(newDte, 'day', format));
  },
  keyFigure: ({ outputs: { netCredit, verdict, newAnnual, totalAtPrice, totalIfExpires } }, format) => ({
    label: verdict ? `${VERDICTS[verdict].word} · Net credit` : 'Net credit',
    value: format.money(netCredit),
    tone: partTone(netCredit, totalAtPrice ?? totalIfExpires),
    second: { label: 'Annualized', value: format.percent(newAnnual) },
  }),
};
