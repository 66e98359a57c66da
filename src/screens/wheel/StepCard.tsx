import { memo, useState } from 'react';
import { StyleSheet } from 'react-native';

import { StepChart } from '@/components/charts/StepChart';
import { Fold } from '@/components/controls/Fold';
import { Card } from '@/components/layout/Card';
import { useCardWidth } from '@/components/layout/useCardWidth';
import { format } from '@/state/format';
import { SPACE } from '@/theme/measures';
import type { WheelAnswer } from '@/wording/wheel/figures';
import { WHEEL } from '@/wording/wheel/screen';
import { breakevenSteps } from '@/wording/wheel/steps';

/** The timeline has each of these breakevens too, so the chart is folded away. */
export const StepCard = memo(function StepCard({ answer }: { answer: WheelAnswer }) {
  const width = useCardWidth();
  const [open, setOpen] = useState(false);
  const steps = open && breakevenSteps(answer, format);
  return (
    <Card style={[styles.folded, steps && styles.open]}>
      <Fold name="stepChart" label={WHEEL.stepChart} open={open} onToggle={() => setOpen(!open)} />
      {steps && <StepChart steps={steps} format={format} width={width} />}
    </Card>
  );
});

const styles = StyleSheet.create({
  folded: { paddingVertical: SPACE.xs },
  open: { paddingBottom: SPACE.l },
});
