import { useDeferredValue, useMemo } from 'react';

import { Card } from '@/components/layout/Card';
import type { WheelResult } from '@/logic/wheel/calculator';
import type { WheelInputs } from '@/logic/wheel/inputs';
import { nextSteps } from '@/logic/wheel/nextSteps';
import { format } from '@/state/format';
import { openOptionText } from '@/wording/wheel/entries';
import { WHEEL } from '@/wording/wheel/screen';

import type { Session } from '../calculator/useCalculator';
import { EntryList, type Campaign } from './EntryList';
import { NextStepButtons, type Offers } from './NextStepButtons';
import { useSteady } from './useSteady';
import type { useTimeline } from './useTimeline';

const NO_OFFERS: Offers = { open: [], likely: [], others: [] };

function offersFor(result: WheelResult): Offers {
  const { open, likely, others } = nextSteps(result);
  const options = open.map((closing) => ({
    index: closing.row.index,
    outcome: closing.part.outcomeIndex ?? 0,
    contracts: closing.part.contracts,
    text: openOptionText(closing, format),
  }));
  return { open: options, likely, others };
}

const sameEntries = ({ cycles: a }: Campaign, { cycles: b }: Campaign) =>
  a.length === b.length && a.every(({ key, type }, at) => key === b[at]?.key && type === b[at].type);

interface Props extends ReturnType<typeof useTimeline> {
  session: Session<WheelInputs, WheelResult>;
}

export function Timeline({ session: { values, answer, problems }, editing, addedKey, actions }: Props) {
  const { cycles, contracts } = values;
  const result = answer?.result;
  const offers = useSteady(result ? offersFor(result) : NO_OFFERS);

  // A field shows its own text, so the rows around it can follow the result card. A change of entries cannot wait.
  const now = useMemo(() => ({ cycles, contracts, result, problems }), [cycles, contracts, result, problems]);
  const before = useDeferredValue(now);
  const campaign = sameEntries(before, now) ? before : now;

  return (
    <Card rows heading={WHEEL.timeline}>
      <EntryList campaign={campaign} editing={editing} addedKey={addedKey} actions={actions} />
      <NextStepButtons offers={offers} actions={actions} />
    </Card>
  );
}
