import { router, type Href } from 'expo-router';

import { Button } from '@/components/controls/Button';
import { SHELL } from '@/wording/shell';

/** `parent` is where Back leads when the page was opened by its address. */
export const goBack = (parent: Href) => (router.canGoBack() ? router.back() : router.replace(parent));

export function BackButton({ parent }: { parent: Href }) {
  return (
    <Button name="back" icon="chevron-back" iconOnly label={SHELL.back} onPress={() => goBack(parent)} />
  );
}
