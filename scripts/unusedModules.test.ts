import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { buildSync } from 'esbuild';
import { expect, test } from 'vitest';

import { UNUSED_MODULES } from './unusedModules';

/** The app, and the libraries in it that build on the trimmed ones. */
const CALLERS = [
  'app',
  'src',
  'contract',
  'node_modules/react-native-gesture-handler/src',
  'node_modules/react-native-keyboard-controller/src',
];

const HOMES = ['node_modules/expo-router/node_modules', 'node_modules'];

const libraryOf = (path: string) => path.match(/^(@[^/]+\/)?[^/]+/)![0];

const sources = CALLERS.flatMap((folder) =>
  readdirSync(folder, { recursive: true, encoding: 'utf8' })
    .filter((name) => /\.tsx?$/.test(name))
    .map((name) => readFileSync(join(folder, name), 'utf8')),
);

/** Throws when the library no longer has the module. */
function exportsOf(path: string): string[] {
  const { metafile } = buildSync({
    entryPoints: [`./${HOMES.find((home) => existsSync(join(home, libraryOf(path))))}/${path}`],
    bundle: true,
    packages: 'external',
    external: ['*.png', '*.xml'],
    format: 'esm',
    metafile: true,
    write: false,
    logLevel: 'silent',
  });
  const folder = path.split('/').at(-2)!;
  // Zod exports its translations under one name.
  if (folder === 'locales') return [folder];
  return Object.values(metafile.outputs)[0]!.exports.map((name) => (name === 'default' ? folder : name));
}

/** Every name taken from a library: by name, or as a member of its namespace or default export. */
function namesTakenFrom(library: string): string[] {
  const imports = new RegExp(`(?:import|export) (?!type )([^;'"]+) from ['"]${library}[/'"]`, 'g');
  return sources.flatMap((source) =>
    [...source.matchAll(imports)]
      .flatMap(([, clause]) => clause!.match(/\w+/g) ?? [])
      .flatMap((name) => [name, ...(source.match(new RegExp(`(?<=\\b${name}\\.)\\w+`, 'g')) ?? [])]),
  );
}

test('the scan sees both ways of taking a name', () => {
  expect(namesTakenFrom('zod')).toContain('object');
  expect(namesTakenFrom('react-native-reanimated')).toContain('useReducedMotion');
});

test.each(UNUSED_MODULES)('nothing uses %s', (path) => {
  const taken = new Set(namesTakenFrom(libraryOf(path)));
  const names = exportsOf(path);
  expect(names).not.toEqual([]);
  expect(names.filter((name) => taken.has(name))).toEqual([]);
});

test('no screen has a toolbar of the router’s, which needs Jetpack Compose', () => {
  expect(namesTakenFrom('expo-router')).not.toContain('Toolbar');
});
