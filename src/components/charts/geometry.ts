import { ticks } from 'd3-array';

import type { Span } from '@/logic/payoff/curve';

import { figureWidth } from '../results/fit';

export const LABEL_SIZE = 11;
const LABEL_GAP = 6;

type Scale = (value: number) => number;

export const linearScale =
  ([low, high]: Span, [from, to]: Span): Scale =>
  (value) =>
    high === low ? (from + to) / 2 : from + ((value - low) / (high - low)) * (to - from);

export const chartTextWidth = (text: string): number => figureWidth(text, LABEL_SIZE);

/** The span of some values, with a share of it added at both ends. */
export function paddedSpan(values: readonly number[], share: number): Span {
  const [low, high] = [Math.min(...values), Math.max(...values)];
  const room = (high - low || Math.abs(high) || 1) * share;
  return [low - room, high + room];
}

export const linePath = (xs: readonly number[], ys: readonly number[]): string =>
  xs
    .map((x, index) => `${index ? 'L' : 'M'}${Math.round(x * 10) / 10} ${Math.round(ys[index]! * 10) / 10}`)
    .join('');

/** Round values along a horizontal axis: as many as have room for their labels, inside `width`. */
export function ticksThatFit(
  span: Span,
  x: Scale,
  width: number,
  label: (value: number) => string,
): number[] {
  for (let count = 6; count > 0; count -= 1) {
    const inside = ticks(...span, count).filter(
      (value) => x(value) + chartTextWidth(label(value)) / 2 <= width,
    );
    const widest = Math.max(...inside.map((value) => chartTextWidth(label(value))));
    if (inside.length < 2 || x(inside[1]!) - x(inside[0]!) >= widest + LABEL_GAP) return inside;
  }
  return [];
}

/** Centres for labels in one lane, given left to right: each as near its mark as its neighbours allow. */
export function spreadLabels(labels: readonly { x: number; width: number }[], laneWidth: number): number[] {
  const gapAfter = (index: number) => (labels[index]!.width + labels[index + 1]!.width) / 2 + LABEL_GAP;
  const centres = labels.map(({ x }) => x);
  const middle = Math.floor(labels.length / 2);
  // An even pair parts evenly; then the rest give way outwards from the middle.
  if (labels.length === 2) centres[1]! += Math.max(0, gapAfter(0) - (centres[1]! - centres[0]!)) / 2;
  for (let at = middle - 1; at >= 0; at -= 1)
    centres[at] = Math.min(centres[at]!, centres[at + 1]! - gapAfter(at));
  labels.forEach(({ width }, at) => {
    centres[at] = Math.max(centres[at]!, at === 0 ? width / 2 : centres[at - 1]! + gapAfter(at - 1));
  });
  for (let at = labels.length - 1; at >= 0; at -= 1) {
    const limit =
      at === labels.length - 1 ? laneWidth - labels[at]!.width / 2 : centres[at + 1]! - gapAfter(at);
    centres[at] = Math.min(centres[at]!, limit);
  }
  return centres;
}
