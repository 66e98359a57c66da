import type { CalendarDate } from '@/logic/dates/calendarDate';
import type { Defaults } from '@/logic/forms/calculator';
import type { Format } from '@/logic/numbers/format';

import type { Help } from '../report';

export const ROLL = {
  title: 'Roll analyzer',
  type: 'Option type',
  original: 'Buy to close',
  next: 'Sell to open',
  costs: 'Margin and fees',
  position: 'The position after the roll',
  same: 'Same',
  fromDates: 'Fill the days from dates',
  soldOn: 'Sold on',
  expiresOn: 'Expires on',
};

export const OPTION_TYPES = [
  { value: 'put', label: 'Put' },
  { value: 'call', label: 'Call' },
] as const;

export const ROLL_FIELDS = {
  origStrike: { label: 'Current strike', hint: '$ per share' },
  origPremium: { label: 'Original premium', hint: '$ per share' },
  origDaysTotal: { label: 'Original term', hint: 'Days, sale to expiry' },
  origDaysHeld: { label: 'Days held' },
  buyback: { label: 'Buyback cost', hint: '$ per share' },
  newStrike: { label: 'New strike', hint: '$ per share' },
  newPremium: { label: 'New premium', hint: '$ per share' },
  newContracts: { label: 'New contracts' },
  margin: { label: 'Margin', hint: '$ per contract' },
};

export const datesProblems = (
  sold: CalendarDate | null,
  expiry: CalendarDate | null,
  today: CalendarDate,
) => ({
  sold: sold && sold > today ? 'Cannot be after today.' : undefined,
  expiry: sold && expiry && expiry < sold ? 'Cannot be before the day it was sold.' : undefined,
});

export const defaultFeesOffer = ({ defaultFees, defaultFeeUnit }: Defaults, format: Format): string =>
  `Use your default: ${format.exact(defaultFees)}${defaultFeeUnit === 'perContract' ? ' per contract' : ''}`;

export const RECORD_ROLL = {
  label: 'Record in wheel',
  spoken: 'Record this roll in its wheel',
  linked: 'This option is from your wheel. Once your order has filled, tap Record in wheel.',
  incomplete: 'Enter the buyback cost, the new premium and the contracts first.',
  gone: 'That wheel is no longer here, so nothing was recorded.',
  changed: 'Nothing was recorded: the wheel no longer has this option open, as it is entered here.',
};

export const refusedRoll = (reason: string): string => `Not recorded. ${reason}`;

export const ROLL_HELP: Help[] = [
  {
    heading: 'A roll',
    text: 'You buy back the option that you sold and sell a later one. The net credit is the new premium less the buyback cost and the fees.',
  },
  {
    heading: 'The verdict',
    text: 'Roll means that the roll is for a credit, and yields at least as much per day and per dollar of margin as the original trade did. Otherwise it is Hold. It does not weigh the risk of assignment.',
  },
  {
    heading: 'Strikes and price',
    text: 'With them, the roll’s yield counts only the time (extrinsic) value that it gains. Intrinsic value is your own money: you pay it back at expiry. A blank strike is taken to be the same as the other.',
  },
  {
    heading: 'Hold and roll, from today',
    text: 'Hold $/day is the time value left in your option over its remaining days, and Roll $/day is the new option’s over its own. They can favour a roll that the verdict does not, as when little premium is left to capture.',
  },
];
