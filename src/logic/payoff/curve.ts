import { payoffOutline, zeroCrossings } from './outline';
import type { Position } from './position';

const GRID_POINTS = 121;
const RANGE = { low: 0.7, high: 1.3 };
/** Room left beyond a strike or breakeven that widens the range, as a share of its price. */
const EDGE_ROOM = 0.08;
/** Room on each side of a zoomed chart, as a share of the distance between its outermost marks. */
const ZOOM_ROOM = { spread: 0.3, single: 2 };
const FAR = 2;

export type Span = readonly [low: number, high: number];

/** What a risk chart is drawn from. */
export interface Risk {
  position: Position;
  /** The price that the range is built around. */
  centre: number;
  currentPrice: number | null;
  breakevens: number[];
  /** 'allIn' breakevens count fees and dividends that the headline's does not; 'beforeFees' ones leave out the curve's. */
  kind: 'breakeven' | 'allIn' | 'beforeFees';
}

/** Expiry P&L at each price, in floats: it is only drawn, and every figure comes from the outline. */
export function payoffAt({ options, shares, cash }: Position, prices: readonly number[]): number[] {
  const base = cash.toNumber();
  const held = typeof shares === 'number' ? shares : shares.toNumber();
  // Filled in place, since `map` would box each float on its way through the callback.
  const profits = prices.slice();
  for (let index = 0; index < prices.length; index += 1) profits[index] = base + held * prices[index]!;
  for (const { type, strike, units } of options) {
    const direction = type === 'call' ? 1 : -1;
    for (let index = 0; index < prices.length; index += 1) {
      const intrinsic = direction * (prices[index]! - strike);
      if (intrinsic > 0) profits[index]! += intrinsic * units;
    }
  }
  return profits;
}

type Drawn = Pick<Risk, 'position' | 'centre' | 'breakevens'>;

/** The strikes and breakevens, but for one that only a few shares beyond the calls' cover would ever reach. */
export function landmarks({ position: { options }, centre, breakevens }: Drawn): number[] {
  const strikes = options.map((option) => option.strike);
  const capped = options.some(({ type, units }) => type === 'call' && units < 0);
  const reach = capped ? FAR * Math.max(centre, ...strikes) : Infinity;
  return [...strikes, ...breakevens.filter((price) => price <= reach)];
}

function fullRange(risk: Drawn): Span {
  const marks = landmarks(risk);
  const [lowest, highest] = [Math.min(...marks), Math.max(...marks)];
  const [low, high] = [risk.centre * RANGE.low, risk.centre * RANGE.high];
  return [lowest <= low ? lowest * (1 - EDGE_ROOM) : low, highest >= high ? highest * (1 + EDGE_ROOM) : high];
}

/** The prices close around the strikes and breakevens. Null where that is no closer than the full range. */
export function strikeRange(risk: Drawn): Span | null {
  if (risk.position.options.length === 0) return null;
  const marks = landmarks(risk);
  const [lowest, highest] = [Math.min(...marks), Math.max(...marks)];
  const room =
    (highest - lowest || highest * EDGE_ROOM) *
    ZOOM_ROOM[risk.position.options.length > 1 ? 'spread' : 'single'];
  const [low, high] = fullRange(risk);
  const range: Span = [Math.max(low, lowest - room), Math.min(high, highest + room)];
  return range[1] - range[0] < high - low ? range : null;
}

/** An even grid plus every corner and zero crossing, so that a narrow peak keeps its height. */
export function riskCurve(
  risk: Drawn,
  [low, high] = fullRange(risk),
): { prices: number[]; profits: number[] } {
  const grid = Array.from(
    { length: GRID_POINTS },
    (_, step) => low + ((high - low) * step) / (GRID_POINTS - 1),
  );
  const crossings = zeroCrossings(payoffOutline(risk.position)).map((price) => price.toNumber());
  const corners = [...landmarks(risk), ...crossings].filter((price) => price > low && price < high);
  const prices = [...new Set([...grid, ...corners])].sort((a, b) => a - b);
  return { prices, profits: payoffAt(risk.position, prices) };
}
