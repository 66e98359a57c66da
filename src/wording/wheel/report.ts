import type { Format } from '@/logic/numbers/format';
import { quoteBehind } from '@/logic/quote';
import type { WheelResult } from '@/logic/wheel/calculator';
import type { Need } from '@/logic/wheel/ledger';

import { asOfText } from '../dates';
import { present, type KeyFigure, type Remark, type Report } from '../report';
import { leadingFigures, namedFigures, type WheelAnswer } from './figures';

const WAITING: Partial<Record<Need, string>> = {
  lot: 'needs an answer',
  strike: 'needs its strike',
  buyback: 'needs its closing price',
  shares: 'needs its number of shares',
  ratio: 'needs its old and new shares',
  unmodelled: 'cannot be modelled, so there is no breakeven or profit',
};

/** The price that the total stands at, with its date if it was looked up. */
function priceText({ inputs, result }: WheelAnswer, format: Format): string {
  const quote = quoteBehind(inputs);
  return `${present(`At a price of ${format.money(result.price)}`, quote && asOfText(quote.asOf, false)).join(', ')}.`;
}

function footnote(answer: WheelAnswer, format: Format): Remark | undefined {
  const { figures, needs, rows } = answer.result;
  const note = (text: string, tone: Remark['tone']): Remark => ({ id: 'note', text, tone });
  for (const { index, entry } of rows) {
    const need = needs.get(index);
    const waiting = need === 'price' && entry.mark ? 'needs the price of its shares' : need && WAITING[need];
    if (waiting) return note(`Entry ${index + 1} ${waiting}.`, 'orange');
  }
  if (!figures) return undefined;
  const { breakeven, books, stage, everHeldShares, missingDate, total } = figures;
  const text = present(
    total && stage !== 'closed' && priceText(answer, format),
    stage === 'holding' && answer.result.price === null && 'Net profit is before the shares’ gain or loss.',
    breakeven && books.fees.gt(0) && 'The breakeven is before fees; all-in counts them.',
    stage === 'closed' &&
      (everHeldShares ? 'This wheel is closed.' : 'No shares are held. Enter a cost basis if you hold some.'),
    missingDate &&
      (!total || stage === 'closed') &&
      `Annualizing needs entry ${missingDate.row.index + 1}’s ${missingDate.date === 'end' ? 'end date' : 'date'}.`,
  ).join(' ');
  return text ? note(text, 'secondary') : undefined;
}

/** The large figure, with the one that the slim bar shows beside it. */
function headlineOf(result: WheelResult | undefined, named: ReturnType<typeof namedFigures>): KeyFigure {
  const [lead] = leadingFigures(result);
  if (lead === 'breakeven') return named.breakeven;
  return { ...named.total, second: result?.breakeven ? named.breakeven : named.annualized };
}

export function wheelReport(answer: WheelAnswer | null, format: Format): Report {
  const result = answer?.result;
  const named = namedFigures(result, format);
  return {
    headline: headlineOf(result, named),
    figures: leadingFigures(result)
      .slice(1)
      .map((name) => named[name]),
    footnote: answer ? footnote(answer, format) : undefined,
    remarks: [],
  };
}
