import type { Failure } from '@contract/failures';

import type { Provider } from './provider';

/** `certain` means that every provider answered, and none has the symbol. */
export type Outcome<Value> = { value: Value } | { failure: Failure; certain: boolean };

/** The first provider with a value wins. Each gets an equal share of the time, so one that hangs starves no other. */
export async function askInTurn<Value>(
  providers: readonly Provider<Value>[],
  key: string,
  timeoutMs: number,
): Promise<Outcome<Value>> {
  const misses = new Set<'unknown' | 'failed' | 'held'>();
  for (const provider of providers) {
    const attempt = await provider(key, timeoutMs / providers.length);
    if (typeof attempt === 'object') return attempt;
    misses.add(attempt);
  }
  if (misses.has('unknown')) return { failure: 'unknown_symbol', certain: misses.size === 1 };
  return { failure: misses.has('failed') ? 'source_failed' : 'source_unavailable', certain: false };
}
