import type { Typed } from '@/logic/forms/limits';
import type { WheelInputs } from '@/logic/wheel/inputs';

export interface EntryPlace {
  values: Typed<WheelInputs>;
  index: number;
}

export interface OutcomePlace extends EntryPlace {
  /** Its position among the entry's outcomes. */
  at: number;
}

export const outcomePath = ({ index, at }: OutcomePlace) => `cycles.${index}.outcomes.${at}` as const;
