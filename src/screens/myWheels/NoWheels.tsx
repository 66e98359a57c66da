import { ActivityIndicator, StyleSheet } from 'react-native';

import { Button } from '@/components/controls/Button';
import { Placard } from '@/components/feedback/Placard';
import { loadMyWheels, useMyWheels } from '@/state/myWheels';
import { SPACE } from '@/theme/measures';
import { MY_WHEELS } from '@/wording/myWheels/list';

import { newWheel, openImport } from './actions';

/** Why there is no wheel to show, and what to do about it. */
export function NoWheels() {
  const { status } = useMyWheels();

  if (status === 'loading')
    return <ActivityIndicator accessibilityLabel={MY_WHEELS.loading} style={styles.waiting} />;
  if (status === 'failed') {
    return (
      <Placard icon="alert-circle-outline" title={MY_WHEELS.failed} hint={MY_WHEELS.failedHint}>
        <Button name="retry" look="filled" label={MY_WHEELS.retry} onPress={loadMyWheels} />
      </Placard>
    );
  }
  return (
    <Placard icon="sync-circle-outline" title={MY_WHEELS.empty} hint={MY_WHEELS.emptyHint}>
      <Button name="newWheel" look="filled" icon="add" label={MY_WHEELS.newWheel} onPress={newWheel} />
      <Button
        name="import"
        look="tinted"
        icon="download-outline"
        label={MY_WHEELS.importFile}
        onPress={openImport}
      />
    </Placard>
  );
}

const styles = StyleSheet.create({ waiting: { padding: SPACE.xl } });
