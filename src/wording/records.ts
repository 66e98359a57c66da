import { sideOf } from '@/logic/box/inputs';
import { createFormat, type Format } from '@/logic/numbers/format';
import type { Calculation, Content } from '@/logic/records/calculation';
import { findStrategy } from '@/logic/strategies/catalog';

import { counted } from './counts';
import { present } from './report';

const KIND_NAMES = { roll: 'Roll', box: 'Box spread', sizing: 'Position sizing' };

export const calculatorName = (content: Content): string =>
  content.kind === 'strategy' ? (findStrategy(content.strategy)?.name ?? 'Wheel') : KIND_NAMES[content.kind];

/** "4000/5000": traders write strikes without thousands marks. */
function strikesText(strikes: (number | null)[], { separators }: Format): string {
  const ungrouped = createFormat({ ...separators, group: '' });
  return present(...strikes)
    .map((strike) => ungrouped.number(strike))
    .join('/');
}

/** What the trade is, then the figure that tells it from others like it. */
function titleParts(content: Content, format: Format): [string[], string | false] {
  const days = (count: number | null) => count !== null && counted(count, 'day', format);
  switch (content.kind) {
    case 'roll': {
      const { buyback, newPremium, newDte } = content.inputs;
      return [['Roll', format.exact(buyback), 'to', format.exact(newPremium)], days(newDte)];
    }
    case 'box': {
      const { index, lowK, highK, dte } = content.inputs;
      const side = sideOf(content.inputs) === 'borrow' ? 'loan' : 'deposit';
      return [[index, strikesText([lowK, highK], format), side], days(dte)];
    }
    case 'sizing': {
      const { capital, riskPct } = content.inputs;
      return [['Sizing', format.money(capital, 0)], `${format.number(riskPct)}% risk`];
    }
  }
  const ticker = content.inputs.ticker?.trim() ?? '';
  const name = ticker ? `${ticker} ${calculatorName(content).toLowerCase()}` : calculatorName(content);
  if (content.strategy === 'wheel') {
    const { costBasis, cycles } = content.inputs;
    const start = costBasis ?? cycles.find(({ strike }) => strike !== null)?.strike;
    return [present(name, start && `from ${format.exact(start)}`), false];
  }
  const strikes = content.inputs.legs.map(({ strike }) => strike);
  return [present(name, strikesText(strikes, format)), days(content.inputs.dte)];
}

/** "SPY bull put spread 90/95, 30 days". */
export function defaultTitle(content: Content, format: Format): string {
  const [words, detail] = titleParts(content, format);
  return present(words.join(' '), detail).join(', ');
}

/** What is left is the same in whichever locale the numbers were written. */
const withoutMarks = (title: string) => title.replace(/[\s.,'’$€]/g, '');

export const hasOwnTitle = (record: Calculation, format: Format): boolean =>
  withoutMarks(record.title) !== withoutMarks(defaultTitle(record, format));
