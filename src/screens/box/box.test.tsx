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
  expect(screen.getByTestId('toast')).toHaveTextContent(/Not copied/);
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

test('a listed expiry gives the loan’s days, and a quote for another is taken into the order', async () => {
  await launchApp('/roll');
  jest.setSystemTime(new Date(2027, 0, 6, 12));
  await press('tab-box');
  for (const choice of ['index-SPX', 'mode-credit', 'premiumUnit-points']) await press(`choice-${choice}`);
  await fill({ lowK: 5000, highK: 6000, premium: 995.07, manualRefRate: 3.87 });
  await press('action-pickExpiry');
  await press('action-expiry.2027-02-19');
  expectResults({ loanDays: '46', allInRate: '3.9994%', spreadBps: '−0.2 bp' });

  await press('action-addQuote');
  await press('action-expiry.2031-12-19');
  await type('quotes.0.points', '815');
  await press('choice-quote-2031-12-19');
  expectResults({
    spreadBps: '+21.0 bp',
    order: 'Sell 1 SPX box, expiring 19 Dec 2031',
    limitPrice: '815.00',
  });
});
