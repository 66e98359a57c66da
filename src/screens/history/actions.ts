import { router } from 'expo-router';

import { toast, UNDO_MS, withdrawToast } from '@/components/feedback/toast';
import { calculatorIdOf, type Calculation } from '@/logic/records/calculation';
import { hasUnsavedWork, openInCalculator } from '@/state/drafts';
import { format } from '@/state/format';
import { findCalculation } from '@/state/history';
import { ask } from '@/state/questions';
import { clearHistory, deleteCalculation, undoDeletions } from '@/state/savedList';
import { useStoredSettings } from '@/state/settings';
import { CLEAR_HISTORY, deletedText, HISTORY, replaceUnsaved } from '@/wording/history';

import { calculatorRoute } from '../shell/routes';

export async function reopen(record: Calculation) {
  const id = calculatorIdOf(record);
  const reply = hasUnsavedWork(id, useStoredSettings.getState())
    ? await ask(replaceUnsaved(record))
    : 'confirm';
  if (reply === 'cancel') return;
  if (reply === 'confirm') {
    withdrawToast(id);
    // Another browser tab may have updated it since the list was read.
    openInCalculator((await findCalculation(record.id).catch(() => null)) ?? record);
  }
  router.navigate(calculatorRoute(id), { withAnchor: true });
}

function undo() {
  undoDeletions().catch(() => toast({ text: HISTORY.notUndone, failed: true, onUndo: undo }));
}

export function deleteWithUndo({ id }: Calculation) {
  deleteCalculation(id, UNDO_MS).then(
    (count) => toast({ text: deletedText(count, format), onUndo: undo }),
    () => toast({ text: HISTORY.notDeleted, failed: true }),
  );
}

export async function askToClearHistory() {
  if ((await ask(CLEAR_HISTORY)) !== 'confirm') return;
  await clearHistory().then(
    () => toast({ text: HISTORY.cleared }),
    () => toast({ text: HISTORY.notCleared, failed: true }),
  );
}
