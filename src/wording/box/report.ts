import type { BoxResult } from '@/logic/box/calculator';
import type { Deal } from '@/logic/box/deal';
import { sideOf, type BoxInputs, type Side } from '@/logic/box/inputs';
import type { Reference } from '@/logic/box/reference';
import type { Answer } from '@/logic/forms/calculator';
import { roundHalfUp, type Amount } from '@/logic/numbers/decimal';
import type { Format } from '@/logic/numbers/format';

import { daysText, present, type Figure, type Line, type Remark, type Report } from '../report';
import { quotedText, referenceFootnote, referenceLabel, referenceName } from './reference';

export type BoxAnswer = Answer<BoxInputs, BoxResult>;

export const rateText = (rate: Amount | null | undefined, format: Format): string => format.percent(rate, 4);

/** Green when the box beats the reference for this side, red when it loses, and neither for a tie. */
function comparisonHue(deal: Deal | null | undefined): 'green' | 'red' | 'blue' {
  const advantage = roundHalfUp(deal?.comparison?.advantage ?? 0, 2);
  return advantage.isZero() ? 'blue' : advantage.isNegative() ? 'red' : 'green';
}

const VERDICTS: Record<Side, Record<'verb' | 'green' | 'red', string>> = {
  borrow: { verb: 'Borrowing by this box costs', green: 'less', red: 'more' },
  lend: { verb: 'Lending by this box earns', green: 'more', red: 'less' },
};

function comparisonRemark({ inputs, result: { deal, reference } }: BoxAnswer, format: Format): Remark | null {
  if (!deal?.comparison || !reference) return null;
  const tone = comparisonHue(deal);
  const verdict = VERDICTS[sideOf(inputs)];
  const over = `over ${daysText(inputs.dte, format)}${inputs.fees ? ', after fees' : ''}.`;
  const text =
    tone === 'blue'
      ? `This box matches ${referenceName(reference)} ${over}`
      : `${verdict.verb} ${format.money(deal.comparison.advantage.abs())} ${verdict[tone]} than at ${referenceName(reference)} ${over}`;
  return { id: 'comparison', text, tone };
}

interface Shown {
  mode: BoxInputs['mode'];
  /** Known even while a field is invalid, so that the card keeps its shape. */
  hasReference: boolean;
  stale: boolean;
}

export function boxReport(
  { mode, hasReference, stale }: Shown,
  answer: BoxAnswer | null,
  format: Format,
): Report {
  const result = answer?.result;
  const { deal, reference, unusual } = result ?? {};
  const rate: Figure = { id: 'rate', label: 'Rate', value: rateText(deal?.rate, format) };
  const premium: Figure = { id: 'premium', label: 'Premium', value: format.money(result?.premium) };
  const hue = comparisonHue(deal);

  const comparison: Figure[] = [
    {
      id: 'refRate',
      label: reference ? referenceLabel(reference) : 'Reference',
      value: reference ? quotedText(reference, format) : format.percent(null),
    },
    { id: 'refEffective', label: 'Like for like', value: rateText(reference?.effective, format) },
    {
      id: 'spreadBps',
      label: 'Spread',
      value: format.basisPoints(deal?.comparison?.spreadBps),
      tone: hue === 'blue' ? 'primary' : hue,
    },
  ];

  return {
    headline:
      mode === 'inverse'
        ? { ...premium, label: 'Premium for one box', tone: deal ? 'blue' : 'primary' }
        : { ...rate, label: mode === 'credit' ? 'Implied borrowing rate' : 'Implied lending rate' },
    figures: [
      ...(hasReference ? comparison : []),
      mode === 'inverse' ? rate : premium,
      { id: 'points', label: 'In points', value: format.number(result?.points, 2, 4) },
      answer?.inputs.fees
        ? { id: 'rateAfterFees', label: 'After fees', value: rateText(deal?.rateAfterFees, format) }
        : { id: 'interest', label: 'Interest', value: format.money(result?.interest) },
    ],
    footnote: reference ? referenceFootnote(reference, stale) : undefined,
    remarks: present<Remark>(
      unusual && {
        id: 'unusual',
        tone: 'orange',
        text: 'This rate is far from any market rate. Check the price, the strikes and the days.',
      },
      answer && comparisonRemark(answer, format),
    ),
  };
}

export function rateScale(deal: Deal, reference: Reference, format: Format) {
  const [box, other] = [rateText(deal.rateAfterFees, format), rateText(reference.effective, format)];
  return {
    box: {
      rate: deal.rateAfterFees,
      name: deal.rateAfterFees === deal.rate ? 'This box' : 'Box after fees',
      value: box,
      hue: comparisonHue(deal),
    },
    reference: {
      rate: reference.effective,
      name: reference.source === 'annual' ? 'Typed rate' : `${referenceLabel(reference)}, converted`,
      value: other,
      hue: 'secondary' as const,
    },
    description: `The box at ${box} against ${referenceName(reference)} at ${other}, both effective annual.`,
  };
}

export const boxTrade = ({ inputs, result }: BoxAnswer, format: Format): Line[] => [
  { label: 'Strikes', value: `${format.number(inputs.lowK)} / ${format.number(inputs.highK)}` },
  { label: 'To expiry', value: daysText(inputs.dte, format) },
  { label: 'Contracts', value: format.number(inputs.contracts ?? 1) },
  { label: 'Fees', value: format.money(inputs.fees) },
  {
    label: sideOf(inputs) === 'borrow' ? 'Received today' : 'Paid today',
    value: format.money(result.deal?.cashToday),
  },
  { label: 'At expiry', value: format.money(result.deal?.cashAtExpiry) },
];

export const boxTitle = (inputs: BoxInputs): string =>
  `${inputs.index} box · ${sideOf(inputs) === 'borrow' ? 'borrowing' : 'lending'}`;
