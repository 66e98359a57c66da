import { StyleSheet, View } from 'react-native';

import { BarChart } from '@/components/charts/BarChart';
import { Text } from '@/components/controls/Text';
import { Card } from '@/components/layout/Card';
import { useCardWidth } from '@/components/layout/useCardWidth';
import { Copyable } from '@/components/results/Copyable';
import { FittedFigure } from '@/components/results/FittedFigure';
import type { IncomeView } from '@/logic/myWheels/incomeView';
import type { Month } from '@/logic/myWheels/months';
import { format } from '@/state/format';
import { SPACE } from '@/theme/measures';
import { axisMoney } from '@/wording/charts';
import { averageText, barsDescription, chartNote, monthBars, yearHeadline } from '@/wording/myWheels/income';

import { Stepper } from './Stepper';

export function YearCard({ view, onMonth }: { view: IncomeView; onMonth: (month: Month) => void }) {
  const width = useCardWidth();
  const { label, ...figure } = yearHeadline(view, format);

  return (
    <Card note={chartNote(view.book, format)} style={styles.card}>
      <View>
        <Stepper unit="Year" steps={view.yearSteps} onMonth={onMonth}>
          <Text tone="secondary" align="center">
            {label}
          </Text>
        </Stepper>
        <Copyable value={figure.value}>
          <FittedFigure {...figure} variant="sticky" width={width} />
        </Copyable>
        <Text variant="note" tone="secondary" align="center">
          {averageText(view, format)}
        </Text>
      </View>
      <BarChart
        name="income"
        bars={monthBars(view)}
        chosen={view.months.findIndex(({ month }) => month === view.month)}
        onChoose={(at) => onMonth(view.months[at]!.month)}
        levelLabel={(level) => axisMoney(level, format)}
        description={barsDescription(view, format)}
        width={width}
      />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { paddingTop: SPACE.xs, paddingBottom: SPACE.m } });
