import * as z from 'zod/mini';

import type { MarketCache } from '@/market/lookups';
import { quoteReply, rateReply } from '@contract/replies';

import { KEYS } from './keys';
import type { KeyValueStore } from './keyValueStore';

const { quote: QUOTE, rate: RATE } = KEYS;

/** A damaged entry reads as missing, and the next successful lookup replaces it. */
export function createMarketCache(store: KeyValueStore): MarketCache {
  async function read<Shape extends z.core.$ZodShape>(key: string, reply: z.ZodMiniObject<Shape>) {
    const text = await store.getItem(key);
    if (text === null) return null;
    try {
      return z.extend(reply, { fetchedAt: z.iso.datetime({ offset: true }) }).parse(JSON.parse(text));
    } catch {
      return null;
    }
  }

  return {
    async readQuote(symbol) {
      const quote = await read(QUOTE + symbol, quoteReply);
      return quote?.symbol === symbol ? quote : null;
    },
    async readRate(name) {
      const rate = await read(RATE + name, rateReply);
      return rate?.name === name ? rate : null;
    },
    writeQuote: (quote) => store.setItem(QUOTE + quote.symbol, JSON.stringify(quote)),
    writeRate: (rate) => store.setItem(RATE + rate.name, JSON.stringify(rate)),
    async symbols() {
      const keys = await store.getAllKeys();
      return keys.filter((key) => key.startsWith(QUOTE)).map((key) => key.slice(QUOTE.length));
    },
  };
}
