// npm run screenshots: takes the README's pictures again, from the demo agency on a fixed date.
import { mkdirSync } from 'node:fs';
import { clientFor } from '../backend/tests/support/client';
import { startTestServer } from '../backend/tests/support/server';
import { launchBrowser } from './support/browser';
import { newDevice, settled, WEB_DIR } from './support/pages';

const FOLDER = 'docs/images';
const server = await startTestServer({ now: '2027-04-18T09:00:00Z', webDir: WEB_DIR });
const browser = await launchBrowser();

async function take(role, size, language, address) {
  const as = await server.anonymous.call('openDemo', { body: { role } });
  const user = clientFor(server, as);
  await user.call('updateProfile', { body: { locale: language } });
  const { creators } = await user.call('listCreators');
  const [behind] = creators.filter(({ pace }) => pace === 'behind').sort((a, b) => b.diamonds - a.diamonds);
  const page = await newDevice(browser, server.url, { as, size, language });
  await page.goto(address.replace(':id', behind.id));
  await settled(page);
  await page.waitForLoadState('networkidle');
  await settled(page);
  return page.screenshot();
}

async function save(name, pictures) {
  const page = await browser.newPage();
  const images = pictures.map((picture) => `<img src="data:image/png;base64,${picture.toString('base64')}">`);
  await page.setContent(
    `<style>p{display:flex;gap:16px;width:max-content}img{border:1px solid #ddd6fe;border-radius:14px}</style><p>${images.join('')}`,
  );
  await page.locator('p').screenshot({ path: `${FOLDER}/${name}.png`, omitBackground: true });
}

mkdirSync(FOLDER, { recursive: true });
await save('creators', [await take('owner', 'laptop', 'en', '/creators')]);
await save('targets', [await take('owner', 'laptop', 'en', '/targets')]);
await save('phones', [
  await take('agent', 'phone', 'en', '/today'),
  await take('agent', 'phone', 'en', '/creator/:id'),
  await take('owner', 'phone', 'en', '/team'),
  await take('agent', 'phone', 'ar', '/creators'),
]);
await browser.close();
await server.close();
