import type { Screen } from './app';

export { fixture } from '../../src/logic/import/testing/importing';

/** Presses Choose a file on /strategies/import, and picks this one. */
export async function offerTrades(screen: Screen, content: string | Buffer, name = 'activity.csv') {
  const [chooser] = await Promise.all([screen.page.waitForEvent('filechooser'), screen.press('chooseFile')]);
  await chooser.setFiles({ name, mimeType: 'text/csv', buffer: Buffer.from(content) });
}
