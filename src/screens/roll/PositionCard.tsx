import { useDeferredValue } from 'react';

import { Card } from '@/components/layout/Card';
import { LineItem } from '@/components/results/LineItem';
import type { Answer } from '@/logic/forms/calculator';
import type { RollResult } from '@/logic/roll/calculator';
import type { RollInputs } from '@/logic/roll/inputs';
import { format } from '@/state/format';
import { rollPosition } from '@/wording/roll/position';
import { ROLL } from '@/wording/roll/screen';

export function PositionCard({ answer }: { answer: Answer<RollInputs, RollResult> | null }) {
  const drawn = useDeferredValue(answer);
  return (
    <Card heading={ROLL.position}>
      {rollPosition(drawn, format).map((line) => (
        <LineItem key={line.id} {...line} />
      ))}
    </Card>
  );
}
