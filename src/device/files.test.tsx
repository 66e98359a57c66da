import { Directory, Paths } from 'expo-file-system';

import { offerFile, receiveShare, usersFile } from '../../jest/phone';
import { captureImage } from './capture';
import { chooseDocument, shareFileAt, sweepSharedFiles } from './files';

jest.useFakeTimers();

test('shares a capture’s bytes under the given name, and leaves no copy behind', async () => {
  const received = receiveShare();
  await shareFileAt(await captureImage({}), 'trade.png', 'image/png');
  expect([received.file.name, received.mimeType, received.text]).toEqual([
    'trade.png',
    'image/png',
    'pixels',
  ]);
  jest.runAllTimers();
  expect(received.file.exists).toBe(false);
});

test('a picked file is read, no copy of it stays, and the user’s own is untouched', async () => {
  const copy = offerFile('trades.csv', 'Date,Amount\n€');
  const picked = await chooseDocument();
  expect([picked.name, picked.size, await picked.text()]).toEqual(['trades.csv', 15, 'Date,Amount\n€']);
  picked.release();
  expect([copy.exists, usersFile().exists]).toEqual([false, true]);
});

test('backing out of the picker is no failure', async () => {
  expect(await chooseDocument()).toBeNull();
});

test('a launch deletes what an earlier one left, unless another app may still be reading it', () => {
  const [old, recent] = [60, 1].map(
    (minutes) => new Directory(Paths.cache, 'shared', String(Date.now() - minutes * 60_000)),
  );
  [old, recent].forEach((folder) => folder.create({ intermediates: true }));
  sweepSharedFiles();
  expect([old.exists, recent.exists]).toEqual([false, true]);
});
