import { describe, expect, test } from 'vitest';

import { findClipped } from './support/clipping';
import { appForSuite } from './support/suite';
import { TOURS } from './support/tour';

const app = appForSuite();

describe.each([
  ['320 wide', 320, 16],
  ['390 wide with text at twice its size', 390, 32],
])('nothing is clipped at %s', (_, width, fontSize) => {
  test.each(Object.entries(TOURS))('%s', async (_, tour) => {
    const screen = await app.open(null, { viewport: { width, height: 640 } });
    const devTools = await screen.page.context().newCDPSession(screen.page);
    await devTools.send('Page.enable');
    await devTools.send('Page.setFontSizes', { fontSizes: { standard: fontSize } });

    await tour(screen, async (stop) => {
      await screen.page.evaluate(() => document.fonts.ready);
      await expect.poll(() => screen.page.evaluate(findClipped), { message: stop }).toEqual([]);
    });
  });
});

test('text follows the browser’s text size', async () => {
  const screen = await app.open(null);
  const devTools = await screen.page.context().newCDPSession(screen.page);
  await devTools.send('Page.enable');
  await devTools.send('Page.setFontSizes', { fontSizes: { standard: 32 } });
  await screen.go('/roll');
  expect(await screen.byId('input-buyback').evaluate((field) => getComputedStyle(field).fontSize)).toBe(
    '34px',
  );
});
