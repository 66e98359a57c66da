import { expect, test } from 'vitest';

import {
  box,
  everyKind,
  manyRecords,
  recordOf,
  roll,
  ROLL_INPUTS,
  sizing,
} from '../src/logic/records/testing/samples';
import { download, entriesOf, everythingStored, fillStorage, store } from './support/stored';
import { appForSuite, expectPhrase, expectResults, expectValues } from './support/suite';

const app = appForSuite({ sofr: 3.5 });

const THREE = [roll(), box(), sizing()].map((content, number) => recordOf(content, number + 1));

async function historyOf(records, device = {}, others = {}) {
  const screen = await app.open('/strategies', device);
  await store(screen, { ...entriesOf(records), ...others });
  await screen.tab('history');
  return screen;
}

/** From the top down: the list recycles its rows, so their order in the page means nothing. */
const titles = (screen) =>
  screen
    .byId('history-row')
    .evaluateAll((rows) =>
      rows
        .sort((a, b) => a.getBoundingClientRect().top - b.getBoundingClientRect().top)
        .map((row) => row.innerText.split('\n')[0]),
    );
const expectTitles = (screen, wanted) => expect.poll(() => titles(screen)).toEqual(wanted);
const rowOf = (screen, title) => screen.byId('history-row').filter({ hasText: title });

async function onRow(screen, title, action) {
  await screen.page.getByRole('button', { name: `Rename or delete ${title}` }).click();
  await screen.press(action);
}

const ROLL_TITLE = 'Roll $1.00 to $3.00, 30 days';

async function saveRoll(screen) {
  await screen.tab('roll');
  await screen.fill(ROLL_INPUTS);
  await screen.press('save');
  await screen.tab('history');
}

