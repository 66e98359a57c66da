import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { today, type CalendarDate } from '@/logic/dates/calendarDate';
import { SPACE } from '@/theme/measures';
import { DATE_INPUT, type DateShortcut } from '@/wording/dateShortcuts';
import { present } from '@/wording/report';

import { FieldError } from '../feedback/FieldError';
import { Choice } from './Choice';
import { DatePicker } from './DatePicker';
import { InputRow } from './InputRow';

const NONE = 'none';

export interface DateInputRowProps {
  /** Gives the test ids `input-<name>`, `error-<name>` and `choice-<name>-<date>`. */
  name: string;
  label: string;
  hint?: string;
  value: CalendarDate | null;
  onChange: (date: CalendarDate | null) => void;
  error?: string;
  /** Dates that are one tap away. */
  shortcuts?: readonly DateShortcut[];
  /** Where the calendar opens while there is no value: today, unless given. */
  suggestion?: CalendarDate;
  /** Offers to take the date away again, which a phone's picker cannot. */
  clearable?: boolean;
  children?: ReactNode;
}

export function DateInputRow(props: DateInputRowProps) {
  const {
    name,
    label,
    hint,
    value,
    onChange,
    error,
    shortcuts = [],
    suggestion,
    clearable,
    children,
  } = props;
  const options = present(...shortcuts, clearable && value && { value: NONE, label: DATE_INPUT.none });
  const below = (
    <>
      {error && <FieldError name={name} message={error} />}
      {options.length > 0 && (
        <Choice
          name={name}
          label={label}
          look="strip"
          options={options}
          value={value}
          onChange={(date) => onChange(date === NONE ? null : date)}
          style={styles.shortcuts}
        />
      )}
      {children}
    </>
  );
  return (
    <InputRow label={label} hint={hint} wide below={below}>
      <DatePicker
        name={name}
        label={label}
        emptyLabel={DATE_INPUT.add}
        value={value}
        suggestion={suggestion ?? today()}
        invalid={error !== undefined}
        onChange={onChange}
      />
    </InputRow>
  );
}

const styles = StyleSheet.create({ shortcuts: { marginBottom: SPACE.s } });
