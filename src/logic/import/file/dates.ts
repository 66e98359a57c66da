import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';

import type { CalendarDate } from '../../dates/calendarDate';
import { remembered } from './remembered';
import type { Readings } from './spelling';

const MONTHS = ['jan', 'feb', 'mar', 'apr', 'may', 'jun', 'jul', 'aug', 'sep', 'oct', 'nov', 'dec'];
/** New York's winter time. In summer it misplaces only the hour after midnight, when no option trades. */
const NEW_YORK_MINUTES = -300;
/** The day that spreadsheets number 0. */
const SERIAL_ZERO = Date.UTC(1899, 11, 30);

const numberedDay = remembered((day: number): CalendarDate =>
  new Date(day * millisecondsInDay).toISOString().slice(0, 10),
);
const dayAt = (moment: number) => numberedDay(Math.floor(moment / millisecondsInDay));

/** Takes a month by number or name and a year of two digits or four. Null for a day that does not exist. */
export function dayOf(year = '', month = '', day = ''): CalendarDate | null {
  const y = Number(year) + (year.length === 2 ? 2000 : 0);
  const m = Number(month) || MONTHS.indexOf(month.slice(0, 3).toLowerCase()) + 1;
  const d = Number(day);
  const exists = m >= 1 && m <= 12 && d >= 1 && (d <= 28 || Date.UTC(y, m - 1, d) < Date.UTC(y, m));
  return exists && y >= 1970 && y < 2200 ? `${y}-${m < 10 ? 0 : ''}${m}-${d < 10 ? 0 : ''}${d}` : null;
}

const ZONED = /^(\d{4})-(\d\d)-(\d\d)[T ](\d\d):(\d\d)[:.\d]* ?(?:Z|([-+]\d\d):?(\d\d))$/;
const YEAR_FIRST = /^(\d{4})(?:[-/.](\d\d?)[-/.](\d\d?)|(\d\d)(\d\d))(?:$|[T ,;]|\d{6}$)/;
const YEAR_LAST = /^(\d\d?)[-/.] ?(\d\d?)[-/.] ?(\d{4}|\d\d)(?:$|[ ,;])/;
const DAY_THEN_NAME = /^(\d\d?)\.?[- ]?([a-z]{3})[a-z]*\.?[-, ]*(\d{4}|\d\d)(?:$|[ ,;])/i;
const NAME_THEN_DAY = /^([a-z]{3})[a-z]*\.?[- ](\d\d?)[-, ]+(\d{4}|\d\d)(?:$|[ ,;])/i;
const SERIAL = /^([3-6]\d{4})(?:[.,]\d+)?$/;

function inNewYork([, year, month, day, hour, minute, zoneHours = '0', zoneMinutes = '0']: RegExpExecArray) {
  if (!dayOf(year, month, day)) return null;
  const zone = Number(zoneHours) * 60 + (zoneHours.startsWith('-') ? -1 : 1) * Number(zoneMinutes);
  const clock = Date.UTC(Number(year), Number(month) - 1, Number(day), Number(hour), Number(minute));
  return dayAt(clock + (NEW_YORK_MINUTES - zone) * millisecondsInMinute);
}

function plainDate(text: string): CalendarDate | null {
  let parts;
  if ((parts = ZONED.exec(text))) return inNewYork(parts);
  if ((parts = YEAR_FIRST.exec(text))) return dayOf(parts[1], parts[2] ?? parts[4], parts[3] ?? parts[5]);
  if ((parts = DAY_THEN_NAME.exec(text))) return dayOf(parts[3], parts[2], parts[1]);
  if ((parts = NAME_THEN_DAY.exec(text))) return dayOf(parts[3], parts[1], parts[2]);
  if ((parts = SERIAL.exec(text))) return dayAt(SERIAL_ZERO + Number(parts[1]) * millisecondsInDay);
  return null;
}

/** A time after the date is dropped, unless it names its zone. */
export function readDate(text: string): Readings<CalendarDate> {
  const parts = YEAR_LAST.exec(text);
  if (parts) return { us: dayOf(parts[3], parts[1], parts[2]), eu: dayOf(parts[3], parts[2], parts[1]) };
  const date = plainDate(text);
  return { us: date, eu: date };
}

const statedDate = remembered(readDate);

/** The day of an event that was booked later, from the words "as of" and a date in the broker's text. */
export function asOf(text: string, booked: CalendarDate): CalendarDate {
  const stated = /as\sof\s+(\S+)/i.exec(text)?.[1];
  if (!stated) return booked;
  const { us, eu } = statedDate(stated);
  const [a, b] = [us && us <= booked ? us : '', eu && eu <= booked ? eu : ''];
  return (a > b ? a : b) || booked;
}
