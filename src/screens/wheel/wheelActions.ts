import { toast } from '@/components/feedback/toast';
import { hapticSaved } from '@/device/haptics';
import { evaluate } from '@/logic/forms/typed';
import type { Priced } from '@/logic/quote';
import { contentOf, solvedContent } from '@/logic/records/content';
import { linkedRecordId } from '@/logic/records/draft';
import { wheelCalculator } from '@/logic/wheel/calculator';
import { duplicateOf } from '@/logic/wheel/steps';
import { desk } from '@/state/drafts';
import { format } from '@/state/format';
import { historyStorage, library } from '@/state/history';
import { CALCULATOR } from '@/wording/calculator';
import { KEEPING } from '@/wording/wheel/keeping';

import { startWork } from '../calculator/openWork';
import { journalOf } from './journal';
import { savedInputsOf } from './keepWheel';

// What can be done with a wheel as a whole.

function answerOf(draftId: string) {
  const { answer } = evaluate(wheelCalculator, journalOf(draftId).current(), format.separators);
  if (!answer) toast({ text: CALCULATOR.fixFirst, failed: true });
  return answer;
}

async function storing(store: () => Promise<unknown>, said: string) {
  try {
    await store();
    hapticSaved();
    toast({ text: said });
  } catch {
    toast({ text: CALCULATOR.notSaved, failed: true });
  }
}

export async function newWheel(draftId: string) {
  await journalOf(draftId).leave();
  startWork('wheel');
}

/** For a ticker that was typed over a saved wheel's: it starts a wheel of its own, without the other's trades. */
export function startWheelFor(draftId: string, { ticker, underlyingPrice, quote }: Priced) {
  const ownPrice = quote !== null || underlyingPrice !== savedInputsOf(draftId)?.underlyingPrice;
  desk.discard(draftId);
  startWork('wheel', { ticker, ...(ownPrice && { underlyingPrice, quote }) });
}

export async function duplicateWheel(draftId: string) {
  await journalOf(draftId).leave();
  const answer = answerOf(draftId);
  const copy = answer && solvedContent('wheel', duplicateOf(answer.inputs));
  if (copy) await storing(async () => desk.open(await library.add(copy)), KEEPING.duplicated);
}

/** Leaves the saved wheel as it is, and has the form go on as another. */
export async function saveAsNewWheel(draftId: string) {
  const answer = answerOf(draftId);
  const content = answer && contentOf('wheel', answer);
  if (!content) return;
  await storing(async () => {
    await library.saveDraft(draftId, content, async () => 'new');
    journalOf(draftId).forget();
  }, CALCULATOR.keptFromNow);
}

export async function backToSavedWheel(draftId: string) {
  const recordId = linkedRecordId(desk.state.getState().drafts[draftId]);
  const record = recordId && (await historyStorage.find(recordId).catch(() => null));
  if (!record) return;
  desk.discard(draftId);
  desk.open(record);
}
