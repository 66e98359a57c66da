import { expect, test } from 'vitest';

import { everythingStored } from './support/stored';
import { appForSuite, expectAbsent, expectPhrase, expectResults, expectValues } from './support/suite';

const app = appForSuite();

async function onDay(screen, date, route) {
  await screen.page.clock.setFixedTime(new Date(`${date}T12:00:00`));
  await screen.go(route);
}

const marginsBeingSized = async (screen) =>
  Object.entries(await everythingStored(screen))
    .filter(([key]) => key.startsWith('draft:'))
    .map(([, text]) => JSON.parse(text))
    .filter(({ calculator }) => calculator === 'sizing')
    .map(({ values }) => values.marginPerContract)
    .sort();

test('a put goes through Sizing into a wheel, and is rolled there, with no number typed twice', async () => {
  const screen = await app.open(null);
  await onDay(screen, '2027-01-06', '/strategies/cash-secured-put');
  await screen.press('startWheel');
  await expectPhrase(screen, 'toast', 'Enter the strike');
  await screen.go('/strategies/cash-secured-put');
  await screen.fill({
    ticker: 'KO',
    underlyingPrice: 82,
    'shortPut.strike': 80,
    'shortPut.premium': 2.4,
    fees: 0.65,
  });
  await screen.choose('feeUnit', 'perContract');
  await screen.choose('expiry', '2027-02-05');
  await expectValues(screen, { dte: '30' });

  await screen.press('size');
  await expectValues(screen, { marginPerContract: '8,000', strike: '80' });
  await screen.fill({ capital: 100_000, riskPct: 20 });
  await expectResults(screen, { maxContracts: '2', notional: '$16,000.00' });
  await screen.press('resize');
  await expectResults(screen, { netProfit: '$478.70', annualized: '36.40%' });

  await screen.press('startWheel');
  await screen.byId('action-cycles.0.analyzeRoll').waitFor();
  await expectResults(screen, { breakevens: '$77.60', netProfit: '$478.70' });
  await screen.press('save');
  await expectAbsent(screen, 'action-save');

  await onDay(screen, '2027-01-27', '/strategies/wheel');
  await screen.press('cycles.0.analyzeRoll');
  await expectValues(screen, {
    ...{ ticker: 'KO', origStrike: '80', origPremium: '2.40', contracts: '2' },
    ...{ origDaysTotal: '30', origDaysHeld: '21', margin: '8,000' },
  });
  await screen.fill({ underlyingPrice: 71, buyback: 9.2, newStrike: 77.5, newPremium: 9.5 });
  await screen.choose('newExpiry', '2027-03-12');
  await expectResults(screen, {
    ...{ netCredit: '$60.00', newAnnual: '29.03%', verdict: 'Hold' },
    ...{ holdPerDay: '$4.44', rollPerDay: '$13.64', newBreakeven: '$74.80' },
  });
  await expectPhrase(screen, 'slim-result', 'Hold');

  await screen.tab('strategies');
  await screen.press('cycles.0.analyzeRoll');
  await screen.byId('action-recordRoll').dblclick();
  await screen.byId('action-cycles.1.analyzeRoll').waitFor();
  const rolled = { breakevens: '$74.80', netProfit: '$538.70', total: '−$761.30' };
  await expectResults(screen, rolled);
  await screen.go('/strategies/wheel');
  await expectResults(screen, rolled);
  await screen.tab('roll');
  await expectValues(screen, { buyback: '9.20' });
  await expectAbsent(screen, 'action-recordRoll');
});

test('a hand-off sets unsaved work aside, and records nothing in a wheel that has moved on', async () => {
  const screen = await app.open('/sizing');
  await screen.fill({ capital: 50_000, riskPct: 25, marginPerContract: 777 });
  await screen.go('/strategies/naked-put');
  await screen.fill({ 'shortPut.strike': 50, 'shortPut.premium': 1, dte: 30, margin: 2016 });
  await screen.press('size');
  await expectResults(screen, { maxContracts: '6' });
  await screen.press('resize');
  await expectValues(screen, { contracts: '6', margin: '12,096' });
  await expectAbsent(screen, 'result-marginQuestion');
  await screen.press('size');
  await screen.byId('action-resize').waitFor();
  // The sizing that was typed, and the one on show: the first hand-off left none behind.
  await expect.poll(() => marginsBeingSized(screen)).toEqual(['2,016', '777']);

  await screen.go('/strategies/naked-put');
  await screen.press('startWheel');
  await screen.press('cycles.0.analyzeRoll');
  await screen.fill({ buyback: 0.5, newPremium: 1.5, newDte: 60 });
  await screen.go('/strategies/wheel');
  await screen.press('cycles.0.boughtBack');
  await screen.fill({ 'cycles.0.buyback': 0.4 });
  await screen.press('done');
  await screen.tab('roll');
  await screen.press('recordRoll');
  await screen.page.getByText(/Nothing was recorded/).waitFor();
  await screen.tab('strategies');
  await expectResults(screen, { netProfit: '$360.00' });
});
