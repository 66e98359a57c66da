import { SHARES_PER_CONTRACT } from '../numbers/yields';
import type { Part, Row } from './rows';
import { roundShares } from './splits';

/** A part's contracts as they were opened, before any split. */
export const contractsAsOpened = ({ contracts, terms }: Part): number => contracts / terms.multiple;

/** The shares that a part stands for when it closes, or now. */
export const sharesOf = (part: Part): number =>
  roundShares(contractsAsOpened(part) * SHARES_PER_CONTRACT * part.terms.ratio);

/** A closing is counted as on its day. Open contracts are counted as opened, so that they follow a split. */
const typedAsOpened = ({ kind, outcome: { contracts }, terms }: Part): number | null =>
  contracts === null || kind === 'open' ? contracts : contracts / terms.multiple;

/** The contracts, as opened, that an option's outcomes give a count for. */
export const typedContracts = ({ parts }: Row): number =>
  roundShares(parts.reduce((total, part) => total + (typedAsOpened(part) ?? 0), 0));

function countOf({ entry, rolledFrom }: Row, usual: number, free: number): [number, Row['countFrom']] {
  if (entry.contracts !== null) return [entry.contracts, 'typed'];
  if (entry.sizedBy === 'shares' && entry.type === 'call' && free > 0) return [free, 'shares'];
  const rolled =
    entry.sizedBy === 'roll' && rolledFrom?.row.entry.type === entry.type && rolledFrom.part.contracts;
  return rolled ? [rolled, 'roll'] : [usual, 'wheel'];
}

/**
 * Gives an option its contracts, and shares them out: the first outcome without a count takes all that the
 * others leave. `usual` is the wheel's count, and `free` the hundreds of shares that no call covers.
 */
export function count(row: Row, usual: number, free: number) {
  [row.contracts, row.countFrom] = countOf(row, usual, free);
  let left = Math.max(0, row.contracts - typedContracts(row));
  for (const part of row.parts) {
    part.contracts = roundShares((typedAsOpened(part) ?? left) * part.terms.multiple);
    if (part.outcome.contracts === null) left = 0;
  }
}

/** The parts that cover any contracts. */
export const partsInUse = ({ parts }: Row): Part[] => parts.filter(({ contracts }) => contracts > 0);
