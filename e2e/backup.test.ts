import { expect, test } from 'vitest';

import { everyKind, recordOf } from '../src/logic/records/testing/samples';
import { download, entriesOf, everythingStored, fillStorage, offerBackup, store } from './support/stored';
import { appForSuite, expectPhrase, expectResults, expectValues } from './support/suite';

const app = appForSuite();

const RECORDS = Object.entries(everyKind()).map(([name, content], number) =>
  recordOf(content, number, { title: `Saved ${name}` }),
);
/** Tall enough for the whole list. */
const TALL = { viewport: { width: 390, height: 1500 } };

async function oldPhone() {
  const screen = await app.open('/settings', TALL);
  await store(screen, entriesOf(RECORDS));
  await screen.choose('theme', 'dark');
  await screen.press('removeAds');
  await screen.press('yourData');
  return { screen, backup: await download(screen, 'backup') };
}

/** The order and the wheel's rows are painted after the result card, so this reads until nothing changes. */
async function settledFigures(screen, before = '') {
  const figures = await screen
    .byId(/^result-/)
    .evaluateAll((all) => Object.fromEntries(all.map((each) => [each.dataset.testid, each.innerText])));
  if (JSON.stringify(figures) === before) return figures;
  await screen.page.waitForTimeout(200);
  return settledFigures(screen, JSON.stringify(figures));
}

async function figuresOfEveryRecord(screen) {
  await screen.go('/history');
  const figures = {};
  for (const { title } of RECORDS) {
    await screen.byId('history-row').filter({ hasText: title }).click();
    await screen.byId('action-breakdown').waitFor();
    figures[title] = await settledFigures(screen);
    await screen.tab('history');
  }
  return figures;
}

test('a backup moved to a fresh profile reopens every kind of record with identical figures', async () => {
  const { screen: before, backup } = await oldPhone();
  expect(backup.name).toMatch(/^options-backup-.*\.json$/);
  await before.page.getByText(/^Last made/).waitFor();

  const after = await app.open('/settings/data', TALL);
  await offerBackup(after, backup.text);
  await expectResults(after, { new: '13', updated: '0', unchanged: '0' });
  await after.press('confirm');
  expect(await after.text('outcome')).toContain('13 new calculations');
  const stored = await everythingStored(after);
  expect(JSON.parse(stored.settings).theme).toBe('dark');
  expect(stored['purchase:adsRemoved']).toBeUndefined();

  const figures = await figuresOfEveryRecord(after);
  expect(figures).toEqual(await figuresOfEveryRecord(before));
  expect(figures['Saved wheel']).toMatchObject({
    'result-breakevens': '$44.40',
    'result-allInBreakeven': '$44.04',
  });
  expect(figures['Saved deposit']['result-spreadBps']).toMatch(/^\+6\.0/);
});

test('a wheel changed on both phones is kept in both versions, and unsaved work comes along', async () => {
  const [a, b] = [await app.open('/history'), await app.open('/history')];
  for (const phone of [a, b]) {
    await store(phone, entriesOf([recordOf(everyKind().wheel, 1, { title: 'KO' })]));
    await phone.go('/history');
  }
  await b.byId('history-row').click();
  await b.press('addCycle');
  await b.page.keyboard.type('1');
  await b.tab('history');
  await expectPhrase(b, 'history-row', '$43.40');

  await a.press('rowActions');
  await a.press('rename');
  await a.fill({ title: 'Cola' });
  await a.press('confirm');
  await a.tab('roll');
  await a.fill({ buyback: '0.77' });
  await a.go('/settings/data');

  await b.press('toBackup');
  await offerBackup(b, (await download(a, 'backup')).text);
  await expectResults(b, { keptBoth: '1', unsaved: '1' });
  await expectPhrase(b, 'result-keptBothNames', '• KO');
  await b.press('confirm');
  await b.byId('outcome').waitFor();
  await b.press('back');
  for (const row of [/^KO.*\$43\.40/, /^Cola \(from backup\).*\$44\.40/])
    await b.byId('history-row').filter({ hasText: row }).waitFor();
  await b.tab('roll');
  await expectValues(b, { buyback: '0.77' });
});

test('twice is the same as once, whatever the file’s name, mark and line ends', async () => {
  const { backup } = await oldPhone();
  const screen = await app.open('/settings/data');
  await offerBackup(screen, backup.text);
  await screen.press('confirm');
  await screen.byId('outcome').waitFor();
  const once = await everythingStored(screen);

  await offerBackup(
    screen,
    `\ufeff${JSON.stringify(JSON.parse(backup.text), null, 1).replaceAll('\n', '\r\n')}`,
    'copy (2).txt',
  );
  await expectResults(screen, { new: '0', updated: '0', unchanged: '13' });
  await screen.press('confirm');
  await screen.byId('outcome').waitFor();
  expect(await everythingStored(screen)).toEqual(once);
});

test('a wrong file gets its cause named, and changes nothing', async () => {
  const { screen, backup } = await oldPhone();
  const stored = await everythingStored(screen);
  for (const [text, cause] of [
    ['\ufeffid,kind,strategy,title\r\n1,roll,,A\r\n', 'CSV'],
    [backup.text.slice(0, 3000), 'cut off'],
    [JSON.stringify({ ...JSON.parse(backup.text), format: 99 }), 'newer version'],
    [backup.text.padEnd(21 * 1024 * 1024), 'over 20 MB'],
  ]) {
    await offerBackup(screen, text);
    await expect.poll(() => screen.text('outcome')).toContain(cause);
  }
  expect(await everythingStored(screen)).toEqual(stored);
});

test('a full device can still make a backup', async () => {
  const screen = await app.open('/settings/data');
  await store(screen, entriesOf(RECORDS));
  await fillStorage(screen);
  expect(JSON.parse((await download(screen, 'backup')).text).records).toHaveLength(13);
});
