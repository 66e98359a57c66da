export interface LastBackup {
  lastBackupAt: string | null;
  /** How much restores have brought in since then that is dated before it. */
  restoredSince: number;
}

/** A record, or a piece of unsaved work. */
type Work = { updatedAt: string } | { touchedAt: string };

const changedAt = (work: Work) => Date.parse('updatedAt' in work ? work.updatedAt : work.touchedAt);

const countLater = (work: readonly Work[], moment: string | null) =>
  work.filter((each) => moment === null || changedAt(each) > Date.parse(moment)).length;

export const changesLacking = ({ lastBackupAt, restoredSince }: LastBackup, work: readonly Work[]): number =>
  countLater(work, lastBackupAt) + restoredSince;

export const afterRestoring = (
  { lastBackupAt, restoredSince }: LastBackup,
  work: readonly Work[],
): LastBackup => ({
  lastBackupAt,
  restoredSince: restoredSince + work.length - countLater(work, lastBackupAt),
});
