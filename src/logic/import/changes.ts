import { kindOf, MAX_TITLE, type Content, type WheelRecord } from '../records/calculation';
import { solvedContent } from '../records/content';
import type { Offer } from './offer';
import type { Plan } from './plan';
import type { Work } from './work';

/** 'both' and 'replace' answer the question that a ticker with rivals asks; 'add' does not. */
export type Choice = 'skip' | 'add' | 'both' | 'replace';
/** By ticker. One that is not named is skipped. */
export type Choices = Record<string, Choice>;

export const canBeTaken = ({ newRows, warnings }: Offer): boolean =>
  newRows > 0 && !warnings.some(({ kind }) => kind === 'tooLong');

export function isTaken(offer: Offer, choices: Choices): boolean {
  const choice = choices[offer.ticker] ?? 'skip';
  return canBeTaken(offer) && choice !== 'skip' && (choice !== 'add' || offer.rivals.length === 0);
}

const ticked = (offers: readonly Offer[]): Choices =>
  Object.fromEntries(
    offers
      .filter((offer) => canBeTaken(offer) && offer.rivals.length === 0)
      .map(({ ticker }) => [ticker, 'add']),
  );

export const allTicked = ({ offers }: Plan): Choices => ticked(offers);

/** Leaves unticked what is no wheel, and what would be incomplete. */
export const firstChoices = ({ offers }: Plan): Choices =>
  ticked(
    offers.filter(
      ({ warnings }) => !warnings.some(({ kind }) => kind === 'spreads' || kind === 'unreadable'),
    ),
  );

/** A wheel to add (no record), to change, or to delete (no content). */
export interface Change {
  record: WheelRecord | null;
  content: Content | null;
  title?: string;
}

export function* changesFor({ offers }: Plan, choices: Choices): Work<Change[]> {
  const changes: Change[] = [];
  for (const [done, offer] of offers.entries()) {
    if (!isTaken(offer, choices)) continue;
    for (const { record, inputs: make, title } of offer.wheels) {
      const inputs = make?.();
      if (!inputs) continue;
      // One that clashes with an edit is kept without figures, and its page says what to mend.
      const content =
        solvedContent('wheel', inputs) ?? ({ ...kindOf('wheel'), inputs, outputs: {} } as Content);
      changes.push({ record, content, title: title?.slice(0, MAX_TITLE) });
      yield done / offers.length;
    }
    const gone = [...offer.absorbed, ...(choices[offer.ticker] === 'replace' ? offer.rivals : [])];
    changes.push(...gone.map((record) => ({ record, content: null })));
  }
  return changes;
}
