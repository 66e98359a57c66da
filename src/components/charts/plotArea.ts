import { ticks } from 'd3-array';

import { chartTextWidth, LABEL_SIZE, linearScale, ticksThatFit } from './geometry';

interface Axis {
  span: readonly [number, number];
  /** An empty label leaves its tick out. */
  label: (value: number) => string;
  /** The lowest and highest values. Each gets a label where its side of zero would have none. */
  extremes?: readonly number[];
}

export const TICK_ROW = 16;
export const TITLE_ROW = 18;

export type PlotArea = ReturnType<typeof plotArea>;

/** Lays out a plot under `top`, leaving room for the labels on its left and below it. */
export function plotArea(width: number, height: number, top: number, across: Axis, up: Axis) {
  const bottom = height - TICK_ROW - TITLE_ROW;
  const y = linearScale(up.span, [bottom, top]);
  const round = ticks(...up.span, 4);
  const unlabelled = (up.extremes ?? []).filter(
    (value) => Math.abs(value) >= 0.005 && !round.some((tick) => tick * value > 0),
  );
  const levels = [
    ...round.map((value) => ({ value, text: up.label(value), labelY: y(value) })),
    ...unlabelled.map((value) => ({
      value,
      text: up.label(Number(value.toPrecision(3))),
      // A small profit lies almost on the zero line, so its label stands clear of that one.
      labelY: y(0) - Math.sign(value) * Math.max(Math.abs(y(value) - y(0)), LABEL_SIZE + 1),
    })),
  ];
  const left = Math.ceil(Math.max(0, ...levels.map(({ text }) => chartTextWidth(text)))) + 4;
  const x = linearScale(across.span, [left, width - 4]);
  const valueAt = linearScale([left, width - 4], across.span);
  const stops = ticksThatFit(across.span, x, width, across.label).map((value) => ({
    value,
    text: across.label(value),
  }));
  return { x, y, valueAt, left, right: width, top, bottom, levels, stops };
}
