import { useEffect, type ComponentType } from 'react';
import { create } from 'zustand';

import { keepForOffline } from '@/device/offline.web';

import type { Later, ScreenName } from './laterScreen';
import { NotDownloaded } from './NotDownloaded';

const FIRST_SCREEN = /^\/(strategies\/?)?$/;

const useDownload = create<{ later: Later | null; failed: boolean }>(() => ({ later: null, failed: false }));
let loading: Promise<Later | null> | null = null;

async function download(): Promise<Later | null> {
  useDownload.setState({ failed: false });
  try {
    // The app's only `import()`: Metro would put what two of them share into the first download.
    const later = await import('../laterScreens');
    await later.loadWork();
    useDownload.setState({ later });
    keepForOffline();
    return later;
  } catch {
    loading = null;
    useDownload.setState({ failed: true });
    addEventListener('online', loadLater, { once: true });
    return null;
  }
}

export const loadLater = (): Promise<Later | null> => (loading ??= download());

export const useLater = (): Later | null => useDownload(({ later }) => later);

export async function prepareScreens(): Promise<void> {
  if (!FIRST_SCREEN.test(location.pathname)) await loadLater();
}

export function laterScreen(name: ScreenName): ComponentType {
  return function LaterScreen() {
    const { later, failed } = useDownload();
    useEffect(() => void loadLater(), []);
    const Screen = later?.[name];
    return Screen ? <Screen /> : <NotDownloaded failed={failed} onRetry={loadLater} />;
  };
}
