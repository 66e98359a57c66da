import { expect, test } from 'vitest';

import { CLIPBOARD, copiedOrder } from './support/box';
import { hueOf } from './support/colours';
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
  const screen = await app.open('/box', CLIPBOARD);
  const copyOrder = () => copiedOrder(screen);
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

  await screen.choose('side', 'lend');
  await expect
    .poll(copyOrder)
    .toMatch(
      /^Buy 1 SPX box.*\nBuy .*5,000 call\nSell .*5,000 put\nSell .*6,000 call\nBuy .*6,000 put\n.*debit.*936\.16$/,
    );
});

test('an amount sizes the order, or chooses its strikes, and the copy follows the card', async () => {
  const screen = await app.open('/box', CLIPBOARD);
  const copyOrder = () => copiedOrder(screen);
  await screen.press('moreInputs');
  await screen.fill({ ...WIDE_BOX, premium: '93,700', contracts: 1, amountWanted: '250,000' });
  await expect.poll(copyOrder).toMatch(/^Sell 3 SPX box/);
  await expectValues(screen, { contracts: '3' });
  await screen.choose('feeUnit', 'perContract');
  await screen.fill({ fees: 1.3 });
  await expectPhrase(screen, 'result-feesTotal', '$15.60');
  await screen.fill({ fees: '', contracts: 2 });
  await expect.poll(copyOrder).toMatch(/^Sell 2 SPX box/);
  await screen.press('useContracts');
  await expectPhrase(screen, 'result-order', /^Sell 3 /);

  await screen.choose('mode', 'debit');
  await screen.fill({ amountWanted: '50,000' });
  await expectResults(screen, { contractsNeeded: '0' });
  await expectAbsent(screen, 'action-copyOrder');
  await screen.press('useStrikes');
  await expectResults(screen, { orderCash: '$49,192.00' });

  await screen.choose('mode', 'inverse');
  await screen.fill({ lowK: '', highK: '', amountWanted: '200,000', dte: 1080, targetRate: 3.92 });
  await expectResults(screen, { premium: '$200,803.54', orderCash: '$200,804.00' });
  await expect.poll(copyOrder).toMatch(/^Sell 1 SPX box.*SPX or SPXW.*7,250 call.*2,008\.04$/s);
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

test('the focused field stays put while notices, the scale and the order come and go', async () => {
  const screen = await app.open('/box');
  await screen.fill(WIDE_BOX);
  for (const [name, keys] of Object.entries({ premium: '93700', bondYield: '4.83' })) {
    const field = screen.byId(`input-${name}`);
    await field.click();
    const { y } = await field.boundingBox();
    for (const key of keys) {
      await screen.page.keyboard.type(key);
      await expect.poll(async () => Math.abs((await field.boundingBox()).y - y)).toBeLessThan(1.5);
    }
  }
  await screen.byId('result-against.treasury').waitFor();
});
