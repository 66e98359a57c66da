import { expect, test } from 'vitest';

import { recordOf, roll } from '../src/logic/records/testing/samples';
import { entriesOf, everythingStored, store } from './support/stored';
import { appForSuite, expectAbsent, expectPhrase, expectResults, expectValues } from './support/suite';
import { COVERED_CALL, ROLL, SIZING } from './support/trades';

const app = appForSuite();

const recordCount = async (screen) =>
  Object.keys(await everythingStored(screen)).filter((key) => key.startsWith('record:')).length;

/** The clock stands still between the halves, so a slow machine cannot stretch them into two taps. */
async function doubleTap({ page }, target, broughtUp: () => Promise<unknown>) {
  await page.getByTestId('tap-shield').first().waitFor({ state: 'detached' });
  await target.click({ trial: true });
  const { x, y, width, height } = await target.boundingBox();
  const now = await page.evaluate(() => Date.now());
  await page.clock.setFixedTime(now);
  await page.clock.pauseAt(now);
  await page.mouse.click(x + width / 2, y + height / 2);
  await page.clock.runFor(150);
  await broughtUp();
  await page.mouse.click(x + width / 2 + 6, y + height / 2 - 4);
  await page.clock.resume();
}

test('the second half of a double tap lands on nothing', async () => {
  const screen = await app.open('/roll', { reducedMotion: 'reduce', viewport: { width: 390, height: 600 } });
  await screen.press('help');
  await doubleTap(screen, screen.byId('action-done'), () => expectAbsent(screen, 'action-done'));
  await screen.fill(ROLL);
  await doubleTap(screen, screen.byId('action-reset'), () => screen.byId('action-confirm').waitFor());
  await screen.press('cancel');
  await doubleTap(screen, screen.byId('action-save'), () => expect.poll(() => recordCount(screen)).toBe(1));

  await store(screen, entriesOf([1, 2, 3].map((number) => recordOf(roll(), number))));
  await screen.tab('history');
  const rows = (count) => expect.poll(() => screen.byId('history-row').count()).toBe(count);
  await rows(4);
  await screen.byId('action-rowActions').first().click();
  await doubleTap(screen, screen.byId('action-delete'), () => rows(3));
  await screen.press('undo');
  await rows(4);
  expect(new URL(screen.page.url()).pathname).toBe('/history');
});

test('a toast never passes over the tabs or Save, where it would take a tap', async () => {
  const screen = await app.open('/roll');
  await screen.fill(ROLL);
  const covered = screen.page.evaluate(async () => {
    const byId = (id) => document.querySelector(`[data-testid="${id}"]`);
    const under = new Set();
    for (let frames = 0; frames < 40; frames += byId('toast') ? 1 : 0) {
      await new Promise(requestAnimationFrame);
      for (const id of ['tab-history', 'action-save']) {
        const { x, y, width, height } = byId(id).getBoundingClientRect();
        const top = document.elementFromPoint(x + width / 3, y + height / 2);
        if (byId('toast')?.contains(top)) under.add(id);
      }
    }
    return [...under];
  });
  await screen.press('save');
  expect(await covered).toEqual([]);
});

test('typing replaces a prefilled number, and a second tap places the caret', async () => {
  const screen = await app.open('/strategies/covered-call', { hasTouch: true });
  const contracts = screen.byId('input-contracts');
  for (const [gesture, typed] of [
    ['click', '3'],
    ['tap', '12'],
  ]) {
    await screen.fill({ dte: 30 });
    await contracts[gesture]();
    await screen.page.keyboard.type(typed);
    await expectValues(screen, { contracts: typed });
  }
  await contracts.click({ position: { x: 12, y: 20 } });
  await screen.page.keyboard.type('5');
  await expectValues(screen, { contracts: '512' });
});

test.each([844, 2400])('the focused field stays put as a notice comes and goes, %d high', async (height) => {
  const screen = await app.open('/sizing', { viewport: { width: 390, height } });
  const field = screen.byId('input-riskPct');
  const top = async () => (await field.boundingBox()).y;
  // Once from a page without the notice, and once from a page that opens with it.
  for (const [start, ...edits] of [
    ['20', '2', '20'],
    ['2', '20', '2'],
  ]) {
    await screen.fill({ ...SIZING, riskPct: start });
    await screen.go('/sizing');
    await screen.page.evaluate(() => document.fonts.ready);
    await field.click();
    const before = await top();
    for (const riskPct of edits) {
      await screen.page.keyboard.press('ControlOrMeta+a');
      await screen.page.keyboard.type(riskPct);
      await expect.poll(() => screen.byId('result-reason').count()).toBe(riskPct === '2' ? 1 : 0);
      await expect.poll(async () => Math.abs((await top()) - before)).toBeLessThanOrEqual(1);
    }
  }
});

test('a long press copies a figure as a spreadsheet reads it', async () => {
  const screen = await app.open('/strategies/covered-call', {
    permissions: ['clipboard-read', 'clipboard-write'],
  });
  async function copied(target) {
    await target.hover();
    const shown = (await target.innerText()).replace('−', '-');
    await screen.page.mouse.down();
    await expectPhrase(screen, 'toast', `Copied ${shown}`);
    await screen.page.mouse.up();
    return screen.page.evaluate(() => navigator.clipboard.readText());
  }
  await screen.fill({ ...COVERED_CALL, 'shortCall.strike': 95 });
  await expectResults(screen, { netProfit: '−$300.00' });
  expect(await copied(screen.byId('result-netProfit'))).toBe('-$300.00');
  await expectAbsent(screen, 'breakdown');
  await screen.fill(COVERED_CALL);
  await expectResults(screen, { breakevens: '$98.00' });
  expect(await copied(screen.byId('result-breakevens'))).toBe('$98.00');
  await screen.press('breakdown');
  expect(await copied(screen.byId('breakdown').getByText('$10,000.00', { exact: true }).first())).toBe(
    '$10,000.00',
  );
});
