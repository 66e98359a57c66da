import * as fc from 'fast-check';
import { test } from 'vitest';

import { entry, outcome, wheel } from '@/logic/testing/campaigns';
import { US } from '@/logic/testing/solving';
import { ENTRY_TYPES, WHEEL_LIMITS } from '@/logic/wheel/inputs';

import { anyFields, chartOf, expectSound, oneOf } from '../testing/anyInput';
import { wheelBreakdown } from './breakdown';
import { planLines } from './plan';
import { wheelTrade } from './position';
import { wheelReport } from './report';
import { breakevenSteps } from './steps';

test('any input gives messages or sound words', () => {
  const outcomes = anyFields(WHEEL_LIMITS.cycles[0].outcomes[0], {
    kind: oneOf('open', 'expired', 'boughtBack', 'assigned'),
    contracts: oneOf(null, 1),
    lot: oneOf('same', 'more'),
    after: oneOf(0, 2, 4),
  }).map((given) => outcome(given.kind, given));
  const entries = anyFields(WHEEL_LIMITS.cycles[0], {
    type: oneOf('put', 'call', ...ENTRY_TYPES),
    date: oneOf(null, null, '2026-01-05'),
    outcomes: fc.array(outcomes, { maxLength: 2 }),
  }).map((given) => entry(given.type, given));
  const inputs = anyFields(WHEEL_LIMITS, { basisKind: oneOf('paid', 'broker') });
  expectSound(
    fc.tuple(fc.array(entries, { maxLength: 4 }), inputs).map((given) => wheel(...given)),
    (answer) => [
      [wheelReport, wheelBreakdown, wheelTrade, breakevenSteps].map((words) => words(answer, US)),
      planLines(answer.result.figures?.plan ?? {}, US),
      chartOf(answer.result.figures?.risk),
    ],
    600,
  );
});
