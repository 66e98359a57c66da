import { calendarDate, daysAfter, daysApart, fridayFrom, type CalendarDate } from '../dates/calendarDate';
import { MAX_DAYS } from '../forms/fields';
import { INDICES, type IndexContract } from './indices';
import type { BoxInputs } from './inputs';

export interface Expiry {
  date: CalendarDate;
  /** From today. */
  days: number;
}

/** Easter Sunday by the anonymous Gregorian algorithm, less two days. */
function goodFriday(year: number): CalendarDate {
  const cycle = year % 19;
  const century = Math.floor(year / 100);
  const moonDrift = Math.floor((century - Math.floor((century + 8) / 25) + 1) / 3);
  const toFullMoon = (19 * cycle + century - Math.floor(century / 4) - moonDrift + 15) % 30;
  const toSunday = (32 + 2 * (century % 4) + 2 * Math.floor((year % 100) / 4) - toFullMoon - (year % 4)) % 7;
  const correction = 7 * Math.floor((cycle + 11 * toFullMoon + 22 * toSunday) / 451);
  return daysAfter(`${year}-03-20`, toFullMoon + toSunday - correction);
}

/** The third Friday, or the Thursday before when the exchange is closed. `month` counts from 0. */
export function monthlyExpiry(year: number, month: number, market: IndexContract['market']): CalendarDate {
  const friday = fridayFrom(calendarDate(new Date(year, month, 15)));
  // Juneteenth on a Saturday is observed on Friday the 18th.
  const closed =
    friday === goodFriday(Number(friday.slice(0, 4))) || (market === 'US' && /-06-1[89]$/.test(friday));
  return closed ? daysAfter(friday, -1) : friday;
}

export function comingExpiries(today: CalendarDate, market: IndexContract['market']): Expiry[] {
  const [year = 0, month = 1] = today.split('-').map(Number);
  return Array.from({ length: Math.ceil(MAX_DAYS / 28) }, (_, ahead) =>
    monthlyExpiry(year, month - 1 + ahead, market),
  )
    .map((date) => ({ date, days: daysApart(today, date) }))
    .filter(({ days }) => days >= 1 && days <= MAX_DAYS);
}

/** The monthly expiry that a box's days stand for: the one picked, or else the one that they land on. */
export function expiryOf(
  { index, dte, picked }: Pick<BoxInputs, 'index' | 'dte' | 'picked'>,
  today: CalendarDate,
): Expiry | null {
  if (dte === null) return null;
  const near = picked ?? daysAfter(today, dte);
  const [year = 0, month = 1] = near.split('-').map(Number);
  const date = monthlyExpiry(year, month - 1, INDICES[index].market);
  return picked || date === near ? { date, days: daysApart(today, date) } : null;
}
