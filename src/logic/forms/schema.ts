import * as z from 'zod/mini';

import type { Separators } from '../numbers/separators';
import type { Answer, Calculator } from './calculator';
import type { Typed } from './limits';
import { evaluate } from './typed';

/** `evaluate` as the schema that a form is validated with when it is saved or shared. */
export const formSchema = <Inputs, Result>(calculator: Calculator<Inputs, Result>, separators: Separators) =>
  z.transform((values: Record<string, unknown>, context): Answer<Inputs, Result> => {
    const { answer, problems } = evaluate(calculator, values as Typed<Inputs>, separators);
    for (const [path, { code }] of Object.entries(problems)) {
      context.issues.push({ code: 'custom', input: undefined, message: code, path: path.split('.') });
    }
    return answer ?? z.NEVER;
  });
