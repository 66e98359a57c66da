import { hasProblems, type Calculator } from '../forms/calculator';
import { given, larger, ratio, sum, type Decimal } from '../numbers/decimal';
import { annualYield, SHARES_PER_CONTRACT } from '../numbers/yields';
import type { Risk } from '../payoff/curve';
import { payoffLimits, payoffOutline, zeroCrossings, type Limit } from '../payoff/outline';
import { checkStrategy } from './checks';
import { blankStrategy, STRATEGY_LIMITS, type StrategyInputs } from './inputs';
import { netCredit, positionOf, shortStrikes, widestWing } from './legs';
import type { Strategy } from './strategy';

export type StrategyResult = ReturnType<typeof figures>;

function figures(strategy: Strategy, inputs: StrategyInputs) {
  const { legs, underlyingPrice: price, contracts, dte, margin } = inputs;
  const fees = inputs.fees ?? 0;
  const covered = strategy.capital === 'shares';
  const units = contracts === null ? null : contracts * SHARES_PER_CONTRACT;
  const afterFees = (perShare: Decimal | null) =>
    given([perShare, units], (each, all) => each.times(all).minus(fees));

  const credit = netCredit(legs);
  const [strike = null] = shortStrikes(legs);
  const gainIfCalled = covered ? given([strike, price], (k, p) => k.minus(p)) : 0;
  const netProfit = afterFees(given([credit, gainIfCalled], (premium, gain) => premium.plus(gain)));
  // An in-the-money call hands its intrinsic value back at assignment, so only time value is income.
  const incomePerShare = given([credit, gainIfCalled], (premium, gain) =>
    premium.minus(larger(0, gain.negated())),
  );
  const income = afterFees(incomePerShare);

  // Breakevens need only the strikes at which losses begin, so a leg that caps the result may be blank.
  const cash = given([credit, covered ? price : 0], (premium, paid) => premium.minus(paid));
  const allStrikes = legs.every((leg) => leg.strike !== null);
  const outline =
    cash && (covered || !shortStrikes(legs).includes(null))
      ? payoffOutline(positionOf(legs, 1, covered ? 1 : 0, cash))
      : null;
  const breakevens = outline && zeroCrossings(outline);

  const lossPerShare = outline && (allStrikes || covered) ? payoffLimits(outline).maxLoss : null;
  const maxLoss: Limit | null =
    lossPerShare === 'unlimited'
      ? lossPerShare
      : given([lossPerShare, units], (loss, all) => loss.times(all).plus(fees));

  // A condor's credit can cover its narrower wing, fees included.
  const wings = legs.length > 2 && allStrikes && outline ? outline : [];
  const isSafe = (end: number) => afterFees(wings[end]?.profit ?? null)?.gte(0);
  const safeSide = isSafe(0) ? 'downside' : isSafe(wings.length - 1) ? 'upside' : null;

  const capital = {
    shares: () => given([price, units], (p, all) => p.times(all)),
    strike: () => given([strike, units], (k, all) => k.times(all)),
    margin: () => given([margin], (total) => total),
    maxLoss: () => (maxLoss === 'unlimited' ? null : maxLoss),
  }[strategy.capital]();

  const totalCash = afterFees(cash);
  const centre = price ?? given(shortStrikes(legs), (...all) => sum(all).div(all.length).toNumber());
  const risk: Risk | null =
    allStrikes && units && totalCash && breakevens && centre
      ? {
          position: positionOf(legs, units, covered ? units : 0, totalCash),
          centre,
          currentPrice: price,
          breakevens: breakevens.map((breakeven) => breakeven.toNumber()),
          kind: inputs.fees ? 'beforeFees' : 'breakeven',
        }
      : null;

  return {
    units,
    credit,
    width: widestWing(legs),
    incomePerShare,
    income,
    netProfit,
    capital,
    periodReturn: ratio(income, capital),
    annualized: annualYield(income, capital, dte),
    returnIfAssigned: covered ? ratio(netProfit, capital) : null,
    marginPerContract: ratio(margin, contracts),
    breakevens,
    maxLoss,
    safeSide,
    risk,
  };
}

export const strategyCalculator = (strategy: Strategy): Calculator<StrategyInputs, StrategyResult> => ({
  limits: STRATEGY_LIMITS,
  blank: (defaults) => blankStrategy(strategy, defaults),
  solve(inputs) {
    const problems = checkStrategy(strategy, inputs);
    return hasProblems(problems) ? { problems } : { result: figures(strategy, inputs) };
  },
});
