import { boxDefinition } from '../box/definition';
import { rollDefinition } from '../roll/definition';
import { sizingDefinition } from '../sizing/definition';
import { STRATEGIES } from '../strategies/catalog';
import { strategyDefinition } from '../strategies/definition';
import { wheelDefinition } from '../wheel/definition';
import type { CalculatorId } from './calculation';
import type { Definition } from './definition';

/** Every calculator, for code that handles drafts and records without knowing their inputs. */
export const CALCULATORS = {
  ...Object.fromEntries(STRATEGIES.map((strategy) => [strategy.id, strategyDefinition(strategy)])),
  wheel: wheelDefinition,
  roll: rollDefinition,
  box: boxDefinition,
  sizing: sizingDefinition,
} as unknown as Record<CalculatorId, Definition<object, unknown>>;

export const CALCULATOR_IDS = Object.keys(CALCULATORS) as CalculatorId[];

/** Something for each calculator, such as a schema, made when it is first needed. */
export function perCalculator<Made>(make: (id: CalculatorId) => Made): (id: CalculatorId) => Made {
  const made: Partial<Record<CalculatorId, Made>> = {};
  return (id) => (made[id] ??= make(id));
}
