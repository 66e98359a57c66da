import { expect, test } from 'vitest';

import { appForSuite } from './support/suite';

const app = appForSuite();

const showBanner = (screen) =>
  screen.page.getByTestId('ad-slot').evaluate((slot) => {
    slot.innerHTML = '<div id="banner" style="width:320px;height:50px;background:#f0f">Stand-in</div>';
  });

/** The ids of the elements that, scrolled just into view, still lie under or behind the banner. */
const coveredByBanner = (screen) =>
  screen.byId(/^(input-|result-|action-save|tab-)/).evaluateAll((elements) => {
    const banner = document.getElementById('banner');
    const covered = elements.filter((element) => {
      element.scrollIntoView({ block: 'nearest' });
      const [box, ad] = [element.getBoundingClientRect(), banner.getBoundingClientRect()];
      return box.bottom > ad.top + 1 && box.top < ad.bottom - 1;
    });
    return { checked: elements.length, covered: covered.map((element) => element.dataset.testid) };
  });

test.each([
  [320, 568],
  [390, 844],
])('a banner covers no input or result at %i wide', async (width, height) => {
  const screen = await app.open(null, { viewport: { width, height } });
  for (const route of ['/strategies/iron-condor', '/strategies/wheel', '/roll', '/box', '/sizing']) {
    await screen.go(route);
    await showBanner(screen);
    const banner = await screen.page.locator('#banner').boundingBox();
    expect(banner.height).toBe(50);
    expect(banner.y + banner.height).toBeLessThanOrEqual((await screen.byId('tab-roll').boundingBox()).y);

    const { checked, covered } = await coveredByBanner(screen);
    expect(checked).toBeGreaterThan(8);
    expect(covered, route).toEqual([]);
  }
});

test('the local slot takes no room, and is gone for good once ads are removed', async () => {
  const screen = await app.open('/roll');
  const slot = screen.page.getByTestId('ad-slot');
  expect(await slot.evaluate((element) => element.offsetHeight)).toBe(0);
  await screen.press('settings');
  await screen.press('removeAds');
  await expect.poll(() => slot.count()).toBe(0);
  await screen.go('/roll');
  expect(await slot.count()).toBe(0);
});
