import { SHARES_PER_CONTRACT } from '../numbers/yields';
import type { WheelResult } from './calculator';
import { usualFee, type TypedEntry, newOutcome } from './edits';
import type { Entry } from './inputs';
import type { Closing } from './timeline';

/** What can be done next, from the state that the wheel is in. */
export function nextSteps({ rows, books }: Pick<WheelResult, 'rows' | 'books'>) {
  const open: Closing[] = rows.flatMap((row) =>
    row.parts.filter((part) => part.kind === 'open').map((part) => ({ row, part })),
  );
  const freeContracts = Math.floor((books.shares - books.callShares) / SHARES_PER_CONTRACT);
  const likely: Entry['type'][] =
    books.shares > 0
      ? [...(freeContracts > 0 ? (['call'] as const) : []), 'dividend', 'sale']
      : open.length > 0
        ? []
        : ['put'];
  const others = (['put', 'purchase', 'dividend'] as const).filter(
    (type) => !likely.includes(type) && (type !== 'dividend' || rows.length > 0),
  );
  return { open, likely, others, freeContracts, shares: books.shares };
}

type NextSteps = ReturnType<typeof nextSteps>;

/** A count is left blank where it is the wheel's own, so that it follows a later change of that. */
export const countText = (contracts: number, wheelContracts: number | null): string =>
  contracts === wheelContracts ? '' : String(contracts);

/** What a new entry starts with. */
export function prefill(
  type: Entry['type'],
  entries: readonly TypedEntry[],
  { open, freeContracts, shares }: Pick<NextSteps, 'freeContracts' | 'shares'> & { open: readonly unknown[] },
  wheelContracts: number | null,
): Partial<TypedEntry> {
  if (type === 'put' || type === 'call') {
    const contracts = type === 'call' ? countText(freeContracts, wheelContracts) : '';
    return { contracts, fees: usualFee(entries), outcomes: [newOutcome('open')] };
  }
  // An open option may change the shares held, and its outcome could be entered as coming first.
  return type === 'dividend' && open.length > 0 && shares > 0 ? { shares: String(shares) } : {};
}
