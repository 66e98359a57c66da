import { Choice } from '@/components/controls/Choice';
import { withIndex } from '@/logic/box/edits';
import { INDICES, type IndexName } from '@/logic/box/indices';
import { typedRatesClearedText } from '@/wording/box/reference';
import { BOX_CHOICES } from '@/wording/box/screen';

import { useScope } from '../calculator/formScope';
import { change, type BoxSession } from './session';

export function IndexChoice({ index, edit }: { index: IndexName; edit: BoxSession['edit'] }) {
  const { getValues } = useScope();

  function choose(next: IndexName) {
    const { currency } = INDICES[index];
    const clears =
      INDICES[next].currency !== currency && getValues(['manualRefRate', 'bondYield']).some(Boolean);
    // The Undo takes back the index too, so a rate never lands on the other currency's box.
    change(edit, (values) => withIndex(values, next), clears && typedRatesClearedText(currency));
  }

  return <Choice {...BOX_CHOICES.index} name="index" value={index} onChange={choose} />;
}
