import { existsSync } from 'node:fs';
import path from 'node:path';
import { expect, type Browser } from '@playwright/test';

export const WEB_DIR = path.resolve(
  process.env.WEB_DIR ?? path.join(import.meta.dirname, '../../frontend/dist'),
);

const SIZES = {
  small: { width: 360, height: 740 },
  phone: { width: 390, height: 844 },
  laptop: { width: 1366, height: 860 },
};
const PATIENCE_MS = 30_000;

export const expectPage = expect.configure({ timeout: PATIENCE_MS });

export interface Visit {
  /** A seeded client. Signed out without one. */
  as?: { token?: string; membershipId?: string };
  size?: keyof typeof SIZES;
  /** The device's language. */
  language?: string;
  timeZone?: string;
  /** Pixels per point, for screenshots. */
  scale?: number;
}

/** A page in a browser profile of its own, not yet at any address. */
export async function newDevice(browser: Browser, url: string, visit: Visit = {}) {
  if (!existsSync(path.join(WEB_DIR, 'index.html')))
    throw new Error('No web build. Run: npm run build:web -w frontend');
  const { as, size = 'phone', language = 'en', timeZone = 'UTC', scale } = visit;
  const session = JSON.stringify({
    account: 'null',
    membershipId: JSON.stringify(as?.membershipId ?? null),
    pendingLink: 'null',
  });
  const localStorage = as?.token
    ? [
        { name: 'session-token', value: as.token },
        { name: 'persist:session', value: session },
      ]
    : [];
  const context = await browser.newContext({
    baseURL: url,
    viewport: SIZES[size],
    deviceScaleFactor: scale,
    locale: language,
    timezoneId: timeZone,
    reducedMotion: 'reduce',
    permissions: ['clipboard-read', 'clipboard-write'],
    storageState: { cookies: [], origins: [{ origin: new URL(url).origin, localStorage }] },
  });
  context.setDefaultTimeout(PATIENCE_MS);
  return context.newPage();
}

/** Waits until the screen has its title, its icons and nothing still loading. */
export async function settled(page) {
  await expectPage(page.getByRole('heading', { level: 1 }).first()).toBeVisible();
  await expectPage(page.locator('[role=progressbar]:not([aria-valuenow]):visible')).toHaveCount(0);
  await page.evaluate(() => document.fonts.ready.then(() => new Promise(requestAnimationFrame)));
}

/** Keeps from the page the answer to a request that `cause` leads to. Gives a function that hands it over. */
export async function holdAnswer(page, pathname: string, cause: () => Promise<unknown>) {
  let hold;
  const held = new Promise((resolve) => (hold = resolve));
  await page.route((url) => url.pathname === pathname, hold, { times: 1 });
  await cause();
  const route = await held;
  const response = await route.fetch();
  return async () => {
    await route.fulfill({ response });
    await (await route.request().response()).finished();
    await settled(page);
  };
}

export async function screenshot(page, file: string) {
  await settled(page);
  await page.screenshot({ path: file });
}
