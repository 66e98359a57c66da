import { fireEvent, screen } from 'expo-router/testing-library';

import { expectResults, fill, keypads, launchApp, press, settle, type } from '../../../jest/app';

test('a covered call, from the picker to its results and chart, with no backend', async () => {
  await launchApp('/');
  await press('action-covered-call');
  await type('ticker', 'spy');
  await press('choice-ticker-SPY');
  expectResults({ quoteStatus: /nter the price by hand/ });

  await fill({ underlyingPrice: 100, 'shortCall.strike': 105, 'shortCall.premium': 2, dte: 30 });
  expectResults({ periodReturn: '2.00%', annualized: '24.33%', breakevens: '$98.00' });
  expect(screen.getByTestId('chart-payoff')).toHaveAccessibleName(/\$98\.00/);
});

test('amounts get the decimal keypad, whose comma works too, and counts the one with digits alone', async () => {
  await launchApp('/strategies/naked-put');
  const amounts = ['underlyingPrice', 'shortPut.strike', 'shortPut.premium', 'margin', 'fees'];
  expect(keypads(...amounts)).toEqual(amounts.map(() => 'decimal'));
  expect(keypads('dte', 'contracts')).toEqual(['numeric', 'numeric']);

  await fill({ 'shortPut.strike': 50, 'shortPut.premium': '1,5' });
  fireEvent(screen.getByTestId('input-shortPut.premium'), 'blur');
  await settle();
  expect(screen.getByTestId('input-shortPut.premium')).toHaveDisplayValue('1.50');
  expectResults({ breakevens: '$48.50' });
});
