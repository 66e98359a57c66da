import type { Attempt, Provider, Question } from './provider';

/** With the sources switched off, nothing changes before a restart. */
const SWITCHED_OFF_MS = 60 * 60_000;

/**
 * The first provider with a value wins. Each gets an equal share of the time, so one that hangs starves no other.
 * A symbol is unknown only when all say so: Cboe's "no such symbol" is also how its file store refuses a caller.
 */
export async function askInTurn<Value>(
  providers: readonly Provider<Value>[],
  question: Question<Value>,
  timeoutMs: number,
): Promise<Attempt<Value>> {
  const waits: number[] = providers.length === 0 ? [SWITCHED_OFF_MS] : [];
  let failed = false;
  for (const provider of providers) {
    const attempt = await provider(question, timeoutMs / providers.length);
    if (attempt.is === 'found') return attempt;
    if (attempt.is === 'held') waits.push(attempt.forMs);
    failed ||= attempt.is === 'failed';
  }
  if (failed) return { is: 'failed' };
  return waits.length > 0 ? { is: 'held', forMs: Math.min(...waits) } : { is: 'unknown' };
}
