import type * as z from 'zod/mini';

import type { Upgrading } from '../format1/shapes';
import type { Answer, Calculator } from '../forms/calculator';
import type { Cell, Output, OutputValues } from './outputs';

/** A typed number in storage: a number in a record, its text in a draft. A missing one reads as blank. */
export type StoredNumber = z.ZodMiniType<number | null, unknown>;

export const storedNumbers = <Name extends string>(number: StoredNumber, ...names: Name[]) =>
  Object.fromEntries(names.map((name) => [name, number])) as Record<Name, StoredNumber>;

type AnyOutputs<Inputs, Result> = Record<
  string,
  Pick<Output<Answer<Inputs, Result>, unknown>, 'of' | 'schema'>
>;

export interface Saved<Inputs, Outputs> {
  inputs: Inputs;
  outputs: OutputValues<Outputs>;
}

/** All that drafts, History, backups and the CSV know about a calculator. */
export interface Definition<Inputs, Result, Outputs = AnyOutputs<Inputs, Result>> extends Calculator<
  Inputs,
  Result
> {
  /** The stored shape of the inputs. It is not held to the form's limits, so a tighter limit locks no record out. */
  stored(number: StoredNumber): z.ZodMiniType<Inputs, unknown>;
  /** Takes the inputs in their shape of `FORMAT_1`. What it answers is checked by `stored`. */
  fromFormat1(inputs: never, upgrading: Upgrading): unknown;
  /** Whether a record of format 1 gets its outputs worked out again, as when it lacks some that History shows. */
  solvesFormat1?: true;
  /** Whether there is a main figure to save. */
  isComplete(answer: Answer<Inputs, Result>): boolean;
  /** The inputs with the facts that saving adds to them, where it adds any. */
  inputsToSave?(answer: Answer<Inputs, Result>): Inputs;
  /** A position that goes on: once saved, its form stays with that record. */
  livesOn?: true;
  /** The limit on entries that a record from a file is past, if it is. */
  entryLimitPassed?(inputs: Inputs): number | null;
  outputs: Outputs;
  /** The inputs that fill the CSV column of their own name, as each output does. */
  inputColumns: readonly (keyof Inputs & string)[];
  /** The CSV columns that are worked out from a record. */
  columns?: Record<string, (saved: Saved<Inputs, Outputs>) => Cell>;
}

/** Infers the outputs' types, from which the record's are made. */
export const define = <Inputs, Result, Outputs extends AnyOutputs<Inputs, Result>>(
  calculator: Calculator<Inputs, Result>,
  rest: Omit<Definition<NoInfer<Inputs>, NoInfer<Result>, Outputs>, keyof Calculator<Inputs, Result>>,
): Definition<Inputs, Result, Outputs> => ({ ...calculator, ...rest });

export type SavedBy<Defined extends { stored(number: StoredNumber): z.ZodMiniType; outputs: unknown }> =
  Saved<z.output<ReturnType<Defined['stored']>>, Defined['outputs']>;
