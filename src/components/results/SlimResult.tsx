import { View } from 'react-native';

import { NO_FIGURE } from '@/logic/numbers/format';
import { SIZE, SPACE } from '@/theme/measures';
import { themedStyles } from '@/theme/scheme';
import { waitingText, type KeyFigure } from '@/wording/report';

import { Text } from '../controls/Text';
import { useCardWidth } from '../layout/useCardWidth';
import { FittedFigure } from './FittedFigure';

/** Repeats the headline where the result card is out of sight. */
export function SlimResult({ figure }: { figure: KeyFigure }) {
  const { label, value, tone, second } = figure;
  const styles = useStyles();
  const width = useCardWidth();
  const waiting = waitingText(figure);
  const both = second !== undefined && second.value !== NO_FIGURE;
  return (
    <View aria-hidden testID="slim-result" style={styles.bar}>
      <View style={styles.column}>
        <View style={styles.labels}>
          <Text variant="detail" tone="secondary">
            {label}
          </Text>
          {(both || waiting) && (
            <Text variant="note" tone="secondary">
              {both ? `${second.label} ` : waiting}
              {both && (
                <Text variant="smallValue" tone={second.tone}>
                  {second.value}
                </Text>
              )}
            </Text>
          )}
        </View>
        <FittedFigure value={value} tone={tone} variant="sticky" width={width * (both ? 0.55 : 0.7)} />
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
    paddingVertical: SPACE.xs,
  },
  labels: { flex: 1 },
}));
