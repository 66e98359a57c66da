import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

/** Takes a calendar date, or a moment, which shows as its day where the device is. */
export const dateText = (iso: string): string => format(parseISO(iso), 'd MMM yyyy');

export const shortDateText = (iso: string): string => format(parseISO(iso), 'd\u00a0MMM');

export const asOfText = (date: string, stale: boolean): string =>
  `as of ${dateText(date)}${stale ? ' (stale)' : ''}`;
