import { useDeferredValue, useMemo } from 'react';

import type { Problems } from '@/logic/forms/problem';
import { playWheel, type WheelResult } from '@/logic/wheel/calculator';
import type { WheelInputs } from '@/logic/wheel/inputs';
import type { WheelAnswer } from '@/wording/wheel/figures';

import type { WheelValues } from './journal';
import type { WheelSession } from './useSteps';

/** One state of the wheel. `result` has its rows even while a problem leaves no `answer`. */
export interface Played {
  values: WheelValues;
  inputs: WheelInputs;
  result: WheelResult;
  answer: WheelAnswer | null;
  problems: Problems;
}

/** Whether two states have the same fields and buttons, which are named after the entries' places. */
const sameEntries = ({ inputs: { cycles: a } }: Played, { inputs: { cycles: b } }: Played) =>
  a.length === b.length &&
  a.every(({ key, outcomes }, at) => key === b[at]!.key && outcomes.length === b[at]!.outcomes.length);

/**
 * The wheel as it is `now`, and as most of the page shows it. A field shows its own text, so on a key all but the
 * results can follow a frame later. A change of entries cannot wait.
 */
export function usePlayed({ values, inputs, answer, problems }: WheelSession): {
  now: Played;
  shown: Played;
} {
  const now = useMemo(() => {
    const result = answer?.result ?? { ...playWheel(inputs).result, figures: null, breakeven: null };
    return { values, inputs, answer, problems, result };
  }, [values, inputs, answer, problems]);
  const before = useDeferredValue(now);
  return { now, shown: sameEntries(before, now) ? before : now };
}
