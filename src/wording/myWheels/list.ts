import type { CalendarDate } from '@/logic/dates/calendarDate';
import { incomeIn } from '@/logic/myWheels/income';
import { monthOf } from '@/logic/myWheels/months';
import { dueSoon, standingOf, type Overview, type Standing } from '@/logic/myWheels/overview';
import type { Format } from '@/logic/numbers/format';
import { quoteBehind } from '@/logic/quote';

import { counted } from '../counts';
import { present, profitTone, type Figure, type Help } from '../report';
import { monthName } from './income';
import { PICKER } from './picker';
import { expiryWords, nameOf, optionsText, type RowContext, type Words } from './row';

export const MY_WHEELS = {
  title: PICKER.myWheels,
  newWheel: 'New wheel',
  refreshPrices: 'Refresh prices',
  import: 'Import',
  exportTrades: 'Export trades',
  closed: 'Closed',
  uncounted: 'Not counted',
  uncountedNote: 'These are in no total, income or export.',
  countIt: 'Count it',
  loading: 'Reading your wheels',
  failed: 'Your wheels could not be read',
  failedHint: 'Nothing was changed or lost.',
  retry: 'Try again',
  empty: 'No wheels yet',
  emptyHint:
    'Save a wheel and it stays here, with what expires next, its breakeven against the price, and each month’s income.',
  importFile: 'Import from your broker',
};

export const MY_WHEELS_HELP: Help[] = [
  {
    heading: 'The total',
    text: 'Net profit, plus the shares’ gain or loss at the price, less what sold options are in the money (ITM) by. A wheel is under water while that is below zero. Without a price only the net profit is known, and it has no colour.',
  },
  {
    heading: 'Prices',
    text: 'Refresh prices looks up the ticker of each open wheel, and keeps the price with its date. Nothing is looked up until you tap it. Prices are delayed.',
  },
  {
    heading: 'After an expiry',
    text: 'An option past its expiry counts as open until you say how it ended. If you bought it back or rolled it, or only some contracts were assigned, open the wheel.',
  },
  {
    heading: 'Not counted',
    text: 'A duplicate is a what-if. A wheel that starts with the same trade as another, such as one that came back from a backup, looks like a copy. Neither adds to any figure until you tap Count it.',
  },
  {
    heading: 'Export trades',
    text: 'A CSV with one row for each sale, buyback, expiry, assignment and dividend. Import reads it back, and reads any spreadsheet laid out like it.',
  },
];

/** While a wheel lacks its price, the sum could hide a loss, so it has no colour and another name. */
function totalFigure({ amount, complete, anyPriced }: Standing, format: Format): Figure {
  const label = complete ? 'Total' : anyPriced ? 'Total so far' : 'Net profit so far';
  return {
    id: 'allTotal',
    label,
    value: format.money(amount),
    tone: complete ? profitTone(amount) : 'primary',
  };
}

const countsText = (
  { open, closed, underWater, unpriced, unknown }: Standing,
  stale: number,
  format: Format,
): string =>
  present(
    open > 0 ? `${open} open` : `${closed} closed`,
    underWater > 0 && `${underWater} under water`,
    stale > 0 && counted(stale, 'stale price', format),
    unpriced > 0 && `${unpriced} without a price`,
    unknown > 0 && `${unknown} without figures`,
  )
    .map((part) => part.replaceAll(' ', '\u00a0'))
    .join(' · ');

/** The top of My wheels, and its card on Strategies. */
export function summary({ counted: records, open }: Overview, { today, format, isStale }: RowContext) {
  const stale = open.flatMap(({ inputs }) => quoteBehind(inputs) ?? []).filter(isStale).length;
  const standing = standingOf(records);
  const month = monthOf(today);
  return {
    total: totalFigure(standing, format),
    counts: records.length > 0 ? countsText(standing, stale, format) : 'None counted',
    income: {
      id: 'monthIncome',
      label: `${monthName(month)} income`,
      value: format.money(incomeIn(records, month).total),
    },
  };
}

/** The outcomes that wait, and the next expiry. */
export function upNext(overview: Overview, today: CalendarDate, format: Format): [Words, Words?][] {
  const { waiting, next } = dueSoon(overview, today);
  const [first, ...others] = next;
  const more = others.length > 0 ? ` and ${others.length}\u00a0more` : '';
  return present<[Words, Words?]>(
    waiting > 0 && [{ text: `${counted(waiting, 'option', format)} past expiry`, tone: 'orange' }],
    first && [
      { text: `${nameOf(first.record)} ${optionsText(first.option, format)}${more}`, tone: 'primary' },
      expiryWords(first.option, today),
    ],
  );
}
