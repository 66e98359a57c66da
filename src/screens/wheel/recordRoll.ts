import { hasProblems } from '@/logic/forms/calculator';
import type { Problems } from '@/logic/forms/problem';
import { readTyped, toTyped } from '@/logic/forms/typed';
import type { WheelRecord } from '@/logic/records/calculation';
import { linkedRecordId, type Draft } from '@/logic/records/draft';
import type { DoneRoll, WheelLink } from '@/logic/roll/handOff';
import { playWheel, wheelCalculator } from '@/logic/wheel/calculator';
import { optionRolled, withDoneRoll } from '@/logic/wheel/steps';
import { desk } from '@/state/drafts';
import { format } from '@/state/format';
import { historyStorage } from '@/state/history';
import { problemText } from '@/wording/problems';
import { SAID } from '@/wording/wheel/keeping';

import { resumeWork } from '../calculator/openWork';
import { journalOf, type WheelValues } from './journal';

export type RollRecording = 'recorded' | 'gone' | 'changed' | 'notKept' | { refused: string };

function draftOf({ draftId, recordId }: WheelLink): Draft | undefined {
  const { drafts } = desk.state.getState();
  return (
    drafts[draftId] ?? Object.values(drafts).find((draft) => recordId && linkedRecordId(draft) === recordId)
  );
}

const refusal = (problems: Problems) => ({ refused: problemText(Object.values(problems)[0]!, format) });

/** Records a roll from the analyzer as a step of its wheel, and shows that wheel. */
export async function recordRoll(link: WheelLink, roll: DoneRoll): Promise<RollRecording> {
  const record = link.recordId ? await historyStorage.find(link.recordId).catch(() => null) : null;
  // Nothing waits between here and the change, so a second tap finds the option closed.
  const draft = draftOf(link);
  if (!draft && !record) return 'gone';
  const { inputs, problems } = draft
    ? readTyped(wheelCalculator, draft.values as WheelValues, format.separators)
    : { inputs: (record as WheelRecord).inputs, problems: {} };
  if (hasProblems(problems)) return refusal(problems);
  const option = optionRolled(inputs, link.entryKey, roll);
  if (!option) return 'changed';
  const rolled = withDoneRoll(inputs, option, roll);
  const played = playWheel(rolled);
  if (hasProblems(played.problems)) return refusal(played.problems);

  if (!draft) desk.open(record!);
  const shown = draftOf(link)!;
  resumeWork(shown);
  const keeping = await journalOf(shown.id).take(() => toTyped(wheelCalculator, rolled, format), SAID.rolled);
  return keeping === 'kept' ? 'recorded' : 'notKept';
}
