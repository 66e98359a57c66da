import { millisecondsInDay } from 'date-fns/constants';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { parseISO } from 'date-fns/parseISO';

const FRESH_DAYS_SINCE_FETCH = 3;
// Longer, because the newest fixing is four days old on any Monday morning.
const FRESH_DAYS_SINCE_DATE = 7;

/** `date` is the figure's own calendar date, compared with the device's calendar day. */
export function isStale(fetchedAt: string, date: string, now: Date): boolean {
  return (
    now.getTime() - parseISO(fetchedAt).getTime() > FRESH_DAYS_SINCE_FETCH * millisecondsInDay ||
    differenceInCalendarDays(now, parseISO(date)) > FRESH_DAYS_SINCE_DATE
  );
}
