import { decimal, type Decimal } from '../numbers/decimal';
import { INDICES } from './indices';
import { sideOf, type BoxInputs, type Strikes } from './inputs';
import { roundFor } from './limit';
import { sizedByAmount, ticketFor, type Asking, type Ticket } from './ticket';

/** Within this share of the amount, rounder strikes and fewer contracts count for more than landing closer. */
const CLOSE_ENOUGH = 0.01;
const FURTHER_CONTRACTS = [0, 1, 2];

export const missOf = ({ cash }: Ticket, amount: number): Decimal => cash.minus(amount).abs();

export const isNear = (ticket: Ticket, amount: number): boolean =>
  missOf(ticket, amount).lte(amount * CLOSE_ENOUGH);

export const landsClose = (ticket: Ticket, amount: number): boolean =>
  ticket.needed === ticket.contracts && isNear(ticket, amount);

/** A typed strike stays, the lower one first. */
function strikesFor({ index, lowK, highK }: BoxInputs, points: Decimal): Strikes {
  if (lowK === null && highK !== null) return [decimal(highK).minus(points).toNumber(), highK];
  const low = lowK ?? INDICES[index].strikes.low;
  return [low, points.plus(low).toNumber()];
}

/** The order on round strikes that lands nearest to an amount. Null when even the narrowest box is too large. */
export function fitToAmount(inputs: BoxInputs, amount: number, asking: Asking): Ticket | null {
  const { multiplier, strikes: listed } = INDICES[inputs.index];
  const side = sideOf(inputs);
  const toExpiry = 'growth' in asking ? asking.growth : asking.width.div(asking.premium);
  const allPoints = toExpiry.times(amount).div(multiplier);
  const fewest = Math.max(1, Math.ceil(allPoints.toNumber() / listed.widest));
  const counts = sizedByAmount(inputs)
    ? FURTHER_CONTRACTS.map((more) => fewest + more)
    : [inputs.contracts ?? 1];

  let best: Ticket | null = null;
  for (const step of listed.steps) {
    for (const count of counts) {
      const points = roundFor(side, allPoints.div(count), step);
      // Fees on a typed price can use up what the rounding left, so the next strike is tried too.
      for (const width of [points, points.plus(side === 'borrow' ? step : -step)]) {
        const strikes = strikesFor(inputs, width);
        const ticket = width.gt(0) && strikes[0] > 0 ? ticketFor(inputs, strikes, asking) : null;
        if (!ticket?.needed) continue;
        if (landsClose(ticket, amount)) return ticket;
        if (!best || missOf(ticket, amount).lt(missOf(best, amount))) best = ticket;
      }
    }
  }
  return best;
}
