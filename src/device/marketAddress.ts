import Constants from 'expo-constants';

import { DEFAULT_BACKEND_PORT } from '@contract/port';

/** Null in a release build that was given no backend. */
export function marketAddress(): string | null {
  if (process.env.EXPO_PUBLIC_MARKET_URL) return process.env.EXPO_PUBLIC_MARKET_URL;

  // In development the backend runs on the computer that served this bundle.
  const host = Constants.expoConfig?.hostUri?.replace(/:\d+$/, '');
  return __DEV__ && host ? `http://${host}:${DEFAULT_BACKEND_PORT}` : null;
}
