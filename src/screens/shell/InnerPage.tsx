import { Stack, type Href } from 'expo-router';
import type { ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Page } from '@/components/layout/Page';
import { SPACE } from '@/theme/measures';

import { BackButton } from './BackButton';

interface Props {
  title: string;
  parent: Href;
  children: ReactNode;
}

/** A page opened from another. */
export function InnerPage({ title, parent, children }: Props) {
  const { bottom } = useSafeAreaInsets();
  const headerLeft = () => <BackButton parent={parent} />;
  return (
    <Page contentContainerStyle={{ paddingBottom: bottom + SPACE.xl }}>
      <Stack.Screen options={{ title, headerLeft }} />
      {children}
    </Page>
  );
}
