import { Stack } from 'expo-router';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { Button } from '@/components/controls/Button';
import { Placard } from '@/components/feedback/Placard';
import { Page } from '@/components/layout/Page';
import { SPACE } from '@/theme/measures';
import { DOWNLOAD } from '@/wording/download';
import { SHELL } from '@/wording/shell';

/** Stands in for a screen during a browser's first visit, until the rest of the app has arrived. */
export function NotDownloaded({ failed, onRetry }: { failed: boolean; onRetry: () => void }) {
  return (
    <Page>
      <Stack.Screen options={{ title: '' }} />
      {failed ? (
        <Placard icon="cloud-offline-outline" title={DOWNLOAD.failed} hint={DOWNLOAD.failedHint}>
          <Button name="retry" look="filled" label={SHELL.retry} onPress={onRetry} />
        </Placard>
      ) : (
        <ActivityIndicator aria-label={DOWNLOAD.loading} style={styles.spinner} />
      )}
    </Page>
  );
}

const styles = StyleSheet.create({ spinner: { padding: SPACE.xl * 2 } });
