import type { Format } from '@/logic/numbers/format';
import type { WheelFigures } from '@/logic/wheel/figures';
import { isCycle } from '@/logic/wheel/inputs';

import { limitText, maxLossFigure, present, type Line } from '../report';
import { partTone } from '../tones';
import { leadingFigures, missingDateText, namedFigures, type FigureName, type WheelAnswer } from './figures';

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

const WORKING: Partial<Record<FigureName, string>> = {
  realized: 'The net profit without the open options',
  annualized: 'On the net profit alone',
  periodReturn: 'On the net profit alone',
};

const BELOW: FigureName[] = ['realized', 'premiumsKept', 'periodReturn', 'annualized'];

/** What the top card leaves out. A gain on one part is coloured only while the whole is ahead. */
export function positionLines(answer: WheelAnswer | null, format: Format): Line[] {
  const result = answer?.result;
  const figures = result?.figures;
  const { unrealized, optionsInTheMoney, distance, total, missingDate } = figures ?? {};
  const open = figures?.stage !== 'closed';
  const named = namedFigures(result, format);
  const onTop = leadingFigures(result);
  return present<Line>(
    unrealized && {
      id: 'unrealized',
      label: 'Unrealized gain on the shares',
      value: format.change(unrealized),
      tone: partTone(unrealized, total),
    },
    optionsInTheMoney?.isZero() === false && {
      id: 'inTheMoney',
      label: 'Open options in the money',
      value: format.change(optionsInTheMoney),
      tone: partTone(optionsInTheMoney, total),
      working: 'If they ended at this price',
    },
    distance &&
      figures?.breakeven?.gt(0) && {
        id: 'distance',
        label: 'Price against breakeven',
        value: format.change(distance),
        tone: partTone(distance, total),
        working: distanceNote(figures, format),
      },
    ...BELOW.filter((name) => !onTop.includes(name)).map((name) => ({
      ...named[name],
      working:
        name === 'annualized' && missingDate
          ? missingDateText(missingDate)
          : open
            ? WORKING[name]
            : undefined,
    })),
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

/** For the shared image. */
export const wheelTrade = (answer: WheelAnswer, format: Format): Line[] => [
  { label: 'Cycles', value: format.number(answer.inputs.cycles.filter(isCycle).length) },
  { label: 'Price paid', value: format.money(answer.result.figures?.pricePaid) },
  { label: 'Underlying price', value: format.exact(answer.result.price) },
  ...positionLines(answer, format),
];
