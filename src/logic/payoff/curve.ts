import { payoffOutline, zeroCrossings } from './outline';
import type { Position } from './position';

const GRID_POINTS = 121;
const RANGE = { low: 0.7, high: 1.3 };
/** Room left beyond a strike or breakeven that widens the range, as a share of its price. */
const EDGE_ROOM = 0.08;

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

/** An even grid plus every corner and zero crossing, so that a narrow peak keeps its height. */
export function riskCurve({
  position,
  centre,
  breakevens,
}: Pick<Risk, 'position' | 'centre' | 'breakevens'>): { prices: number[]; profits: number[] } {
  const marks = [...position.options.map((option) => option.strike), ...breakevens];
  const [lowest, highest] = [Math.min(...marks), Math.max(...marks)];
  const low = lowest <= centre * RANGE.low ? lowest * (1 - EDGE_ROOM) : centre * RANGE.low;
  const high = highest >= centre * RANGE.high ? highest * (1 + EDGE_ROOM) : centre * RANGE.high;

  const grid = Array.from(
    { length: GRID_POINTS },
    (_, step) => low + ((high - low) * step) / (GRID_POINTS - 1),
  );
  const crossings = zeroCrossings(payoffOutline(position)).map((price) => price.toNumber());
  const corners = [...marks, ...crossings].filter((price) => price > low && price < high);
  const prices = [...new Set([...grid, ...corners])].sort((a, b) => a - b);
  return { prices, profits: payoffAt(position, prices) };
}
