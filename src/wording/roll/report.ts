import type { Amount } from '@/logic/numbers/decimal';
import { NO_FIGURE, type Format } from '@/logic/numbers/format';
import { strikesOf } from '@/logic/roll/inputs';

import { writtenDate } from '../dates';
import { daysText, present, type Line, type Remark, type Report } from '../report';
import { partTone } from '../tones';
import { A_FIX } from '../waiting';
import { rollNeeds } from './needs';
import { wordedVerdict, type RollAnswer } from './verdict';

export const dailyYield = (value: Amount | null | undefined, format: Format) => format.percent(value, 3, 4);

function footnote({ result }: RollAnswer, format: Format): Remark | undefined {
  const { intrinsicInCredit, timeValueGained, holdPerDay, rollPerDay, oldIntrinsic, daysLeft } = result;
  const notes = present(
    intrinsicInCredit?.isZero() === false &&
      `The yield counts ${format.money(timeValueGained)} of time value, not the ${format.money(intrinsicInCredit.abs())} of intrinsic value ${intrinsicInCredit.gt(0) ? 'sold' : 'bought back'}.`,
    (holdPerDay ?? rollPerDay) &&
      (oldIntrinsic
        ? '$/day is each option’s time value, from today.'
        : '$/day is from today, if both options are out of the money.'),
    daysLeft === 0 && 'Your option has no days left.',
  );
  return notes.length > 0 ? { id: 'note', text: notes.join(' '), tone: 'secondary' } : undefined;
}

const remarks = ({ inputs, result }: RollAnswer, format: Format): Remark[] =>
  present<Remark>(
    result.daysEarlier && {
      id: 'expiresEarlier',
      tone: 'orange',
      text: `The new option expires ${daysText(result.daysEarlier, format)} before the one you hold. Check its days, unless you mean to roll in.`,
    },
    (result.oldTimeValue?.lt(0) || result.newTimeValue?.lt(0)) && {
      id: 'belowIntrinsic',
      tone: 'orange',
      text: `The ${result.oldTimeValue?.lt(0) ? 'buyback' : 'new premium'} is below its intrinsic value. Check the price, the strike, and that this is a ${inputs.type}.`,
    },
  );

export function rollReport(answer: RollAnswer | null, format: Format): Report {
  const { money, percent } = format;
  const result = answer?.result;
  const needs = answer && rollNeeds(answer.inputs);
  const verdict = wordedVerdict(answer, format);
  return {
    headline: {
      id: 'netCredit',
      label: 'Net roll credit',
      value: money(result?.netCredit),
      tone: partTone(result?.netCredit, result?.totalAtPrice ?? result?.totalIfExpires),
      waitsFor: needs ? needs.netCredit : A_FIX,
      second: { label: 'Verdict', value: verdict.word, tone: verdict.tone },
    },
    verdict,
    figures: [
      {
        id: 'origDaily',
        label: 'Orig. daily',
        value: dailyYield(result?.origDaily, format),
        waitsFor: needs?.original,
      },
      {
        id: 'origAnnual',
        label: 'Orig. annual',
        value: percent(result?.origAnnual),
        waitsFor: needs?.original,
      },
      {
        id: 'holdPerDay',
        label: 'Hold $/day',
        value: money(result?.holdPerDay),
        waitsFor: needs?.holdPerDay,
      },
      {
        id: 'newDaily',
        label: 'Roll daily',
        value: dailyYield(result?.newDaily, format),
        waitsFor: needs?.rolled,
      },
      { id: 'newAnnual', label: 'Roll annual', value: percent(result?.newAnnual), waitsFor: needs?.rolled },
      {
        id: 'rollPerDay',
        label: 'Roll $/day',
        value: money(result?.rollPerDay),
        waitsFor: needs?.rollPerDay,
      },
    ],
    footnote: answer ? footnote(answer, format) : undefined,
    remarks: answer ? remarks(answer, format) : [],
  };
}

/** The trade as it appears on a shared image. */
export function rollTrade({ inputs, result }: RollAnswer, format: Format): Line[] {
  const { origStrike, newStrike } = strikesOf(inputs);
  const option = (strike: number | null) =>
    strike === null ? NO_FIGURE : `${format.number(strike)} ${inputs.type}`;
  return [
    { label: 'Underlying price', value: format.exact(inputs.underlyingPrice) },
    { label: 'Buy to close', value: option(origStrike) },
    { label: 'Original premium', value: format.exact(inputs.origPremium) },
    { label: 'Original term', value: daysText(inputs.origDaysTotal, format) },
    { label: 'Held for', value: daysText(inputs.origDaysHeld, format) },
    { label: 'Buyback cost', value: format.exact(inputs.buyback) },
    { label: 'Contracts', value: format.number(inputs.contracts) },
    { label: 'Sell to open', value: option(newStrike) },
    { label: 'New premium', value: format.exact(inputs.newPremium) },
    { label: 'New expiry', value: inputs.newExpiry ? writtenDate(inputs.newExpiry) : NO_FIGURE },
    { label: 'New term', value: daysText(inputs.newDte, format) },
    { label: 'New contracts', value: format.number(inputs.newContracts) },
    { label: 'Margin per contract', value: format.money(inputs.margin) },
    { label: 'Fees', value: format.money(inputs.fees === null ? null : result.fees) },
  ];
}
