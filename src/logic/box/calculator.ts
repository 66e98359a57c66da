import type { Calculator, Solved } from '../forms/calculator';
import type { Problems } from '../forms/problem';
import { decimal, given, type Decimal } from '../numbers/decimal';
import { cashTodayFor, priceDeal, type Deal, type Terms } from './deal';
import { INDICES } from './indices';
import { blankBox, boxShape, sideOf, type BoxInputs } from './inputs';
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
  deal: Deal | null;
  order: Order | null;
  unusual: boolean;
}

function targetOf({ mode, targetKind, targetRate, targetBps }: BoxInputs, reference: Reference | null) {
  if (mode !== 'inverse') return null;
  if (targetKind === 'rate') return given([targetRate], (percent) => percent.shiftedBy(-2).toNumber());
  return reference && targetBps !== null ? reference.effective + targetBps / 10_000 : null;
}

/** The typed premium of one box in currency, or what is wrong with it. */
function readPremium(inputs: BoxInputs, typed: number, width: Decimal, days: number | null): Solved<Decimal> {
  if (typed === 0) return { problems: { premium: { code: 'zero' } } };
  const asCurrency = decimal(typed);
  const asPoints = asCurrency.times(INDICES[inputs.index].multiplier);
  const inPoints = inputs.premiumUnit === 'points';
  const [premium, otherReading] = inPoints ? [asPoints, asCurrency] : [asCurrency, asPoints];

  const ordinary = (price: Decimal) =>
    days !== null && Math.abs(effectiveRate(price, width, days)) <= ORDINARY_RATE;
  if (!ordinary(premium) && ordinary(otherReading)) {
    return { problems: { premium: { code: inPoints ? 'looksLikeCurrency' : 'looksLikePoints' } } };
  }
  if (inputs.mode === 'credit' && premium.gte(width)) {
    return { problems: { premium: { code: 'premiumAboveWidth', width } } };
  }
  return { result: premium };
}

function solveBox(inputs: BoxInputs, latest: LatestRates): Solved<BoxResult> {
  const { lowK, highK, dte: days } = inputs;
  const reference = referenceFor(inputs, latest);
  const target = targetOf(inputs, reference);
  const partial: BoxResult = { reference, target, width: null, deal: null, order: null, unusual: false };
  if (lowK === null || highK === null) return { result: partial };
  if (highK <= lowK) return { problems: { highK: { code: 'strikeOrder', below: 'lowK', strike: lowK } } };

  const width = decimal(highK).minus(lowK).times(INDICES[inputs.index].multiplier);
  const priceField =
    inputs.mode !== 'inverse' ? 'premium' : inputs.targetKind === 'rate' ? 'targetRate' : 'targetBps';
  const noRate: Problems = { [priceField]: { code: 'rateTooLarge' } };
  let premium: Decimal | null = null;
  if (inputs.mode !== 'inverse' && inputs.premium !== null) {
    const read = readPremium(inputs, inputs.premium, width, days);
    if ('problems' in read) return read;
    premium = read.result;
  } else if (target !== null && days !== null) {
    if (target <= -1) return { problems: noRate };
    premium = presentValue(width, target, days);
  }
  if (premium === null || days === null) return { result: { ...partial, width } };

  const { contracts, fees } = inputs;
  const terms: Terms = {
    side: sideOf(inputs),
    width,
    days,
    contracts: contracts ?? 1,
    fees: fees ?? 0,
    reference,
  };
  if (fees && cashTodayFor(premium, terms).lte(0))
    return { problems: { fees: { code: 'feesAbovePremium' } } };
  const deal = priceDeal(premium, terms);
  if (!deal) return { problems: noRate };

  const order = planOrder(inputs, [lowK, highK], deal, terms);
  return {
    result: { ...partial, width, deal, order, unusual: Math.abs(target ?? deal.rate) > ORDINARY_RATE },
  };
}

export const boxCalculator = (latest: LatestRates): Calculator<BoxInputs, BoxResult> => ({
  shape: boxShape,
  blank: blankBox,
  solve: (inputs) => solveBox(inputs, latest),
});
