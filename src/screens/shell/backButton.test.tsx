import { screen } from 'expo-router/testing-library';

import { backupText } from '@/logic/export/backup';
import { sixWheels } from '@/logic/myWheels/testing/portfolio';
import { FIRST_PREFERENCES } from '@/logic/preferences';
import { toStored } from '@/logic/records/stored';
import { recordOf, roll } from '@/logic/records/testing/samples';

import { expectResults, fill, launchApp, press, pressSystemBack } from '../../../jest/app';
import { offerFile, storedRecords, storeRecords } from '../../../jest/phone';

const RECORDS = sixWheels().slice(0, 2);
const BACKUP = backupText({
  createdAt: '2026-06-02T12:00:00.000Z',
  preferences: FIRST_PREFERENCES,
  records: [toStored(recordOf(roll(), 9))],
  drafts: [],
});

test.each([
  ['/box', [['help'], ['reset'], ['pickExpiry']]],
  ['/strategies/income', [['chooseWheel']]],
  ['/history', [['rowActions', 'rename'], ['clearHistory']]],
  ['/settings/data', [['erase'], ['restore']]],
])('on %s the back button closes each sheet and dialog, and confirms nothing', async (route, ways) => {
  await storeRecords(RECORDS);
  await launchApp(route);
  for (const actions of ways) {
    if (actions.includes('restore')) offerFile('backup.json', BACKUP);
    for (const action of actions) await press(`action-${action}`);
    await pressSystemBack();
    expect(screen.queryAllByTestId(/^action-(done|confirm)$/)).toEqual([]);
  }
  expect(screen).toHavePathname(route);
  expect(await storedRecords()).toEqual(RECORDS);
});

test('the back button keeps what was typed in a wheel’s sheet', async () => {
  await launchApp('/strategies/wheel');
  await press('action-sellPut');
  await fill({ 'cycles.0.strike': 50, 'cycles.0.premium': 1 });
  await pressSystemBack();
  expect(screen.queryByTestId('action-done')).toBeNull();
  expectResults({ netProfit: '$100.00' });
});
