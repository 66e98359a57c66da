import AsyncStorage from '@react-native-async-storage/async-storage';
import { Paths } from 'expo-file-system';
import { screen } from 'expo-router/testing-library';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import { box, detailedWheel, recordOf, roll } from '@/logic/records/testing/samples';

import { launchApp, press } from '../../../jest/app';
import { failToPick, offerFile, receiveShare, storedRecords, storeRecords } from '../../../jest/phone';
import { fillStorage, makeRoom } from '../../../jest/storage';

const RECORDS = [roll(), box(), detailedWheel()].map((content, number) => recordOf(content, number));

/** Makes a backup, then erases the phone. */
async function backUpAndErase() {
  await storeRecords(RECORDS);
  await launchApp('/settings/data');
  const received = receiveShare();
  await press('action-backup');
  expect(screen.getByText(/^Last made/)).toBeTruthy();
  await press('action-erase');
  await press('action-confirm');
  expect(await AsyncStorage.getAllKeys()).toEqual([]);
  expect(received.file.exists).toBe(false);
  return received.text;
}

test('a backup goes out by the share sheet and comes back by the picker', async () => {
  const copy = offerFile('attachment.bin', await backUpAndErase());
  await press('action-restore');
  expect(screen.getByTestId('result-new')).toHaveTextContent('3');
  expect(copy.exists).toBe(false);
  await press('action-confirm');
  expect(await storedRecords()).toEqual(RECORDS);
});

test('backing out of the picker or the preview changes nothing', async () => {
  const text = await backUpAndErase();
  await press('action-restore');
  expect(screen.queryByTestId('action-confirm')).toBeNull();

  offerFile('backup.json', text);
  await press('action-restore');
  await press('action-cancel');
  expect(screen.queryByTestId('outcome')).toBeNull();
  expect(await AsyncStorage.getAllKeys()).toEqual([]);
});

test('a picker that is denied the file says so', async () => {
  await launchApp('/settings/data');
  failToPick();
  await press('action-restore');
  expect(screen.getByTestId('outcome')).toHaveTextContent(/Nothing was changed/);
});

test('a backup that will not fit says so first, and once there is room a second try finishes it', async () => {
  const text = await backUpAndErase();
  const disk = jest.spyOn(Paths, 'availableDiskSpace', 'get').mockReturnValue(1000);
  fillStorage(1);
  offerFile('backup.json', text);
  await press('action-restore');
  expect(screen.getByTestId('result-noRoom')).toHaveTextContent(/will not fit.*about 1 KB is free/);
  await press('action-confirm');
  expect(screen.getByTestId('outcome')).toHaveTextContent(/stopped part-way/);

  disk.mockRestore();
  makeRoom();
  offerFile('backup.json', text);
  await press('action-restore');
  expect(screen.queryByTestId('result-noRoom')).toBeNull();
  expect(screen.getByTestId('result-unchanged')).toHaveTextContent(Platform.OS === 'ios' ? '1' : '0');
  await press('action-confirm');
  expect(await storedRecords()).toEqual(RECORDS);
});

test('a backup that could not be shared is not counted as made', async () => {
  await launchApp('/settings/data');
  shareAsync.mockRejectedValueOnce(new Error('No activity found.'));
  await press('action-backup');
  expect(screen.getByTestId('outcome')).toHaveTextContent(/could not be made/);
  expect(screen.getByText('None made yet')).toBeTruthy();
});
