import type { Calculator, Solved } from '../forms/calculator';
import type { Problem, Problems } from '../forms/problem';
import { decimal, given, ratio, type Decimal } from '../numbers/decimal';
import { cashFlows, priceDeal, type Deal, type Terms } from './deal';
import { INDICES } from './indices';
import { blankBox, BOX_LIMITS, boxWork, sideOf, type BoxInputs } from './inputs';
import { planOrder, type Order } from './order';
import { effectiveRate, presentValue } from './rates';
import { referenceFor, type LatestRates, type Reference } from './reference';

/** A rate beyond this, either way, is more likely a mistyped price than a real one. */
const ORDINARY_RATE = 0.25;

export interface BoxResult {
  reference: Reference | null;
  width: Decimal | null;
  /** Inverse mode's rate to solve for. */
  target: number | null;
  /** One box's price in currency and in points, and the interest on all: known before the days are. */
  premium: Decimal | null;
  points: Decimal | null;
  interest: Decimal | null;
  deal: Deal | null;
  order: Order | null;
  unusual: boolean;
}

const NO_DEAL = { width: null, interest: null, deal: null, order: null, unusual: false };

function targetOf({ mode, targetKind, targetRate, targetBps }: BoxInputs, reference: Reference | null) {
  if (mode !== 'inverse') return null;
  if (targetKind === 'rate') return given([targetRate], (percent) => percent.shiftedBy(-2).toNumber());
  return reference && targetBps !== null ? reference.effective + targetBps / 10_000 : null;
}

/** What is wrong with a typed premium, if anything. `premium` is in currency. */
function checkPremium(inputs: BoxInputs, premium: Decimal, width: Decimal): Problem | null {
  const { index, premiumUnit, mode, dte: days } = inputs;
  const { multiplier } = INDICES[index];
  const inPoints = premiumUnit === 'points';
  const otherReading = inPoints ? premium.div(multiplier) : premium.times(multiplier);

  const ordinary = (price: Decimal) =>
    days !== null && Math.abs(effectiveRate(price, width, days)) <= ORDINARY_RATE;
  if (!ordinary(premium) && ordinary(otherReading)) {
    return { code: inPoints ? 'looksLikeCurrency' : 'looksLikePoints' };
  }
  return mode === 'credit' && premium.gte(width) ? { code: 'premiumAboveWidth', width } : null;
}

function solveBox(inputs: BoxInputs, latest: LatestRates): Solved<BoxResult> {
  const { lowK, highK, dte: days, mode } = inputs;
  const { multiplier } = INDICES[inputs.index];
  const reference = referenceFor(inputs, latest);
  const target = targetOf(inputs, reference);
  const unit = inputs.premiumUnit === 'points' ? multiplier : 1;
  const typed = mode === 'inverse' ? null : given([inputs.premium], (price) => price.times(unit));
  if (typed?.isZero()) return { problems: { premium: { code: 'zero' } } };

  const answer = (known: Partial<BoxResult>, premium = typed): Solved<BoxResult> => ({
    result: { ...NO_DEAL, reference, target, premium, points: ratio(premium, multiplier), ...known },
  });
  if (lowK === null || highK === null) return answer({});
  if (highK <= lowK) return { problems: { highK: { code: 'strikeOrder', below: 'lowK', strike: lowK } } };

  const width = decimal(highK).minus(lowK).times(multiplier);
  const misread = typed && checkPremium(inputs, typed, width);
  if (misread) return { problems: { premium: misread } };

  const priceField =
    mode !== 'inverse' ? 'premium' : inputs.targetKind === 'rate' ? 'targetRate' : 'targetBps';
  const noRate: Problems = { [priceField]: { code: 'rateTooLarge' } };
  if (target !== null && target <= -1) return { problems: noRate };
  const premium = target !== null && days !== null ? presentValue(width, target, days) : typed;
  if (premium === null) return answer({ width });

  const size = {
    side: sideOf(inputs),
    width,
    contracts: inputs.contracts ?? 1,
    fees: inputs.fees ?? 0,
    reference,
  };
  const { cashToday, interest } = cashFlows(premium, size);
  if (size.fees > 0 && cashToday.lte(0)) return { problems: { fees: { code: 'feesAbovePremium' } } };
  if (days === null) return answer({ width, interest });

  const terms: Terms = { ...size, days };
  const deal = priceDeal(premium, terms);
  if (!deal) return { problems: noRate };
  const order = planOrder(inputs, [lowK, highK], deal, terms);
  const unusual = Math.abs(target ?? deal.rate) > ORDINARY_RATE;
  return answer({ width, interest, deal, order, unusual }, premium);
}

export const boxCalculator = (latest: LatestRates): Calculator<BoxInputs, BoxResult> => ({
  limits: BOX_LIMITS,
  blank: blankBox,
  usersWork: boxWork,
  solve: (inputs) => solveBox(inputs, latest),
});
