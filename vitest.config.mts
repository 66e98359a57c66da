import { fileURLToPath } from 'node:url';

import { defineConfig } from 'vitest/config';

const folder = (path: string) => fileURLToPath(new URL(path, import.meta.url));
const resolve = { alias: { '@contract': folder('./contract'), '@': folder('./src') } };

export default defineConfig({
  test: {
    projects: [
      {
        resolve,
        test: { name: 'unit', include: ['{src,server,contract,scripts}/**/*.test.ts'], testTimeout: 60_000 },
      },
      { resolve, test: { name: 'data', include: ['checks/**/*.test.ts'] } },
      {
        resolve,
        test: {
          name: 'browser',
          include: ['e2e/**/*.test.ts'],
          testTimeout: 120_000,
          hookTimeout: 60_000,
          expect: { poll: { timeout: 10_000 } },
        },
      },
    ],
  },
});
