import { daysApart, type CalendarDate } from '../dates/calendarDate';
import type { Answer } from '../forms/calculator';
import { given, roundHalfUp } from '../numbers/decimal';
import { SHARES_PER_CONTRACT } from '../numbers/yields';
import type { OptionType } from '../payoff/position';
import type { SoldOption, Underlying } from '../strategies/handOff';
import { termEnd, termStart } from '../strategies/term';
import type { RollResult } from './calculator';
import { strikesOf, type RollInputs, type WheelLink } from './inputs';

export type { WheelLink };

/** A wheel's open option, with the contracts that are still open. */
export interface OpenOption extends Omit<SoldOption, 'fees' | 'date'> {
  link: WheelLink;
  date: CalendarDate | null;
}

/** A roll to record in a wheel. The type, strike, premium and contracts are those of the option bought back. */
export interface DoneRoll extends Omit<Underlying, 'ticker'> {
  type: OptionType;
  strike: number | null;
  premium: number | null;
  contracts: number;
  buyback: number;
  newStrike: number | null;
  newPremium: number;
  newContracts: number;
  /** For both legs. */
  fees: number | null;
  date: CalendarDate;
  newExpiry: CalendarDate | null;
}

/** An option's term, and how much of it has passed. One sold on its last day has a term of one day. */
export function daysFromDates(sold: CalendarDate | null, expiry: CalendarDate | null, today: CalendarDate) {
  const total = sold && expiry ? daysApart(sold, expiry) || 1 : null;
  const held = sold ? Math.max(0, Math.min(daysApart(sold, today), total ?? Infinity)) : null;
  return { origDaysTotal: total, origDaysHeld: held };
}

/** A wheel's put is secured by its strike, and its call by the shares. */
export function rollOf(option: OpenOption, today: CalendarDate): Partial<RollInputs> {
  const { link, ticker, underlyingPrice, quote, type, strike, premium, contracts, date, expiry } = option;
  const cover = type === 'put' ? strike : (underlyingPrice ?? option.costBasis ?? strike);
  return {
    ...{ ticker, underlyingPrice, quote, type, contracts },
    ...daysFromDates(date, expiry, today),
    origStrike: strike,
    origPremium: premium,
    margin: given([cover], (each) => roundHalfUp(each.times(SHARES_PER_CONTRACT), 2).toNumber() || null),
    wheel: { ...link, ticker },
  };
}

/** Under another ticker it is another trade, whose price must not reach the wheel. */
export const isFromWheel = ({ wheel, ticker }: RollInputs): boolean =>
  wheel !== null && (wheel.ticker === null || wheel.ticker === ticker);

/** Whether nothing was typed about the roll itself since a wheel handed its option over. */
export const isUntouchedHandOff = ({ wheel, buyback, newStrike, newPremium, newDte }: RollInputs): boolean =>
  wheel !== null && [buyback, newStrike, newPremium, newDte].every((typed) => typed === null);

const OPTION_ON_A_DAY = [
  'ticker',
  'type',
  'origStrike',
  'origPremium',
  'contracts',
  'origDaysTotal',
  'origDaysHeld',
] as const;

/** Whether a roll was already typed for the option that is handed over, on the same day of its term. */
export const isUnderWay = (inputs: RollInputs, handed: Partial<RollInputs>): boolean =>
  (inputs.buyback ?? inputs.newPremium) !== null &&
  OPTION_ON_A_DAY.every((name) => inputs[name] === handed[name]);

/** Null until the net credit is known. */
export function doneRoll(
  { inputs, result }: Answer<RollInputs, RollResult>,
  today: CalendarDate,
): DoneRoll | null {
  const { type, underlyingPrice, quote, origStrike, origPremium, contracts, buyback, newPremium } = inputs;
  if (contracts === null || buyback === null || newPremium === null) return null;
  const term = { days: inputs.newDte, expiry: inputs.newExpiry };
  return {
    ...{ type, underlyingPrice, quote, contracts, buyback, newPremium },
    strike: origStrike,
    premium: origPremium,
    newStrike: strikesOf(inputs).newStrike,
    newContracts: inputs.newContracts ?? contracts,
    fees: inputs.fees === null ? null : result.fees!.toNumber(),
    date: termStart(term, today),
    newExpiry: termEnd(term, today),
  };
}
