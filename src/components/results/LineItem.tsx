import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACE } from '@/theme/measures';
import { TYPE } from '@/theme/type';
import { waitingText, type Line } from '@/wording/report';

import { Text } from '../controls/Text';
import { Copyable } from './Copyable';

/** With less room than this beside its value, a label takes a line of its own. */
const SHORTEST_LABEL = TYPE.detail.fontSize * 7;

/** A label and its value, with the arithmetic underneath. */
export const LineItem = memo(function LineItem({ label, value, working, tone, total, id, waitsFor }: Line) {
  const note = waitingText({ value, waitsFor }) ?? working;
  return (
    <Copyable value={value} style={styles.item}>
      <View style={styles.line}>
        <Text variant={total ? 'detailStrong' : 'detail'} style={styles.label}>
          {label}
        </Text>
        <Text variant="value" tone={tone} align="right" testID={id && `result-${id}`} style={styles.value}>
          {value}
        </Text>
      </View>
      {note && (
        <Text variant="note" tone="secondary">
          {note}
        </Text>
      )}
    </Copyable>
  );
});

const styles = StyleSheet.create({
  item: { gap: SPACE.hair },
  line: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACE.m },
  label: { flexGrow: 1, flexBasis: SHORTEST_LABEL },
  value: { marginLeft: 'auto', maxWidth: '100%' },
});
