import { decimal, given, larger, ratio, roundToStep } from '../numbers/decimal';
import { SHARES_PER_CONTRACT } from '../numbers/yields';
import { Account } from './account';
import { allInCost, netCost, netProfit, type Books } from './books';
import type { WheelInputs } from './inputs';
import { cashAtStrike, type Ledger } from './ledger';
import { isInTheMoney, type OpenOption } from './openOptions';
import { roundShares } from './splits';

export type Plan = NonNullable<ReturnType<typeof planNextCall>>;

/** The books once these options have been assigned or exercised: shares come in first, so that they can go. */
function settled(books: Books, options: readonly OpenOption[]): Books {
  const account = new Account({ ...books });
  const buys = ({ type, bought }: OpenOption) => (type === 'put') !== bought;
  const cash = ({ row, part }: OpenOption) => cashAtStrike(row.entry.strike!, part);
  for (const option of options) if (buys(option)) account.buy(option.shares, cash(option));
  for (const option of options) {
    if (buys(option)) continue;
    const delivered = Math.min(option.shares, account.books.shares);
    account.sell(delivered, cash(option).times(delivered).div(option.shares));
  }
  return account.books;
}

/** The shares that options were sold on, as they would be after the splits since. */
function sharesWrittenOn({ events, books }: Ledger): number {
  let shares = 0;
  for (const { action, row, books: then } of events) {
    if (action === 'soldToOpen')
      shares += (row!.contracts * SHARES_PER_CONTRACT * books.splitRatio) / then.splitRatio;
  }
  return roundShares(shares);
}

/** The next call, on every full hundred of the shares that are left once the open options end at today's price. */
export function planNextCall(
  { nextStrike, nextPremium }: WheelInputs,
  price: number | null,
  ledger: Ledger,
  open: readonly OpenOption[],
) {
  if (ledger.books.shares < SHARES_PER_CONTRACT) return null;
  const assignedFirst = price === null ? [] : open.filter((option) => isInTheMoney(option, price));
  const books = settled(ledger.books, assignedFirst);
  const { shares, premiumsKept } = books;
  const contracts = Math.floor(shares / SHARES_PER_CONTRACT);
  const covered = contracts * SHARES_PER_CONTRACT;
  const premium = given([nextPremium], (each) => each.times(covered));
  // With no hundred left there is no call to plan, and none of its figures.
  const [net, cost] = contracts > 0 ? [netCost(books), allInCost(books)] : [null, null];
  const writtenOn = sharesWrittenOn(ledger);
  const gap = given([net, price], (spent, now) => spent.minus(now.times(shares)));

  return {
    contracts,
    /** The open options that are in the money, which move shares before this call can be sold. */
    assignedFirst,
    /** Where those leave the campaign, if they take all of its shares. */
    resultFirst: shares === 0 ? netProfit(books) : null,
    /** Shares beyond the full hundreds, which the result takes as sold at the strike too. */
    oddShares: roundShares(shares - covered),
    newBreakeven: given([net, premium], (spent, income) => spent.minus(income).div(shares)),
    resultIfCalled: given([nextStrike, premium, cost], (strike, income, spent) =>
      strike.times(shares).plus(income).minus(spent),
    ),
    lowestSafeStrike: given([cost], (spent) =>
      larger(0, roundToStep(spent.minus(premium ?? 0).div(shares), 0.01, 'up')),
    ),
    averagePremium: ratio(premiumsKept, writtenOn),
    cyclesToPrice: given([gap, premiumsKept], (toGo, kept) => {
      if (toGo.lte(0)) return decimal(0);
      return kept.gt(0)
        ? roundToStep(toGo.times(writtenOn).div(kept.times(covered)), 1, 'up')
        : ('never' as const);
    }),
  };
}
