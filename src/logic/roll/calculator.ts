import type { Calculator } from '../forms/calculator';
import { given, ratio, type Decimal } from '../numbers/decimal';
import { annualYield, SHARES_PER_CONTRACT } from '../numbers/yields';
import { blankRoll, ROLL_LIMITS, type RollInputs } from './inputs';

export type RollResult = ReturnType<typeof figures>;
export type Verdict = 'roll' | 'hold';

/** Cross-multiplied, so that a tie is a tie. The margin is on both sides and cancels. */
function wordedVerdict(
  credit: Decimal | null,
  { origPremium, origDaysTotal, newDte }: RollInputs,
): Verdict | null {
  if (credit?.lte(0)) return 'hold';
  return given([credit, origDaysTotal, origPremium, newDte], (net, origDays, original, newDays) =>
    net.times(origDays).gte(original.times(newDays)) ? 'roll' : 'hold',
  );
}

function figures(inputs: RollInputs) {
  const { origPremium, origDaysTotal, origDaysHeld, buyback, newPremium, newDte, margin, contracts } = inputs;
  const perContract = (perShare: Decimal | number | null) =>
    given([perShare], (p) => p.times(SHARES_PER_CONTRACT));
  const total = (perShare: Decimal | number | null) =>
    given([perContract(perShare), contracts], (p, n) => p.times(n));
  const dailyYield = (income: Decimal | null, days: number | null) =>
    given([income, margin, days], (i, m, d) => ratio(i, m.times(d)));

  const creditPerShare = given([newPremium, buyback], (premium, cost) => premium.minus(cost));
  const [original, rolled] = [perContract(origPremium), perContract(creditPerShare)];
  const daysLeft = given([origDaysTotal, origDaysHeld], (all, held) => all.minus(held));
  const closedLegProfit = total(given([origPremium, buyback], (premium, cost) => premium.minus(cost)));

  return {
    creditPerShare,
    netCredit: total(creditPerShare),
    origDaily: dailyYield(original, origDaysTotal),
    newDaily: dailyYield(rolled, newDte),
    origAnnual: annualYield(original, margin, origDaysTotal),
    newAnnual: annualYield(rolled, margin, newDte),
    origPerDay: ratio(original, origDaysTotal),
    newPerDay: ratio(rolled, newDte),
    verdict: wordedVerdict(creditPerShare, inputs),
    closedLegProfit,
    totalIfExpires: given([closedLegProfit, total(newPremium)], (closed, premium) => closed.plus(premium)),
    daysLeft,
    holdPerDay: ratio(total(buyback), daysLeft),
  };
}

export const rollCalculator: Calculator<RollInputs, RollResult> = {
  limits: ROLL_LIMITS,
  blank: blankRoll,
  solve(inputs) {
    const result = figures(inputs);
    return result.daysLeft?.lt(0) ? { problems: { origDaysHeld: { code: 'heldTooLong' } } } : { result };
  },
};
