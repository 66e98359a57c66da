import { expect, test } from 'vitest';

import { appForSuite, expectAbsent, expectPhrase, expectResults, expectValues } from './support/suite';
import { enterSimpleWheel } from './support/trades';
import { assignedPut, closeSheet, fillEntry, step } from './support/wheel';

const app = appForSuite();
const openWheel = () => app.open('/strategies/wheel');

/** Two contracts, with 1.30 of fees on each option trade, up to the last call. */
async function enterWorkedWheel(screen) {
  await screen.fill({ contracts: 2 });
  await step(screen, 'sellPut', 0, { strike: 50, premium: '1.50', fees: '1.30', date: '2026-01-05' });
  await expectResults(screen, { breakevens: '$48.50', shares: '0' });

  await screen.press('cycles.0.roll');
  await fillEntry(screen, 0, { buyback: '2.40', closeDate: '2026-02-13' });
  await fillEntry(screen, 1, { strike: 48, premium: '2.70' });
  await expectValues(screen, { 'cycles.0.closeFees': '1.30', 'cycles.1.fees': '1.30' });
  await expectResults(screen, { netCredit: '+$57.40', rollBreakeven: '$46.20' });
  await closeSheet(screen);
  await step(screen, 'cycles.1.assigned', 1, { closeDate: '2026-03-20' });
  await expectResults(screen, { breakevens: '$46.20', shares: '200' });

  await step(screen, 'sellCall', 2, { strike: 49, premium: '0.90', date: '2026-03-23' });
  await step(screen, 'cycles.2.boughtBack', 2, { buyback: '0.20', closeDate: '2026-04-08' });
  await step(screen, 'dividend', 3, { price: '0.40', date: '2026-05-08' });
  await step(screen, 'sellCall', 4, { strike: 49, premium: '1.10', date: '2026-05-18' });
}

test('the worked wheel, from the first put to called away', async () => {
  const screen = await openWheel();
  await enterWorkedWheel(screen);
  await expectResults(screen, { breakevens: '$44.40', allInBreakeven: '$44.04', shares: '200' });
  for (const [index, breakeven] of Object.entries({ 1: '46.20', 2: '45.50', 4: '44.40' }))
    await expectPhrase(screen, `result-cycles.${index}.breakeven`, breakeven);

  await screen.press('cycles.4.assigned');
  await fillEntry(screen, 4, { closeDate: '2026-07-02', outcomeContracts: 1 });
  await expectResults(screen, { shares: '100', breakevens: '$39.80', allInBreakeven: '$39.08' });
  await closeSheet(screen, 'cancel');
  await expectResults(screen, { shares: '200', breakevens: '$44.40' });

  await step(screen, 'cycles.4.assigned', 4, { closeDate: '2026-07-02' });
  const closed = {
    total: '$992.20',
    netProfit: '$992.20',
    capital: '$10,000.00',
    periodReturn: '9.92%',
    days: '178 days',
    annualized: '20.35%',
    breakevens: '—',
  };
  await expectResults(screen, closed);
  await screen.go('/strategies/wheel');
  await expectResults(screen, closed);
});

test('of five puts, two are assigned and three expire', async () => {
  const screen = await openWheel();
  await step(screen, 'sellPut', 0, { strike: 50, premium: 1, contracts: 5 });
  await step(screen, 'cycles.0.assigned', 0, { outcomeContracts: 2 });
  await expectPhrase(screen, 'open-option', '3 × 50 put');
  await screen.press('cycles.0.expired');
  await screen.press('undo');
  await expectPhrase(screen, 'open-option', '3 × 50 put');
  await screen.press('cycles.0.expired');
  await expectAbsent(screen, 'action-cycles.0.expired');
  await expectResults(screen, { shares: '200', breakevens: '$47.50' });
});

test('a partial roll sells as many as it buys back, until another count is typed', async () => {
  const screen = await openWheel();
  await screen.fill({ contracts: 5 });
  await step(screen, 'sellPut', 0, { strike: 50, premium: 1 });
  await screen.press('cycles.0.roll');
  await fillEntry(screen, 0, { buyback: 2, outcomeContracts: 2 });
  await fillEntry(screen, 1, { strike: 48, premium: '2.50' });
  await expectResults(screen, { breakevens: '$48.00', premiumsKept: '$600.00' });
  await fillEntry(screen, 1, { contracts: 4 });
  await fillEntry(screen, 0, { outcomeContracts: 3 });
  await expectResults(screen, { premiumsKept: '$900.00' });
});

test('a quick call is sold on all the shares held', async () => {
  const screen = await openWheel();
  await assignedPut(screen, { strike: 50, premium: 1, contracts: 5 });
  await screen.press('addCycle');
  await screen.page.keyboard.type('1');
  await expectResults(screen, { breakevens: '$48.00' });
});

test('a quick cycle takes its outcome in its details, and asks for the strike that it then needs', async () => {
  const screen = await openWheel();
  await screen.press('addCycle');
  await screen.page.keyboard.type('1');
  await screen.press('cycles.0.details');
  await screen.choose('cycles.0.outcome', 'assigned');
  await closeSheet(screen);
  await expectPhrase(screen, 'result-cycles.0.need', 'strike');
  await step(screen, 'cycles.0.details', 0, { strike: 50 });
  await expectResults(screen, { shares: '100', breakevens: '$49.00' });

  await step(screen, 'sellCall', 1, { strike: 52, premium: '0.80' });
  await step(screen, 'cycles.1.assigned', 1);
  await expectResults(screen, { netProfit: '$380.00', shares: '0' });
});