test('a German export has semicolons and decimal commas', async () => {
  const screen = await historyOf([recordOf(roll({ buyback: 4.005 }), 1, { title: '=1+1' })], {
    locale: 'de-DE',
  });
  await screen.press('exportCsv');
  expect((await download(screen, 'confirm')).text).toMatch(/;roll;;'=1\+1;.*;-100,5;/);
});

test('filters by type, and each row has its key figure', async () => {
  const screen = await historyOf(THREE);
  await expectTitles(screen, ['Trade 3', 'Trade 2', 'Trade 1']);
  await screen.choose('filter', 'box');
  await expectTitles(screen, ['Trade 2']);
  expect(await screen.text('history-row')).toContain('5.26%');
  await screen.choose('filter', 'strategy');
  await screen.press('showAll');
  await expectTitles(screen, ['Trade 3', 'Trade 2', 'Trade 1']);
});

test('a rename refuses a blank title, and lasts through an update and a restart', async () => {
  const screen = await historyOf(THREE);
  await onRow(screen, 'Trade 1', 'rename');
  await screen.fill({ title: '  ' });
  await screen.press('confirm');
  expect(await screen.text('error-title')).toBe('Enter a title.');
  await screen.fill({ title: 'March <roll>' });
  await screen.press('confirm');

  await rowOf(screen, 'March').click();
  await screen.fill({ newPremium: 4 });
  await screen.press('save');
  await screen.press('confirm');
  await screen.byId('toast').waitFor();
  await screen.go('/history');
  await expectTitles(screen, ['Trade 3', 'Trade 2', 'March <roll>']);
  expect(await rowOf(screen, 'March').innerText()).toContain('$300.00');
});

test('an update refreshes a default title, and Save as new leaves the record alone', async () => {
  const screen = await historyOf([recordOf(roll(), 1, { title: ROLL_TITLE, named: false })]);
  await screen.byId('history-row').click();
  for (const [newPremium, reply] of [
    [4, 'confirm'],
    [5, 'alternative'],
  ]) {
    await screen.fill({ newPremium });
    await screen.press('save');
    await screen.press(reply);
  }
  await screen.tab('history');
  await expectTitles(screen, ['Roll $1.00 to $5.00, 30 days', 'Roll $1.00 to $4.00, 30 days']);
});

test('a swipe reveals Delete, and one Undo brings back several deletions', async () => {
  const screen = await historyOf(THREE);
  const { x, y, width } = await rowOf(screen, 'Trade 2').boundingBox();
  await screen.page.mouse.move(x + width - 10, y + 20);
  await screen.page.mouse.down();
  await screen.page.mouse.move(x + width - 150, y + 20, { steps: 8 });
  await screen.page.mouse.up();
  await screen.press('swipeDelete');
  await onRow(screen, 'Trade 3', 'delete');
  await expectTitles(screen, ['Trade 1']);
  expect(await screen.text('toast')).toContain('2 calculations deleted');

  await screen.press('undo');
  await expectTitles(screen, ['Trade 3', 'Trade 2', 'Trade 1']);
  await screen.go('/history');
  await expectTitles(screen, ['Trade 3', 'Trade 2', 'Trade 1']);
});

test('a finger swipes too', async () => {
  const screen = await historyOf(THREE, { hasTouch: true, isMobile: true });
  const { y } = await rowOf(screen, 'Trade 2').boundingBox();
  const input = await screen.page.context().newCDPSession(screen.page);
  for (const [type, x] of [
    ['touchStart', 300],
    ['touchMove', 270],
    ['touchMove', 230],
    ['touchMove', 180],
    ['touchEnd'],
  ]) {
    await input.send('Input.dispatchTouchEvent', { type, touchPoints: x ? [{ x, y: y + 20 }] : [] });
    // Any faster is a fling, and the browser spends the next tap on stopping it.
    await screen.page.waitForTimeout(150);
  }
  await screen.byId('action-swipeDelete').tap();
  await expectTitles(screen, ['Trade 3', 'Trade 1']);
});

test('a restart during Undo brings nothing back', async () => {
  const screen = await historyOf(THREE);
  await onRow(screen, 'Trade 2', 'delete');
  await screen.byId('action-undo').waitFor();
  await screen.go('/history');
  await expectTitles(screen, ['Trade 3', 'Trade 1']);
});

test('Clear all asks first, and the next Save is listed', async () => {
  const screen = await historyOf(THREE);
  await screen.press('clearHistory');
  await screen.press('cancel');
  await expectTitles(screen, ['Trade 3', 'Trade 2', 'Trade 1']);
  await screen.press('clearHistory');
  await screen.press('confirm');
  await screen.page.getByText('No saved calculations yet').waitFor();
  expect(await everythingStored(screen)).toEqual({});
  await saveRoll(screen);
  await expectTitles(screen, [ROLL_TITLE]);
});

test('a filter goes with the last record', async () => {
  const screen = await historyOf([THREE[1]]);
  await screen.choose('filter', 'box');
  await onRow(screen, 'Trade 2', 'delete');
  await saveRoll(screen);
  await expectTitles(screen, [ROLL_TITLE]);
});

test('the export holds what History finds at that moment', async () => {
  const screen = await historyOf([...THREE, recordOf(everyKind().wheel, 4)]);
  await screen.fill({ search: 'ko' });
  await expectTitles(screen, ['Trade 4']);
  await screen.fill({ search: '' });
  await screen.choose('filter', 'roll');
  await screen.press('exportCsv');
  await saveRoll(screen);
  const { text } = await download(screen, 'confirm');
  expect(text.match(/Trade \d|Roll \$1/g)).toEqual(['Roll $1', 'Trade 1']);
});

test('History counts the changes that the last backup lacks, another tab’s too', async () => {
  const screen = await historyOf(THREE);
  await expectPhrase(screen, 'history-backup', '3 changes, and no backup yet');
  await screen.press('toBackup');
  await download(screen, 'backup');
  await screen.press('back');
  await expectPhrase(screen, 'history-backup', 'holds everything');
  await saveRoll(await screen.otherTab('/roll'));
  await expectPhrase(screen, 'history-backup', 'lacks 1 change');
});

test('opening a record sets a draft aside, where it outlives a restart and a mistaken discard', async () => {
  const screen = await historyOf(THREE);
  await screen.tab('roll');
  await screen.fill({ buyback: '0.77' });
  await screen.go('/history');
  await rowOf(screen, 'Trade 1').click();
  await expectResults(screen, { netCredit: '$200.00' });

  await screen.go('/history');
  await screen.press('discard');
  await screen.press('undo');
  await screen.byId('unsaved-row').click();
  await expectValues(screen, { buyback: '0.77', newPremium: '' });
});

test('one Back leads to the picker, however many strategies were reopened', async () => {
  const { coveredCall, nakedPut, wheel } = everyKind();
  const screen = await app.open('/history');
  await store(screen, entriesOf([wheel, nakedPut, coveredCall].map((each, at) => recordOf(each, at))));
  await screen.go('/history');
  for (const title of ['Trade 0', 'Trade 1', 'Trade 2']) {
    await screen.tab('history');
    await rowOf(screen, title).click();
    await screen.byId('action-breakdown').waitFor();
  }
  await expectResults(screen, { annualized: '24.33%' });
  await screen.press('back');
  await screen.byId('action-iron-condor').waitFor();
});

test('a box keeps the reference that it was saved with', async () => {
  const screen = await historyOf(THREE);
  await screen.tab('box');
  await expect.poll(() => screen.text('result-refRate')).toContain('3.5');
  await screen.tab('history');
  await rowOf(screen, 'Trade 2').click();
  await expect.poll(() => screen.text('result-refRate')).toContain('4.31');
  await expectResults(screen, { spreadBps: '+79.7 bp' });
});

test('unreadable records and drafts are counted and left alone', async () => {
  const odd = {
    'record:cut': '{"format":1,"rec',
    'record:newer': '{"format":99,"record":{}}',
    'draft:wheel': '{"format":1,"val',
  };
  const screen = await historyOf(THREE, {}, odd);
  await expectTitles(screen, ['Trade 3', 'Trade 2', 'Trade 1']);
  expect(await screen.text('history-unreadable')).toContain('2 records cannot be opened');
  await screen.go('/history');
  await expectPhrase(screen, 'history-unreadableDrafts', '1 draft cannot be opened');
  expect(await everythingStored(screen)).toMatchObject(odd);
});

test('a full device says "Not saved" and keeps the inputs', async () => {
  const screen = await app.open('/roll');
  await screen.fill(ROLL_INPUTS);
  await fillStorage(screen);
  await screen.press('save');
  expect(await screen.text('toast')).toContain('Not saved');
  await expectResults(screen, { netCredit: '$200.00' });
});

test('a long history scrolls to its end, and holds few rows at a time, hidden or not', async () => {
  const screen = await historyOf(manyRecords(1000, 3));
  await expect.poll(() => screen.text('history-count')).toBe('1,000 calculations');
  await screen.tab('roll');
  await screen.fill(ROLL_INPUTS);
  await screen.press('save');
  expect(await screen.page.getByTestId('history-row').count()).toBeLessThan(60);

  await screen.tab('history');
  await expect.poll(async () => (await titles(screen))[0]).toMatch(/^Roll/);
  await screen.page.mouse.move(200, 400);
  await expect
    .poll(() => screen.page.mouse.wheel(0, 100_000).then(() => titles(screen)))
    .toContain('Trade 0');
  expect(await screen.page.getByTestId('history-row').count()).toBeLessThan(60);
});
