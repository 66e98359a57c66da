import { ticks } from 'd3-array';
import { Path } from 'react-native-svg';

import { usePalette } from '@/theme/scheme';

import { ChartLabel } from './ChartLabel';
import { chartTextWidth, linearScale, ticksThatFit } from './geometry';

interface Axis {
  span: readonly [number, number];
  /** An empty label leaves its tick out. */
  label: (value: number) => string;
}

const TICK_ROW = 16;
const TITLE_ROW = 18;

/** Lays out a plot under `top`, leaving room for the labels on its left and below it. */
export function plotArea(width: number, height: number, top: number, across: Axis, up: Axis) {
  const bottom = height - TICK_ROW - TITLE_ROW;
  const levels = ticks(...up.span, 4).map((value) => ({ value, text: up.label(value) }));
  const left = Math.ceil(Math.max(0, ...levels.map(({ text }) => chartTextWidth(text)))) + 4;
  const x = linearScale(across.span, [left, width - 4]);
  const y = linearScale(up.span, [bottom, top]);
  const stops = ticksThatFit(across.span, x, width, across.label).map((value) => ({
    value,
    text: across.label(value),
  }));
  return { x, y, left, right: width, top, bottom, levels, stops };
}

type PlotArea = ReturnType<typeof plotArea>;

export function Axes({ area, title }: { area: PlotArea; title: string }) {
  const { x, y, left, right, bottom, levels, stops } = area;
  const grid = levels.map(({ value }) => `M${left} ${y(value)}H${right}`).join('');
  return (
    <>
      <Path d={grid} stroke={usePalette().divider} strokeWidth={0.5} />
      {levels.map(({ value, text }, index) => (
        <ChartLabel key={index} x={left - 4} y={Math.round(y(value)) + 4} text={text} anchor="end" />
      ))}
      {stops.map(({ value, text }, index) => (
        <ChartLabel key={index} x={Math.round(x(value))} y={bottom + TICK_ROW} text={text} />
      ))}
      <ChartLabel x={(left + right) / 2} y={bottom + TICK_ROW + TITLE_ROW - 3} text={title} />
    </>
  );
}
