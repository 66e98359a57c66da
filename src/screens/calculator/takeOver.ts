import { hasProblems, type Calculator } from '@/logic/forms/calculator';
import type { Typed } from '@/logic/forms/limits';
import { readTyped } from '@/logic/forms/typed';
import type { CalculatorId } from '@/logic/records/calculation';
import { desk } from '@/state/drafts';
import { format } from '@/state/format';

/**
 * Reads the work that a hand-off is about to follow. Where the hand-off makes all of it again, it is closed,
 * so that it does not pile up in History as unsaved work.
 */
export function takeOver<Inputs>(
  id: CalculatorId,
  calculator: Pick<Calculator<Inputs, unknown>, 'limits'>,
  isSpent: (inputs: Inputs) => boolean,
): Inputs {
  const draftId = desk.state.getState().current[id];
  const values = desk.valuesOf(id, draftId) as Typed<Inputs>;
  const { inputs, problems } = readTyped(calculator, values, format.separators);
  if (!hasProblems(problems) && isSpent(inputs)) desk.discard(draftId);
  return inputs;
}
