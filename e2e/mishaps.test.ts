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
  await other.tab('history');
  await expectPhrase(other, 'history-row', '$45.00');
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

async function reopenRoll(screen, title) {
  await screen.tab('history');
  await screen.byId('history-row').filter({ hasText: title }).click();
  await screen.byId('input-buyback').waitFor();
}

/** Each saved roll, as its title and its new premium. */
const expectRolls = (screen, rolls) =>
  expect
    .poll(async () =>
      Object.values(await everythingStored(screen))
        .flatMap((text) => JSON.parse(text).record ?? [])
        .map(({ title, inputs }) => `${title}: ${inputs.newPremium}`)
        .sort(),
    )
    .toEqual(rolls);

test('unsaved work does not silently overwrite a record that has changed meanwhile', async () => {
  const screen = await app.open('/roll');
  await store(screen, entriesOf([recordOf(roll(), 1)]));
  await reopenRoll(screen, 'Trade 1');
  await screen.fill({ newPremium: 4 });
  await store(screen, entriesOf([recordOf(roll({ newPremium: 5 }), 1)]));
  await screen.press('save');
  await screen.page.getByText('The saved record has changed').waitFor();
  await screen.press('confirm');
  await expectRolls(screen, ['Roll $1.00 to $4.00, 30 days: 4', 'Trade 1: 5']);
});

test('Update goes to the record that it asked about, whatever another tab has opened since', async () => {
  const first = await app.open('/roll');
  await store(first, entriesOf([recordOf(roll(), 1), recordOf(roll({ newPremium: 7 }), 2)]));
  await reopenRoll(first, 'Trade 1');
  await first.fill({ newPremium: 4 });
  await first.press('save');
  const second = await first.otherTab('/roll');
  await reopenRoll(second, 'Trade 2');
  await expectValues(second, { newPremium: '7.00' });

  await first.press('confirm');
  await expectRolls(first, ['Trade 1: 4', 'Trade 2: 7']);
  await first.fill({ newPremium: 5 });
  await first.press('save');
  await first.press('confirm');
  await expectRolls(first, ['Trade 1: 5', 'Trade 2: 7']);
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
  await expectPhrase(second, 'result-quoteStatus', 'Stay offline is on');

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
  await screen.press('newWheel');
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
    await screen.byId('action-breakdown').waitFor();
    await screen.page.goBack();
    await screen.byId('history-count').waitFor();
  }
});
