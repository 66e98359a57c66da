import { onTestFinished } from 'vitest';

import { startBackend } from './backend';

/** A backend for one test, with figures dated 14 March 2025. */
export async function scenario(options: Parameters<typeof startBackend>[0] = {}) {
  const backend = await startBackend({ date: '2025-03-14', ...options });
  onTestFinished(backend.close);

  async function get(path: string, headers: Record<string, string>) {
    const response = await fetch(backend.url + path, { headers });
    return { status: response.status, headers: response.headers, body: await response.json() };
  }

  return {
    ...backend,
    get: (path: string) => get(path, {}),
    /** As a proxy would pass the call on. */
    getFor: (address: string, path: string) => get(path, { 'X-Forwarded-For': address }),
  };
}
