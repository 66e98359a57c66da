import { INDICES } from '@/logic/box/indices';
import { sideOf, type BoxInputs } from '@/logic/box/inputs';
import type { Order, OrderLeg } from '@/logic/box/order';
import type { CalendarDate } from '@/logic/dates/calendarDate';
import type { Amount } from '@/logic/numbers/decimal';
import type { Format } from '@/logic/numbers/format';

import { counted } from '../counts';
import { writtenDate } from '../dates';
import { daysText, present, type Line } from '../report';
import { rateText } from './report';

export const ORDER = {
  heading: 'The order',
  copy: 'Copy the order',
  copied: 'Order copied',
  notCopied: 'The order could not be copied.',
  ladder: 'Tradable prices',
  ladderColumns: ['Points', 'Rate', 'Spread'],
};

export const ladderNote = (inputs: BoxInputs): string =>
  present(
    inputs.fees && 'Rates are after fees.',
    inputs.index === 'SPX' && 'Some brokers take only steps of five cents.',
    inputs.index === 'DAX' && 'These are off-book steps; the order book’s are larger.',
    INDICES[inputs.index].market === 'US' &&
      inputs.index !== 'SPX' &&
      'Check the price step with your broker.',
  ).join(' ');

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
      { id: `ladder.${index}.rate`, text: rateText(deal.rateAfterFees, format), tone },
      { id: `ladder.${index}.spreadBps`, text: format.basisPoints(deal.comparison?.spreadBps), tone },
    ];
  });

export function orderWords(inputs: BoxInputs, order: Order, expiry: CalendarDate | null, format: Format) {
  const borrows = sideOf(inputs) === 'borrow';
  const count = format.number(inputs.contracts ?? 1);
  const legText = ({ strike, type }: OrderLeg) => `${inputs.index} ${format.number(strike)} ${type}`;
  const summary = `${borrows ? 'Sell' : 'Buy'} ${count} ${inputs.index} box, ${expiry ? `expiring ${writtenDate(expiry)}` : `${daysText(inputs.dte, format)} to expiry`}`;
  const legs = order.legs.map((leg) => ({
    label: legText(leg),
    value: `${leg.action === 'buy' ? 'Buy' : 'Sell'} ${count}`,
  }));
  const limit: Line = {
    id: 'limitPrice',
    label: `Limit, net ${borrows ? 'credit' : 'debit'} in points`,
    value: format.number(order.limit, 2),
    working: order.limit.eq(order.points)
      ? undefined
      : `Rounded ${borrows ? 'up' : 'down'} to a tradable price, in your favour`,
    total: true,
  };
  const text = [
    summary,
    ...legs.map(({ label, value }) => `${value} ${label}`),
    `${limit.label}: ${limit.value}`,
  ].join('\n');
  return { summary, legs, limit, text };
}

export const resizeLabel = (contracts: Amount, format: Format): string =>
  `Make the order ${counted(contracts, 'contract', format)}`;

export function amountLine(
  inputs: BoxInputs,
  forAmount: NonNullable<Order['forAmount']>,
  format: Format,
): Line {
  const borrows = sideOf(inputs) === 'borrow';
  const label = `Contracts to ${borrows ? 'raise' : 'lend'} ${format.money(inputs.amountWanted, 0)}`;
  if (forAmount === 'none')
    return {
      id: 'contractsNeeded',
      label,
      value: '0',
      working: 'One box costs more than that. Try closer strikes.',
    };
  const { contracts, cash } = forAmount;
  return {
    id: 'contractsNeeded',
    label,
    value: format.number(contracts),
    working: `${borrows ? 'You receive' : 'You pay'} ${format.money(cash)} for ${counted(contracts, 'contract', format)} at the limit`,
  };
}
