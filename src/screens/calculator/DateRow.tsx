import { useContext } from 'react';

import { DateInputRow, type DateInputRowProps } from '@/components/controls/DateInputRow';
import type { CalendarDate } from '@/logic/dates/calendarDate';
import { problemText } from '@/wording/problems';

import { FormatContext, useField } from './formScope';

interface Props extends Omit<DateInputRowProps, 'name' | 'value' | 'onChange' | 'error'> {
  path: string;
  /** The name in test ids, where it is not the path. */
  name?: string;
  /** Called when the user, and not the app, changes the date. */
  onChange?: (date: CalendarDate | null) => void;
}

/** A form's date, with its message. */
export function DateRow({ path, name = path, onChange, ...row }: Props) {
  const { value = null, set, problem } = useField<CalendarDate | null>(path);
  const format = useContext(FormatContext);
  const change = (date: CalendarDate | null) => {
    set(date);
    onChange?.(date);
  };
  return (
    <DateInputRow
      {...row}
      name={name}
      value={value}
      error={problem && problemText(problem, format)}
      onChange={change}
    />
  );
}
