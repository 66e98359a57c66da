import { useEffect, useMemo, useRef } from 'react';

import { Notice } from '@/components/feedback/Notice';
import { hapticChanged } from '@/device/haptics';
import { today } from '@/logic/dates/calendarDate';
import { rollCalculator, type Verdict } from '@/logic/roll/calculator';
import { isFromWheel } from '@/logic/roll/handOff';
import { daysLeftOf } from '@/logic/roll/inputs';
import { termStart } from '@/logic/strategies/term';
import { format } from '@/state/format';
import { withTicker } from '@/wording/calculator';
import { feesNote } from '@/wording/feesNote';
import { rollBreakdown } from '@/wording/roll/breakdown';
import { rollPosition } from '@/wording/roll/position';
import { rollReport, rollTrade } from '@/wording/roll/report';
import { RECORD_ROLL, ROLL, ROLL_HELP } from '@/wording/roll/screen';

import { CalculatorPage } from '../calculator/CalculatorPage';
import { priceSource } from '../calculator/priceSource';
import { useCalculator } from '../calculator/useCalculator';
import { useLatest } from '../calculator/useLatest';
import { CostsCard, NewOptionCard, OldOptionCard } from './InputCards';
import { PositionCard } from './PositionCard';
import { recordInWheel } from './recordInWheel';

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
  const latest = useLatest(session);
  const fromWheel = isFromWheel(inputs);
  const actions = useMemo(() => {
    const { label, spoken } = RECORD_ROLL;
    const onPress = () => recordInWheel(latest());
    return fromWheel ? [{ name: 'recordRoll', label, spoken, needsAnswer: true, onPress }] : [];
  }, [fromWheel, latest]);

  return (
    <CalculatorPage
      title={ROLL.title}
      help={ROLL_HELP}
      session={session}
      actions={actions}
      report={rollReport(answer, format)}
      breakdown={(valid) => rollBreakdown(valid, format)}
      share={(valid) => ({
        title: withTicker(ROLL.title, valid.inputs.ticker),
        trade: [...rollTrade(valid, format), ...rollPosition(valid, format)],
        date: termStart({ days: valid.inputs.newDte, expiry: valid.inputs.newExpiry }, today()),
        source: priceSource(valid.inputs),
      })}>
      {fromWheel && <Notice text={RECORD_ROLL.linked} />}
      <OldOptionCard />
      <NewOptionCard days={inputs.newDte} daysLeft={daysLeftOf(inputs)} />
      <CostsCard feesNote={feesNote(inputs, answer?.result, format)} />
      <PositionCard answer={answer} />
    </CalculatorPage>
  );
}
