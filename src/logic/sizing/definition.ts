import * as z from 'zod/mini';

import { define, storedNumbers } from '../records/definition';
import { outputsOf, plain } from '../records/outputs';
import { sizingCalculator, type SizingInputs, type SizingResult } from './calculator';

const { figures, list } = outputsOf<SizingInputs, SizingResult>();

const figure = z.optional(z.number());
const stressRow = z.object({
  shock: z.number(),
  margin: figure,
  contractsAllowed: figure,
  shortfall: figure,
});

export const sizingDefinition = define(sizingCalculator, {
  stored: (number) =>
    z.object(storedNumbers(number, 'capital', 'riskPct', 'marginPerContract', 'strike', 'multiplier')),
  fromFormat1: (inputs) => inputs,
  isComplete: ({ result }) => result.maxContracts !== null,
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
