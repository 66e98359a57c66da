import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';

/** A day written 2026-03-14, the same in every time zone. Such strings sort as their dates do. */
export type CalendarDate = string;

export const calendarDate = (moment: Date): CalendarDate => formatISO(moment, { representation: 'date' });

export const today = (): CalendarDate => calendarDate(new Date());

export const daysAfter = (date: CalendarDate, days: number): CalendarDate =>
  calendarDate(addDays(parseISO(date), days));

export const daysApart = (from: CalendarDate, to: CalendarDate): number =>
  differenceInCalendarDays(parseISO(to), parseISO(from));

const FRIDAY = 5;

export const fridayFrom = (date: CalendarDate): CalendarDate =>
  daysAfter(date, (FRIDAY - parseISO(date).getDay() + 7) % 7);
