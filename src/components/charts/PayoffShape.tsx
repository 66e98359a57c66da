import { Path } from 'react-native-svg';

import { usePalette } from '@/theme/scheme';

import { linePath } from './geometry';

interface Props {
  xs: readonly number[];
  ys: readonly number[];
  /** Where profit is zero. The points must include each crossing of it. */
  zero: number;
}

/** Less than a pixel, so that a point on the zero line belongs to both sides. */
const NEAR = 0.01;

/** A payoff line, green and shaded above zero and red below. */
export function PayoffShape({ xs, ys, zero }: Props) {
  const { fill, text } = usePalette();
  const [first, last] = [xs[0], xs[xs.length - 1]];

  // A payoff is straight between its corners, so only those and the crossings need drawing.
  const slope = (at: number) => (ys[at + 1]! - ys[at]!) / (xs[at + 1]! - xs[at]!);
  const kept = xs
    .map((x, at) => ({ x, y: ys[at]! }))
    .filter(({ y }, at) => Math.abs(y - zero) < NEAR || !(Math.abs(slope(at) - slope(at - 1)) < 1e-6));

  const side = (color: string, sign: 1 | -1) => {
    const onSide = (y: number) => (zero - y) * sign > -NEAR;
    const area = linePath(
      kept.map(({ x }) => x),
      kept.map(({ y }) => (onSide(y) ? y : zero)),
    );
    const line = kept.slice(1).map((to, at) => {
      const from = kept[at]!;
      return onSide((from.y + to.y) / 2) ? linePath([from.x, to.x], [from.y, to.y]) : '';
    });
    return (
      <>
        <Path d={`${area}L${last} ${zero}H${first}Z`} fill={color} fillOpacity={0.2} />
        <Path d={line.join('')} stroke={color} strokeWidth={2} strokeLinecap="round" />
      </>
    );
  };

  return (
    <>
      <Path d={`M${first} ${zero}H${last}`} stroke={text.secondary} strokeWidth={0.75} />
      {side(fill.red, -1)}
      {side(fill.green, 1)}
    </>
  );
}
