import type { CalendarDate } from '../dates/calendarDate';
import { ratio } from '../numbers/decimal';
import { quoteBehind } from '../quote';
import type { DoneRoll, OpenOption as OptionForRoll, WheelLink } from '../roll/handOff';
import type { SoldOption } from '../strategies/handOff';
import { playWheel, type WheelResult } from './calculator';
import { withClosing, withRoll } from './closings';
import { AS_NUMBERS, withEntry } from './edits';
import { blankOutcome, type WheelInputs } from './inputs';
import type { OpenOption, OptionPlace } from './openOptions';

// Steps that are taken on a wheel from outside its page.

const contextOf = (inputs: WheelInputs, today: CalendarDate) => ({
  ...AS_NUMBERS,
  rows: playWheel(inputs).result.rows,
  today,
});

/** Ends all of an open option. One that is no longer open there leaves the wheel as it is. */
export function recordOutcome(
  inputs: WheelInputs,
  place: OptionPlace,
  kind: 'expired' | 'assigned',
  today: CalendarDate,
): WheelInputs {
  if (inputs.cycles[place.index]?.outcomes[place.outcome]?.kind !== 'open') return inputs;
  return { ...inputs, cycles: withClosing(inputs.cycles, place, kind, contextOf(inputs, today)) };
}

/** An open option as the roll analyzer takes it. */
export function optionForRoll(
  { ticker, underlyingPrice, quote }: WheelInputs,
  { price, books }: WheelResult,
  { row, type, strike, premium, contracts, openedOn, expiry }: OpenOption,
  wheel: Omit<WheelLink, 'entryKey'>,
): OptionForRoll {
  return {
    link: { ...wheel, entryKey: row.entry.key },
    ticker,
    underlyingPrice: price,
    quote: price === underlyingPrice ? quote : null,
    type,
    strike,
    premium,
    contracts,
    date: openedOn,
    expiry,
    costBasis: ratio(books.shareCost, books.shares)?.decimalPlaces(4).toNumber() ?? null,
  };
}

/** The open option that a roll buys back, if the wheel still has it as the analyzer did. */
export function optionRolled(inputs: WheelInputs, entryKey: number, roll: DoneRoll): OpenOption | undefined {
  const agree = (mine: number | null, theirs: number | null) =>
    mine === null || (theirs !== null && Math.abs(mine - theirs) < 1e-6);
  return playWheel(inputs).result.open.find(
    ({ row, bought, type, strike, premium, contracts }) =>
      row.entry.key === entryKey &&
      !bought &&
      type === roll.type &&
      agree(strike, roll.strike) &&
      agree(premium, roll.premium) &&
      contracts >= roll.contracts,
  );
}

/** The roll's fees, which are for both legs, go with the new option. The wheel takes its price, unless it has a later one. */
export function withDoneRoll(inputs: WheelInputs, open: OpenOption, roll: DoneRoll): WheelInputs {
  const buyback = {
    date: roll.date,
    buyback: roll.buyback,
    contracts: roll.contracts === open.contracts ? null : roll.contracts,
  };
  const next = {
    strike: roll.newStrike,
    premium: roll.newPremium,
    contracts: roll.newContracts === roll.contracts ? null : roll.newContracts,
    expiry: roll.newExpiry,
    fees: roll.fees,
  };
  const outdated = (quoteBehind(inputs)?.asOf ?? '') > (roll.quote?.asOf ?? roll.date);
  const { underlyingPrice, quote } = roll.underlyingPrice === null || outdated ? inputs : roll;
  const cycles = withRoll(inputs.cycles, open, contextOf(inputs, roll.date), buyback, next);
  return { ...inputs, underlyingPrice, quote, cycles };
}

/** A new wheel that starts with a put or a covered call from its calculator. */
export function wheelFromOption(option: SoldOption): Partial<WheelInputs> {
  const { ticker, underlyingPrice, quote, costBasis, contracts, type, strike, premium, fees, date, expiry } =
    option;
  const sold = { strike, premium, fees, date, expiry, outcomes: [blankOutcome<number | null>('open', null)] };
  const cycles = withEntry<number | null>([], type, null, { ...sold, sizedBy: 'shares' });
  return { ticker, underlyingPrice, quote, costBasis, contracts, cycles };
}

/** A what-if: the same campaign, which counts in no total and which no import adds to. */
export const duplicateOf = (inputs: WheelInputs): WheelInputs => ({
  ...inputs,
  imported: null,
  counted: false,
});
