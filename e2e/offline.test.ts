import { execFileSync } from 'node:child_process';
import { cpSync, mkdtempSync, readdirSync, readFileSync, renameSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { gzipSync } from 'node:zlib';

import { chromium } from 'playwright-core';
import { expect, onTestFinished, test } from 'vitest';

import { startBackend } from '../server/testing/backend';
import { ROLL_INPUTS } from '../src/logic/records/testing/samples';
import { STRATEGIES } from '../src/logic/strategies/catalog';
import format1 from '../src/storage/testing/format1.json';
import { drive, WEB_ROOT } from './support/app';
import { launchOptions } from './support/chromium';
import { everythingStored, inLocalStorage, storeAsFormat1 } from './support/stored';
import { appForSuite, expectPhrase, expectValues } from './support/suite';

const app = appForSuite();

const ROUTES = readdirSync('app', { recursive: true })
  .map((file) => `/${file}`.replaceAll('\\', '/'))
  .filter((file) => /\/[^_+/]+\.tsx$/.test(file))
  .map((file) => file.replace(/\/\(tabs\)|(\/index)?\.tsx$/g, '') || '/')
  .flatMap((route) => (route.endsWith('[id]') ? STRATEGIES.map(({ id }) => `/strategies/${id}`) : route));

function scratchFolder() {
  const folder = mkdtempSync(join(tmpdir(), 'offline-'));
  onTestFinished(() => rmSync(folder, { recursive: true, maxRetries: 10 }));
  return folder;
}

/** A browser whose profile is on the disk, as a user's is. */
async function browserOn(profile, url) {
  const context = await chromium.launchPersistentContext(profile, {
    ...launchOptions(),
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
  });
  onTestFinished(() => context.close());
  return drive(context.pages()[0], url);
}

/** Gives the build's scripts new names, as a release does, and its page a mark. The old files are gone. */
function publishNewVersion(root) {
  const scripts = join(root, '_expo/static/js/web');
  const renamed = (text) => text.replace(/(entry|laterScreens)-[0-9a-f]{32}/g, `$1-${'f'.repeat(32)}`);
  for (const name of readdirSync(scripts)) {
    renameSync(join(scripts, name), join(scripts, renamed(name)));
    writeFileSync(join(scripts, renamed(name)), renamed(readFileSync(join(scripts, renamed(name)), 'utf8')));
  }
  const page = renamed(readFileSync(join(root, 'index.html'), 'utf8'));
  writeFileSync(join(root, 'index.html'), page.replace('<html', '<html data-version="2"'));
  execFileSync(process.execPath, ['scripts/serviceWorker.js', root]);
}

const versionOf = ({ page }) => page.locator('html').getAttribute('data-version');

async function saveRoll(screen) {
  await screen.fill(ROLL_INPUTS);
  await screen.press('save');
  await expectPhrase(screen, 'toast', 'Saved');
}

test('after one visit every route opens with the server gone, and the app can be installed', async () => {
  const backend = await startBackend({ webRoot: WEB_ROOT });
  const screen = await browserOn(scratchFolder(), backend.url);
  await screen.go('/');
  await screen.keptOffline();

  const devTools = await screen.page.context().newCDPSession(screen.page);
  expect((await devTools.send('Page.getInstallabilityErrors')).installabilityErrors).toEqual([]);
  for (const path of ['/quote?symbol=SPY', '/rate?name=SOFR']) {
    const reply = await screen.page.goto(backend.url + path);
    expect([reply.fromServiceWorker(), reply.headers()['content-type']]).toEqual([
      false,
      expect.stringContaining('json'),
    ]);
  }

  await backend.close();
  await devTools.send('Network.clearBrowserCache');
  await screen.page.context().setOffline(true);
  const failures = [];
  screen.page.on('requestfailed', (request) => {
    const cutShort = request.failure().errorText === 'net::ERR_ABORTED';
    if (!cutShort && !/\/(quote|rate)\?/.test(request.url())) failures.push(request.url());
  });
  screen.page.on('pageerror', (error) => failures.push(error));
  expect(ROUTES).toEqual(expect.arrayContaining(['/', '/strategies/iron-condor', '/settings/data']));
  for (const route of ROUTES) {
    await screen.go(route);
    expect(await screen.page.locator('#root').innerText(), route).not.toMatch(
      /not been downloaded|no such page|went wrong/,
    );
  }
  await screen.go('/roll');
  await saveRoll(screen);
  expect(failures).toEqual([]);
});

test('a new version leaves the open page alone, takes over at the next start and loses nothing', async () => {
  const root = scratchFolder();
  cpSync(WEB_ROOT, root, { recursive: true, filter: (file) => !file.endsWith('.gz') });
  const backend = await startBackend({ webRoot: root });
  const screen = await browserOn(scratchFolder(), backend.url);
  await screen.go('/roll');
  await screen.keptOffline();
  await saveRoll(screen);

  publishNewVersion(root);
  await screen.page.evaluate(async () => {
    const changed = new Promise((done) => navigator.serviceWorker.addEventListener('controllerchange', done));
    await (await navigator.serviceWorker.ready).update();
    await changed;
  });
  await screen.keptOffline();
  await backend.close();
  await screen.tab('sizing');
  await screen.fill({ strike: 55 });
  expect(await versionOf(screen)).toBeNull();

  await screen.go('/sizing');
  expect(await versionOf(screen)).toBe('2');
  await expectValues(screen, { strike: '55' });
  await screen.tab('history');
  await expectPhrase(screen, 'history-count', /^1 calculation/);
});

test('a record outlives a browser that is killed a second after Save', async () => {
  const profile = scratchFolder();
  const screen = await browserOn(profile, app.backend().url);
  await screen.page.addInitScript(() => {
    navigator.storage.persist = async () => (window.askedToPersist = true);
  });
  const browser = screen.page.context().browser();
  const { processInfo } = await (await browser.newBrowserCDPSession()).send('SystemInfo.getProcessInfo');
  await screen.go('/roll');
  await saveRoll(screen);
  expect(await screen.page.evaluate(() => window.askedToPersist)).toBe(true);
  await screen.page.waitForTimeout(1000);
  const gone = new Promise((resolve) => browser.once('disconnected', resolve));
  // The whole group, so that no storage process is left to finish writing.
  process.kill(-processInfo.find(({ type }) => type === 'browser').id, 'SIGKILL');
  await gone;

  const again = await browserOn(profile, app.backend().url);
  await again.go('/history');
  await expectPhrase(again, 'history-count', /^1 calculation/);
});

test('records in localStorage move to the database as they are, and other tabs follow each change', async () => {
  const records = Object.entries(format1).filter(([key]) => key.startsWith('record:'));
  const released = Object.fromEntries(records.map(([key, record]) => [key, JSON.stringify(record)]));
  const screen = await app.open('/roll');
  await storeAsFormat1(screen, released);
  await screen.go('/history');
  await expectPhrase(screen, 'history-count', `${records.length} calculations`);
  expect([await inLocalStorage(screen), await everythingStored(screen)]).toEqual([{}, released]);

  const other = await screen.otherTab('/roll');
  await saveRoll(other);
  await expectPhrase(screen, 'history-count', `${records.length + 1} calculations`);
  await Promise.all([screen.go('/settings/feedback'), other.go('/settings/feedback')]);
  await other.fill({ message: 'Add calendars' });
  await expectValues(screen, { message: 'Add calendars' });
});

test('the first screen needs one download of at most 450 KB, and the rest arrives with the connection', async () => {
  const screen = await app.open(null);
  await screen.page.route('**/laterScreens-*', (route) => route.abort());
  await screen.go('/');
  const scripts = await screen.page
    .locator('body > script[src]')
    .evaluateAll((all) => all.map(({ src }) => src));
  const sizes = scripts.map((src) => gzipSync(readFileSync(join(WEB_ROOT, new URL(src).pathname))).length);
  expect(sizes).toHaveLength(1);
  expect(sizes[0]).toBeLessThanOrEqual(450_000);

  await screen.tab('roll');
  await screen.page.getByText('has not been downloaded').waitFor();
  await screen.page.context().setOffline(true);
  await screen.page.unrouteAll();
  await screen.page.context().setOffline(false);
  await saveRoll(screen);
});

test('the tab labels stay whole above a bottom safe area', async () => {
  const screen = await app.open(null);
  const devTools = await screen.page.context().newCDPSession(screen.page);
  await devTools.send('Emulation.setSafeAreaInsetsOverride', { insets: { bottom: 34 } });
  await screen.go('/');
  const label = screen.byId('tab-history').getByText('History');
  await expect.poll(async () => (await label.boundingBox()).y).toBeLessThan(844 - 34 - 10);
  expect((await label.boundingBox()).height).toBeGreaterThanOrEqual(10);
});
