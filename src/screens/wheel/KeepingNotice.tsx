import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/controls/Button';
import { Notice } from '@/components/feedback/Notice';
import { isOtherTicker, isRenaming } from '@/logic/wheel/changes';
import type { WheelInputs } from '@/logic/wheel/inputs';
import { KEEPING, otherTickerText, renameLabel, startLabel } from '@/wording/wheel/keeping';
import { wheelTitle } from '@/wording/wheel/screen';

import { journalOf } from './journal';
import { savedInputsOf } from './keepWheel';
import { backToSavedWheel, saveAsNewWheel, startWheelFor } from './wheelActions';

/** For a saved wheel: says so whenever the page holds something that the wheel has not kept, and what can be done. */
export function KeepingNotice({ draftId, inputs }: { draftId: string; inputs: WheelInputs }) {
  const journal = journalOf(draftId);
  const { keeping } = journal.useJournal();
  const saved = keeping !== 'kept' && savedInputsOf(draftId);
  if (!saved) return null;
  const state = keeping === 'pending' && isOtherTicker(saved, inputs) ? 'otherTicker' : keeping;
  const tickerAlone = state === 'otherTicker' && isRenaming(saved, inputs);

  const [was, now] = [wheelTitle(saved.ticker), wheelTitle(inputs.ticker)];
  return (
    <Notice
      tone="orange"
      text={state === 'otherTicker' ? otherTickerText(was) : KEEPING[state]}
      testID="result-notKept">
      <View style={styles.ways}>
        {(state === 'pending' || state === 'notKept') && (
          <Button name="save" label={KEEPING.save} onPress={() => void journal.keep(false)} />
        )}
        {tickerAlone && (
          <>
            <Button
              name="startWheel"
              label={startLabel(now)}
              onPress={() => startWheelFor(draftId, inputs)}
            />
            <Button
              name="renameTicker"
              label={renameLabel(was, now)}
              onPress={() => void journal.keep(true)}
            />
          </>
        )}
        {!tickerAlone && (state === 'pending' || state === 'otherTicker' || state === 'movedOn') && (
          <Button name="saveAsNew" label={KEEPING.saveAsNew} onPress={() => void saveAsNewWheel(draftId)} />
        )}
        <Button name="backToSaved" label={KEEPING.discard} onPress={() => void backToSavedWheel(draftId)} />
      </View>
    </Notice>
  );
}

const styles = StyleSheet.create({ ways: { alignItems: 'flex-start' } });
