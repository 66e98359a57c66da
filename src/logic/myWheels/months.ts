import type { CalendarDate } from '../dates/calendarDate';

/** A month written 2026-03. Such strings sort as their months do. */
export type Month = string;

export const monthOf = (date: CalendarDate): Month => date.slice(0, 7);

export const yearOf = (monthOrDate: Month | CalendarDate): number => Number(monthOrDate.slice(0, 4));

export const monthsOf = (year: number): Month[] =>
  Array.from(
    { length: 12 },
    (_, at) => `${String(year).padStart(4, '0')}-${String(at + 1).padStart(2, '0')}`,
  );

export function monthBefore(month: Month): Month {
  const year = yearOf(month);
  const months = [...monthsOf(year - 1), ...monthsOf(year)];
  return months[months.indexOf(month) - 1]!;
}
