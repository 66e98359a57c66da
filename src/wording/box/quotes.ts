import { MAX_QUOTES, type Strikes } from '@/logic/box/inputs';
import type { PricedQuote } from '@/logic/box/quotes';
import type { CalendarDate } from '@/logic/dates/calendarDate';
import type { Format } from '@/logic/numbers/format';

import { writtenDate, writtenDay } from '../dates';
import { problemText } from '../problems';
import { strikesText } from '../recordWords';
import { daysText, present } from '../report';
import { referenceLabel } from './reference';
import { rateText, verdictTone } from './terms';

export const QUOTES = {
  first: 'Compare quotes for other expiries',
  add: 'Add an expiry',
  unit: 'Index points',
  take: 'Take one into the order',
  columns: ['Expiry', 'All-in rate', 'Spread'],
  note: `Up to ${MAX_QUOTES} quotes, with the contracts and fees above. A longer term’s spread also reflects where the market expects rates to go.`,
  needsStrikes: 'Type both strikes above to price these quotes.',
};

export const quotesHeading = (strikes: Strikes | null, format: Format): string =>
  present('Compare expiries', strikes && strikesText(strikes, format)).join(' · ');

export const removeQuoteLabel = (expiry: CalendarDate): string => `Remove ${writtenDate(expiry)}`;

export const quoteRemovedText = (expiry: CalendarDate): string => `Removed ${writtenDate(expiry)}`;

export const quoteTakenText = (expiry: CalendarDate): string => `The order is now for ${writtenDate(expiry)}`;

export function quoteNote(quote: PricedQuote | undefined, format: Format): string | undefined {
  if (quote?.problem) return problemText(quote.problem, format);
  const notes = present(
    quote?.otherStrikes && `This price is for ${strikesText(quote.otherStrikes, format)}.`,
    quote?.typedOn && `Typed on ${writtenDate(quote.typedOn)}, not today.`,
  );
  return notes.join(' ') || undefined;
}

/** The quotes that have a rate, each with its place in the form. */
export const ratedQuotes = (quotes: readonly PricedQuote[]) =>
  quotes.flatMap(({ deal, term, ...quote }, at) => (deal && term ? { ...quote, deal, term, at } : []));

type Rated = ReturnType<typeof ratedQuotes>;

export const quoteRows = (quotes: Rated, format: Format) =>
  quotes.map(({ expiry, deal, term, dating, at }) => [
    {
      id: `quotes.${at}.expiry`,
      text: writtenDate(expiry),
      detail: `${daysText(term.loanDays, format)}${dating.kind === 'earlier' ? ` from ${writtenDay(dating.date)}` : ''}`,
    },
    { id: `quotes.${at}.allInRate`, text: rateText(deal.allInRate, format) },
    {
      id: `quotes.${at}.spreadBps`,
      text: format.basisPoints(deal.comparison?.spreadBps),
      tone: verdictTone(deal.comparison?.verdict),
    },
  ]);

/** The line is the reference of the quote that was typed last. */
export function quoteCurve(quotes: Rated, format: Format) {
  const { reference } = quotes.reduce((newest, quote) =>
    quote.dating.date > newest.dating.date ? quote : newest,
  );
  const level = reference && {
    rate: reference.effective,
    name: `${referenceLabel(reference)}, like for like`,
    value: rateText(reference.effective, format),
  };
  const said = quotes.map(({ expiry, deal }) => `${writtenDate(expiry)} ${rateText(deal.allInRate, format)}`);
  return {
    points: quotes.map(({ term, deal }) => ({
      days: term.loanDays,
      rate: deal.allInRate,
      hue: verdictTone(deal.comparison?.verdict) ?? ('blue' as const),
    })),
    level,
    across: 'Loan days',
    description: `All-in rates by expiry: ${said.join(', ')}${level ? `, against ${level.name}, at ${level.value}` : ''}.`,
  };
}
