import type { Format } from '@/logic/numbers/format';

/** The message for each of some problems, by its code. */
export type ProblemWords<Problem extends { code: string }> = {
  [Code in Problem['code']]: (problem: Problem & { code: Code }, format: Format) => string;
};
