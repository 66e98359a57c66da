import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/controls/Icon';
import { Text } from '@/components/controls/Text';
import { Touchable } from '@/components/controls/Touchable';
import { Card } from '@/components/layout/Card';
import { Inline } from '@/components/layout/Inline';
import { useCardWidth } from '@/components/layout/useCardWidth';
import { FittedFigure } from '@/components/results/FittedFigure';
import { useToday } from '@/device/today';
import { format } from '@/state/format';
import { SPACE } from '@/theme/measures';
import { MY_WHEELS, summary, upNext } from '@/wording/myWheels/list';

import { isStaleQuote } from '../calculator/priceSource';
import { openIncome } from './actions';
import { PairLine } from './PairLine';
import { useWheels } from './useWheels';

const CHEVRON = 18;

/** My wheels in brief, at the top of Strategies. Nothing until a wheel is saved. */
export function WheelsCard() {
  const wheels = useWheels();
  const today = useToday();
  const width = useCardWidth() - CHEVRON - SPACE.m;
  if (wheels.counted.length + wheels.uncounted.length === 0) return null;

  const { total, counts, income } = summary(wheels, { today, format, isStale: isStaleQuote });
  const chevron = <Icon name="chevron-forward" size={CHEVRON} tone="secondary" />;

  return (
    <Card rows testID="wheels-card">
      <Touchable
        testID="action-myWheels"
        onPress={() => router.push('/strategies/wheels')}
        style={styles.row}>
        <View style={styles.text}>
          <Inline spread>
            <Text variant="rowTitle">{MY_WHEELS.title}</Text>
            <Inline style={styles.total}>
              <Text variant="note" tone="secondary">
                {total.label}
              </Text>
              <FittedFigure value={total.value} tone={total.tone} variant="amount" width={width} />
            </Inline>
          </Inline>
          <PairLine words={[{ text: counts }]} />
          {upNext(wheels, today, format).map((words, at) => (
            <PairLine key={at} words={words} />
          ))}
        </View>
        {chevron}
      </Touchable>
      <Touchable testID="action-income" onPress={openIncome} style={styles.row}>
        <Inline spread style={styles.text}>
          <Text variant="label">{income.label}</Text>
          <FittedFigure id={income.id} value={income.value} variant="amount" width={width} />
        </Inline>
        {chevron}
      </Touchable>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.m, paddingVertical: SPACE.m },
  total: { maxWidth: '100%', rowGap: 0 },
  text: { flex: 1, rowGap: SPACE.xs },
});
