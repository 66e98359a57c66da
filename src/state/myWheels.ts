import { create } from 'zustand';

import { shareText } from '@/device/files';
import { today } from '@/logic/dates/calendarDate';
import { datedName } from '@/logic/export/fileName';
import type { LookupFailure } from '@/logic/lookupFailure';
import { tickerOf } from '@/logic/myWheels/copies';
import { overviewOf, wantsPrice, type Overview } from '@/logic/myWheels/overview';
import { tradesCsv } from '@/logic/myWheels/tradesCsv';
import { takesQuote } from '@/logic/quote';
import type { WheelRecord } from '@/logic/records/calculation';
import { solvedContent } from '@/logic/records/content';
import type { WheelInputs } from '@/logic/wheel/inputs';
import type { OptionPlace } from '@/logic/wheel/openOptions';
import { recordOutcome } from '@/logic/wheel/steps';
import { isStale } from '@/market/staleness';
import type { Revision } from '@/storage/history';
import type { Refreshed } from '@/wording/myWheels/outcomes';

import { format } from './format';
import { historyStorage, library } from './history';
import { lookups } from './market';

interface MyWheels extends Overview {
  status: 'loading' | 'ready' | 'failed';
}

/** What My wheels shows. It is read while one of its screens is in front, so that a wheel's own steps never touch it. */
export const useMyWheels = create<MyWheels>(() => ({ status: 'loading', ...overviewOf([]) }));

const readWheels = () => historyStorage.listOf('wheel') as Promise<WheelRecord[]>;

let shown: WheelRecord[] = [];

export async function loadMyWheels(): Promise<void> {
  const records = await readWheels().catch(() => null);
  if (!records) return useMyWheels.setState({ status: 'failed' });
  // Storage answers with the same objects for what has not changed.
  const same = records.length === shown.length && records.every((record, at) => record === shown[at]);
  if (same && useMyWheels.getState().status === 'ready') return;
  shown = records;
  useMyWheels.setState({ status: 'ready', ...overviewOf(records) });
}

/** Null when the wheel would not solve with these inputs. */
function revision(before: WheelRecord, inputs: WheelInputs): Revision | null {
  const content = solvedContent('wheel', inputs);
  return content && { before, after: library.withContent(before, content) };
}

// The rest reject when storage fails, or when a wheel has changed since it was listed.

/** Answers with what undoes it and the wheel as it is now, or with null when the wheel cannot take that outcome. */
export async function endOption(record: WheelRecord, option: OptionPlace, kind: 'expired' | 'assigned') {
  const step = revision(record, recordOutcome(record.inputs, option, kind, today()));
  return step && { undo: await library.reviseAll([step]), after: step.after as WheelRecord };
}

/** No figure depends on it, so the outputs stay. Answers with what undoes it. */
export const setCounted = (changes: readonly [WheelRecord, boolean | null][]): Promise<Revision[]> =>
  library.reviseAll(
    changes.map(([before, counted]) => ({
      before,
      after: { ...before, inputs: { ...before.inputs, counted } },
    })),
  );

/** Looks up the ticker of every running wheel, and stores each new price with its date. */
export async function refreshPrices(): Promise<Refreshed> {
  const tickers = [...new Set((await readWheels()).filter(wantsPrice).map(tickerOf))].sort();
  const replies = await lookups.quotes(tickers);
  const outcome: Refreshed = { fresh: [], unknown: [], failed: [], kept: [] };
  const failures: LookupFailure[] = [];
  const kept = new Set<string>();

  // The wheels are read again, since the user may have gone on with one while the replies came in.
  const revisions = (await readWheels()).filter(wantsPrice).flatMap((record) => {
    const reply = replies.get(tickerOf(record));
    if (reply?.status !== 'live') return [];
    const { symbol, price, asOf, fetchedAt } = reply.value;
    const quote = { symbol, price, asOf, fetchedAt };
    const step =
      takesQuote(record.inputs, quote, !isStale(fetchedAt, asOf, new Date())) &&
      revision(record, { ...record.inputs, underlyingPrice: price, quote });
    if (!step) kept.add(tickerOf(record));
    return step || [];
  });
  if (revisions.length > 0) await library.reviseAll(revisions);

  for (const [ticker, reply] of replies) {
    if ('failure' in reply) failures.push(reply.failure);
    const how =
      'failure' in reply
        ? 'failed'
        : reply.status === 'unknown'
          ? 'unknown'
          : kept.has(ticker)
            ? 'kept'
            : 'fresh';
    outcome[how].push(ticker);
  }
  return { ...outcome, failure: failures[0] };
}

/** Shares the counted wheels as they are stored now. Answers with how many others were left out. */
export async function shareTrades(): Promise<number> {
  const { counted, uncounted } = overviewOf(await readWheels());
  await shareText(tradesCsv(counted, format.separators), datedName('trades', 'csv', new Date()), 'text/csv');
  return uncounted.length;
}
