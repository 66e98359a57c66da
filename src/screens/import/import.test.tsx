import { screen } from 'expo-router/testing-library';

import { account } from '@/logic/import/testing/campaign';
import { fixture } from '@/logic/import/testing/importing';
import { LAYOUTS, rowsOf } from '@/logic/import/testing/layouts';

import { launchApp, press } from '../../../jest/app';
import { failToPick, offerFile, storedRecords, usersFile } from '../../../jest/phone';
import { fillStorage } from '../../../jest/storage';

test('a picked file is previewed, imported and undone, and no copy of it stays', async () => {
  await launchApp('/strategies/import');
  const copy = offerFile('attachment.bin', fixture('robinhood'));
  await press('action-chooseFile');
  expect(screen.getByTestId('import-row')).toHaveTextContent(/\$44\.40/);
  expect([copy.exists, usersFile().exists, await storedRecords()]).toEqual([false, true, []]);

  await press('action-confirm');
  expect(await storedRecords()).toMatchObject([
    { inputs: { ticker: 'ABC' }, outputs: { breakevens: [44.4] } },
  ]);
  await press('action-undo');
  expect(await storedRecords()).toEqual([]);
});

test('backing out, a picker that fails and a refused file change nothing', async () => {
  await launchApp('/strategies/import');
  await press('action-chooseFile');
  expect(screen.queryByTestId('outcome')).toBeNull();
  failToPick();
  await press('action-chooseFile');
  expect(screen.getByTestId('outcome')).toHaveTextContent(/could not be read/);

  const copy = offerFile('trades.xlsx', 'PK\x03\x04');
  await press('action-chooseFile');
  expect(screen.getByTestId('outcome')).toHaveTextContent(/This is a workbook/);
  expect([copy.exists, await storedRecords()]).toEqual([false, []]);
});

test('an unticked ticker is left out, and a write that fails part way leaves none', async () => {
  await launchApp('/strategies/import');
  offerFile('activity.csv', LAYOUTS.schwab(rowsOf(account(4, 3))));
  await press('action-chooseFile');
  await press('choice-import-QAAB');
  expect(screen.getByTestId('action-confirm')).toHaveTextContent('Import 3 tickers');

  fillStorage(1);
  await press('action-confirm');
  expect(screen.getByTestId('outcome')).toHaveTextContent(/your wheels are as they were/);
  expect(await storedRecords()).toEqual([]);
});
