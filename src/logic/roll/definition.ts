import * as z from 'zod/mini';

import { define, storedNumbers } from '../records/definition';
import { outputsOf } from '../records/outputs';
import { rollCalculator, type RollResult } from './calculator';
import type { RollInputs } from './inputs';

const { figures, value } = outputsOf<RollInputs, RollResult>();

export const rollDefinition = define(rollCalculator, {
  stored: (number) =>
    z.object({
      ...storedNumbers(number, 'origPremium', 'origDaysTotal', 'origDaysHeld', 'buyback'),
      ...storedNumbers(number, 'newPremium', 'newDte', 'margin', 'contracts'),
    }),
  fromFormat1: (inputs) => inputs,
  isComplete: ({ result }) => result.netCredit !== null,
  outputs: {
    ...figures('netCredit', 'origDaily', 'newDaily', 'origAnnual', 'newAnnual'),
    verdict: value(z.optional(z.enum(['roll', 'hold'])), ({ result }) => result.verdict ?? undefined),
  },
  inputColumns: [
    'origPremium',
    'origDaysTotal',
    'origDaysHeld',
    'buyback',
    'newPremium',
    'newDte',
    'margin',
    'contracts',
  ],
});
