import { type Play, replyWith } from './standIn';

/** Made-up bodies in each provider's format. The figures are read on every request, so a test can change them. */
export interface Figures {
  sofr: number;
  estr: number;
  /** By the app's spelling: SPX, BRK.B. */
  quotes: Record<string, number>;
  date: string;
}

export const nyFedBody = (percentRate: unknown, effectiveDate: string) =>
  JSON.stringify({ refRates: [{ effectiveDate, type: 'SOFR', percentRate, percentPercentile1: 'NA' }] });

export const ecbBody = (value: number | string, date: string) =>
  `KEY,FREQ,TIME_PERIOD,OBS_VALUE\r\nEST.B.EU000A2X2A25.WT,B,${date},${value}\r\n`;

export const cboeBody = (price: unknown, date: string, symbol?: string) =>
  JSON.stringify({
    timestamp: '2099-01-01 03:00:00',
    data: { symbol, current_price: price, last_trade_time: `${date}T15:59:59` },
  });

export const yahooBody = (price: number, time: string, currency = 'USD', symbol?: string) =>
  JSON.stringify({
    chart: {
      result: [
        {
          meta: {
            symbol,
            currency,
            regularMarketPrice: price,
            regularMarketTime: Date.parse(time) / 1000,
            exchangeTimezoneName: 'America/New_York',
          },
        },
      ],
      error: null,
    },
  });

const CBOE_UNKNOWN = replyWith(403, '<?xml version="1.0"?><Error><Code>AccessDenied</Code></Error>');
const YAHOO_UNKNOWN = replyWith(404, '{"chart":{"result":null,"error":{"code":"Not Found"}}}');

/** Answers only at the provider's own path, whose first group is the symbol as the provider spells it. */
const at =
  (pattern: RegExp, answer: (spelling: string) => Play): Play =>
  (response, path) => {
    const match = pattern.exec(decodeURIComponent(path));
    (match ? answer(match[1] ?? '') : replyWith(404, 'No such path'))(response, path);
  };

export const providerPlays = (figures: Figures) => ({
  nyFed: at(/^\/api\/rates\/secured\/sofr\/last\/1\.json$/, () =>
    replyWith(200, nyFedBody(figures.sofr, figures.date)),
  ),
  ecb: at(/^\/service\/data\/EST\/B\.EU000A2X2A25\.WT\?.*format=csvdata/, () =>
    replyWith(200, ecbBody(figures.estr, figures.date)),
  ),
  cboe: at(/^\/api\/global\/delayed_quotes\/quotes\/(.+)\.json$/, (spelling) => {
    const price = figures.quotes[spelling.replace('_', '')];
    return price ? replyWith(200, cboeBody(price, figures.date, spelling.replace('_', '^'))) : CBOE_UNKNOWN;
  }),
  yahoo: at(/^\/v8\/finance\/chart\/(.+)\?/, (spelling) => {
    const price = figures.quotes[spelling.replace('^', '').replace('GSPC', 'SPX').replace('-', '.')];
    return price
      ? replyWith(200, yahooBody(price, `${figures.date}T20:00:00Z`, 'USD', spelling))
      : YAHOO_UNKNOWN;
  }),
});
