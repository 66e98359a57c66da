import { toast } from '@/components/feedback/toast';
import { today } from '@/logic/dates/calendarDate';
import type { RollResult } from '@/logic/roll/calculator';
import { doneRoll } from '@/logic/roll/handOff';
import type { RollInputs } from '@/logic/roll/inputs';
import { RECORD_ROLL, refusedRoll } from '@/wording/roll/screen';

import type { Session } from '../calculator/useCalculator';
import { recordRoll } from '../wheel/recordRoll';

export async function recordInWheel({ scope, answer }: Session<RollInputs, RollResult>) {
  const link = scope.getValues('wheel') as RollInputs['wheel'];
  if (!link || !answer) return;
  const roll = doneRoll(answer, today());
  if (!roll) return toast({ text: RECORD_ROLL.incomplete, failed: true });

  // Unlinked before anything waits, so that a second tap cannot roll the contracts that a first one leaves open.
  scope.setValue('wheel', null);
  const outcome = await recordRoll(link, roll);
  // A step that could not be stored is on the wheel's page, which says so.
  if (outcome === 'recorded' || outcome === 'notKept') return;
  if (outcome !== 'gone') scope.setValue('wheel', link);
  toast({
    text: typeof outcome === 'string' ? RECORD_ROLL[outcome] : refusedRoll(outcome.refused),
    failed: true,
  });
}
