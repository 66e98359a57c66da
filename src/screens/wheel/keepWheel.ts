import type { Typed } from '@/logic/forms/limits';
import { evaluate } from '@/logic/forms/typed';
import type { WheelRecord } from '@/logic/records/calculation';
import { contentOf } from '@/logic/records/content';
import { linkedRecordId } from '@/logic/records/draft';
import { wheelCalculator } from '@/logic/wheel/calculator';
import { isOtherTicker } from '@/logic/wheel/changes';
import type { WheelInputs } from '@/logic/wheel/inputs';
import { desk } from '@/state/drafts';
import { format } from '@/state/format';
import { library } from '@/state/history';

/**
 * 'kept' also stands for a wheel that is not saved, and so has nothing to keep up. 'pending' changes were not made
 * on this page, as after a crash, and wait for a word or for the next step.
 */
export type Keeping = 'kept' | 'pending' | 'invalid' | 'empty' | 'otherTicker' | 'movedOn' | 'notKept';

/** The inputs of the saved wheel that a draft is the open form of. */
export function savedInputsOf(draftId: string): WheelInputs | null {
  const draft = desk.state.getState().drafts[draftId];
  return linkedRecordId(draft) ? (draft!.source!.inputs as WheelInputs) : null;
}

export const keepingFound = (draftId: string): Keeping =>
  savedInputsOf(draftId) && desk.isUnsaved(desk.state.getState().drafts[draftId]!) ? 'pending' : 'kept';

/**
 * Puts a form's values in its saved wheel. It asks nothing, so it overwrites neither another ticker nor newer
 * work: where the saved wheel has changed meanwhile, it answers with that.
 */
export async function keepWheel(
  draftId: string,
  values: Typed<WheelInputs>,
  renaming: boolean,
): Promise<Keeping | WheelRecord> {
  const saved = savedInputsOf(draftId);
  if (!saved) return 'kept';
  const { answer, inputs } = evaluate(wheelCalculator, values, format.separators);
  if (!renaming && isOtherTicker(saved, inputs)) return 'otherTicker';
  const content = answer && contentOf('wheel', answer);
  if (!content) return answer ? 'empty' : 'invalid';
  try {
    let newer: WheelRecord | undefined;
    await library.saveDraft(draftId, content, async (record, movedOn) => {
      if (movedOn) newer = record as WheelRecord;
      return movedOn ? 'none' : 'source';
    });
    return newer ?? 'kept';
  } catch {
    return 'notKept';
  }
}
