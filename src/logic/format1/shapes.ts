import * as z from 'zod/mini';

// The inputs as format 1 stored them. These never change, whatever the forms do.

/** A number as a record held it, or as a draft did: the text that was typed. */
export type Format1Number = number | string | null;

const number = z.union([z.number(), z.null(), z.string()]);
const numbers = <Name extends string>(...names: Name[]) =>
  Object.fromEntries(names.map((name) => [name, number])) as Record<Name, typeof number>;
const date = z.nullable(z.iso.date());

export const FORMAT_1 = {
  strategy: z.object({
    ticker: z.nullable(z.string()),
    legs: z.array(
      z.object({
        side: z.enum(['sell', 'buy']),
        type: z.enum(['call', 'put']),
        ...numbers('strike', 'premium'),
      }),
    ),
    ...numbers('underlyingPrice', 'contracts', 'dte', 'fees', 'margin'),
  }),
  wheel: z.object({
    ticker: z.nullable(z.string()),
    basisKind: z.enum(['paid', 'broker']),
    cycles: z.array(
      z.object({
        key: z.number(),
        type: z.enum(['put', 'call', 'dividend', 'purchase', 'sale']),
        date,
        outcomes: z.array(
          z.object({
            kind: z.enum(['open', 'expired', 'boughtBack', 'assigned']),
            /** When it closed or, for an open option, when it expires. */
            date,
            /** Where dates do not settle the order: entries with keys up to this one came first. */
            after: z.nullable(z.number()),
            lot: z.nullable(z.enum(['same', 'more'])),
            ...numbers('contracts', 'buyback', 'fees'),
          }),
        ),
        ...numbers('premium', 'strike', 'contracts', 'price', 'shares', 'fees'),
      }),
    ),
    ...numbers('costBasis', 'underlyingPrice', 'contracts', 'dte', 'fees', 'nextStrike', 'nextPremium'),
  }),
  roll: z.object({
    ...numbers('origPremium', 'origDaysTotal', 'origDaysHeld', 'buyback'),
    ...numbers('newPremium', 'newDte', 'margin', 'contracts'),
  }),
  box: z.object({
    index: z.enum(['SPX', 'XSP', 'NDX', 'RUT', 'DAX', 'SX5E']),
    mode: z.enum(['credit', 'debit', 'inverse']),
    premiumUnit: z.enum(['currency', 'points']),
    side: z.enum(['borrow', 'lend']),
    targetKind: z.enum(['rate', 'spread']),
    manualRefKind: z.enum(['overnight', 'annual']),
    reference: z.nullable(
      z.object({ name: z.enum(['SOFR', 'ESTR']), ratePct: z.number(), effectiveDate: z.iso.date() }),
    ),
    /** The expiry that the days were filled in from. */
    picked: z.optional(date),
    ...numbers('lowK', 'highK', 'dte', 'premium', 'targetRate', 'targetBps'),
    ...numbers('contracts', 'fees', 'amountWanted', 'manualRefRate'),
  }),
  sizing: z.object(numbers('capital', 'riskPct', 'marginPerContract', 'strike', 'multiplier')),
};

export type Format1<Kind extends keyof typeof FORMAT_1> = z.output<(typeof FORMAT_1)[Kind]>;

/** What a migration is told besides the inputs, so that one serves both records and drafts. */
export interface Upgrading {
  /** When the record, or the one that a draft was opened from, was first saved. */
  savedAt: string | null;
  /** Null for a blank, and for text that is no number. */
  read(number: Format1Number): number | null;
  write(value: number | null): Format1Number;
}
