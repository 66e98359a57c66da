import { boxCalculator } from '../box/calculator';
import type { Calculator } from '../forms/calculator';
import { rollCalculator } from '../roll/calculator';
import { sizingCalculator } from '../sizing/calculator';
import { strategyCalculator } from '../strategies/calculator';
import { STRATEGIES } from '../strategies/catalog';
import { wheelCalculator } from '../wheel/calculator';
import type { CalculatorId } from './calculation';

/** Every calculator, for code that handles drafts and records without knowing their inputs. */
export const CALCULATORS = {
  ...Object.fromEntries(STRATEGIES.map((strategy) => [strategy.id, strategyCalculator(strategy)])),
  wheel: wheelCalculator,
  roll: rollCalculator,
  box: boxCalculator({}),
  sizing: sizingCalculator,
} as unknown as Record<CalculatorId, Calculator<unknown, unknown>>;

export const CALCULATOR_IDS = Object.keys(CALCULATORS) as CalculatorId[];
