import { StyleSheet, View } from 'react-native';

import { SPACE } from '@/theme/measures';
import type { FigureTone } from '@/wording/report';

import { Text } from '../controls/Text';
import { Rows } from '../layout/Rows';

interface Cell {
  /** Gives the test id `result-<id>`. */
  id?: string;
  text: string;
  detail?: string;
  tone?: FigureTone;
}

/** Figures in columns: the first on the left, the others aligned right. */
export function Table({ columns, rows }: { columns: readonly string[]; rows: readonly (readonly Cell[])[] }) {
  const align = (column: number) => (column > 0 ? 'right' : undefined);
  const width = (column: number) => (column === 1 ? styles.narrow : styles.wide);
  return (
    <View role="table">
      <Rows>
        <View role="row" style={styles.row}>
          {columns.map((heading, column) => (
            <View key={heading} role="columnheader" style={width(column)}>
              <Text variant="note" tone="secondary" align={align(column)}>
                {heading}
              </Text>
            </View>
          ))}
        </View>
        {rows.map((cells, index) => (
          <View key={index} role="row" style={styles.row}>
            {cells.map(({ id, text, detail, tone }, column) => (
              <View key={column} role="cell" style={width(column)}>
                <Text variant="value" tone={tone} align={align(column)} testID={id && `result-${id}`}>
                  {text}
                </Text>
                {detail && (
                  <Text variant="note" tone="secondary" align={align(column)}>
                    {detail}
                  </Text>
                )}
              </View>
            ))}
          </View>
        ))}
      </Rows>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.xs, paddingVertical: SPACE.s },
  wide: { flex: 4 },
  narrow: { flex: 3 },
});
