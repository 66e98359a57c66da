import { StyleSheet, View } from 'react-native';

import { SPACE } from '@/theme/measures';
import type { Line } from '@/wording/report';

import { Text } from '../controls/Text';

/** A label and its value, with the arithmetic underneath. */
export function LineItem({ label, value, working, tone, total, id }: Line) {
  return (
    <View style={styles.item}>
      <View style={styles.line}>
        <Text variant={total ? 'detailStrong' : 'detail'} style={styles.label}>
          {label}
        </Text>
        <Text variant="value" tone={tone} align="right" testID={id && `result-${id}`} style={styles.value}>
          {value}
        </Text>
      </View>
      {working && (
        <Text variant="note" tone="secondary">
          {working}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  item: { gap: SPACE.hair },
  line: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACE.m },
  label: { flexGrow: 1, flexBasis: '40%' },
  value: { flexGrow: 1, maxWidth: '100%' },
});
