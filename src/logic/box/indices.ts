import type { RateName } from '@contract/replies';

import type { Currency } from '../numbers/format';

export const INDEX_NAMES = ['SPX', 'XSP', 'NDX', 'RUT', 'DAX', 'SX5E'] as const;
export type IndexName = (typeof INDEX_NAMES)[number];

export const DEFAULT_INDEX: IndexName = 'SPX';

export type Market = 'US' | 'Eurex';

export interface IndexContract {
  currency: Currency;
  multiplier: number;
  reference: RateName;
  market: Market;
  /** The steps of a box's price in points, each with the price that it starts from, highest first. */
  priceSteps: readonly (readonly [from: number, step: number])[];
  /** The classes that the index is listed in. They settle at different times, so a box must stay in one. */
  roots: readonly string[];
  /** The expiries that it is likely to list: so many monthly ones, then quarterly ones, then Decembers. */
  listed: { monthly: number; quarterly: number; yearly: number };
  /** For strikes that the app chooses: a round one to start from, their spacings, and the widest box. */
  strikes: { low: number; steps: readonly number[]; widest: number };
}

const US = {
  currency: '$',
  multiplier: 100,
  reference: 'SOFR',
  market: 'US',
  priceSteps: [[0, 0.01]],
} as const;
const EUREX = {
  currency: '€',
  reference: 'ESTR',
  market: 'Eurex',
  listed: { monthly: 3, quarterly: 11, yearly: 2 },
} as const;

export const INDICES: Record<IndexName, IndexContract> = {
  SPX: {
    ...US,
    roots: ['SPX', 'SPXW'],
    listed: { monthly: 13, quarterly: 2, yearly: 4 },
    strikes: { low: 5000, steps: [100, 50, 25], widest: 3000 },
  },
  XSP: {
    ...US,
    roots: ['XSP'],
    listed: { monthly: 6, quarterly: 2, yearly: 2 },
    strikes: { low: 500, steps: [10, 5], widest: 300 },
  },
  NDX: {
    ...US,
    roots: ['NDX', 'NDXP'],
    listed: { monthly: 7, quarterly: 3, yearly: 4 },
    strikes: { low: 20_000, steps: [500, 100], widest: 8000 },
  },
  RUT: {
    ...US,
    roots: ['RUT', 'RUTW'],
    listed: { monthly: 4, quarterly: 3, yearly: 2 },
    strikes: { low: 1500, steps: [100, 50], widest: 1500 },
  },
  DAX: {
    ...EUREX,
    multiplier: 5,
    // The order book's. Whether four legs may step finer is unconfirmed, and these are valid either way.
    priceSteps: [
      [250, 1],
      [25, 0.5],
      [0, 0.1],
    ],
    roots: ['ODAX'],
    strikes: { low: 20_000, steps: [1000, 200], widest: 6000 },
  },
  SX5E: {
    ...EUREX,
    multiplier: 10,
    priceSteps: [[0, 0.1]],
    roots: ['OESX'],
    strikes: { low: 4000, steps: [100, 50], widest: 2000 },
  },
};
