import * as z from 'zod/mini';

import type { Format } from '../numbers/format';
import type { Separators } from '../numbers/separators';
import { remembered } from '../remembered';
import type { Calculator, NumberSchema, Typed } from './calculator';
import { readField, ruleOf, tidyField, writeField, type FieldRule } from './fields';
import type { Problem, Problems } from './problem';

type Shaped<Inputs> = Pick<Calculator<Inputs, unknown>, 'shape'>;

export interface Answer<Inputs, Result> {
  inputs: Inputs;
  result: Result;
}

const issueOf = (problem: Problem, path: string[] = []) =>
  ({ code: 'custom', input: undefined, message: problem.code, params: problem, path }) as const;

/** Stored numbers are not held to today's field limits, so a tighter limit never locks a record out. */
export const storedNumber: NumberSchema = () => z.nullable(z.number());

/** Typed text to checked numbers. */
export const inputsSchema = <Inputs>({ shape }: Shaped<Inputs>, separators: Separators) =>
  shape((name) => {
    const rule = ruleOf(name);
    const reading = remembered((text: string) => readField(text, rule, separators));
    return z.transform((text: string, context) => {
      const read = reading(text);
      if (read === null || typeof read === 'number') return read;
      context.issues.push(issueOf(read));
      return null;
    });
  }) as z.ZodMiniType<Inputs, Typed<Inputs>>;

/** Typed text to a result: the field rules first, then the calculator's own checks. */
export const formSchema = <Inputs, Result>(calculator: Calculator<Inputs, Result>, separators: Separators) =>
  z.pipe(
    inputsSchema(calculator, separators),
    z.transform((inputs: Inputs, context): Answer<Inputs, Result> => {
      const solved = calculator.solve(inputs);
      if ('result' in solved) return { inputs, result: solved.result };
      for (const [path, problem] of Object.entries(solved.problems)) {
        context.issues.push(issueOf(problem, path.split('.')));
      }
      return z.NEVER;
    }),
  );

export const problemsOf = (error: z.core.$ZodError): Problems =>
  Object.fromEntries(
    error.issues.map((issue) => [
      issue.path.join('.'),
      issue.code === 'custom' ? (issue.params as Problem) : { code: 'invalid' },
    ]),
  );

/** The calculator's shape with text in place of each number. */
function textSchema<Inputs>({ shape }: Shaped<Inputs>, text: (rule: FieldRule) => z.ZodMiniType<string>) {
  const asText = shape((name) => text(ruleOf(name)) as unknown as ReturnType<NumberSchema>);
  return asText as unknown as z.ZodMiniType<Typed<Inputs>>;
}

export const toTyped = <Inputs>(calculator: Shaped<Inputs>, inputs: Inputs, format: Format): Typed<Inputs> =>
  textSchema(calculator, (rule) =>
    z.transform((value: number | null) => writeField(value, rule, format)),
  ).parse(inputs);

/** Checks a stored draft, and rewrites its numbers if the device's separators have changed since. */
export function restoreTyped<Inputs>(
  calculator: Shaped<Inputs>,
  stored: unknown,
  typedIn: Separators,
  format: Format,
): Typed<Inputs> | null {
  const unchanged =
    typedIn.decimal === format.separators.decimal && typedIn.group === format.separators.group;
  const schema = textSchema(calculator, (rule) =>
    z.pipe(
      z.string(),
      z.transform((text) => (unchanged ? text : tidyField(text, rule, typedIn, format))),
    ),
  );
  return schema.safeParse(stored).data ?? null;
}
