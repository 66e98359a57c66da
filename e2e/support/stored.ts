import { readFile } from 'node:fs/promises';

import type { Calculation } from '../../src/logic/records/calculation';
import { toStored } from '../../src/logic/records/stored';
import type { Screen } from './app';

export const entriesOf = (records: Calculation[]) =>
  Object.fromEntries(records.map((record) => [`record:${record.id}`, toStored(record).text]));

export const store = ({ page }: Screen, entries: Record<string, string>) =>
  page.evaluate(
    (all) => Object.entries(all).forEach(([key, text]) => localStorage.setItem(key, text)),
    entries,
  );

export const everythingStored = ({ page }: Screen): Promise<Record<string, string>> =>
  page.evaluate(() => ({ ...localStorage }));

/** Leaves no room for another character. */
export const fillStorage = ({ page }: Screen) =>
  page.evaluate(() => {
    let filler = '';
    for (let size = 2 ** 23; size >= 1; size /= 2) {
      try {
        localStorage.setItem('filler', filler + 'x'.repeat(size));
        filler += 'x'.repeat(size);
      } catch {}
    }
  });

/** Presses an action and answers with the file that it downloads. */
export async function download(screen: Screen, action: string) {
  const [file] = await Promise.all([screen.page.waitForEvent('download'), screen.press(action)]);
  const bytes = await readFile(await file.path());
  return { name: file.suggestedFilename(), bytes, text: bytes.toString() };
}

export async function offerBackup(screen: Screen, text: string, name = 'backup.json') {
  const [chooser] = await Promise.all([screen.page.waitForEvent('filechooser'), screen.press('restore')]);
  await chooser.setFiles({ name, mimeType: 'application/octet-stream', buffer: Buffer.from(text) });
}
