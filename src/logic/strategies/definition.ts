import * as z from 'zod/mini';

import { totalFees } from '../forms/fees';
import { define } from '../records/definition';
import { outputsOf, plain } from '../records/outputs';
import { strategyCalculator, type StrategyResult } from './calculator';
import type { StrategyInputs } from './inputs';
import { storedStrategy } from './stored';
import type { Strategy } from './strategy';

const { figures, limit, list } = outputsOf<StrategyInputs, StrategyResult>();

const outputs = {
  ...figures('netProfit', 'capital', 'periodReturn', 'annualized'),
  breakevens: list(z.optional(z.array(z.number())), ({ result }) => result.breakevens?.map(plain)),
  maxProfit: limit(({ result }) => result.netProfit),
  maxLoss: limit(({ result }) => result.maxLoss),
  ...figures('againstBasis'),
};

const legColumns = ({ legs }: Strategy) =>
  Object.fromEntries(
    legs.flatMap(({ role }, at) => [
      [`${role}Strike`, ({ inputs }: { inputs: StrategyInputs }) => inputs.legs[at]?.strike],
      [`${role}Premium`, ({ inputs }: { inputs: StrategyInputs }) => inputs.legs[at]?.premium],
    ]),
  );

export const strategyDefinition = (strategy: Strategy) =>
  define(strategyCalculator(strategy), {
    stored: (number) => storedStrategy(strategy, number),
    fromFormat1: (inputs) => inputs,
    // Format 1 counted an in-the-money put's whole premium as yield.
    solvesFormat1: true,
    isComplete: ({ result }) => result.netProfit !== null,
    outputs,
    inputColumns: ['ticker', 'underlyingPrice', 'costBasis', 'contracts', 'dte', 'expiry', 'margin'],
    columns: {
      ...legColumns(strategy),
      fees: ({ inputs, inputs: { fees, contracts, legs } }) =>
        fees === null || contracts === null ? null : totalFees(inputs, contracts * legs.length),
      breakeven: (saved) => saved.outputs.breakevens?.[0],
      upperBreakeven: (saved) => saved.outputs.breakevens?.[1],
    },
  });
