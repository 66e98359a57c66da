import { View } from 'react-native';

import { SIZE, SPACE } from '@/theme/measures';
import { themedStyles } from '@/theme/scheme';
import type { Figure } from '@/wording/report';

import { LiveValue } from '../controls/LiveText';
import { Text } from '../controls/Text';
import { useCardWidth } from '../layout/useCardWidth';
import { FittedFigure } from './FittedFigure';

/** Repeats the headline where the result card is out of sight. */
export function SlimResult({ figure: { label, value, tone } }: { figure: Figure }) {
  const styles = useStyles();
  const width = useCardWidth();
  return (
    <LiveValue value={value}>
      <View aria-hidden style={styles.bar}>
        <View style={styles.column}>
          <Text variant="detail" tone="secondary" style={styles.label}>
            {label}
          </Text>
          <FittedFigure tone={tone} variant="sticky" width={width * 0.7} />
        </View>
      </View>
    </LiveValue>
  );
}

const useStyles = themedStyles(({ card, divider }) => ({
  bar: { alignItems: 'center', backgroundColor: card, borderBottomWidth: 1, borderColor: divider },
  column: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.s,
    width: '100%',
    maxWidth: SIZE.column,
    minHeight: SIZE.listRow,
    paddingHorizontal: SPACE.l,
  },
  label: { flex: 1 },
}));
