import type { Answer } from '../forms/calculator';
import { kindOf, type CalculatorId, type Content, type StrategyContent } from './calculation';
import { CALCULATORS } from './calculators';

type ContentOf<Id extends CalculatorId> = Id extends StrategyContent['strategy']
  ? StrategyContent
  : Extract<Content, { strategy: Id } | { kind: Id }>;

/** What an answer saves. Null until its calculator has a main figure. */
export function contentOf<Id extends CalculatorId>(
  id: Id,
  answer: Answer<object, unknown>,
): ContentOf<Id> | null {
  const definition = CALCULATORS[id];
  if (!definition.isComplete(answer)) return null;
  const outputs = Object.entries(definition.outputs)
    .map(([name, output]) => [name, output.of(answer)])
    .filter(([, value]) => value !== undefined);
  return {
    ...kindOf(id),
    inputs: definition.inputsToSave?.(answer) ?? answer.inputs,
    outputs: Object.fromEntries(outputs),
  } as ContentOf<Id>;
}

/** As `contentOf`, for inputs that no form holds. Null too when they have a problem. */
export function solvedContent<Id extends CalculatorId>(id: Id, inputs: object): ContentOf<Id> | null {
  const solved = CALCULATORS[id].solve(inputs);
  return 'result' in solved ? contentOf(id, { inputs, result: solved.result }) : null;
}
