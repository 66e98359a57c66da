import type { CalendarDate } from '../dates/calendarDate';
import { roundHalfUp, type Decimal } from '../numbers/decimal';
import type { OptionType } from '../payoff/position';
import { priceDeal, type Deal, type Terms } from './deal';
import { fitToAmount, landsClose, missOf } from './fit';
import { INDICES } from './indices';
import type { BoxInputs, Side, Strikes } from './inputs';
import { pricesAround } from './limit';
import { sizedByAmount, type Asking, type Ticket } from './ticket';

export interface OrderLeg {
  action: 'buy' | 'sell';
  type: OptionType;
  strike: number;
}

export interface Order {
  legs: OrderLeg[];
  contracts: number;
  /** In points. */
  limit: Decimal;
  rounded: boolean;
  /** The loan that a fill at the limit makes. */
  deal: Deal;
  ladder: { points: Decimal; isLimit: boolean; deal: Deal }[];
}

/** Why a box that has a rate has no order. */
export type NoOrder = 'expired' | 'aboveAmount' | 'noTradablePrice';

/** A lender buys the box: the call spread and the put spread. A borrower sells it. */
function legsFor(side: Side, [lowK, highK]: Strikes): OrderLeg[] {
  const [long, short] = side === 'lend' ? (['buy', 'sell'] as const) : (['sell', 'buy'] as const);
  return [
    { action: long, type: 'call', strike: lowK },
    { action: short, type: 'put', strike: lowK },
    { action: short, type: 'call', strike: highK },
    { action: long, type: 'put', strike: highK },
  ];
}

export function planOrder(
  inputs: BoxInputs,
  ticket: Ticket,
  terms: Terms,
  today: CalendarDate,
): Order | NoOrder {
  const { side, width, contracts, limit } = ticket;
  const { multiplier } = INDICES[inputs.index];
  function dealAt(points: Decimal) {
    const premium = points.times(multiplier);
    return side === 'borrow' && premium.gte(width) ? null : priceDeal(premium, terms);
  }

  if (terms.term.end <= today) return 'expired';
  if (sizedByAmount(inputs) && ticket.needed === 0) return 'aboveAmount';
  const deal = dealAt(limit);
  if (!deal) return 'noTradablePrice';
  return {
    legs: legsFor(side, ticket.strikes),
    contracts,
    limit,
    rounded: !limit.eq(roundHalfUp(ticket.premium.div(multiplier), 8)),
    deal,
    ladder: (inputs.mode === 'inverse' ? pricesAround(inputs.index, limit) : []).flatMap((points) => {
      const rung = dealAt(points);
      return rung ? { points, isLimit: points.eq(limit), deal: rung } : [];
    }),
  };
}

/** Other strikes that land closer to the amount wanted at the same rate, where the typed ones miss it. */
export function closerTicket(inputs: BoxInputs, ticket: Ticket, asking: Asking): Ticket | null {
  const amount = inputs.amountWanted;
  if (amount === null || landsClose(ticket, amount)) return null;
  const closer = fitToAmount(inputs, amount, asking);
  if (!closer) return null;
  const onlyItMeets = closer.needed === closer.contracts && ticket.needed !== ticket.contracts;
  return onlyItMeets || missOf(closer, amount).lt(missOf(ticket, amount)) ? closer : null;
}
