import type * as z from 'zod/mini';

import type { FieldName } from './fields';
import type { Problems } from './problem';

/** Makes the schema of one number field: typed text, a stored number, or a conversion between them. */
export type NumberSchema = (name: FieldName) => z.ZodMiniType<number | null, unknown>;

/** The inputs with every number as the text that the user typed. */
export type Typed<Inputs> = {
  [Key in keyof Inputs]: Key extends FieldName
    ? string
    : Inputs[Key] extends (infer Item)[]
      ? Typed<Item>[]
      : Inputs[Key];
};

export interface Defaults {
  defaultFees: number;
  defaultContracts: number;
}

export type Solved<Result> = { result: Result } | { problems: Problems };

export interface Calculator<Inputs, Result> {
  /** The one description of the inputs, from which the form, draft and record schemas are made. */
  shape(number: NumberSchema): z.ZodMiniType<Inputs, unknown>;
  blank(defaults: Defaults): Inputs;
  solve(inputs: Inputs): Solved<Result>;
  /** The inputs without those that the app changes by itself, where it has any. */
  usersWork?(inputs: Inputs): unknown;
}

type NumberFields<Name extends FieldName> = Record<Name, ReturnType<NumberSchema>>;

export const numberFields = <const Names extends readonly FieldName[]>(number: NumberSchema, names: Names) =>
  Object.fromEntries(names.map((name) => [name, number(name)])) as NumberFields<Names[number]>;

/** A default of no fees leaves the field empty, which also means none. */
export const startingTrade = ({ defaultFees, defaultContracts }: Defaults) => ({
  contracts: defaultContracts,
  fees: defaultFees || null,
});

export const hasProblems = (problems: Problems): boolean => Object.keys(problems).length > 0;
