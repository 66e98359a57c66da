import * as z from 'zod/mini';

import { roundHalfUp, sum, ZERO } from '../numbers/decimal';
import type { WheelResult } from '../wheel/calculator';
import { incomeOf } from '../wheel/events';
import { monthOf, type Month } from './months';

export const INCOME_KINDS = ['options', 'payouts', 'shareGains'] as const;
export type IncomeKind = (typeof INCOME_KINDS)[number];

const monthlyLine = z.object({
  /** Null for the entries without a date. */
  month: z.nullable(z.string().check(z.regex(/^\d{4}-(0[1-9]|1[0-2])$/))),
  /** Premiums less buybacks, bought options and all fees. */
  options: z.number(),
  /** Dividends and other cash. */
  payouts: z.number(),
  shareGains: z.number(),
});

export type MonthlyIncome = z.output<typeof monthlyLine>;

/** Saved with each wheel, so that the income of many is added up without playing any. */
export const savedIncome = z.optional(z.array(monthlyLine));

/** A wheel's net profit by month and kind, in whole cents. Undefined while that profit is not known. */
export function monthlyIncome({ events, figures }: WheelResult): MonthlyIncome[] | undefined {
  if (!figures?.netProfit) return undefined;
  const lines = new Map<Month | null, MonthlyIncome>();
  let exact = ZERO;
  for (const event of events) {
    const { options, fees, dividends, otherCash, shareGains } = incomeOf(event);
    const parts = { options: [options, fees], payouts: [dividends, otherCash], shareGains: [shareGains] };
    const month = event.date && monthOf(event.date);
    const line = lines.get(month) ?? { month, options: 0, payouts: 0, shareGains: 0 };
    for (const kind of INCOME_KINDS) {
      const amount = sum(parts[kind].map((part) => part ?? ZERO));
      if (amount.isZero()) continue;
      // Rounding the running sum, and not each amount, leaves no cent over against the net profit.
      const cents = roundHalfUp(exact.plus(amount), 2).minus(roundHalfUp(exact, 2));
      exact = exact.plus(amount);
      line[kind] = cents.plus(line[kind]).toNumber() + 0;
      lines.set(month, line);
    }
  }
  return [...lines.values()];
}
