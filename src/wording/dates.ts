import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

/** Takes a calendar date, or a moment, which shows as its day where the device is. */
export const writtenDate = (iso: string): string => format(parseISO(iso), 'd MMM yyyy');

export const writtenDay = (iso: string): string => format(parseISO(iso), 'd\u00a0MMM');

export const asOfText = (date: string, stale: boolean): string =>
  `as of ${writtenDate(date)}${stale ? ' (stale)' : ''}`;
