import { router } from 'expo-router';

import { toast } from '@/components/feedback/toast';
import { hapticSaved } from '@/device/haptics';
import { countingIn, type Uncounted } from '@/logic/myWheels/copies';
import type { SavedOption } from '@/logic/myWheels/overview';
import type { WheelRecord } from '@/logic/records/calculation';
import { format } from '@/state/format';
import { library } from '@/state/history';
import { endOption, loadMyWheels, refreshPrices, setCounted, shareTrades } from '@/state/myWheels';
import { ask } from '@/state/questions';
import type { Revision } from '@/storage/history';
import {
  countedText,
  countQuestion,
  endedText,
  FAILED,
  leftOutOfExport,
  refreshedText,
  wheelDeletedText,
} from '@/wording/myWheels/outcomes';
import type { OutcomeText } from '@/wording/outcome';

import { openRecord, startWork } from '../calculator/openWork';

export const newWheel = () => startWork('wheel');
export const openImport = () => router.push('/strategies/import');
export const openIncome = () => router.push('/strategies/income');

const failing = (text: string) => () => {
  toast({ text, failed: true });
  void loadMyWheels();
};

function offerUndo(text: string, { id }: WheelRecord, undo: Revision[]) {
  toast({
    text,
    about: `myWheels:${id}`,
    onUndo: () => void library.reviseAll(undo).catch(failing(FAILED.undo)),
  });
}

/** Where the outcome leaves the wheel with a question or cannot be taken, the wheel opens to say so. */
export const recordEnd = (record: WheelRecord, option: SavedOption, kind: 'expired' | 'assigned') =>
  endOption(record, option, kind).then((ended) => {
    if (!ended) {
      toast({ text: FAILED.outcome, failed: true });
      return openRecord(record);
    }
    hapticSaved();
    offerUndo(endedText(record, option, kind, format), record, ended.undo);
    if (ended.after.outputs.withheld && !record.outputs.withheld) return openRecord(ended.after);
  }, failing(FAILED.save));

export async function countIn(uncounted: Uncounted) {
  const question = countQuestion(uncounted);
  const reply = question ? await ask(question) : 'confirm';
  if (reply === 'cancel') return;
  await setCounted(countingIn(uncounted, reply === 'confirm' ? 'instead' : 'beside')).then(
    (undo) => offerUndo(countedText(uncounted.record), uncounted.record, undo),
    failing(FAILED.save),
  );
}

export const deleteWheel = (record: WheelRecord) =>
  library
    .reviseAll([{ before: record, after: null }])
    .then((undo) => offerUndo(wheelDeletedText(record), record, undo), failing(FAILED.save));

// These two answer with what should stay on the screen, if anything.

export const refreshAllPrices = (): Promise<OutcomeText | null> =>
  refreshPrices().then(
    (refreshed) => {
      const outcome = refreshedText(refreshed, format);
      if (outcome?.tone !== 'green') return outcome;
      toast({ text: outcome.text });
      return null;
    },
    () => ({ text: FAILED.prices, tone: 'red' }),
  );

export const exportTrades = (): Promise<OutcomeText | null> =>
  shareTrades().then(
    (uncounted) => leftOutOfExport(uncounted, format),
    () => ({ text: FAILED.export, tone: 'red' }),
  );
