import { calendarDate } from '../dates/calendarDate';

export const datedName = (what: string, extension: string, now: Date): string =>
  `options-${what}-${calendarDate(now)}.${extension}`;
