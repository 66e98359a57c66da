import { useEffect, useRef } from 'react';

import { Card } from '@/components/layout/Card';
import { LineItem } from '@/components/results/LineItem';
import { hapticChanged } from '@/device/haptics';
import { rollCalculator, type Verdict } from '@/logic/roll/calculator';
import { daysLeftOf } from '@/logic/roll/inputs';
import { format } from '@/state/format';
import { withTicker } from '@/wording/calculator';
import { rollBreakdown } from '@/wording/roll/breakdown';
import { rollPosition } from '@/wording/roll/position';
import { rollReport, rollTrade } from '@/wording/roll/report';
import { ROLL, ROLL_HELP } from '@/wording/roll/screen';

import { CalculatorPage } from '../calculator/CalculatorPage';
import { priceSource } from '../calculator/priceSource';
import { useCalculator } from '../calculator/useCalculator';
import { CostsCard, NewOptionCard, OldOptionCard } from './InputCards';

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
  const { inputs, answer } = session;
  useVerdictHaptic(answer?.result.verdict ?? null);

  return (
    <CalculatorPage
      title={ROLL.title}
      help={ROLL_HELP}
      session={session}
      report={rollReport(answer, format)}
      breakdown={(valid) => rollBreakdown(valid, format)}
      share={(valid) => ({
        title: withTicker(ROLL.title, valid.inputs.ticker),
        trade: [...rollTrade(valid, format), ...rollPosition(valid, format)],
        source: priceSource(valid.inputs),
      })}>
      <OldOptionCard />
      <NewOptionCard days={inputs.newDte} daysLeft={daysLeftOf(inputs)} />
      <CostsCard />
      <Card heading={ROLL.position}>
        {rollPosition(answer, format).map((line) => (
          <LineItem key={line.id} {...line} />
        ))}
      </Card>
    </CalculatorPage>
  );
}
