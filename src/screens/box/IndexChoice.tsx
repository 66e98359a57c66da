import { Choice } from '@/components/controls/Choice';
import { withIndex } from '@/logic/box/edits';
import type { IndexName } from '@/logic/box/indices';
import { BOX_CHOICES, clearedText } from '@/wording/box/screen';

import { useScope } from '../calculator/formScope';
import { change, type BoxSession, type BoxValues } from './session';

export function IndexChoice({ index, edit }: { index: IndexName; edit: BoxSession['edit'] }) {
  const { getValues } = useScope();

  function choose(next: IndexName) {
    // The Undo takes back the index too, so a rate or a quote never lands on another's box.
    change(edit, (values) => withIndex(values, next), clearedText(getValues() as BoxValues, next));
  }

  return <Choice {...BOX_CHOICES.index} name="index" value={index} onChange={choose} />;
}
