import { expect, test } from 'vitest';

import { daysBefore, holdBack, replyTaken, startClockAt, twoFrames } from './support/market';
import { everythingStored, store } from './support/stored';
import { appForSuite, expectAbsent, expectPhrase, expectResults, expectValues } from './support/suite';

const NOW = '2025-03-17T15:00:00Z';
const SPY = '/quote?symbol=SPY';

const app = appForSuite({
  quotes: { SPY: 512.34, AAPL: 213.49, 'BRK.B': 487.65, F: 9.71, WXYZ: 7.5 },
  date: '2025-03-14',
});

/** West of Greenwich, where a date read as midnight UTC would show as the day before. */
async function openCoveredCall() {
  const screen = await app.open(null, { timezoneId: 'America/Los_Angeles' });
  await startClockAt(screen, NOW);
  await screen.go('/strategies/covered-call');
  return screen;
}

async function pick(screen, typed, symbol = typed) {
  await screen.fill({ ticker: typed });
  await screen.choose('ticker', symbol);
}

const refuseQuotes = ({ page }) => page.route(/\/quote\?/, (route) => route.abort('connectionrefused'));

test('a name is matched on the device, and only the pick is sent', async () => {
  const screen = await openCoveredCall();
  await screen.page.waitForLoadState('networkidle');
  const sent = [];
  screen.page.on('request', (request) => sent.push(request.url()));

  await screen.byId('input-ticker').pressSequentially('apple');
  await screen.choose('ticker', 'AAPL');
  await expectValues(screen, { ticker: 'AAPL', underlyingPrice: '213.49' });
  await expectResults(screen, { quoteStatus: 'AAPL price as of 14 Mar 2025' });
  expect(sent).toEqual([`${app.backend().url}/quote?symbol=AAPL`]);
});

test('the filled price feeds the results, and its date goes once it is typed over', async () => {
  const screen = await openCoveredCall();
  await screen.fill({ 'shortCall.strike': 520, 'shortCall.premium': 4 });
  await pick(screen, 'SPY');
  await expectResults(screen, { breakevens: '$508.34' });
  await screen.fill({ underlyingPrice: 500 });
  await expectAbsent(screen, 'result-quoteStatus');
});

test('a symbol is understood however it is spelled', async () => {
  const screen = await openCoveredCall();
  for (const [typed, ticker, underlyingPrice] of [
    ['$SPY', 'SPY', '512.34'],
    ['brk-b', 'BRK.B', '487.65'],
    [' spy ', 'SPY', '512.34'],
    ['BRK.B', 'BRK.B', '487.65'],
  ]) {
    await pick(screen, typed, ticker);
    await expectValues(screen, { ticker, underlyingPrice });
  }
});

test('Enter takes a name for its company, and looks up an unlisted symbol, which is a match from then on', async () => {
  const screen = await openCoveredCall();
  await screen.fill({ ticker: 'ford' });
  await screen.page.keyboard.press('Enter');
  await expectValues(screen, { ticker: 'F', underlyingPrice: '9.71' });
  await screen.fill({ ticker: 'wxyz' });
  await screen.page.keyboard.press('Enter');
  await expectValues(screen, { ticker: 'WXYZ', underlyingPrice: '7.50' });

  await screen.go('/strategies/naked-put');
  await pick(screen, 'wx', 'WXYZ');
  await expectValues(screen, { underlyingPrice: '7.50' });
});

test('an unknown symbol says so, and leaves the price alone', async () => {
  const screen = await openCoveredCall();
  await screen.fill({ underlyingPrice: '12.50' });
  await pick(screen, 'ZZZQ');
  await expectPhrase(screen, 'result-quoteStatus', 'Unknown symbol ZZZQ');
  await expectValues(screen, { underlyingPrice: '12.50' });
});

