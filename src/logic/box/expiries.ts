import { daysApart, type CalendarDate } from '../dates/calendarDate';
import { isTradingDay, thirdFriday, tradingDayBefore } from './calendar';
import { INDICES, type IndexName, type Market } from './indices';

export interface Expiry {
  date: CalendarDate;
  /** From the day that it was listed for. */
  days: number;
}

/** Months since year 0, so that they can be counted on. */
const monthOf = (date: CalendarDate) => Number(date.slice(0, 4)) * 12 + Number(date.slice(5, 7)) - 1;

function expiryIn(month: number, market: Market): CalendarDate {
  const friday = thirdFriday(Math.floor(month / 12), (month % 12) + 1);
  return isTradingDay(friday, market) ? friday : tradingDayBefore(friday, market);
}

/** Of a date's month: the third Friday, or the trading day before when the exchange is closed. */
export const monthlyExpiry = (date: CalendarDate, market: Market): CalendarDate =>
  expiryIn(monthOf(date), market);

export function listedExpiries(index: IndexName, day: CalendarDate): Expiry[] {
  const { market, listed } = INDICES[index];
  const cycles = [
    ...Array<number>(listed.monthly).fill(1),
    ...Array<number>(listed.quarterly).fill(3),
    ...Array<number>(listed.yearly).fill(12),
  ];
  // Numbered from 1, the months of a cycle are its multiples.
  let month = monthOf(day) + (monthlyExpiry(day, market) > day ? 0 : 1);
  return cycles.map((cycle) => {
    month += cycle - (month % cycle);
    const date = expiryIn(month - 1, market);
    return { date, days: daysApart(day, date) };
  });
}

export const nearestListed = (index: IndexName, day: CalendarDate, days: number): Expiry =>
  listedExpiries(index, day).reduce((best, expiry) =>
    Math.abs(expiry.days - days) < Math.abs(best.days - days) ? expiry : best,
  );

/** A monthly expiry stays its month's on another exchange, whose holidays may move it. */
export const expiryOn = (expiry: CalendarDate, from: Market, to: Market): CalendarDate =>
  expiry === monthlyExpiry(expiry, from) ? monthlyExpiry(expiry, to) : expiry;
