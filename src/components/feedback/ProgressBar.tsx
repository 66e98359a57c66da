import { View } from 'react-native';

import { SPACE } from '@/theme/measures';
import { themedStyles } from '@/theme/scheme';

import { Text } from '../controls/Text';

/** How far a task has come, from 0 to 1, under words that say what it is doing. */
export function ProgressBar({ label, fraction }: { label: string; fraction: number }) {
  const styles = useStyles();
  const percent = Math.round(100 * Math.min(1, Math.max(0, fraction || 0)));
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      testID="progress"
      style={styles.frame}>
      <Text variant="detail" tone="secondary">
        {label}
      </Text>
      <View style={styles.track}>
        <View style={[styles.done, { width: `${percent}%` }]} />
      </View>
    </View>
  );
}

const useStyles = themedStyles(({ well, fill }) => ({
  frame: { gap: SPACE.s, alignSelf: 'stretch' },
  track: { height: SPACE.s, borderRadius: SPACE.xs, overflow: 'hidden', backgroundColor: well },
  done: { height: '100%', backgroundColor: fill.blue },
}));
