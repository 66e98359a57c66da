import { Text } from '@/components/controls/Text';
import { Dialog } from '@/components/feedback/Dialog';
import { Notice } from '@/components/feedback/Notice';
import { LineItem } from '@/components/results/LineItem';
import type { RestorePlan } from '@/state/backup';
import { format } from '@/state/format';
import { keptBothText, noRoomText, restoreLines, restoreNote, restoreQuestion } from '@/wording/backup';
import type { Reply } from '@/wording/question';

/** What a restore would change, before it does. */
export function RestorePreview({ plan, onReply }: { plan: RestorePlan; onReply: (reply: Reply) => void }) {
  const { fileName, backup, merge, shortOfRoom, preferences } = plan;
  return (
    <Dialog question={restoreQuestion(fileName, backup.createdAt, shortOfRoom !== null)} onReply={onReply}>
      {shortOfRoom && <Notice tone="red" testID="result-noRoom" text={noRoomText(shortOfRoom, format)} />}
      {restoreLines(plan, format).map((line) => (
        <LineItem key={line.id} {...line} />
      ))}
      {merge.keptBoth.length > 0 && (
        <Notice tone="orange" testID="result-keptBothNames" text={keptBothText(merge.keptBoth, format)} />
      )}
      <Text variant="note" tone="secondary">
        {restoreNote(preferences)}
      </Text>
    </Dialog>
  );
}
