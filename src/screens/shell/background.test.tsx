import { screen } from 'expo-router/testing-library';

import { openUntil, saved } from '@/logic/myWheels/testing/portfolio';
import { workedWheel } from '@/logic/testing/campaigns';

import { fill, launchApp, press, returnFromBackground } from '../../../jest/app';
import { storeRecords } from '../../../jest/phone';

test('an option that expired while the app was in the background asks for its outcome at once', async () => {
  await storeRecords([saved(workedWheel(openUntil('2026-07-02'), { ticker: 'KO' }))]);
  await launchApp('/strategies/wheels');
  await returnFromBackground(new Date(2026, 6, 2, 23, 50));
  expect(screen.queryByTestId('action-assigned')).toBeNull();
  await returnFromBackground(new Date(2026, 6, 3, 0, 10));
  expect(screen.getByTestId('action-assigned')).toBeTruthy();
});

test('a box left in the background for a week keeps its strikes and counts its days again', async () => {
  await launchApp('/box');
  await returnFromBackground(new Date(2027, 0, 6, 12));
  await fill({ lowK: 5000, highK: 6000 });
  await press('action-pickExpiry');
  await press('action-expiry.2027-02-19');
  expect(screen.getByTestId('input-dte')).toHaveDisplayValue('44');
  await returnFromBackground(new Date(2027, 0, 13, 12));
  expect(screen.getByTestId('input-dte')).toHaveDisplayValue('37');
  expect(screen.getByTestId('input-lowK')).toHaveDisplayValue('5000');
});
