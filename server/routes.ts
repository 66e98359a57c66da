import type { HttpBindings } from '@hono/node-server';
import { Hono } from 'hono';
import { cors } from 'hono/cors';

import { rateName } from '@contract/replies';
import { normalizeSymbol } from '@contract/symbol';

import { type Answer, failureAnswer, headersOf } from './answer';
import { createCallerNames } from './callers';
import type { Feeds } from './feeds';
import type { Settings } from './settings';
import { createWebApp } from './webApp';

export function createRoutes(
  { quotes, rates }: Feeds,
  { WEB_ROOT, TRUSTED_PROXIES }: Settings,
  now: () => number,
) {
  const callerOf = createCallerNames(TRUSTED_PROXIES);
  const send = (answer: Answer) =>
    new Response(answer.json, { status: answer.status, headers: headersOf(answer, now()) });
  const notFound = () => send(failureAnswer('not_found'));
  const webApp = WEB_ROOT ? createWebApp(WEB_ROOT).notFound(notFound) : null;

  return (
    new Hono<{ Bindings: HttpBindings }>()
      .get('/quote', async (c) => {
        const symbol = normalizeSymbol(c.req.query('symbol') ?? '');
        return send(
          symbol ? await quotes.get(symbol, callerOf(c.env.incoming)) : failureAnswer('malformed_symbol'),
        );
      })
      .get('/rate', async (c) => {
        const name = rateName.safeParse(c.req.query('name')).data;
        return send(
          name ? await rates[name].get(name, callerOf(c.env.incoming)) : failureAnswer('malformed_name'),
        );
      })
      .options('*', cors({ allowMethods: ['GET'] }))
      // Not a wildcard route, which would put the web app's middleware in the way of the two calls.
      .notFound((c) => webApp?.fetch(c.req.raw) ?? notFound())
  );
}
