import { daysApart, type CalendarDate } from '../dates/calendarDate';
import { MAX_DAYS } from '../forms/fields';
import type { Typed } from '../forms/limits';
import type { Format } from '../numbers/format';
import type { Dating } from './dating';
import { expiryOn } from './expiries';
import { INDICES, type IndexName } from './indices';
import { MAX_QUOTES, sideOf, type BoxInputs, type Priced } from './inputs';
import { isTerm, termOf } from './term';
import type { Ticket } from './ticket';

// Each of these gives the changes to a form's values.

type Values = Typed<BoxInputs>;
type Changes = Partial<Values>;

export const withExpiry = (expiry: CalendarDate | null): Changes => ({ expiry, dte: '' });

/** A saved box's fixing is kept, so that it still serves if the date is only mended. */
export const withTradeDate = (tradeDate: CalendarDate | null, { kind, date, fixing }: Dating): Changes => ({
  tradeDate,
  saved: null,
  ...(kind === 'saved' && { priced: { date, fixing } }),
});

/** Whether a price that is typed now replaces one of an earlier day. Under the user's own date it does not. */
export const outdatesPrice = ({ priced, tradeDate, saved }: Values, today: CalendarDate): boolean =>
  priced !== null && priced.date !== today && (tradeDate === null || saved !== null);

/** Rates typed for one currency say nothing about the other, so they go when it changes. */
export function withIndex(values: Values, index: IndexName): Changes {
  const [from, to] = [INDICES[values.index].market, INDICES[index].market];
  if (from === to) return { index };
  return {
    index,
    expiry: values.expiry && expiryOn(values.expiry, from, to),
    quotes: values.quotes.map((quote) => ({ ...quote, expiry: expiryOn(quote.expiry, from, to) })),
    manualRefRate: '',
    bondYield: '',
  };
}

/** What takes a change back. */
export const undoing = (changes: Changes, before: Values): Changes =>
  Object.fromEntries(Object.keys(changes).map((name) => [name, before[name as keyof Values]]));

/** One quote an expiry, in their order. */
export function withQuote({ quotes }: Values, expiry: CalendarDate): Changes {
  if (quotes.length >= MAX_QUOTES || quotes.some((quote) => quote.expiry === expiry)) return {};
  const all = [...quotes, { expiry, points: '', priced: null }];
  return { quotes: all.sort((a, b) => (a.expiry < b.expiry ? -1 : 1)) };
}

export const withoutQuote = ({ quotes }: Values, expiry: CalendarDate): Changes => ({
  quotes: quotes.filter((quote) => quote.expiry !== expiry),
});

export const withQuotePriced = ({ quotes }: Values, at: number, priced: Priced): Changes => ({
  quotes: quotes.map((quote, place) => (place === at ? { ...quote, priced } : quote)),
});

const strikeTexts = ({ strikes: [low, high] }: Ticket, format: Format) => ({
  lowK: format.number(low),
  highK: format.number(high),
});

/** The quote becomes the box, on the strikes that it was priced with and with its own date. */
export function withQuoteTaken(
  values: Values,
  expiry: CalendarDate,
  ticket: Ticket | undefined,
  format: Format,
): Changes {
  const quote = values.quotes.find((each) => each.expiry === expiry);
  if (!quote) return {};
  return {
    ...(ticket && strikeTexts(ticket, format)),
    ...withExpiry(expiry),
    mode: sideOf(values) === 'borrow' ? 'credit' : 'debit',
    premiumUnit: 'points',
    premium: quote.points,
    priced: quote.priced,
    saved: null,
    tradeDate: null,
  };
}

/** A typed price follows the new width, at the same rate. */
export function withTicket({ mode, index, premiumUnit }: Values, ticket: Ticket, format: Format): Changes {
  const price = ticket.limit.times(premiumUnit === 'points' ? 1 : INDICES[index].multiplier);
  return { ...strikeTexts(ticket, format), ...(mode !== 'inverse' && { premium: format.number(price, 2) }) };
}

/** The same box over what is left of its term, waiting for today's price. */
export function newBoxFrom(inputs: BoxInputs, { date }: Dating, today: CalendarDate): BoxInputs {
  const term = termOf(inputs, date);
  const left = isTerm(term) ? daysApart(today, term.end) : 0;
  return {
    ...inputs,
    expiry: left > 0 ? inputs.expiry : null,
    dte: left > 0 && inputs.expiry === null ? Math.min(left, MAX_DAYS) : null,
    tradeDate: null,
    priced: null,
    saved: null,
    premium: null,
    manualRefRate: null,
    bondYield: null,
    quotes: [],
    closePrice: null,
    closeDate: null,
  };
}
