import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/controls/Text';
import { Touchable } from '@/components/controls/Touchable';
import { SIZE, SPACE } from '@/theme/measures';

interface DetailProps {
  detail: string;
  urgent?: boolean;
  standing?: string;
  standingId?: string;
}

export function DetailLine({ detail, urgent, standing, standingId }: DetailProps) {
  return (
    <View style={styles.line}>
      <Text variant="note" tone={urgent ? 'orange' : 'secondary'} style={styles.text}>
        {detail}
      </Text>
      {standingId && (
        <Text variant="note" tone="secondary" testID={standingId}>
          {standing}
        </Text>
      )}
    </View>
  );
}

interface Props extends DetailProps {
  title: string;
  cash: string;
  cashId?: string;
  /** Gives the test id `action-<name>`. */
  name: string;
  onPress: () => void;
}

/** A trade and its own cash, over its details. It opens on a tap. */
export function TwoLines({ title, cash, cashId, name, onPress, ...detail }: Props) {
  return (
    <Touchable onPress={onPress} testID={`action-${name}`} style={styles.row}>
      <View style={styles.line}>
        <Text variant="rowTitle" style={styles.text}>
          {title}
        </Text>
        <Text variant="value" testID={cashId}>
          {cash}
        </Text>
      </View>
      <DetailLine {...detail} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { gap: SPACE.hair, minHeight: SIZE.listRow, paddingVertical: SPACE.s + SPACE.hair },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'flex-end',
    columnGap: SPACE.s,
  },
  text: { flexGrow: 1, flexBasis: '45%' },
});
