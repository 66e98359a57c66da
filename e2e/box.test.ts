import { expect, test } from 'vitest';

import { hueOf } from './support/colours';
import { startClockAt } from './support/market';
import { appForSuite, expectAbsent, expectPhrase, expectResults, expectValues } from './support/suite';
import { BOX } from './support/trades';

const app = appForSuite({ sofr: 4.31, estr: 1.93 });

const WIDE_BOX = { lowK: 5000, highK: 6000, dte: 547 };

test('the spread is taken against SOFR converted to the box’s basis', async () => {
  const screen = await app.open('/box');
  await screen.fill(BOX);
  await expectResults(screen, {
    rate: '5.2632%',
    refRate: '4.31%',
    refEffective: '4.4665%',
    spreadBps: '+79.7 bp',
  });
  await screen.page.getByText('Federal Reserve Bank of New York').waitFor();

  // 5,000 of interest, against 95,000 × 4.4665% = 4,243.
  await expectPhrase(screen, 'result-comparison', /Borrowing.* \$756\.\d\d more/);
  expect(await hueOf(screen.byId('result-spreadBps'))).toBe('red');
  await screen.choose('mode', 'debit');
  await expectPhrase(screen, 'result-comparison', /Lending.* \$756\.\d\d more/);
  expect(await hueOf(screen.byId('result-spreadBps'))).toBe('green');
});

test('a box above the published SOFR can still be cheaper than SOFR', async () => {
  const screen = await app.open('/box');
  await screen.choose('premiumUnit', 'points');
  await screen.fill({ ...WIDE_BOX, premium: '937.00' });
  await expectResults(screen, { rate: '4.4377%', spreadBps: '−2.9 bp', interest: '$6,300.00' });
  await expectPhrase(screen, 'result-comparison', '$41.22 less');

  await screen.press('breakdown');
  for (const figure of ['$6,341.22', '4.4865%', '4.4250%'])
    await screen.page.getByText(figure, { exact: true }).waitFor();
});

test('on a German phone, €6 of fees turn a DAX box from above €STR to below it', async () => {
  const screen = await app.open('/box', { locale: 'de-DE' });
  await screen.choose('index', 'DAX');
  await screen.choose('mode', 'debit');
  await screen.fill({ lowK: '20.000', highK: '21.000', dte: 182, premium: '4.950' });
  await expectPhrase(screen, 'result-refDate', '€STR as of');
  await expectPhrase(screen, 'result-refRate', /^1,93 ?%$/);
  await expectPhrase(screen, 'result-refEffective', /^1,9760 ?%$/);
  await expectPhrase(screen, 'result-rate', /^2,0360 ?%$/);
  await expectPhrase(screen, 'result-premium', /€4\.950,00|4\.950,00 €/);
  await expectResults(screen, { spreadBps: '+6,0 bp' });

  await screen.press('moreInputs');
  await screen.fill({ fees: '6,00' });
  await expectPhrase(screen, 'result-rateAfterFees', /^1,7885 ?%$/);
  await expectResults(screen, { spreadBps: '−18,8 bp' });
});

test('a price in points typed as a total gets a message, and one tap reads it as points', async () => {
  const screen = await app.open('/box');
  await screen.fill({ ...BOX, premium: 950 });
  await expectPhrase(screen, 'error-premium', 'index points');
  await expectResults(screen, { rate: '—' });
  await screen.press('switchUnit');
  await expectResults(screen, { rate: '5.2632%', premium: '$95,000.00' });
  await expectAbsent(screen, 'error-premium');
});

test('a premium above the width is refused as a credit, and is a negative yield as a debit', async () => {
  const screen = await app.open('/box');
  await screen.fill({ ...BOX, premium: 100500 });
  await expectPhrase(screen, 'error-premium', 'less than the $100,000.00');
  await screen.choose('mode', 'debit');
  await expectResults(screen, { rate: '−0.4975%' });
});

