import equal from 'fast-deep-equal';

import { hasProblems, type Defaults } from '../forms/calculator';
import { readTyped } from '../forms/typed';
import type { Separators } from '../numbers/separators';
import type { CalculatorId } from './calculation';
import { CALCULATORS } from './calculators';

/** The record that a draft was opened from, or last saved as. */
export interface Source {
  /** Null for what format 1 saved without noting where. */
  recordId: string | null;
  /** Its inputs at that time. */
  inputs: object;
  /** Whether Save is about that record. If not, the next Save is a new trade. */
  linked: boolean;
}

/** One piece of work in a calculator, as it was typed. */
export interface Draft {
  id: string;
  calculator: CalculatorId;
  values: object;
  source: Source | null;
  /** Its calculator has moved on to other work. */
  setAside: boolean;
  touchedAt: string;
}

export const linkedRecordId = (draft: Draft | undefined): string | null =>
  draft?.source?.linked ? draft.source.recordId : null;

function workIn(calculator: CalculatorId, inputs: object): Record<string, unknown> {
  return { ...(CALCULATORS[calculator].usersWork?.(inputs) ?? inputs) };
}

export const sameWork = (calculator: CalculatorId, a: object, b: object): boolean =>
  equal(workIn(calculator, a), workIn(calculator, b));

/** Null when some text is not a number. */
function typedWork({ calculator, values }: Draft, separators: Separators) {
  const { inputs, problems } = readTyped<object>(CALCULATORS[calculator], values, separators);
  return hasProblems(problems) ? null : workIn(calculator, inputs);
}

/** Whether nothing has been entered. A choice, such as Credit or Debit, is no entry. */
export function isEmpty(draft: Draft, defaults: Defaults, separators: Separators): boolean {
  const work = typedWork(draft, separators);
  const blank = workIn(draft.calculator, CALCULATORS[draft.calculator].blank(defaults));
  return (
    work !== null &&
    Object.entries(work).every(
      ([name, value]) => typeof blank[name] === 'string' || equal(value ?? null, blank[name] ?? null),
    )
  );
}

/** Whether it holds what its source held, however the numbers were typed. */
export const isAsSaved = (draft: Draft, separators: Separators): boolean =>
  draft.source !== null && equal(typedWork(draft, separators), workIn(draft.calculator, draft.source.inputs));

export const holdsUnsavedWork = (draft: Draft, defaults: Defaults, separators: Separators): boolean =>
  !isAsSaved(draft, separators) && !isEmpty(draft, defaults, separators);
