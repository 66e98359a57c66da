import type { RequestListener } from 'node:http';

import { type Answer, headersOf } from './answer';
import type { Feeds } from './feeds';

const QUOTE = '/quote?symbol=';
const RATE = '/rate?name=';

// Cache keys are validated spellings, so any other text simply misses and goes to the routes.
function freshAnswerTo(url: string, { quotes, rates }: Feeds): Answer | undefined {
  if (url.startsWith(QUOTE)) return quotes.fresh(url.slice(QUOTE.length));
  if (!url.startsWith(RATE)) return undefined;
  const name = url.slice(RATE.length);
  return rates.SOFR.fresh(name) ?? rates.ESTR.fresh(name);
}

/** Sends cache hits straight from Node, which spares them the framework's request and response objects. */
export const withFreshAnswers =
  (feeds: Feeds, routes: RequestListener, now: () => number): RequestListener =>
  (request, response) => {
    const answer = request.method === 'GET' && freshAnswerTo(request.url ?? '', feeds);
    if (answer) response.writeHead(answer.status, headersOf(answer, now())).end(answer.json);
    else routes(request, response);
  };
