import { LRUCache } from 'lru-cache';

import { type Answer, failureAnswer } from './answer';
import type { Outcome } from './upstream/askInTurn';

const MOST_VALUES = 5000;
const MOST_UNKNOWNS = 1000;
const UNKNOWN_MS = 10 * 60_000;
/** How long an answer given during an outage stands before the providers are tried again. */
const OUTAGE_MS = 30_000;

export interface AnswerCache {
  /** Only what can be sent without asking a source. */
  fresh(key: string): Answer | undefined;
  /** Never rejects. */
  get(key: string): Promise<Answer>;
}

export function createAnswerCache(
  load: (key: string) => Promise<Outcome<unknown>>,
  freshMs: number,
  now: () => number,
): AnswerCache {
  // Apart, so that a flood of made-up symbols cannot push out the last good prices.
  const values = new LRUCache<string, Answer>({ max: MOST_VALUES });
  const unknowns = new LRUCache<string, Answer>({ max: MOST_UNKNOWNS });
  const underWay = new Map<string, Promise<Answer>>();

  function keep(cache: LRUCache<string, Answer>, key: string, answer: Answer): Answer {
    (cache === values ? unknowns : values).delete(key);
    cache.set(key, answer);
    return answer;
  }

  function settle(key: string, outcome: Outcome<unknown>): Answer {
    if ('value' in outcome) {
      return keep(values, key, {
        status: 200,
        json: JSON.stringify(outcome.value),
        freshUntil: now() + freshMs,
      });
    }
    const { failure, certain } = outcome;
    const freshUntil = now() + (certain ? UNKNOWN_MS : OUTAGE_MS);
    const lastGood = values.get(key);
    if (lastGood && !certain) return keep(values, key, { ...lastGood, freshUntil });
    if (failure === 'unknown_symbol') return keep(unknowns, key, failureAnswer(failure, freshUntil));
    return failureAnswer(failure);
  }

  function fresh(key: string): Answer | undefined {
    const kept = values.get(key) ?? unknowns.get(key);
    return kept && now() < kept.freshUntil ? kept : undefined;
  }

  function refresh(key: string): Promise<Answer> {
    const answer = load(key)
      .then((outcome) => settle(key, outcome))
      .finally(() => underWay.delete(key));
    underWay.set(key, answer);
    return answer;
  }

  return { fresh, get: async (key) => fresh(key) ?? underWay.get(key) ?? refresh(key) };
}
