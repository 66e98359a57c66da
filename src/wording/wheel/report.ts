import type { Answer } from '@/logic/forms/calculator';
import type { Decimal } from '@/logic/numbers/decimal';
import type { Format } from '@/logic/numbers/format';
import type { WheelResult } from '@/logic/wheel/calculator';
import type { WheelFigures } from '@/logic/wheel/figures';
import { isCycle, type WheelInputs } from '@/logic/wheel/inputs';

import {
  daysText,
  limitText,
  maxLossFigure,
  present,
  profitTone,
  returnFigures,
  type Figure,
  type Line,
  type Remark,
  type Report,
} from '../report';

export type WheelAnswer = Answer<WheelInputs, WheelResult>;

export const breakevenText = (value: Decimal | null | undefined, format: Format): string =>
  value?.lte(0) ? 'Cost fully recovered' : format.money(value);

function footnote({ figures, needs, rows }: WheelResult): Remark | undefined {
  const note = (text: string, tone: Remark['tone']): Remark => ({ id: 'note', text, tone });
  const asking = rows.find(({ index }) => needs.get(index) === 'lot' || needs.get(index) === 'strike');
  if (asking)
    return note(
      `Entry ${asking.index + 1} needs ${needs.get(asking.index) === 'lot' ? 'an answer' : 'its strike'}.`,
      'orange',
    );
  if (!figures) return undefined;
  const { breakeven, books, stage, everHeldShares, missingDate } = figures;
  const text = present(
    breakeven && books.fees.gt(0) && 'The breakeven is before fees; all-in counts them.',
    stage === 'closed' &&
      (everHeldShares ? 'This wheel is closed.' : 'No shares are held. Enter a cost basis if you hold some.'),
    missingDate &&
      `Annualizing needs entry ${missingDate.row.index + 1}’s ${missingDate.date === 'end' ? 'end date' : 'date'}.`,
  ).join(' ');
  return text ? note(text, 'secondary') : undefined;
}

function distanceNote(
  { distance, distanceShare, movesBreakeven, risk }: WheelFigures,
  format: Format,
): string {
  if (movesBreakeven && risk) {
    const zeros = risk.breakevens.map((price) => format.money(price)).join(' and ');
    return zeros
      ? `With the open options assigned, the campaign is at zero at ${zeros}`
      : 'With the open options assigned, no price brings the campaign to zero';
  }
  return distance?.isNegative()
    ? `It must rise ${format.percent(distanceShare?.abs())} to get there`
    : `It can fall ${format.percent(distanceShare)} before it gets there`;
}

export function wheelReport(answer: WheelAnswer | null, format: Format): Report {
  const figures = answer?.result.figures;
  const stage = figures?.stage;
  const closed = stage === 'closed' || stage === 'callOpen';
  const breakeven: Figure = {
    id: 'breakevens',
    label: stage === 'putOpen' ? 'Breakeven if assigned' : 'Adjusted breakeven',
    value: breakevenText(answer?.result.breakeven, format),
    tone: answer?.result.breakeven?.lte(0) ? 'green' : 'primary',
  };
  const profit: Figure = {
    id: 'netProfit',
    label: 'Net profit',
    value: format.money(figures?.netProfit),
    tone: profitTone(figures?.netProfit),
  };

  return {
    headline: closed ? { ...profit, label: stage === 'closed' ? 'Final result' : 'Net profit' } : breakeven,
    figures: [
      closed
        ? { ...breakeven, label: 'Breakeven' }
        : { id: 'allInBreakeven', label: 'All-in', value: breakevenText(figures?.allInBreakeven, format) },
      { id: 'shares', label: 'Shares held', value: format.number(figures?.books.shares) },
      { id: 'premiumsKept', label: 'Premiums kept', value: format.money(figures?.books.premiumsKept) },
      closed ? { id: 'days', label: 'Length', value: daysText(figures?.days ?? null, format) } : profit,
      ...returnFigures(figures, format),
    ],
    footnote: answer ? footnote(answer.result) : undefined,
    remarks: [],
  };
}

export function positionLines(answer: WheelAnswer | null, format: Format): Line[] {
  const figures = answer?.result.figures;
  const { unrealized, totalProfit, atExpiry, distance } = figures ?? {};
  const open = figures?.stage !== 'closed';
  return present<Line>(
    unrealized && {
      id: 'unrealized',
      label: 'Unrealized gain on the shares',
      value: format.change(unrealized),
      tone: profitTone(unrealized),
    },
    totalProfit && {
      id: 'totalProfit',
      label: 'With the net profit',
      value: format.change(totalProfit),
      tone: profitTone(totalProfit),
      working: atExpiry ? 'If the open options expired worthless' : undefined,
      total: !atExpiry,
    },
    atExpiry && {
      id: 'atExpiry',
      label: 'At expiry, at this price',
      value: format.change(atExpiry),
      tone: profitTone(atExpiry),
      working: 'With the options that are in the money assigned',
      total: true,
    },
    distance &&
      figures?.breakeven?.gt(0) && {
        id: 'distance',
        label: 'Price against breakeven',
        value: format.change(distance),
        tone: profitTone(distance),
        working: distanceNote(figures, format),
      },
    open && {
      id: 'maxProfit',
      label: 'Max profit',
      value: limitText(figures?.maxProfit, format),
      working: figures?.maxProfit === 'unlimited' ? 'While any shares have no open call on them' : undefined,
    },
    open && maxLossFigure(figures?.maxLoss, format),
    { id: 'capital', label: 'Most capital tied up', value: format.money(figures?.capital) },
  );
}

export const wheelTrade = (answer: WheelAnswer, format: Format): Line[] => [
  { label: 'Cycles', value: format.number(answer.inputs.cycles.filter(isCycle).length) },
  { label: 'Price paid', value: format.money(answer.result.figures?.pricePaid) },
  { label: 'Underlying price', value: format.exact(answer.inputs.underlyingPrice) },
  ...positionLines(answer, format),
];
