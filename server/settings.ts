import * as z from 'zod/mini';

import { DEFAULT_BACKEND_PORT } from '@contract/port';

const whole = (least: number, most: number) =>
  z.pipe(z.coerce.number(), z.int().check(z.gte(least), z.lte(most)));

const baseUrl = (usual: string) => z._default(z.url({ protocol: /^https?$/ }), usual);

const commaList = z.transform((text: string) => [
  ...new Set(text.split(/[\s,]+/).filter((name) => name !== '' && name !== 'none')),
]);

const settings = z.object({
  PORT: z._default(whole(0, 65_535), DEFAULT_BACKEND_PORT),
  HOST: z.optional(z.string()),
  WEB_ROOT: z.optional(z.string()),
  NYFED_BASE_URL: baseUrl('https://markets.newyorkfed.org'),
  ECB_BASE_URL: baseUrl('https://data-api.ecb.europa.eu'),
  CBOE_BASE_URL: baseUrl('https://cdn-api.cboe.com'),
  YAHOO_BASE_URL: baseUrl('https://query1.finance.yahoo.com'),
  QUOTE_SOURCES: z._default(z.pipe(z.pipe(z.string(), commaList), z.array(z.enum(['cboe', 'yahoo']))), [
    'cboe',
    'yahoo',
  ]),
  UPSTREAM_CALLS_PER_MINUTE: z._default(whole(1, 1_000_000), 60),
  TRUSTED_PROXIES: z._default(whole(0, 10), 0),
  // The app gives up after 8 seconds, and the reply still has to travel.
  UPSTREAM_TIMEOUT_MS: z._default(whole(100, 7000), 6000),
});

export type Settings = z.infer<typeof settings>;

/** Throws an error that names each unusable setting. */
export function readSettings(environment: Record<string, string | undefined>): Settings {
  const result = settings.safeParse({ ...environment, PORT: environment.PORT || undefined });
  if (result.success) return result.data;
  const names = new Set(result.error.issues.map((issue) => issue.path[0]));
  throw new Error(`Invalid setting: ${[...names].join(', ')}. See docs/backend.md for the values allowed.`);
}
