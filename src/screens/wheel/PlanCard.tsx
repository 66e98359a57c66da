import { StyleSheet, View } from 'react-native';

import { Notice } from '@/components/feedback/Notice';
import { Card } from '@/components/layout/Card';
import { LineItem } from '@/components/results/LineItem';
import type { Plan } from '@/logic/wheel/plan';
import { format } from '@/state/format';
import { SPACE } from '@/theme/measures';
import { FIELDS } from '@/wording/calculator';
import { assignedFirstText, lockedLossText, PLAN, planLines, planNote } from '@/wording/wheel/plan';

import { NumberRow } from '../calculator/NumberRow';

export function PlanCard({ plan }: { plan: Plan | null | undefined }) {
  const lockedLoss = lockedLossText(plan ?? {}, format);
  const assignedFirst = plan && assignedFirstText(plan, format);
  return (
    <Card rows heading={PLAN.heading} note={planNote(plan, format)}>
      <NumberRow path="nextStrike" {...FIELDS.strike} />
      <NumberRow path="nextPremium" {...FIELDS.premium} />
      <View style={styles.results}>
        {assignedFirst && <Notice tone="orange" text={assignedFirst} testID="result-assignedFirst" />}
        {lockedLoss && <Notice tone="red" text={lockedLoss} testID="result-lockedLoss" />}
        {planLines(plan ?? {}, format).map((line) => (
          <LineItem key={line.id} {...line} />
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({ results: { gap: SPACE.m, paddingVertical: SPACE.l } });
