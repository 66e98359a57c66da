import { INDICES } from '@/logic/box/indices';
import { sideOf } from '@/logic/box/inputs';
import { MONEY_MARKET_YEAR } from '@/logic/box/rates';
import type { Reference } from '@/logic/box/reference';
import { roundHalfUp } from '@/logic/numbers/decimal';
import type { Format } from '@/logic/numbers/format';

import { counted } from '../counts';
import { feesTerm, knownSections, present, type Line, type Section } from '../report';
import { quotedText, referenceLabel, referenceName } from './reference';
import { rateText, type BoxAnswer } from './report';

function conversionLines(reference: Reference, format: Format): Line[] {
  const quoted = quotedText(reference, format);
  if (reference.source === 'annual')
    return [{ label: 'Typed rate', value: quoted, working: 'Taken as effective annual' }];
  const perDay = format.percent(reference.quoted.div(MONEY_MARKET_YEAR), 6);
  return [
    {
      label: `${referenceLabel(reference)}${reference.date ? ' as published' : ''}`,
      value: quoted,
      working: 'Simple overnight, ACT/360',
    },
    { label: 'For one day', value: perDay, working: `${quoted} ÷ 360` },
    {
      label: 'Like for like',
      value: rateText(reference.effective, format),
      working: `(1 + ${perDay})^365 − 1, the app’s own conversion`,
    },
  ];
}

export function boxBreakdown({ inputs, result }: BoxAnswer, format: Format): Section[] {
  const { deal, reference, width, target } = result;
  if (!deal) return [];
  const { money, number } = format;
  const borrows = sideOf(inputs) === 'borrow';
  const days = number(inputs.dte);
  const contracts = counted(inputs.contracts ?? 1, 'contract', format);
  const [today, atExpiry, interest] = [money(deal.cashToday), money(deal.cashAtExpiry), money(deal.interest)];
  // A solved premium has parts of a cent, which many contracts multiply.
  const premiumPlaces = 2 + Math.ceil(Math.log10(inputs.contracts ?? 1));
  const afterFees = inputs.fees ? ', after fees' : '';
  const effective = (end: string, start: string) => `(${end} ÷ ${start})^(365 ÷ ${days}) − 1`;

  return knownSections(
    {
      heading: 'Cash',
      lines: present<Line>(
        target !== null && {
          label: 'Premium for one box',
          value: money(deal.premium),
          working: `${money(width)} ÷ (1 + ${rateText(target, format)})^(${days} ÷ 365)`,
        },
        {
          label: borrows ? 'Received today' : 'Paid today',
          value: today,
          working: `${format.exact(roundHalfUp(deal.premium, premiumPlaces))} × ${contracts}${feesTerm(borrows ? '−' : '+', inputs.fees, format)}`,
        },
        {
          label: borrows ? 'Paid at expiry' : 'Received at expiry',
          value: atExpiry,
          working: `(${number(inputs.highK)} − ${number(inputs.lowK)}) × ${money(INDICES[inputs.index].multiplier, 0)} × ${contracts}`,
        },
        { label: 'Interest', value: interest, working: `${atExpiry} − ${today}`, total: true },
        reference && {
          label: `Interest at ${referenceName(reference)}`,
          value: money(deal.comparison?.interestAtReference),
          working: `${today} × ((1 + ${rateText(reference.effective, format)})^(${days} ÷ 365) − 1)`,
        },
      ),
    },
    {
      heading: 'The box’s rate',
      lines: present<Line>(
        {
          label: 'Effective annual',
          value: rateText(deal.rate, format),
          working: effective(money(width), money(deal.premium)),
          total: true,
        },
        inputs.fees && {
          label: 'Effective, after fees',
          value: rateText(deal.rateAfterFees, format),
          working: effective(atExpiry, today),
          total: true,
        },
        {
          label: `Simple ACT/365${afterFees}`,
          value: rateText(deal.simple365, format),
          working: `${interest} ÷ ${today} × 365 ÷ ${days}`,
        },
        {
          label: `Simple ACT/360${afterFees}`,
          value: rateText(deal.simple360, format),
          working: `${interest} ÷ ${today} × 360 ÷ ${days}`,
        },
      ),
      note: 'Brokers and forums usually quote one of the simple rates.',
    },
    {
      heading: 'The reference',
      lines: reference
        ? [
            ...conversionLines(reference, format),
            {
              label: 'Spread',
              value: format.basisPoints(deal.comparison?.spreadBps),
              working: `${rateText(deal.rateAfterFees, format)} − ${rateText(reference.effective, format)}`,
              total: true,
            },
          ]
        : [],
      note:
        reference?.source === 'annual'
          ? undefined
          : 'An overnight rate is not a rate for the term: this assumes that it stays unchanged until expiry.',
    },
  );
}
