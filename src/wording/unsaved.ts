import { readTyped } from '@/logic/forms/typed';
import type { Format } from '@/logic/numbers/format';
import { kindOf, type Content } from '@/logic/records/calculation';
import { CALCULATORS } from '@/logic/records/calculators';
import { linkedRecordId, type Draft } from '@/logic/records/draft';

import { writtenDate } from './dates';
import { defaultTitle } from './records';

export const UNSAVED = {
  heading: 'Unsaved work',
  discarded: 'Unsaved work discarded',
};

/** A draft as History lists and searches it. */
export function unsavedRow(draft: Draft, format: Format) {
  const { inputs } = readTyped<object>(CALCULATORS[draft.calculator], draft.values, format.separators);
  const content = { ...kindOf(draft.calculator), inputs } as Omit<Content, 'outputs'>;
  const title = defaultTitle(content, format);
  const what = linkedRecordId(draft) ? 'Changes to a saved calculation' : 'Not saved';
  return {
    ...content,
    draft,
    title,
    detail: `${what} · ${writtenDate(draft.touchedAt)}`,
    discardLabel: `Discard ${title}`,
  };
}

export type UnsavedRow = ReturnType<typeof unsavedRow>;
