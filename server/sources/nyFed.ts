import * as z from 'zod/mini';

import type { Rate } from '@contract/replies';

import { latestRate } from './figures';
import type { Source } from './source';

const reply = z.object({ refRates: z.array(z.record(z.string(), z.unknown())) });

export const nyFed: Source<Rate> = {
  name: 'New York Fed',
  path: () => '/api/rates/secured/sofr/last/1.json',
  read: (body) =>
    latestRate(
      'SOFR',
      reply
        .parse(JSON.parse(body))
        .refRates.filter((row) => row.type === 'SOFR')
        .map((row) => ({ ratePct: row.percentRate, effectiveDate: row.effectiveDate })),
    ),
};
