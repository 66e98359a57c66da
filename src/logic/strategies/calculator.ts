import { hasProblems, type Calculator } from '../forms/calculator';
import { totalFees } from '../forms/fees';
import { given, ratio, sum, type Decimal } from '../numbers/decimal';
import { annualYield, SHARES_PER_CONTRACT } from '../numbers/yields';
import type { Risk } from '../payoff/curve';
import { intrinsicValue } from '../payoff/moneyness';
import { payoffLimits, payoffOutline, zeroCrossings, type Limit } from '../payoff/outline';
import { checkStrategy } from './checks';
import { blankStrategy, STRATEGY_LIMITS, type StrategyInputs } from './inputs';
import { netCredit, positionOf, shortStrikes, widestWing } from './legs';
import { isWheelTrade, type Strategy } from './strategy';

export type StrategyResult = ReturnType<typeof figures>;

/** What the legs would settle for at today's price: money that was received and would be paid back. */
const intrinsicCredit = ({ legs, underlyingPrice }: StrategyInputs) =>
  netCredit(
    legs.map(({ side, type, strike }) => ({
      side,
      premium: given([strike, underlyingPrice], (k, price) => intrinsicValue(type, k, price)),
    })),
  );

function figures(strategy: Strategy, inputs: StrategyInputs) {
  const { legs, underlyingPrice: price, costBasis, contracts, dte, margin } = inputs;
  const covered = strategy.capital === 'shares';
  const units = contracts === null ? null : contracts * SHARES_PER_CONTRACT;
  const traded = contracts === null ? null : contracts * legs.length;
  const fees = traded === null ? null : totalFees(inputs, traded);
  const afterFees = (perShare: Decimal | null) =>
    given([perShare, units, fees], (each, all, paid) => each.times(all).minus(paid));

  const credit = netCredit(legs);
  const [strike = null] = shortStrikes(legs);
  const ifCalled = (cost: number | null) =>
    afterFees(given([credit, strike, cost], (premium, k, paid) => premium.plus(k).minus(paid)));
  const netProfit = covered ? ifCalled(price) : afterFees(credit);

  // Assignment hands the intrinsic value back, so a wheel's put or call earns only its time value.
  const intrinsic = intrinsicCredit(inputs);
  const handedBack = covered ? intrinsic : isWheelTrade(strategy) ? (intrinsic ?? 0) : 0;
  const incomePerShare = given([credit, handedBack], (premium, returned) => premium.minus(returned));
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
      : given([lossPerShare, units, fees], (loss, all, paid) => loss.times(all).plus(paid));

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

  const losesEverywhere = netProfit?.lt(0) ?? false;
  const totalCash = afterFees(cash);
  const centre = price ?? given(shortStrikes(legs), (...all) => sum(all).div(all.length).toNumber());
  const risk: Risk | null =
    allStrikes && units && totalCash && breakevens && centre
      ? {
          position: positionOf(legs, units, covered ? units : 0, totalCash),
          centre,
          currentPrice: price,
          // The curve is after fees, which can keep it below zero.
          breakevens: losesEverywhere ? [] : breakevens.map((breakeven) => breakeven.toNumber()),
          kind: inputs.fees ? 'beforeFees' : 'breakeven',
        }
      : null;

  return {
    units,
    traded,
    fees,
    credit,
    intrinsic,
    /** The result if the price ends where it is. */
    atPrice: afterFees(given([credit, intrinsic], (premium, returned) => premium.minus(returned))),
    width: widestWing(legs),
    incomePerShare,
    income,
    netProfit,
    losesEverywhere,
    againstBasis: covered ? ifCalled(costBasis) : null,
    basisBreakeven: covered ? given([costBasis, credit], (basis, premium) => basis.minus(premium)) : null,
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
  usersWork: ({ marginWasFor: _, ...work }) => work,
});
