import { useContext } from 'react';

import { RADIUS, SIZE, SPACE } from '@/theme/measures';
import { SchemeContext, usePalette } from '@/theme/scheme';
import { TYPE } from '@/theme/type';

import type { DatePickerProps } from './datePickerProps';

export function DatePicker({ name, label, value, invalid, onChange }: DatePickerProps) {
  const { text, well, fill } = usePalette();
  return (
    <input
      type="date"
      max="9999-12-31"
      data-testid={`input-${name}`}
      aria-label={label}
      aria-invalid={invalid}
      value={value ?? ''}
      onChange={(event) => onChange(event.target.value || null)}
      style={{
        flex: 1,
        minWidth: 0,
        minHeight: SIZE.touch,
        boxSizing: 'border-box',
        padding: SPACE.xs,
        border: `2px solid ${invalid ? fill.red : 'transparent'}`,
        borderRadius: RADIUS.control,
        background: well,
        color: invalid ? text.red : value ? text.primary : text.secondary,
        colorScheme: useContext(SchemeContext),
        fontFamily: TYPE.detail.fontFamily,
        fontSize: TYPE.detail.fontSize,
      }}
    />
  );
}
