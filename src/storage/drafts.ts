import type { Format } from '@/logic/numbers/format';
import type { Draft } from '@/logic/records/draft';
import { fromStored } from '@/logic/records/stored';
import { draftText, format1RecordId, fromDraftText, type StoredDraft } from '@/logic/records/storedDraft';

import { KEYS, keysUnder } from './keys';
import type { KeyValueStore } from './keyValueStore';

const keyOf = (id: string) => KEYS.draft + id;

/** Null for any other key. The feedback message is a draft too, but no calculator's. */
export const draftIdIn = (key: string): string | null =>
  key.startsWith(KEYS.draft) && key !== keyOf('feedback') ? key.slice(KEYS.draft.length) : null;

/** One key per piece of work, so that writing one never touches another, read or not. */
export function createDraftStorage(store: KeyValueStore, format: Format) {
  async function understand(id: string, text: string): Promise<StoredDraft> {
    const recordId = format1RecordId(text);
    const source = recordId && (await store.getItem(KEYS.record + recordId));
    return fromDraftText(id, text, format, source ? fromStored(recordId, source).record : null);
  }

  return {
    async readAll(): Promise<StoredDraft[]> {
      const pairs = await store.multiGet(await keysUnder(store, KEYS.draft));
      return Promise.all(
        pairs.flatMap(([key, text]) => {
          const id = draftIdIn(key);
          return id === null || text === null ? [] : understand(id, text);
        }),
      );
    },

    async read(id: string): Promise<StoredDraft | null> {
      const text = await store.getItem(keyOf(id));
      return text === null ? null : understand(id, text);
    },

    write: (draft: Draft) => store.setItem(keyOf(draft.id), draftText(draft, format.separators)),
    writeText: (id: string, text: string) => store.setItem(keyOf(id), text),
    remove: (id: string) => store.removeItem(keyOf(id)),
  };
}

export type DraftStorage = ReturnType<typeof createDraftStorage>;
