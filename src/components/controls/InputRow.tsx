import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SIZE, SPACE } from '@/theme/measures';

import { useLargeText } from '../layout/useLargeText';
import { Text } from './Text';

interface Props {
  label: string;
  /** The unit, under the label. */
  hint?: string;
  /** The control: on the right or, with large text, under the label. */
  children: ReactNode;
  /** Makes room for a button beside the field. */
  wide?: boolean;
  /** Messages and shortcuts, under the row. */
  below?: ReactNode;
}

export function InputRow({ label, hint, children, wide, below }: Props) {
  const stacked = useLargeText();
  return (
    <View>
      <View style={[styles.row, !stacked && styles.sideBySide]}>
        <View style={!stacked && styles.labels}>
          <Text variant="label">{label}</Text>
          {hint && (
            <Text variant="note" tone="secondary">
              {hint}
            </Text>
          )}
        </View>
        <View style={[styles.control, !stacked && (wide ? styles.wide : styles.half)]}>{children}</View>
      </View>
      {below}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: SPACE.s, minHeight: SIZE.inputRow, paddingVertical: SPACE.s },
  sideBySide: { flexDirection: 'row', alignItems: 'center' },
  labels: { flex: 1 },
  control: { flexDirection: 'row', alignItems: 'center', justifyContent: 'flex-end', gap: SPACE.xs },
  half: { width: '50%' },
  wide: { width: '57%' },
});
