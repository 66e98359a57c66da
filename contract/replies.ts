import * as z from 'zod/mini';

export const rateName = z.enum(['SOFR', 'ESTR']);
export type RateName = z.infer<typeof rateName>;

/** `asOf` and `effectiveDate` are calendar dates, the same in every time zone. */
export const quoteReply = z.object({
  symbol: z.string(),
  price: z.number().check(z.positive()),
  asOf: z.iso.date(),
});
export type Quote = z.infer<typeof quoteReply>;

export const rateReply = z.object({
  name: rateName,
  ratePct: z.number().check(z.gt(-100), z.lt(100)),
  effectiveDate: z.iso.date(),
});
export type Rate = z.infer<typeof rateReply>;
