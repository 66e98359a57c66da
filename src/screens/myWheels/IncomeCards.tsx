import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/controls/Button';
import { Icon } from '@/components/controls/Icon';
import { Text } from '@/components/controls/Text';
import { Card } from '@/components/layout/Card';
import { ListRow } from '@/components/layout/ListRow';
import { LineItem } from '@/components/results/LineItem';
import type { IncomeView } from '@/logic/myWheels/incomeView';
import type { Month } from '@/logic/myWheels/months';
import { format } from '@/state/format';
import { SPACE } from '@/theme/measures';
import {
  allEarnersText,
  earnersHeading,
  kindLines,
  kindsText,
  monthAndYear,
} from '@/wording/myWheels/income';
import { nameOf } from '@/wording/myWheels/row';
import type { Line } from '@/wording/report';

import { Stepper } from './Stepper';

const lineRows = (lines: readonly Line[]) =>
  lines.map((line) => (
    <View key={line.id} style={styles.line}>
      <LineItem {...line} />
    </View>
  ));

export function LinesCard({ heading, lines }: { heading: string; lines: readonly Line[] }) {
  if (lines.length === 0) return null;
  return (
    <Card rows heading={heading}>
      {lineRows(lines)}
    </Card>
  );
}

export function MonthCard({ view, onMonth }: { view: IncomeView; onMonth: (month: Month) => void }) {
  return (
    <Card rows>
      <Stepper unit="Month" steps={view.monthSteps} onMonth={onMonth}>
        <Text role="heading" aria-level={2} variant="rowTitle" align="center">
          {monthAndYear(view.month)}
        </Text>
      </Stepper>
      {lineRows(kindLines(view, format))}
    </Card>
  );
}

const FIRST_EARNERS = 8;

export function EarnersCard({ view, onWheel }: { view: IncomeView; onWheel: (id: string) => void }) {
  const [all, setAll] = useState(false);
  const earners = view.book.earnersIn(view.month);
  const shown = all ? earners : earners.slice(0, FIRST_EARNERS);
  if (earners.length === 0) return null;
  return (
    <Card rows heading={earnersHeading(view.month)}>
      {shown.map(({ record, income }) => (
        <ListRow
          key={record.id}
          name="earner"
          title={nameOf(record)}
          detail={kindsText(income, format)}
          value={format.money(income.total)}
          trailing={<Icon name="chevron-forward" size={16} tone="secondary" />}
          onPress={() => onWheel(record.id)}
        />
      ))}
      {shown.length < earners.length && (
        <Button
          name="allEarners"
          label={allEarnersText(earners.length, format)}
          onPress={() => setAll(true)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ line: { paddingVertical: SPACE.s + SPACE.hair } });
