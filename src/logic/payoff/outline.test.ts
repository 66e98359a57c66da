import { expect, test } from 'vitest';

import { decimal } from '../numbers/decimal';
import { plain } from '../testing/solving';
import { payoffLimits, payoffOutline, profitAt, zeroCrossings } from './outline';

const option = (type, strike, units) => ({ type, strike, units });

test('a bought put puts a floor under covered shares', () => {
  // 100 shares at 50, a 52 call sold at 1.00 and a 45 put bought at 0.40.
  const options = [option('call', 52, -100), option('put', 45, 100)];
  const outline = payoffOutline({ options, shares: 100, cash: decimal(-4940) });
  expect(plain([zeroCrossings(outline), payoffLimits(outline)])).toEqual([
    [49.4],
    { maxProfit: 260, maxLoss: 440 },
  ]);
});

test('a fraction of a share that no call covers counts exactly', () => {
  const outline = payoffOutline({ options: [option('call', 52, -100)], shares: 100.1, cash: decimal(-5000) });
  expect(profitAt(outline, 62).toString()).toBe('206.2');
  expect(payoffLimits(outline).maxProfit).toBe('unlimited');
});

test('fractions that cancel leave a flat line, as floats would not', () => {
  const options = [option('call', 50, -0.1), option('call', 60, -0.2)];
  const outline = payoffOutline({ options, shares: decimal(0.3), cash: decimal(-10) });
  expect(plain(payoffLimits(outline))).toEqual({ maxProfit: 7, maxLoss: 10 });
});
