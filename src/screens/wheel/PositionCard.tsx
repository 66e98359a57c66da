import { memo } from 'react';

import { Card } from '@/components/layout/Card';
import { LineItem } from '@/components/results/LineItem';
import { format } from '@/state/format';
import type { WheelAnswer } from '@/wording/wheel/figures';
import { positionLines } from '@/wording/wheel/position';
import { WHEEL } from '@/wording/wheel/screen';

export const PositionCard = memo(function PositionCard({ answer }: { answer: WheelAnswer | null }) {
  const lines = positionLines(answer, format);
  return (
    <Card heading={WHEEL.position}>
      {lines.map((line) => (
        <LineItem key={line.id} {...line} />
      ))}
    </Card>
  );
});
