import * as z from 'zod/mini';

import { calendarDate, daysAfter } from '../dates/calendarDate';
import type { Format1, Upgrading } from '../format1/shapes';
import { storedFeeUnit } from '../forms/fees';
import { storedNumbers, type StoredNumber } from '../records/definition';
import { identityOf } from './dating';
import { monthlyExpiry } from './expiries';
import { INDEX_NAMES, INDICES } from './indices';

const orNull = <Schema extends z.ZodMiniType>(schema: Schema) => z._default(z.nullable(schema), null);

const priced = z.object({
  date: z.iso.date(),
  fixing: z.nullable(
    z.object({ name: z.enum(['SOFR', 'ESTR']), ratePct: z.number(), effectiveDate: z.iso.date() }),
  ),
});

const saved = z.extend(priced, {
  contract: z.string(),
  premium: z.nullable(z.number()),
  plainTarget: z.boolean(),
});

const strikes = z.tuple([z.number(), z.number()]);

export const storedBox = (number: StoredNumber) =>
  z.object({
    index: z.enum(INDEX_NAMES),
    mode: z.enum(['credit', 'debit', 'inverse']),
    premiumUnit: z.enum(['currency', 'points']),
    side: z.enum(['borrow', 'lend']),
    targetKind: z.enum(['rate', 'spread']),
    manualRefKind: z.enum(['overnight', 'annual']),
    sizeBy: z._default(z.enum(['amount', 'contracts']), 'amount'),
    tradeDate: orNull(z.iso.date()),
    expiry: orNull(z.iso.date()),
    closeDate: orNull(z.iso.date()),
    priced: orNull(priced),
    saved: orNull(saved),
    feeUnit: storedFeeUnit,
    quotes: z._default(
      z.array(
        z.object({ expiry: z.iso.date(), points: number, priced: orNull(priced), strikes: orNull(strikes) }),
      ),
      [],
    ),
    ...storedNumbers(number, 'lowK', 'highK', 'dte', 'premium', 'targetRate', 'targetBps'),
    ...storedNumbers(number, 'contracts', 'fees', 'amountWanted', 'manualRefRate', 'bondYield', 'closePrice'),
  });

/** Format 1 kept no trade date. A picked expiry less its days gives it, and otherwise the day of saving does. */
export function boxFromFormat1({ picked, reference, ...inputs }: Format1<'box'>, upgrading: Upgrading) {
  const { savedAt, read, write } = upgrading;
  const days = read(inputs.dte);
  const expiry = picked ? monthlyExpiry(picked, INDICES[inputs.index].market) : null;
  const date = expiry && days ? daysAfter(expiry, -days) : savedAt && calendarDate(new Date(savedAt));
  const facts = date ? { date, fixing: reference } : null;
  const numbers = {
    lowK: read(inputs.lowK),
    highK: read(inputs.highK),
    premium: read(inputs.premium),
    amountWanted: read(inputs.amountWanted),
  };
  const identity = identityOf({ ...inputs, ...numbers, expiry, dte: days });
  return {
    ...inputs,
    expiry,
    dte: expiry ? write(null) : inputs.dte,
    // An amount only suggested the contracts.
    sizeBy: 'contracts',
    priced: savedAt ? null : facts,
    saved: savedAt && facts ? { ...facts, ...identity, plainTarget: inputs.mode === 'inverse' } : null,
  };
}
