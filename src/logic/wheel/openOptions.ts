import type { CalendarDate } from '../dates/calendarDate';
import { totalFees } from '../forms/fees';
import { given } from '../numbers/decimal';
import { SHARES_PER_CONTRACT } from '../numbers/yields';
import type { HeldOption, OptionType } from '../payoff/position';
import type { Total } from './books';
import { sharesOf } from './counts';
import { strikeOf } from './events';
import { isBought, optionTypeOf } from './inputs';
import type { Closing, Row } from './rows';

/** Finds an open option in the stored list: its entry, and its outcome there. */
export interface OptionPlace {
  index: number;
  outcome: number;
}

/** As it stands after any splits. */
export interface OpenOption extends OptionPlace, Closing {
  type: OptionType;
  bought: boolean;
  strike: number | null;
  contracts: number;
  shares: number;
  /** A share, as its contracts are quoted now. */
  premium: number | null;
  openedOn: CalendarDate | null;
  expiry: CalendarDate | null;
  /** What opening these contracts brought in, after their share of the fees. Negative when bought. */
  cash: Total;
}

function openOption({ row, part }: Closing): OpenOption {
  const { entry } = row;
  const { contracts, terms } = part;
  const bought = isBought(entry);
  return {
    row,
    part,
    index: row.index,
    outcome: part.outcomeIndex ?? 0,
    type: optionTypeOf(entry),
    bought,
    strike: strikeOf(row, part),
    contracts,
    shares: sharesOf(part),
    premium: given([entry.premium], (premium) => premium.div(terms.multiple).toNumber()),
    openedOn: row.date,
    expiry: entry.expiry,
    cash: given([entry.premium], (premium) =>
      premium
        .times((bought ? -row.contracts : row.contracts) * SHARES_PER_CONTRACT)
        .minus(totalFees(entry, row.contracts))
        .times(contracts)
        .div(row.contracts * terms.multiple),
    ),
  };
}

const NEVER = '9999';

/** Soonest expiry first, and those without one last. */
export function openOptions(rows: readonly Row[]): OpenOption[] {
  const open: OpenOption[] = [];
  for (const row of rows)
    for (const part of row.parts)
      if (part.kind === 'open' && part.contracts > 0) open.push(openOption({ row, part }));
  const due = ({ expiry }: OpenOption) => expiry ?? NEVER;
  return open.sort((a, b) => (due(a) < due(b) ? -1 : due(a) > due(b) ? 1 : 0));
}

export const isInTheMoney = ({ type, strike }: Pick<OpenOption, 'type' | 'strike'>, price: number): boolean =>
  strike !== null && (type === 'call' ? price > strike : price < strike);

/** It still counts as open, and waits for the user to say how it ended. */
export const isPastExpiry = ({ expiry }: Pick<OpenOption, 'expiry'>, today: CalendarDate): boolean =>
  expiry !== null && expiry < today;

/** Null while one has no strike. */
export const asHeld = (open: readonly OpenOption[]): HeldOption[] | null =>
  open.some(({ strike }) => strike === null)
    ? null
    : open.map(({ type, strike, shares, bought }) => ({
        type,
        strike: strike!,
        units: bought ? shares : -shares,
      }));
