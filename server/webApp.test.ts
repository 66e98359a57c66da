import { execFileSync } from 'node:child_process';
import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';

import { afterAll, beforeAll, expect, test } from 'vitest';

import { startBackend } from './testing/backend';

const HASH = '0123456789abcdef0123456789abcdef';
const BUNDLE = `/_expo/static/js/web/entry-${HASH}.js`;
const FONT = `/assets/node_modules/@scope/fonts/Text.${HASH}.ttf`;
const FILES = {
  '/index.html': '<p>app</p>',
  [BUNDLE]: 'run();'.repeat(1000),
  [FONT]: 'font',
  '/sw.js': 'keep();',
  '/manifest.webmanifest': '{}',
  '/../outside.txt': 'x',
};

let folder;
let backend;

beforeAll(async () => {
  folder = mkdtempSync(join(tmpdir(), 'web-root-'));
  const webRoot = join(folder, 'web');
  for (const [path, text] of Object.entries(FILES)) {
    mkdirSync(dirname(join(webRoot, path)), { recursive: true });
    writeFileSync(join(webRoot, path), text);
  }
  execFileSync(process.execPath, ['scripts/precompress.js', webRoot]);
  backend = await startBackend({ webRoot });
});

afterAll(async () => {
  await backend.close();
  rmSync(folder, { recursive: true });
});

test.each(['/', '/box', '/strategies/iron-condor', '/settings/data?x=1.5'])(
  '%s is the page',
  async (path) => {
    const reply = await fetch(backend.url + path);
    expect([reply.status, await reply.text()]).toEqual([200, '<p>app</p>']);
    expect(reply.headers.get('content-type')).toContain('text/html');
    expect(reply.headers.get('cache-control')).toBe('no-cache');
  },
);

test.each([
  ['/sw.js', 'text/javascript'],
  ['/manifest.webmanifest', 'application/manifest+json'],
])('%s is checked for a new version at every load', async (path, type) => {
  const { headers } = await fetch(backend.url + path);
  expect(headers.get('content-type')).toContain(type);
  expect(headers.get('cache-control')).toBe('no-cache');
});

test.each([BUNDLE, FONT])('%s may be kept for a year', async (path) => {
  const reply = await fetch(backend.url + path);
  expect(await reply.text()).toBe(FILES[path]);
  expect(reply.headers.get('cache-control')).toBe('public, max-age=31536000, immutable');
});

test.each([
  ['gzip', 'gzip'],
  ['identity', null],
])('a browser that accepts %s gets the encoding %s', async (accepted, encoding) => {
  const reply = await fetch(backend.url + BUNDLE, { headers: { 'Accept-Encoding': accepted } });
  expect([reply.headers.get('content-encoding'), await reply.text()]).toEqual([encoding, FILES[BUNDLE]]);
});

test.each([`/_expo/old-${HASH}.js`, '/assets/none', '/favicon.ico', '/..%2Foutside.txt'])(
  '%s is a 404 that is not kept',
  async (path) => {
    const reply = await fetch(backend.url + path);
    expect([reply.status, reply.headers.get('cache-control')]).toEqual([404, 'no-store']);
  },
);

test('the two calls share the port', async () => {
  expect(await (await fetch(`${backend.url}/rate?name=SOFR`)).json()).toMatchObject({ ratePct: 4.31 });
});
