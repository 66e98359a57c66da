import type { CalendarDate } from '../dates/calendarDate';

/** A month written 2026-03. Such strings sort as their months do. */
export type Month = string;

export const monthOf = (date: CalendarDate): Month => date.slice(0, 7);

export const yearOf = (month: Month): number => Number(month.slice(0, 4));

/** Takes the number of months since January of the year 0. */
const numbered = (count: number): Month =>
  `${String(Math.floor(count / 12)).padStart(4, '0')}-${String((count % 12) + 1).padStart(2, '0')}`;

export const monthsOf = (year: number): Month[] =>
  Array.from({ length: 12 }, (_, at) => numbered(year * 12 + at));

export const monthsAfter = (month: Month, count: number): Month =>
  numbered(yearOf(month) * 12 + Number(month.slice(5)) - 1 + count);
