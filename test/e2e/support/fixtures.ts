import { expect, test as baseTest } from '@playwright/test';

import { BrowserPhone } from './BrowserPhone';
import { startTestServer, type TestServer } from './startTestServer';

interface Fixtures {
  server: TestServer;
  /** A fresh install with an empty drive. */
  phone: BrowserPhone;
  /** A fresh install on the cloud account of `phone`. Launching either app replaces the other in `page`. */
  secondPhone: BrowserPhone;
}

export const test = baseTest.extend<Fixtures>({
  // Playwright requires a destructuring pattern here, and ESLint forbids an empty one.
  async server({ browserName: _browserName }, use) {
    const server = await startTestServer();
    await use(server);
    await server.close();
  },

  baseURL: ({ server }, use) => use(server.origin),

  async page({ page }, use) {
    const consoleProblems: string[] = [];
    page.on('pageerror', (error) => consoleProblems.push(error.stack ?? error.message));
    page.on('console', (message) => {
      if (['error', 'warning'].includes(message.type())) consoleProblems.push(message.text());
    });
    await use(page);
    expect(consoleProblems, 'Errors and warnings in the browser console').toEqual([]);
  },

  phone: ({ page, server }, use) => use(new BrowserPhone(page, server, 'first')),

  secondPhone: ({ page, server }, use) => use(new BrowserPhone(page, server, 'second')),
});

export { expect };
