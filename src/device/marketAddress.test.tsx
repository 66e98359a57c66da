import Constants from 'expo-constants';

import { DEFAULT_BACKEND_PORT } from '@contract/port';

import { marketAddress } from './marketAddress';

const SETTING = 'https://market.example.com';

function addressWith({ setting = '', dev, hostUri }) {
  process.env.EXPO_PUBLIC_MARKET_URL = setting;
  jest.replaceProperty(globalThis, '__DEV__', dev);
  jest.replaceProperty(Constants, 'expoConfig', { hostUri });
  return marketAddress();
}

afterEach(() => {
  jest.restoreAllMocks();
  delete process.env.EXPO_PUBLIC_MARKET_URL;
});

test.each([true, false])('the setting wins (development: %s)', (dev) => {
  expect(addressWith({ setting: SETTING, dev, hostUri: '127.0.0.1:8081' })).toBe(SETTING);
});

test.each([
  ['127.0.0.1:8081', '127.0.0.1'],
  ['[::1]:8081', '[::1]'],
  ['localhost', 'localhost'],
])('in development, a bundle from %s finds the backend on the same computer', (hostUri, host) => {
  expect(addressWith({ dev: true, hostUri })).toBe(`http://${host}:${DEFAULT_BACKEND_PORT}`);
});

test('without the setting, a release build has no backend, nor has a bundle that no computer served', () => {
  expect(addressWith({ dev: false, hostUri: '127.0.0.1:8081' })).toBeNull();
  expect(addressWith({ dev: true })).toBeNull();
});
