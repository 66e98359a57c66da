import AsyncStorage from '@react-native-async-storage/async-storage';
import NetInfo from '@react-native-community/netinfo';
import { screen } from 'expo-router/testing-library';
import { useEffect } from 'react';
import { Appearance, Text } from 'react-native';

import { isConnected } from '@/device/network';
import { recordOf, roll } from '@/logic/records/testing/samples';
import { useStoredSettings } from '@/state/settings';
import { rowDetail } from '@/wording/history';

import { launchApp, press, type } from '../../../jest/app';
import { storeRecords } from '../../../jest/phone';

let mockBanner = () => null;
jest.mock('@/state/ads', () => ({ banner: (props) => mockBanner(props) }));
jest.mock('@/wording/history', () => {
  const wording = jest.requireActual('@/wording/history');
  return { ...wording, rowDetail: jest.fn(wording.rowDetail) };
});

/** React logs each error that a boundary catches. */
const expectingErrors = () => jest.spyOn(console, 'error').mockImplementation(() => {});
afterEach(() => console.error.mockRestore?.());

test('turns netinfo’s probe off before listening', () => {
  isConnected();
  expect(NetInfo.configure.mock.calls[0][0].reachabilityShouldRun()).toBe(false);
  expect(NetInfo.configure.mock.invocationCallOrder[0]).toBeLessThan(
    NetInfo.addEventListener.mock.invocationCallOrder[0],
  );
});

test('the first launch opens on the calculators and stores nothing', async () => {
  const app = await launchApp('/');
  expect(app.getPathname()).toBe('/strategies');
  expect(await AsyncStorage.getAllKeys()).toEqual([]);
});

test('the stored theme reaches the system', async () => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');
  await AsyncStorage.setItem('settings', '{"theme":"dark"}');
  await launchApp('/settings');
  expect(setColorScheme.mock.calls).toEqual([['dark']]);
});

test('stays offline when the settings cannot be read', async () => {
  const broken = new Error('database is locked');
  AsyncStorage.getItem.mockRejectedValueOnce(broken).mockRejectedValueOnce(broken);
  await launchApp('/');
  expect(useStoredSettings.getState().stayOffline).toBe(true);
});

test('a banner shows until ads are removed', async () => {
  mockBanner = () => <Text>Stand-in banner</Text>;
  await launchApp('/roll');
  expect(screen.getByText('Stand-in banner')).toBeTruthy();
  await press('action-settings');
  await press('action-removeAds');
  await press('action-back');
  expect(screen.queryByText('Stand-in banner')).toBeNull();
});

function Throwing() {
  throw new Error('The ad provider crashed.');
}

function Unfilled({ onFailure }) {
  useEffect(onFailure, [onFailure]);
  return <Text>Stand-in banner</Text>;
}

test.each([
  ['throws', Throwing],
  ['has no ad', Unfilled],
])('a banner that %s disturbs nothing', async (_, banner) => {
  expectingErrors();
  mockBanner = banner;
  await launchApp('/roll');
  await type('buyback', '1');
  await type('newPremium', '3');
  expect(screen.getByTestId('result-netCredit')).toHaveTextContent(/200\.00/);
  expect(screen.getByTestId('ad-slot')).toBeEmptyElement();
  expect(screen.queryByTestId('toast')).toBeNull();
});

test('the error screen shows no inputs, and recovers', async () => {
  expectingErrors();
  mockBanner = () => null;
  await storeRecords([recordOf(roll(), 1)]);
  rowDetail.mockImplementation(() => {
    throw new Error('Cannot show 123456.78');
  });
  await launchApp('/history');
  expect(screen.getByText('Something went wrong')).toBeTruthy();
  expect(screen.queryByText(/123456/)).toBeNull();

  rowDetail.mockImplementation(() => '');
  await press('action-retry');
  await press('tab-history');
  expect(screen.getByText('Trade 1')).toBeTruthy();
});
