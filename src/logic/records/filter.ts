import type { Calculation } from './calculation';

export type KindFilter = Calculation['kind'] | 'all';

export const ofKind = (records: readonly Calculation[], kind: KindFilter): readonly Calculation[] =>
  kind === 'all' ? records : records.filter((record) => record.kind === kind);
