import type { Screen } from './app';

export const CLIPBOARD = { permissions: ['clipboard-read', 'clipboard-write'] };

export async function copiedOrder(screen: Screen) {
  await screen.press('copyOrder');
  return screen.page.evaluate(() => navigator.clipboard.readText());
}

export async function addQuote(screen: Screen, at: number, expiry: string, points: number | string) {
  await screen.press('addQuote');
  await screen.press(`expiry.${expiry}`);
  await screen.fill({ [`quotes.${at}.points`]: points });
}
