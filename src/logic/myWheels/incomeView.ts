import { ratio } from '../numbers/decimal';
import type { IncomeBook } from './income';
import { monthsAfter, monthsOf, yearOf, type Month } from './months';

/** This month or, when a book's wheels are all closed, their last. */
export const latestMonth = ({ anyOpen, months }: IncomeBook, thisMonth: Month): Month =>
  (!anyOpen && months[months.length - 1]) || thisMonth;

/** Where a book opens: at this month, unless only an earlier year has anything to show. */
export function openingMonth({ months }: IncomeBook, thisMonth: Month): Month {
  const last = months[months.length - 1];
  return last && yearOf(last) < yearOf(thisMonth) ? last : thisMonth;
}

/** One month of an income book within its year, and the ways to their neighbours. */
export function incomeView(book: IncomeBook, month: Month, thisMonth: Month) {
  const year = yearOf(month);
  const income = book.inYear(year);
  const months = monthsOf(year).map((each) => ({ month: each, income: book.inMonth(each) }));

  // A month without a trade lowers the average for as long as a wheel is running.
  const run = [...book.months, latestMonth(book, thisMonth)].sort();
  const listed = months.filter((each) => run[0]! <= each.month && each.month <= run[run.length - 1]!);

  const stops = [...book.months, thisMonth].sort();
  const latestIn = (other: Month | undefined) =>
    other === undefined
      ? null
      : yearOf(other) === yearOf(thisMonth)
        ? thisMonth
        : stops.filter((stop) => yearOf(stop) === yearOf(other)).pop()!;

  return {
    book,
    month,
    year,
    /** The year's. */
    income,
    months,
    /** The year's months in which the wheels ran. */
    listed,
    average: ratio(income.total, listed.length),
    /** Years without income are passed over, except this one. */
    yearSteps: {
      earlier: latestIn(stops.filter((stop) => yearOf(stop) < year).pop()),
      later: latestIn(stops.find((stop) => yearOf(stop) > year)),
    },
    monthSteps: {
      earlier: month > stops[0]! ? monthsAfter(month, -1) : null,
      later: month < stops[stops.length - 1]! ? monthsAfter(month, 1) : null,
    },
  };
}

export type IncomeView = ReturnType<typeof incomeView>;
