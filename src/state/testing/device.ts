import { backupText, readBackup } from '@/logic/export/backup';
import { evaluate } from '@/logic/forms/typed';
import { FIRST_PREFERENCES } from '@/logic/preferences';
import { CALCULATORS } from '@/logic/records/calculators';
import { contentOf } from '@/logic/records/content';
import { readable } from '@/logic/records/stored';
import { COPYING } from '@/logic/records/testing/samples';
import { US } from '@/logic/testing/solving';
import { createDraftStorage } from '@/storage/drafts';
import { createHistoryStorage } from '@/storage/history';
import { memoryStore } from '@/storage/testing/memoryStore';
import { titleOfCopy } from '@/wording/records';

import { createDesk } from '../desk';
import { createLibrary } from '../library';
import { draftsLacking, draftsToCarry, takeInDrafts, unsavedDrafts } from '../unsavedWork';

const { newId } = COPYING;

/** The app's state, launched on some stored data. Two on the same data are two browser tabs. */
export async function launched(data = new Map(), { format = US, step = undefined } = {}) {
  const store = memoryStore(data, step);
  const defaults = { ...FIRST_PREFERENCES };
  const desk = createDesk({
    storage: createDraftStorage(store, format),
    format,
    defaults: () => defaults,
    newId,
  });
  const history = createHistoryStorage(store, { newId, titleOfCopy });
  const library = createLibrary({ storage: history, desk, format, newId });
  await desk.launch();

  const draftId = (calculator) => desk.state.getState().current[calculator];
  const shown = (calculator) => desk.valuesOf(calculator, draftId(calculator));
  return {
    data,
    defaults,
    desk,
    library,
    draftId,
    shown,
    unsaved: () => unsavedDrafts(desk),
    records: async () => readable(await history.list()),
    type: (calculator, typed) =>
      desk.keep(calculator, draftId(calculator), { ...shown(calculator), ...typed }),
    save(calculator, choose = async () => 'source') {
      const { answer } = evaluate(CALCULATORS[calculator], shown(calculator), format.separators);
      return library.saveDraft(draftId(calculator), contentOf(calculator, answer), choose);
    },
    backup: async () =>
      backupText({
        createdAt: '2026-06-02T12:00:00.000Z',
        preferences: defaults,
        records: await history.list(),
        drafts: draftsToCarry(desk, format),
      }),
    async restore(text) {
      const { records, drafts } = readBackup(text);
      const merge = await library.restore(records);
      await takeInDrafts(desk, draftsLacking(desk, drafts, format), newId);
      return merge;
    },
  };
}

export const ROLL_TYPED = {
  origPremium: '2',
  origDaysTotal: '30',
  buyback: '1',
  newPremium: '3',
  newDte: '30',
  margin: '1000',
};
