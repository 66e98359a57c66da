import { useSyncExternalStore } from 'react';
import { create } from 'zustand';

import { marketAddress } from '@/device/marketAddress';
import { isConnected, watchConnection } from '@/device/network';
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

const mayConnect = () =>
  backendAddress !== null && !useStoredSettings.getState().stayOffline && isConnected();

export const lookups: Lookups = createLookups({
  market: createHttpMarket(backendAddress ?? '', noteRequest),
  cache: createMarketCache(deviceStore),
  mayConnect,
  now: () => new Date(),
});

function watchMayConnect(onChange: () => void) {
  const stops = [watchConnection(onChange), useStoredSettings.subscribe(onChange)];
  return () => stops.forEach((stop) => stop());
}

/** False when offline, with "Stay offline", or in a build that has no backend. */
export const useMayConnect = (): boolean => useSyncExternalStore(watchMayConnect, mayConnect);
