import { decimal, given, ZERO, type Decimal } from '../numbers/decimal';
import { SHARES_PER_CONTRACT } from '../numbers/yields';
import { contractsAsOpened, count, partsInUse } from './counts';
import type { WheelInputs } from './inputs';
import type { Closing, Row } from './rows';

/** What the typed basis contributes, once the shares that a listed put bought are taken out of it. */
export interface OpeningLot {
  shares: number;
  cost: Decimal | null;
  /** The put premium that a broker's basis had taken off, which `cost` has back. */
  premiumAddedBack: Decimal | null;
  /** The puts that those premiums came from. */
  putsInBasis: Row[];
  /** Shares that the basis stood for and that an assignment buys at its strike instead. */
  sharesFromPuts: number;
  /** The put, not marked as assigned, that a broker's basis is taken to come from. */
  unmarkedPut: Row | null;
  /** Assignments whose shares may or may not be the typed ones. */
  questions: Closing[];
}

export const NO_LOT: OpeningLot = {
  shares: 0,
  cost: ZERO,
  premiumAddedBack: ZERO,
  putsInBasis: [],
  sharesFromPuts: 0,
  unmarkedPut: null,
  questions: [],
};

/** With no put marked as assigned, a broker's basis comes from the last one before the calls begin. */
function unmarkedAssignment(rows: readonly Row[]): Closing[] {
  const firstCall = rows.findIndex(({ entry }) => entry.type === 'call');
  const row = rows
    .slice(0, firstCall < 0 ? undefined : firstCall)
    .filter(({ entry }) => entry.type === 'put' && entry.outcomes.length === 0)
    .pop();
  return row ? partsInUse(row).map((part) => ({ row, part })) : [];
}

/** When shares go out before any have come in, they were the typed ones, and no later put bought those. */
export function heldFromTheStart(rows: readonly Row[]): boolean {
  const firstMove = rows.find(
    ({ entry: { type, strike, outcomes } }) =>
      type === 'purchase' || type === 'sale' || (strike && outcomes.some(({ kind }) => kind === 'assigned')),
  )?.entry.type;
  return firstMove === 'sale' || firstMove === 'call' || firstMove === 'boughtPut';
}

/** `contracts` is the wheel's own count, each of which stands for a hundred shares at the basis. */
export function openingLot(
  basis: number,
  kind: WheelInputs['basisKind'],
  contracts: number,
  rows: Row[],
): OpeningLot {
  const shares = contracts * SHARES_PER_CONTRACT;
  const settled = heldFromTheStart(rows);
  const puts = rows.filter(({ entry }) => entry.type === 'put');
  // A put's count never depends on the shares held, so it is known before the ledger is played.
  for (const row of puts) count(row, contracts, 0);
  const assignments = puts
    .flatMap((row) =>
      partsInUse(row)
        .filter((part) => part.kind === 'assigned')
        .map((part) => ({ row, part })),
    )
    .filter(({ row, part }) => part.outcome.lot !== 'more' && !(settled && row.entry.strike !== null));

  let unexplained = shares;
  let premiumInBasis: Decimal | null = ZERO;
  const putsInBasis = new Set<Row>();
  const explain = ({ row, part }: Closing) => {
    const covered = Math.min(unexplained, contractsAsOpened(part) * SHARES_PER_CONTRACT);
    unexplained -= covered;
    if (kind === 'broker' && covered > 0) {
      putsInBasis.add(row);
      premiumInBasis = given([premiumInBasis, row.entry.premium], (total, each) =>
        total.plus(each.times(covered)),
      );
    }
    return covered;
  };

  const priced = assignments.filter(({ row }) => row.entry.strike !== null);
  const same = priced.filter(({ part }) => part.outcome.lot === 'same');
  let paidByPuts = ZERO;
  for (const closing of same) {
    paidByPuts = paidByPuts.plus(decimal(closing.row.entry.strike!).times(explain(closing)));
  }
  const own = unexplained;
  // Where the wheel's contracts are the put's size, those that were not assigned stand for no shares.
  if (own === 0 || same.some(({ row }) => row.contracts === contracts)) {
    return { ...NO_LOT, putsInBasis: [...putsInBasis], sharesFromPuts: shares - own };
  }
  // Shares held now come from the latest assignments.
  const unpriced = assignments.filter((closing) => !priced.includes(closing)).reverse();
  const unmarked = kind === 'broker' && assignments.length === 0 ? unmarkedAssignment(rows) : [];
  [...unpriced, ...unmarked].forEach(explain);

  return {
    shares: own,
    cost: given([premiumInBasis], (premium) => decimal(basis).times(shares).plus(premium).minus(paidByPuts)),
    premiumAddedBack: premiumInBasis,
    putsInBasis: [...putsInBasis],
    sharesFromPuts: shares - own,
    unmarkedPut: unmarked[0]?.row ?? null,
    questions: priced.filter(({ part }) => part.outcome.lot === null),
  };
}
