import type { Format } from '../numbers/format';
import type { Separators } from '../numbers/separators';
import { hasProblems, type Answer, type Calculator } from './calculator';
import { readField, tidyField, writeField } from './fields';
import { mapNumbers, type Limits, type Typed } from './limits';
import type { Problems } from './problem';

type Limited<Inputs> = { limits: Limits<Inputs> };

export const toTyped = <Inputs extends object>({ limits }: Limited<Inputs>, inputs: Inputs, format: Format) =>
  mapNumbers<number | null>(limits, inputs, (value, rule) =>
    writeField(value ?? null, rule, format),
  ) as Typed<Inputs>;

/** Typed text to checked numbers. A field that is refused has a problem, and is blank among the inputs. */
export function readTyped<Inputs>(
  { limits }: Limited<Inputs>,
  values: Typed<Inputs>,
  separators: Separators,
) {
  const problems: Problems = {};
  const inputs = mapNumbers<string>(limits, values, (text = '', rule, path) => {
    const read = readField(text, rule, separators);
    if (read === null || typeof read === 'number') return read;
    problems[path] = read;
    return null;
  }) as Inputs;
  return { inputs, problems };
}

export interface Reading<Inputs, Result> {
  /** What could be read. */
  inputs: Inputs;
  /** Null while there is any problem. */
  answer: Answer<Inputs, Result> | null;
  problems: Problems;
}

/** Always the same object, so that a key redraws no field but its own. */
const NO_PROBLEMS: Problems = {};

/** Typed text to a result. The calculator's own checks also run beside a field that cannot be read. */
export function evaluate<Inputs, Result>(
  calculator: Calculator<Inputs, Result>,
  values: Typed<Inputs>,
  separators: Separators,
): Reading<Inputs, Result> {
  const { inputs, problems } = readTyped(calculator, values, separators);
  const solved = calculator.solve(inputs);
  if ('problems' in solved)
    return { inputs, answer: null, problems: { ...problems, ...solved.problems, ...problems } };
  if (hasProblems(problems)) return { inputs, answer: null, problems };
  return { inputs, answer: { inputs, result: solved.result }, problems: NO_PROBLEMS };
}

/** Stored text as this device writes it. It is rewritten only if it was typed with other separators. */
export function retyped<Inputs>(
  { limits }: Limited<Inputs>,
  values: object,
  typedIn: Separators,
  format: Format,
): Typed<Inputs> {
  const { decimal, group } = format.separators;
  const same = typedIn.decimal === decimal && typedIn.group === group;
  return mapNumbers<string>(limits, values, (text = '', rule) =>
    same ? text : tidyField(text, rule, typedIn, format),
  ) as Typed<Inputs>;
}
