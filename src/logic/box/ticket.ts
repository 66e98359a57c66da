import { decimal, ZERO, type Decimal } from '../numbers/decimal';
import { boxFees, cashFlows, signedFees, type Size } from './deal';
import { INDICES } from './indices';
import { sideOf, type BoxInputs, type Strikes } from './inputs';
import { limitFor, roundFor } from './limit';

/** How a box of any width is priced: by what its cash must grow, or in proportion to a typed price. */
export type Asking = { growth: Decimal } | { premium: Decimal; width: Decimal };

/** The size and the price of an order. */
export interface Ticket extends Size {
  strikes: Strikes;
  /** Exact, for one box in currency. */
  premium: Decimal;
  /** In points. */
  limit: Decimal;
  /** What changes hands at the limit, after fees. */
  cash: Decimal;
  /** The contracts for the amount wanted. It is 0 when one box costs a lender more than that. */
  needed: number | null;
}

export const widthOf = (inputs: Pick<BoxInputs, 'index'>, [low, high]: Strikes): Decimal =>
  decimal(high).minus(low).times(INDICES[inputs.index].multiplier);

export const sizedByAmount = ({ amountWanted, sizeBy }: BoxInputs): boolean =>
  amountWanted !== null && sizeBy === 'amount';

export function ticketFor(inputs: BoxInputs, strikes: Strikes, asking: Asking): Ticket {
  const { index, amountWanted } = inputs;
  const { multiplier } = INDICES[index];
  const side = sideOf(inputs);
  const width = widthOf(inputs, strikes);
  const feesOn = (contracts: number) => signedFees(side, boxFees(inputs, contracts));
  const limitAt = (premium: Decimal) => limitFor(index, side, premium.div(multiplier));

  // A target fixes the cash after fees, and a typed price the cash before them.
  const solving = 'growth' in asking;
  const perBox = solving ? width.div(asking.growth) : asking.premium.times(width).div(asking.width);

  /** Borrowing raises at least the amount; lending never spends more than it. */
  function contractsFor(amount: number) {
    const once = solving ? ZERO : feesOn(0);
    const each = solving ? perBox : limitAt(perBox).times(multiplier).plus(feesOn(1).minus(once));
    return each.gt(0) ? Math.max(0, roundFor(side, decimal(amount).minus(once).div(each), 1).toNumber()) : 0;
  }

  const needed = amountWanted === null ? null : contractsFor(amountWanted);
  const contracts = (sizedByAmount(inputs) ? needed : inputs.contracts) || 1;
  const size = { side, width, contracts, fees: boxFees(inputs, contracts) };
  const premium = solving ? perBox.minus(feesOn(contracts).div(contracts)) : perBox;
  const limit = limitAt(premium);
  const cash = cashFlows(limit.times(multiplier), size).cashToday;
  return { ...size, strikes, premium, limit, cash, needed };
}
