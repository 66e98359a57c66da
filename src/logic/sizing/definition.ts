import * as z from 'zod/mini';

import { define, storedNumbers } from '../records/definition';
import { outputsOf, plain } from '../records/outputs';
import { sizingCalculator, type SizingResult } from './calculator';
import type { SizingInputs } from './inputs';

const { figures, list } = outputsOf<SizingInputs, SizingResult>();

const figure = z.optional(z.number());
const stressRow = z.object({
  shock: z.number(),
  margin: figure,
  contractsAllowed: figure,
  shortfall: figure,
});

const handed = z.nullable(z.number());
const sizedTrade = z.object({
  strategy: z.string(),
  draftId: z.string(),
  strike: handed,
  marginPerContract: handed,
});

export const sizingDefinition = define(sizingCalculator, {
  stored: (number) =>
    z.object({
      ...storedNumbers(number, 'capital', 'riskPct', 'marginPerContract', 'strike', 'multiplier'),
      trade: z._default(z.nullable(sizedTrade), null),
    }),
  fromFormat1: (inputs) => inputs,
  isComplete: ({ result }) => result.maxContracts !== null,
  inputsToSave: ({ inputs }) => ({ ...inputs, trade: null }),
  outputs: {
    ...figures('maxContracts', 'committed', 'available', 'reserve', 'notional', 'leverage'),
    stress: list(z.array(stressRow), ({ result }) =>
      result.stress.map(({ shock, margin, contractsAllowed, shortfall }) => ({
        shock,
        ...(margin && { margin: plain(margin) }),
        ...(contractsAllowed && { contractsAllowed: plain(contractsAllowed) }),
        ...(shortfall && { shortfall: plain(shortfall) }),
      })),
    ),
  },
  inputColumns: ['capital', 'riskPct', 'marginPerContract', 'strike', 'multiplier'],
});
