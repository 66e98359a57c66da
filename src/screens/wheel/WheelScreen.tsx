import { useDeferredValue, useMemo } from 'react';

import { Notice } from '@/components/feedback/Notice';
import { playWheel, wheelCalculator } from '@/logic/wheel/calculator';
import { format } from '@/state/format';
import { wheelBreakdown } from '@/wording/wheel/breakdown';
import { KEEPING } from '@/wording/wheel/keeping';
import { wheelReport } from '@/wording/wheel/report';
import { WHEEL_HELP, wheelTitle } from '@/wording/wheel/screen';

import { CalculatorPage } from '../calculator/CalculatorPage';
import { useCalculator } from '../calculator/useCalculator';
import { KeepingNotice } from './KeepingNotice';
import { sharedWheel } from './shared';
import { EntrySheet } from './sheet/EntrySheet';
import { useSteps, type WheelSession } from './useSteps';
import { duplicateWheel, newWheel } from './wheelActions';
import { WheelBody, type Played } from './WheelBody';

function usePlayed({ inputs, answer, problems }: WheelSession): Played {
  return useMemo(() => {
    const result = answer?.result ?? { ...playWheel(inputs).result, figures: null, breakeven: null };
    return { inputs, answer, problems, result };
  }, [inputs, answer, problems]);
}

/** Whether two states have the same fields and buttons, which are named after the entries' places. */
const sameEntries = ({ inputs: { cycles: a } }: Played, { inputs: { cycles: b } }: Played) =>
  a.length === b.length &&
  a.every((entry, at) => {
    const other = b[at]!;
    return entry.key === other.key && entry.outcomes.length === other.outcomes.length;
  });

export function WheelScreen() {
  const session = useCalculator('wheel', wheelCalculator);
  const { draftId, recordId, inputs, answer } = session;
  const played = usePlayed(session);
  const { journal, steps, editing, addedKey } = useSteps(session, played.result);
  const canUndo = journal.useJournal((state) => state.steps.length > 0);
  // A field shows its own text, so on a key all else can follow the result card. A change of entries cannot wait.
  const before = useDeferredValue(played);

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
      report={wheelReport(answer, format)}
      breakdown={(valid) => wheelBreakdown(valid, format)}
      share={sharedWheel}
      actions={actions}
      keepsItself={recordId !== null}>
      {recordId && <KeepingNotice draftId={draftId} inputs={inputs} />}
      {inputs.counted === false && <Notice tone="secondary" text={KEEPING.whatIf} testID="result-whatIf" />}
      <WheelBody
        played={sameEntries(before, played) ? before : played}
        recordId={recordId}
        editing={editing}
        addedKey={addedKey}
        steps={steps}
      />
      {editing && <EntrySheet played={played} values={session.values} editing={editing} steps={steps} />}
    </CalculatorPage>
  );
}
