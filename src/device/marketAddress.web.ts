import { DEFAULT_BACKEND_PORT } from '@contract/port';

/** The empty string is the page's own origin. */
export function marketAddress(): string | null {
  if (process.env.EXPO_PUBLIC_MARKET_URL) return process.env.EXPO_PUBLIC_MARKET_URL;
  return __DEV__ ? `http://${window.location.hostname}:${DEFAULT_BACKEND_PORT}` : '';
}
