import { create } from 'zustand';

import { chooseDocument, shareText } from '@/device/files';
import { changesFor, type Change, type Choices } from '@/logic/import/changes';
import { readFile, type FileContents } from '@/logic/import/file/readFile';
import { planImport, type Plan } from '@/logic/import/plan';
import { MAX_FILE_BYTES, Refused } from '@/logic/import/refusal';
import { templateCsv } from '@/logic/import/template';
import { inTurns, stretch, type Work } from '@/logic/import/work';
import { format } from '@/state/format';
import { historyStorage, library } from '@/state/history';
import type { Revision } from '@/storage/history';

export interface Preview {
  fileName: string;
  contents: FileContents;
  plan: Plan;
}

export type OnProgress = (fraction: number) => void;

/** Null when the user backs out or stops it. Writes nothing. Rejects with `Refused` for a file at fault. */
export async function previewFile(onProgress: OnProgress, signal: AbortSignal): Promise<Preview | null> {
  const file = await chooseDocument();
  if (!file) return null;
  let text: string;
  try {
    if (file.size > MAX_FILE_BYTES) throw new Refused({ cause: 'tooLarge' });
    onProgress(0);
    text = await file.text().catch(() => Promise.reject(new Refused({ cause: 'notOpened' })));
  } finally {
    file.release();
  }
  const stored = await historyStorage.listOf('wheel');
  function* work(fileName: string): Work<Preview> {
    const contents = yield* stretch(0, 0.6, readFile(text));
    return { fileName, contents, plan: yield* stretch(0.6, 1, planImport(contents, stored)) };
  }
  return inTurns(work(file.name), onProgress, signal);
}

/** The same file, taken as another account's. */
export async function inAccount(
  preview: Preview,
  account: number,
  onProgress: OnProgress,
  signal: AbortSignal,
): Promise<Preview | null> {
  const stored = await historyStorage.listOf('wheel');
  const plan = await inTurns(planImport(preview.contents, stored, account), onProgress, signal);
  return plan && { ...preview, plan };
}

/** What undoes the last import, for as long as the app runs. */
export const useLastImport = create<{ undo: Revision[] | null }>(() => ({ undo: null }));

function revisionOf({ record, content, title }: Change): Revision {
  if (!content || record) return { before: record, after: content && library.withContent(record!, content) };
  // A title that the app would give anyway is left to follow the wheel.
  const untitled = library.recordFor(content);
  return {
    before: null,
    after: title && title !== untitled.title ? library.recordFor(content, title) : untitled,
  };
}

/** Works from what is stored now, not what the preview saw. Answers with the number of wheels written. */
export async function confirmImport(
  { contents, plan: { account } }: Preview,
  choices: Choices,
  onProgress: OnProgress,
): Promise<number> {
  const stored = await historyStorage.listOf('wheel');
  function* work(): Work<Change[]> {
    const plan = yield* stretch(0, 0.3, planImport(contents, stored, account));
    return yield* stretch(0.3, 0.8, changesFor(plan, choices));
  }
  const changes = (await inTurns(work(), onProgress)) ?? [];
  useLastImport.setState({ undo: await library.reviseAll(changes.map(revisionOf)) });
  return changes.filter(({ content }) => content).length;
}

export async function undoImport(): Promise<void> {
  await library.reviseAll(useLastImport.getState().undo ?? []);
  useLastImport.setState({ undo: null });
}

export const shareTemplate = (): Promise<void> =>
  shareText(templateCsv(format.separators), 'options-trades-template.csv', 'text/csv');
