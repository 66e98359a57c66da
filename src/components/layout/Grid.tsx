import { ScrollView, StyleSheet, View } from 'react-native';

import { SIZE, SPACE } from '@/theme/measures';

import { Text } from '../controls/Text';
import { Rows } from './Rows';

interface Props {
  label: string;
  columns: readonly { name: string; cells: readonly string[] }[];
}

/** A spreadsheet-like table that scrolls sideways. */
export function Grid({ label, columns }: Props) {
  return (
    <ScrollView horizontal role="group" aria-label={label} tabIndex={0}>
      {columns.map(({ name, cells }) => (
        <View key={name} style={styles.column}>
          <Rows>
            <Text variant="heading" tone="secondary" numberOfLines={1} style={styles.cell}>
              {name}
            </Text>
            {cells.map((cell, row) => (
              <Text key={row} variant="detail" numberOfLines={1} style={styles.cell}>
                {/* An empty text has no height, and would pull its column out of line. */}
                {cell || '\u00a0'}
              </Text>
            ))}
          </Rows>
        </View>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  column: { maxWidth: SIZE.column / 2.5 },
  cell: { paddingVertical: SPACE.m, paddingRight: SPACE.l },
});
