import { existsSync } from 'node:fs';
import path from 'node:path';
import { chromium } from '@playwright/test';

// The headless shell opens a page in about half the time.
const NAMES = [
  'chromium-headless-shell',
  'chromium',
  'chromium-browser',
  'google-chrome',
  'google-chrome-stable',
  'chrome',
];
const MAC_CHROME = '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome';
const FLAGS = [
  '--disable-gpu',
  '--disable-quic',
  '--no-first-run',
  '--disable-background-networking',
  '--disable-component-update',
  '--disable-sync',
  // Pages live for seconds, so further processes and compiler threads cost more than they save.
  '--in-process-gpu',
  '--enable-features=NetworkServiceInProcess2',
];

function onPath() {
  const folders = (process.env.PATH ?? '').split(path.delimiter);
  return [...NAMES.flatMap((name) => folders.map((folder) => path.join(folder, name))), MAC_CHROME].find(
    existsSync,
  );
}

/** CHROMIUM_PATH, else a Chromium on PATH, else Playwright's own. */
export function launchBrowser() {
  const executablePath = process.env.CHROMIUM_PATH ?? onPath();
  if (!executablePath && !existsSync(chromium.executablePath())) {
    throw new Error(
      "No Chromium found. Run `npx playwright install chromium`, install your system's chromium package, or set CHROMIUM_PATH to a Chrome or Chromium program.",
    );
  }
  return chromium.launch({ executablePath, args: FLAGS });
}
