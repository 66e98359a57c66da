import { Choice } from '@/components/controls/Choice';
import { toast } from '@/components/feedback/toast';
import { INDICES } from '@/logic/box/indices';
import type { BoxInputs } from '@/logic/box/inputs';
import { typedRateClearedText } from '@/wording/box/reference';
import { BOX_CHOICES } from '@/wording/box/screen';

import { useScope } from '../calculator/formScope';

type Index = BoxInputs['index'];

/** A rate typed for one currency is no reference for the other, so it goes when the currency changes. */
export function IndexChoice({ index }: { index: Index }) {
  const { getValues, setValue } = useScope();

  function choose(next: Index) {
    const typedRate: string = getValues('manualRefRate');
    const { currency } = INDICES[index];
    setValue('index', next);
    if (typedRate === '' || INDICES[next].currency === currency) return;
    setValue('manualRefRate', '');
    toast({ text: typedRateClearedText(currency), onUndo: () => setValue('manualRefRate', typedRate) });
  }

  return <Choice {...BOX_CHOICES.index} name="index" value={index} onChange={choose} />;
}
