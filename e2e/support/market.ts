import { expect } from 'vitest';

import type { Screen } from './app';
import { everythingStored } from './stored';

const DAY_MS = 86_400_000;

/** Starts the page's clock at a moment, from which it runs on. Call it before `go`. */
export const startClockAt = ({ page }: Screen, moment: string) => page.clock.install({ time: moment });

export const daysBefore = (moment: string, days: number) =>
  new Date(Date.parse(moment) - days * DAY_MS).toISOString();

/** Holds back the requests for a path. The function in the answer lets them go on to the backend. */
export async function holdBack({ page }: Screen, path: string) {
  let release = () => {};
  const released = new Promise<void>((resolve) => (release = resolve));
  await page.route(
    (url) => url.pathname + url.search === path,
    (route) => released.then(() => route.continue()).catch(() => {}),
  );
  return release;
}

/** Time for the page to act on what it has received. */
export const twoFrames = ({ page }: Screen) =>
  page.evaluate(() => new Promise((done) => requestAnimationFrame(() => requestAnimationFrame(done))));

/** Waits until a reply is in the device's cache, and the screen has acted on it. */
export async function replyTaken(screen: Screen, key: string) {
  await expect.poll(() => everythingStored(screen)).toHaveProperty([key]);
  await twoFrames(screen);
}
