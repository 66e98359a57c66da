import { expect, test } from 'vitest';

import { STRATEGIES } from '../strategies/catalog';
import { sketchCurve } from '../strategies/sketch';
import { condor, trade } from '../testing/solving';
import { riskCurve } from './curve';

const curveOf = ({ result }) => riskCurve(result.risk);
const range = ({ prices }) => [prices[0], prices.at(-1)];
const AT_100 = { underlyingPrice: 100 };

test('121 even prices from 0.7× to 1.3×, plus the strike, the breakeven and the crossing after fees', () => {
  const { prices, profits } = curveOf(
    trade('cash-secured-put', [[95.2, 1]], { ...AT_100, contracts: 2, fees: 20 }),
  );
  const grid = Array.from({ length: 121 }, (_, step) => 70 + step / 2);
  expect(prices).toEqual([...grid, 94.2, 94.3, 95.2].sort((a, b) => a - b));
  expect([profits[0], profits[prices.indexOf(94.3)], profits.at(-1)]).toEqual(
    [-4860, 0, 180].map((profit) => expect.closeTo(profit, 8)),
  );
});

test('without a price, the range is built around the strike', () => {
  expect(range(curveOf(trade('cash-secured-put', [[50, 1]])))).toEqual([35, 65]);
  expect(range(curveOf(condor([90, 95, 105, 110], 2)))).toEqual([70, 130]);
});

test('a condor narrower than the grid keeps its peak', () => {
  const { profits } = curveOf(condor([5000, 5005, 5010, 5015], 4, { underlyingPrice: 5000 }));
  expect([Math.min(...profits), Math.max(...profits)]).toEqual([-100, 400]);
});

test('the range widens to show the loss beyond a far strike', () => {
  const call = curveOf(trade('naked-call', [[140, 1]], AT_100));
  expect(range(call)).toEqual([70, expect.closeTo(152.28, 8)]);
  expect(call.profits.at(-1)).toBeCloseTo(-1128, 6);

  const put = curveOf(trade('naked-put', [[72, 4]], AT_100));
  expect(range(put)).toEqual([expect.closeTo(62.56, 8), 130]);
});

test.each(STRATEGIES)('the sketch of $id shows a profit and a loss', (strategy) => {
  const { profits } = sketchCurve(strategy);
  expect([Math.min(...profits), Math.max(...profits)].map(Math.sign)).toEqual([-1, 1]);
});
