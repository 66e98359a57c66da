import Svg from 'react-native-svg';

import { linearScale, paddedSpan } from './geometry';
import { PayoffShape } from './PayoffShape';

const [WIDTH, HEIGHT] = [56, 40];

/** A payoff's shape alone, as an icon. */
export function PayoffSketch({ prices, profits }: { prices: readonly number[]; profits: readonly number[] }) {
  const x = linearScale(paddedSpan(prices, 0.03), [0, WIDTH]);
  const y = linearScale(paddedSpan([0, ...profits], 0.12), [HEIGHT, 0]);
  return (
    <Svg width={WIDTH} height={HEIGHT} aria-hidden>
      <PayoffShape xs={prices.map(x)} ys={profits.map(y)} zero={y(0)} />
    </Svg>
  );
}
