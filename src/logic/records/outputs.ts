import * as z from 'zod/mini';

import type { Answer } from '../forms/calculator';
import { decimal, type Amount } from '../numbers/decimal';
import type { Limit } from '../payoff/outline';

export type Cell = string | Amount | null | undefined;

/** One figure that is saved with a record: how it is taken, checked when read, and exported. */
export interface Output<Solved, Value> {
  /** Undefined leaves it out of the record. */
  of(answer: Solved): Value;
  /** It must accept undefined if any stored record lacks this output. */
  schema: z.ZodMiniType<Value>;
  /** Its CSV cell, in the column of its own name. Null for a list, which has no column. */
  cell: ((value: Value) => Cell) | null;
}

export type OutputValues<Outputs> = {
  [Name in keyof Outputs]: Outputs[Name] extends { of(answer: never): infer Value } ? Value : never;
};

/** Adding zero turns a negative zero, which JSON cannot keep, into zero. */
export const plain = (value: Amount): number => decimal(value).toNumber() + 0;

type FigureNames<Result> = {
  [Name in keyof Result]: Result[Name] extends Amount | null ? Name : never;
}[keyof Result];

/** Makers of one calculator's outputs. Rates and returns are fractions. */
export function outputsOf<Inputs, Result>() {
  type Of<Value> = (answer: Answer<Inputs, Result>) => Value;
  type Made<Value> = Output<Answer<Inputs, Result>, Value>;

  const value = <Value extends Cell>(schema: z.ZodMiniType<Value>, of: Of<NoInfer<Value>>): Made<Value> => ({
    of,
    schema,
    cell: (saved) => saved,
  });

  /** Left out while the inputs do not give it. */
  const figure = (of: Of<Amount | null | undefined>) =>
    value(z.optional(z.number()), (answer) => {
      const known = of(answer) ?? undefined;
      return known === undefined ? known : plain(known);
    });

  return {
    value,
    figure,
    /** The result's figures of these names. */
    figures: <Name extends FigureNames<Result>>(...names: Name[]) =>
      Object.fromEntries(
        names.map((name) => [name, figure(({ result }) => result[name] as Amount | null)]),
      ) as Record<Name, Made<number | undefined>>,
    /** Saved as null when unlimited. */
    limit: (of: Of<Limit | null | undefined>): Made<number | null | undefined> => ({
      of(answer) {
        const known = of(answer) ?? undefined;
        return known === 'unlimited' ? null : known && plain(known);
      },
      schema: z.optional(z.nullable(z.number())),
      cell: (saved) => (saved === null ? 'Unlimited' : saved),
    }),
    list: <Value>(schema: z.ZodMiniType<Value>, of: Of<NoInfer<Value>>): Made<Value> => ({
      of,
      schema,
      cell: null,
    }),
  };
}
