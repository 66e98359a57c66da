import { useDeferredValue } from 'react';

import { StepChart } from '@/components/charts/StepChart';
import { Card } from '@/components/layout/Card';
import { useCardWidth } from '@/components/layout/useCardWidth';
import { format } from '@/state/format';
import type { WheelAnswer } from '@/wording/wheel/report';
import { WHEEL } from '@/wording/wheel/screen';
import { breakevenSteps } from '@/wording/wheel/steps';

export function StepCard({ answer }: { answer: WheelAnswer | null }) {
  const width = useCardWidth();
  const drawn = useDeferredValue(answer);
  const steps = drawn && breakevenSteps(drawn, format);
  return (
    steps && (
      <Card heading={WHEEL.stepChart}>
        <StepChart steps={steps} format={format} width={width} />
      </Card>
    )
  );
}
