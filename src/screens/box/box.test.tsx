import AsyncStorage from '@react-native-async-storage/async-storage';
import { setStringAsync } from 'expo-clipboard';
import { screen } from 'expo-router/testing-library';

import { expectResults, fill, keypads, launchApp, press, type } from '../../../jest/app';

test('a box is compared with the SOFR kept on the phone, and its order goes to the clipboard', async () => {
  const kept = {
    name: 'SOFR',
    ratePct: 4.31,
    effectiveDate: '2025-03-13',
    fetchedAt: '2025-03-14T12:00:00Z',
  };
  await AsyncStorage.setItem('rate:SOFR', JSON.stringify(kept));
  await launchApp('/box');
  await fill({ lowK: 4000, highK: 5000, dte: 365, premium: 95000 });
  expectResults({ rate: '5.2632%', spreadBps: '+79.7 bp', refDate: 'SOFR as of 13 Mar 2025 (stale)' });

  await press('action-copyOrder');
  expect(setStringAsync).toHaveBeenCalledWith(expect.stringMatching(/^Sell 1 SPX box.*950\.00$/s));
  setStringAsync.mockRejectedValueOnce(new Error('The clipboard is unavailable.'));
  await press('action-copyOrder');
  expect(screen.getByTestId('toast')).toHaveTextContent(/could not be copied/);
});

test('a negative rate can be entered on a keypad that has no minus', async () => {
  await launchApp('/box');
  await press('choice-index-DAX');
  await press('choice-mode-debit');
  await fill({ lowK: 20000, highK: 21000, dte: 365, premium: 5025 });
  expect(screen.queryByTestId('result-spreadBps')).toBeNull();

  expect(keypads('manualRefRate')).toEqual(['decimal']);
  await type('manualRefRate', '0.549');
  await press('action-manualRefRate.sign');
  expectResults({ rate: '−0.4975%', refEffective: '−0.5551%', spreadBps: '+5.8 bp' });
});
