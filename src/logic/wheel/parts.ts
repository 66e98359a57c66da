import type { Entry, Outcome } from './inputs';

/** Some of a cycle's contracts, and how they ended. */
export interface Part extends Outcome {
  contracts: number;
  /** Its place among the cycle's outcomes. Null for the rest, which count as expired. */
  outcomeIndex: number | null;
}

export const countedContracts = (outcomes: readonly Pick<Outcome, 'contracts'>[]): number =>
  outcomes.reduce((total, outcome) => total + (outcome.contracts ?? 0), 0);

/** How many contracts each outcome covers: the first without a count takes all that the others leave. */
export function shareOut(outcomes: readonly Pick<Outcome, 'contracts'>[], sold: number) {
  const left = Math.max(0, sold - countedContracts(outcomes));
  const taker = outcomes.findIndex((outcome) => outcome.contracts === null);
  return {
    counts: outcomes.map((outcome, index) => outcome.contracts ?? (index === taker ? left : 0)),
    rest: taker < 0 ? left : 0,
  };
}

export function partsOf({ outcomes }: Entry, sold: number): Part[] {
  const { counts, rest } = shareOut(outcomes, sold);
  const { date = null, after = null } = outcomes[outcomes.length - 1] ?? {};
  const parts: Part[] = [
    ...outcomes.map((outcome, index) => ({ ...outcome, contracts: counts[index] ?? 0, outcomeIndex: index })),
    {
      kind: 'expired',
      contracts: rest,
      date,
      after,
      lot: null,
      buyback: null,
      fees: null,
      outcomeIndex: null,
    },
  ];
  return parts.filter((part) => part.contracts > 0);
}
