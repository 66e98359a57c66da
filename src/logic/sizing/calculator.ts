import type { Calculator } from '../forms/calculator';
import { COUNT } from '../forms/fields';
import { given, larger, ratio, type Decimal } from '../numbers/decimal';
import { blankSizing, SIZING_LIMITS, type SizingInputs } from './inputs';

export const MARGIN_SHOCKS = [-0.25, 0.25, 0.5];

export type SizingResult = ReturnType<typeof figures>;

function figures({ capital, riskPct, marginPerContract, strike, multiplier }: SizingInputs) {
  const budget = given([capital, riskPct], (all, percent) => all.times(percent).shiftedBy(-2));
  const contractsWithin = (money: Decimal, margin: Decimal) => (margin.isZero() ? null : money.idiv(margin));
  const maxContracts = given([budget, marginPerContract], contractsWithin);
  const committed = given([maxContracts, marginPerContract], (count, margin) => count.times(margin));
  const notional = given([maxContracts, strike, multiplier], (count, k, size) => count.times(k).times(size));

  return {
    budget,
    maxContracts,
    /** The count to take back to a trade, where its form can hold it. */
    tradable: maxContracts?.gt(0) && maxContracts.lte(COUNT.max) ? maxContracts.toNumber() : null,
    committed,
    available: given([budget, committed], (all, used) => all.minus(used)),
    reserve: given([capital, budget], (all, atRisk) => all.minus(atRisk)),
    notional,
    leverage: ratio(notional, capital),
    stress: MARGIN_SHOCKS.map((shock) => {
      const margin = given([marginPerContract], (each) => each.times(1 + shock));
      return {
        shock,
        margin,
        contractsAllowed: given([budget, margin], contractsWithin),
        shortfall: given([maxContracts, margin, budget], (count, each, all) =>
          larger(0, count.times(each).minus(all)),
        ),
      };
    }),
  };
}

export const sizingCalculator: Calculator<SizingInputs, SizingResult> = {
  limits: SIZING_LIMITS,
  blank: blankSizing,
  solve: (inputs) => ({ result: figures(inputs) }),
  usersWork: ({ trade: _, ...work }) => work,
};
