import { test } from 'vitest';

import { boxCalculator } from '@/logic/box/calculator';
import { INDEX_NAMES } from '@/logic/box/indices';
import { box, US } from '@/logic/testing/solving';

import { anyFields, expectSound, oneOf } from '../testing/anyInput';
import { boxBreakdown } from './breakdown';
import { amountLine, ladderRows, orderWords } from './order';
import { boxReport, boxTrade } from './report';

test('any input gives messages or sound words', () => {
  const choices = {
    index: oneOf(...INDEX_NAMES),
    mode: oneOf('credit', 'debit', 'inverse'),
    premiumUnit: oneOf('currency', 'points'),
    side: oneOf('borrow', 'lend'),
    targetKind: oneOf('rate', 'spread'),
    manualRefKind: oneOf('overnight', 'annual'),
  };
  const wordsFor = (answer) => {
    const { inputs, result } = answer;
    const { order } = result;
    return [
      boxReport({ mode: inputs.mode, hasReference: true, stale: false }, answer, US),
      [boxBreakdown, boxTrade].map((words) => words(answer, US)),
      order && [ladderRows(order, US), orderWords(inputs, order, null, US)],
      order?.forAmount && amountLine(inputs, order.forAmount, US),
    ];
  };
  expectSound(
    anyFields(boxCalculator({}).limits, choices).map((given) => box(given)),
    wordsFor,
    2000,
  );
});
