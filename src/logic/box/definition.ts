import * as z from 'zod/mini';

import { given } from '../numbers/decimal';
import { define } from '../records/definition';
import { outputsOf, plain } from '../records/outputs';
import { boxCalculator, type BoxResult } from './calculator';
import { INDICES } from './indices';
import { sideOf, type BoxInputs } from './inputs';
import { boxFromFormat1, storedBox } from './stored';

const { figure, value } = outputsOf<BoxInputs, BoxResult>();

const targetKindOf = ({ mode, targetKind }: BoxInputs) => mode === 'inverse' && targetKind;

export const boxDefinition = define(boxCalculator({}), {
  stored: storedBox,
  fromFormat1: boxFromFormat1,
  isComplete: ({ result }) => result.deal !== null,
  inputsToSave: ({ inputs, result: { reference } }) => ({
    ...inputs,
    reference: reference?.date
      ? { name: reference.name, ratePct: plain(reference.quoted.shiftedBy(2)), effectiveDate: reference.date }
      : null,
  }),
  outputs: {
    rate: figure(({ result }) => result.deal?.rate),
    /** For one box, in the index's currency. */
    premium: figure(({ result }) => result.deal?.premium),
    rateAfterFees: figure(({ result }) => result.deal?.rateAfterFees),
    refName: value(z.enum(['SOFR', 'ESTR']), ({ inputs }) => INDICES[inputs.index].reference),
    /** As published or typed. A typed one has no date. */
    refRate: value(
      z.nullable(z.number()),
      ({ result: { reference } }) => reference && plain(reference.quoted),
    ),
    refDate: value(z.nullable(z.iso.date()), ({ result }) => result.reference?.date ?? null),
    spreadBps: value(z.nullable(z.number()), ({ result }) => result.deal?.comparison?.spreadBps ?? null),
  },
  inputColumns: ['index', 'mode', 'lowK', 'highK', 'dte', 'contracts', 'fees'],
  columns: {
    currency: ({ inputs }) => (INDICES[inputs.index].currency === '€' ? 'EUR' : 'USD'),
    side: ({ inputs }) => sideOf(inputs),
    targetRate: ({ inputs }) =>
      targetKindOf(inputs) === 'rate' ? given([inputs.targetRate], (percent) => percent.shiftedBy(-2)) : null,
    targetBps: ({ inputs }) => (targetKindOf(inputs) === 'spread' ? inputs.targetBps : null),
  },
});
