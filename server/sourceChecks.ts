import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { parseISO } from 'date-fns/parseISO';
import * as z from 'zod/mini';

import { type Plausible, plausibleFixing, plausibleQuote } from '@contract/plausible';
import type { Quote, Rate } from '@contract/replies';
import { INDEX_SYMBOLS } from '@contract/symbol';

import type { Settings } from './settings';
import { addressOf, type Located, locateSources } from './sources/located';
import { download } from './upstream/download';
import { refusesCalls } from './upstream/provider';

export interface Finding {
  passed: boolean;
  text: string;
}

/** A fund, a share, a class of shares and each index: every way of spelling a symbol. */
const SYMBOLS = ['SPY', 'AAPL', 'BRK.B', ...INDEX_SYMBOLS];
const NO_SUCH_SYMBOL = 'ZZZZQ';
/** The longest that holidays hold a figure back, with room to spare. */
const OLDEST_DAYS = 7;
const EXCERPT = 120;

function reasonOf(error: unknown): string {
  if (!(error instanceof z.core.$ZodError)) return (error as Error).message || String(error);
  return `Unexpected ${error.issues.map(({ path }) => path.join('.') || 'format').join(', ')}.`;
}

/** Asks one source for each key in turn, as the backend would, and stops when it refuses calls. */
async function checkSource<Value extends Quote | Rate>(
  located: Located<Value>,
  keys: string[],
  plausible: Plausible<Value>,
  timeoutMs: number,
  now: () => number,
): Promise<Finding[]> {
  const { source } = located;
  let refused = false;

  /** Throws what is wrong. */
  async function check(key: string): Promise<string> {
    const reply = await download(addressOf(located, key), timeoutMs);
    const excerpt = `Status ${reply.status}: ${JSON.stringify(reply.body.slice(0, EXCERPT))}`;
    const unknown = source.saysUnknown?.(reply, key);
    refused = !unknown && refusesCalls(reply);
    if (refused) throw new Error(`It refuses calls, so it is asked no more. ${excerpt}`);
    if (key === NO_SUCH_SYMBOL) {
      if (unknown) return 'unknown, as it should be';
      throw new Error(`This was not recognised as "no such symbol". ${excerpt}`);
    }
    if (!unknown && reply.status !== 200) throw new Error(excerpt);
    const value = unknown ? null : source.read(reply.body, key);
    if (!value) throw new Error('It has no such dollar listing.');

    const figure = JSON.stringify(value);
    const date = 'asOf' in value ? value.asOf : value.effectiveDate;
    if (!plausible(value, now())) throw new Error(`${figure} cannot be true.`);
    if (differenceInCalendarDays(now(), parseISO(date)) > OLDEST_DAYS) throw new Error(`${figure} is old.`);
    return figure;
  }

  const findings: Finding[] = [];
  for (const key of keys) {
    const finding = (passed: boolean, text: string) => ({ passed, text: `${source.name}, ${key}: ${text}` });
    findings.push(
      await check(key).then(
        (text) => finding(true, text),
        (error) => finding(false, reasonOf(error)),
      ),
    );
    if (refused) break;
  }
  return findings;
}

/** Runs the backend's readers on what each source in the settings answers now. */
export async function checkSources(settings: Settings, now: () => number): Promise<Finding[]> {
  const { quotes, rates } = locateSources(settings);
  const timeoutMs = settings.UPSTREAM_TIMEOUT_MS;
  const findings = await Promise.all([
    ...Object.entries(rates).map(([name, each]) =>
      checkSource(each, [name], plausibleFixing, timeoutMs, now),
    ),
    ...quotes.map((each) => checkSource(each, [...SYMBOLS, NO_SUCH_SYMBOL], plausibleQuote, timeoutMs, now)),
  ]);
  return findings.flat();
}
