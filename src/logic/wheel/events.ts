import type { CalendarDate } from '../dates/calendarDate';
import { decimal, ZERO, type Decimal } from '../numbers/decimal';
import type { OptionType } from '../payoff/position';
import { subtract, type Books, type Total } from './books';
import { isOption, optionTypeOf } from './inputs';
import type { Part, Row } from './rows';

/** 'basis' is the typed basis, and 'otherFees' the wheel's own fees. Neither has a row or a date. */
export type Action =
  | 'basis'
  | 'otherFees'
  | 'soldToOpen'
  | 'boughtToClose'
  | 'boughtToOpen'
  | 'soldToClose'
  | 'expired'
  | 'assigned'
  | 'exercised'
  | 'dividend'
  | 'purchase'
  | 'sale'
  | 'split'
  | 'cash'
  | 'event';

/** One thing that happened. Money received is positive. */
export interface WheelEvent {
  action: Action;
  row: Row | null;
  /** The contracts that closed, where any did. */
  part: Part | null;
  date: CalendarDate | null;
  /** Contracts for an option, otherwise shares: for a split, those gained or lost. Null where there is no count. */
  quantity: number | null;
  /** A share: the premium, buyback, dividend or share price. */
  price: number | null;
  /** Before fees. Null while something that it needs is blank. */
  amount: Total;
  fees: Decimal;
  /** On the shares that it sold, at their average cost. */
  shareGain: Total;
  /** Where the campaign stood after it. */
  books: Books;
}

export const cashOf = ({ amount, fees }: WheelEvent): Total => subtract(amount, fees);

/** An event's part of the net profit, by kind. Fees paid are negative, like all money that goes out. */
export function incomeOf({ action, row, amount, fees, shareGain }: WheelEvent) {
  const movesShares = action === 'assigned' || action === 'exercised';
  return {
    options: row && isOption(row.entry) && !movesShares ? amount : ZERO,
    fees: ZERO.minus(fees),
    dividends: action === 'dividend' ? amount : ZERO,
    otherCash: action === 'cash' ? amount : ZERO,
    shareGains: shareGain,
  };
}

/** The strike after the splits that a part went through. */
export const strikeOf = ({ entry: { strike } }: Row, part: Part | null): number | null =>
  strike === null || !part || part.terms.ratio === 1
    ? strike
    : decimal(strike).div(part.terms.ratio).precision(12).toNumber();

/** The option that an event is about, as it stood then. */
export const optionOf = ({
  row,
  part,
}: WheelEvent): { type: OptionType; strike: number | null; expiry: CalendarDate | null } | null =>
  row && isOption(row.entry)
    ? { type: optionTypeOf(row.entry), strike: strikeOf(row, part), expiry: row.entry.expiry }
    : null;
