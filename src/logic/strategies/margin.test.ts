import { expect, test } from 'vitest';

import { countBehindMargin, marginMismatch } from './margin';

/** As the form does when the count is typed. */
const counted = (inputs, ...counts) =>
  counts.reduce((now, contracts) => ({ ...now, marginWasFor: countBehindMargin(now), contracts }), inputs);
const ONE = { margin: 2016, contracts: 1, marginWasFor: 0 };

test('the margin is scaled from the count that it was typed for, whatever was typed on the way', () => {
  expect(marginMismatch(counted(ONE, 5))).toEqual({ margin: 2016, was: 1, contracts: 5, scaled: 10_080 });
  expect(marginMismatch(counted(ONE, null, 2, 25)).scaled).toBe(50_400);
  expect(marginMismatch(counted({ ...ONE, margin: 1000, contracts: 3 }, 2)).scaled).toBe(666.67);
});

test('nothing is asked once the count is back, or when the count came first', () => {
  expect(marginMismatch(counted(ONE, 5, 1))).toBeNull();
  expect(marginMismatch({ ...counted({ ...ONE, margin: null }, 5), margin: 2016 })).toBeNull();
  expect(marginMismatch(counted({ ...ONE, contracts: null }, 5))).toBeNull();
});
