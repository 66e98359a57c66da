import type { CalendarDate } from '../dates/calendarDate';
import type { Problem } from '../forms/problem';
import { decimal } from '../numbers/decimal';
import { checkPoints } from './checks';
import { datingOfPrice, type Dating, type Now } from './dating';
import { priceDeal, type Deal, type Size } from './deal';
import { INDICES } from './indices';
import type { BoxInputs, Strikes } from './inputs';
import { referenceFor, type Reference } from './reference';
import { isTerm, termOf, type Term } from './term';
import { widthOf } from './ticket';

export interface PricedQuote {
  expiry: CalendarDate;
  points: number | null;
  dating: Dating;
  /** The day on which its price was typed, if that is not today. */
  typedOn: CalendarDate | null;
  /** The strikes that it was typed for, if those are not the form's. */
  otherStrikes: Strikes | null;
  term: Term | null;
  reference: Reference | null;
  deal: Deal | null;
  /** Why it has no rate. It holds up no other figure. */
  problem: Problem | null;
}

/** Each quote on its own strikes and day, with the contracts and fees of the form's box. */
export function priceQuotes(
  inputs: BoxInputs,
  size: Size | null,
  shown: Strikes | null,
  now: Now,
): PricedQuote[] {
  const { index } = inputs;
  return inputs.quotes.map(({ expiry, points, priced, strikes }) => {
    const dating = datingOfPrice(index, points === null ? null : priced, now);
    const term = termOf({ index, expiry, dte: null }, dating.date);
    const reference = referenceFor(inputs, dating);
    const typedOn = dating.kind === 'today' ? null : priced!.date;
    const otherStrikes =
      points !== null && strikes?.some((strike, at) => strike !== shown?.[at]) ? strikes : null;
    const known = { expiry, points, dating, typedOn, otherStrikes, reference, deal: null };
    if (!isTerm(term)) return { ...known, term: null, problem: term };
    if (!points || !size) return { ...known, term, problem: null };

    const premium = decimal(points).times(INDICES[index].multiplier);
    const width = otherStrikes ? widthOf(inputs, otherStrikes) : size.width;
    const box = { width, days: term.days, isCredit: size.side === 'borrow' };
    const misread = checkPoints(index, points, box);
    const deal = misread ? null : priceDeal(premium, { ...size, width, term, reference });
    return { ...known, term, deal, problem: deal ? null : (misread ?? { code: 'rateTooLarge' }) };
  });
}
