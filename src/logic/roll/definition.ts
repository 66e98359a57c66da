import * as z from 'zod/mini';

import { totalFees } from '../forms/fees';
import { define } from '../records/definition';
import { outputsOf } from '../records/outputs';
import { rollCalculator, type RollResult } from './calculator';
import { strikesOf, type RollInputs } from './inputs';
import { storedRoll } from './stored';

const { figures, value } = outputsOf<RollInputs, RollResult>();

export const rollDefinition = define(rollCalculator, {
  stored: storedRoll,
  fromFormat1: (inputs) => inputs,
  solvesFormat1: true,
  isComplete: ({ result }) => result.netCredit !== null,
  inputsToSave: ({ inputs }) => ({ ...inputs, wheel: null }),
  outputs: {
    ...figures('netCredit', 'origDaily', 'newDaily', 'origAnnual', 'newAnnual'),
    verdict: value(z.optional(z.enum(['roll', 'hold'])), ({ result }) => result.verdict ?? undefined),
    ...figures('holdPerDay', 'rollPerDay', 'totalIfExpires', 'totalAtPrice'),
  },
  inputColumns: [
    'ticker',
    'underlyingPrice',
    'origStrike',
    'origPremium',
    'origDaysTotal',
    'origDaysHeld',
    'buyback',
    'newStrike',
    'newPremium',
    'newDte',
    'margin',
    'contracts',
    'newContracts',
  ],
  columns: {
    optionType: ({ inputs }) => (strikesOf(inputs).origStrike === null ? null : inputs.type),
    fees: ({ inputs, inputs: { fees, contracts, newContracts } }) =>
      fees === null || contracts === null ? null : totalFees(inputs, contracts + (newContracts ?? contracts)),
  },
});
