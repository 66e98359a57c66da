import { daysApart, type CalendarDate } from '../dates/calendarDate';
import { MAX_DAYS } from '../forms/fields';
import type { Typed } from '../forms/limits';
import type { Format } from '../numbers/format';
import type { BoxResult } from './calculator';
import type { Dating } from './dating';
import { expiryOn } from './expiries';
import { INDICES, type IndexName } from './indices';
import { MAX_QUOTES, sideOf, type BoxInputs, type BoxQuote, type Strikes } from './inputs';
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

/** Quotes are of one index, and typed rates of one currency, so they go when that changes. */
export function withIndex(values: Values, index: IndexName): Changes {
  if (index === values.index) return {};
  const [from, to] = [INDICES[values.index].market, INDICES[index].market];
  if (from === to) return { index, quotes: [] };
  const expiry = values.expiry && expiryOn(values.expiry, from, to);
  return { index, quotes: [], expiry, manualRefRate: '', bondYield: '' };
}

/** What takes a change back. */
export const undoing = (changes: Changes, before: Values): Changes =>
  Object.fromEntries(Object.keys(changes).map((name) => [name, before[name as keyof Values]]));

/** One quote an expiry, in their order. */
export function withQuote({ quotes }: Values, expiry: CalendarDate): Changes {
  if (quotes.length >= MAX_QUOTES || quotes.some((quote) => quote.expiry === expiry)) return {};
  const all = [...quotes, { expiry, points: '', priced: null, strikes: null }];
  return { quotes: all.sort((a, b) => (a.expiry < b.expiry ? -1 : 1)) };
}

export const withoutQuote = ({ quotes }: Values, expiry: CalendarDate): Changes => ({
  quotes: quotes.filter((quote) => quote.expiry !== expiry),
});

/** Notes the day and the strikes that a quote is being typed for. */
export const withQuoteFacts = (
  { quotes }: Values,
  at: number,
  facts: Pick<BoxQuote, 'priced' | 'strikes'>,
): Changes => ({
  quotes: quotes.map((quote, place) => (place === at ? { ...quote, ...facts } : quote)),
});

const strikeTexts = ([low, high]: Strikes, format: Format) => ({
  lowK: format.number(low),
  highK: format.number(high),
});

/** Fixes a count that came from the amount, since a price just short of it would add a whole box. */
const countText = ({ contracts, needed }: Ticket, format: Format): Changes =>
  contracts === needed ? { contracts: format.number(contracts), sizeBy: 'contracts' } : {};

/** The box that the app chose for a target stays, so that the market's price for it can be typed. */
export function withMode(
  values: Values,
  mode: Values['mode'],
  ticket: Ticket | undefined,
  format: Format,
): Changes {
  const chosen = mode !== 'inverse' && (values.lowK === '' || values.highK === '') && ticket;
  return chosen ? { mode, ...strikeTexts(chosen.strikes, format), ...countText(chosen, format) } : { mode };
}

/** The quote becomes the box as it was compared: its strikes, its count and its date. */
export function withQuoteTaken(
  values: Values,
  expiry: CalendarDate,
  shown: Pick<BoxResult, 'loan' | 'strikes'>,
  format: Format,
): Changes {
  const quote = values.quotes.find((each) => each.expiry === expiry);
  if (!quote || !shown.strikes) return {};
  return {
    ...strikeTexts(quote.strikes ?? shown.strikes, format),
    ...(shown.loan && countText(shown.loan.ticket, format)),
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
  return {
    ...strikeTexts(ticket.strikes, format),
    ...(mode !== 'inverse' && { premium: format.number(price, 2) }),
  };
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
