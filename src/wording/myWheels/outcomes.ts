import type { LookupFailure } from '@/logic/lookupFailure';
import type { Uncounted } from '@/logic/myWheels/copies';
import type { SavedOption } from '@/logic/myWheels/overview';
import type { Format } from '@/logic/numbers/format';
import type { WheelRecord } from '@/logic/records/calculation';

import { counted } from '../counts';
import type { OutcomeText } from '../outcome';
import type { Question } from '../question';
import { present } from '../report';
import { LOOKUP_FAILURE } from '../ticker';
import { OPTION_STEPS } from '../wheel/entries';
import { nameOf, optionName, someOf } from './row';

export const FAILED = {
  save: 'Not saved, and the wheel is as it was. Try again.',
  undo: 'Not undone. The wheel has changed since, or the device is full.',
  outcome: 'This does not fit the wheel’s other entries. Record it here, where you can see why.',
  prices: 'The new prices could not be stored, so the old ones stay. Try again.',
  export: 'The file could not be exported. Try again.',
};

export const outcomeLabels = ({ bought }: SavedOption) => OPTION_STEPS[bought ? 'bought' : 'sold'];

export const endedText = (
  record: WheelRecord,
  option: SavedOption,
  kind: 'expired' | 'assigned',
  format: Format,
): string => `${nameOf(record)} ${optionName(option, format)} ${outcomeLabels(option)[kind].toLowerCase()}`;

/** Tickers, by what became of their lookups. `kept` got a price that their wheel did not take. */
export interface Refreshed extends Record<'fresh' | 'unknown' | 'failed' | 'kept', string[]> {
  failure?: LookupFailure;
}

/** Null when everything was erased meanwhile. */
export function refreshedText(refreshed: Refreshed, format: Format): OutcomeText | null {
  const { fresh, unknown, failed, kept, failure } = refreshed;
  if (failure === 'cancelled') return null;
  const done = fresh.length > 0 && `${counted(fresh.length, 'price', format)} refreshed`;
  const troubles = present(
    failure && `No new price${done ? ` for ${someOf(failed)}` : 's'}. ${LOOKUP_FAILURE[failure]}`,
    unknown.length > 0 && `Unknown symbol: ${someOf(unknown)}.`,
    kept.length > 0 &&
      `The price found for ${someOf(kept)} is old or does not fit the wheel, so yours stays.`,
  );
  if (troubles.length > 0) {
    const advice = 'A price can be typed on its wheel.';
    return { text: present(done && `${done}.`, ...troubles, advice).join(' '), tone: 'orange' };
  }
  return done
    ? { text: done, tone: 'green' }
    : { text: 'There is nothing to look up: no open wheel has a ticker.', tone: 'secondary' };
}

export const leftOutOfExport = (uncounted: number, format: Format): OutcomeText | null =>
  uncounted === 0
    ? null
    : {
        text: `The file leaves out ${counted(uncounted, 'wheel', format)} under Not counted.`,
        tone: 'secondary',
      };

export const countQuestion = ({ twin }: Uncounted): Question | null =>
  twin && {
    title: 'Count this wheel?',
    message: `It starts like “${twin.title}”. Count both only if they are separate trades, as in two accounts.`,
    confirm: 'Count this one instead',
    alternative: 'Count both',
  };

export const countedText = ({ title }: WheelRecord): string => `“${title}” counts now`;
export const wheelDeletedText = ({ title }: WheelRecord): string => `“${title}” deleted`;
