import type { Format } from '@/logic/numbers/format';
import { quoteBehind, type DatedQuote } from '@/logic/quote';
import type { WheelResult } from '@/logic/wheel/calculator';
import { isQuick } from '@/logic/wheel/inputs';
import type { Need } from '@/logic/wheel/ledger';

import { asOfText } from '../dates';
import { present, type KeyFigure, type Remark, type Report } from '../report';
import { leadingFigures, missingDateText, namedFigures, type WheelAnswer } from './figures';

const WAITING: Partial<Record<Need, string>> = {
  lot: 'needs an answer',
  premium: 'needs its premium',
  price: 'needs its amount',
  amount: 'needs its amount',
  strike: 'needs its strike',
  buyback: 'needs its closing price',
  shares: 'needs its number of shares',
  ratio: 'needs its old and new shares',
  unmodelled: 'cannot be modelled, so there is no breakeven or profit',
};

type IsStale = (quote: DatedQuote) => boolean;

function footnote({ inputs, result }: WheelAnswer, format: Format, isStale?: IsStale): Remark | undefined {
  const { figures, needs, rows, price } = result;
  const note = (text: string, tone: Remark['tone']): Remark => ({ id: 'note', text, tone });
  for (const { index, entry } of rows) {
    const need = needs.get(index);
    // The card keeps still while a premium is typed on the page.
    if (need === 'premium' && isQuick(entry)) continue;
    const waiting = need === 'price' && entry.mark ? 'needs the price of its shares' : need && WAITING[need];
    if (waiting) return note(`Entry ${index + 1} ${waiting}.`, 'orange');
  }
  if (!figures) return undefined;
  const { breakeven, books, stage, everHeldShares, missingDate, total } = figures;
  const priced = total !== null && stage !== 'closed';
  const quote = priced && quoteBehind(inputs);
  const stale = Boolean(quote && isStale?.(quote));
  const text = present(
    priced && `At a price of ${format.money(price)}${quote ? `, ${asOfText(quote.asOf, stale)}` : ''}.`,
    stage === 'holding' && price === null && 'Net profit is before the shares’ gain or loss.',
    breakeven && books.fees.gt(0) && 'The breakeven is before fees; all-in counts them.',
    stage === 'closed' &&
      (everHeldShares ? 'This wheel is closed.' : 'No shares are held. Enter a cost basis if you hold some.'),
    missingDate && !priced && `${missingDateText(missingDate)}.`,
  ).join(' ');
  return text ? note(text, stale ? 'orange' : 'secondary') : undefined;
}

/** The large figure, with the one that the slim bar shows beside it. */
function headlineOf(result: WheelResult | undefined, named: ReturnType<typeof namedFigures>): KeyFigure {
  const [lead] = leadingFigures(result);
  if (lead === 'breakeven') return named.breakeven;
  return { ...named.total, second: result?.breakeven ? named.breakeven : named.annualized };
}

export function wheelReport(answer: WheelAnswer | null, format: Format, isStale?: IsStale): Report {
  const result = answer?.result;
  const named = namedFigures(result, format);
  return {
    headline: headlineOf(result, named),
    figures: leadingFigures(result)
      .slice(1)
      .map((name) => named[name]),
    footnote: answer ? footnote(answer, format, isStale) : undefined,
    remarks: [],
  };
}
