import { contractKey, type Contract } from '../fill';
import type { Step } from './step';

/** What is still open of one opening, as the broker counts it now. */
interface Lot {
  opening: Step;
  option: Contract;
  quantity: number;
}

const afterSplit = (option: Contract, times: number): Contract => ({
  ...option,
  strike: option.strike && Math.round((option.strike / times) * 100) / 100,
});

/** How many contracts a split makes of each `old` one, if `fresh` is what it makes of them. */
export function splitsInto(old: Contract, fresh: Contract): number | null {
  const times = Math.round(old.strike! / fresh.strike!);
  return times >= 2 && contractKey(afterSplit(old, times)) === contractKey(fresh) ? times : null;
}

/** A spreadsheet may leave out the expiry on one of an option's two rows. */
const isSame = (a: Contract, b: Contract) =>
  a.strike === b.strike && a.type === b.type && (a.expiry === b.expiry || !a.expiry || !b.expiry);

/** The open options, oldest first. */
export class Lots {
  private all: Lot[] = [];

  get anyAdjusted(): boolean {
    return this.all.some(({ option }) => option.adjusted);
  }

  add(opening: Step): void {
    this.all.push({ opening, option: opening.option!, quantity: opening.quantity });
  }

  /** The contracts that a change of this sign would close. */
  closable(change: Pick<Step, 'option' | 'quantity'>): number {
    return this.against(change).reduce((count, { quantity }) => count + Math.abs(quantity), 0);
  }

  /** Closes as much as it can of the change, and answers with what each opening took of it. */
  close(change: Step): { opening: Step; quantity: number }[] {
    const closed = [];
    let left = change.quantity;
    for (const lot of this.against(change)) {
      if (left === 0) break;
      const quantity = Math.abs(left) < Math.abs(lot.quantity) ? left : -lot.quantity;
      closed.push({ opening: lot.opening, quantity });
      lot.quantity += quantity;
      left -= quantity;
    }
    this.all = this.all.filter(({ quantity }) => quantity !== 0);
    return closed;
  }

  /** Only a split of so many for one makes more contracts. */
  split(times: number): void {
    if (!Number.isInteger(times)) return;
    this.all = this.all.map((lot) => ({
      ...lot,
      option: afterSplit(lot.option, times),
      quantity: lot.quantity * times,
    }));
  }

  /** The split that would add these contracts, under their new strike, to an open option. */
  splitAdding({ option, quantity }: Step): number | null {
    const sameSide = this.all.filter((lot) => lot.quantity * quantity > 0);
    const splits = sameSide.map((lot) => ({ lot, times: splitsInto(lot.option, option!) }));
    const adds = ({ lot, times }: (typeof splits)[number]) =>
      times &&
      this.closable({ option: lot.option, quantity: -quantity }) * (times - 1) === Math.abs(quantity);
    return splits.find(adds)?.times ?? null;
  }

  private against({ option, quantity }: Pick<Step, 'option' | 'quantity'>): Lot[] {
    const opposite = this.all.filter((lot) => lot.quantity * quantity < 0);
    const named = opposite.filter((lot) => isSame(lot.option, option!));
    return named.length > 0 ? named : opposite.filter(({ opening }) => isSame(opening.option!, option!));
  }
}
