import { Notice } from '@/components/feedback/Notice';
import { Sheet } from '@/components/layout/Sheet';
import { SlimResult } from '@/components/results/SlimResult';
import { entryIndexOf } from '@/logic/wheel/folding';
import { format } from '@/state/format';
import { problemText } from '@/wording/problems';
import type { KeyFigure } from '@/wording/report';
import { sheetTitle } from '@/wording/wheel/entries';
import { rollFigures } from '@/wording/wheel/roll';
import { elsewhereText } from '@/wording/wheel/timeline';

import type { Played } from '../played';
import type { Editing, Steps } from '../useSteps';
import { entriesInSheet, rowAt } from './place';
import { SheetFields } from './SheetFields';

interface Props {
  now: Played;
  shown: Played;
  headline: KeyFigure;
  editing: Editing;
  steps: Steps;
}

/** A problem that blanks the sheet's figure from a field that the sheet does not show. */
function problemOutOfSight({ problems, result }: Played, editing: Editing): string | null {
  const inSight = (path: string) =>
    editing.mode !== 'entry' && entryIndexOf(path) === editing.index
      ? path.startsWith(`cycles.${editing.index}.outcomes.${editing.outcome}.`)
      : entriesInSheet(editing, result).includes(entryIndexOf(path) ?? -1);
  const paths = Object.keys(problems);
  if (paths.length === 0 || paths.some(inSight)) return null;
  const [index, message] = [entryIndexOf(paths[0]!), problemText(problems[paths[0]!]!, format)];
  return index === null ? message : elsewhereText(index, message);
}

/** The fields of a step, under the figure that they move. */
export function EntrySheet({ now, shown, headline, editing, steps }: Props) {
  const { result } = now;
  const [row, opened] = entriesInSheet(editing, result).map((index) => rowAt(result, index));
  if (!row) return null;

  const roll = opened && rollFigures(opened, result, format);
  const step = editing.mode === 'closing' ? row.parts[editing.outcome]?.kind : roll && 'roll';
  const elsewhere = problemOutOfSight(now, editing);
  return (
    <Sheet
      tall
      title={sheetTitle(row, step)}
      pinned={
        <>
          <SlimResult figure={roll ? { ...roll[0], second: roll[1] } : headline} />
          {elsewhere && <Notice tone="red" text={elsewhere} testID="result-problemElsewhere" />}
        </>
      }
      onDone={() => steps.done(editing)}
      onCancel={steps.cancel}>
      <SheetFields played={shown} editing={editing} steps={steps} />
    </Sheet>
  );
}
