import { afterAll, afterEach, beforeAll, beforeEach, expect } from 'vitest';
import { startTestServer, type TestServer } from '../../backend/tests/support/server';
import { launchBrowser } from './browser';
import { refuseBareText } from './inspect';
import { newDevice, WEB_DIR, type Visit } from './pages';

export { expectPage, holdAnswer, screenshot, settled } from './pages';

/** Gives each test of the file its own backend, serving the web build. `options` are the test server's. */
export function browserApp(options: Parameters<typeof startTestServer>[0] = {}) {
  let browser;
  let uncaught = [];

  const app = {
    server: undefined as TestServer,
    /** Replaces the test's server, for one that needs other settings. */
    async restartWith(other: typeof options) {
      await app.server.close();
      app.server = await startTestServer({ ...options, ...other, webDir: WEB_DIR });
      return app.server;
    },
    /** A page that has not loaded anything yet, for listening to its first requests. */
    async device(visit?: Visit) {
      const page = await newDevice(browser, app.server.url, visit);
      page.context().on('weberror', (event) => uncaught.push(event.error().stack ?? event.error().message));
      await page.context().addInitScript(refuseBareText);
      return page;
    },
    async open(address: string, visit?: Visit) {
      const page = await app.device(visit);
      await page.goto(address);
      return page;
    },
  };

  beforeAll(async () => {
    browser = await launchBrowser();
  });
  beforeEach(async () => {
    uncaught = [];
    app.server = await startTestServer({ ...options, webDir: WEB_DIR });
  });
  afterEach(async () => {
    await Promise.all(browser.contexts().map((context) => context.close()));
    await app.server.close();
    expect(uncaught, 'uncaught errors in the page').toEqual([]);
  });
  afterAll(() => browser?.close());

  return app;
}
