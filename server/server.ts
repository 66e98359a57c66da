import { createServer } from 'node:http';

import { getRequestListener } from '@hono/node-server';

import { createFeeds } from './feeds';
import { listen, type Listening } from './listen';
import { createRoutes } from './routes';
import type { Settings } from './settings';
import type { Surroundings } from './upstream/provider';

export function startServer(settings: Settings, surroundings: Surroundings): Promise<Listening> {
  const routes = createRoutes(createFeeds(settings, surroundings), settings.WEB_ROOT, surroundings.now);
  return listen(createServer(getRequestListener(routes.fetch)), settings.PORT, settings.HOST);
}
