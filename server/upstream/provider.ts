import type { Source } from '../sources/source';
import { download } from './download';
import { createGate } from './gate';

/** `held` means that the provider refuses calls, or that its minute's allowance is spent. */
type Attempt<Value> = { value: Value } | 'unknown' | 'failed' | 'held';

/** Never rejects. */
export type Provider<Value> = (key: string, timeoutMs: number) => Promise<Attempt<Value>>;

export interface Surroundings {
  now: () => number;
  log: (line: string) => void;
}

const REFUSALS = [401, 403, 429];

export function createProvider<Value>(
  source: Source<Value>,
  baseUrl: string,
  callsPerMinute: number,
  { now, log }: Surroundings,
): Provider<Value> {
  const gate = createGate(callsPerMinute, now);
  let lastState = 'answering';

  async function ask(key: string, timeoutMs: number): Promise<Attempt<Value>> {
    const reply = await download(baseUrl.replace(/\/+$/, '') + source.path(key), timeoutMs);
    const unknown = source.saysUnknown?.(reply, key);
    if (!unknown && REFUSALS.includes(reply.status)) {
      gate.refused(reply.retryAfter);
      return 'held';
    }
    gate.answered();
    if (unknown) return 'unknown';
    if (reply.status !== 200) return 'failed';
    const value = source.read(reply.body, key);
    return value === null ? 'unknown' : { value };
  }

  return async (key, timeoutMs) => {
    if (!gate.admit()) return 'held';
    // The error is dropped on purpose: its text can carry the symbol.
    const attempt = await ask(key, timeoutMs).catch(() => 'failed' as const);
    const state = attempt === 'failed' ? 'failing' : attempt === 'held' ? 'refusing calls' : 'answering';
    if (state !== lastState) log(`${source.name} is ${state}.`);
    lastState = state;
    return attempt;
  };
}
