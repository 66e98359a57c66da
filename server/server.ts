import { createServer } from 'node:http';

import { getRequestListener } from '@hono/node-server';

import { createFeeds } from './feeds';
import { withFreshAnswers } from './freshAnswers';
import { listen, type Listening } from './listen';
import { createRoutes } from './routes';
import type { Settings } from './settings';
import type { Surroundings } from './upstream/provider';

export function startServer(settings: Settings, surroundings: Surroundings): Promise<Listening> {
  const feeds = createFeeds(settings, surroundings);
  const routes = createRoutes(feeds, settings, surroundings.now);
  const listener = withFreshAnswers(feeds, getRequestListener(routes.fetch), surroundings.now);
  return listen(createServer(listener), settings.PORT, settings.HOST);
}
