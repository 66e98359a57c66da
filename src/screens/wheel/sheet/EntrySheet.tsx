import { Sheet } from '@/components/layout/Sheet';
import { SlimResult } from '@/components/results/SlimResult';
import type { Typed } from '@/logic/forms/limits';
import type { WheelInputs } from '@/logic/wheel/inputs';
import type { Figure } from '@/wording/report';
import { entryTitle, stepTitle } from '@/wording/wheel/entries';

import type { Editing, TimelineActions } from '../useTimeline';
import { OutcomeFields } from './OutcomeFields';
import { RollFields } from './RollFields';
import { WholeEntry } from './WholeEntry';

interface Props {
  values: Typed<WheelInputs>;
  editing: Editing;
  headline: Figure;
  actions: TimelineActions;
}

/** One entry in full, or only the fields that a step needs. */
export function EntrySheet({ values, editing, headline, actions }: Props) {
  const { index } = editing;
  const entry = values.cycles[index];
  if (!entry) return null;

  const step = editing.mode === 'closing' ? entry.outcomes[editing.outcome]?.kind : editing.mode;
  return (
    <Sheet
      tall
      title={
        step === 'roll' || step === 'assigned' || step === 'boughtBack'
          ? stepTitle(step, index)
          : entryTitle(index, entry.type)
      }
      pinned={<SlimResult figure={headline} />}
      onDone={actions.done}
      onCancel={() => actions.cancel(editing)}>
      {editing.mode === 'entry' && <WholeEntry key={index} values={values} index={index} actions={actions} />}
      {editing.mode === 'closing' && <OutcomeFields values={values} index={index} at={editing.outcome} />}
      {editing.mode === 'roll' && <RollFields values={values} index={index} at={editing.outcome} />}
    </Sheet>
  );
}
