import { ZERO } from '../numbers/decimal';
import { add, breakevenOf, hasBreakeven, stageOf, type Books, type Stage, type Total } from './books';
import type { WheelResult } from './calculator';
import { cashOf, incomeOf, type WheelEvent } from './events';
import { isOption } from './inputs';
import type { Row } from './rows';

// What each entry did by itself, apart from the campaign's running totals.

export const eventsOf = (row: Row, events: readonly WheelEvent[]): WheelEvent[] =>
  events.filter((event) => event.row === row);

/** What an entry paid in or out, after its fees. For an option that leaves out the shares of an assignment. */
export const ownCash = (own: readonly WheelEvent[]): Total =>
  own.reduce<Total>((total, event) => {
    const { options, fees } = incomeOf(event);
    return add(total, event.row && isOption(event.row.entry) ? add(options, fees) : cashOf(event));
  }, ZERO);

export interface Standing {
  stage: Stage;
  shares: number;
  /** Null where the stage has none, or it is not known. */
  breakeven: Total;
}

export const standingOf = (books: Books): Standing => ({
  stage: stageOf(books),
  shares: books.shares,
  breakeven: breakevenOf(books),
});

/** Where an entry's own last event left the campaign. */
export const standingAfter = (own: readonly WheelEvent[]): Standing => standingOf(own[own.length - 1]!.books);

/** What a roll's two legs brought in together, after their fees. */
export const rollCredit = (row: Row, events: readonly WheelEvent[]): Total =>
  ownCash(events.filter((event) => (event.part ? event.part === row.rolledFrom?.part : event.row === row)));

/** The breakeven after each step that has one, for a share as it is now. An expiry moves none. */
export const breakevenSeries = ({ events, books: now }: WheelResult): Total[] =>
  events
    .filter(
      ({ action, books }) => action !== 'expired' && action !== 'otherFees' && hasBreakeven(stageOf(books)),
    )
    .map(({ books }) => {
      const breakeven = breakevenOf(books);
      return books.splitRatio === now.splitRatio
        ? breakeven
        : (breakeven?.times(books.splitRatio / now.splitRatio) ?? null);
    });
