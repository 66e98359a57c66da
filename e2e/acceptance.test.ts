import { expect, test } from 'vitest';

import { isPale, styleOf } from './support/colours';
import { download } from './support/stored';
import { appForSuite, expectAbsent, expectPhrase, expectResults } from './support/suite';
import { BOX, COVERED_CALL, enterSimpleWheel, ROLL, SIZING } from './support/trades';

const app = appForSuite({ sofr: 4.31 });

/** A fresh install, taken from its first screen to a strategy. */
async function openStrategy(id) {
  const screen = await app.open('/');
  await screen.press(id);
  return screen;
}

async function openTab(name) {
  const screen = await app.open('/');
  await screen.tab(name);
  return screen;
}

test('1. Covered call yield', async () => {
  const screen = await openStrategy('covered-call');
  await screen.fill(COVERED_CALL);
  await expectResults(screen, { periodReturn: '2.00%', annualized: '24.33%', breakevens: '$98.00' });
});

test('2. Bull put spread', async () => {
  const screen = await openStrategy('bull-put-spread');
  await screen.fill({
    'shortPut.strike': 95,
    'shortPut.premium': '1.50',
    'longPut.strike': 90,
    'longPut.premium': '0.50',
    contracts: 2,
  });
  await expectResults(screen, { credit: '$1.00', maxLoss: '$800.00', breakevens: '$94.00' });
});

test('3. Iron condor strike order', async () => {
  const screen = await openStrategy('iron-condor');
  const legs = { longPut: [90, 0.5], shortPut: [95, 1.5], shortCall: [105, 1.5], longCall: [110, 0.5] };
  for (const [leg, [strike, premium]] of Object.entries(legs))
    await screen.fill({ [`${leg}.strike`]: strike, [`${leg}.premium`]: premium });
  await screen.fill({ dte: 30 });
  await expectResults(screen, { netProfit: '$200.00', breakevens: '$93.00 and $107.00' });

  await screen.fill({ 'shortPut.strike': 105, 'shortCall.strike': 95 });
  await expectPhrase(screen, 'error-shortCall.strike', 'Must be above the short put');
  const results = ['netProfit', 'periodReturn', 'annualized', 'breakevens', 'maxProfit', 'maxLoss', 'credit'];
  await expectResults(screen, Object.fromEntries(results.map((name) => [name, '—'])));
  await expectAbsent(screen, 'chart-payoff');
});

test('4. Wheel adjusted breakeven', async () => {
  const screen = await openStrategy('wheel');
  await enterSimpleWheel(screen);
  await expectResults(screen, { breakevens: '$47.00' });
});

test('5. Roll verdict', async () => {
  const screen = await openTab('roll');
  await screen.fill(ROLL);
  await expectResults(screen, { netCredit: '$200.00', verdict: 'Roll', newAnnual: '243.33%' });
});

async function openBox() {
  const screen = await openTab('box');
  await screen.choose('index', 'SPX');
  await screen.choose('mode', 'credit');
  await screen.fill(BOX);
  return screen;
}

test('6. Box credit rate', async () => {
  const screen = await openBox();
  await expectResults(screen, { rate: '5.2632%', refRate: '4.31%', spreadBps: '+79.7 bp' });
  await expectPhrase(screen, 'result-refDate', 'SOFR as of');
});

test('7. Box inverse mode', async () => {
  const screen = await openBox();
  await screen.choose('mode', 'inverse');
  await screen.fill({ targetRate: 5 });
  await expectResults(screen, { premium: '$95,238.10' });
});

test('8. Position sizing', async () => {
  const screen = await openTab('sizing');
  await screen.fill(SIZING);
  await expectResults(screen, {
    maxContracts: '6',
    committed: '$18,000.00',
    available: '$2,000.00',
    reserve: '$80,000.00',
    'stress.2.contractsAllowed': '4',
    'stress.2.shortfall': '$7,000.00',
  });
});

test('9. Offline ticker search', async () => {
  const screen = await app.open('/');
  await screen.page.waitForLoadState('networkidle');
  await screen.page.context().setOffline(true);
  await screen.press('covered-call');
  const offline = { quoteStatus: 'Price lookup needs a connection; enter the price by hand' };
  await screen.fill({ ticker: 'SPY' });
  await expectResults(screen, offline);
  await screen.choose('ticker', 'SPY');
  await expectAbsent(screen, 'choice-ticker-SPY');
  await expectResults(screen, offline);

  await screen.fill(COVERED_CALL);
  await expectResults(screen, { annualized: '24.33%' });
});

test('10. History round trip', async () => {
  const screen = await openTab('history');
  await screen.page.getByText('No saved calculations yet').waitFor();
  for (const [tab, inputs] of Object.entries({ roll: ROLL, sizing: SIZING })) {
    await screen.tab(tab);
    await screen.fill(inputs);
    await screen.press('save');
  }
  await screen.tab('history');
  await expect.poll(() => screen.byId('history-row').count()).toBe(2);

  await screen.page.getByRole('button', { name: 'Rename or delete Roll' }).click();
  await screen.press('delete');
  await screen.press('exportCsv');
  const { name, text } = await download(screen, 'confirm');
  expect(name).toMatch(/\.csv$/);
  expect(text).toMatch(
    /^\ufeffid,kind,strategy,title,createdAt,.*\r\n[0-9a-f-]{36},sizing,,"Sizing \$100,000, 20% risk",.*\r\n$/,
  );
});

/** The opaque grounds down the screen's edge and middle, from the header to the tab bar. */
const grounds = ({ page }) =>
  page.evaluate(() => {
    const points = [4, 24].flatMap((x) => [10, 200, 400, 600, innerHeight - 4].map((y) => [x, y]));
    return points.map(([x, y]) =>
      document
        .elementsFromPoint(x, y)
        .map((element) => getComputedStyle(element).backgroundColor)
        .find((colour) => colour.startsWith('rgb(')),
    );
  });
const expectDark = (screen, dark, message) =>
  expect
    .poll(async () => new Set((await grounds(screen)).map(isPale)), { message })
    .toEqual(new Set([!dark]));

test('11. Dark theme', async () => {
  const screen = await openStrategy('covered-call');
  const chartLabel = screen.byId('chart-payoff').locator('text', { hasText: '98' }).last();
  const hasDarkInk = async () => !isPale(await styleOf(chartLabel, 'fill'));
  await screen.fill(COVERED_CALL);
  await expectDark(screen, false, 'before');
  expect(await hasDarkInk()).toBe(true);

  await screen.press('settings');
  await screen.choose('theme', 'dark');
  await expectDark(screen, true, 'settings');
  await screen.press('back');
  await expect.poll(hasDarkInk).toBe(false);
  for (const tab of ['roll', 'box', 'sizing', 'history', 'strategies']) {
    await screen.tab(tab);
    await expectDark(screen, true, tab);
  }

  for (const route of [
    '/strategies',
    '/strategies/wheel',
    '/settings/data',
    '/settings/feedback',
    '/settings',
  ]) {
    await screen.go(route);
    await expectDark(screen, true, route);
  }
  expect(await screen.byId('choice-theme-dark').getAttribute('aria-checked')).toBe('true');
});