test('a looked-up price goes when the ticker is typed over, also after a restart, and a typed one stays', async () => {
  const screen = await openCoveredCall();
  await pick(screen, 'AAPL');
  await expectValues(screen, { underlyingPrice: '213.49' });
  await screen.go('/strategies/covered-call');
  await screen.fill({ ticker: 'MSFT' });
  await screen.byId('input-shortCall.strike').click();
  await expectValues(screen, { ticker: 'MSFT', underlyingPrice: '' });

  await screen.fill({ underlyingPrice: '410.00' });
  await screen.fill({ ticker: 'MSFX' });
  await screen.go('/strategies/covered-call');
  await expectValues(screen, { ticker: 'MSFX', underlyingPrice: '410.00' });
  expect(JSON.stringify(await everythingStored(screen)).match(/213\.49/g), 'only the cache').toHaveLength(1);
});

test('a price keeps its date in the record and on the image, whatever is looked up later, until refreshed', async () => {
  const screen = await openCoveredCall();
  await pick(screen, 'AAPL');
  await screen.fill({ 'shortCall.strike': 220, 'shortCall.premium': 4, dte: 30 });
  await expectValues(screen, { underlyingPrice: '213.49' });
  await screen.press('save');
  await expect.poll(async () => Object.keys(await everythingStored(screen)).join()).toContain('record:');

  await screen.page.clock.setSystemTime(daysBefore(NOW, -10));
  await screen.page.clock.fastForward('01:00');
  await expectResults(screen, { quoteStatus: 'AAPL price as of 14 Mar 2025 (stale)' });
  const later = { symbol: 'AAPL', price: 199.5, asOf: '2025-03-27' };
  await screen.page.route(/\/quote\?/, (route) => route.fulfill({ json: later }));
  await screen.go('/strategies/naked-put');
  await pick(screen, 'AAPL');
  await expectValues(screen, { underlyingPrice: '199.50' });
  await screen.page.evaluate(() =>
    Object.keys(localStorage).forEach((key) => key.startsWith('draft:') && localStorage.removeItem(key)),
  );
  await screen.go('/history');
  await screen.byId('history-row').click();
  await expectValues(screen, { underlyingPrice: '213.49' });
  await expectResults(screen, { quoteStatus: 'AAPL price as of 14 Mar 2025 (stale)' });
  const onImage = screen.page.waitForFunction(() =>
    document.querySelector('[data-testid="share-card"]')?.textContent.includes('14 Mar 2025 (stale)'),
  );
  await screen.press('share');
  await onImage;

  await screen.press('refreshPrice');
  await expectValues(screen, { underlyingPrice: '199.50' });
  await expectResults(screen, { quoteStatus: 'AAPL price as of 27 Mar 2025' });
});

test('with the backend down the failure is said, and an earlier price fills only a blank', async () => {
  const screen = await openCoveredCall();
  const old = { symbol: 'SPY', price: 499, asOf: '2025-03-07', fetchedAt: daysBefore(NOW, 10) };
  await store(screen, { 'quote:SPY': JSON.stringify(old) });
  await refuseQuotes(screen);
  const failed = 'The lookup service could not be reached.';
  const dated = { quoteStatus: `SPY price as of 7 Mar 2025 (stale). ${failed}` };

  await pick(screen, 'SPY');
  await expectResults(screen, dated);
  await expectValues(screen, { underlyingPrice: '499.00' });
  await pick(screen, 'AAPL');
  await expectResults(screen, {
    quoteStatus: `${failed} Price lookup needs a connection; enter the price by hand`,
  });
  await expectValues(screen, { underlyingPrice: '' });

  await screen.fill({ underlyingPrice: '515.00' });
  await pick(screen, 'SPY');
  await expectResults(screen, { quoteStatus: `${failed} Your price stays` });
  await expectValues(screen, { underlyingPrice: '515.00' });
  expect(await screen.text('action-usePrice')).toBe('Use $499.00 of 7 Mar 2025');
  await screen.press('usePrice');
  await expectValues(screen, { underlyingPrice: '499.00' });
  await expectPhrase(screen, 'result-quoteStatus', '7 Mar 2025 (stale)');

  await screen.page.unrouteAll();
  await screen.press('refreshPrice');
  await expectResults(screen, { quoteStatus: 'SPY price as of 14 Mar 2025' });
});

