import * as z from 'zod/mini';

import { given } from '../numbers/decimal';
import { define } from '../records/definition';
import { outputsOf, plain } from '../records/outputs';
import { boxCalculator, type BoxResult } from './calculator';
import { withFactsFixed } from './dating';
import { INDICES } from './indices';
import { MAX_QUOTES, sideOf, type BoxInputs } from './inputs';
import { boxFromFormat1, storedBox } from './stored';

const { figure, value, list: unlisted } = outputsOf<BoxInputs, BoxResult>();

const targetKindOf = ({ mode, targetKind }: BoxInputs) => mode === 'inverse' && targetKind;

const TYPED_NAMES = { overnight: 'Typed overnight', annual: 'Typed annual' };

/** A record that cannot be solved any more has only what was typed. */
const asTraded = z.optional(
  z.object({ lowK: z.number(), highK: z.number(), dte: z.number(), contracts: z.number(), fees: z.number() }),
);

export const boxDefinition = define(boxCalculator({}), {
  stored: storedBox,
  fromFormat1: boxFromFormat1,
  solvesFormat1: true,
  isComplete: ({ result }) => result.loan !== null,
  inputsToSave: ({ inputs, result }) => withFactsFixed(inputs, result.dating),
  entryLimitPassed: ({ quotes }) => (quotes.length > MAX_QUOTES ? MAX_QUOTES : null),
  outputs: {
    rate: figure(({ result }) => result.loan?.deal.rate),
    /** For one box, in the index's currency. */
    premium: figure(({ result }) => result.loan?.deal.premium),
    rateAfterFees: figure(({ result }) => result.loan?.deal.rateAfterFees),
    refName: value(z.enum(['SOFR', 'ESTR']), ({ inputs }) => INDICES[inputs.index].reference),
    /** As published or typed. A typed one has no date. */
    refRate: value(
      z.nullable(z.number()),
      ({ result: { reference } }) => reference && plain(reference.quoted),
    ),
    refDate: value(z.nullable(z.iso.date()), ({ result }) => result.reference?.date ?? null),
    spreadBps: value(z.nullable(z.number()), ({ result }) => result.loan?.deal.comparison?.spreadBps ?? null),
    loanDays: figure(({ result }) => result.term?.loanDays),
    allInRate: figure(({ result }) => result.loan?.deal.allInRate),
    breakEvenRef: figure(({ result }) => result.loan?.deal.breakEvenRef),
    /** The inputs that an amount, an expiry or fees per contract stand in for. */
    traded: unlisted(asTraded, ({ result: { loan } }) => {
      if (!loan) return undefined;
      const { strikes, contracts, fees } = loan.ticket;
      return { lowK: strikes[0], highK: strikes[1], dte: loan.terms.term.days, contracts, fees: plain(fees) };
    }),
  },
  inputColumns: ['index', 'mode', 'expiry'],
  columns: {
    currency: ({ inputs }) => (INDICES[inputs.index].currency === '€' ? 'EUR' : 'USD'),
    side: ({ inputs }) => sideOf(inputs),
    lowK: ({ inputs, outputs }) => (outputs.traded ?? inputs).lowK,
    highK: ({ inputs, outputs }) => (outputs.traded ?? inputs).highK,
    dte: ({ inputs, outputs }) => (outputs.traded ?? inputs).dte,
    contracts: ({ inputs, outputs }) => (outputs.traded ?? inputs).contracts,
    fees: ({ inputs, outputs }) => inputs.fees && (outputs.traded ?? inputs).fees,
    targetRate: ({ inputs }) =>
      targetKindOf(inputs) === 'rate' ? given([inputs.targetRate], (percent) => percent.shiftedBy(-2)) : null,
    targetBps: ({ inputs }) => (targetKindOf(inputs) === 'spread' ? inputs.targetBps : null),
    refName: ({ inputs, outputs }) =>
      inputs.manualRefRate === null ? outputs.refName : TYPED_NAMES[inputs.manualRefKind],
    tradeDate: ({ inputs }) => inputs.saved?.date,
  },
});
