import { toast } from '@/components/feedback/toast';
import { hapticSaved } from '@/device/haptics';
import { calculatorIdOf, type Content } from '@/logic/records/calculation';
import { CALCULATORS } from '@/logic/records/calculators';
import { library } from '@/state/history';
import type { ChooseTarget } from '@/state/library';
import { ask } from '@/state/questions';
import { CALCULATOR, overwriteQuestion, updateQuestion } from '@/wording/calculator';

const askForTarget: ChooseTarget = async (source, movedOn) => {
  const reply = await ask((movedOn ? overwriteQuestion : updateQuestion)(source.title));
  if (reply === 'cancel') return 'none';
  return reply === (movedOn ? 'alternative' : 'confirm') ? 'source' : 'new';
};

const SAID = { new: CALCULATOR.saved, update: CALCULATOR.updated, unchanged: CALCULATOR.alreadySaved };

/** Saves to History. For inputs that came from a record there, asks whether to update it. */
export async function saveToHistory(draftId: string, content: Content) {
  try {
    const { as } = await library.saveDraft(draftId, content, askForTarget);
    if (as === 'cancelled') return;
    hapticSaved();
    toast({ text: CALCULATORS[calculatorIdOf(content)].livesOn ? CALCULATOR.keptFromNow : SAID[as] });
  } catch {
    toast({ text: CALCULATOR.notSaved, failed: true });
  }
}
