import type { Loan } from '@/logic/box/calculator';
import type { Deal, Terms } from '@/logic/box/deal';
import { landsClose, missOf } from '@/logic/box/fit';
import { INDICES, type IndexName } from '@/logic/box/indices';
import type { BoxInputs } from '@/logic/box/inputs';
import type { NoOrder, Order } from '@/logic/box/order';
import type { Ticket } from '@/logic/box/ticket';
import type { CalendarDate } from '@/logic/dates/calendarDate';
import type { Format } from '@/logic/numbers/format';

import { counted } from '../counts';
import { writtenDate } from '../dates';
import { strikesText } from '../recordWords';
import { daysText, present, type Line } from '../report';
import { rateText, weekdayDate, type BoxAnswer } from './terms';

export const ORDER = {
  heading: 'The order',
  /** So that nobody takes it for the order that closes the box. */
  opening: 'The opening order',
  copy: 'Copy the order',
  copied: 'the order',
  ladder: 'Tradable prices',
  ladderColumns: ['Points', 'All-in rate', 'Spread'],
};

export const NO_ORDER: Record<NoOrder, string> = {
  expired: 'This box’s expiry has come, so there is no order to place.',
  aboveAmount: 'One box costs more than the amount, so there is no order at these strikes.',
  noTradablePrice:
    'No tradable price is as good as this one, so there is no order. Try a wider box or a longer term.',
};

const UNCONFIRMED = 'Check the price step with your broker.';

const STEP_NOTES: Partial<Record<IndexName, string>> = {
  SPX: 'Some brokers take only steps of 0.05.',
  NDX: UNCONFIRMED,
  RUT: UNCONFIRMED,
  DAX: 'The price is on the order book’s steps. An off-book trade can step by 0.1.',
};

export const orderNote = ({ index, lowK, highK }: BoxInputs): string | undefined =>
  present(
    (lowK === null || highK === null) &&
      'The app chose the strikes. Any two as far apart make the same loan, so check that these are listed.',
    STEP_NOTES[index],
  ).join(' ') || undefined;

export const ladderRows = ({ ladder }: Order, format: Format) =>
  ladder.map(({ points, isLimit, deal }, index) => {
    const tone = isLimit ? ('blue' as const) : undefined;
    return [
      {
        id: `ladder.${index}.points`,
        text: format.number(points, 2),
        detail: isLimit ? 'Your limit' : undefined,
        tone,
      },
      { id: `ladder.${index}.rate`, text: rateText(deal.allInRate, format), tone },
      { id: `ladder.${index}.spreadBps`, text: format.basisPoints(deal.comparison?.spreadBps), tone },
    ];
  });

/** What changes hands, and when. */
export function cashLines(deal: Deal, { side, term, fees }: Terms, format: Format): [Line, Line] {
  const [first, last] = side === 'borrow' ? ['Received', 'Paid'] : ['Paid', 'Received'];
  const { settles } = term;
  return [
    {
      label: `${first} ${settles ? weekdayDate(settles.first) : 'at the start'}`,
      value: format.money(deal.cashToday),
      working: fees.isZero() ? undefined : `After ${format.money(fees)} in fees`,
    },
    {
      label: `${last} ${settles ? weekdayDate(settles.last) : 'at expiry'}`,
      value: format.money(deal.cashAtExpiry),
    },
  ];
}

function rootText(index: IndexName): string {
  const { roots } = INDICES[index];
  return `All four legs share one root${roots.length > 1 ? `: ${roots.join(' or ')}, never both` : `, ${roots[0]}`}.`;
}

/** The card and the clipboard are made from the same lines, so they cannot disagree. */
export function orderWords({ inputs, result }: BoxAnswer, { terms }: Loan, order: Order, format: Format) {
  const { index } = inputs;
  const { term, side } = terms;
  const borrows = side === 'borrow';
  const count = format.number(order.contracts);
  const pricedOn = result.dating.kind === 'carried' ? inputs.priced!.date : term.tradeDate;
  const old = pricedOn < result.today;

  const when = term.settles
    ? `expiring ${writtenDate(term.end)}`
    : `${daysText(term.days, format)} ${term.tradeDate === result.today ? 'to expiry' : `from ${writtenDate(term.tradeDate)} to ${writtenDate(term.end)}`}`;
  const summary = `${borrows ? 'Sell' : 'Buy'} ${count} ${index} box, ${when}`;
  const cautions = present(
    old && `The price is that of ${writtenDate(pricedOn)}, not today’s.`,
    !term.settles && 'No expiry is chosen yet.',
  ).join(' ');
  const root = rootText(index);
  const legs = order.legs.map(({ action, strike, type }) => ({
    label: `${index} ${format.number(strike)} ${type}`,
    value: `${action === 'buy' ? 'Buy' : 'Sell'} ${count}`,
  }));
  const limit: Line = {
    id: 'limitPrice',
    label: `Limit, net ${borrows ? 'credit' : 'debit'} in points`,
    value: format.number(order.limit, 2),
    working: order.rounded
      ? `Rounded ${borrows ? 'up' : 'down'} to a tradable price, in your favour`
      : undefined,
    total: true,
  };
  const text = [
    present(`${summary}.`, cautions, root).join(' '),
    ...legs.map(({ label, value }) => `${value} ${label}`),
    `${limit.label}: ${limit.value}`,
  ].join('\n');

  const [start, end] = cashLines(order.deal, terms, format);
  const filled: Line[] = [
    { id: 'limitRate', label: 'All-in rate at the limit', value: rateText(order.deal.allInRate, format) },
    { ...start, id: 'orderCash' },
    end,
  ];
  return { summary, cautions, root, legs, limit, filled, text };
}

/** How the order stands to the amount wanted. */
export function amountLine(amount: number, ticket: Ticket, format: Format): Line {
  const { side, needed, contracts, cash } = ticket;
  const [verb, does] = side === 'borrow' ? ['raise', 'raises'] : ['lend', 'lends'];
  const miss = `${format.money(missOf(ticket, amount))} ${cash.gt(amount) ? 'more' : 'less'}`;
  return {
    id: 'contractsNeeded',
    label: `Contracts to ${verb} ${format.money(amount, 0)}`,
    value: format.number(needed),
    tone: landsClose(ticket, amount) ? undefined : 'orange',
    working:
      needed === 0 || cash.eq(amount)
        ? undefined
        : `With ${counted(contracts, 'contract', format)}, the order ${does} ${miss} than that`,
  };
}

export const resizeLabel = (contracts: number | null, format: Format): string =>
  contracts ? `Make the order ${counted(contracts, 'contract', format)}` : 'Fit the order to the amount';

export const closerLabel = ({ contracts, strikes, cash }: Ticket, format: Format): string =>
  `Use ${format.number(contracts)} × ${strikesText(strikes, format)} for ${format.money(cash, 0)}`;

export const nearestExpiryLabel = (expiry: CalendarDate): string => `Use the ${writtenDate(expiry)} expiry`;
