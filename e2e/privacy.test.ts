import { readdirSync } from 'node:fs';
import { sep } from 'node:path';

import { expect, test } from 'vitest';

import { CALCULATOR_IDS } from '../src/logic/records/calculators';
import { WEB_ROOT } from './support/app';
import { fixture, offerTrades } from './support/importing';
import { download, everythingStored, offerBackup, store } from './support/stored';
import { appForSuite, expectPhrase } from './support/suite';

const app = appForSuite({ quotes: { SPY: 512.34, ABC: 47.25 } });
const WITH_WORKER = { serviceWorkers: 'allow' };

/** Typed into the app, and easy to find again. */
const SECRETS = { capital: '7654321', amount: '731.19', title: 'Pension', message: 'Confidential' };
/** In the imported file, and no part of its trades. */
const ACCOUNT = ['Rainy Day', 'Z07734001'];
const LOOKUP = /^\/(quote\?symbol=[A-Z.]+|rate\?name=(SOFR|ESTR))$/;
const TABS = ['roll', 'box', 'sizing'];

function record({ page }) {
  const requests = [];
  page.context().on('request', (request) => /^(blob|data):/.test(request.url()) || requests.push(request));
  page.on('websocket', (socket) => expect.unreachable(socket.url()));
  return requests;
}

/** Imports a broker's file, and uses My wheels on it. */
async function importWheels(screen) {
  await screen.press('wheel');
  await screen.press('importWheels');
  await offerTrades(screen, fixture('fidelity'));
  await screen.press('confirm');
  await screen.byId('wheel-row').waitFor();
  await screen.press('income');
  await screen.press('back');
  await download(screen, 'exportTrades');
}

async function refreshPrices(screen) {
  await screen.press('refreshPrices');
  await screen.byId('outcome').or(screen.page.getByText('1 price refreshed')).waitFor();
}

async function useEveryScreen(screen) {
  for (const id of CALCULATOR_IDS.filter((each) => !TABS.includes(each))) {
    await screen.press(id);
    if (id === 'covered-call') {
      await screen.fill({ ticker: 'spy' });
      await screen.choose('ticker', 'SPY');
      await screen.fill({
        underlyingPrice: SECRETS.amount,
        'shortCall.strike': 740,
        'shortCall.premium': 2,
        dte: 30,
      });
      await screen.press('save');
      await download(screen, 'share');
    } else {
      await screen.fill({ contracts: 3 });
    }
    await screen.page.goBack();
  }
  await importWheels(screen);
  await refreshPrices(screen);
  await screen.tab('roll');
  await screen.fill({ buyback: 1, newPremium: SECRETS.amount });
  await screen.press('help');
  await screen.press('done');
  await screen.tab('box');
  await screen.fill({ lowK: 4000, highK: 5000, dte: 365, premium: 95000 });
  await screen.choose('index', 'DAX');
  await screen.tab('sizing');
  await screen.fill({ capital: SECRETS.capital, riskPct: 20, marginPerContract: 3000 });
  await screen.press('save');

  await screen.tab('history');
  await screen.byId('action-rowActions').first().click();
  await screen.press('rename');
  await screen.fill({ title: SECRETS.title });
  await screen.press('confirm');
  await screen.press('exportCsv');
  await download(screen, 'confirm');

  await screen.press('settings');
  await screen.fill({ defaultFees: SECRETS.amount });
  await screen.press('removeAds');
  await screen.press('feedback');
  await screen.fill({ message: SECRETS.message });
  await screen.press('copy');
  await screen.press('back');
  await screen.press('yourData');
  await offerBackup(screen, (await download(screen, 'backup')).text);
  await screen.press('confirm');
  await screen.byId('outcome').waitFor();
}

const OWN_FILES = new Set([
  '/',
  ...readdirSync(WEB_ROOT, { recursive: true }).map((file) => `/${file.replaceAll(sep, '/')}`),
]);

/** The worker marks a file that it keeps with the hash of its content. */
function isOwnFile(url) {
  const { pathname, search } = new URL(url);
  return OWN_FILES.has(decodeURIComponent(pathname)) && /^(\?__WB_REVISION__=[0-9a-f]+)?$/.test(search);
}

