import { useSyncExternalStore } from 'react';
import { create } from 'zustand';

import { marketAddress } from '@/device/marketAddress';
import { isConnected, watchConnection } from '@/device/network';
import type { Barrier } from '@/logic/lookupFailure';
import { createHttpMarket } from '@/market/httpMarket';
import { createLookups, type Lookups } from '@/market/lookups';
import { createMarketCache } from '@/storage/marketCache';

import { deviceStore } from './deviceStore';
import { useStoredSettings } from './settings';

interface SentRequest {
  url: string;
  at: string;
}

/** The requests made since launch, newest first. Never stored. */
export const useSentRequests = create<{ sent: SentRequest[] }>(() => ({ sent: [] }));

const noteRequest = (url: string) =>
  useSentRequests.setState(({ sent }) => ({ sent: [{ url, at: new Date().toISOString() }, ...sent] }));

const backendAddress = marketAddress();

function barrier(): Barrier | null {
  if (backendAddress === null) return 'noBackend';
  if (useStoredSettings.getState().stayOffline) return 'stayOffline';
  return isConnected() ? null : 'offline';
}

export const lookups: Lookups = createLookups({
  market: createHttpMarket(backendAddress ?? '', noteRequest),
  cache: createMarketCache(deviceStore),
  barrier,
  now: () => new Date(),
});

/** Comes first when everything is erased, so that no reply under way is stored afterwards. */
export function forgetLookups(): void {
  lookups.cancelAll();
  useSentRequests.setState({ sent: [] });
}

function watchBarrier(onChange: () => void) {
  const stops = [watchConnection(onChange), useStoredSettings.subscribe(onChange)];
  return () => stops.forEach((stop) => stop());
}

/** Why no request may leave now, or null when one may. */
export const useBarrier = (): Barrier | null => useSyncExternalStore(watchBarrier, barrier);
