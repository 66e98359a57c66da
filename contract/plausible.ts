import type { Quote, Rate } from './replies';

const DAY_MS = 86_400_000;

const LOWEST_RATE_PCT = -3;
const HIGHEST_RATE_PCT = 25;
/** SOFR moved 3.43 points within a month in 2019. */
const LARGEST_MOVE_BPS = 350;
const MOVE_DAYS = 30;

const LOWEST_PRICE = 0.0001;
/** Over ten times the dearest US share. */
const HIGHEST_PRICE = 10_000_000;

// A calendar date parses as its midnight in UTC. No New York price or overnight fixing is dated ahead of that day.
const inFuture = (date: string, now: number) => Date.parse(date) > now;

function jumps(fixing: Rate, kept: Rate): boolean {
  const days = (Date.parse(fixing.effectiveDate) - Date.parse(kept.effectiveDate)) / DAY_MS;
  // Rounded to a fixing's own precision, since 4.31 − 0.81 is not quite 3.5 in floating point.
  const moveBps = Math.round(Math.abs(fixing.ratePct - kept.ratePct) * 1000) / 10;
  return days <= MOVE_DAYS && moveBps > LARGEST_MOVE_BPS;
}

/** Whether a figure can be true at `now`, in epoch milliseconds, given the one kept before it. */
export type Plausible<Figure> = (figure: Figure, now: number, kept?: Figure | null) => boolean;

export const plausibleFixing: Plausible<Rate> = (fixing, now, kept) =>
  !inFuture(fixing.effectiveDate, now) &&
  fixing.ratePct >= LOWEST_RATE_PCT &&
  fixing.ratePct <= HIGHEST_RATE_PCT &&
  !(kept && jumps(fixing, kept));

/** A price is not compared with the kept one: a split or a collapse moves it by any amount. */
export const plausibleQuote: Plausible<Quote> = ({ price, asOf }, now) =>
  !inFuture(asOf, now) && price >= LOWEST_PRICE && price < HIGHEST_PRICE;
