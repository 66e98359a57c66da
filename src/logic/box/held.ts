import { daysApart, type CalendarDate } from '../dates/calendarDate';
import { decimal } from '../numbers/decimal';
import { settlementAfter } from './calendar';
import { signedFees, type Deal, type Terms } from './deal';
import { INDICES } from './indices';
import type { BoxInputs } from './inputs';
import { growth, rateOrNull } from './rates';

export type Held = ReturnType<typeof heldBox>;

/** How a box that was traded stands on a later day, and what closing it at a typed price comes to. */
export function heldBox(inputs: BoxInputs, deal: Deal, terms: Terms, today: CalendarDate) {
  const { market, multiplier } = INDICES[inputs.index];
  const { term, side, contracts, fees } = terms;

  /** Up to the day on which a trade made then would settle. */
  function standing(day: CalendarDate) {
    const passed = term.settles
      ? daysApart(term.settles.first, settlementAfter(day, market))
      : daysApart(term.tradeDate, day);
    const daysOut = Math.min(Math.max(passed, 0), term.loanDays);
    const value =
      daysOut === term.loanDays ? deal.cashAtExpiry : deal.cashToday.times(growth(deal.allInRate, daysOut));
    return { daysOut, value };
  }

  function closing(points: number, date: CalendarDate) {
    const { daysOut, value } = standing(date);
    const daysLeft = term.loanDays - daysOut;
    // The opposite trade, which costs the same fees again.
    const cash = decimal(points).times(multiplier).times(contracts).minus(signedFees(side, fees));
    return {
      points,
      date,
      daysOut,
      daysLeft,
      cash,
      interest: cash.minus(deal.cashToday),
      /** What the loan came to, and what the rest of it is given up at. */
      rateSoFar: rateOrNull(deal.cashToday, cash, daysOut),
      rateForRest: rateOrNull(cash, deal.cashAtExpiry, daysLeft),
      /** Against its value at the traded rate: positive when closing leaves the user ahead of that. */
      gain: side === 'borrow' ? value.minus(cash) : cash.minus(value),
    };
  }

  const { daysOut, value } = standing(today);
  const daysLeft = Math.max(0, daysApart(today, term.end));
  return {
    daysLeft,
    daysOut,
    value,
    points: value.div(multiplier * contracts),
    interest: value.minus(deal.cashToday),
    closing: inputs.closePrice && daysLeft > 0 ? closing(inputs.closePrice, inputs.closeDate ?? today) : null,
  };
}
