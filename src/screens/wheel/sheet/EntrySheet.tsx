import { Notice } from '@/components/feedback/Notice';
import { Sheet } from '@/components/layout/Sheet';
import { SlimResult } from '@/components/results/SlimResult';
import { entryIndexOf } from '@/logic/wheel/folding';
import { isBought } from '@/logic/wheel/inputs';
import { format } from '@/state/format';
import { problemText } from '@/wording/problems';
import { ENTRY_NAMES, entryTitle, OPTION_STEPS } from '@/wording/wheel/entries';
import { wheelReport } from '@/wording/wheel/report';
import { rollFigures } from '@/wording/wheel/roll';
import { elsewhereText } from '@/wording/wheel/timeline';

import type { WheelValues } from '../journal';
import type { Editing, Steps } from '../useSteps';
import type { Played } from '../WheelBody';
import { OutcomeFields } from './OutcomeFields';
import { entriesInSheet, rowAt, type EntryPlace } from './place';
import { RollFields } from './RollFields';
import { WholeEntry } from './WholeEntry';

interface Props {
  played: Played;
  values: WheelValues;
  editing: Editing;
  steps: Steps;
}

/** A problem that blanks the sheet's figure from a field that the sheet does not show. */
function problemOutOfSight({ problems }: Played, editing: Editing, shown: number[]): string | null {
  const inSight = (path: string) =>
    editing.mode !== 'entry' && entryIndexOf(path) === editing.index
      ? path.startsWith(`cycles.${editing.index}.outcomes.${editing.outcome}.`)
      : shown.includes(entryIndexOf(path) ?? -1);
  const paths = Object.keys(problems);
  if (paths.length === 0 || paths.some(inSight)) return null;
  const [index, message] = [entryIndexOf(paths[0]!), problemText(problems[paths[0]!]!, format)];
  return index === null ? message : elsewhereText(index, message);
}

/** One entry in full, or only the fields that a step needs. */
export function EntrySheet({ played, values, editing, steps }: Props) {
  const shown = entriesInSheet(editing, played.result);
  const [place, opened] = shown.map((index): EntryPlace | undefined => {
    const [row, typed] = [rowAt(played.result, index), values.cycles[index]];
    return row && typed && { played, row, typed };
  });
  if (!place) return null;

  const { entry, parts } = place.row;
  const part = editing.mode === 'entry' ? undefined : parts[editing.outcome];
  const roll = opened && rollFigures(opened.row, played.result, format);
  const step = roll ? 'roll' : part?.kind;
  const name =
    step && step !== 'open'
      ? OPTION_STEPS[isBought(entry) ? 'bought' : 'sold'][step]
      : ENTRY_NAMES[entry.type];
  const elsewhere = problemOutOfSight(played, editing, shown);
  return (
    <Sheet
      tall
      title={entryTitle(editing.index, name)}
      pinned={
        <>
          <SlimResult
            figure={roll ? { ...roll[0], second: roll[1] } : wheelReport(played.answer, format).headline}
          />
          {elsewhere && <Notice tone="red" text={elsewhere} testID="result-problemElsewhere" />}
        </>
      }
      onDone={() => steps.done(editing)}
      onCancel={steps.cancel}>
      {editing.mode === 'entry' && <WholeEntry key={editing.index} {...place} steps={steps} />}
      {editing.mode === 'closing' && part && <OutcomeFields {...place} part={part} />}
      {opened && roll && part && <RollFields closed={place} part={part} opened={opened} figures={roll} />}
    </Sheet>
  );
}
