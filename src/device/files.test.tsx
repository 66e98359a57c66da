import { Directory, File, Paths } from 'expo-file-system';

import { receiveShare } from '../../jest/phone';
import { shareFileAt, sweepSharedFiles } from './files';

jest.useFakeTimers();

test.each([
  ['a file URL', (uri) => uri],
  ['a bare path', (uri) => uri.replace('file://', '')],
])('shares %s under the given name, and leaves no copy behind', async (_, spell) => {
  const capture = new File(Paths.cache, 'capture.png');
  capture.write('pixels');
  const received = receiveShare();
  await shareFileAt(spell(capture.uri), 'trade.png', 'image/png');
  expect([received.file.name, received.mimeType, received.text]).toEqual([
    'trade.png',
    'image/png',
    'pixels',
  ]);
  jest.runAllTimers();
  expect([capture.exists, received.file.exists]).toEqual([false, false]);
});

test('a launch deletes what an earlier one left, unless another app may still be reading it', () => {
  const [old, recent] = [60, 1].map(
    (minutes) => new Directory(Paths.cache, 'shared', String(Date.now() - minutes * 60_000)),
  );
  [old, recent].forEach((folder) => folder.create({ intermediates: true }));
  sweepSharedFiles();
  expect([old.exists, recent.exists]).toEqual([false, true]);
});
