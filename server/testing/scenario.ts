import { onTestFinished } from 'vitest';

import { startBackend } from './backend';

/** A backend for one test, with figures dated 14 March 2025. */
export async function scenario(options: Parameters<typeof startBackend>[0] = {}) {
  const backend = await startBackend({ date: '2025-03-14', ...options });
  onTestFinished(backend.close);

  return {
    ...backend,
    async get(path: string) {
      const response = await fetch(backend.url + path);
      return { status: response.status, headers: response.headers, body: await response.json() };
    },
  };
}
