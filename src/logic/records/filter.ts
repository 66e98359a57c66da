import type { Calculation } from './calculation';

export type ShownKind = Calculation['kind'] | 'all';

export const ofKind = (records: readonly Calculation[], kind: ShownKind): readonly Calculation[] =>
  kind === 'all' ? records : records.filter((record) => record.kind === kind);
