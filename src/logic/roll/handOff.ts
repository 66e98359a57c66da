import type { CalendarDate } from '../dates/calendarDate';
import type { OptionType } from '../payoff/position';
import type { SoldOption, Underlying } from '../strategies/handOff';

/** Where in which wheel an option is. The wheel may have changed or gone by the time that this is used. */
export interface WheelLink {
  draftId: string;
  recordId: string | null;
  entryKey: number;
}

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
