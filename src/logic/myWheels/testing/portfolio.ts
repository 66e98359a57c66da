import type { WheelRecord } from '../../records/calculation';
import { contentOf } from '../../records/content';
import { recordOf } from '../../records/testing/samples';
import { call, outcome, put, wheel, workedWheel } from '../../testing/campaigns';

/** A Monday. */
export const TODAY = '2026-10-19';

export const saved = (answer, number = 0, changes = {}): WheelRecord =>
  recordOf(contentOf('wheel', answer), number, {
    title: `${answer.inputs.ticker ?? 'A'} wheel`,
    named: false,
    ...changes,
  }) as WheelRecord;

export const openUntil = (date: string) => [outcome('open', { date })];

export const pricedAt = (ticker: string, price: number) => ({
  ticker,
  underlyingPrice: price,
  quote: { symbol: ticker, price, asOf: '2026-10-16', fetchedAt: '2026-10-19T08:00:00.000Z' },
});

/** Invented trades. They total −144.10, and October brought in 320 + 250 + 355.65 = 925.65. */
export const sixWheels = (): WheelRecord[] =>
  [
    // 600.
    wheel([put(400, 6, openUntil('2027-01-15'), { date: '2026-09-15' })], {
      contracts: 1,
      ...pricedAt('MSFT', 430),
    }),
    // 40 + 200.
    wheel([call(null, 0.4)], { contracts: 1, costBasis: 25, ticker: 'T', underlyingPrice: 27 }),
    // 1,103.70 − 300 × 7.50 = −1,146.30.
    wheel(
      [
        put(29, 2.5, [outcome('assigned', { date: '2026-08-21' })], { date: '2026-07-20', fees: 1.95 }),
        call(24, 1.2, openUntil('2026-10-23'), { date: '2026-10-02', fees: 4.35 }),
      ],
      { contracts: 3, ...pricedAt('PFE', 21.5) },
    ),
    // 320.
    wheel([put(140, 3.2, openUntil('2026-11-20'), { date: '2026-10-05' })], {
      contracts: 1,
      ...pricedAt('AMD', 150),
    }),
    // 792.20 − 200 × 1 = 592.20. Its call is past its expiry.
    workedWheel(openUntil('2026-10-16'), pricedAt('KO', 47)),
    // 250 − 500 × 2 = −750.
    wheel([put(15, 0.5, openUntil('2026-10-30'), { date: '2026-10-01' })], {
      contracts: 5,
      ...pricedAt('SOFI', 13),
    }),
  ].map((answer, number) => saved(answer, number));
