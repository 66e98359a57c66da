import { memo } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { SPACE } from '@/theme/measures';
import { TYPE } from '@/theme/type';
import type { FigureTone } from '@/wording/report';

import { Text } from '../controls/Text';
import { Rows } from '../layout/Rows';
import { useCardWidth } from '../layout/useCardWidth';
import { Copyable } from './Copyable';
import { figureWidth, widestWord } from './fit';
import { LineItem } from './LineItem';

interface Cell {
  /** Gives the test id `result-<id>`. */
  id?: string;
  text: string;
  detail?: string;
  tone?: FigureTone;
}

interface Props {
  columns: readonly string[];
  rows: readonly (readonly Cell[])[];
}

interface Placed {
  first: boolean;
  width: number;
}

const TableCell = memo(function TableCell({ id, text, detail, tone, first, width }: Cell & Placed) {
  const align = first ? undefined : 'right';
  return (
    <Copyable value={text} role="cell" style={{ width }}>
      <Text variant="value" tone={tone} align={align} testID={id && `result-${id}`}>
        {text}
      </Text>
      {detail && (
        <Text variant="note" tone="secondary" align={align}>
          {detail}
        </Text>
      )}
    </Copyable>
  );
});

const Heading = memo(function Heading({ text, first, width }: { text: string } & Placed) {
  return (
    <View role="columnheader" style={{ width }}>
      <Text variant="note" tone="secondary" align={first ? undefined : 'right'}>
        {text}
      </Text>
    </View>
  );
});

/** Even columns while every figure fits one, else each by its need. Null when the figures cannot share a line. */
function columnWidths({ columns, rows }: Props, width: number, fontScale: number): number[] | null {
  const needs = columns.map((heading, column) =>
    Math.max(
      widestWord(heading, TYPE.note.fontSize * fontScale),
      ...rows.flatMap((cells) => [
        figureWidth(cells[column]?.text ?? '', TYPE.value.fontSize * fontScale),
        widestWord(cells[column]?.detail ?? '', TYPE.note.fontSize * fontScale),
      ]),
    ),
  );
  const even = width / columns.length;
  if (needs.every((need) => need <= even)) return needs.map(() => even);
  const spare = width - needs.reduce((total, need) => total + need);
  return spare < 0 ? null : needs.map((need) => need + spare / columns.length);
}

/** Figures in columns, the first on the left and the others aligned right; or in lines, where those do not fit. */
export function Table({ columns, rows }: Props) {
  const widths = columnWidths({ columns, rows }, useCardWidth(), useWindowDimensions().fontScale);
  if (!widths) {
    return (
      <Rows>
        {rows.map((cells, index) => (
          <View key={index} style={styles.lines}>
            {cells.map(({ text, detail, ...cell }, column) => (
              <LineItem key={column} {...cell} label={columns[column]!} value={text} working={detail} />
            ))}
          </View>
        ))}
      </Rows>
    );
  }

  const placed = (column: number) => ({ first: column === 0, width: widths[column]! });
  return (
    <View role="table">
      <Rows>
        <View role="row" style={styles.row}>
          {columns.map((heading, column) => (
            <Heading key={column} text={heading} {...placed(column)} />
          ))}
        </View>
        {rows.map((cells, index) => (
          <View key={index} role="row" style={styles.row}>
            {cells.map((cell, column) => (
              <TableCell key={column} {...cell} {...placed(column)} />
            ))}
          </View>
        ))}
      </Rows>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingVertical: SPACE.s },
  lines: { gap: SPACE.xs, paddingVertical: SPACE.m },
});
