import type { Problems } from '../forms/problem';
import type { WheelResult } from './calculator';
import type { Row } from './rows';

/** A timeline longer than this folds down to its latest rows. */
const LONGEST_UNFOLDED = 12;
const LATEST_SHOWN = 6;

/** How many of a timeline's first rows fold away. */
export const foldedCount = (rows: readonly Row[]): number =>
  rows.length > LONGEST_UNFOLDED ? rows.length - LATEST_SHOWN : 0;

export const entryIndexOf = (path: string): number | null =>
  path.startsWith('cycles.') ? Number(path.split('.')[1]) : null;

/** The entries that hold figures back, which stay in sight however early they are. */
export function entriesToMend({ needs }: WheelResult, problems: Problems): Set<number | null> {
  const waiting = [...needs].filter(([, need]) => need !== 'cover' && need !== 'uncovers');
  return new Set([...waiting.map(([index]) => index), ...Object.keys(problems).map(entryIndexOf)]);
}
