import { serveStatic } from '@hono/node-server/serve-static';
import { Hono } from 'hono';

/** Expo puts a content hash in the name of every bundle and asset. */
const HASHED_NAME = /[.-][0-9a-f]{32}(@[\d.]+x)?\.\w+$/;
/** A missing file must be a 404: the page in its place would fail later and more obscurely. */
const FILE_PATH = /^\/(_expo|assets)\/|\.\w+$/;

/** Serves the single-page web build in `root`. */
export function createWebApp(root: string): Hono {
  const page = serveStatic({ root, path: 'index.html' });

  return new Hono()
    .use(async (c, next) => {
      await next();
      if (!c.res.ok) return;
      c.header(
        'Cache-Control',
        HASHED_NAME.test(c.req.path) ? 'public, max-age=31536000, immutable' : 'no-cache',
      );
    })
    .get('*', serveStatic({ root, precompressed: true }))
    .get('*', (c, next) => (FILE_PATH.test(c.req.path) ? next() : page(c, next)));
}
