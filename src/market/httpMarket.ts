import axios, { isAxiosError } from 'axios';

import { type Failure, FAILURE_STATUS, type FailureReply } from '@contract/failures';
import { quoteReply, rateReply } from '@contract/replies';

import { type MarketData, SourceDownError, UnknownSymbolError } from './marketData';

const TIMEOUT_MS = 8000;

// The status alone is not enough: a static host or a captive portal answers 404 to everything.
const says = (error: unknown, failure: Failure) =>
  isAxiosError<FailureReply | null>(error) &&
  error.response?.status === FAILURE_STATUS[failure] &&
  error.response.data?.error === failure;

/** `onRequest` is told the whole address of each request before it leaves. */
export function createHttpMarket(baseUrl: string, onRequest: (url: string) => void): MarketData {
  async function get(path: string): Promise<unknown> {
    const url = baseUrl.replace(/\/+$/, '') + path;
    onRequest(url);
    try {
      // React Native attaches cookies unless told not to.
      const reply = await axios.get(url, {
        timeout: TIMEOUT_MS,
        withCredentials: false,
        withXSRFToken: false,
      });
      return reply.data;
    } catch (error) {
      if (says(error, 'unknown_symbol')) throw new UnknownSymbolError();
      throw says(error, 'source_failed') || says(error, 'source_unavailable') ? new SourceDownError() : error;
    }
  }

  return {
    async quote(symbol) {
      const quote = quoteReply.parse(await get(`/quote?symbol=${encodeURIComponent(symbol)}`));
      if (quote.symbol !== symbol) throw new Error('The reply is for another symbol.');
      return quote;
    },
    async rate(name) {
      const rate = rateReply.parse(await get(`/rate?name=${name}`));
      if (rate.name !== name) throw new Error('The reply is for another rate.');
      return rate;
    },
  };
}
