import { Hono } from 'hono';
import { cors } from 'hono/cors';

import { rateName } from '@contract/replies';
import { normalizeSymbol } from '@contract/symbol';

import { type Answer, failureAnswer, toResponse } from './answer';
import type { Feeds } from './feeds';
import { createWebApp } from './webApp';

export function createRoutes({ quotes, rates }: Feeds, webRoot: string | undefined, now: () => number): Hono {
  const send = (answer: Answer) => toResponse(answer, now());
  const sendWhenReady = (answer: Answer | Promise<Answer>) =>
    answer instanceof Promise ? answer.then(send) : send(answer);
  const notFound = () => send(failureAnswer('not_found'));
  const webApp = webRoot ? createWebApp(webRoot).notFound(notFound) : null;

  return (
    new Hono()
      .get('/quote', (c) => {
        const symbol = normalizeSymbol(c.req.query('symbol') ?? '');
        return sendWhenReady(symbol ? quotes(symbol) : failureAnswer('malformed_symbol'));
      })
      .get('/rate', (c) => {
        const name = rateName.safeParse(c.req.query('name')).data;
        return sendWhenReady(name ? rates[name](name) : failureAnswer('malformed_name'));
      })
      .options('*', cors({ allowMethods: ['GET'] }))
      // Not a wildcard route, which would put the web app's middleware in the way of the two calls.
      .notFound((c) => webApp?.fetch(c.req.raw) ?? notFound())
  );
}
