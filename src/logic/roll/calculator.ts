import { hasProblems, type Calculator } from '../forms/calculator';
import { totalFees } from '../forms/fees';
import { given, ratio, ZERO, type Amount } from '../numbers/decimal';
import { annualYield, SHARES_PER_CONTRACT } from '../numbers/yields';
import { intrinsicValue } from '../payoff/moneyness';
import { checkRoll } from './checks';
import { blankRoll, daysLeftOf, ROLL_LIMITS, strikesOf, type RollInputs } from './inputs';

export type RollResult = ReturnType<typeof figures>;
export type Verdict = 'roll' | 'hold';

const less = (from: Amount | null, ...taken: (Amount | null)[]) =>
  given([from, ...taken], (first, ...rest) => rest.reduce((left, each) => left.minus(each), first));
const times = (a: Amount | null, b: Amount | null) => given([a, b], (x, y) => x.times(y));

/** The shares of each option. A blank count is taken as one contract wherever the count would cancel out. */
function sizes(inputs: RollInputs) {
  const { contracts, newContracts, fees, feeUnit } = inputs;
  const countMatters = newContracts !== null || (Boolean(fees) && feeUnit === 'total');
  const closed = contracts ?? (countMatters ? null : 1);
  const opened = newContracts ?? closed;
  const traded = closed === null || opened === null ? null : closed + opened;
  return {
    opened,
    traded,
    oldUnits: times(closed, SHARES_PER_CONTRACT),
    newUnits: times(opened, SHARES_PER_CONTRACT),
    fees: traded === null ? null : totalFees(inputs, traded),
  };
}

function figures(inputs: RollInputs) {
  const {
    type,
    underlyingPrice: price,
    origPremium,
    origDaysTotal,
    buyback,
    newPremium,
    newDte,
    margin,
  } = inputs;
  const { origStrike, newStrike } = strikesOf(inputs);
  const { opened, traded, oldUnits, newUnits, fees } = sizes(inputs);
  const counted = <Value>(value: Value) => (inputs.contracts === null ? null : value);

  const intrinsicAt = (strike: number | null) => given([strike, price], (k, p) => intrinsicValue(type, k, p));
  const [oldIntrinsic, newIntrinsic] = [intrinsicAt(origStrike), intrinsicAt(newStrike)];
  const [oldTimeValue, newTimeValue] = [
    less(buyback, oldIntrinsic ?? 0),
    less(newPremium, newIntrinsic ?? 0),
  ];

  const [paid, received] = [times(buyback, oldUnits), times(newPremium, newUnits)];
  const netCredit = less(received, paid, fees);
  // Intrinsic value is the trader's own money, paid back at expiry, so only time value is yield.
  const timeValueGained = less(times(newTimeValue, newUnits), times(oldTimeValue, oldUnits), fees);

  const original = times(origPremium, SHARES_PER_CONTRACT);
  const newMargin = times(margin, opened);
  // Cross-multiplied, so that a tie is a tie. The margin is on both sides and cancels.
  const keepsPace = given(
    [times(timeValueGained, origDaysTotal), times(times(original, opened), newDte)],
    (a, b) => a.gte(b),
  );
  const verdict: Verdict | null = netCredit?.lte(0)
    ? 'hold'
    : keepsPace === null
      ? null
      : keepsPace
        ? 'roll'
        : 'hold';

  const closedLegProfit = times(less(origPremium, buyback), oldUnits);
  const allCredits = given([closedLegProfit, received], (closed, premium) => closed.plus(premium));
  const totalIfExpires = less(allCredits, fees);
  const breakevenAt = (strike: number | null, credit: Amount | null) =>
    given([strike, credit], (k, kept) => (type === 'put' ? k.minus(kept) : k.plus(kept)));
  const [origObligation, newObligation] = [times(origStrike, oldUnits), times(newStrike, newUnits)];
  const daysLeft = daysLeftOf(inputs);

  return {
    verdict,
    /** Whether the roll brings in money, which is known before the count is. */
    creditSign: netCredit?.comparedTo(ZERO) ?? null,
    netCredit: counted(netCredit),
    timeValueGained: counted(timeValueGained),
    /** The part of the net credit that is not time value: negative when intrinsic value is bought back. */
    intrinsicInCredit: counted(less(netCredit, timeValueGained)),
    newContracts: counted(opened),
    traded: counted(traded),
    fees: counted(fees),
    oldIntrinsic,
    newIntrinsic,
    oldTimeValue,
    newTimeValue,
    origDaily: ratio(original, times(margin, origDaysTotal)),
    newDaily: ratio(timeValueGained, times(newMargin, newDte)),
    origAnnual: annualYield(original, margin, origDaysTotal),
    newAnnual: annualYield(timeValueGained, newMargin, newDte),
    /** For one contract, to compare without a margin. */
    origPerDay: ratio(original, origDaysTotal),
    newPerDay: ratio(timeValueGained, times(opened, newDte)),
    daysLeft,
    /** By how many days the new option expires first, where it does. */
    daysEarlier: daysLeft !== null && newDte !== null && newDte < daysLeft ? daysLeft - newDte : null,
    holdPerDay: counted(ratio(times(oldTimeValue, oldUnits), daysLeft)),
    rollPerDay: counted(ratio(times(newTimeValue, newUnits), newDte)),
    captured: ratio(less(origPremium, buyback), origPremium),
    closedLegProfit: counted(closedLegProfit),
    totalIfExpires: counted(totalIfExpires),
    totalAtPrice: counted(less(totalIfExpires, times(newIntrinsic, newUnits))),
    origBreakeven: breakevenAt(origStrike, origPremium),
    /** What assignment would make of the shares' price, after every credit. */
    newBreakeven: breakevenAt(newStrike, ratio(allCredits, newUnits)),
    origObligation: counted(origObligation),
    newObligation: counted(newObligation),
    obligationChange: counted(less(newObligation, origObligation)),
  };
}

export const rollCalculator: Calculator<RollInputs, RollResult> = {
  limits: ROLL_LIMITS,
  blank: blankRoll,
  solve(inputs) {
    const problems = checkRoll(inputs);
    return hasProblems(problems) ? { problems } : { result: figures(inputs) };
  },
  usersWork: ({ wheel: _, ...work }) => work,
};
