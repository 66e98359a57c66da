import type { Barrier, LookupFailure } from '@/logic/lookupFailure';
import type { Plausible } from '@contract/plausible';

import { SourceDownError, UnknownSymbolError } from './marketData';

export type Cached<T> = T & { fetchedAt: string };

/** Only `live` is a success. `cached` is a failure with an earlier figure to fall back on. */
export type Lookup<T> =
  | { status: 'live'; value: Cached<T> }
  | { status: 'cached'; value: Cached<T>; failure: LookupFailure }
  | { status: 'unavailable'; failure: LookupFailure }
  | { status: 'unknown' };

/** What differs between quotes and rates. Any call may reject. */
interface Kind<Key, T> {
  request(key: Key): Promise<T>;
  read(key: Key): Promise<Cached<T> | null>;
  write(value: Cached<T>): Promise<void>;
  dateOf(value: T): string;
  plausible: Plausible<T>;
}

export interface Surroundings {
  barrier: () => Barrier | null;
  now: () => Date;
}

export const CANCELLED = { status: 'unavailable', failure: 'cancelled' } as const;

/** One kind of figure: from the network, else from the cache. No call rejects. */
export function createFeed<Key, T>(kind: Kind<Key, T>, { barrier, now }: Surroundings) {
  // One request per key at a time, so that replies cannot overtake each other.
  let underWay = new Map<Key, Promise<Lookup<T>>>();

  async function cached(key: Key): Promise<Cached<T> | null> {
    const value = await kind.read(key).catch(() => null);
    return value && kind.plausible(value, now().getTime()) ? value : null;
  }

  async function fallBack(key: Key, failure: LookupFailure): Promise<Lookup<T>> {
    const value = await cached(key);
    return value ? { status: 'cached', value, failure } : { status: 'unavailable', failure };
  }

  async function fromNetwork(key: Key): Promise<Lookup<T>> {
    try {
      const reply = await kind.request(key);
      const kept = await cached(key);
      const older = kept && kind.dateOf(reply) < kind.dateOf(kept);
      if (older || !kind.plausible(reply, now().getTime(), kept)) return fallBack(key, 'sourceDown');
      return { status: 'live', value: { ...reply, fetchedAt: now().toISOString() } };
    } catch (error) {
      if (error instanceof UnknownSymbolError) return { status: 'unknown' };
      return fallBack(key, error instanceof SourceDownError ? 'sourceDown' : (barrier() ?? 'unreachable'));
    }
  }

  async function fetchAndKeep(key: Key): Promise<Lookup<T>> {
    const startedAmong = underWay;
    const lookup = await fromNetwork(key);
    startedAmong.delete(key);
    if (startedAmong !== underWay) return CANCELLED;
    // A full disk costs the offline copy, not the figure on screen.
    if (lookup.status === 'live') await kind.write(lookup.value).catch(() => {});
    return startedAmong === underWay ? lookup : CANCELLED;
  }

  return {
    cached,
    fallBack,
    lookUp(key: Key): Promise<Lookup<T>> {
      const barred = barrier();
      if (barred) return fallBack(key, barred);
      const lookup = underWay.get(key) ?? fetchAndKeep(key);
      underWay.set(key, lookup);
      return lookup;
    },
    cancel() {
      underWay = new Map();
    },
  };
}