test('inverse gives the premium, the tradable prices around it and an order to copy', async () => {
  const screen = await app.open('/box', { permissions: ['clipboard-read', 'clipboard-write'] });
  const copyOrder = async () => {
    await screen.press('copyOrder');
    return screen.page.evaluate(() => navigator.clipboard.readText());
  };
  await screen.choose('mode', 'inverse');
  await screen.fill({ ...WIDE_BOX, targetRate: '4.5' });
  await expectResults(screen, {
    premium: '$93,616.36',
    limitPrice: '936.17',
    'ladder.2.points': '936.17',
    'ladder.2.rate': '4.4995%',
    'ladder.2.spreadBps': '+3.3 bp',
    'ladder.3.points': '936.16',
    'ladder.3.rate': '4.5003%',
  });
  await expect
    .poll(copyOrder)
    .toMatch(
      /^Sell 1 SPX box.*\nSell .*5,000 call\nBuy .*5,000 put\nBuy .*6,000 call\nSell .*6,000 put\n.*credit.*936\.17$/,
    );

  await screen.press('moreInputs');
  await screen.fill({ amountWanted: '250,000' });
  await expectResults(screen, { contractsNeeded: '3' });

  await screen.choose('side', 'lend');
  await expectResults(screen, { limitPrice: '936.16', contractsNeeded: '2' });
  await expect
    .poll(copyOrder)
    .toMatch(
      /^Buy 1 SPX box.*\nBuy .*5,000 call\nSell .*5,000 put\nSell .*6,000 call\nBuy .*6,000 put\n.*debit.*936\.16$/,
    );
  await screen.press('useContracts');
  await expect.poll(copyOrder).toMatch(/^Buy 2 SPX box/);
  await expectAbsent(screen, 'action-useContracts');
});

test('a target can lie below the reference, with the sign key that a keypad lacks', async () => {
  const screen = await app.open('/box');
  await screen.fill(BOX);
  await screen.choose('mode', 'inverse');
  await screen.choose('targetKind', 'spread');
  await screen.fill({ targetBps: 25 });
  await expectResults(screen, { rate: '4.7165%', spreadBps: '+25.0 bp' });
  await screen.press('targetBps.sign');
  await expectResults(screen, { rate: '4.2165%', spreadBps: '−25.0 bp' });
});

test('the expiry picker fills in the days, and knows each exchange’s holidays', async () => {
  const screen = await app.open(null, { timezoneId: 'America/New_York' });
  await startClockAt(screen, '2026-01-05T15:00:00Z');
  await screen.go('/box');
  await screen.fill(BOX);

  // The third Friday of June 2026 is Juneteenth.
  await screen.press('pickExpiry');
  await screen.press('expiry.2026-06-18');
  await expectValues(screen, { dte: '164' });
  await screen.page.getByText('expiring 18 Jun 2026').waitFor();

  await screen.choose('index', 'DAX');
  await screen.press('pickExpiry');
  await screen.press('expiry.2026-06-19');
  await expectValues(screen, { dte: '165' });
});

test('the days to a picked expiry count down, but a saved box keeps its own until asked', async () => {
  const screen = await app.open(null, { timezoneId: 'America/New_York' });
  await startClockAt(screen, '2026-05-04T15:00:00Z');
  await screen.go('/box');
  await screen.fill({ ...BOX, premium: '99,500' });
  await screen.press('pickExpiry');
  await screen.press('expiry.2026-06-18');
  await expectValues(screen, { dte: '45' });
  await screen.press('save');
  await screen.byId('toast').waitFor();

  // Forty-five days from here is July's expiry.
  await screen.page.clock.setFixedTime('2026-06-02T15:00:00Z');
  await screen.go('/box');
  await expectValues(screen, { dte: '16' });

  await screen.tab('history');
  await screen.byId('history-row').click();
  await expectValues(screen, { dte: '45' });
  await screen.page.getByText('expiring 18 Jun 2026').waitFor();
  await screen.press('useDaysLeft');
  await expectValues(screen, { dte: '16' });

  await screen.press('reset');
  await screen.press('confirm');
  await screen.press('pickExpiry');
  await screen.press('expiry.2026-06-18');
  await screen.byId('input-dte').press('End');
  await screen.page.keyboard.type('0');
  await screen.go('/box');
  await expectValues(screen, { dte: '160' });
});
