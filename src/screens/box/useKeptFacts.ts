import equal from 'fast-deep-equal';
import { useEffect, useEffectEvent } from 'react';

import { identityOf, type Dating } from '@/logic/box/dating';
import type { BoxInputs } from '@/logic/box/inputs';
import { linkedRecordId } from '@/logic/records/draft';
import { desk, useDesk } from '@/state/drafts';

import type { BoxSession } from './session';

/** Keeps a price's date and fixing in its draft, and a record's in the form that shows that record. */
export function useKeptFacts({ inputs, edit, draftId }: BoxSession, { kind, date, fixing }: Dating) {
  // Only this tab's own news starts a write, so two tabs with different fixings do not write in turns.
  const news =
    kind === 'today' &&
    identityOf(inputs).premium !== null &&
    JSON.stringify([draftId, date, fixing, inputs.priced === null]);
  const notePrice = useEffectEvent(() => {
    if (!equal(inputs.priced, { date, fixing })) edit(() => ({ priced: { date, fixing } }));
  });
  useEffect(() => {
    if (news) notePrice();
  }, [news]);

  const recorded = useDesk(({ drafts }) => {
    const draft = drafts[draftId];
    return draft && linkedRecordId(draft) && !desk.isUnsaved(draft)
      ? (draft.source!.inputs as BoxInputs)
      : null;
  });
  const behind = recorded !== null && !equal(inputs.saved, recorded.saved);
  useEffect(() => {
    // A price for closing was that of the box before.
    if (behind) edit(() => ({ saved: recorded.saved, tradeDate: recorded.tradeDate, closePrice: '' }));
  }, [behind, edit, recorded]);
}
