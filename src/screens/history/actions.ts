import { toast, UNDO_MS } from '@/components/feedback/toast';
import type { Calculation } from '@/logic/records/calculation';
import type { Draft } from '@/logic/records/draft';
import { desk } from '@/state/drafts';
import { format } from '@/state/format';
import { ask } from '@/state/questions';
import { clearHistory, deleteCalculation, undoDeletions } from '@/state/savedList';
import { CLEAR_HISTORY, deletedText, HISTORY } from '@/wording/history';
import { UNSAVED } from '@/wording/unsaved';

function undo() {
  undoDeletions().catch(() => toast({ text: HISTORY.notUndone, failed: true, onUndo: undo }));
}

export function deleteWithUndo({ id }: Calculation) {
  deleteCalculation(id, UNDO_MS).then(
    (count) => toast({ text: deletedText(count, format), onUndo: undo }),
    () => toast({ text: HISTORY.notDeleted, failed: true }),
  );
}

export function discardWithUndo({ id }: Draft) {
  const draft = desk.discard(id);
  if (!draft) return;
  const onUndo = () =>
    void desk.putBack(draft).catch(() => toast({ text: HISTORY.notUndone, failed: true, onUndo }));
  toast({ text: UNSAVED.discarded, onUndo });
}

export async function askToClearHistory() {
  if ((await ask(CLEAR_HISTORY)) !== 'confirm') return;
  await clearHistory().then(
    () => toast({ text: HISTORY.cleared }),
    () => toast({ text: HISTORY.notCleared, failed: true }),
  );
}
