import { afterAll, afterEach, beforeAll, expect } from 'vitest';

import { startApp, type App, type Screen } from './app';

/** Starts the app for a test file. An uncaught error in any page fails the test. */
export function appForSuite(options?: Parameters<typeof startApp>[0]) {
  let app: App;
  const errors: Error[] = [];

  beforeAll(async () => {
    app = await startApp(options);
  });
  afterEach(async () => {
    await Promise.all(app.browser.contexts().map((context) => context.close()));
    expect(errors.splice(0)).toEqual([]);
  });
  afterAll(() => app.close());

  return {
    backend: () => app.backend,
    async open(...[route, device]: Parameters<App['open']>) {
      const screen = await app.open(null, device);
      screen.page.on('pageerror', (error) => errors.push(error));
      if (route !== null) await screen.go(route);
      return screen;
    },
  };
}

/** Waits until each `result-<name>` reads as given. */
export async function expectResults(screen: Screen, results: Record<string, string>) {
  for (const [name, value] of Object.entries(results)) {
    await expect.poll(() => screen.text(`result-${name}`), { message: name }).toBe(value);
  }
}

/** Waits until an element's text has the phrase in it. */
export const expectPhrase = (screen: Screen, id: string, phrase: string | RegExp) =>
  expect.poll(() => screen.text(id), { message: id }).toMatch(phrase);

export const expectAbsent = (screen: Screen, id: string) =>
  expect.poll(() => screen.byId(id).count(), { message: id }).toBe(0);

/** Waits until each `input-<name>` holds the given text. */
export async function expectValues(screen: Screen, values: Record<string, string>) {
  for (const [name, value] of Object.entries(values)) {
    await expect.poll(() => screen.value(name), { message: name }).toBe(value);
  }
}
