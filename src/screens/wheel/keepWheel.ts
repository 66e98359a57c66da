import type { Typed } from '@/logic/forms/limits';
import { evaluate } from '@/logic/forms/typed';
import { contentOf } from '@/logic/records/content';
import { linkedRecordId } from '@/logic/records/draft';
import { wheelCalculator } from '@/logic/wheel/calculator';
import { isOtherTicker } from '@/logic/wheel/changes';
import type { WheelInputs } from '@/logic/wheel/inputs';
import { desk } from '@/state/drafts';
import { format } from '@/state/format';
import { library } from '@/state/history';

/** 'kept' also stands for a wheel that is not saved, and so has nothing to keep up. */
export type Keeping = 'kept' | 'invalid' | 'empty' | 'otherTicker' | 'movedOn' | 'notKept';

/** The inputs of the saved wheel that a draft is the open form of. */
export function savedInputsOf(draftId: string): WheelInputs | null {
  const draft = desk.state.getState().drafts[draftId];
  return linkedRecordId(draft) ? (draft!.source!.inputs as WheelInputs) : null;
}

/** Puts a form's values in its saved wheel. It asks nothing, so it overwrites neither another ticker nor newer work. */
export async function keepWheel(
  draftId: string,
  values: Typed<WheelInputs>,
  renaming: boolean,
): Promise<Keeping> {
  const saved = savedInputsOf(draftId);
  if (!saved) return 'kept';
  const { answer, inputs } = evaluate(wheelCalculator, values, format.separators);
  if (!renaming && isOtherTicker(saved, inputs)) return 'otherTicker';
  const content = answer && contentOf('wheel', answer);
  if (!content) return answer ? 'empty' : 'invalid';
  try {
    const { as } = await library.saveDraft(draftId, content, async (_, movedOn) =>
      movedOn ? 'none' : 'source',
    );
    return as === 'cancelled' ? 'movedOn' : 'kept';
  } catch {
    return 'notKept';
  }
}
