import { View } from 'react-native';

import { SIZE, SPACE } from '@/theme/measures';
import { themedStyles } from '@/theme/scheme';
import type { Figure } from '@/wording/report';

import { Text } from '../controls/Text';
import { useCardWidth } from '../layout/useCardWidth';
import { FittedFigure } from './FittedFigure';

/** Repeats the headline where the result card is out of sight. */
export function SlimResult({ figure }: { figure: Figure }) {
  const styles = useStyles();
  const width = useCardWidth();
  return (
    <View aria-hidden style={styles.bar}>
      <View style={styles.column}>
        <Text variant="detail" tone="secondary" style={styles.label}>
          {figure.label}
        </Text>
        <FittedFigure figure={{ ...figure, id: undefined }} variant="sticky" width={width * 0.7} />
      </View>
    </View>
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
