import type { Dating } from '@/logic/box/dating';
import type { Held } from '@/logic/box/held';
import type { Side } from '@/logic/box/inputs';
import type { CalendarDate } from '@/logic/dates/calendarDate';
import type { Format } from '@/logic/numbers/format';

import { writtenDate } from '../dates';
import { daysText, present, profitTone, type Figure, type Line } from '../report';
import { rateText } from './terms';

export const HELD = {
  newBox: 'Price a new box from this one',
  closePrice: { label: 'Today’s price', hint: 'Points, to close early' },
};

export const heldHeading = ({ date }: Dating): string => `As traded on ${writtenDate(date)}`;

export const heldFigures = (held: Held | null | undefined, format: Format): Figure[] => [
  { id: 'daysLeft', label: 'Days left', value: format.number(held?.daysLeft) },
  {
    id: 'interestSoFar',
    label: held?.daysLeft === 0 ? 'Interest' : 'Interest so far',
    value: format.money(held?.interest),
  },
  { id: 'valuePoints', label: 'Value, points', value: format.number(held?.points, 2, 2) },
];

export const valueLine = (held: Held | null | undefined, side: Side, format: Format): Line => ({
  id: 'value',
  label: `${side === 'borrow' ? 'Owed' : 'Worth'} ${held?.daysLeft === 0 ? 'at expiry' : 'today, at its rate'}`,
  value: format.money(held?.value),
});

const CLOSING = {
  borrow: {
    cash: 'Buying it back costs',
    against: 'Against what is owed',
    soFar: 'The loan cost',
    rest: 'lending',
  },
  lend: {
    cash: 'Selling it brings',
    against: 'Against its worth',
    soFar: 'The deposit earned',
    rest: 'borrowing',
  },
};

export function closingLines(
  closing: NonNullable<Held['closing']>,
  { side, hasFees, today }: { side: Side; hasFees: boolean; today: CalendarDate },
  format: Format,
): Line[] {
  const words = CLOSING[side];
  const { rateSoFar, rateForRest } = closing;
  return present<Line>(
    {
      id: 'closeCash',
      label: words.cash,
      value: format.money(closing.cash),
      working:
        present(
          closing.date !== today && `At the price typed on ${writtenDate(closing.date)}.`,
          hasFees && 'With the same fees again.',
        ).join(' ') || undefined,
    },
    {
      id: 'closeGain',
      label: words.against,
      value: format.change(closing.gain),
      tone: profitTone(closing.gain),
    },
    rateSoFar !== null && {
      id: 'closeRate',
      label: words.soFar,
      value: rateText(rateSoFar, format),
      working: `${format.money(closing.interest)} over ${daysText(closing.daysOut, format)}`,
      total: true,
    },
    rateForRest !== null && {
      id: 'remainingRate',
      label: `Closing is like ${words.rest} at`,
      value: rateText(rateForRest, format),
      working: `For the last ${daysText(closing.daysLeft, format)} of the loan`,
    },
  );
}
