import { useState } from 'react';

import { Button } from '@/components/controls/Button';
import { Notice } from '@/components/feedback/Notice';
import { Inline } from '@/components/layout/Inline';
import { isOtherTicker, isRenaming } from '@/logic/wheel/changes';
import type { WheelInputs } from '@/logic/wheel/inputs';
import { desk } from '@/state/drafts';
import { KEEPING, otherTickerText, renameLabel } from '@/wording/wheel/keeping';
import { wheelTitle } from '@/wording/wheel/screen';

import { journalOf } from './journal';
import { savedInputsOf } from './keepWheel';
import { backToSavedWheel, saveAsNewWheel } from './wheelActions';

function holdsUnsavedWork(draftId: string): boolean {
  const draft = desk.state.getState().drafts[draftId];
  return draft !== undefined && desk.isUnsaved(draft);
}

/** For a saved wheel: says so whenever the page holds something that the wheel has not kept, and what can be done. */
export function KeepingNotice({ draftId, inputs }: { draftId: string; inputs: WheelInputs }) {
  const journal = journalOf(draftId);
  const { keeping, steps } = journal.useJournal();
  // Changes that were there before this visit, as after a crash, wait for a word or for the next step.
  const [foundUnsaved, setFoundUnsaved] = useState(() => steps.length === 0 && holdsUnsavedWork(draftId));
  if (foundUnsaved && steps.length > 0) setFoundUnsaved(false);
  const saved = savedInputsOf(draftId);
  if (!saved || (keeping === 'kept' && !foundUnsaved)) return null;
  const found = isOtherTicker(saved, inputs) ? 'otherTicker' : 'pending';
  const state = keeping === 'kept' ? found : keeping;

  const keep = (renaming: boolean) => {
    setFoundUnsaved(false);
    void journal.keep(renaming);
  };
  const saveAsNew = () => {
    setFoundUnsaved(false);
    void saveAsNewWheel(draftId);
  };
  const [was, now] = [wheelTitle(saved.ticker), wheelTitle(inputs.ticker)];
  return (
    <Notice
      tone="orange"
      text={state === 'otherTicker' ? otherTickerText(was) : KEEPING[state]}
      testID="result-notKept">
      <Inline spread>
        {(state === 'pending' || state === 'notKept') && (
          <Button name="save" label={KEEPING.save} onPress={() => keep(false)} />
        )}
        {state === 'otherTicker' && isRenaming(saved, inputs) && (
          <Button name="renameTicker" label={renameLabel(was, now)} onPress={() => keep(true)} />
        )}
        {(state === 'pending' || state === 'otherTicker' || state === 'movedOn') && (
          <Button name="saveAsNew" label={KEEPING.saveAsNew} onPress={saveAsNew} />
        )}
        <Button name="backToSaved" label={KEEPING.discard} onPress={() => void backToSavedWheel(draftId)} />
      </Inline>
    </Notice>
  );
}
