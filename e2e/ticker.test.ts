import { expect, test } from 'vitest';

import { daysBefore, holdBack, replyTaken, startClockAt } from './support/market';
import { store } from './support/stored';
import { appForSuite, expectAbsent, expectPhrase, expectResults, expectValues } from './support/suite';

const NOW = '2025-03-17T15:00:00Z';
const SPY = '/quote?symbol=SPY';

const app = appForSuite({
  quotes: { SPY: 512.34, AAPL: 213.49, 'BRK.B': 487.65, WXYZ: 7.5 },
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

test('Enter looks up an unlisted symbol, which is a match from then on', async () => {
  const screen = await openCoveredCall();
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

test('one symbol’s quote does not stay on as the price of a symbol that has none', async () => {
  const screen = await openCoveredCall();
  await pick(screen, 'SPY');
  await expectValues(screen, { underlyingPrice: '512.34' });
  await screen.page.context().setOffline(true);
  await pick(screen, 'AAPL');
  await expectPhrase(screen, 'result-quoteStatus', 'needs a connection');
  await expectValues(screen, { ticker: 'AAPL', underlyingPrice: '' });
});

test('after a restart a looked-up price has its date again, and is still no other symbol’s', async () => {
  const screen = await openCoveredCall();
  await pick(screen, 'SPY');
  await expectValues(screen, { underlyingPrice: '512.34' });
  await screen.page.clock.setFixedTime(daysBefore(NOW, -4));
  await screen.go('/strategies/covered-call');
  await expectResults(screen, { quoteStatus: 'SPY price as of 14 Mar 2025 (stale)' });
  await screen.fill({ 'shortCall.strike': 520, 'shortCall.premium': 4 });
  const onImage = screen.page.waitForFunction(() =>
    document.querySelector('[data-testid="share-card"]')?.textContent.includes('14 Mar 2025 (stale)'),
  );
  await screen.press('share');
  await onImage;

  await pick(screen, 'ZZZQ');
  await expectPhrase(screen, 'result-quoteStatus', 'Unknown symbol ZZZQ');
  await expectValues(screen, { underlyingPrice: '' });
});

test('when the backend refuses, an earlier price serves, and without one the price is typed', async () => {
  const screen = await openCoveredCall();
  await pick(screen, 'SPY');
  await replyTaken(screen, 'quote:SPY');
  await refuseQuotes(screen);
  await screen.go('/strategies/naked-put');

  await pick(screen, 'AAPL');
  await expectResults(screen, { quoteStatus: 'Price lookup needs a connection; enter the price by hand' });
  await expectValues(screen, { underlyingPrice: '' });
  await Promise.all([screen.page.waitForEvent('requestfailed'), pick(screen, 'SPY')]);
  await expectValues(screen, { underlyingPrice: '512.34' });
  await expectResults(screen, { quoteStatus: 'SPY price as of 14 Mar 2025' });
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
