import { addressOf, type Located } from '../sources/located';
import type { RawReply } from '../sources/source';
import { download } from './download';
import { createGate } from './gate';

export interface Question<Value> {
  /** The symbol or the rate's name. */
  key: string;
  /** Whose share of the cap the call is taken from. */
  caller: string;
  accepts(value: Value): boolean;
}

/** `held` means that the provider refuses calls, or that the minute's cap or the caller's share of it is spent. */
export type Attempt<Value> =
  { is: 'found'; value: Value } | { is: 'unknown' } | { is: 'failed' } | { is: 'held'; forMs: number };

/** Never rejects. */
export type Provider<Value> = (question: Question<Value>, timeoutMs: number) => Promise<Attempt<Value>>;

export interface Surroundings {
  now: () => number;
  log: (line: string) => void;
}

export const refusesCalls = ({ status }: RawReply): boolean => [401, 403, 429].includes(status);

const STATES = { found: 'answering', unknown: 'answering', failed: 'failing', held: 'refusing calls' };

export function createProvider<Value>(
  located: Located<Value>,
  callsPerMinute: number,
  { now, log }: Surroundings,
): Provider<Value> {
  const { source } = located;
  const gate = createGate(callsPerMinute, now);
  let lastState = STATES.found;

  async function ask({ key, accepts }: Question<Value>, timeoutMs: number): Promise<Attempt<Value>> {
    const reply = await download(addressOf(located, key), timeoutMs);
    const unknown = source.saysUnknown?.(reply, key);
    if (!unknown && refusesCalls(reply)) return { is: 'held', forMs: gate.refused(reply.retryAfter) };
    gate.answered();
    if (unknown) return { is: 'unknown' };
    if (reply.status !== 200) return { is: 'failed' };
    const value = source.read(reply.body, key);
    if (value === null) return { is: 'unknown' };
    return accepts(value) ? { is: 'found', value } : { is: 'failed' };
  }

  return async (question, timeoutMs) => {
    const forMs = gate.admit(question.caller);
    if (forMs > 0) return { is: 'held', forMs };
    // The error is dropped on purpose: its text can carry the symbol.
    const attempt = await ask(question, timeoutMs).catch(() => ({ is: 'failed' }) as const);
    const state = STATES[attempt.is];
    if (state !== lastState) log(`${source.name} is ${state}.`);
    lastState = state;
    return attempt;
  };
}
