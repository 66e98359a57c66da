import { PayoffSketch } from './PayoffSketch';

/** Each cycle's premium lifts the campaign another step. */
const STAIRS = {
  prices: [0, 2, 3, 5, 5.5, 6, 8, 9, 11],
  profits: [-3, -3, -1, -1, 0, 1, 1, 3, 3],
};

export function WheelSketch() {
  return <PayoffSketch {...STAIRS} />;
}
