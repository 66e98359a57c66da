import * as z from 'zod/mini';

import { FORMAT_1, type Upgrading } from '../format1/shapes';
import { kindOf, type CalculatorId } from './calculation';
import { CALCULATOR_IDS, CALCULATORS, perCalculator } from './calculators';
import type { StoredNumber } from './definition';

/** Of records, drafts and backups alike. Raise it, with a migration, when a stored field changes its meaning. */
export const FORMAT = 2;

/** In UTC and of one length, however a tool has rewritten it, so that moments sort as text. */
export const moment = z.pipe(
  z.iso.datetime({ offset: true }),
  z.transform((text) => new Date(text).toISOString()),
);

export const calculatorId = z.enum(CALCULATOR_IDS);

/** A calculator's inputs as a record holds them. */
export const savedInputs = perCalculator((id) =>
  CALCULATORS[id].stored(z._default(z.nullable(z.number()), null)),
);

/** The same as a draft holds them, with each number as it was typed. */
export const typedInputs = perCalculator((id) =>
  CALCULATORS[id].stored(z._default(z.string(), '') as unknown as StoredNumber),
);

export const savedOutputs = perCalculator((id) =>
  z.object(
    Object.fromEntries(Object.entries(CALCULATORS[id].outputs).map(([name, { schema }]) => [name, schema])),
  ),
);

/** Throws when the inputs are not those of format 1. */
export function inputsFromFormat1(id: CalculatorId, inputs: unknown, upgrading: Upgrading): unknown {
  const shape = FORMAT_1[id === 'wheel' ? id : kindOf(id).kind];
  return CALCULATORS[id].fromFormat1(shape.parse(inputs) as never, upgrading);
}

export const upgradingNumbers = (savedAt: string | null): Upgrading => ({
  savedAt,
  read: (number) => (typeof number === 'number' ? number : null),
  write: (value) => value,
});
