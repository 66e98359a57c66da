import { expect, test } from 'vitest';

import { appForSuite, expectAbsent, expectPhrase, expectResults, expectValues } from './support/suite';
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
  await expectValues(screen, { 'cycles.0.premium': '0.80' });
});

test('a 53rd cycle', async () => {
  const screen = await openWheel();
  await screen.fill({ costBasis: 60 });
  for (let cycle = 1; cycle <= 53; cycle += 1) {
    if (cycle === 53) await expectResults(screen, { breakevens: '$8.00' });
    await screen.press('addCycle');
    await screen.page.keyboard.type('1');
  }
  await expectFault(screen, 52, 'up to 52 cycles');
  await expectValues(screen, { 'cycles.52.premium': '1' });

  await screen.press('cycles.0.details');
  await closeSheet(screen, 'deleteEntry');
  await expectResults(screen, { breakevens: '$8.00' });
  await expectAbsent(screen, 'input-cycles.52.premium');
});
