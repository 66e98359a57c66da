import { COUNT, readField } from '../forms/fields';
import type { Separators } from '../numbers/separators';
import type { TypedEntry } from './edits';
import { shareOut } from './parts';

/** Shares out an entry's contracts as they are typed, even while other fields cannot be read. */
export function typedShares(entry: TypedEntry, wheelContracts: string, separators: Separators) {
  const count = (text: string) => {
    const read = readField(text, COUNT, separators);
    return typeof read === 'number' ? read : null;
  };
  const usual = count(wheelContracts);
  const { counts, rest } = shareOut(
    entry.outcomes.map((outcome) => ({ contracts: count(outcome.contracts) })),
    count(entry.contracts) ?? usual ?? 1,
  );
  /** An outcome that covers nothing stays out of sight until it does. */
  const inUse = entry.outcomes.map(
    (outcome, at) => at === 0 || outcome.contracts !== '' || (counts[at] ?? 0) > 0,
  );
  return { counts, rest, inUse, usual };
}
