import { readdirSync } from 'node:fs';

import { expect, test } from 'vitest';

import { scenario } from '../server/testing/scenario';
import { replyWith } from '../server/testing/standIn';
import { dataPath, readData } from './outsideData';

const rate = (name) => (ratePct, effectiveDate) => [`/rate?name=${name}`, { name, ratePct, effectiveDate }];
const sofr = rate('SOFR');
const estr = rate('ESTR');
const quote = (symbol, price, asOf) => [`/quote?symbol=${symbol}`, { symbol, price, asOf }];

/** For each recording: the call, what the backend must answer, and the recording's status if not 200. */
const RECORDINGS = {
  'nyfed/all_latest_2026-10-10.excerpt.json': sofr(3.87, '2026-10-08'),
  'nyfed/sofr_NA_percentiles_2021-08.excerpt.json': sofr(0.05, '2021-08-06'),
  'nyfed/sofr_empty.json': ['/rate?name=SOFR', { error: 'source_failed' }],
  'nyfed/sofr_search_2024-06.json': sofr(5.33, '2024-06-06'),
  'nyfed/sofr_two_rows_2026-08.json': sofr(3.64, '2026-08-05'),
  'ecb/error_404_other_series.json': ['/rate?name=ESTR', { error: 'source_failed' }, 404],
  'ecb/estr_dataonly_crlf_2026-11.csv': estr(2.442, '2026-11-04'),
  'ecb/estr_dataonly_negative_2019-10.csv': estr(-0.553, '2019-10-04'),
  'ecb/estr_full_2026-11.csv': estr(2.445, '2026-11-03'),
  'cboe/quote_AAPL_2024-06-27.json': quote('AAPL', 212.8, '2024-06-26'),
  'cboe/quote_SPX_2026-10-04.excerpt.json': quote('SPX', 7722.72, '2026-10-02'),
  'cboe/quote_SPY_afterhours_2026-11-13.excerpt.json': quote('SPY', 752.54, '2026-11-13'),
  'yahoo/chart_AAPL.json': quote('AAPL', 244.87, '2025-02-19'),
  'yahoo/chart_AAPL_no_bars.json': quote('AAPL', 244.87, '2025-02-19'),
  'yahoo/chart_GSPC_2026-10-16.json': quote('SPX', 7662.17, '2026-10-16'),
  'yahoo/chart_OCDO.L_pence.json': ['/quote?symbol=OCDO.L', { error: 'unknown_symbol' }],
  'yahoo/chart_QQQ.json': quote('QQQ', 539.52, '2025-02-19'),
  'yahoo/chart_SPY_no_bars_2026-10-15.json': quote('SPY', 770.01, '2026-10-15'),
};

test('every recording has an expected answer', () => {
  const files = readdirSync(dataPath('replies')).flatMap((folder) =>
    readdirSync(dataPath(`replies/${folder}`)).map((file) => `${folder}/${file}`),
  );
  expect(Object.keys(RECORDINGS).sort()).toEqual(files.sort());
});

test.each(Object.entries(RECORDINGS))('%s', async (file, [call, expected, status = 200]) => {
  const [folder] = file.split('/');
  const { get, sources } = await scenario({
    date: expected.asOf ?? expected.effectiveDate,
    settings: { QUOTE_SOURCES: folder === 'yahoo' ? 'yahoo' : 'cboe' },
  });
  sources[folder === 'nyfed' ? 'nyFed' : folder].play(replyWith(status, readData(`replies/${file}`)));
  expect((await get(call)).body).toEqual(expected);
});
