import { router } from 'expo-router';

import { Icon } from '@/components/controls/Icon';
import { Text } from '@/components/controls/Text';
import { Touchable } from '@/components/controls/Touchable';
import { changesLacking } from '@/logic/export/lastBackup';
import type { Calculation } from '@/logic/records/calculation';
import type { Draft } from '@/logic/records/draft';
import { format } from '@/state/format';
import { useStoredSettings } from '@/state/settings';
import { RADIUS, SPACE } from '@/theme/measures';
import { themedStyles } from '@/theme/scheme';
import { backupStatus } from '@/wording/backup';

/** How much the last backup lacks, and the way to a new one. */
export function BackupStatus({ work }: { work: readonly (Calculation | Draft)[] }) {
  const styles = useStyles();
  const settings = useStoredSettings();
  const lacking = changesLacking(settings, work);
  return (
    <Touchable testID="action-toBackup" onPress={() => router.push('/settings/data')} style={styles.row}>
      <Icon
        name={lacking > 0 ? 'shield-outline' : 'shield-checkmark'}
        tone={lacking > 0 ? 'orange' : 'green'}
      />
      <Text testID="history-backup" variant="detail" style={styles.text}>
        {backupStatus(settings.lastBackupAt, lacking, format)}
      </Text>
      <Icon name="chevron-forward" size={16} tone="secondary" />
    </Touchable>
  );
}

const useStyles = themedStyles(({ card }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.s,
    paddingHorizontal: SPACE.l,
    paddingVertical: SPACE.s,
    borderRadius: RADIUS.card,
    backgroundColor: card,
  },
  text: { flex: 1 },
}));
