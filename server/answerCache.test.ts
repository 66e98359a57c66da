import { expect, test, vi } from 'vitest';

import { createAnswerCache } from './answerCache';

async function loadsOfSpyAround(outcomeOfOthers, others) {
  const load = vi.fn(async (key) => (key === 'SPY' ? { is: 'found', value: 1 } : outcomeOfOthers));
  const cache = createAnswerCache(load, 60_000, () => 0);
  await cache.get('SPY');
  for (let n = 0; n < others; n++) await cache.get(`S${n}`);
  await cache.get('SPY');
  return load.mock.calls.filter(([key]) => key === 'SPY').length;
}

test('holds 5,000 values and no more', async () => {
  expect(await loadsOfSpyAround({ is: 'found', value: 2 }, 4999)).toBe(1);
  expect(await loadsOfSpyAround({ is: 'found', value: 2 }, 5000)).toBe(2);
});

test.each(['unknown', 'held'])('a flood of %s symbols pushes out no value', async (is) => {
  expect(await loadsOfSpyAround({ is }, 10_000)).toBe(1);
});