test('no connection and Stay offline are each named', async () => {
  const screen = await openCoveredCall();
  await screen.byId('input-ticker').waitFor();
  await screen.page.context().setOffline(true);
  await pick(screen, 'SPY');
  await expectResults(screen, { quoteStatus: 'Price lookup needs a connection; enter the price by hand' });
  await screen.page.context().setOffline(false);

  await screen.go('/settings/data');
  await screen.page.getByRole('switch', { name: 'Stay offline' }).click();
  await screen.go('/strategies/covered-call');
  await screen.fill({ ticker: 'AAPL' });
  await expectPhrase(screen, 'result-quoteStatus', /^Stay offline is on/);
  await screen.choose('ticker', 'AAPL');
  await expectPhrase(screen, 'result-quoteStatus', /^Stay offline is on/);
});

test('a price fetched over three days ago is marked as stale until a fresh one comes', async () => {
  const screen = await openCoveredCall();
  const old = { symbol: 'SPY', price: 499, asOf: '2025-03-12', fetchedAt: daysBefore(NOW, 4) };
  await store(screen, { 'quote:SPY': JSON.stringify(old) });
  const release = await holdBack(screen, SPY);
  await pick(screen, 'SPY');
  await expectResults(screen, { quoteStatus: 'SPY price as of 12 Mar 2025 (stale)' });
  await expectValues(screen, { underlyingPrice: '499.00' });

  release();
  await expectResults(screen, { quoteStatus: 'SPY price as of 14 Mar 2025' });
  await expectValues(screen, { underlyingPrice: '512.34' });
});

test.each([
  ['a price typed', (screen) => screen.fill({ underlyingPrice: '213.49' })],
  ['another symbol picked', (screen) => pick(screen, 'AAPL')],
])('a late reply does not overwrite %s since', async (_, moveOn) => {
  const screen = await openCoveredCall();
  const release = await holdBack(screen, SPY);
  await pick(screen, 'SPY');
  await expectPhrase(screen, 'result-quoteStatus', 'Looking up SPY');
  await moveOn(screen);
  await expectValues(screen, { underlyingPrice: '213.49' });

  release();
  await replyTaken(screen, 'quote:SPY');
  expect(await screen.value('underlyingPrice')).toBe('213.49');
});

test('a reply that comes after the calculator was left and opened again leaves its price alone', async () => {
  const screen = await openCoveredCall();
  const release = await holdBack(screen, SPY);
  await pick(screen, 'SPY');
  await screen.press('back');
  await screen.press('covered-call');
  await screen.fill({ underlyingPrice: '213.49' });

  release();
  await replyTaken(screen, 'quote:SPY');
  expect(await screen.value('underlyingPrice')).toBe('213.49');
});

test('"Looking up…" ends even if a price was typed meanwhile', async () => {
  const screen = await openCoveredCall();
  const release = await holdBack(screen, SPY);
  await pick(screen, 'SPY');
  await screen.fill({ underlyingPrice: '5' });
  release();
  await expectResults(screen, { quoteStatus: 'Your price stays' });
  await screen.fill({ underlyingPrice: '' });
  await expectAbsent(screen, 'result-quoteStatus');
});

test('a reply that comes after Erase everything is not stored', async () => {
  const screen = await openCoveredCall();
  const release = await holdBack(screen, SPY);
  await pick(screen, 'SPY');
  await screen.press('settings');
  await screen.press('yourData');
  await screen.press('erase');
  await screen.press('confirm');
  await expect.poll(() => everythingStored(screen)).toEqual({});

  await Promise.all([
    screen.page.waitForEvent('requestfinished', (request) => request.url().endsWith(SPY)),
    release(),
  ]);
  await twoFrames(screen);
  expect(await everythingStored(screen)).toEqual({});
});
