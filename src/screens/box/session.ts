import { toast } from '@/components/feedback/toast';
import type { BoxResult } from '@/logic/box/calculator';
import type { Dating, Now } from '@/logic/box/dating';
import { undoing } from '@/logic/box/edits';
import type { BoxInputs } from '@/logic/box/inputs';
import type { Typed } from '@/logic/forms/limits';
import type { Format } from '@/logic/numbers/format';

import type { Session } from '../calculator/useCalculator';

export type BoxSession = Session<BoxInputs, BoxResult>;
export type BoxValues = Typed<BoxInputs>;

/** What the parts of the Box screen are given. `dating` is known even while a field is invalid. */
export interface BoxProps {
  session: BoxSession;
  dating: Dating;
  now: Now;
  format: Format;
}

/** Changes the form. With a message, it offers to take all of the change back. */
export function change(
  edit: BoxSession['edit'],
  changesTo: (values: BoxValues) => Partial<BoxValues>,
  text?: string | false,
) {
  let back: Partial<BoxValues> = {};
  edit((values) => {
    const changes = changesTo(values);
    back = undoing(changes, values);
    return changes;
  });
  if (text) toast({ text, about: 'box', onUndo: () => edit(() => back) });
}
