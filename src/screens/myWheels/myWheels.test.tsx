import { notificationAsync } from 'expo-haptics';
import { screen } from 'expo-router/testing-library';
import { shareAsync } from 'expo-sharing';

import { openUntil, saved } from '@/logic/myWheels/testing/portfolio';
import { call, wheel, workedWheel } from '@/logic/testing/campaigns';

import { expectResults, launchApp, press } from '../../../jest/app';
import { receiveShare, storedRecords, storeRecords } from '../../../jest/phone';
import { fillStorage, makeRoom } from '../../../jest/storage';

const PAST = '2026-07-02';
const KO = saved(workedWheel(openUntil(PAST), { ticker: 'KO', underlyingPrice: 47 }));

async function openWheels(...records) {
  await storeRecords(records);
  await launchApp('/strategies');
  jest.setSystemTime(new Date(2026, 6, 6));
  await press('action-myWheels');
}

test('Export trades goes to the share sheet, and a failure is told', async () => {
  await openWheels(KO);
  shareAsync.mockRejectedValueOnce(new Error('No app takes this file.'));
  await press('action-exportTrades');
  expect(screen.getByTestId('outcome')).toHaveTextContent(/could not be exported/);

  const received = receiveShare();
  await press('action-exportTrades');
  expect(received.mimeType).toBe('text/csv');
  expect(received.file.name).toBe('options-trades-2026-07-06.csv');
  expect(received.text).toContain('KO,2026-03-20,put assigned,48,,2,48,0,-9600,200,46.2,\r\n');
  expect(screen.queryByTestId('outcome')).toBeNull();
});

test('an outcome that the device refuses is told; once stored, Undo brings back the wheel exactly', async () => {
  await openWheels(KO);
  fillStorage();
  await press('action-assigned');
  expect(screen.getByText(/Not saved/)).toBeTruthy();
  expect(notificationAsync).not.toHaveBeenCalled();

  makeRoom();
  await press('action-assigned');
  expectResults({ allTotal: '$992.20', monthIncome: '$200.00' });
  await press('action-undo');
  expect(await storedRecords()).toMatchObject([{ inputs: KO.inputs, outputs: KO.outputs }]);
  expectResults({ allTotal: '$592.20', monthIncome: '$0.00' });
});

test('a call assigned without shares changes nothing, and opens its wheel', async () => {
  const uncovered = saved(wheel([call(50, 1, openUntil(PAST))]));
  await openWheels(uncovered);
  await press('action-assigned');
  expect(screen).toHavePathname('/strategies/wheel');
  expect(await storedRecords()).toEqual([uncovered]);
});
