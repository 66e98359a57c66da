import { today, type CalendarDate } from '../dates/calendarDate';
import type { Calculator, Solved } from '../forms/calculator';
import type { Problem, Problems } from '../forms/problem';
import { given, ratio, type Decimal } from '../numbers/decimal';
import { checkPoints, checkPrice, checkTradeDate, ORDINARY_RATE } from './checks';
import { boxWork, datingOf, isTraded, type Dating, type LatestRates, type Now } from './dating';
import { boxFees, cashFlows, priceDeal, type Deal, type Size, type Terms } from './deal';
import { fitToAmount } from './fit';
import { heldBox, type Held } from './held';
import { INDICES } from './indices';
import { blankBox, BOX_LIMITS, sideOf, type BoxInputs, type Strikes } from './inputs';
import { closerTicket, planOrder, type NoOrder, type Order } from './order';
import { priceQuotes, type PricedQuote } from './quotes';
import { growth } from './rates';
import { referenceFor, type Reference } from './reference';
import { isTerm, termOf, type Term } from './term';
import { ticketFor, widthOf, type Asking, type Ticket } from './ticket';

/** All that follows from a box with strikes, a price and a term. */
export interface Loan {
  ticket: Ticket;
  terms: Terms;
  deal: Deal;
  order: Order | NoOrder;
  closer: Ticket | null;
  /** For a box that has been traded. */
  held: Held | null;
  unusual: boolean;
}

export interface BoxResult {
  today: CalendarDate;
  dating: Dating;
  term: Term | null;
  reference: Reference | null;
  /** Inverse mode's all-in rate to solve for. */
  target: number | null;
  /** One box's price in currency and in points, and the interest on all: known before the term is. */
  premium: Decimal | null;
  points: Decimal | null;
  interest: Decimal | null;
  size: Size | null;
  /** As typed, or as the app chose them. */
  strikes: Strikes | null;
  loan: Loan | null;
  quotes: PricedQuote[];
}

type Setting = Pick<BoxResult, 'today' | 'dating' | 'term' | 'reference' | 'target'>;
type Pricing = Pick<BoxResult, 'premium' | 'size' | 'strikes' | 'loan'>;

const refuse = (path: string, problem: Problem): { problems: Problems } => ({
  problems: { [path]: problem },
});

function targetOf({ mode, targetKind, targetRate, targetBps }: BoxInputs, reference: Reference | null) {
  if (mode !== 'inverse') return null;
  if (targetKind === 'rate') return given([targetRate], (percent) => percent.shiftedBy(-2).toNumber());
  return reference && targetBps !== null ? reference.effective + targetBps / 10_000 : null;
}

const priceField = ({ mode, targetKind }: BoxInputs) =>
  mode !== 'inverse' ? 'premium' : targetKind === 'rate' ? 'targetRate' : 'targetBps';

function priceTicket(inputs: BoxInputs, setting: Setting, ticket: Ticket, asking: Asking): Solved<Pricing> {
  const { dating, term, reference, target } = setting;
  const { side, width, contracts, fees, strikes } = ticket;
  const size = { side, width, contracts, fees };
  const plainTarget = dating.kind === 'saved' && inputs.saved?.plainTarget;
  const premium =
    plainTarget && target !== null && term ? width.div(growth(target, term.days)) : ticket.premium;

  if (fees.gt(0) && (premium.lte(0) || cashFlows(premium, size).cashToday.lte(0)))
    return refuse('fees', { code: 'feesAbovePremium' });
  if (target !== null && side === 'borrow' && premium.gte(width)) {
    return target > 0 && fees.gt(0)
      ? refuse('fees', { code: 'feesAboveInterest' })
      : refuse(priceField(inputs), { code: 'targetAboveWidth', width });
  }
  if (!term) return { result: { premium, size, strikes, loan: null } };

  const terms = { ...size, term, reference };
  const deal = priceDeal(premium, terms);
  if (!deal) return refuse(priceField(inputs), { code: 'rateTooLarge' });
  const order = planOrder(inputs, ticket, terms, setting.today);
  // A target's exact premium cannot have been traded, but its limit can.
  const atLimit = () => priceDeal(ticket.limit.times(INDICES[inputs.index].multiplier), terms);
  const traded = () => (target === null || plainTarget ? deal : (atLimit() ?? deal));
  const held = isTraded(dating, setting.today) ? heldBox(inputs, traded(), terms, setting.today) : null;
  const misread =
    held?.closing &&
    checkPoints(inputs.index, held.closing.points, { width, days: term.days, isCredit: false });
  if (misread) return refuse('closePrice', misread);

  const closer = held || order === 'expired' ? null : closerTicket(inputs, ticket, asking);
  const unusual = Math.abs(target ?? deal.rate) > ORDINARY_RATE;
  return { result: { premium, size, strikes, loan: { ticket, terms, deal, order, closer, held, unusual } } };
}

