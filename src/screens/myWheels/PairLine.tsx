import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/controls/Text';
import { SPACE } from '@/theme/measures';
import type { Words } from '@/wording/myWheels/row';

/** Small words at both ends of a line. Those on the right wrap under the others when they must. */
export function PairLine({ words: [left, right] }: { words: [Words, Words?] }) {
  const stressed = right?.tone === 'primary' || right?.tone === 'orange';
  return (
    <View style={styles.line}>
      <Text variant="note" tone={left.tone ?? 'secondary'} style={styles.left}>
        {left.text}
      </Text>
      {right && (
        <Text
          variant={stressed && left.tone ? 'smallValue' : 'note'}
          tone={right.tone ?? 'secondary'}
          align="right">
          {right.text}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'flex-end',
    columnGap: SPACE.s,
  },
  left: { flexGrow: 1, maxWidth: '100%' },
});
