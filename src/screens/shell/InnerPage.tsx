import { router, Stack, type Href } from 'expo-router';
import type { ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '@/components/controls/Button';
import { Page } from '@/components/layout/Page';
import { SPACE } from '@/theme/measures';
import { SHELL } from '@/wording/shell';

export const goBack = (parent: Href) => (router.canGoBack() ? router.back() : router.replace(parent));

interface Props {
  title: string;
  /** Where Back leads when the page was opened by its address. */
  parent: Href;
  children: ReactNode;
}

/** A page opened from another. */
export function InnerPage({ title, parent, children }: Props) {
  const { bottom } = useSafeAreaInsets();
  const headerLeft = () => (
    <Button name="back" icon="chevron-back" iconOnly label={SHELL.back} onPress={() => goBack(parent)} />
  );
  return (
    <Page contentContainerStyle={{ paddingBottom: bottom + SPACE.xl }}>
      <Stack.Screen options={{ title, headerLeft }} />
      {children}
    </Page>
  );
}
