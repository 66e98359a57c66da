import { memo } from 'react';

import { StepChart } from '@/components/charts/StepChart';
import { Card } from '@/components/layout/Card';
import { useCardWidth } from '@/components/layout/useCardWidth';
import { format } from '@/state/format';
import type { WheelAnswer } from '@/wording/wheel/figures';
import { WHEEL } from '@/wording/wheel/screen';
import { breakevenSteps } from '@/wording/wheel/steps';

export const StepCard = memo(function StepCard({ answer }: { answer: WheelAnswer | null }) {
  const width = useCardWidth();
  const steps = answer && breakevenSteps(answer, format);
  return (
    steps && (
      <Card heading={WHEEL.stepChart}>
        <StepChart steps={steps} format={format} width={width} />
      </Card>
    )
  );
});
