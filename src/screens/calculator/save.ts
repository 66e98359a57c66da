import { toast } from '@/components/feedback/toast';
import { hapticSaved } from '@/device/haptics';
import type { Calculation, CalculatorId, Content } from '@/logic/records/calculation';
import { draftOf, hasMovedOn, markSaved } from '@/state/drafts';
import { findCalculation, saveCalculation, updateCalculation } from '@/state/history';
import { ask } from '@/state/questions';
import { CALCULATOR, overwriteQuestion, updateQuestion } from '@/wording/calculator';

async function chooseTarget(source: Calculation): Promise<'source' | 'new' | 'none'> {
  const movedOn = hasMovedOn(source);
  const reply = await ask((movedOn ? overwriteQuestion : updateQuestion)(source.title));
  if (reply === 'cancel') return 'none';
  return reply === (movedOn ? 'alternative' : 'confirm') ? 'source' : 'new';
}

/** Saves to History. For inputs that came from a record there, asks whether to update it. */
export async function saveToHistory(id: CalculatorId, values: unknown, content: Content) {
  try {
    const recordId = draftOf(id)?.recordId;
    const source = recordId ? await findCalculation(recordId) : null;
    const target = source ? await chooseTarget(source) : 'new';
    if (target === 'none') return;

    const updating = source !== null && target === 'source';
    const record = updating ? await updateCalculation(source.id, content) : await saveCalculation(content);
    // A wheel is saved again and again as it goes on; another calculator's next Save is a new trade.
    markSaved(id, values, source || id === 'wheel' ? record.id : null);
    hapticSaved();
    toast({ text: updating ? CALCULATOR.updated : CALCULATOR.saved });
  } catch {
    toast({ text: CALCULATOR.notSaved, failed: true });
  }
}
