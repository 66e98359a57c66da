import { resolve } from 'node:path';

import type { BrowserContextOptions, Page } from 'playwright-core';

import { startBackend } from '../../server/testing/backend';
import { launchChromium } from './chromium';

export const WEB_ROOT = resolve(process.env.WEB_ROOT ?? 'dist/web');

/** Drives one browser profile by the app's test ids. */
export function drive(page: Page, url: string) {
  const byId = (id: string) => page.getByTestId(id).filter({ visible: true });
  return {
    page,
    byId,
    /** Loads a route afresh, as a restart does. What is stored stays. */
    async go(route: string) {
      await page.goto(url + route);
      await page.getByRole('heading').first().waitFor();
    },
    /** Waits until the service worker holds the whole build. It needs `serviceWorkers: 'allow'` in `open`. */
    keptOffline: () => page.waitForFunction(() => navigator.serviceWorker.controller?.state === 'activated'),
    /** Opens a route in a second tab of the same profile. */
    async otherTab(route: string) {
      const other = drive(await page.context().newPage(), url);
      await other.go(route);
      return other;
    },
    async fill(fields: Record<string, string | number>) {
      for (const [name, value] of Object.entries(fields)) await byId(`input-${name}`).fill(String(value));
    },
    press: (action: string) => byId(`action-${action}`).click(),
    choose: (name: string, value: string) => byId(`choice-${name}-${value}`).click(),
    tab: (name: string) => byId(`tab-${name}`).click(),
    value: (field: string) => byId(`input-${field}`).inputValue(),
    /** An element's text, with ordinary spaces. */
    text: async (id: string) => (await byId(id).innerText()).replace(/\s/g, ' '),
  };
}

export type Screen = ReturnType<typeof drive>;
export type App = Awaited<ReturnType<typeof startApp>>;

/** The web build, served by the real backend with loopback stand-ins as its sources, and a browser. */
export async function startApp(options: Parameters<typeof startBackend>[0] = {}, browserFlags?: string[]) {
  const backend = await startBackend({ webRoot: WEB_ROOT, ...options });
  const browser = await launchChromium(browserFlags);
  return {
    backend,
    browser,
    /** A fresh install, on a phone-sized screen. With a null route, call `go` when ready. */
    async open(route: string | null, device: BrowserContextOptions = {}): Promise<Screen> {
      const context = await browser.newContext({
        viewport: { width: 390, height: 844 },
        locale: 'en-US',
        serviceWorkers: 'block',
        ...device,
      });
      context.setDefaultTimeout(20_000);
      const screen = drive(await context.newPage(), backend.url);
      if (route !== null) await screen.go(route);
      return screen;
    },
    async close() {
      await browser.close();
      await backend.close();
    },
  };
}
