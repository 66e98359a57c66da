import * as z from 'zod/mini';

import { jsonOrNull } from '@/logic/text';

import { KEYS } from './keys';
import type { KeyValueStore } from './keyValueStore';

export const FEEDBACK_KEY = `${KEYS.draft}feedback`;

const feedback = z.object({ category: z.enum(['bug', 'suggestion', 'question']), message: z.string() });

export type Feedback = z.output<typeof feedback>;

export const BLANK_FEEDBACK: Feedback = { category: 'bug', message: '' };

export function createFeedbackStorage(store: KeyValueStore) {
  let hasRead = false;
  return {
    async read(): Promise<Feedback | null> {
      const text = await store.getItem(FEEDBACK_KEY);
      hasRead = true;
      return feedback.safeParse(jsonOrNull(text ?? '')).data ?? null;
    },
    async write(draft: Feedback): Promise<void> {
      if (!hasRead) throw new Error('The message has not been read.');
      await (draft.message === ''
        ? store.removeItem(FEEDBACK_KEY)
        : store.setItem(FEEDBACK_KEY, JSON.stringify(draft)));
    },
  };
}
