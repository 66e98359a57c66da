import type { CalendarDate } from '@/logic/dates/calendarDate';

export interface DatePickerProps {
  /** Gives the test id `input-<name>`. */
  name: string;
  label: string;
  emptyLabel: string;
  value: CalendarDate | null;
  /** Where the calendar opens while there is no value. */
  suggestion: CalendarDate;
  invalid: boolean;
  onChange: (value: CalendarDate | null) => void;
}
