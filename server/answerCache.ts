import { LRUCache } from 'lru-cache';

import { type Answer, failureAnswer } from './answer';
import type { Attempt } from './upstream/provider';

const MOST_VALUES = 5000;
const MOST_UNKNOWNS = 1000;
const UNKNOWN_MS = 10 * 60_000;
/** How long the last good value stands after a failure, before the providers are tried again. */
const OUTAGE_MS = 30_000;

export interface AnswerCache {
  /** Only what can be sent without asking a source. */
  fresh(key: string): Answer | undefined;
  /** Never rejects. */
  get(key: string, caller: string): Promise<Answer>;
}

export function createAnswerCache<Value>(
  load: (key: string, caller: string, kept: Value | undefined) => Promise<Attempt<Value>>,
  freshMs: number,
  now: () => number,
): AnswerCache {
  // Apart, so that a flood of made-up symbols cannot push out the last good prices.
  const values = new LRUCache<string, Answer & { value: Value }>({ max: MOST_VALUES });
  const unknowns = new LRUCache<string, Answer>({ max: MOST_UNKNOWNS });
  const underWay = new Map<string, Promise<Answer>>();

  function keepValue(key: string, value: Value, forMs: number): Answer {
    const answer = { status: 200, json: JSON.stringify(value), freshUntil: now() + forMs, value };
    unknowns.delete(key);
    values.set(key, answer);
    return answer;
  }

  function keepUnknown(key: string): Answer {
    const answer = failureAnswer('unknown_symbol', now() + UNKNOWN_MS);
    values.delete(key);
    unknowns.set(key, answer);
    return answer;
  }

  function settle(key: string, attempt: Attempt<Value>): Answer {
    const lastGood = values.get(key);
    switch (attempt.is) {
      case 'found':
        return keepValue(key, attempt.value, freshMs);
      case 'unknown':
        return keepUnknown(key);
      case 'failed':
        return lastGood ? keepValue(key, lastGood.value, OUTAGE_MS) : failureAnswer('source_failed');
      case 'held':
        // Not kept any longer, or a caller whose share is spent could hold an old price in place for all.
        return lastGood ?? { ...failureAnswer('source_unavailable'), retryAfterMs: attempt.forMs };
    }
  }

  function fresh(key: string): Answer | undefined {
    const kept = values.get(key) ?? unknowns.get(key);
    return kept && now() < kept.freshUntil ? kept : undefined;
  }

  function refresh(key: string, caller: string): Promise<Answer> {
    const answer = load(key, caller, values.get(key)?.value)
      .then((attempt) => settle(key, attempt))
      .finally(() => underWay.delete(key));
    underWay.set(key, answer);
    return answer;
  }

  return { fresh, get: async (key, caller) => fresh(key) ?? underWay.get(key) ?? refresh(key, caller) };
}
