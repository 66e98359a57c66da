import { given, roundHalfUp, roundToStep, type Decimal } from '../numbers/decimal';
import type { OptionType } from '../payoff/position';
import { priceDeal, type Deal, type Terms } from './deal';
import { INDICES } from './indices';
import type { BoxInputs, Side } from './inputs';

const LADDER_STEPS = [2, 1, 0, -1, -2];

export interface OrderLeg {
  action: 'buy' | 'sell';
  type: OptionType;
  strike: number;
}

export type Order = ReturnType<typeof planOrder>;

/** A lender buys the box: the call spread and the put spread. A borrower sells it. */
function legsFor(side: Side, lowK: number, highK: number): OrderLeg[] {
  const [long, short] = side === 'lend' ? (['buy', 'sell'] as const) : (['sell', 'buy'] as const);
  return [
    { action: long, type: 'call', strike: lowK },
    { action: short, type: 'put', strike: lowK },
    { action: short, type: 'call', strike: highK },
    { action: long, type: 'put', strike: highK },
  ];
}

/** Borrowing raises at least the amount; lending never spends more than it. */
function contractsFor(amount: Decimal, premium: Decimal, { side, fees }: Terms) {
  const borrows = side === 'borrow';
  const signedFees = borrows ? -fees : fees;
  const contracts = roundToStep(amount.minus(signedFees).div(premium), 1, borrows ? 'up' : 'down');
  return contracts.gt(0) ? { contracts, cash: premium.times(contracts).plus(signedFees) } : ('none' as const);
}

export function planOrder(inputs: BoxInputs, strikes: [low: number, high: number], deal: Deal, terms: Terms) {
  const { multiplier, tick } = INDICES[inputs.index];
  // Float noise from an inverse price must not push it over a tick that it sits on.
  const points = roundHalfUp(deal.premium.div(multiplier), 8);
  // Rounded the user's way, so that a fill is never worse than the rate shown.
  const limit = roundToStep(points, tick, terms.side === 'borrow' ? 'up' : 'down');

  return {
    legs: legsFor(terms.side, ...strikes),
    points,
    limit,
    ladder: LADDER_STEPS.flatMap((step) => {
      const price = limit.plus(step * tick);
      const rung = inputs.mode === 'inverse' ? priceDeal(price.times(multiplier), terms) : null;
      return rung ? [{ points: price, isLimit: step === 0, deal: rung }] : [];
    }),
    forAmount: limit.gt(0)
      ? given([inputs.amountWanted], (amount) => contractsFor(amount, limit.times(multiplier), terms))
      : null,
  };
}
