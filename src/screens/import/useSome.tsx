import { useEffect, useState } from 'react';

import { Button } from '@/components/controls/Button';
import { format } from '@/state/format';
import { moreText } from '@/wording/import/screen';

const PAGE = 80;

/**
 * The start of a list that can run to thousands, and the button that shows more while there is any.
 * Items that are costly to draw come `atATime`, so that the first are seen at once.
 */
export function useSome<Item>(items: readonly Item[], atATime = Infinity) {
  const [wanted, setWanted] = useState(PAGE);
  const [drawn, setDrawn] = useState(atATime);
  const isBehind = drawn < Math.min(wanted, items.length);
  useEffect(() => {
    if (!isBehind) return;
    const timer = setTimeout(() => setDrawn(drawn + atATime));
    return () => clearTimeout(timer);
  }, [isBehind, drawn, atATime]);

  const left = items.length - wanted;
  const more = left > 0 && !isBehind && (
    <Button name="showMore" label={moreText(left, format)} onPress={() => setWanted(wanted * 2)} />
  );
  return [items.slice(0, Math.min(wanted, drawn)), more] as const;
}
