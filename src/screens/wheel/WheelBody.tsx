import { memo } from 'react';

import { Card } from '@/components/layout/Card';

import { hasStarted } from '@/logic/wheel/calculator';
import { isQuick } from '@/logic/wheel/inputs';
import { nextSteps } from '@/logic/wheel/nextSteps';
import { format } from '@/state/format';
import { CALCULATOR } from '@/wording/calculator';

import { WHEEL, WHEEL_FIELDS } from '@/wording/wheel/screen';

import { NumberRow } from '../calculator/NumberRow';
import { RiskCard } from '../calculator/RiskCard';
import { NextSteps } from './NextSteps';
import { OpenOptions } from './OpenOptions';
import { PlanCard } from './PlanCard';
import type { Played } from './played';
import { PositionCard } from './PositionCard';
import { StepCard } from './StepCard';
import { Timeline } from './timeline/Timeline';
import type { Editing, Steps } from './useSteps';
import { BasisRow, PriceCard } from './WheelInputRows';
import { ImportLink, SavedWheelLinks } from './WheelLinks';

interface Props {
  played: Played;
  recordId: string | null;
  editing: Editing | null;
  addedKey: number | null;
  steps: Steps;
}

/** All that is under the result card. The quick form leads with its basis, and a real campaign with what is open. */
export const WheelBody = memo(function WheelBody({ played, recordId, ...timeline }: Props) {
  const { inputs, result, answer, problems } = played;
  const { steps } = timeline;
  const { figures, price } = result;
  const quick = inputs.cycles.every(isQuick);
  const typedIn = (name: 'costBasis' | 'nextStrike' | 'nextPremium') =>
    inputs[name] !== null || name in problems;
  const planning = answer ? Boolean(figures?.plan) : typedIn('nextStrike') || typedIn('nextPremium');

  const next = <NextSteps {...nextSteps(result)} steps={steps} />;
  const basis = <BasisRow basisKind={typedIn('costBasis') ? inputs.basisKind : null} lot={result.lot} />;
  const contracts = <NumberRow path="contracts" {...WHEEL_FIELDS.contracts} />;
  return (
    <>
      {quick && (
        <Card rows>
          {basis}
          {contracts}
        </Card>
      )}
      <OpenOptions result={result} steps={steps} />
      {!quick && next}
      <Timeline result={result} problems={problems} {...timeline} />
      {quick && next}
      {!hasStarted(inputs) && <ImportLink />}
      <PriceCard afterSplit={price === inputs.underlyingPrice ? null : price} />
      {planning && <PlanCard plan={figures?.plan} />}
      <PositionCard answer={answer} />
      {figures?.stage !== 'closed' && <RiskCard risk={figures?.risk ?? null} />}
      {answer && figures?.everHeldShares && inputs.cycles.length > 0 && <StepCard answer={answer} />}
      <Card rows heading={WHEEL.whole}>
        {!quick && basis}
        {!quick && contracts}
        <NumberRow
          path="dte"
          {...WHEEL_FIELDS.dte}
          placeholder={figures?.datedDays ? format.number(figures.datedDays) : CALCULATOR.optional}
        />
        <NumberRow path="fees" {...WHEEL_FIELDS.fees} placeholder={CALCULATOR.none} />
      </Card>
      {recordId && <SavedWheelLinks recordId={recordId} />}
    </>
  );
});
