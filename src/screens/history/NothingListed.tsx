import { router } from 'expo-router';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { Button } from '@/components/controls/Button';
import { Placard } from '@/components/feedback/Placard';
import { showAll } from '@/state/historyView';
import { loadSavedList, useSavedList } from '@/state/savedList';
import { SPACE } from '@/theme/measures';
import { HISTORY } from '@/wording/history';

/** Why the list has no rows, and what to do about it. */
export function NothingListed() {
  const { status, records } = useSavedList();

  if (status === 'loading')
    return <ActivityIndicator accessibilityLabel={HISTORY.loading} style={styles.waiting} />;
  if (status === 'failed') {
    return (
      <Placard icon="alert-circle-outline" title={HISTORY.failed} hint={HISTORY.failedHint}>
        <Button name="retry" look="filled" label={HISTORY.retry} onPress={loadSavedList} />
      </Placard>
    );
  }
  if (records.length > 0) {
    return (
      <Placard icon="funnel-outline" title={HISTORY.noMatch} hint={HISTORY.noMatchHint}>
        <Button name="showAll" look="tinted" label={HISTORY.showAll} onPress={showAll} />
      </Placard>
    );
  }
  return (
    <Placard icon="bookmarks-outline" title={HISTORY.empty} hint={HISTORY.emptyHint}>
      <Button
        name="calculators"
        look="filled"
        label={HISTORY.toCalculators}
        onPress={() => router.navigate('/strategies')}
      />
      <Button name="toRestore" label={HISTORY.toRestore} onPress={() => router.push('/settings/data')} />
    </Placard>
  );
}

const styles = StyleSheet.create({ waiting: { padding: SPACE.xl } });
