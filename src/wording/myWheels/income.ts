import { format as formatDate } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

import type { Income, IncomeBook } from '@/logic/myWheels/income';
import type { IncomeView } from '@/logic/myWheels/incomeView';
import { INCOME_KINDS, type IncomeKind } from '@/logic/myWheels/monthlyIncome';
import { monthsAfter, type Month } from '@/logic/myWheels/months';
import type { Format } from '@/logic/numbers/format';

import { counted } from '../counts';
import { present, profitTone, type Figure, type Help, type Line } from '../report';
import { nameOf, someOf } from './row';

export const INCOME = {
  title: 'Income',
  allWheels: 'All wheels',
  choose: 'Show the income of',
  earlierYear: 'Earlier year',
  laterYear: 'Later year',
  allYears: 'All years',
  earlierMonth: 'Earlier month',
  laterMonth: 'Later month',
};

export const INCOME_HELP: Help[] = [
  {
    heading: 'Cash by its date',
    text: 'A premium counts in the month that you received it, even while its option is open, and a buyback in the month that you paid it. A month of buybacks can be below zero.',
  },
  {
    heading: 'The three kinds',
    text: 'Options are premiums, less buybacks and bought options, plus their sales, less all fees. Dividends include other cash, such as tax withheld. Shares that were sold or called away gain or lose against their average cost.',
  },
  {
    heading: 'What it adds up to',
    text: 'The years and the undated entries add up to the wheels’ net profit. Shares that you still hold may have lost more than that, so the total is shown too. No figure here is taxable income.',
  },
];

const KINDS: Record<IncomeKind, { name: string; short: string }> = {
  options: { name: 'Options, after fees', short: 'Options' },
  payouts: { name: 'Dividends and other cash', short: 'Dividends' },
  shareGains: { name: 'Gains on shares sold', short: 'Shares' },
};

const written = (month: Month, pattern: string) => formatDate(parseISO(month), pattern);

export const monthName = (month: Month): string => written(month, 'MMMM');
export const monthAndYear = (month: Month): string => written(month, 'MMMM yyyy');

export const yearHeadline = ({ year, income }: IncomeView, format: Format): Figure => ({
  id: 'yearIncome',
  label: `Income in ${year}`,
  value: format.money(income.total),
});

export const monthBars = ({ months }: IncomeView) =>
  months.map(({ month, income }) => ({
    label: written(month, 'MMM'),
    initial: written(month, 'MMMMM'),
    value: income.total.toNumber(),
  }));

export const barsDescription = ({ year, listed }: IncomeView, format: Format): string =>
  `Income by month in ${year}: ${
    listed.map(({ month, income }) => `${monthName(month)} ${format.money(income.total)}`).join(', ') ||
    'none'
  }.`;

export const averageText = ({ average, listed }: IncomeView, format: Format): string =>
  average
    ? `${format.money(average)} a month, over ${counted(listed.length, 'month', format)}`
    : 'No wheel ran in this year';

/** Keeps a year of premiums from passing for a profit while the shares have lost more. */
function stillHeldText({ stillHeld }: IncomeBook, format: Format): string | undefined {
  if (stillHeld === null)
    return 'Before the gain or loss on what you still hold, some of which has no price.';
  const direction = profitTone(stillHeld);
  if (direction === 'primary') return undefined;
  return `Before a ${direction === 'red' ? 'loss' : 'gain'} of ${format.money(stillHeld.abs())} on what you still hold.`;
}

/** What the chart leaves out. */
export const chartNote = (book: IncomeBook, format: Format): string | undefined =>
  present(
    stillHeldText(book, format),
    book.undated && `Entries without a date add ${format.money(book.undated.total)}, in no month.`,
  ).join(' ') || undefined;

/** The month's income and its kinds, each beside the month before and the year. */
export function kindLines({ book, month, year, income }: IncomeView, format: Format): Line[] {
  const before = monthsAfter(month, -1);
  const line = (kind: keyof Income, label: string): Line => ({
    id: `month.${kind}`,
    label,
    value: format.money(book.inMonth(month)[kind]),
    working: `${written(before, 'MMM')}\u00a0${format.money(book.inMonth(before)[kind])} · ${year}\u00a0${format.money(income[kind])}`,
    total: kind === 'total',
  });
  return [line('total', 'Income'), ...INCOME_KINDS.map((kind) => line(kind, KINDS[kind].name))];
}

/** Names the kinds in an amount, unless it is all from options. */
export function kindsText(income: Income, format: Format): string | undefined {
  const kinds = INCOME_KINDS.filter((kind) => !income[kind].isZero());
  if (kinds.every((kind) => kind === 'options')) return undefined;
  return kinds.map((kind) => `${KINDS[kind].short}\u00a0${format.money(income[kind])}`).join(' · ');
}

const incomeLine = (id: string, label: string, income: Income, format: Format): Line => ({
  id: `income.${id}`,
  label,
  value: format.money(income.total),
  working: kindsText(income, format),
});

export const earnersHeading = (month: Month): string => `${monthName(month)}, by wheel`;
export const allEarnersText = (count: number, format: Format): string => `Show all ${format.number(count)}`;

export const monthList = ({ year, listed }: IncomeView, format: Format) => ({
  heading: `Months of ${year}`,
  lines: listed.map(({ month, income }) => incomeLine(month, monthName(month), income, format)),
});

/** The years, down to the net profit and the total. */
export const yearLines = (book: IncomeBook, format: Format): Line[] =>
  present<Line>(
    ...book.years.map((year) => incomeLine(String(year), String(year), book.inYear(year), format)),
    book.undated && {
      id: 'undatedIncome',
      label: 'Undated entries',
      value: format.money(book.undated.total),
      working: present(kindsText(book.undated, format), 'Date an entry to move it to its month').join(' · '),
    },
    { id: 'netProfit', label: 'Net profit', value: format.money(book.netProfit), total: true },
    book.stillHeld &&
      !book.stillHeld.isZero() && {
        id: 'stillHeld',
        label: 'Still held, at the last prices',
        value: format.money(book.stillHeld),
      },
    book.total &&
      !book.total.eq(book.netProfit) && {
        id: 'total',
        label: 'Total',
        value: format.money(book.total),
        tone: profitTone(book.total),
        total: true,
      },
  );

export const leftOutText = ({ leftOut }: IncomeBook): string | null =>
  leftOut.length === 0
    ? null
    : `Left out while the net profit is not known: ${someOf(leftOut.map(nameOf))}. The wheel’s page says what it needs.`;