/** The requests that are not for the app's own files. Fails on a cookie, a body or a typed value in any. */
async function beyondOwnFiles(screen, requests) {
  const others = [];
  for (const request of requests) {
    const headers = await request.allHeaders();
    const { origin, pathname, search } = new URL(request.url());
    expect([origin, request.method(), request.postData(), headers.cookie]).toEqual([
      app.backend().url,
      'GET',
      null,
      undefined,
    ]);
    for (const secret of [...Object.values(SECRETS), ...ACCOUNT])
      expect(request.url() + JSON.stringify(headers)).not.toContain(secret);
    if (!isOwnFile(request.url())) others.push(pathname + search);
  }
  expect(await screen.page.context().cookies()).toEqual([]);
  return others;
}

test('the first launch asks nothing and stores nothing', async () => {
  const screen = await app.open('/');
  await screen.byId('action-covered-call').waitFor();
  expect(await screen.page.getByRole('dialog').count()).toBe(0);
  expect(await everythingStored(screen)).toEqual({});
  expect(
    await screen.page.evaluate(async () => [sessionStorage.length, (await indexedDB.databases()).length]),
  ).toEqual([0, 1]);
});

test('using every screen sends only the two lookups, Your data lists each, and the worker keeps none', async () => {
  const screen = await app.open(null, WITH_WORKER);
  const requests = record(screen);
  await screen.go('/');
  await screen.keptOffline();
  await useEveryScreen(screen);

  const sent = await beyondOwnFiles(screen, requests);
  expect(sent.filter((path) => !LOOKUP.test(path))).toEqual([]);
  expect(new Set(sent)).toEqual(
    new Set(['/quote?symbol=SPY', '/quote?symbol=ABC', '/rate?name=SOFR', '/rate?name=ESTR']),
  );
  if (sent.length > 5) await screen.press('allRequests');
  expect((await screen.text('sent-requests')).match(/\/\S+/g)).toEqual(sent.reverse());

  const byWorker = requests.filter((request) => request.serviceWorker());
  expect(byWorker.length).toBeGreaterThan(5);
  expect(await beyondOwnFiles(screen, byWorker)).toEqual([]);
  const kept = await screen.page.evaluate(async () => {
    const lists = await Promise.all(
      (await caches.keys()).map(async (name) => (await caches.open(name)).keys()),
    );
    return lists.flat().map(({ url }) => url);
  });
  expect(kept.length).toBeGreaterThan(5);
  expect(kept.filter((url) => !isOwnFile(url))).toEqual([]);
});

test('an import and My wheels send nothing and keep no account, and Refresh prices sends only the ticker', async () => {
  const screen = await app.open(null);
  const requests = record(screen);
  await screen.go('/');
  await importWheels(screen);
  await screen.byId('wheel-row').click();
  await screen.byId('input-ticker').waitFor();
  await screen.go('/strategies/wheels');
  await screen.byId('wheel-row').waitFor();
  const pages = ['/strategies/wheels'];
  expect(await beyondOwnFiles(screen, requests)).toEqual(pages);
  const stored = JSON.stringify(await everythingStored(screen));
  expect([stored.includes('ABC'), ACCOUNT.filter((text) => stored.includes(text))]).toEqual([true, []]);

  await refreshPrices(screen);
  await expectPhrase(screen, 'wheel-row', '47.25');
  expect(await beyondOwnFiles(screen, requests)).toEqual([...pages, '/quote?symbol=ABC']);
});

test('with the settings cut short, nothing is requested', async () => {
  const screen = await app.open('/');
  await store(screen, { settings: '{"theme":"dark","stayOff' });
  const requests = record(screen);
  await screen.go('/');
  await screen.press('covered-call');
  await screen.fill({ ticker: 'spy' });
  await screen.choose('ticker', 'SPY');
  await expectPhrase(screen, 'result-quoteStatus', 'Stay offline');
  await screen.tab('box');
  await screen.fill({ lowK: 4000, highK: 5000, dte: 365, premium: 95000 });
  await expectPhrase(screen, 'result-rate', '5.26');
  expect(await beyondOwnFiles(screen, requests)).toEqual([]);
});

test('"Stay offline" lasts through a restart and stops both lookups', async () => {
  const screen = await app.open('/settings/data');
  await screen.page.getByRole('switch', { name: 'Stay offline' }).click();
  const requests = record(screen);
  await screen.go('/');
  await useEveryScreen(screen);
  expect(await beyondOwnFiles(screen, requests)).toEqual([]);
  expect(await screen.text('sent-requests')).toBe('None');
});

test('every screen works when the connection drops after the first', async () => {
  const screen = await app.open('/');
  await screen.page.waitForLoadState('networkidle');
  await screen.page.context().setOffline(true);
  await useEveryScreen(screen);
  expect(await screen.text('sent-requests')).toBe('None');
});
