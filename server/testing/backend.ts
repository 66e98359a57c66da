import { startServer } from '../server';
import { readSettings } from '../settings';
import type { Figures } from './providers';
import { startSources } from './sources';

const DAY_MS = 86_400_000;

interface Options extends Partial<Figures> {
  webRoot?: string;
  /** Further settings, as in the environment. */
  settings?: Record<string, string>;
}

/** The real backend on a free loopback port, with stand-ins as its sources. */
export async function startBackend({ webRoot, settings, ...chosen }: Options = {}) {
  const { figures, sources, environment, close } = await startSources(chosen);
  const logged: string[] = [];
  // Stands still until a test moves it, so that cache lifetimes are exact. The first figures are never in its future.
  let clock = Math.max(Date.now(), Date.parse(figures.date) + DAY_MS);
  const server = await startServer(readSettings({ ...environment, WEB_ROOT: webRoot, ...settings }), {
    now: () => clock,
    log: (line) => logged.push(line),
  });

  return {
    url: `http://127.0.0.1:${server.port}`,
    figures,
    sources,
    logged,
    passSeconds(seconds: number) {
      clock += seconds * 1000;
    },
    async close() {
      await server.close();
      await close();
    },
  };
}
