import { daysAfter, daysApart, type CalendarDate } from '../dates/calendarDate';
import { settlementAfter } from './calendar';
import { INDICES } from './indices';
import type { BoxInputs } from './inputs';
import type { BoxProblem } from './problem';

export const MAX_YEARS = 6;

export interface Term {
  tradeDate: CalendarDate;
  /** The expiry, or the day on which typed days run out. */
  end: CalendarDate;
  days: number;
  /** The days that the cash is out. */
  loanDays: number;
  /** When the cash moves. Null for typed days, which name no expiry and are taken as the loan's length. */
  settles: { first: CalendarDate; last: CalendarDate } | null;
}

const yearsAfter = (date: CalendarDate, years: number) =>
  `${Number(date.slice(0, 4)) + years}${date.slice(4)}`;

export function termOf(
  { index, expiry, dte }: Pick<BoxInputs, 'index' | 'expiry' | 'dte'>,
  tradeDate: CalendarDate,
): Term | BoxProblem | null {
  if (expiry === null) {
    if (dte === null) return null;
    return { tradeDate, end: daysAfter(tradeDate, dte), days: dte, loanDays: dte, settles: null };
  }
  if (expiry <= tradeDate) return { code: 'expiryNotAhead', tradeDate };
  if (expiry > yearsAfter(tradeDate, MAX_YEARS)) return { code: 'expiryTooFar', years: MAX_YEARS };

  const { market } = INDICES[index];
  const settles = { first: settlementAfter(tradeDate, market), last: settlementAfter(expiry, market) };
  const loanDays = daysApart(settles.first, settles.last);
  if (loanDays === 0) return { code: 'noLoanDays' };
  return { tradeDate, end: expiry, days: daysApart(tradeDate, expiry), loanDays, settles };
}

export const isTerm = (term: Term | BoxProblem | null): term is Term => term !== null && !('code' in term);
