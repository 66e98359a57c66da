import { create, createStore } from 'zustand';

import type { Defaults } from '@/logic/forms/calculator';
import { inputsSchema, toTyped } from '@/logic/forms/schemas';
import { calculatorIdOf, type Calculation, type CalculatorId } from '@/logic/records/calculation';
import { CALCULATOR_IDS, CALCULATORS } from '@/logic/records/calculators';
import { createDraftStorage, type Draft, type Drafts } from '@/storage/drafts';

import { deviceStore } from './deviceStore';
import { format } from './format';

const storage = createDraftStorage(deviceStore, format);

/** `unstored` marks the drafts that the device has refused to store. */
export const useDrafts = create<{ drafts: Drafts; unstored: Partial<Record<CalculatorId, boolean>> }>(() => ({
  drafts: {},
  unstored: {},
}));

function noteRefused(id: CalculatorId, refused: boolean) {
  const { unstored } = useDrafts.getState();
  if (Boolean(unstored[id]) !== refused) useDrafts.setState({ unstored: { ...unstored, [id]: refused } });
}

const show = (id: CalculatorId, draft: Draft | undefined) =>
  useDrafts.setState(({ drafts }) => ({ drafts: { ...drafts, [id]: draft } }));

function put(id: CalculatorId, draft: Draft | null) {
  show(id, draft ?? undefined);
  storage.write(id, draft).then(
    () => noteRefused(id, false),
    () => noteRefused(id, true),
  );
}

/** The same for the same numbers, however they were typed. Null when some text is not a number. */
function fingerprint(id: CalculatorId, values: unknown): string | null {
  const calculator = CALCULATORS[id];
  const read = inputsSchema(calculator, format.separators).safeParse(values);
  return read.success ? JSON.stringify(calculator.usersWork?.(read.data) ?? read.data) : null;
}

const typedFrom = (record: Calculation) =>
  toTyped(CALCULATORS[calculatorIdOf(record)], record.inputs, format);

export const draftOf = (id: CalculatorId): Draft | undefined => useDrafts.getState().drafts[id];

export const blankValues = (id: CalculatorId, defaults: Defaults): unknown =>
  toTyped(CALCULATORS[id], CALCULATORS[id].blank(defaults), format);

export async function loadDrafts() {
  await storage.readAll().then(
    (drafts) => useDrafts.setState({ drafts }),
    () => CALCULATOR_IDS.forEach((id) => noteRefused(id, true)),
  );
}

const reloads = createStore<{ id?: CalculatorId }>(() => ({}));

export const onDraftReloaded = (id: CalculatorId, listener: () => void) =>
  reloads.subscribe((reload) => reload.id === id && listener());

/** Takes up what another browser tab has stored for a calculator. */
export const reloadDraft = (id: CalculatorId): Promise<void> =>
  storage.readAll().then(
    (drafts) => {
      show(id, drafts[id]);
      reloads.setState({ id });
    },
    () => {},
  );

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
  const values = typedFrom(record);
  put(id, { values, recordId: record.id, savedInputs: fingerprint(id, values) });
}

/** Whether the record that a calculator was opened from holds other inputs by now. */
export function hasMovedOn(record: Calculation): boolean {
  const id = calculatorIdOf(record);
  return fingerprint(id, typedFrom(record)) !== draftOf(id)?.savedInputs;
}

/** Has a calculator that shows this record, and nothing unsaved, show its new version. */
export function followRecord(record: Calculation, defaults: Defaults) {
  const id = calculatorIdOf(record);
  if (draftOf(id)?.recordId === record.id && !hasUnsavedWork(id, defaults)) openInCalculator(record);
}
