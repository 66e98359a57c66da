import type { FieldProblem, Problem } from '@/logic/forms/problem';
import type { Format } from '@/logic/numbers/format';
import { MAX_DIGITS, MAX_PLACES } from '@/logic/numbers/parse';

import { BOX_PROBLEMS } from './box/problems';
import type { ProblemWords } from './problemWords';
import { ROLL_PROBLEMS } from './roll/problems';
import { STRATEGY_PROBLEMS } from './strategies/problems';
import { WHEEL_PROBLEMS } from './wheel/problems';

const example = (format: Format) => format.number(1234.5, 2);

const FIELD_PROBLEMS: ProblemWords<FieldProblem> = {
  notANumber: (_, format) => `This is not a number. Use digits, as in ${example(format)}.`,
  misplacedMark: (_, format) =>
    `A decimal or thousands mark is out of place. Write it as in ${example(format)}.`,
  ambiguousMark: (_, format) =>
    `This mark could mean decimals or thousands. Leave it out for thousands, or use “${format.separators.decimal}” for decimals.`,
  tooManyDigits: () => `Too many digits: use at most ${MAX_DIGITS}, with up to ${MAX_PLACES} decimals.`,
  notWhole: () => 'Must be a whole number.',
  negative: () => 'Cannot be negative.',
  zero: () => 'Must be more than 0.',
  tooLarge: ({ max }, format) => `Too large: the limit is ${format.number(max)}.`,
  outOfRange: ({ min, max }, format) => `Must be from ${format.number(min)} to ${format.number(max)}.`,
  sameDay: ({ max }, format) => `Must be from 1 to ${format.number(max)}. For a same-day trade, enter 1.`,
};

const WORDS: ProblemWords<Problem> = {
  ...FIELD_PROBLEMS,
  ...STRATEGY_PROBLEMS,
  ...ROLL_PROBLEMS,
  ...BOX_PROBLEMS,
  ...WHEEL_PROBLEMS,
};

export function problemText(problem: Problem, format: Format): string {
  const words = (WORDS as Record<string, unknown>)[problem.code] as (
    problem: Problem,
    format: Format,
  ) => string;
  return words(problem, format);
}
