import { formatISO } from 'date-fns/formatISO';
import { startOfYesterday } from 'date-fns/startOfYesterday';

import { type Figures, providerPlays } from './providers';
import { startStandIn } from './standIn';

/** Stand-ins for the four providers, and the settings that point a backend at them and at loopback. */
export async function startSources({
  sofr = 4.31,
  estr = 1.93,
  quotes = { SPY: 512.34, AAPL: 213.49, 'BRK.B': 487.65, QQQ: 440.1, SPX: 5638.94 },
  date = formatISO(startOfYesterday(), { representation: 'date' }),
}: Partial<Figures> = {}) {
  const figures = { sofr, estr, quotes, date };
  const plays = providerPlays(figures);
  const sources = {
    nyFed: await startStandIn(plays.nyFed),
    ecb: await startStandIn(plays.ecb),
    cboe: await startStandIn(plays.cboe),
    yahoo: await startStandIn(plays.yahoo),
  };

  return {
    figures,
    sources,
    environment: {
      HOST: '127.0.0.1',
      PORT: '0',
      NYFED_BASE_URL: sources.nyFed.url,
      ECB_BASE_URL: sources.ecb.url,
      CBOE_BASE_URL: sources.cboe.url,
      YAHOO_BASE_URL: sources.yahoo.url,
    },
    async close() {
      await Promise.all(Object.values(sources).map((source) => source.close()));
    },
  };
}
