import { daysAfter, fridayFrom, today, type CalendarDate } from '@/logic/dates/calendarDate';

import { writtenDay } from './dates';
import { present } from './report';

export const DATE_INPUT = { add: 'Add a date', none: 'No date' };

export interface DateShortcut {
  value: CalendarDate;
  label: string;
}

const WEEKS = [0, 1, 2, 3, 4, 5];

const dated = (date: CalendarDate): DateShortcut => ({ value: date, label: writtenDay(date) });

/** Today, yesterday, and an earlier date that was just entered. */
export function recentDays(previous: CalendarDate | null = null): DateShortcut[] {
  const now = today();
  const yesterday = daysAfter(now, -1);
  return present(
    { value: now, label: 'Today' },
    { value: yesterday, label: 'Yesterday' },
    previous && previous < yesterday && dated(previous),
  );
}

/** The six Fridays after a date, or after today. */
export const comingFridays = (after: CalendarDate | null = null): DateShortcut[] =>
  WEEKS.map((week) => dated(fridayFrom(daysAfter(after ?? today(), 1 + week * 7))));
