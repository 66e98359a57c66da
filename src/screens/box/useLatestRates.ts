import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';
import { AppState } from 'react-native';

import type { Cached } from '@/market/lookups';
import { lookups, useMayConnect } from '@/state/market';
import type { Rate, RateName } from '@contract/replies';

/** The cached rate at once, and a fresh one behind it. Each has its own slot, so a late reply disturbs no other. */
export function useLatestRates(name: RateName) {
  const [rates, setRates] = useState<Partial<Record<RateName, Cached<Rate>>>>({});
  const mayConnect = useMayConnect();

  useFocusEffect(
    useCallback(() => {
      const show = (rate: Cached<Rate> | null) =>
        setRates((shown) => ({ ...shown, [name]: rate ?? undefined }));
      async function refresh() {
        show(await lookups.cachedRate(name));
        const reply = mayConnect ? await lookups.rate(name) : null;
        if (reply && 'value' in reply) show(reply.value);
      }
      void refresh();
      const resumed = AppState.addEventListener('change', (state) => state === 'active' && void refresh());
      return () => resumed.remove();
    }, [name, mayConnect]),
  );

  return rates;
}
