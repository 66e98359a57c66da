import { millisecondsInDay } from 'date-fns/constants';
import { formatISO } from 'date-fns/formatISO';

/** A day written 2026-03-14, the same in every time zone. Such strings sort as their dates do. */
export type CalendarDate = string;

export const calendarDate = (moment: Date): CalendarDate => formatISO(moment, { representation: 'date' });

export const today = (): CalendarDate => calendarDate(new Date());

// JavaScript reads a bare date as midnight in UTC, where every day is equally long.
export const daysAfter = (date: CalendarDate, days: number): CalendarDate =>
  new Date(Date.parse(date) + days * millisecondsInDay).toISOString().slice(0, 10);

export const daysApart = (from: CalendarDate, to: CalendarDate): number =>
  (Date.parse(to) - Date.parse(from)) / millisecondsInDay;

/** Sunday is 0. */
export const weekdayOf = (date: CalendarDate): number => new Date(date).getUTCDay();

/** The first such weekday on or after a date. */
export const weekdayFrom = (weekday: number, date: CalendarDate): CalendarDate =>
  daysAfter(date, (weekday - weekdayOf(date) + 7) % 7);

const FRIDAY = 5;

export const fridayFrom = (date: CalendarDate): CalendarDate => weekdayFrom(FRIDAY, date);
