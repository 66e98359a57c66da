import { expect, test } from 'vitest';

import { faults } from '../server/testing/faults';
import { daysBefore, holdBack, replyTaken, startClockAt } from './support/market';
import { store } from './support/stored';
import { appForSuite, expectAbsent, expectPhrase, expectResults, expectValues } from './support/suite';
import { BOX } from './support/trades';

const NOW = '2025-03-17T15:00:00Z';
const SOFR = '/rate?name=SOFR';

const app = appForSuite({ sofr: 4.31, estr: -0.549, date: '2025-03-14' });
/** A backend of its own, since one that has had a rate keeps serving it through an outage. */
const neverServed = appForSuite();

/** West of Greenwich, where a date read as midnight UTC would show as the day before. */
async function openApp() {
  const screen = await app.open(null, { timezoneId: 'America/Los_Angeles' });
  await startClockAt(screen, NOW);
  await screen.go('/roll');
  return screen;
}

const cacheSofr = (screen, effectiveDate, daysAgo) =>
  store(screen, {
    'rate:SOFR': JSON.stringify({
      name: 'SOFR',
      ratePct: 4,
      effectiveDate,
      fetchedAt: daysBefore(NOW, daysAgo),
    }),
  });

async function fillNegativeDax(screen) {
  await screen.choose('index', 'DAX');
  await screen.choose('mode', 'debit');
  await screen.fill({ lowK: 20000, highK: 21000, dte: 365, premium: 5025 });
}

test('a negative €STR', async () => {
  const screen = await openApp();
  await screen.tab('box');
  await fillNegativeDax(screen);
  await expectResults(screen, {
    rate: '−0.4975%',
    refRate: '−0.549%',
    refEffective: '−0.5551%',
    spreadBps: '+5.8 bp',
    refDate: '€STR as of 14 Mar 2025',
  });
});

test('a typed reference replaces the published one, and is labelled as typed', async () => {
  const screen = await openApp();
  await screen.tab('box');
  await screen.fill({ ...BOX, manualRefRate: 5 });
  // (1 + 0.05 ÷ 360)^365 − 1
  await expectResults(screen, { refRate: '5.00%', refEffective: '5.1998%', spreadBps: '+6.3 bp' });
  await expectPhrase(screen, 'result-refDate', /typed.*overnight/);
  expect(await screen.page.getByText('Federal Reserve Bank').count()).toBe(0);

  await screen.choose('manualRefKind', 'annual');
  await expectResults(screen, { refEffective: '5.0000%', spreadBps: '+26.3 bp' });
  await expectPhrase(screen, 'result-refDate', /typed.*annual/);

  await screen.fill({ manualRefRate: '' });
  await expectResults(screen, { refRate: '4.31%', refDate: 'SOFR as of 14 Mar 2025' });
});

test('with the source down and nothing cached, the comparison waits for a typed rate or for the source', async () => {
  neverServed.backend().sources.nyFed.play(faults.htmlError);
  const screen = await neverServed.open('/roll');
  const [reply] = await Promise.all([screen.page.waitForResponse(/\/rate\?/), screen.tab('box')]);
  expect(reply.status()).toBe(502);
  await screen.fill(BOX);
  await expectResults(screen, { rate: '5.2632%' });
  await screen.page.getByText('No SOFR rate is on this device').waitFor();
  for (const name of ['refRate', 'spreadBps', 'comparison']) await expectAbsent(screen, `result-${name}`);

  await screen.fill({ manualRefRate: '4.31' });
  await expectResults(screen, { spreadBps: '+79.7 bp' });

  await screen.fill({ manualRefRate: '' });
  await Promise.all([screen.page.waitForResponse(/\/rate\?/), screen.press('retryRate')]);
  neverServed.backend().sources.nyFed.play();
  neverServed.backend().passSeconds(3600);
  await expectPhrase(screen, 'result-refDate', 'SOFR as of');
});

test('the rate arrives by itself when the connection comes back', async () => {
  const screen = await openApp();
  await screen.page.context().setOffline(true);
  await screen.tab('box');
  await screen.fill(BOX);
  await screen.page.getByText('No SOFR rate is on this device').waitFor();
  await screen.page.context().setOffline(false);
  await expectResults(screen, { spreadBps: '+79.7 bp' });
});

test.each([
  ['fetched two days ago', '2025-03-13', 2, 'SOFR as of 13 Mar 2025'],
  ['fetched four days ago', '2025-03-12', 4, 'SOFR as of 12 Mar 2025 (stale)'],
  ['dated ten days ago', '2025-03-07', 0, 'SOFR as of 7 Mar 2025 (stale)'],
])('a rate %s shows before the backend answers, and is then refreshed', async (_, date, daysAgo, label) => {
  const screen = await openApp();
  await cacheSofr(screen, date, daysAgo);
  const release = await holdBack(screen, SOFR);
  const failed = [];
  screen.page.on('requestfailed', (request) => failed.push(request.url()));
  await screen.tab('box');
  await expectResults(screen, { refRate: '4.00%', refDate: label });
  // The request is still waiting: the cached rate did not come as its fallback.
  expect(failed).toEqual([]);

  release();
  await expectResults(screen, { refRate: '4.31%', refDate: 'SOFR as of 14 Mar 2025' });
});

test('a late SOFR does not replace the €STR of the index chosen since', async () => {
  const screen = await openApp();
  const release = await holdBack(screen, SOFR);
  await screen.tab('box');
  await fillNegativeDax(screen);
  await expectResults(screen, { refRate: '−0.549%' });
  release();
  await replyTaken(screen, 'rate:SOFR');
  await expectResults(screen, { refRate: '−0.549%', spreadBps: '+5.8 bp' });
});

test('a late SOFR does not replace a rate typed since', async () => {
  const screen = await openApp();
  const release = await holdBack(screen, SOFR);
  await screen.tab('box');
  await screen.fill({ ...BOX, manualRefRate: 5 });
  release();
  await replyTaken(screen, 'rate:SOFR');
  await expectResults(screen, { refRate: '5.00%', spreadBps: '+6.3 bp' });
});

test('a rate typed for dollars is not compared with a euro box', async () => {
  const screen = await app.open('/box');
  await screen.fill({ ...BOX, manualRefRate: 5 });
  await screen.choose('index', 'NDX');
  await expectResults(screen, { refRate: '5.00%' });

  await screen.fill({ premium: '' });
  await screen.choose('index', 'DAX');
  await expectResults(screen, { refRate: '−0.549%' });
  await screen.press('undo');
  await expectResults(screen, { refRate: '5.00%' });
  expect(await screen.byId('choice-index-NDX').getAttribute('aria-checked')).toBe('true');
});

test('the margin rate and a Treasury stand beside SOFR, and the margin rate is remembered by currency', async () => {
  const screen = await app.open('/box');
  await screen.fill({ ...BOX, marginRate: 6, bondYield: 4.83 });
  // 95,000 at 6.2558% and at 4.8883%, against 5,000 of interest.
  await expectResults(screen, {
    'against.margin': '$943.06 less',
    'against.treasury': '$356.09 more',
    spreadBps: '+79.7 bp',
  });
  await screen.press('reset');
  await screen.press('confirm');
  await screen.go('/box');
  await expectValues(screen, { marginRate: '6.00', bondYield: '' });
  await screen.choose('index', 'DAX');
  await expectValues(screen, { marginRate: '' });
});
