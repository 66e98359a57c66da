import { daysAfter, daysApart, type CalendarDate } from '../dates/calendarDate';

/** A number of days, and the expiry that it was filled in from, if it was. */
export interface Term {
  days: number | null;
  expiry: CalendarDate | null;
}

/** A same-day trade counts as one day. An expiry that has passed gives a negative count. */
export const daysUntil = (expiry: CalendarDate, today: CalendarDate): number => daysApart(today, expiry) || 1;

/** The day from which the days were counted. They belong to that day's premium, so they never shrink by themselves. */
export const termStart = ({ days, expiry }: Term, today: CalendarDate): CalendarDate =>
  expiry === null || days === null || daysUntil(expiry, today) === days ? today : daysAfter(expiry, -days);

export const termEnd = ({ days, expiry }: Term, today: CalendarDate): CalendarDate | null =>
  expiry ?? (days === null ? null : daysAfter(today, days));
