import type { ErrorBoundaryProps } from 'expo-router';
import { ScrollView } from 'react-native';

import { Button } from '@/components/controls/Button';
import { Placard } from '@/components/feedback/Placard';
import { ask } from '@/state/questions';
import { themedStyles } from '@/theme/scheme';
import { DROP_DRAFTS, SHELL } from '@/wording/shell';

import { loadLater } from './laterScreen';
import { QuestionHost } from './QuestionHost';
import { Themed } from './Themed';

type Props = Pick<ErrorBoundaryProps, 'retry'>;

function Recovery({ retry }: Props) {
  const styles = useStyles();

  async function dropDrafts() {
    if ((await ask(DROP_DRAFTS)) !== 'confirm') return;
    (await loadLater())?.desk.discardAll();
    await retry();
  }

  return (
    <ScrollView style={styles.page} contentContainerStyle={styles.centre}>
      <Placard icon="alert-circle-outline" title={SHELL.crashed} hint={SHELL.crashedHint}>
        <Button name="retry" look="filled" label={SHELL.retry} onPress={retry} />
        <Button name="dropDrafts" label={SHELL.dropDrafts} onPress={dropDrafts} />
      </Placard>
    </ScrollView>
  );
}

/** Leaves the error itself out, since its message may quote what was typed. */
export function CrashScreen({ retry }: Props) {
  return (
    <Themed>
      <Recovery retry={retry} />
      <QuestionHost />
    </Themed>
  );
}

const useStyles = themedStyles(({ page }) => ({
  page: { backgroundColor: page },
  centre: { flexGrow: 1, justifyContent: 'center' },
}));
