import { router } from 'expo-router';
import { useEffect, useRef, useState } from 'react';

import { toast, withdrawToast } from '@/components/feedback/toast';
import { firstChoices, type Choices } from '@/logic/import/changes';
import { Refused } from '@/logic/import/refusal';
import { format } from '@/state/format';
import { OutdatedError } from '@/storage/history';
import { refusalText } from '@/wording/import/refusals';
import { IMPORT, importedText } from '@/wording/import/screen';

import { useTask } from '../shell/useTask';
import { confirmImport, inAccount, previewFile, undoImport, type OnProgress, type Preview } from './flow';

const ABOUT = 'import';

export function undoLastImport(): Promise<void> {
  withdrawToast(ABOUT);
  return undoImport().then(
    () => toast({ text: IMPORT.undone }),
    (error) =>
      toast({ text: error instanceof OutdatedError ? IMPORT.changedSince : IMPORT.notUndone, failed: true }),
  );
}

export function useImport() {
  const [preview, setPreview] = useState<Preview | null>(null);
  const [choices, setChoices] = useState<Choices>({});
  const [progress, setProgress] = useState<{ saving: boolean; fraction: number } | null>(null);
  const [failure, setFailure] = useState<string | null>(null);
  const [, run] = useTask();
  const reading = useRef<AbortController>(null);
  const stop = () => reading.current?.abort();
  useEffect(() => () => reading.current?.abort(), []);

  const attempt = (task: () => Promise<void>, ifFailed: string) =>
    run(() =>
      task()
        .catch((error) => setFailure(error instanceof Refused ? refusalText(error.refusal) : ifFailed))
        .finally(() => setProgress(null)),
    );

  async function show(make: (onProgress: OnProgress, signal: AbortSignal) => Promise<Preview | null>) {
    reading.current = new AbortController();
    const onProgress = (fraction: number) => {
      setProgress({ saving: false, fraction });
      setPreview(null);
      setFailure(null);
    };
    // A refused file must not leave the last one's preview, to be confirmed in its place.
    const picked = await make(onProgress, reading.current.signal).catch((error) => {
      setPreview(null);
      throw error;
    });
    if (!picked) return;
    setChoices(firstChoices(picked.plan));
    setPreview(picked);
  }

  async function confirm(confirmed: Preview) {
    const onProgress = (fraction: number) => setProgress({ saving: true, fraction });
    onProgress(0);
    setFailure(null);
    const wheels = await confirmImport(confirmed, choices, onProgress);
    setPreview(null);
    router.dismissTo('/strategies/wheels');
    toast({ text: importedText(wheels, format), about: ABOUT, onUndo: () => void undoLastImport() });
  }

  return {
    preview,
    choices,
    setChoices,
    progress,
    failure,
    stop,
    choose: () => attempt(() => show(previewFile), IMPORT.notRead),
    setAccount: (account: number) =>
      preview && attempt(() => show((...watch) => inAccount(preview, account, ...watch)), IMPORT.notRead),
    confirm: () => preview && attempt(() => confirm(preview), IMPORT.notSaved),
  };
}
