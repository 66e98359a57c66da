import type { RateName } from '@contract/replies';

import type { Currency } from '../numbers/format';

export const INDEX_NAMES = ['SPX', 'XSP', 'NDX', 'RUT', 'DAX', 'SX5E'] as const;
export type IndexName = (typeof INDEX_NAMES)[number];

export const DEFAULT_INDEX: IndexName = 'SPX';

export interface IndexContract {
  currency: Currency;
  multiplier: number;
  /** The smallest step of a box's price, in points. */
  tick: number;
  reference: RateName;
  market: 'US' | 'Eurex';
}

const US: IndexContract = { currency: '$', multiplier: 100, tick: 0.01, reference: 'SOFR', market: 'US' };
const EUREX = { currency: '€', tick: 0.1, reference: 'ESTR', market: 'Eurex' } as const;

export const INDICES: Record<IndexName, IndexContract> = {
  SPX: US,
  XSP: US,
  NDX: US,
  RUT: US,
  DAX: { ...EUREX, multiplier: 5 },
  SX5E: { ...EUREX, multiplier: 10 },
};
