import { useEffect, useRef } from 'react';

import { Card } from '@/components/layout/Card';
import { LineItem } from '@/components/results/LineItem';
import { hapticChanged } from '@/device/haptics';
import { rollCalculator, type Verdict } from '@/logic/roll/calculator';
import { format } from '@/state/format';
import { CALCULATOR, FIELDS } from '@/wording/calculator';
import {
  ROLL,
  ROLL_FIELDS,
  ROLL_HELP,
  rollBreakdown,
  rollContext,
  rollReport,
  rollTrade,
} from '@/wording/roll';

import { CalculatorPage } from '../calculator/CalculatorPage';
import { NumberRow } from '../calculator/NumberRow';
import { useCalculator } from '../calculator/useCalculator';

/** A field that is empty for a moment on the way to its next value does not count as a change. */
function useVerdictHaptic(verdict: Verdict | null) {
  const last = useRef(verdict);
  useEffect(() => {
    if (verdict === null || verdict === last.current) return;
    last.current = verdict;
    hapticChanged();
  }, [verdict]);
}

export function RollScreen() {
  const session = useCalculator('roll', rollCalculator);
  const { answer } = session;
  useVerdictHaptic(answer?.result.verdict ?? null);

  return (
    <CalculatorPage
      title={ROLL.title}
      help={ROLL_HELP}
      session={session}
      report={rollReport(answer, format)}
      breakdown={(valid) => rollBreakdown(valid, format)}
      share={(valid) => ({
        title: ROLL.title,
        trade: [...rollTrade(valid.inputs, format), ...rollContext(valid, format)],
      })}>
      <Card rows heading={ROLL.original}>
        <NumberRow path="origPremium" {...ROLL_FIELDS.origPremium} />
        <NumberRow path="origDaysTotal" {...ROLL_FIELDS.origDaysTotal} />
        <NumberRow path="origDaysHeld" {...ROLL_FIELDS.origDaysHeld} placeholder={CALCULATOR.optional} />
        <NumberRow path="buyback" {...ROLL_FIELDS.buyback} />
      </Card>
      <Card rows heading={ROLL.next}>
        <NumberRow path="newPremium" {...ROLL_FIELDS.newPremium} />
        <NumberRow path="newDte" {...ROLL_FIELDS.newDte} />
      </Card>
      <Card rows heading={ROLL.position}>
        <NumberRow path="margin" {...ROLL_FIELDS.margin} />
        <NumberRow path="contracts" {...FIELDS.contracts} />
      </Card>
      <Card heading={ROLL.context}>
        {rollContext(answer, format).map((line) => (
          <LineItem key={line.id} {...line} />
        ))}
      </Card>
    </CalculatorPage>
  );
}
