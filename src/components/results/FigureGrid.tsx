import { memo } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { SPACE } from '@/theme/measures';
import { TYPE } from '@/theme/type';
import { waitingText, type Figure } from '@/wording/report';

import { Text } from '../controls/Text';
import { Copyable } from './Copyable';
import { widestWord } from './fit';

/** A label needs about this much room, however short its figure is. */
const SHORTEST = '$1,000.00';

const Cell = memo(function Cell({ columns, ...figure }: Figure & { columns: 1 | 2 | 3 }) {
  const { id, label, value, tone } = figure;
  const waiting = waitingText(figure);
  return (
    <Copyable value={value} style={[styles.cell, styles[columns]]}>
      <Text variant="note" tone="secondary" align="center">
        {label}
      </Text>
      <Text variant="value" tone={tone} align="center" testID={id && `result-${id}`}>
        {value}
      </Text>
      {waiting && (
        <Text variant="note" tone="secondary" align="center" testID={id && `waiting-${id}`}>
          {waiting}
        </Text>
      )}
    </Copyable>
  );
});

/** Three columns, or fewer when a figure would not fit in one. */
export function FigureGrid({ figures, width }: { figures: readonly Figure[]; width: number }) {
  const fontSize = TYPE.value.fontSize * useWindowDimensions().fontScale;
  const fitting = width / widestWord([SHORTEST, ...figures.map(({ value }) => value)].join(' '), fontSize);
  const columns = fitting >= 3 && figures.length !== 4 ? 3 : fitting >= 2 ? 2 : 1;
  return (
    <View style={styles.grid}>
      {figures.map((figure) => (
        <Cell key={figure.id ?? figure.label} {...figure} columns={columns} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', rowGap: SPACE.m },
  cell: { gap: SPACE.hair },
  1: { width: '100%' },
  2: { width: '50%' },
  3: { width: '33.3%' },
});
