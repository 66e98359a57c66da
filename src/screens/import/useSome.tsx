import { useState } from 'react';

import { Button } from '@/components/controls/Button';
import { format } from '@/state/format';
import { moreText } from '@/wording/import/screen';

const AT_A_TIME = 60;

/** The first of a list that can run to thousands, and the button that shows more while there are any. */
export function useSome<Item>(items: readonly Item[]) {
  const [count, setCount] = useState(AT_A_TIME);
  const left = items.length - count;
  const more = left > 0 && (
    <Button name="showMore" label={moreText(left, format)} onPress={() => setCount(count * 2)} />
  );
  return [items.slice(0, count), more] as const;
}
