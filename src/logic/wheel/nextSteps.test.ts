import { expect, test } from 'vitest';

import { call, entry, put, wheel } from '../testing/campaigns';
import { withEntry } from './edits';
import { nextSteps, prefill } from './nextSteps';

const stepsAfter = (entries, inputs) => nextSteps(wheel(entries, inputs).result);

test.each([
  ['an empty wheel', [], ['put'], []],
  ['an expired put', [put(50, 1, 'expired')], ['put'], []],
  ['an open put', [put(50, 1, 'open')], [], [0]],
  ['an assigned put', [put(50, 1, 'assigned')], ['call', 'dividend', 'sale'], []],
  ['a call on all the shares', [put(50, 1, 'assigned'), call(52, 1, 'open')], ['dividend', 'sale'], [1]],
  ['fewer than 100 shares', [entry('purchase', { shares: 40, price: 9 })], ['dividend', 'sale'], []],
  ['shares called away', [put(50, 1, 'assigned'), call(52, 1, 'assigned')], ['put'], []],
])('after %s', (_, entries, likely, openEntries) => {
  const steps = stepsAfter(entries);
  expect([steps.likely, steps.open.map(({ row }) => row.index)]).toEqual([likely, openEntries]);
  expect([...steps.likely, ...steps.others]).toEqual(expect.arrayContaining(['put', 'purchase']));
});

test('a new call is open, on the uncovered shares, with the last option’s fee', () => {
  const typed = withEntry(withEntry([], 'call', { fees: '0.65' }), 'dividend', { fees: '9' });
  const steps = stepsAfter([call(52, 1, 'open', { contracts: 1 })], { costBasis: 50, contracts: 3 });
  expect(prefill('call', typed, steps, 3)).toMatchObject({
    contracts: '2',
    fees: '0.65',
    outcomes: [{ kind: 'open' }],
  });
  expect(prefill('call', typed, steps, 2).contracts).toBe('');
});

test('a dividend names its shares only while an open option could change them', () => {
  const filled = (end) => prefill('dividend', [], stepsAfter([call(52, 1, end)], { costBasis: 50 }), 1);
  expect([filled('open'), filled('expired')]).toEqual([{ shares: '100' }, {}]);
});
