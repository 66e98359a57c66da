import { useIsFocused } from 'expo-router';
import { useEffect, useRef, useState } from 'react';
import { AppState } from 'react-native';

import type { CalendarDate } from '@/logic/dates/calendarDate';
import type { LookupFailure } from '@/logic/lookupFailure';
import type { Cached } from '@/market/lookups';
import { lookups, useBarrier } from '@/state/market';
import type { Rate, RateName } from '@contract/replies';

const FIRST_RETRY_MS = 4000;
const LONGEST_RETRY_MS = 60_000;

const mayPass = (failure: LookupFailure | null) => failure === 'unreachable' || failure === 'sourceDown';

/** Calls `refresh` now, when the app comes back, and ever more slowly for as long as it fails. */
function keepAsking(refresh: () => Promise<LookupFailure | null>) {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let stopped = false;
  async function ask(wait = FIRST_RETRY_MS) {
    const failure = await refresh();
    clearTimeout(timer);
    if (stopped || !mayPass(failure) || AppState.currentState === 'background') return;
    timer = setTimeout(() => void ask(Math.min(2 * wait, LONGEST_RETRY_MS)), wait);
  }
  const resumed = AppState.addEventListener('change', (state) => state === 'active' && void ask());
  void ask();
  return {
    again: () => void ask(),
    stop() {
      stopped = true;
      clearTimeout(timer);
      resumed.remove();
    },
  };
}

export interface RateLookup {
  /** Null while a lookup is under way, and after one that worked. */
  failure: LookupFailure | null;
  retry: (() => void) | null;
}

/** The cached rate at once, and a fresh one behind it. Each has its own slot, so a late reply disturbs no other. */
export function useLatestRates(name: RateName, today: CalendarDate) {
  const [rates, setRates] = useState<Partial<Record<RateName, Cached<Rate>>>>({});
  const [failures, setFailures] = useState<Partial<Record<RateName, LookupFailure | null>>>({});
  const asking = useRef<ReturnType<typeof keepAsking>>(null);
  const focused = useIsFocused();
  const barrier = useBarrier();

  // A new day, or a barrier that comes or goes, is a reason to ask again.
  useEffect(() => {
    if (!focused) return;
    const show = (rate: Cached<Rate> | null) =>
      setRates((shown) => ({ ...shown, [name]: rate ?? undefined }));
    asking.current = keepAsking(async () => {
      show(await lookups.cachedRate(name));
      const reply = await lookups.rate(name);
      const failure = 'failure' in reply ? reply.failure : null;
      if ('value' in reply) show(reply.value);
      setFailures((known) => ({ ...known, [name]: failure }));
      return failure;
    });
    return asking.current.stop;
  }, [name, focused, barrier, today]);

  const failure = failures[name] ?? null;
  function retry() {
    setFailures((known) => ({ ...known, [name]: null }));
    asking.current?.again();
  }
  const lookup: RateLookup = { failure, retry: mayPass(failure) ? retry : null };
  return { rates, lookup };
}
