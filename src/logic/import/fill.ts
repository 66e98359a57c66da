import { daysApart, type CalendarDate } from '../dates/calendarDate';
import { MAX_PLACES } from '../numbers/parse';

export interface Contract {
  type: 'put' | 'call';
  /** Only a spreadsheet of the user's own can leave the strike or the expiry out. */
  strike: number | null;
  expiry: CalendarDate | null;
  /** Its root ends in a digit, so it may not deliver 100 shares. */
  adjusted: boolean;
}

export const ACTIONS = [
  /** Shares, or an option whose row does not say whether it opens or closes. */
  'trade',
  'open',
  'close',
  'expired',
  /** Assigned or exercised. */
  'delivered',
  'dividend',
  'cash',
  'split',
  /** Came or went without a trade: a transfer, a merger, an option's new terms. */
  'moved',
  /** The next three stand only in the app's own export. */
  'starting',
  'fees',
  'event',
] as const;
export type Action = (typeof ACTIONS)[number];

/** One row of a file, in the terms that every reader shares. */
export interface Fill {
  /** Where the row starts in its file, or 0 for one that an earlier import took in. */
  line: number;
  ticker: string;
  date: CalendarDate | null;
  action: Action;
  option: Contract | null;
  /** The change in the position, in contracts or shares. For a dividend, the shares paid on, or 0. */
  quantity: number;
  /** After fees. Null when it is not known. */
  cash: number | null;
  /** A share, where the file gives it unrounded. Otherwise it follows from the cash. */
  price: number | null;
  /** Paid, so a rebate is negative. */
  fees: number;
  /** 'cancel' undoes an earlier row, 'short' sells borrowed shares; or why a position moved. */
  note: string | null;
  /** The wheel that the file itself puts the row in. */
  wheel: string | null;
}

export const isTrade = ({ action }: Pick<Fill, 'action'>): boolean =>
  action === 'trade' || action === 'open' || action === 'close';

export type Reason =
  | 'unreadable'
  | 'currency'
  | 'noOptionSold'
  | 'indexOption'
  | 'otherProduct'
  | 'moneyFund'
  | 'account'
  | 'repeat'
  | 'notATrade';

export interface LeftOut {
  line: number;
  reason: Reason;
  ticker: string | null;
  /** The cell at fault, under the file's own name for its column. */
  cell?: { column: string; value: string };
}

const SCALE = 10 ** MAX_PLACES;

/** Rounds to the decimals that the app stores, which keeps sums of such numbers exact. Never −0. */
export const exact = (value: number): number => Math.round(value * SCALE) / SCALE || 0;

export const total = <Item>(items: readonly Item[], of: (item: Item) => number | null): number =>
  items.reduce((sum, item) => exact(sum + (of(item) ?? 0)), 0);

/** Leaves out the root, which a corporate action can change without a row. */
export const contractKey = (option: Contract | null): string =>
  option ? `${option.type} ${option.strike} ${option.expiry}` : 'shares';

/** How many days lie between two rows, either way round. */
export const dayGap = (a: Pick<Fill, 'date'>, b: Pick<Fill, 'date'>): number =>
  a.date === b.date ? 0 : Math.abs(daysApart(a.date ?? '', b.date ?? ''));

export function spanOf(rows: readonly Pick<Fill, 'date'>[]) {
  const dates = [...new Set(rows.map(({ date }) => date))].filter(Boolean).sort();
  return { first: dates[0] ?? null, last: dates[dates.length - 1] ?? null };
}

/** The rows of one event can be booked on either side of a long weekend. */
export const SAME_EVENT_DAYS = 5;

export function grouped<Item>(items: Iterable<Item>, keyOf: (item: Item) => string): Map<string, Item[]> {
  const groups = new Map<string, Item[]>();
  for (const item of items) {
    const key = keyOf(item);
    const group = groups.get(key);
    if (group) group.push(item);
    else groups.set(key, [item]);
  }
  return groups;
}