test('the premium in a broker’s basis is not counted twice', async () => {
  const screen = await openWheel();
  await screen.fill({ costBasis: '29.70' });
  await screen.press('addCycle');
  await screen.choose('cycles.0.type', 'put');
  await fillEntry(screen, 0, { premium: '1.30' });
  await expectResults(screen, { breakevens: '$28.40' });
  await screen.choose('basisKind', 'broker');
  await expectResults(screen, { breakevens: '$29.70' });

  await screen.press('cycles.0.details');
  await fillEntry(screen, 0, { strike: 31 });
  await screen.choose('cycles.0.outcome', 'assigned');
  await screen.choose('cycles.0.lot', 'same');
  await closeSheet(screen);
  await expectResults(screen, { breakevens: '$29.70', shares: '100' });
});

test('with a basis typed, an assigned put asks whether its shares are the same or more', async () => {
  const screen = await openWheel();
  await screen.fill({ costBasis: 50 });
  await assignedPut(screen, { strike: 50, premium: 1 });
  await expectPhrase(screen, 'result-note', 'needs an answer');

  await screen.choose('cycles.0.lot', 'more');
  await expectResults(screen, { shares: '200', breakevens: '$49.50' });
  await expectAbsent(screen, 'result-cycles.0.need');

  await screen.press('cycles.0.details');
  await screen.choose('cycles.0.lot', 'same');
  await closeSheet(screen);
  await expectResults(screen, { shares: '100', breakevens: '$49.00' });
});

test('a deleted entry comes back to its place with Undo', async () => {
  const screen = await openWheel();
  await enterSimpleWheel(screen);
  await screen.press('cycles.1.details');
  await closeSheet(screen, 'deleteEntry');
  await screen.press('undo');
  await expectValues(screen, {
    'cycles.0.premium': '1.20',
    'cycles.1.premium': '0.80',
    'cycles.2.premium': '1.00',
  });
  await expectResults(screen, { breakevens: '$47.00' });

  await screen.press('cycles.1.details');
  await closeSheet(screen, 'deleteEntry');
  await expectResults(screen, { breakevens: '$47.80' });
  await expectValues(screen, { 'cycles.1.premium': '1.00' });
  await expectAbsent(screen, 'input-cycles.2.premium');
});

test('Undo still works once the wheel has been left', async () => {
  const screen = await app.open('/strategies');
  await screen.press('wheel');
  await enterSimpleWheel(screen);
  await screen.press('cycles.1.details');
  await screen.press('deleteEntry');
  await screen.press('back');
  await screen.press('undo');
  await screen.press('wheel');
  await expectResults(screen, { breakevens: '$47.00' });
  await expectValues(screen, { 'cycles.1.premium': '0.80' });
});

test('an entry moves with its figures, and Cancel puts it back', async () => {
  const screen = await openWheel();
  await enterSimpleWheel(screen);
  await screen.press('cycles.2.details');
  await screen.press('moveUp');
  await screen.press('moveUp');
  expect(await screen.byId('action-moveUp').isDisabled()).toBe(true);
  await closeSheet(screen);
  const moved = { 'cycles.0.premium': '1.00', 'cycles.1.premium': '1.20', 'cycles.2.premium': '0.80' };
  await expectValues(screen, moved);
  for (const [index, breakeven] of ['49.00', '47.80', '47.00'].entries())
    await expectPhrase(screen, `result-cycles.${index}.breakeven`, breakeven);

  await screen.press('cycles.0.details');
  await screen.press('moveDown');
  await fillEntry(screen, 1, { premium: 3 });
  await expectResults(screen, { breakevens: '$45.00' });
  await closeSheet(screen, 'cancel');
  await expectValues(screen, moved);
});

test('planning the next call warns of a strike that locks in a loss', async () => {
  const screen = await openWheel();
  await enterSimpleWheel(screen);
  await screen.fill({ underlyingPrice: 44, nextStrike: 45, nextPremium: '0.50' });
  await expectResults(screen, {
    newBreakeven: '$46.50',
    resultIfCalled: '−$150.00',
    lowestSafeStrike: '$46.50',
    cyclesToPrice: '3',
    unrealized: '−$600.00',
  });
  await expectPhrase(screen, 'result-lockedLoss', 'loss of $150.00');

  await screen.fill({ nextStrike: 48 });
  await expectResults(screen, { resultIfCalled: '+$150.00', breakevens: '$47.00' });
  await expectAbsent(screen, 'result-lockedLoss');
});

test('premiums that reach the basis read as a recovered cost', async () => {
  const screen = await openWheel();
  await enterSimpleWheel(screen);
  await screen.fill({ costBasis: 3 });
  await expectResults(screen, { breakevens: 'Cost fully recovered' });
});

test('a quick cycle under a broker’s basis is its put, and is not counted twice', async () => {
  const screen = await app.open('/strategies/wheel');
  await screen.fill({ costBasis: 29.7 });
  await screen.choose('basisKind', 'broker');
  await screen.press('addCycle');
  await expectResults(screen, { 'cycles.0.breakeven': 'Needs its premium' });
  await screen.page.keyboard.type('1.30');
  await expectResults(screen, { 'cycles.0.breakeven': 'Breakeven $29.70', breakevens: '$29.70' });
});
