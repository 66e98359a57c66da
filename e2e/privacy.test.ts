import { readdirSync } from 'node:fs';
import { sep } from 'node:path';

import { expect, test } from 'vitest';

import { CALCULATOR_IDS } from '../src/logic/records/calculators';
import { WEB_ROOT } from './support/app';
import { download, everythingStored, offerBackup } from './support/stored';
import { appForSuite } from './support/suite';

const app = appForSuite();

/** Typed into the app, and easy to find again. */
const SECRETS = { capital: '7654321', amount: '731.19', title: 'Pension', message: 'Confidential' };
const LOOKUP = /^\/(quote\?symbol=[A-Z.]+|rate\?name=(SOFR|ESTR))$/;
const TABS = ['roll', 'box', 'sizing'];

function record({ page }) {
  const requests = [];
  page.context().on('request', (request) => /^(blob|data):/.test(request.url()) || requests.push(request));
  page.on('websocket', (socket) => expect.unreachable(socket.url()));
  return requests;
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

/** The requests that are not for the app's own files. Fails on a cookie, a body or a typed value in any. */
async function beyondOwnFiles(screen, requests) {
  const ownFiles = new Set([
    '/',
    ...readdirSync(WEB_ROOT, { recursive: true }).map((file) => `/${file.replaceAll(sep, '/')}`),
  ]);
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
    for (const secret of Object.values(SECRETS))
      expect(request.url() + JSON.stringify(headers)).not.toContain(secret);
    if (!ownFiles.has(decodeURIComponent(pathname) + search)) others.push(pathname + search);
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
    await screen.page.evaluate(async () => [sessionStorage.length, await indexedDB.databases()]),
  ).toEqual([0, []]);
});

test('using every screen sends only the two lookups, and Your data lists each one', async () => {
  const screen = await app.open(null);
  const requests = record(screen);
  await screen.go('/');
  await useEveryScreen(screen);

  const sent = await beyondOwnFiles(screen, requests);
  expect(sent.filter((path) => !LOOKUP.test(path))).toEqual([]);
  expect(new Set(sent)).toEqual(new Set(['/quote?symbol=SPY', '/rate?name=SOFR', '/rate?name=ESTR']));
  expect((await screen.text('sent-requests')).match(/\/\S+/g)).toEqual(sent.reverse());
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
