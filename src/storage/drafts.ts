import * as z from 'zod/mini';

import { restoreTyped } from '@/logic/forms/schemas';
import type { Format } from '@/logic/numbers/format';
import type { CalculatorId } from '@/logic/records/calculation';
import { CALCULATOR_IDS, CALCULATORS } from '@/logic/records/calculators';

import { KEYS } from './keys';
import type { KeyValueStore } from './keyValueStore';

/** What is typed in one calculator. */
export interface Draft {
  values: unknown;
  /** The record that Save offers to update. */
  recordId: string | null;
  /** The inputs as last saved or opened, to tell whether there is unsaved work. */
  savedInputs: string | null;
}

export type Drafts = Partial<Record<CalculatorId, Draft>>;

const keyOf = (id: CalculatorId) => KEYS.draft + id;

const storedDraft = z.object({
  format: z.literal(1),
  separators: z.object({ decimal: z.enum(['.', ',']), group: z.string() }),
  values: z.unknown(),
  recordId: z.nullable(z.string()),
  savedInputs: z.nullable(z.string()),
});

function readDraft(id: CalculatorId, text: string, format: Format): Draft | null {
  try {
    const { separators, values, recordId, savedInputs } = storedDraft.parse(JSON.parse(text));
    const typed = restoreTyped(CALCULATORS[id], values, separators, format);
    return typed === null ? null : { values: typed, recordId, savedInputs };
  } catch {
    return null;
  }
}

export function createDraftStorage(store: KeyValueStore, format: Format) {
  let hasRead = false;

  return {
    async readAll(): Promise<Drafts> {
      const texts = new Map(await store.multiGet(CALCULATOR_IDS.map(keyOf)));
      hasRead = true;
      const drafts: Drafts = {};
      for (const id of CALCULATOR_IDS) {
        const text = texts.get(keyOf(id));
        const draft = text ? readDraft(id, text, format) : null;
        if (draft) drafts[id] = draft;
      }
      return drafts;
    },

    /** Rejects until the drafts have been read, so that one that was never seen is not overwritten. */
    async write(id: CalculatorId, draft: Draft | null): Promise<void> {
      if (!hasRead) throw new Error('The drafts have not been read.');
      if (!draft) return store.removeItem(keyOf(id));
      return store.setItem(keyOf(id), JSON.stringify({ format: 1, separators: format.separators, ...draft }));
    },
  };
}
