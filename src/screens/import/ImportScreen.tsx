import { Stack } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/controls/Button';
import { ProgressBar } from '@/components/feedback/ProgressBar';
import { Card } from '@/components/layout/Card';
import { Page } from '@/components/layout/Page';
import { isTaken } from '@/logic/import/changes';
import { format } from '@/state/format';
import { SIZE, SPACE } from '@/theme/measures';
import { ACTIONS } from '@/wording/actions';
import { confirmLabel, IMPORT } from '@/wording/import/screen';

import { Outcome } from '../shell/Outcome';
import { PreviewCards } from './PreviewCards';
import { Start } from './Start';
import { useImport } from './useImport';

export function ImportScreen() {
  const { preview, choices, setChoices, progress, failure, stop, choose, setAccount, confirm } = useImport();
  const outcome = failure && <Outcome tone="red" text={failure} />;
  const bar = progress && (
    <ProgressBar label={progress.saving ? IMPORT.saving : IMPORT.reading} fraction={progress.fraction} />
  );
  const offers = preview?.plan.offers.filter(({ newRows }) => newRows > 0) ?? [];
  const ticked = offers.filter((offer) => isTaken(offer, choices)).length;

  return (
    <>
      <Stack.Screen options={{ title: IMPORT.title }} />
      {/* The key starts each stage at its top. */}
      <Page key={preview ? 'preview' : 'start'}>
        {preview ? (
          <PreviewCards
            preview={preview}
            choices={choices}
            onChoices={setChoices}
            onAccount={setAccount}
            onChooseFile={choose}
          />
        ) : bar ? (
          <Card>
            {bar}
            <Button name="cancel" look="tinted" label={ACTIONS.cancel} onPress={stop} />
          </Card>
        ) : (
          <Start onChooseFile={choose}>{outcome}</Start>
        )}
      </Page>
      {offers.length > 0 && (
        <View style={styles.bar}>
          {outcome}
          {bar || (
            <Button
              name="confirm"
              look="filled"
              label={confirmLabel(ticked, format)}
              disabled={ticked === 0}
              onPress={confirm}
            />
          )}
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  bar: {
    width: '100%',
    maxWidth: SIZE.column,
    marginHorizontal: 'auto',
    paddingHorizontal: SPACE.l,
    paddingVertical: SPACE.s,
    gap: SPACE.s,
  },
});
