import { router, Stack } from 'expo-router';

import { Button } from '@/components/controls/Button';
import { Placard } from '@/components/feedback/Placard';
import { Page } from '@/components/layout/Page';
import { SHELL } from '@/wording/shell';

export function MissingScreen() {
  return (
    <Page>
      <Stack.Screen options={{ title: SHELL.missingTitle }} />
      <Placard icon="compass-outline" title={SHELL.missing} hint={SHELL.missingHint}>
        <Button
          name="start"
          look="filled"
          label={SHELL.toStart}
          onPress={() => router.dismissTo('/strategies')}
        />
      </Placard>
    </Page>
  );
}
