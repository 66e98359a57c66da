import { toast, UNDO_MS } from '@/components/feedback/toast';
import type { Calculation } from '@/logic/records/calculation';
import { format } from '@/state/format';
import { ask } from '@/state/questions';
import { clearHistory, deleteCalculation, undoDeletions } from '@/state/savedList';
import { CLEAR_HISTORY, deletedText, HISTORY } from '@/wording/history';

export { openRecord as reopen } from '../calculator/openWork';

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
