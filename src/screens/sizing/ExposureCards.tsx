import { useDeferredValue } from 'react';

import { Card } from '@/components/layout/Card';
import { LineItem } from '@/components/results/LineItem';
import { Table } from '@/components/results/Table';
import type { Answer } from '@/logic/forms/calculator';
import type { SizingResult } from '@/logic/sizing/calculator';
import type { SizingInputs } from '@/logic/sizing/inputs';
import { format } from '@/state/format';
import { assignmentFigures, stressRows } from '@/wording/sizing/report';
import { SIZING } from '@/wording/sizing/screen';

export function ExposureCards({ answer }: { answer: Answer<SizingInputs, SizingResult> | null }) {
  const drawn = useDeferredValue(answer);
  return (
    <>
      <Card heading={SIZING.assignment}>
        {assignmentFigures(drawn, format).map((figure) => (
          <LineItem key={figure.id} {...figure} />
        ))}
      </Card>
      <Card rows heading={SIZING.stress} note={SIZING.stressNote}>
        <Table columns={SIZING.stressColumns} rows={stressRows(drawn?.result, format)} />
      </Card>
    </>
  );
}
