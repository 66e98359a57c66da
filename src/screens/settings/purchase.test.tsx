import { screen } from 'expo-router/testing-library';

import { launchApp, press } from '../../../jest/app';

const mockBuy = jest.fn();
jest.mock('@/purchases/localPurchases', () => ({
  createLocalPurchases: () => ({ charges: true, isAdsRemoved: async () => false, buy: () => mockBuy() }),
}));

test('a purchase that is cancelled or fails says so, and can be tried again', async () => {
  mockBuy
    .mockResolvedValueOnce(false)
    .mockRejectedValueOnce(new Error('Billing is unavailable.'))
    .mockResolvedValueOnce(true);
  await launchApp('/settings');
  expect(screen.queryByText(/nothing is charged/)).toBeNull();
  for (const outcome of [/cancelled/, /failed/, /Ads removed/]) {
    await press('action-removeAds');
    expect(screen.getByTestId('toast')).toHaveTextContent(outcome);
  }
  expect(screen.queryByTestId('action-removeAds')).toBeNull();
});
