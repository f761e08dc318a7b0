import { expect, test } from 'vitest';
import { reading, seedAgency, seedCreators } from '../backend/tests/support/seed';
import { browserApp, expectPage, settled } from './support/app';

const app = browserApp();

test('a write whose answer is lost is sent again and done once', async () => {
  const owner = await seedAgency(app.server);
  const page = await app.open('/recruit/new', { as: owner });
  const keys = [];
  await page.route('**/api/recruits', async (route) => {
    if (route.request().method() !== 'POST') return route.continue();
    keys.push(route.request().headers()['idempotency-key']);
    const response = await route.fetch();
    return keys.length === 1 ? route.abort() : route.fulfill({ response });
  });
  await page.getByRole('textbox', { name: 'Name', exact: true }).fill('Rae');
  await page.getByRole('textbox', { name: 'Handle' }).fill('rae.live');
  await page.getByRole('textbox', { name: 'Followers' }).fill('1200');
  await page.getByRole('textbox', { name: 'LIVE days' }).fill('12');
  await page.getByRole('button', { name: 'Save' }).click();
  await expectPage(page).not.toHaveURL('/recruit/new');
  expect(keys).toEqual([keys[0], keys[0]]);
  expect((await owner.call('listRecruits')).recruits).toHaveLength(1);
});

test('without the server the stored roster stays readable, and the app recovers by itself', async () => {
  const owner = await seedAgency(app.server);
  await seedCreators(app.server, owner, [
    { handle: 'luna', displayName: 'Luna 🌙', readings: [reading('2027-04-10', 10_000)] },
  ]);
  const page = await app.open('/creators', { as: owner });
  await expectPage.poll(() => page.evaluate(() => localStorage['persist:replies:0'])).toContain('luna');

  await page.route('**/api/**', (route) => route.abort());
  await page.reload();
  await expectPage(page.getByText('You are offline. Showing saved data.')).toBeVisible();
  await expectPage(page.getByText('Luna 🌙')).toBeVisible();

  await seedCreators(app.server, owner, [{ handle: 'sol', displayName: 'Sol Rising' }]);
  await page.unroute('**/api/**');
  await expectPage(page.getByText('Sol Rising')).toBeVisible();
  await expectPage(page.getByText('You are offline')).toBeHidden();
});

test('signing in without the server says so, and promises no saved data', async () => {
  const page = await app.device();
  await page.route('**/api/**', (route) => route.abort());
  await page.goto('/welcome');
  await page.getByRole('textbox', { name: 'E-mail' }).fill('nia@example.com');
  await page.getByRole('textbox', { name: 'Password' }).fill('a long password');
  await page.getByRole('button', { name: 'Sign in' }).click();
  await expectPage(page.getByText('The server cannot be reached.')).toBeVisible();
  await expectPage(page.getByText('Showing saved data')).toBeHidden();
});

test('an unchanged roster is not sent again, and a damaged cache is ignored', async () => {
  const owner = await seedAgency(app.server);
  await seedCreators(app.server, owner, [{ handle: 'luna', displayName: 'Luna Sings' }]);
  const page = await app.open('/creators', { as: owner });
  await expectPage.poll(() => page.evaluate(() => localStorage['persist:replies:0'])).toContain('luna');
  const answer = page.waitForResponse('**/api/creators?*');
  await page.reload();
  const response = await answer;
  expect(response.status() === 304 ? '' : await response.text()).not.toContain('luna');
  await expectPage(page.getByText('Luna Sings')).toBeVisible();

  await page.addInitScript(() =>
    Object.assign(localStorage, { 'persist:replies:0': '[{"name":', 'persist:session': '{' }),
  );
  await page.reload();
  await expectPage(page.getByText('Luna Sings')).toBeVisible();
});

test('a start reads nothing twice, first or later, and an idle app asks for nothing', async () => {
  const owner = await seedAgency(app.server);
  await seedCreators(app.server, owner, [
    { handle: 'luna', agent: owner, target: 90_000, readings: [reading('2027-04-10', 10_000)] },
  ]);
  const page = await app.device({ as: owner });
  await page.clock.install();
  const requests = [];
  page.on('request', (request) => request.url().includes('/api/') && requests.push(request.url()));
  for (const start of ['first', 'later']) {
    const copied = page.waitForResponse('**/api/offline/pages*');
    await page.goto('/today');
    await copied;
    const reads = requests.splice(0);
    expect(reads, `${start} start`).toEqual([...new Set(reads)]);
  }
  // The socket would take a longer silence for a lost connection.
  await page.clock.runFor(40_000);
  await page.getByRole('tab', { name: 'Creators' }).click();
  await expectPage(page.getByRole('heading', { name: 'Creators' })).toBeVisible();
  expect(requests).toEqual([]);
});

test('figures more than two days old raise a banner', async () => {
  const owner = await seedAgency(app.server);
  await seedCreators(app.server, owner, [{ handle: 'luna', readings: [reading('2027-04-08', 10_000)] }]);
  const page = await app.open('/creators', { as: owner });
  await settled(page);
  await expectPage(page.getByText('The newest figures')).toBeHidden();
  app.server.clock.advance({ days: 1 });
  await page.reload();
  await expectPage(page.getByText('The newest figures are from Apr 8.')).toBeVisible();
});

test('the first load is under 750 kB, and the second comes from the cache', async () => {
  const page = await app.device();
  const transferred = async () => {
    await page.goto('/welcome');
    await settled(page);
    await page.waitForFunction(() =>
      performance.getEntriesByType('resource').some(({ name }) => name.endsWith('.ttf')),
    );
    return page.evaluate(() =>
      performance.getEntries().reduce((sum, entry) => sum + (entry.transferSize ?? 0), 0),
    );
  };
  const first = await transferred();
  expect(first).toBeGreaterThan(300_000);
  expect(first).toBeLessThan(750_000);
  expect(await transferred()).toBeLessThan(30_000);
});
