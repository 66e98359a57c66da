import type { CalendarDate } from '@/logic/dates/calendarDate';
import { daysUntil, termStart, type Term } from '@/logic/strategies/term';

import { writtenDate } from './dates';

export const TERM = { expiry: 'Expiry', hint: 'Fills in the days', recount: 'Count from today' };

/** Says so when the days were not counted from today. */
export function termNote(term: Term, today: CalendarDate) {
  if (term.expiry === null) return null;
  if (daysUntil(term.expiry, today) < 0) return { text: 'This expiry has passed.', canRecount: false };
  const start = termStart(term, today);
  return start === today
    ? null
    : { text: `The days are counted from ${writtenDate(start)}.`, canRecount: true };
}
