import { expect, test } from 'vitest';

import { expo } from '../app.json';
import { recordOf, roll } from '../src/logic/records/testing/samples';
import { DARK_PAGE, LIGHT_PAGE } from './support/colours';
import { entriesOf, everythingStored, fillStorage, store } from './support/stored';
import { appForSuite } from './support/suite';

const app = appForSuite();

const ground = ({ page }) => page.evaluate(() => getComputedStyle(document.body).backgroundColor);

test('the theme follows the system until one is chosen', async () => {
  const screen = await app.open('/settings', { colorScheme: 'dark' });
  expect(await ground(screen)).toBe(DARK_PAGE);
  await screen.page.emulateMedia({ colorScheme: 'light' });
  await expect.poll(() => ground(screen)).toBe(LIGHT_PAGE);
  await screen.choose('theme', 'dark');
  await expect.poll(() => ground(screen)).toBe(DARK_PAGE);
});

test('no frame of a restart shows the other theme', async () => {
  const screen = await app.open('/settings');
  await screen.choose('theme', 'dark');
  await screen.page.addInitScript(() => {
    window.grounds = new Set();
    const sample = () => {
      const shown = document.body ? document.elementsFromPoint(4, 300) : [];
      const colours = shown.map((each) => getComputedStyle(each).backgroundColor);
      const topmost = colours.find((colour) => colour !== 'rgba(0, 0, 0, 0)');
      if (topmost) window.grounds.add(topmost);
      requestAnimationFrame(sample);
    };
    requestAnimationFrame(sample);
  });
  await screen.go('/roll');
  await screen.fill({ buyback: 1 });
  expect(await screen.page.evaluate(() => [...window.grounds])).toEqual([DARK_PAGE]);
});

test('defaults apply to new calculations only', async () => {
  const screen = await app.open('/roll');
  await screen.fill({ buyback: 1 });
  await screen.press('settings');
  await screen.fill({ defaultContracts: 4, defaultFees: '1,30' });
  await screen.press('back');
  expect(await screen.value('contracts')).toBe('1');
  await screen.go('/strategies/covered-call');
  expect([await screen.value('contracts'), await screen.value('fees')]).toEqual(['4', '1.30']);
});

test('a default that is refused says why and changes nothing', async () => {
  const screen = await app.open('/settings');
  await screen.byId('input-defaultContracts').click();
  await screen.page.keyboard.press('ControlOrMeta+a');
  await screen.page.keyboard.type('2.5');
  expect(await screen.text('error-defaultContracts')).toBe('Must be a whole number.');
  await screen.go('/settings');
  expect(await screen.value('defaultContracts')).toBe('1');
});

test('shows the version and that the figures are not advice, and leads back when opened directly', async () => {
  const screen = await app.open('/settings/data');
  await screen.press('back');
  await screen.page.getByText(expo.version, { exact: true }).waitFor();
  await screen.page.getByText(/not investment advice/).waitFor();
  await screen.press('back');
  await expect.poll(() => screen.page.url()).toMatch(/\/strategies$/);
});

test('the purchase shows failure and success, and says that nothing is charged', async () => {
  const screen = await app.open('/settings');
  const expectAfter = async (action, text) => {
    await screen.press(action);
    await expect.poll(() => screen.text('toast')).toContain(text);
  };
  await screen.page.getByText(/nothing is charged/).waitFor();
  await expectAfter('restorePurchase', 'No earlier purchase');
  await fillStorage(screen);
  await expectAfter('removeAds', 'failed');
  await screen.page.evaluate(() => localStorage.removeItem('filler'));
  await expectAfter('removeAds', 'Ads removed');
  await expectAfter('restorePurchase', 'Purchase restored');
});

test('feedback outlives a restart and can be copied', async () => {
  const screen = await app.open('/settings/feedback', { permissions: ['clipboard-read', 'clipboard-write'] });
  await screen.choose('category', 'suggestion');
  await screen.fill({ message: 'Add calendars & ratios' });
  await screen.go('/settings/feedback');
  await screen.press('copy');
  await screen.byId('toast').waitFor();
  expect(await screen.page.evaluate(() => navigator.clipboard.readText())).toBe(
    `Options Premium Calculator: Suggestion\n\nAdd calendars & ratios\n\nApp version ${expo.version}`,
  );
});

test('browser tabs share the feedback draft', async () => {
  const first = await app.open('/settings/feedback');
  const second = await first.otherTab('/settings/feedback');
  await first.fill({ message: 'Add calendars' });
  await expect.poll(() => second.value('message')).toBe('Add calendars');
});

test('Erase everything empties storage and the open calculators', async () => {
  const screen = await app.open('/box');
  await store(screen, entriesOf([recordOf(roll(), 1)]));
  await screen.fill({ lowK: 4000 });
  await expect.poll(() => screen.text('result-refRate')).toContain('4.31');
  await screen.press('settings');
  await screen.choose('theme', 'dark');
  await screen.press('yourData');
  await expect.poll(() => screen.text('stored-records')).toBe('1 item · 1 KB');

  await screen.press('erase');
  await screen.press('confirm');
  await expect.poll(() => screen.text('stored-records')).toBe('None');
  expect([await everythingStored(screen), await ground(screen)]).toEqual([{}, LIGHT_PAGE]);
  await screen.press('back');
  await screen.press('back');
  expect(await screen.value('lowK')).toBe('');
});

test('a hidden tab is out of the keyboard’s reach', async () => {
  const screen = await app.open('/roll');
  await screen.tab('sizing');
  const reached = new Set();
  for (let presses = 0; presses < 40; presses += 1) {
    await screen.page.keyboard.press('Tab');
    reached.add(await screen.page.evaluate(() => document.activeElement.dataset.testid));
  }
  expect(reached).toContain('input-capital');
  expect(reached).not.toContain('input-buyback');
});

test('an unknown address leads to the calculators', async () => {
  const screen = await app.open('/nowhere');
  await screen.press('start');
  await expect.poll(() => screen.page.url()).toMatch(/\/strategies$/);
});
