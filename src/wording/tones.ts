import type { Amount } from '@/logic/numbers/decimal';

import { profitTone, type FigureTone } from './report';

/** Green means that the user is ahead, so a gain on one part stays plain while the whole is known to be at a loss. */
export function partTone(part: Amount | null | undefined, whole: Amount | null | undefined): FigureTone {
  const tone = profitTone(part);
  return tone === 'green' && profitTone(whole) === 'red' ? 'primary' : tone;
}
