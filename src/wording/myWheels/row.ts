import { format as formatDate } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

import { daysApart, type CalendarDate } from '@/logic/dates/calendarDate';
import { tickerOf, type Uncounted } from '@/logic/myWheels/copies';
import {
  isClosed,
  isUnderWater,
  netProfitOf,
  nextToExpire,
  type SavedOption,
} from '@/logic/myWheels/overview';
import { given } from '@/logic/numbers/decimal';
import { NO_FIGURE, type Format } from '@/logic/numbers/format';
import { quoteBehind, type DatedQuote } from '@/logic/quote';
import type { WheelRecord } from '@/logic/records/calculation';
import { isInTheMoney, isPastExpiry } from '@/logic/wheel/openOptions';

import { counted } from '../counts';
import { present, profitTone, type FigureTone } from '../report';
import { dayText } from '../wheel/day';
import { standingText } from '../wheel/rows';

export interface Words {
  text: string;
  tone?: FigureTone;
}

export const nameOf = (record: WheelRecord): string => tickerOf(record) || record.title;

const NAMED = 4;

export const someOf = (names: readonly string[]): string =>
  names.length > NAMED + 1
    ? `${names.slice(0, NAMED).join(', ')} and ${names.length - NAMED} more`
    : names.join(', ');

export const optionName = ({ type, strike, bought }: SavedOption, format: Format): string =>
  present(bought && 'bought', strike !== null && format.number(strike), type).join('\u00a0');

export const optionsText = (option: SavedOption, format: Format): string =>
  `${format.number(option.contracts)}\u00a0×\u00a0${optionName(option, format)}`;

const WEEK = 7;

export function expiryWords(option: SavedOption, today: CalendarDate): Words {
  const { expiry } = option;
  if (expiry === null) return { text: 'No expiry set', tone: 'secondary' };
  if (isPastExpiry(option, today)) return { text: `Was due ${dayText(expiry, today)}`, tone: 'orange' };
  const days = daysApart(today, expiry);
  if (days < 2) return { text: days === 0 ? 'Expires today' : 'Expires tomorrow', tone: 'orange' };
  const weekday = formatDate(parseISO(expiry), 'EEE');
  return { text: `${weekday} ${dayText(expiry, today)}`, tone: days < WEEK ? 'orange' : 'primary' };
}

function holdingText(
  { outputs: { shares, open = [], price, withheld } }: WheelRecord,
  format: Format,
): string {
  const [next, ...later] = open;
  const inTheMoney = next && price !== undefined && isInTheMoney(next, price);
  return present(
    withheld !== 'unmodelled' && shares && counted(shares, 'share', format),
    next && `${optionsText(next, format)}${inTheMoney ? '\u00a0ITM' : ''}`,
    later.length > 0 && `${later.length}\u00a0more`,
  ).join(' · ');
}

function priceWords({ inputs, outputs: { price } }: WheelRecord, context: RowContext): Words {
  if (price === undefined) return { text: 'No price', tone: 'orange' };
  const { format, today, isStale } = context;
  const quote = quoteBehind(inputs);
  if (!quote) return { text: `Price ${format.money(price)}, typed` };
  const dated = `Price ${format.money(price)}, ${dayText(quote.asOf, today)}`;
  return isStale(quote) ? { text: `${dated} (stale)`, tone: 'orange' } : { text: dated };
}

function closedText({ outputs: { income = [] } }: WheelRecord): string {
  const months = income.flatMap(({ month }) => month ?? []).sort();
  const ends = new Set([...months.slice(0, 1), ...months.slice(-1)]);
  return [...ends].map((month) => formatDate(parseISO(month), 'MMM yyyy')).join(' to ') || 'Closed';
}

const WITHHELD = {
  unmodelled: 'No figures after an event that cannot be modelled',
  shareCost: 'Needs the cost of its shares',
  blank: 'Needs a figure or an answer',
};

/** Only the total says whether the user is ahead, so only it has a colour. */
function amountWords(record: WheelRecord, format: Format): Words & { label?: string } {
  const { total, shares } = record.outputs;
  const netProfit = netProfitOf(record);
  if (netProfit === undefined) return { text: NO_FIGURE, tone: 'secondary' };
  if (total !== undefined) return { text: format.money(total), tone: profitTone(total) };
  return { label: shares ? 'Before shares' : 'Net profit', text: format.money(netProfit) };
}

export interface RowContext {
  format: Format;
  today: CalendarDate;
  isStale: (quote: DatedQuote) => boolean;
}

/** Each line has words on its left and on its right. */
function linesOf(record: WheelRecord, context: RowContext): [Words, Words?][] {
  const { format, today } = context;
  const { stage, withheld, annualized, breakevens, shares = 0 } = record.outputs;
  if (!stage) return [[{ text: 'Open it to mend an entry', tone: 'orange' }]];
  const needs: [Words] | undefined = withheld && [{ text: WITHHELD[withheld], tone: 'orange' }];
  if (isClosed(record)) {
    const yearly = annualized === undefined ? undefined : { text: `${format.percent(annualized)} a year` };
    return [needs ?? [{ text: closedText(record) }, yearly]];
  }
  const next = nextToExpire(record);
  const holding = holdingText(record, format);
  const breakeven = given([breakevens?.[0] ?? null], (known) => known);
  const due = next ? expiryWords(next, today) : shares > 0 ? { text: 'No call open' } : undefined;
  return present<[Words, Words?]>(
    holding !== '' && [{ text: holding, tone: 'primary' }, due],
    needs ?? [
      { text: standingText({ stage, breakeven }, format) || 'No breakeven' },
      priceWords(record, context),
    ],
  );
}

export function wheelRow(record: WheelRecord, context: RowContext) {
  const name = nameOf(record);
  const { title, named } = record;
  return {
    name,
    /** The user's own title, which tells two wheels of one ticker apart. */
    title: named && title !== name ? title : null,
    badge: isUnderWater(record) ? 'Under water' : null,
    amount: amountWords(record, context.format),
    lines: linesOf(record, context),
  };
}

/** The row names its first option, so the question does only when there are others. */
export const askText = ({ outputs }: WheelRecord, option: SavedOption, format: Format): string =>
  outputs.open?.length === 1 ? 'How did it end?' : `The ${optionsText(option, format)}?`;

export const uncountedText = ({ why }: Uncounted): string =>
  why === 'whatIf' ? 'What-if' : 'Looks like a copy';

/** Tells a wheel from others of its ticker. */
export const whichWheel = (record: WheelRecord): string =>
  present(
    record.title !== nameOf(record) && record.title,
    isClosed(record) ? closedText(record) : 'Open',
  ).join(' · ');
