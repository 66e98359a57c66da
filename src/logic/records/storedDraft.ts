import * as z from 'zod/mini';

import type { Upgrading } from '../format1/shapes';
import { retyped } from '../forms/typed';
import { createFormat, type Format } from '../numbers/format';
import { parseNumber } from '../numbers/parse';
import type { Separators } from '../numbers/separators';
import { jsonOrNull } from '../text';
import type { Calculation } from './calculation';
import { CALCULATORS } from './calculators';
import type { Draft } from './draft';
import {
  calculatorId,
  FORMAT,
  inputsFromFormat1,
  moment,
  savedInputs,
  typedInputs,
  upgradingNumbers,
} from './shapes';

const separators = z.object({ decimal: z.enum(['.', ',']), group: z.string() });

const format1Draft = z.object({
  format: z.literal(1),
  separators,
  values: z.looseObject({}),
  recordId: z.nullable(z.string()),
  /** The JSON of the inputs as last saved or opened. */
  savedInputs: z.nullable(z.string()),
});

const format2Draft = z.object({
  format: z.literal(2),
  separators,
  calculator: calculatorId,
  values: z.unknown(),
  source: z.nullable(
    z.object({ recordId: z.nullable(z.string()), inputs: z.unknown(), linked: z.boolean() }),
  ),
  setAside: z.boolean(),
  touchedAt: moment,
});

/** A draft's text in storage, and what this version makes of it. */
export interface StoredDraft {
  id: string;
  text: string;
  /** Null when the text is damaged or comes from a newer version. */
  draft: Draft | null;
}

function upgradingText(savedAt: string | null, typedIn: Separators): Upgrading {
  return {
    savedAt,
    read(text) {
      const value = parseNumber(String(text), typedIn, 'money');
      return typeof value === 'number' ? value : null;
    },
    write: (value) => (value === null ? '' : createFormat(typedIn).number(value)),
  };
}

/** Format 1 left a box's fixing out of `savedInputs`, and put its expiry or its days under `term`. */
function format1Source(text: string, draft: z.output<typeof format1Draft>, typed: Upgrading) {
  const { term, ...inputs } = JSON.parse(text) as Record<string, unknown>;
  if (term === undefined) return inputs;
  const picked = typeof term === 'string' ? term : null;
  const { reference } = draft.values;
  return { ...inputs, reference, picked, dte: picked ? typed.read(String(draft.values.dte)) : term };
}

/** Format 1 kept one draft a calculator, under the calculator's id. */
function fromFormat1(id: string, stored: unknown, record: Calculation | null): z.output<typeof format2Draft> {
  const old = format1Draft.parse(stored);
  const calculator = calculatorId.parse(id);
  const savedAt = record?.createdAt ?? null;
  const typed = upgradingText(savedAt, old.separators);
  const saved = old.savedInputs && format1Source(old.savedInputs, old, typed);
  return {
    format: 2,
    separators: old.separators,
    calculator,
    values: inputsFromFormat1(calculator, old.values, typed),
    source: saved
      ? {
          recordId: old.recordId,
          inputs: inputsFromFormat1(calculator, saved, upgradingNumbers(savedAt)),
          linked: old.recordId !== null,
        }
      : null,
    setAside: false,
    touchedAt: record?.updatedAt ?? new Date(0).toISOString(),
  };
}

/** The record that a draft of format 1 was opened from, which its migration needs. */
export const format1RecordId = (text: string): string | null =>
  format1Draft.safeParse(jsonOrNull(text)).data?.recordId ?? null;

export function fromDraftText(
  id: string,
  text: string,
  format: Format,
  record: Calculation | null = null,
): StoredDraft {
  try {
    const json = JSON.parse(text) as { format?: unknown };
    const stored = json.format === 1 ? fromFormat1(id, json, record) : format2Draft.parse(json);
    const { calculator, source, setAside, touchedAt } = stored;
    const values = retyped(
      CALCULATORS[calculator],
      typedInputs(calculator).parse(stored.values),
      stored.separators,
      format,
    );
    const checked = source && { ...source, inputs: savedInputs(calculator).parse(source.inputs) };
    return { id, text, draft: { id, calculator, values, source: checked, setAside, touchedAt } };
  } catch {
    return { id, text, draft: null };
  }
}

export const draftText = ({ id: _, ...draft }: Draft, typedIn: Separators): string =>
  JSON.stringify({ format: FORMAT, separators: typedIn, ...draft });
