import type { Amount } from '@/logic/numbers/decimal';
import type { Format } from '@/logic/numbers/format';
import type { Risk } from '@/logic/payoff/curve';

import { present, profitTone } from './report';
import { A_FIX } from './waiting';

export const RISK_CHART = {
  heading: 'Profit and loss at expiry',
  across: 'Underlying price at expiry',
  acrossBeforeFees: 'Price at expiry; breakeven before fees',
  breakeven: 'Breakeven',
  allIn: 'All-in',
  price: 'Price',
  touch: 'Touch the chart to read any price',
  zoomIn: 'Zoom to strikes',
  zoomOut: 'Full range',
};

export const emptyChartText = (refused: boolean, waitsFor = 'strikes, premiums and contracts'): string =>
  `The chart needs ${refused ? A_FIX : `the ${waitsFor}`}.`;

export function chartReading(price: number, profit: Amount | null, format: Format) {
  const words = { where: `At ${format.money(price)}`, profit: format.change(profit) };
  return { ...words, tone: profitTone(profit), spoken: `${words.where}: ${words.profit}` };
}

const MAGNITUDES = [
  [1e18, 'E'],
  [1e15, 'P'],
  [1e12, 'T'],
  [1e9, 'B'],
  [1e6, 'M'],
  [1e3, 'k'],
] as const;
const INDIAN_MAGNITUDES = [...MAGNITUDES.slice(0, 3), [1e7, 'Cr'], [1e5, 'L'], [1e3, 'k']] as const;

/** From `least` upwards, a value as so many thousands, millions and so on. */
function shortened(value: number, least: number, { separators }: Format): [number, string] {
  const magnitudes: readonly (readonly [number, string])[] = separators.lakhs
    ? INDIAN_MAGNITUDES
    : MAGNITUDES;
  const [size, suffix] = magnitudes.find(([each]) => Math.abs(value) >= Math.max(each, least)) ?? [1, ''];
  return [Number((value / size).toPrecision(6)), suffix];
}

export const axisMoney = (value: number, format: Format): string =>
  format.short(...shortened(value, 1e3, format));

export function axisNumber(value: number, format: Format): string {
  const [count, suffix] = shortened(value, 1e5, format);
  return format.number(count) + suffix;
}

export const markPrice = (price: number, format: Format): string =>
  price < 1e5 ? format.money(price) : axisMoney(Number(price.toPrecision(4)), format);

export function riskDescription(
  risk: Risk,
  curve: { prices: number[]; profits: number[] },
  format: Format,
): string {
  const { prices, profits } = curve;
  const point = (at: number) => `${format.money(profits[at])} at a price of ${format.money(prices[at])}`;
  return present(
    `${RISK_CHART.heading}: from ${point(0)} to ${point(prices.length - 1)}, and at best ${format.money(Math.max(...profits))}.`,
    risk.breakevens.length > 0 &&
      `Breakeven at ${risk.breakevens.map((price) => format.money(price)).join(' and ')}${risk.kind === 'beforeFees' ? ', before fees' : ''}.`,
    risk.currentPrice && `The price is ${format.money(risk.currentPrice)}.`,
  ).join(' ');
}
