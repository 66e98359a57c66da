import type { Entry, Outcome } from '../../wheel/inputs';
import { exact } from '../fill';

/** An outcome that names other entries by id, where a stored one names them by key. */
export interface PortableOutcome extends Omit<Outcome, 'after' | 'rolledTo'> {
  /** The entry that it came after, and by how little, which orders it among other closings there. */
  after: readonly [id: string, offset: number] | null;
  rolledTo: string | null;
}

/** An entry that means the same in any list, so that lists can be compared and joined. */
export interface Portable extends Omit<Entry, 'key' | 'outcomes'> {
  /** Its source, if it has one. */
  id: string;
  outcomes: PortableOutcome[];
}

export function toPortable(entries: readonly Entry[], wheelId: string): Portable[] {
  const idOf = ({ source, key }: Entry) => source ?? `${wheelId} ${key}`;
  const newestFirst = [...entries].sort((a, b) => b.key - a.key);
  const outcomeOf = ({ after, rolledTo, ...rest }: Outcome): PortableOutcome => {
    const anchor = after ? newestFirst.find(({ key }) => key <= after) : undefined;
    const next = rolledTo ? entries.find(({ key }) => key === rolledTo) : undefined;
    const offset = after - (anchor?.key ?? 0);
    return {
      ...rest,
      after: anchor ? [idOf(anchor), exact(offset < 1 ? offset : 0.9 + offset / 1e5)] : null,
      rolledTo: next ? idOf(next) : null,
    };
  };
  return entries.map((entry) => {
    const { key, outcomes, ...rest } = entry;
    return { ...rest, id: idOf(entry), outcomes: outcomes.map(outcomeOf) };
  });
}

export function toEntries(list: readonly Portable[]): Entry[] {
  const keys = new Map<string | null | undefined, number>(list.map(({ id }, at) => [id, at + 1]));
  return list.map(({ id, outcomes, ...rest }, at) => ({
    ...rest,
    key: at + 1,
    outcomes: outcomes.map(({ after, rolledTo, ...outcome }) => ({
      ...outcome,
      after: after && keys.has(after[0]) ? exact(keys.get(after[0])! + after[1]) : 0,
      rolledTo: keys.get(rolledTo) ?? 0,
    })),
  }));
}