function priceBox(inputs: BoxInputs, setting: Setting): Solved<Pricing> {
  const { lowK, highK, mode, amountWanted } = inputs;
  const { term, target } = setting;
  const unit = inputs.premiumUnit === 'points' ? INDICES[inputs.index].multiplier : 1;
  const premium = mode === 'inverse' ? null : given([inputs.premium], (price) => price.times(unit));
  if (premium?.isZero()) return refuse('premium', { code: 'zero' });
  const forTarget = target !== null && target > -1 && term ? { growth: growth(target, term.loanDays) } : null;
  if (target !== null && (target <= -1 || forTarget?.growth.isZero()))
    return refuse(priceField(inputs), { code: 'rateTooLarge' });

  if (lowK === null || highK === null) {
    if (!forTarget || amountWanted === null)
      return { result: { premium, size: null, strikes: null, loan: null } };
    const fitted = fitToAmount(inputs, amountWanted, forTarget);
    return fitted
      ? priceTicket(inputs, setting, fitted, forTarget)
      : refuse('amountWanted', { code: 'noBoxForAmount' });
  }
  if (highK <= lowK) return refuse('highK', { code: 'strikeOrder', below: 'lowK', strike: lowK });

  const strikes: Strikes = [lowK, highK];
  const width = widthOf(inputs, strikes);
  const misread =
    premium && checkPrice(inputs, premium, { width, days: term?.days, isCredit: mode === 'credit' });
  if (misread) return refuse('premium', misread);

  const asking = premium ? { premium, width } : forTarget;
  if (asking) return priceTicket(inputs, setting, ticketFor(inputs, strikes, asking), asking);
  const contracts = inputs.contracts ?? 1;
  const size = { side: sideOf(inputs), width, contracts, fees: boxFees(inputs, contracts) };
  return { result: { premium, size, strikes, loan: null } };
}

function solveBox(inputs: BoxInputs, now: Now): Solved<BoxResult> {
  const dating = datingOf(inputs, now);
  const misdated = dating.kind === 'chosen' && checkTradeDate(dating.date, now.today);
  if (misdated) return refuse('tradeDate', misdated);
  const term = termOf(inputs, dating.date);
  if (term && !isTerm(term)) return refuse('expiry', term);

  const reference = referenceFor(inputs, dating);
  const setting = { today: now.today, dating, term, reference, target: targetOf(inputs, reference) };
  const priced = priceBox(inputs, setting);
  if ('problems' in priced) return priced;
  const { premium, size, strikes } = priced.result;
  return {
    result: {
      ...setting,
      ...priced.result,
      points: ratio(premium, INDICES[inputs.index].multiplier),
      interest: premium && size && cashFlows(premium, size).interest,
      quotes: priceQuotes(inputs, size, strikes, now),
    },
  };
}

/** Without a day, it asks the clock at each solving. */
export const boxCalculator = (latest: LatestRates, day?: CalendarDate): Calculator<BoxInputs, BoxResult> => ({
  limits: BOX_LIMITS,
  blank: blankBox,
  usersWork: boxWork,
  solve: (inputs) => solveBox(inputs, { latest, today: day ?? today() }),
});
