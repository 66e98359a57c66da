import type { CalendarDate } from '@/logic/dates/calendarDate';

import { writtenDate, writtenDay } from '../dates';

/** "20 Mar", with its year when that is not this one. */
export const dayText = (date: CalendarDate, today: CalendarDate): string =>
  date.slice(0, 4) === today.slice(0, 4) ? writtenDay(date) : writtenDate(date).replaceAll(' ', '\u00a0');
