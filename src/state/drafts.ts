import { create } from 'zustand';

import type { Defaults } from '@/logic/forms/calculator';
import { inputsSchema, toTyped } from '@/logic/forms/schemas';
import { calculatorIdOf, type Calculation, type CalculatorId } from '@/logic/records/calculation';
import { CALCULATORS } from '@/logic/records/calculators';
import { createDraftStorage, type Draft, type Drafts } from '@/storage/drafts';

import { deviceStore } from './deviceStore';
import { format } from './format';

const storage = createDraftStorage(deviceStore, format);

/** `kept` is false while the device refuses to store what is typed. */
export const useDrafts = create<{ drafts: Drafts; kept: boolean }>(() => ({ drafts: {}, kept: true }));

const noteKept = (kept: boolean) => useDrafts.getState().kept !== kept && useDrafts.setState({ kept });

function put(id: CalculatorId, draft: Draft | null) {
  useDrafts.setState(({ drafts }) => ({ drafts: { ...drafts, [id]: draft ?? undefined } }));
  storage.write(id, draft).then(
    () => noteKept(true),
    () => noteKept(false),
  );
}

/** The same for the same numbers, however they were typed. Null when some text is not a number. */
function fingerprint(id: CalculatorId, values: unknown): string | null {
  const read = inputsSchema(CALCULATORS[id], format.separators).safeParse(values);
  return read.success ? JSON.stringify(read.data) : null;
}

export const draftOf = (id: CalculatorId): Draft | undefined => useDrafts.getState().drafts[id];

export const blankValues = (id: CalculatorId, defaults: Defaults): unknown =>
  toTyped(CALCULATORS[id], CALCULATORS[id].blank(defaults), format);

export async function loadDrafts() {
  await storage.readAll().then(
    (drafts) => useDrafts.setState({ drafts }),
    () => noteKept(false),
  );
}

export const keepTyped = (id: CalculatorId, values: unknown) =>
  put(id, { recordId: null, savedInputs: null, ...draftOf(id), values });

export const discardDraft = (id: CalculatorId) => put(id, null);

/** Notes that `values` are in History now. With a record id, the next Save offers to update that record. */
export function markSaved(id: CalculatorId, values: unknown, recordId: string | null) {
  put(id, { values: draftOf(id)?.values ?? values, recordId, savedInputs: fingerprint(id, values) });
}

export function hasUnsavedWork(id: CalculatorId, defaults: Defaults): boolean {
  const draft = draftOf(id);
  if (!draft) return false;
  const now = fingerprint(id, draft.values);
  return now === null || (now !== draft.savedInputs && now !== fingerprint(id, blankValues(id, defaults)));
}

/** Replaces whatever the record's calculator holds: ask first if `hasUnsavedWork`. */
export function openInCalculator(record: Calculation) {
  const id = calculatorIdOf(record);
  const values = toTyped(CALCULATORS[id], record.inputs, format);
  put(id, { values, recordId: record.id, savedInputs: fingerprint(id, values) });
}
