// Draws the app's icons and splash picture from assets/diamond.svg.
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { launchBrowser } from '../../e2e/support/browser.ts';

const ASSETS = path.join(import.meta.dirname, '../assets');
const VIOLET = '#5B21B6';
const PICTURES = {
  'icon.png': { size: 1024, ground: VIOLET },
  // Android's masks leave only the middle two thirds.
  'icon-foreground.png': { size: 1024, margin: 0.15 },
  'splash.png': { size: 512 },
  'notification.png': { size: 96, filter: 'brightness(0) invert(1)' },
  'logo.png': { size: 168, ground: VIOLET, radius: '25%' },
  'favicon.png': { size: 64, ground: VIOLET, radius: '25%' },
  // For the web app on a home screen.
  ...Object.fromEntries(
    [180, 192, 512].map((size) => [`../public/icons/${size}.png`, { size, ground: VIOLET }]),
  ),
};

const diamond = readFileSync(path.join(ASSETS, 'diamond.svg'), 'utf8');
const browser = await launchBrowser();
for (const [name, { size, ground = 'none', margin = 0, radius = 0, filter = 'none' }] of Object.entries(
  PICTURES,
)) {
  const page = await browser.newPage({ viewport: { width: size, height: size } });
  const style = `position:fixed;inset:0;padding:${margin * size}px;background:${ground};border-radius:${radius};filter:${filter}`;
  await page.setContent(`<div style="${style}">${diamond}</div>`);
  await page.screenshot({ path: path.join(ASSETS, name), omitBackground: true });
}
await browser.close();
