import type { Calculation } from './calculation';

/** A backup that is older than this many changes comes back beside its record, which loses nothing. */
const MOST_REMEMBERED = 1000;

/** A record after a change. Its `updatedAt` is later than the old one even if the clock went back. */
export const nextVersion = (
  before: Calculation,
  after: Calculation,
  version: string,
  now: Date,
): Calculation => ({
  ...after,
  updatedAt: new Date(Math.max(now.getTime(), Date.parse(before.updatedAt) + 1)).toISOString(),
  version,
  supersedes: [...before.supersedes, before.version].slice(-MOST_REMEMBERED),
});
