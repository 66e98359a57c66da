import { expect, test } from 'vitest';

import { inLocalStorage } from './support/stored';
import { appForSuite, expectPhrase, expectResults, expectValues } from './support/suite';
import { enterSimpleWheel } from './support/trades';
import { assignedPut, closeSheet, fillEntry, step } from './support/wheel';

const app = appForSuite();
const openWheel = () => app.open('/strategies/wheel');

/** The only message on the screen is on this entry, and there is no result. */
async function expectFault(screen, index, phrase) {
  const messages = screen.page.getByTestId(/^error-/);
  await expect.poll(() => messages.allInnerTexts()).toEqual([expect.stringContaining(phrase)]);
  expect(await messages.getAttribute('data-testid')).toContain(`error-cycles.${index}.`);
  await expectResults(screen, { breakevens: '—' });
}

test('more contracts closed than open', async () => {
  const screen = await openWheel();
  await step(screen, 'sellPut', 0, { strike: 50, premium: 1, contracts: 2 });
  await screen.press('cycles.0.assigned');
  await fillEntry(screen, 0, { outcomeContracts: 3 });
  await expectFault(screen, 0, '3 contracts, more than the 2 open');
  await closeSheet(screen);
  await expectFault(screen, 0, '3 contracts, more than the 2 open');

  await screen.press('cycles.0.details');
  await expectValues(screen, { 'cycles.0.outcomeContracts': '3' });
  await fillEntry(screen, 0, { outcomeContracts: 2 });
  await expectResults(screen, { shares: '200', breakevens: '$49.00' });
});

test('more shares called away than held', async () => {
  const screen = await openWheel();
  await assignedPut(screen, { strike: 50, premium: 1 });
  await step(screen, 'sellCall', 1, { strike: 52, premium: '0.80', contracts: 2 });
  await expectPhrase(screen, 'result-cycles.1.need', 'not enough shares');
  await step(screen, 'cycles.1.assigned', 1);
  await expectFault(screen, 1, '200 shares, more than the 100 held');

  await step(screen, 'cycles.1.details', 1, { contracts: 1 });
  await expectResults(screen, { netProfit: '$380.00' });
});

test('dates out of order', async () => {
  const screen = await openWheel();
  await assignedPut(screen, { strike: 50, premium: 1, date: '2026-03-02' });
  await step(screen, 'sellCall', 1, { strike: 52, premium: '0.80', date: '2026-02-02' });
  await expectFault(screen, 1, 'before 2 Mar 2026');

  await screen.press('cycles.1.details');
  await expectValues(screen, { 'cycles.1.date': '2026-02-02' });
  await screen.choose('cycles.1.date', '2026-03-02');
  await expectResults(screen, { breakevens: '$48.20' });
});

test('text that is no number stays in its row, through a restart too', async () => {
  const screen = await openWheel();
  await enterSimpleWheel(screen);
  await fillEntry(screen, 1, { premium: 'o.8' });
  await expectFault(screen, 1, 'not a number');
  await screen.go('/strategies/wheel');
  await expectFault(screen, 1, 'not a number');
  await expectValues(screen, { 'cycles.0.premium': '1.20', 'cycles.1.premium': 'o.8' });

  await fillEntry(screen, 1, { premium: '0.8' });
  await expectResults(screen, { breakevens: '$47.00' });
});

test('deleting the put marks the call that sold its shares', async () => {
  const screen = await openWheel();
  await assignedPut(screen, { strike: 50, premium: 1 });
  await step(screen, 'sellCall', 1, { strike: 52, premium: '0.80' });
  await step(screen, 'cycles.1.assigned', 1);
  await screen.press('cycles.0.details');
  await closeSheet(screen, 'deleteEntry');
  await expectFault(screen, 0, 'No shares are held');
  await expectResults(screen, { 'cycles.0.cash': '+$80.00' });
});

test('a put set to Open again has its expiry, and a roll keeps one date', async () => {
  const screen = await openWheel();
  await step(screen, 'sellPut', 0, { strike: 50, premium: 1, date: '2020-11-02', closeDate: '2020-12-18' });
  await step(screen, 'cycles.0.boughtBack', 0, { buyback: 1, closeDate: '2020-11-04' });
  await screen.press('cycles.0.details');
  await screen.choose('cycles.0.outcome', 'open');
  await expectValues(screen, { 'cycles.0.closeDate': '2020-12-18' });
  await closeSheet(screen);
  await expectResults(screen, { annualized: '15.87%' });

  await step(screen, 'buyShares', 1, { price: 45, shares: 1, date: '2020-11-20' });
  await screen.press('cycles.0.roll');
  await fillEntry(screen, 2, { strike: 48, premium: 2 });
  await fillEntry(screen, 0, { buyback: '1.50', closeDate: '2020-11-01' });
  await expectFault(screen, 0, 'before 2 Nov 2020');
  await fillEntry(screen, 0, { closeDate: '2020-11-17' });
  await expectResults(screen, { netCredit: '+$50.00' });
  await closeSheet(screen);
  await step(screen, 'cycles.0.details', 0, { closeDate: '2020-11-18' });
  await screen.press('cycles.2.details');
  await expectValues(screen, { 'cycles.2.date': '2020-11-18' });
  await expectResults(screen, { capital: '$5,000.00' });
});

test('default fees are the trade’s own, and a change of the wheel’s contracts can be undone', async () => {
  const screen = await app.open('/settings');
  await screen.fill({ defaultFees: '1.30' });
  await expect.poll(async () => JSON.stringify(await inLocalStorage(screen))).toContain('1.3');
  await screen.go('/strategies/wheel');
  await step(screen, 'sellPut', 0, { strike: 50, premium: 1 });
  await expectResults(screen, { netProfit: '$98.70' });

  await screen.fill({ contracts: 2 });
  await expectResults(screen, { netProfit: '$198.70' });
  await expectPhrase(screen, 'action-cycles.0.details', '2 × 50 put');
  await expectPhrase(screen, 'toast', '1 entry now has 2 contracts');
  await screen.press('undo');
  await expectResults(screen, { netProfit: '$98.70' });
});
