import equal from 'fast-deep-equal';

import type { Format } from '@/logic/numbers/format';
import type { Draft } from '@/logic/records/draft';
import { draftText, fromDraftText, type StoredDraft } from '@/logic/records/storedDraft';

import type { Desk } from './desk';

export const unsavedDrafts = (desk: Desk): Draft[] =>
  Object.values(desk.state.getState().drafts).filter(desk.isUnsaved);

/** The unsaved work for a backup, with the drafts that cannot be read. */
export const draftsToCarry = (desk: Desk, format: Format): StoredDraft[] => [
  ...unsavedDrafts(desk).map((draft) => ({ id: draft.id, text: draftText(draft, format.separators), draft })),
  ...desk.state.getState().unreadable,
];

/** Those of a backup's drafts that this device does not hold already. */
export function draftsLacking(
  desk: Desk,
  carried: readonly { id: string; text: string }[],
  format: Format,
): StoredDraft[] {
  const { drafts, unreadable } = desk.state.getState();
  const isHeld = ({ text, draft }: StoredDraft) =>
    draft
      ? Object.values(drafts).some(
          (mine) => mine.calculator === draft.calculator && equal(mine.values, draft.values),
        )
      : unreadable.some((mine) => mine.text === text);
  return carried.map(({ id, text }) => fromDraftText(id, text, format)).filter((stored) => !isHeld(stored));
}

/** Each comes in under a new id, beside whatever has become of it here. Rejects when storage fails. */
export async function takeInDrafts(
  desk: Desk,
  lacking: readonly StoredDraft[],
  newId: () => string,
): Promise<void> {
  for (const stored of lacking) {
    if (stored.draft) await desk.putBack({ ...stored.draft, id: newId() });
    else await desk.keepUnreadable({ ...stored, id: newId() });
  }
}
