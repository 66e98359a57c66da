import { create } from 'zustand';

import type { Question, Reply } from '@/wording/question';

interface Asked {
  question: Question;
  reply(reply: Reply): void;
}

export const useQuestion = create<{ asked: Asked | null }>(() => ({ asked: null }));

/** Opens a dialog. iOS cannot show one over a sheet, so close that first. */
export function ask(question: Question): Promise<Reply> {
  useQuestion.getState().asked?.reply('cancel');
  return new Promise((resolve) => {
    const reply = (answer: Reply) => {
      useQuestion.setState({ asked: null });
      resolve(answer);
    };
    useQuestion.setState({ asked: { question, reply } });
  });
}
