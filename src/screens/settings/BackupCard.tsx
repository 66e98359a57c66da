import { useState } from 'react';
import { ActivityIndicator } from 'react-native';

import { Card } from '@/components/layout/Card';
import { IconRow } from '@/components/layout/IconRow';
import { applyRestore, planRestore, shareBackup, type RestorePlan } from '@/state/backup';
import { format } from '@/state/format';
import { useStoredSettings } from '@/state/settings';
import { BACKUP, backupFaultText, lastBackupText, restoredText } from '@/wording/backup';
import type { OutcomeText } from '@/wording/outcome';

import { Outcome } from '../shell/Outcome';
import { useTask } from '../shell/useTask';
import { RestorePreview } from './RestorePreview';

const failure = (text: string): OutcomeText => ({ tone: 'red', text });

/** `onStored` is called whenever what is stored may have changed. */
export function BackupCard({ onStored }: { onStored: () => void }) {
  const lastBackupAt = useStoredSettings((settings) => settings.lastBackupAt);
  const [plan, setPlan] = useState<RestorePlan | null>(null);
  const [outcome, setOutcome] = useState<OutcomeText | null>(null);
  const [busy, run] = useTask();

  const attempt = (task: () => Promise<OutcomeText | null>, ifFailed: string) =>
    run(async () => {
      setOutcome(null);
      setOutcome(await task().catch(() => failure(ifFailed)));
      onStored();
    });

  async function make() {
    return (await shareBackup()).restorable ? null : failure(BACKUP.oversized);
  }

  async function pick() {
    const picked = await planRestore();
    if (picked && 'fault' in picked) return failure(backupFaultText(picked));
    setPlan(picked);
    return null;
  }

  async function restore(confirmed: RestorePlan): Promise<OutcomeText> {
    return { tone: 'green', text: restoredText(await applyRestore(confirmed), format) };
  }

  return (
    <>
      <Card rows heading={BACKUP.heading} note={BACKUP.note}>
        <IconRow
          name="backup"
          icon="share-outline"
          title={BACKUP.make}
          detail={lastBackupText(lastBackupAt)}
          onPress={() => attempt(make, BACKUP.notMade)}
        />
        <IconRow
          name="restore"
          icon="download-outline"
          title={BACKUP.restore}
          detail={BACKUP.restoreHint}
          onPress={() => attempt(pick, BACKUP.notPlanned)}
        />
      </Card>
      {busy && <ActivityIndicator accessibilityLabel={BACKUP.working} />}
      {outcome && <Outcome {...outcome} />}
      {plan && (
        <RestorePreview
          plan={plan}
          onReply={(reply) => {
            setPlan(null);
            if (reply === 'confirm') attempt(() => restore(plan), BACKUP.interrupted);
          }}
        />
      )}
    </>
  );
}
