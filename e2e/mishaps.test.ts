import { expect, test } from 'vitest';

import { everyKind, recordOf, roll } from '../src/logic/records/testing/samples';
import { download, entriesOf, everythingStored, offerBackup, store } from './support/stored';
import { appForSuite, expectAbsent, expectPhrase, expectResults, expectValues } from './support/suite';
import { enterSimpleWheel } from './support/trades';

const app = appForSuite();

async function savedWheel() {
  const screen = await app.open('/strategies/wheel');
  await enterSimpleWheel(screen);
  await screen.press('save');
  await expectPhrase(screen, 'toast', 'Saved');
  return screen;
}

async function addCycle(screen, premium) {
  await screen.press('addCycle');
  await screen.page.keyboard.type(premium);
}

/** A backup from another phone, on which the saved wheel has since taken in 2.00 more. */
async function laterBackup(screen) {
  const other = await app.open('/settings');
  await store(other, await everythingStored(screen));
  await other.go('/strategies/wheel');
  await addCycle(other, '2');
  await other.press('save');
  await other.press('confirm');
  await expectPhrase(other, 'toast', 'Updated');
  await other.go('/settings/data');
  return (await download(other, 'backup')).text;
}

async function restore(screen, backup) {
  await screen.go('/settings/data');
  await offerBackup(screen, backup);
  await screen.press('confirm');
  await screen.byId('outcome').waitFor();
  await screen.go('/strategies/wheel');
}

test('a calculator that shows a record follows its restored version', async () => {
  const screen = await savedWheel();
  await restore(screen, await laterBackup(screen));
  await expectResults(screen, { breakevens: '$45.00' });
});

test('unsaved work does not silently overwrite a record that was restored meanwhile', async () => {
  const screen = await savedWheel();
  const backup = await laterBackup(screen);
  await addCycle(screen, '0.5');
  await restore(screen, backup);
  await expectResults(screen, { breakevens: '$46.50' });
  await screen.press('save');
  await screen.page.getByText('The saved record has changed').waitFor();
  await screen.press('confirm');
  await screen.tab('history');
  for (const breakeven of ['$45.00', '$46.50'])
    await screen.byId('history-row').filter({ hasText: breakeven }).waitFor();
});

test('a box that took the latest rate on one update is not taken for changed on the next', async () => {
  const screen = await app.open('/box');
  await store(screen, entriesOf([recordOf(everyKind().loan, 1)]));
  await screen.tab('history');
  await screen.byId('history-row').click();
  await screen.press('useLatestRate');
  for (const premium of ['95,100', '95,200']) {
    await screen.fill({ premium });
    await screen.press('save');
    await expectPhrase(screen, 'action-confirm', /^Update$/);
    await screen.press('confirm');
  }
});

test('two browser tabs share their drafts and "Stay offline"', async () => {
  const first = await app.open('/strategies/wheel');
  const second = await first.otherTab('/strategies/wheel');
  await enterSimpleWheel(first);
  await expectResults(second, { breakevens: '$47.00' });
  await second.fill({ costBasis: 60 });
  await expectResults(first, { breakevens: '$57.00' });

  await second.press('cycles.0.details');
  await first.fill({ costBasis: 70 });
  await expectAbsent(second, 'action-cancel');

  await first.go('/settings/data');
  await first.press('stayOffline');
  await second.fill({ ticker: 'SPY' });
  await expectPhrase(second, 'result-quoteStatus', 'needs a connection');

  await first.press('erase');
  await first.press('confirm');
  await expectValues(second, { costBasis: '', ticker: '' });
});

test('one wheel’s Undo is withdrawn when another is opened', async () => {
  const screen = await savedWheel();
  await addCycle(screen, '2');
  await screen.press('cycles.3.details');
  await screen.press('deleteEntry');
  await screen.byId('action-undo').waitFor();
  await screen.tab('history');
  await screen.byId('history-row').click();
  await screen.byId('action-save').waitFor();
  expect(await screen.byId('action-undo').count()).toBe(0);
});

test('Erase everything leaves the purchase', async () => {
  const screen = await app.open('/settings');
  await screen.press('removeAds');
  await screen.press('yourData');
  await screen.press('erase');
  await screen.press('confirm');
  await expectPhrase(screen, 'toast', 'erased');
  await screen.go('/settings');
  await screen.press('restorePurchase');
  await expectAbsent(screen, 'action-removeAds');
});

test('the browser’s Back leads from a reopened record to History', async () => {
  const screen = await app.open('/');
  await store(screen, entriesOf([recordOf(everyKind().wheel, 1), recordOf(roll(), 2)]));
  await screen.tab('history');
  for (const title of ['Trade 1', 'Trade 2']) {
    await screen.byId('history-row').filter({ hasText: title }).click();
    await screen.byId('action-save').waitFor();
    await screen.page.goBack();
    await screen.byId('history-count').waitFor();
  }
});
