import { StyleSheet } from 'react-native';

import { Choice, type Option } from '@/components/controls/Choice';
import { DatePicker } from '@/components/controls/DatePicker';
import { InputRow } from '@/components/controls/InputRow';
import { daysAfter, fridayFrom, today, type CalendarDate } from '@/logic/dates/calendarDate';
import { SPACE } from '@/theme/measures';
import { CALCULATOR } from '@/wording/calculator';
import { writtenDay } from '@/wording/dates';
import { present } from '@/wording/report';
import { DATES } from '@/wording/wheel/entries';

import { FieldMessage } from '../../calculator/FieldMessage';
import { useField } from '../../calculator/formScope';
import { nameOf } from '../fieldNames';

const NONE = 'none';
const EXPIRY_WEEKS = [0, 1, 2, 3, 4, 5];

interface Props {
  path: string;
  label: string;
  /** The latest date entered before this one. */
  previous: CalendarDate | null;
  /** Offers the coming Fridays, in place of recent days. */
  expiry?: boolean;
  onChange?: (date: CalendarDate | null) => void;
}

function shortcuts(previous: CalendarDate | null, expiry: boolean | undefined): Option<string>[] {
  const dated = (date: CalendarDate) => ({ value: date, label: writtenDay(date) });
  const now = today();
  if (expiry) return EXPIRY_WEEKS.map((week) => dated(fridayFrom(daysAfter(previous ?? now, 1 + week * 7))));
  const yesterday = daysAfter(now, -1);
  return present(
    { value: now, label: DATES.today },
    { value: yesterday, label: DATES.yesterday },
    previous && previous < yesterday && dated(previous),
  );
}

export function DateRow({ path, label, previous, expiry, onChange }: Props) {
  const { value = null, set, problem } = useField<CalendarDate | null>(path);
  const name = nameOf(path);
  const change = (date: CalendarDate | null) => {
    set(date);
    onChange?.(date);
  };

  return (
    <InputRow
      label={label}
      hint={CALCULATOR.optional}
      below={
        <>
          <FieldMessage path={path} name={name} />
          <Choice
            name={name}
            label={label}
            look="strip"
            options={present(...shortcuts(previous, expiry), value && { value: NONE, label: DATES.none })}
            value={value}
            onChange={(date) => change(date === NONE ? null : date)}
            style={styles.shortcuts}
          />
        </>
      }>
      <DatePicker
        name={name}
        label={label}
        emptyLabel={DATES.add}
        value={value}
        suggestion={previous ?? today()}
        invalid={problem !== undefined}
        onChange={change}
      />
    </InputRow>
  );
}

const styles = StyleSheet.create({ shortcuts: { marginBottom: SPACE.s } });
