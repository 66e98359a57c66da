import { Dialog } from '@/components/feedback/Dialog';
import { useQuestion } from '@/state/questions';

export function QuestionHost() {
  const asked = useQuestion((state) => state.asked);
  return asked && <Dialog question={asked.question} onReply={asked.reply} />;
}
