import { contractKey, type Contract } from '../fill';
import type { Step } from './step';

/** What is still open of one opening, as the broker counts it now. */
export interface Lot {
  opening: Step;
  option: Contract;
  quantity: number;
  /** The contracts that splits have made of each one opened. */
  multiple: number;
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

const closes = (option: Contract, quantity: number, lot: Lot) =>
  lot.quantity * quantity < 0 &&
  (isSame(lot.option, option) || (lot.multiple > 1 && isSame(lot.opening.option!, option)));

/** The open options, oldest first. One that has been split answers to its old strike too. */
export class Lots {
  private byStrike = new Map<Contract['strike'], Lot[]>();
  /** What splits have made of each strike. */
  private readonly newStrikes = new Map<Contract['strike'], Contract['strike']>();

  private get all(): Lot[] {
    return [...this.byStrike.values()].flat();
  }

  private at({ strike }: Contract): Lot[] {
    const lots = this.byStrike.get(strike) ?? [];
    return lots.length > 0 || !this.newStrikes.has(strike)
      ? lots
      : (this.byStrike.get(this.newStrikes.get(strike)!) ?? []);
  }

  private file(lot: Lot) {
    const lots = this.byStrike.get(lot.option.strike);
    if (lots) lots.push(lot);
    else this.byStrike.set(lot.option.strike, [lot]);
  }

  get anyAdjusted(): boolean {
    return this.all.some(({ option }) => option.adjusted);
  }

  add(opening: Step): void {
    this.file({ opening, option: opening.option!, quantity: opening.quantity, multiple: 1 });
  }

  /** The contracts that a change of this sign would close. */
  closable(option: Contract, quantity: number): number {
    let count = 0;
    for (const lot of this.at(option)) if (closes(option, quantity, lot)) count += Math.abs(lot.quantity);
    return count;
  }

  /** Closes what it can of a change from the oldest lot, and answers with that part of the change. */
  close(option: Contract, quantity: number): { lot: Lot; quantity: number } | null {
    const lots = this.at(option);
    const at = lots.findIndex((each) => closes(option, quantity, each));
    const lot = lots[at];
    if (!lot) return null;
    const part = Math.abs(quantity) < Math.abs(lot.quantity) ? quantity : -lot.quantity;
    lot.quantity += part;
    if (lot.quantity === 0) lots.splice(at, 1);
    return { lot, quantity: part };
  }

  /** Only a split of so many for one makes more contracts. */
  split(times: number): void {
    if (!Number.isInteger(times)) return;
    const { all } = this;
    this.byStrike = new Map();
    for (const lot of all) {
      lot.option = afterSplit(lot.option, times);
      lot.quantity *= times;
      lot.multiple *= times;
      this.newStrikes.set(lot.opening.option!.strike, lot.option.strike);
      this.file(lot);
    }
  }

  /** The split that would add these contracts, under their new strike, to an open option. */
  splitAdding(option: Contract, quantity: number): number | null {
    for (const lot of this.all) {
      const times = splitsInto(lot.option, option);
      if (times && this.closable(lot.option, -quantity) * (times - 1) === Math.abs(quantity)) return times;
    }
    return null;
  }
}
