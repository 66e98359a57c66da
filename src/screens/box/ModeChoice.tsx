import { Choice } from '@/components/controls/Choice';
import { withMode } from '@/logic/box/edits';
import { BOX_CHOICES } from '@/wording/box/screen';

import { useLatest } from '../calculator/useLatest';
import type { BoxProps, BoxValues } from './session';

export function ModeChoice({ session: { values, answer, edit }, format }: BoxProps) {
  const ticket = useLatest(answer?.result.loan?.ticket);
  const choose = (mode: BoxValues['mode']) => edit((now) => withMode(now, mode, ticket(), format));
  return <Choice {...BOX_CHOICES.mode} name="mode" value={values.mode} onChange={choose} />;
}
