import DateTimePicker from '@react-native-community/datetimepicker';
import { parseISO } from 'date-fns/parseISO';
import { useContext, useState } from 'react';
import { Platform } from 'react-native';

import { calendarDate } from '@/logic/dates/calendarDate';
import { SchemeContext } from '@/theme/scheme';
import { writtenDate } from '@/wording/dates';

import { Button } from './Button';
import type { DatePickerProps } from './datePickerProps';

/** The system's own picker: a compact control on iOS, and a dialog on Android. */
export function DatePicker({ name, label, emptyLabel, value, suggestion, onChange }: DatePickerProps) {
  const scheme = useContext(SchemeContext);
  const [asking, setAsking] = useState(false);
  const inline = Platform.OS === 'ios' && value !== null;

  return (
    <>
      {!inline && (
        <Button
          name={`${name}.pick`}
          look="tinted"
          icon="calendar-outline"
          label={value ? writtenDate(value) : emptyLabel}
          onPress={() => (Platform.OS === 'ios' ? onChange(suggestion) : setAsking(true))}
        />
      )}
      {(inline || asking) && (
        <DateTimePicker
          testID={`input-${name}`}
          accessibilityLabel={label}
          themeVariant={scheme}
          value={parseISO(value ?? suggestion)}
          onDismiss={() => setAsking(false)}
          onValueChange={(_, date) => {
            setAsking(false);
            onChange(calendarDate(date));
          }}
        />
      )}
    </>
  );
}
