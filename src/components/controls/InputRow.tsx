import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SIZE, SPACE } from '@/theme/measures';

import { Text } from './Text';

interface Props {
  label: string;
  /** The unit, under the label. */
  hint?: string;
  /** The control, on the right. */
  children: ReactNode;
  /** Messages and shortcuts, under the row. */
  below?: ReactNode;
}

export function InputRow({ label, hint, children, below }: Props) {
  return (
    <View>
      <View style={styles.row}>
        <View style={styles.labels}>
          <Text variant="label">{label}</Text>
          {hint && (
            <Text variant="note" tone="secondary">
              {hint}
            </Text>
          )}
        </View>
        <View style={styles.control}>{children}</View>
      </View>
      {below}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.s,
    minHeight: SIZE.inputRow,
    paddingVertical: SPACE.s,
  },
  labels: { flex: 1 },
  control: {
    width: '52%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: SPACE.xs,
  },
});
