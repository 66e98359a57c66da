import { readFile } from 'node:fs/promises';

import type { Calculation } from '../../src/logic/records/calculation';
import { toStored } from '../../src/logic/records/stored';
import type { Screen } from './app';

export const entriesOf = (records: Calculation[]) =>
  Object.fromEntries(records.map((record) => [`record:${record.id}`, toStored(record).text]));

type Entries = Record<string, string>;

/** The app's own database. This is text, since the TypeScript loader would add its helpers to a function. */
const withRecords = (mode: IDBTransactionMode, work: string) => `new Promise((resolve, reject) => {
  const opening = indexedDB.open('options-premium-calculator', 1);
  opening.onupgradeneeded = () => opening.result.createObjectStore('records');
  opening.onerror = () => reject(opening.error);
  opening.onsuccess = () => {
    const transaction = opening.result.transaction('records', '${mode}');
    const records = transaction.objectStore('records');
    const requests = ${work};
    transaction.oncomplete = () => resolve(requests.map((request) => request.result));
    transaction.onabort = () => reject(transaction.error);
    opening.result.close();
  };
})`;

/** Puts every entry in localStorage, where format 1 keeps its records too. */
export const storeAsFormat1 = ({ page }: Screen, entries: Entries) =>
  page.evaluate(
    (all) => Object.entries(all).forEach(([key, text]) => localStorage.setItem(key, text)),
    entries,
  );

/** Puts each entry where the app keeps it. */
export async function store(screen: Screen, entries: Entries): Promise<void> {
  const records = Object.entries(entries).filter(([key]) => key.startsWith('record:'));
  const others = Object.entries(entries).filter(([key]) => !key.startsWith('record:'));
  await storeAsFormat1(screen, Object.fromEntries(others));
  await screen.page.evaluate(
    withRecords('readwrite', `${JSON.stringify(records)}.map(([key, text]) => records.put(text, key))`),
  );
}

export const inLocalStorage = ({ page }: Screen): Promise<Entries> =>
  page.evaluate(() => ({ ...localStorage }));

export async function everythingStored(screen: Screen): Promise<Entries> {
  const [keys, texts] = await screen.page.evaluate<[string[], string[]]>(
    withRecords('readonly', '[records.getAllKeys(), records.getAll()]'),
  );
  return {
    ...(await inLocalStorage(screen)),
    ...Object.fromEntries(keys.map((key, at) => [key, texts[at]!])),
  };
}

/** Leaves no room for another character, until the page is loaded again. Answers with a way to make room. */
export async function fillStorage({ page }: Screen): Promise<() => Promise<void>> {
  await page.evaluate(() => {
    let filler = '';
    for (let size = 2 ** 23; size >= 1; size /= 2) {
      try {
        localStorage.setItem('filler', filler + 'x'.repeat(size));
        filler += 'x'.repeat(size);
      } catch {}
    }
  });
  // Chromium remembers for a while that there was room, so a lowered quota would not bite at once.
  await page.evaluate(`{
    const { put } = IDBObjectStore.prototype;
    IDBObjectStore.prototype.put = function (...parts) {
      if (localStorage.filler) throw new DOMException('The disk is full.', 'QuotaExceededError');
      return put.apply(this, parts);
    };
  }`);
  return () => page.evaluate(() => localStorage.removeItem('filler'));
}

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
