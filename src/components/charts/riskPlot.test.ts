import * as fc from 'fast-check';
import { expect, test } from 'vitest';

import { decimal } from '@/logic/numbers/decimal';
import { profitAtPrice, steppedPrice, touchedPrice } from '@/logic/payoff/reading';
import { trades } from '@/logic/testing/arbitraries';
import { condor, SEEDED, trade, US } from '@/logic/testing/solving';

import { LABEL_SIZE } from './geometry';
import { riskPlot } from './riskPlot';

/** In a card on a screen 390 wide. */
const plotOf = (risk, zoomed = false) => riskPlot(risk, US, 326, zoomed);
const SPX = condor([5840, 5850, 6010, 6015], 2.5, { underlyingPrice: 5930 }).result.risk;

test('zooming gives a narrow condor’s profit zone half the chart', () => {
  const zone = ({ area }) => area.x(6010) - area.x(5850);
  expect(plotOf(SPX).span).toEqual([4151, 7709]);
  expect(zone(plotOf(SPX))).toBeLessThan(14);
  expect(zone(plotOf(SPX, true))).toBeGreaterThan(160);
});

test('a zoomed chart leaves out a price that is far from the strikes', () => {
  const { risk } = trade('cash-secured-put', [[80, 1]], { underlyingPrice: 100 }).result;
  const names = (zoomed) => plotOf(risk, zoomed).marks.map(({ name }) => name);
  expect([names(false), names(true)]).toEqual([['Breakeven', 'Price'], ['Breakeven']]);
});

test('each side of zero that the curve reaches has a label, clear of the others', () => {
  fc.assert(
    fc.property(trades, fc.boolean(), ({ result }, zoomed) => {
      const { area, curve } = plotOf(result.risk, zoomed);
      const signs = area.levels.map(({ value }) => Math.sign(value));
      for (const profit of curve.profits)
        if (Math.abs(profit) >= 0.01) expect(signs).toContain(Math.sign(profit));
      const heights = area.levels.map(({ labelY }) => labelY).sort((a, b) => a - b);
      heights.slice(1).forEach((y, at) => expect(y - heights[at]).toBeGreaterThan(LABEL_SIZE));
    }),
    SEEDED,
  );
});

test('a breakeven before fees is marked on the curve, and not at all where that never reaches zero', () => {
  const withFees = (fees) => plotOf(trade('cash-secured-put', [[50, 0.05]], { fees }).result.risk);
  const { breakevens, area } = withFees(4);
  expect(breakevens).toEqual([{ price: 49.95, x: area.x(49.95), y: expect.closeTo(area.y(-4), 6) }]);
  expect([withFees(6).breakevens, withFees(6).marks]).toEqual([[], []]);
});

test('a sliver of uncovered shares does not stretch the chart to its breakeven', () => {
  const position = {
    options: [{ type: 'call', strike: 42, units: -100 }],
    shares: 100.4,
    cash: decimal(-4900),
  };
  const risk = { position, centre: 44, currentPrice: 44, breakevens: [1750], kind: 'breakeven' };
  expect(plotOf(risk).span[1]).toBeCloseTo(57.2, 6);
});

test('of many breakevens, the two nearest the price are named', () => {
  const options = [90, 100, 110, 120].map((strike, at) => ({
    type: 'call',
    strike,
    units: [100, -200, 200, -200][at],
  }));
  const position = { options, shares: 0, cash: decimal(-500) };
  const risk = {
    position,
    centre: 108,
    currentPrice: 108,
    breakevens: [95, 105, 115, 125],
    kind: 'breakeven',
  };
  const { marks, breakevens } = plotOf(risk);
  expect([marks.map(({ price }) => price), breakevens.length]).toEqual([[105, 108, 115], 4]);
});

test('a touch reads a round price, or the strike or breakeven beside it, with its exact profit', () => {
  const { span } = plotOf(SPX, true);
  const read = (price) => {
    const touched = touchedPrice(SPX, span, price);
    return [touched, profitAtPrice(SPX, touched).toNumber()];
  };
  expect([5900.37, 5847.1, 6014.8, 9000].map(read)).toEqual([
    [5900, 250],
    [5847.5, 0],
    [6015, -250],
    [span[1], -250],
  ]);
  expect([1, -1].map((direction) => steppedPrice(span, 5900, direction))).toEqual([5907, 5893]);
});
