import * as fc from 'fast-check';
import { expect, test } from 'vitest';

import { cents, whole } from '@/logic/testing/arbitraries';
import { SEEDED, US } from '@/logic/testing/solving';
import { axisNumber } from '@/wording/charts';

import { chartTextWidth, linearScale, linePath, paddedSpan, spreadLabels, ticksThatFit } from './geometry';

/** A chart inside a card on a screen 320 wide. */
const NARROWEST = 256;

function expectApart(centres, widths, lane) {
  const edges = [0, ...centres.flatMap((x, at) => [x - widths[at] / 2, x + widths[at] / 2]), lane];
  edges.slice(1).forEach((edge, at) => expect(edge).toBeGreaterThan(edges[at] - 1e-9));
}

test('a scale maps a span onto a range, and a flat span onto its middle', () => {
  expect([70, 100, 130].map(linearScale([70, 130], [200, 20]))).toEqual([200, 110, 20]);
  expect(linearScale([5, 5], [0, 100])(5)).toBe(50);
});

test('a padded span has height even for equal values', () => {
  expect([[0, 100], [50, 50], [0]].map((values) => paddedSpan(values, 0.1))).toEqual([
    [-10, 110],
    [45, 55],
    [-0.1, 0.1],
  ]);
});

test('a path keeps one decimal', () => {
  expect(linePath([0, 10.26], [5.04, 7])).toBe('M0 5L10.3 7');
});

test('labels with room stay on their marks, and a crowded pair parts evenly', () => {
  const spread = (...xs) =>
    spreadLabels(
      xs.map((x) => ({ x, width: 60 })),
      300,
    );
  expect([spread(50, 150, 250), spread(150, 150), spread(0), spread()]).toEqual([
    [50, 150, 250],
    [117, 183],
    [30],
    [],
  ]);
});

test('up to three marks’ labels never collide or leave the lane', () => {
  const labels = fc.array(fc.record({ x: whole(0, NARROWEST), width: whole(10, 80) }), { maxLength: 3 });
  fc.assert(
    fc.property(labels, (unsorted) => {
      const sorted = [...unsorted].sort((a, b) => a.x - b.x);
      const widths = sorted.map(({ width }) => width);
      expectApart(spreadLabels(sorted, NARROWEST), widths, NARROWEST);
    }),
    SEEDED,
  );
});

test('the price axis has labels at any price, and they never collide or leave the chart', () => {
  const label = (price) => axisNumber(price, US);
  fc.assert(
    fc.property(
      cents(100, 999),
      whole(-2, 11),
      whole(NARROWEST, 700),
      whole(24, 60),
      (digits, power, width, left) => {
        const span = [0.7, 1.3].map((share) => share * digits * 10 ** power);
        const x = linearScale(span, [left, width - 4]);
        const stops = ticksThatFit(span, x, width, label);
        expect(stops.length).toBeGreaterThan(1);
        expect(new Set(stops.map(label)).size).toBe(stops.length);
        expectApart(stops.map(x), stops.map(label).map(chartTextWidth), width);
      },
    ),
    SEEDED,
  );
});
