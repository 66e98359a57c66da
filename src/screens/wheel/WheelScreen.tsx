import { useMemo } from 'react';

import { Notice } from '@/components/feedback/Notice';
import { wheelCalculator } from '@/logic/wheel/calculator';
import { format } from '@/state/format';
import { wheelBreakdown } from '@/wording/wheel/breakdown';
import { KEEPING } from '@/wording/wheel/keeping';
import { wheelReport } from '@/wording/wheel/report';
import { WHEEL_HELP, wheelTitle } from '@/wording/wheel/screen';

import { CalculatorPage } from '../calculator/CalculatorPage';
import { isStaleQuote } from '../calculator/priceSource';
import { useCalculator } from '../calculator/useCalculator';
import { KeepingNotice } from './KeepingNotice';
import { usePlayed } from './played';
import { sharedWheel } from './shared';
import { EntrySheet } from './sheet/EntrySheet';
import { useSteps } from './useSteps';
import { duplicateWheel, newWheel } from './wheelActions';
import { WheelBody } from './WheelBody';

export function WheelScreen() {
  const session = useCalculator('wheel', wheelCalculator);
  const { draftId, recordId, inputs, answer } = session;
  const { now, shown } = usePlayed(session);
  const { journal, steps, editing, addedKey } = useSteps(session, now.result);
  const canUndo = journal.useJournal((state) => state.steps.length > 0);
  const report = wheelReport(answer, format, isStaleQuote);

  const actions = useMemo(() => {
    const undo = { name: 'undoStep', label: KEEPING.undo, disabled: !canUndo, onPress: journal.undo };
    const fresh = { name: 'newWheel', label: KEEPING.newWheel, onPress: () => void newWheel(draftId) };
    const duplicate = {
      name: 'duplicate',
      label: KEEPING.duplicate,
      onPress: () => void duplicateWheel(draftId),
    };
    return recordId ? [undo, duplicate, fresh] : [undo, fresh];
  }, [canUndo, draftId, journal, recordId]);

  return (
    <CalculatorPage
      title={wheelTitle(inputs.ticker)}
      help={WHEEL_HELP}
      session={session}
      report={report}
      breakdown={(valid) => wheelBreakdown(valid, format)}
      share={sharedWheel}
      actions={actions}
      keepsItself={recordId !== null}>
      {recordId && <KeepingNotice draftId={draftId} inputs={inputs} />}
      {inputs.counted === false && <Notice tone="secondary" text={KEEPING.whatIf} testID="result-whatIf" />}
      <WheelBody played={shown} recordId={recordId} editing={editing} addedKey={addedKey} steps={steps} />
      {editing && (
        <EntrySheet now={now} shown={shown} headline={report.headline} editing={editing} steps={steps} />
      )}
    </CalculatorPage>
  );
}
