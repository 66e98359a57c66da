import AsyncStorage from '@react-native-async-storage/async-storage';
import { notificationAsync } from 'expo-haptics';
import { screen } from 'expo-router/testing-library';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import { box, recordOf, roll, sizing } from '@/logic/records/testing/samples';

import { launchApp, press, settle, type } from '../../../jest/app';
import { receiveShare, storedRecords, storeRecords } from '../../../jest/phone';
import { fillStorage, makeRoom } from '../../../jest/storage';

const RECORDS = [roll(), box(), sizing()].map((content, number) => recordOf(content, number));
const rowCount = () => screen.queryAllByTestId('history-row').length;

async function openHistory() {
  await storeRecords(RECORDS);
  await launchApp('/history');
}

async function deleteFirstRow() {
  await press('action-rowActions');
  await press('action-delete');
}

test('Save gives a haptic and a row; a full device gives neither, and keeps the inputs', async () => {
  await launchApp('/sizing');
  await type('capital', '100000');
  await type('riskPct', '20');
  await type('marginPerContract', '3000');

  AsyncStorage.setItem.mockRejectedValueOnce(new Error('database or disk is full'));
  await press('action-save');
  expect(screen.getByText(/Not saved/)).toBeTruthy();
  expect(notificationAsync).not.toHaveBeenCalled();

  notificationAsync.mockRejectedValueOnce(new Error('This phone cannot vibrate.'));
  await press('action-save');
  expect(notificationAsync).toHaveBeenCalledWith('success');
  await press('tab-history');
  expect(screen.getByText('Sizing $100,000, 20% risk')).toBeTruthy();
});

test('one Undo brings back several deletions, but none whose five seconds are over', async () => {
  await openHistory();
  await deleteFirstRow();
  await settle(5100);
  await deleteFirstRow();
  await deleteFirstRow();
  expect(await storedRecords()).toEqual([]);

  await press('action-undo');
  expect(await storedRecords()).toEqual(RECORDS.slice(0, 2));
  expect(rowCount()).toBe(2);
});

test('a failed Undo can be tried again', async () => {
  await openHistory();
  await deleteFirstRow();
  fillStorage();
  await press('action-undo');
  expect(screen.getByText(/Not brought back/)).toBeTruthy();
  makeRoom();
  await press('action-undo');
  expect(await storedRecords()).toEqual(RECORDS);
});

test('a history that cannot be read is not shown as empty', async () => {
  await storeRecords(RECORDS);
  await launchApp('/sizing');
  AsyncStorage.getAllKeys.mockRejectedValueOnce(new Error('database is locked'));
  await press('tab-history');
  expect(screen.getByText('History could not be read')).toBeTruthy();
  await press('action-retry');
  expect(rowCount()).toBe(3);
});

test('the CSV goes to the share sheet, and its file is deleted once no app can need it', async () => {
  await openHistory();
  await press('action-exportCsv');
  const received = receiveShare();
  await press('action-confirm');

  expect(received.mimeType).toBe('text/csv');
  expect(received.file.name).toMatch(/^options-history-\d{4}-\d\d-\d\d\.csv$/);
  expect(received.text).toMatch(/^\ufeffid,kind,.*\r\n(.*\r\n){3}$/);
  expect(received.file.exists).toBe(Platform.OS === 'android');
  await settle(15 * 60_000);
  expect(received.file.exists).toBe(false);
});

test('leaving the preview shares nothing, and a share that fails says so', async () => {
  await openHistory();
  await press('action-exportCsv');
  await press('action-back');
  expect(shareAsync).not.toHaveBeenCalled();

  await press('action-exportCsv');
  shareAsync.mockRejectedValueOnce(new Error('No activity found.'));
  await press('action-confirm');
  expect(screen.getByTestId('outcome')).toHaveTextContent(/could not be exported/);
});
