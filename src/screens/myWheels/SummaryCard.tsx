import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/controls/Icon';
import { Text } from '@/components/controls/Text';
import { Touchable } from '@/components/controls/Touchable';
import { Card } from '@/components/layout/Card';
import { useCardWidth } from '@/components/layout/useCardWidth';
import { Copyable } from '@/components/results/Copyable';
import { FittedFigure } from '@/components/results/FittedFigure';
import type { CalendarDate } from '@/logic/dates/calendarDate';
import type { Overview } from '@/logic/myWheels/overview';
import { format } from '@/state/format';
import { SPACE } from '@/theme/measures';
import { summary } from '@/wording/myWheels/list';
import type { OutcomeText } from '@/wording/outcome';

import { isStaleQuote } from '../calculator/priceSource';
import { Outcome } from '../shell/Outcome';
import { openIncome } from './actions';
import { WheelTools } from './WheelTools';

export function SummaryCard({ overview, today }: { overview: Overview; today: CalendarDate }) {
  const [outcome, setOutcome] = useState<OutcomeText | null>(null);
  const width = useCardWidth();
  const { total, counts, income } = summary(overview, { today, format, isStale: isStaleQuote });

  return (
    <View style={styles.frame}>
      <Card rows>
        <View style={styles.standing}>
          <View style={styles.figures}>
            <Copyable value={total.value} style={styles.total}>
              <Text variant="note" tone="secondary">
                {total.label}
              </Text>
              <FittedFigure {...total} variant="sticky" width={width} />
            </Copyable>
            <Touchable testID="action-income" onPress={openIncome} style={styles.income}>
              <View style={styles.right}>
                <Text variant="note" tone="secondary">
                  {income.label}
                </Text>
                <Text variant="amount" testID={`result-${income.id}`}>
                  {income.value}
                </Text>
              </View>
              <Icon name="chevron-forward" tone="secondary" />
            </Touchable>
          </View>
          <Text variant="note" tone="secondary" testID="wheel-counts">
            {counts}
          </Text>
        </View>
        <WheelTools onOutcome={setOutcome} />
      </Card>
      {outcome && <Outcome {...outcome} />}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { gap: SPACE.m, paddingHorizontal: SPACE.l, paddingVertical: SPACE.m },
  standing: { paddingTop: SPACE.m, paddingBottom: SPACE.s },
  figures: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    alignItems: 'center',
    columnGap: SPACE.m,
  },
  total: { flexGrow: 1, maxWidth: '100%', alignItems: 'flex-start' },
  income: { flexDirection: 'row', alignItems: 'center', gap: SPACE.xs, marginRight: -SPACE.xs },
  right: { alignItems: 'flex-end', gap: SPACE.hair },
});
