import { expect, test } from 'vitest';

import { DARK_PAGE, LIGHT_PAGE } from './support/colours';
import { download } from './support/stored';
import { appForSuite, expectAbsent, expectPhrase, expectResults } from './support/suite';
import { BOX, COVERED_CALL, enterSimpleWheel, ROLL } from './support/trades';

const app = appForSuite();

/** Shares, and answers with the file, the words on the card and what the browser decodes from the file. */
async function shareImage(screen) {
  const card = await screen.page.evaluateHandle(() => {
    const seen = {};
    new MutationObserver((_, observer) => {
      const shown = document.querySelector('[data-testid="share-card"]');
      if (!shown) return;
      Object.assign(seen, {
        words: shown.textContent.replace(/\s/g, ' '),
        shape: shown.offsetHeight / shown.offsetWidth,
      });
      observer.disconnect();
    }).observe(document.body, { childList: true, subtree: true });
    return seen;
  });
  const { name, bytes } = await download(screen, 'share');
  await expectAbsent(screen, 'share-card');

  const picture = await screen.page.evaluate(async (base64) => {
    const bitmap = await createImageBitmap(new Blob([Uint8Array.from(atob(base64), (c) => c.charCodeAt(0))]));
    const { width, height } = bitmap;
    const canvas = new OffscreenCanvas(width, height).getContext('2d');
    canvas.drawImage(bitmap, 0, 0);
    const colourAt = (x, y) => `rgb(${canvas.getImageData(x, y, 1, 1).data.slice(0, 3).join(', ')})`;
    const coloursIn = (tenth) =>
      new Set(new Uint32Array(canvas.getImageData(0, (tenth * height) / 10, width, height / 10).data.buffer))
        .size;
    return {
      width,
      height,
      corners: [colourAt(4, 4), colourAt(width - 5, height - 5)],
      fewestColours: Math.min(...Array.from({ length: 10 }, (_, tenth) => coloursIn(tenth))),
    };
  }, bytes.toString('base64'));
  return { name, bytes, ...picture, ...(await card.jsonValue()) };
}

test.each([
  {
    route: '/strategies/covered-call',
    enter: (screen) => screen.fill(COVERED_CALL),
    words: ['Covered call', '$700.00', '24.33%', '$98.00'],
  },
  { route: '/strategies/wheel', enter: enterSimpleWheel, words: ['wheel', '$47.00'] },
  { route: '/roll', enter: (screen) => screen.fill(ROLL), words: ['$200.00', '243.33%'] },
  {
    route: '/box',
    enter: (screen) => screen.fill(BOX).then(() => expectResults(screen, { refRate: '4.31%' })),
    words: ['SPX', '5.2632%', '+79.7 bp', 'Federal Reserve Bank of New York'],
  },
])('$route downloads its whole card as a PNG', async ({ route, enter, words }) => {
  const screen = await app.open(route);
  await enter(screen);
  const image = await shareImage(screen);

  expect(image.name).toMatch(new RegExp(`^${route.split('/').pop()}-\\d{4}-\\d\\d-\\d\\d\\.png$`));
  expect(image.bytes.subarray(1, 4).toString()).toBe('PNG');
  for (const phrase of words) expect(image.words).toContain(phrase);
  expect(image.width).toBeGreaterThan(1000);
  expect(image.height / image.width).toBeCloseTo(image.shape, 1);
  expect(image.corners).toEqual([LIGHT_PAGE, LIGHT_PAGE]);
  // Smoothed text and lines bring many shades; a part that was not drawn has one or two.
  expect(image.fewestColours).toBeGreaterThan(20);
});

test('a scrolled page on a small screen gives the same image', async () => {
  const screen = await app.open('/strategies/covered-call');
  await screen.fill(COVERED_CALL);
  const unscrolled = await shareImage(screen);

  await screen.page.setViewportSize({ width: 320, height: 360 });
  await screen.byId('action-share').evaluate((button) => button.scrollIntoView({ block: 'center' }));
  expect((await screen.byId('result-netProfit').boundingBox()).y).toBeLessThan(20);
  const scrolled = await shareImage(screen);
  expect([scrolled.width, scrolled.height]).toEqual([unscrolled.width, unscrolled.height]);
  expect(scrolled.bytes.equals(unscrolled.bytes)).toBe(true);
});

test('an image is dated by the day that its days are counted from', async () => {
  const screen = await app.open(null);
  await screen.page.clock.setFixedTime('2027-01-06T12:00:00');
  await screen.go('/strategies/covered-call');
  await screen.fill({ ...COVERED_CALL, expiry: '2027-02-05' });
  await screen.page.clock.setFixedTime('2027-01-27T12:00:00');
  expect((await shareImage(screen)).words).toMatch(/6 Jan 2027.*5 Feb 2027.*30 days/);
});

test('the image is in the chosen theme', async () => {
  const screen = await app.open('/roll');
  await screen.fill(ROLL);
  await screen.press('settings');
  await screen.choose('theme', 'dark');
  await screen.press('back');
  const image = await shareImage(screen);
  expect(image.corners).toEqual([DARK_PAGE, DARK_PAGE]);
  expect(image.fewestColours).toBeGreaterThan(20);
});

test('with no result or a bad field, Share says what to do', async () => {
  const screen = await app.open('/roll');
  await screen.press('share');
  await expectPhrase(screen, 'toast', 'Fill in the inputs');
  await screen.fill({ ...ROLL, buyback: 'abc' });
  await screen.press('share');
  await expectPhrase(screen, 'toast', 'Fix the field');
  await expectAbsent(screen, 'share-card');
});

test('an image is made with no connection', async () => {
  const screen = await app.open('/roll');
  await screen.page.waitForLoadState('networkidle');
  await screen.page.context().setOffline(true);
  await screen.fill(ROLL);
  expect((await shareImage(screen)).fewestColours).toBeGreaterThan(20);
});
