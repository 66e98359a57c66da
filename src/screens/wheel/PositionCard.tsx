import { useDeferredValue } from 'react';

import { Card } from '@/components/layout/Card';
import { LineItem } from '@/components/results/LineItem';
import { format } from '@/state/format';
import { positionLines, type WheelAnswer } from '@/wording/wheel/report';
import { WHEEL } from '@/wording/wheel/screen';

export function PositionCard({ answer }: { answer: WheelAnswer | null }) {
  const lines = positionLines(useDeferredValue(answer), format);
  return (
    <Card heading={WHEEL.position}>
      {lines.map((line) => (
        <LineItem key={line.id} {...line} />
      ))}
    </Card>
  );
}
