import * as z from 'zod/mini';

import { isDefaultTitle } from '../format1/title';
import { jsonOrNull } from '../text';
import { calculatorIdOf, kindOf, type Calculation } from './calculation';
import { CALCULATORS } from './calculators';
import { solvedContent } from './content';
import {
  calculatorId,
  FORMAT,
  inputsFromFormat1,
  moment,
  savedInputs,
  savedOutputs,
  upgradingNumbers,
} from './shapes';

const envelope = z.object({ format: z.int().check(z.minimum(1)), record: z.unknown() });

const format1Record = z.object({
  id: z.string().check(z.minLength(1)),
  title: z.string(),
  createdAt: moment,
  updatedAt: moment,
  kind: z.enum(['strategy', 'roll', 'box', 'sizing']),
  strategy: z.nullable(z.string()),
  inputs: z.unknown(),
  outputs: z.unknown(),
});

const format2Record = z.extend(format1Record, {
  named: z.boolean(),
  version: z.string(),
  supersedes: z.array(z.string()),
});

const calculatorOf = ({ kind, strategy }: z.output<typeof format1Record>) =>
  calculatorId.parse(strategy ?? kind);

function fromFormat1(stored: unknown): z.output<typeof format2Record> {
  const record = format1Record.parse(stored);
  const id = calculatorOf(record);
  const inputs = savedInputs(id).parse(
    inputsFromFormat1(id, record.inputs, upgradingNumbers(record.createdAt)),
  );
  const solved = CALCULATORS[id].solvesFormat1 && solvedContent(id, inputs);
  return {
    ...record,
    inputs,
    outputs: solved ? solved.outputs : record.outputs,
    named: !isDefaultTitle(record.title, id, record.inputs),
    // The same on every device that holds this state of the record.
    version: `${record.id}@${record.updatedAt}`,
    supersedes: [],
  };
}

function readRecord(format: number, stored: unknown): Calculation {
  const record = format === 1 ? fromFormat1(stored) : format2Record.parse(stored);
  const id = calculatorOf(record);
  const inputs = savedInputs(id).parse(record.inputs);
  return { ...record, ...kindOf(id), inputs, outputs: savedOutputs(id).parse(record.outputs) } as Calculation;
}

/** A record's text in storage, and what this version makes of it. */
export interface Stored {
  id: string;
  text: string;
  /** Null when the text is damaged or comes from a newer version. */
  record: Calculation | null;
}

export const wrap = (record: Calculation) => ({ format: FORMAT, record });

export function unwrap(wrapped: unknown): Calculation | 'newer' | 'damaged' {
  const { data } = envelope.safeParse(wrapped);
  if (!data) return 'damaged';
  if (data.format > FORMAT) return 'newer';
  try {
    return readRecord(data.format, data.record);
  } catch {
    return 'damaged';
  }
}

export const toStored = (record: Calculation): Stored => ({
  id: record.id,
  text: JSON.stringify(wrap(record)),
  record,
});

export function fromStored(id: string, text: string): Stored {
  const read = unwrap(jsonOrNull(text));
  return { id, text, record: typeof read === 'object' && read.id === id ? read : null };
}

/** Inputs as they would come back from storage, so that equal ones compare as equal. */
export const asStored = (content: Pick<Calculation, 'kind' | 'strategy' | 'inputs'>): object =>
  savedInputs(calculatorIdOf(content)).parse(JSON.parse(JSON.stringify(content.inputs)));

export const readable = (all: readonly Stored[]): Calculation[] => all.flatMap(({ record }) => record ?? []);

export const newestFirst = (a: { createdAt: string }, b: { createdAt: string }): number =>
  a.createdAt < b.createdAt ? 1 : a.createdAt > b.createdAt ? -1 : 0;
