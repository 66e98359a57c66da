import type { BoxInputs } from '@/logic/box/inputs';
import type { Format } from '@/logic/numbers/format';

import { writtenDate } from '../dates';
import { present, type Figure, type Remark, type Report } from '../report';
import { A_FIX } from '../waiting';
import { quotedText, referenceFootnote, referenceLabel } from './reference';
import { comparisonRemark } from './sentence';
import { pointsText, rateText, verdictTone, type BoxAnswer } from './terms';

interface Shown {
  mode: BoxInputs['mode'];
  /** Known even while a field is invalid, so that the card keeps its shape. */
  hasReference: boolean;
  stale: boolean;
}

const UNUSUAL: Remark = {
  id: 'unusual',
  tone: 'orange',
  text: 'This rate is far from any market rate. Check the price, the strikes and the days.',
};

function oldPriceRemark({ inputs: { priced }, result: { dating } }: BoxAnswer): Remark | null {
  if (!priced || (dating.kind !== 'carried' && dating.kind !== 'earlier')) return null;
  const figures =
    dating.kind === 'carried' ? 'but the days count from today' : 'so these are that day’s figures';
  return {
    id: 'oldPrice',
    tone: 'orange',
    text: `The price was typed on ${writtenDate(priced.date)}, ${figures}. Type today’s before you order.`,
  };
}

function waitsFor({ inputs, result }: BoxAnswer): string {
  if (inputs.mode !== 'inverse') return !result.size ? 'strikes' : !result.term ? 'an expiry' : 'a premium';
  if (!result.size && inputs.amountWanted === null) return 'an amount or strikes';
  if (!result.term) return 'an expiry';
  return inputs.targetKind === 'spread' && inputs.targetBps !== null ? 'a reference rate' : 'a target';
}

export function boxReport(
  { mode, hasReference, stale }: Shown,
  answer: BoxAnswer | null,
  format: Format,
): Report {
  const result = answer?.result;
  const { loan, reference } = result ?? {};
  const deal = loan?.deal;
  const spread: Figure = {
    id: 'spreadBps',
    label: 'Spread',
    value: format.basisPoints(deal?.comparison?.spreadBps),
    tone: verdictTone(deal?.comparison?.verdict),
  };
  const comparison: Figure[] = [
    {
      id: 'refRate',
      label: reference ? referenceLabel(reference) : 'Reference',
      value: reference ? quotedText(reference, format) : format.percent(null),
    },
    { id: 'refEffective', label: 'Like for like', value: rateText(reference?.effective, format) },
    spread,
  ];
  const headline: Figure =
    mode === 'inverse'
      ? {
          id: 'premium',
          label: 'Premium for one box',
          value: format.money(deal?.premium),
          tone: deal && 'blue',
        }
      : {
          id: 'rate',
          label: mode === 'credit' ? 'Implied borrowing rate' : 'Implied lending rate',
          value: rateText(deal?.rate, format),
        };

  return {
    headline: {
      ...headline,
      waitsFor: answer ? waitsFor(answer) : A_FIX,
      second: deal?.comparison ? { ...spread, id: undefined } : undefined,
    },
    figures: [
      { id: 'loanDays', label: 'Loan days', value: format.number(result?.term?.loanDays) },
      { id: 'allInRate', label: 'All-in rate', value: rateText(deal?.allInRate, format) },
      { id: 'breakEvenRef', label: 'Break-even', value: rateText(deal?.breakEvenRef, format) },
      ...(hasReference ? comparison : []),
    ],
    footnote: result && referenceFootnote(result.reference, result.dating, stale),
    remarks: present<Remark>(
      loan?.unusual && UNUSUAL,
      answer && oldPriceRemark(answer),
      loan && comparisonRemark(loan, format),
    ),
  };
}

/** The price's other forms, for under its field. */
export function priceFigures(mode: BoxInputs['mode'], answer: BoxAnswer | null, format: Format): Figure[] {
  const result = answer?.result;
  const deal = result?.loan?.deal;
  return present<Figure>(
    mode === 'inverse'
      ? { id: 'rate', label: 'Implied rate', value: rateText(deal?.rate, format) }
      : { id: 'premium', label: 'Premium', value: format.money(result?.premium) },
    { id: 'points', label: 'In points', value: pointsText(result?.points, format) },
    answer?.inputs.fees && {
      id: 'rateAfterFees',
      label: 'Implied, after fees',
      value: rateText(deal?.rateAfterFees, format),
    },
    { id: 'interest', label: 'Interest', value: format.money(result?.interest) },
  );
}
