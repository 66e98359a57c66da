import { daysAfter, weekdayFrom, weekdayOf, type CalendarDate } from '../dates/calendarDate';
import type { Market } from './indices';

const [SUNDAY, MONDAY, THURSDAY, FRIDAY, SATURDAY] = [0, 1, 4, 5, 6];

export const thirdFriday = (year: number, month: number): CalendarDate =>
  weekdayFrom(FRIDAY, `${year}-${String(month).padStart(2, '0')}-15`);

/** By the anonymous Gregorian algorithm. */
function easterSunday(year: number): CalendarDate {
  const cycle = year % 19;
  const century = Math.floor(year / 100);
  const moonDrift = Math.floor((century - Math.floor((century + 8) / 25) + 1) / 3);
  const toFullMoon = (19 * cycle + century - Math.floor(century / 4) - moonDrift + 15) % 30;
  const toSunday = (32 + 2 * (century % 4) + 2 * Math.floor((year % 100) / 4) - toFullMoon - (year % 4)) % 7;
  const correction = 7 * Math.floor((cycle + 11 * toFullMoon + 22 * toSunday) / 451);
  return daysAfter(`${year}-03-22`, toFullMoon + toSunday - correction);
}

const mondayIfSunday = (date: CalendarDate) => (weekdayOf(date) === SUNDAY ? daysAfter(date, 1) : date);
const nearestWeekday = (date: CalendarDate) =>
  weekdayOf(date) === SATURDAY ? daysAfter(date, -1) : mondayIfSunday(date);

interface Holidays {
  exchange: CalendarDate[];
  /** The exchange trades, but no cash moves. */
  banksOnly: CalendarDate[];
}

const FIRST_JUNETEENTH = 2022;

const HOLIDAYS: Record<Market, (year: number) => Holidays> = {
  US: (year) => ({
    exchange: [
      mondayIfSunday(`${year}-01-01`),
      weekdayFrom(MONDAY, `${year}-01-15`), // Martin Luther King Day
      weekdayFrom(MONDAY, `${year}-02-15`), // Washington's Birthday
      daysAfter(easterSunday(year), -2),
      weekdayFrom(MONDAY, `${year}-05-25`), // Memorial Day
      ...(year < FIRST_JUNETEENTH ? [] : [nearestWeekday(`${year}-06-19`)]),
      nearestWeekday(`${year}-07-04`),
      weekdayFrom(MONDAY, `${year}-09-01`), // Labor Day
      weekdayFrom(THURSDAY, `${year}-11-22`), // Thanksgiving
      nearestWeekday(`${year}-12-25`),
    ],
    // Columbus Day and Veterans Day
    banksOnly: [weekdayFrom(MONDAY, `${year}-10-08`), mondayIfSunday(`${year}-11-11`)],
  }),
  Eurex: (year) => ({
    exchange: [
      ...[-2, 1].map((days) => daysAfter(easterSunday(year), days)),
      ...['01-01', '05-01', '12-24', '12-25', '12-26', '12-31'].map((day) => `${year}-${day}`),
    ],
    banksOnly: [],
  }),
};

const known: Record<string, Holidays> = {};

function holidaysAround(date: CalendarDate, market: Market): Holidays {
  const year = date.slice(0, 4);
  return (known[market + year] ??= HOLIDAYS[market](Number(year)));
}

export const isTradingDay = (date: CalendarDate, market: Market): boolean =>
  ![SATURDAY, SUNDAY].includes(weekdayOf(date)) && !holidaysAround(date, market).exchange.includes(date);

export const isSettlementDay = (date: CalendarDate, market: Market): boolean =>
  isTradingDay(date, market) && !holidaysAround(date, market).banksOnly.includes(date);

const nearest = (direction: 1 | -1, counts: typeof isTradingDay) => (date: CalendarDate, market: Market) => {
  let day = daysAfter(date, direction);
  while (!counts(day, market)) day = daysAfter(day, direction);
  return day;
};

export const tradingDayBefore = nearest(-1, isTradingDay);
/** When the cash of a trade or of an expiry moves. */
export const settlementAfter = nearest(1, isSettlementDay);
