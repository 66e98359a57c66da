import { decimal, given, larger, ratio, roundToStep } from '../numbers/decimal';
import { SHARES_PER_CONTRACT } from '../numbers/yields';
import { allInCost, type Books } from './books';
import type { WheelInputs } from './inputs';
import type { Row } from './timeline';

export type Plan = NonNullable<ReturnType<typeof planNextCall>>;

/** The next call, sold on every full hundred of the shares once the open options have expired. */
export function planNextCall(inputs: WheelInputs, books: Books, rows: readonly Row[]) {
  const { nextStrike, nextPremium, underlyingPrice } = inputs;
  const { shares, netCost, premiumsKept } = books;
  const contracts = Math.floor(shares / SHARES_PER_CONTRACT);
  if (contracts === 0) return null;

  const covered = contracts * SHARES_PER_CONTRACT;
  const premium = given([nextPremium], (each) => each.times(covered));
  const cost = allInCost(books);
  const sharesWrittenOn = rows.reduce((total, row) => total + row.sold, 0) * SHARES_PER_CONTRACT;
  const gap = given([netCost, underlyingPrice], (net, price) => net.minus(price.times(shares)));

  return {
    contracts,
    /** Shares beyond the full hundreds, which the result takes as sold at the strike too. */
    oddShares: shares - covered,
    newBreakeven: given([netCost, premium], (net, income) => net.minus(income).div(shares)),
    resultIfCalled: given([nextStrike, premium, cost], (k, income, spent) =>
      k.times(shares).plus(income).minus(spent),
    ),
    lowestSafeStrike: given([cost], (spent) =>
      larger(0, roundToStep(spent.minus(premium ?? 0).div(shares), 0.01, 'up')),
    ),
    averagePremium: ratio(premiumsKept, sharesWrittenOn),
    cyclesToPrice: given([gap, premiumsKept], (toGo, kept) => {
      if (toGo.lte(0)) return decimal(0);
      return kept.gt(0)
        ? roundToStep(toGo.times(sharesWrittenOn).div(kept.times(covered)), 1, 'up')
        : ('never' as const);
    }),
  };
}
