import * as fc from 'fast-check';
import { expect, test } from 'vitest';

import { createGate } from './gate';

function gateWithClock(callsPerMinute = 60) {
  const clock = { ms: Date.parse('2025-03-14T12:00:00Z') };
  const gate = createGate(callsPerMinute, () => clock.ms);
  function minutesShut() {
    let minutes = 0;
    for (; gate.admit('one') > 0; minutes++) clock.ms += 60_000;
    return minutes;
  }
  return { gate, clock, minutesShut };
}

test('doubles the pause up to an hour, and starts again after an answer', () => {
  const { gate, minutesShut } = gateWithClock();
  const pauseAfterRefusal = () => (gate.refused(undefined), minutesShut());
  expect(Array.from({ length: 8 }, pauseAfterRefusal)).toEqual([1, 2, 4, 8, 16, 32, 60, 60]);
  gate.answered();
  expect(pauseAfterRefusal()).toBe(1);
});

test('counts simultaneous refusals as one, and a late success does not lift the pause', () => {
  const { gate, minutesShut } = gateWithClock();
  for (let n = 0; n < 10; n++) gate.refused(undefined);
  gate.answered();
  expect(minutesShut()).toBe(1);
});

test.each([
  ['600', 10],
  ['Fri, 14 Mar 2025 12:05:00 GMT', 5],
  ['0', 1],
  ['soon', 1],
  ['99999999999', 1440],
])('reads Retry-After "%s" as %i minutes', (retryAfter, minutes) => {
  const { gate, minutesShut } = gateWithClock();
  gate.refused(retryAfter);
  expect(minutesShut()).toBe(minutes);
});

test('never admits more than the cap for each minute begun', () => {
  const gaps = fc.array(fc.integer({ min: 0, max: 9000 }), { minLength: 1, maxLength: 300, size: 'max' });
  fc.assert(
    fc.property(fc.integer({ min: 1, max: 10 }), gaps, (cap, waits) => {
      const { gate, clock } = gateWithClock(cap);
      const start = clock.ms;
      const admitted = waits.filter(
        (wait, caller) => ((clock.ms += wait), gate.admit(String(caller)) === 0),
      ).length;
      expect(admitted).toBeGreaterThanOrEqual(Math.min(cap, waits.length));
      expect(admitted).toBeLessThanOrEqual(cap * (Math.floor((clock.ms - start) / 60_000) + 1));
    }),
    { seed: 1 },
  );
});

test('callers who take all that they can, one after another, each leave some for the next', () => {
  const { gate } = gateWithClock(60);
  const taken = (caller) => Array.from({ length: 100 }).filter(() => gate.admit(caller) === 0).length;
  expect(['a', 'b', 'c', 'd', 'e'].map(taken)).toEqual([45, 11, 3, 1, 0]);
});
