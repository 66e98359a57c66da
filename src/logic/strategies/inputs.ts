import * as z from 'zod/mini';

import { numberFields, startingTrade, type Defaults, type NumberSchema } from '../forms/calculator';
import { LEG_ROLES, type Strategy } from './strategy';

export const strategyShape = (number: NumberSchema) =>
  z.object({
    ticker: z.nullable(z.string()),
    legs: z.array(
      z.object({
        side: z.enum(['sell', 'buy']),
        type: z.enum(['call', 'put']),
        ...numberFields(number, ['strike', 'premium']),
      }),
    ),
    ...numberFields(number, ['underlyingPrice', 'contracts', 'dte', 'fees', 'margin']),
  });

export type StrategyInputs = z.output<ReturnType<typeof strategyShape>>;
export type Leg = StrategyInputs['legs'][number];

export const blankStrategy = (strategy: Strategy, defaults: Defaults): StrategyInputs => ({
  ticker: null,
  legs: strategy.legs.map(({ role }) => ({ ...LEG_ROLES[role], strike: null, premium: null })),
  underlyingPrice: null,
  dte: null,
  margin: null,
  ...startingTrade(defaults),
});
