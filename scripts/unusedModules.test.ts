import { readdirSync, readFileSync } from 'node:fs';
import { join, resolve } from 'node:path';

import { expect, test } from 'vitest';

import { UNUSED_MODULES } from './unusedModules';

const sources = ['app', 'src', 'contract'].flatMap((folder) =>
  readdirSync(folder, { recursive: true, encoding: 'utf8' })
    .filter((name) => /(?<!\.test)\.tsx?$/.test(name))
    .map((name) => readFileSync(join(folder, name), 'utf8')),
);

const taken = new Set(sources.flatMap((source) => source.match(/(?<=\bz\.(core\.)?)\w+/g) ?? []));

test('only zod is trimmed, and the scan sees all that is taken from it', () => {
  expect(UNUSED_MODULES.filter((path) => !path.startsWith('zod/'))).toEqual([]);
  const imports = sources.flatMap((source) => source.match(/^import .* from 'zod.*/gm) ?? []);
  expect(imports.filter((line) => !line.endsWith("* as z from 'zod/mini';"))).toEqual([]);
  expect(taken).toContain('object');
});

test.each(UNUSED_MODULES)('nothing uses %s', async (path) => {
  const exported = Object.keys(await import(resolve('node_modules', `${path}.js`)));
  expect(exported).not.toEqual([]);
  // Zod exports its translations under one name.
  const names = path.includes('/locales/') ? ['locales'] : exported;
  expect(names.filter((name) => taken.has(name))).toEqual([]);
});
