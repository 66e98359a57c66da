import type { CalendarDate } from '../dates/calendarDate';
import { roundHalfUp, sum } from '../numbers/decimal';
import type { WheelRecord } from '../records/calculation';
import { isPastExpiry } from '../wheel/openOptions';
import { byCounting, tickerOf, type Uncounted } from './copies';

// All of this reads what was saved with each wheel, so that a list of hundreds plays none of them.

export type SavedOption = NonNullable<WheelRecord['outputs']['open']>[number];

export const isClosed = ({ outputs }: WheelRecord): boolean => outputs.stage === 'closed';

export const nextToExpire = ({ outputs }: WheelRecord): SavedOption | undefined => outputs.open?.[0];

export const awaitingOutcome = ({ outputs }: WheelRecord, today: CalendarDate): SavedOption[] =>
  (outputs.open ?? []).filter((option) => isPastExpiry(option, today));

/** Undefined where it is withheld, and for a wheel from an earlier version that today's checks refuse. */
export const netProfitOf = ({ outputs }: WheelRecord): number | undefined =>
  outputs.income && outputs.netProfit;

export const isUnderWater = (record: WheelRecord): boolean =>
  !isClosed(record) && roundHalfUp(record.outputs.total ?? 0, 2).lt(0);

/** Adds up figures as their rows show them. */
export const sumOfCents = (amounts: readonly number[]) =>
  sum(amounts.map((amount) => roundHalfUp(amount, 2)));

/** Where some wheels stand together. One without a price adds its net profit, so `complete` is false. */
export function standingOf(records: readonly WheelRecord[]) {
  const known = records.filter((record) => netProfitOf(record) !== undefined);
  const unpriced = known.filter(({ outputs }) => outputs.total === undefined).length;
  const open = records.filter((record) => !isClosed(record));
  return {
    amount:
      known.length > 0 ? sumOfCents(known.map(({ outputs }) => outputs.total ?? outputs.netProfit!)) : null,
    complete: unpriced === 0 && known.length === records.length,
    anyPriced: open.some(({ outputs }) => outputs.total !== undefined),
    open: open.length,
    closed: records.length - open.length,
    underWater: open.filter(isUnderWater).length,
    unpriced,
    unknown: records.length - known.length,
  };
}

export type Standing = ReturnType<typeof standingOf>;

const ascending = (a: string, b: string) => Number(a > b) - Number(a < b);

/** Options without an expiry follow the dated ones, and wheels with no option open come last. */
function dueKey(record: WheelRecord): string {
  const next = nextToExpire(record);
  return next ? (next.expiry ?? 'undated') : '~';
}

const lastMonth = ({ outputs }: WheelRecord) =>
  (outputs.income ?? []).reduce((last, { month }) => (month && month > last ? month : last), '');

/** Ties go by name, and never by the last change, so that a row stays put when its price is refreshed. */
const byName = (a: WheelRecord, b: WheelRecord) =>
  ascending(tickerOf(a), tickerOf(b)) || ascending(b.createdAt, a.createdAt) || ascending(a.id, b.id);

export interface Overview {
  /** Soonest expiry first. */
  open: WheelRecord[];
  /** Latest first. */
  closed: WheelRecord[];
  /** The open ones, then the closed. */
  counted: WheelRecord[];
  uncounted: Uncounted[];
}

export function overviewOf(records: readonly WheelRecord[]): Overview {
  const { counted, uncounted } = byCounting(records);
  const open = counted
    .filter((record) => !isClosed(record))
    .sort((a, b) => ascending(dueKey(a), dueKey(b)) || byName(a, b));
  const closed = counted
    .filter(isClosed)
    .sort((a, b) => ascending(lastMonth(b), lastMonth(a)) || byName(a, b));
  uncounted.sort((a, b) => byName(a.record, b.record));
  return { open, closed, counted: [...open, ...closed], uncounted };
}

/** How many options wait for their outcome, and those that share the next expiry. */
export function dueSoon({ open }: Overview, today: CalendarDate) {
  const all = open.flatMap((record) => (record.outputs.open ?? []).map((option) => ({ record, option })));
  const running = all.filter(({ option }) => !isPastExpiry(option, today));
  const [soonest] = running.flatMap(({ option }) => option.expiry ?? []).sort();
  return {
    waiting: all.length - running.length,
    next: running.filter(({ option }) => option.expiry === soonest),
  };
}

/** A closed wheel needs no price, and a what-if keeps the one that it was given. */
export const wantsPrice = (record: WheelRecord): boolean =>
  tickerOf(record) !== '' && !isClosed(record) && record.inputs.counted !== false;
