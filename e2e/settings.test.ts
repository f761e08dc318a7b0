import { expect, test } from 'vitest';
import { PASSWORD, seedAgency, seedAgent } from '../backend/tests/support/seed';
import { browserApp, expectPage } from './support/app';

const app = browserApp();

const save = (page) => page.getByRole('button', { name: 'Save' }).click();

async function choose(page, field, option) {
  await page.getByRole('button', { name: `${field}:` }).click();
  await page.getByLabel('Search', { exact: true }).fill(option);
  await page.getByRole('radio', { name: option }).first().click();
}

test('a user changes their briefing time, name and password', async () => {
  const owner = await seedAgency(app.server);
  const page = await app.open('/settings', { as: owner, timeZone: 'Asia/Jakarta' });
  await choose(page, 'Morning briefing time', '9:30');
  await expectPage(page.getByRole('button', { name: /Morning briefing time: 0?9:30/ })).toBeVisible();

  await page.getByRole('button', { name: 'Your name' }).click();
  await page.getByRole('textbox', { name: 'Your name' }).fill('Renamed Owner');
  await save(page);
  await expectPage
    .poll(async () => (await owner.call('getAccount')).user)
    .toMatchObject({ displayName: 'Renamed Owner', briefingTime: '09:30' });
  await expectPage(page.getByRole('button', { name: 'Save' })).toBeDisabled();

  await page.goto('/settings/password');
  await page.getByLabel('Current password').fill('a wrong guess');
  await page.getByLabel('New password').fill('a brand new password');
  await save(page);
  await expectPage(page.getByText('That is not your current password.')).toBeVisible();
  await page.getByLabel('Current password').fill(PASSWORD);
  await save(page);
  await expectPage(page.getByText(/Password changed/)).toBeVisible();
  const body = { email: owner.email, password: 'a brand new password' };
  expect(await app.server.anonymous.outcome('login', { body })).toBe('200');
});

test("the owner changes the agency's name, time zone and currency", async () => {
  const owner = await seedAgency(app.server);
  const params = { id: (await seedAgent(app.server, owner)).membershipId };
  await owner.call('setBonusRule', {
    params,
    body: { rule: { type: 'per_creator_on_target', value: '40' } },
  });
  const page = await app.open('/settings/agency', { as: owner });
  await page.getByLabel('Agency name').fill('Night Owls');
  await choose(page, 'Time zone', 'Sao Paulo');
  await choose(page, 'Currency', 'BRL');
  await save(page);
  await page.getByRole('textbox', { name: /BRL/ }).fill('280');
  await save(page);
  await expectPage(page.getByText('Saved', { exact: true })).toBeVisible();
  expect(await owner.call('getAgency')).toMatchObject({
    name: 'Night Owls',
    timeZone: 'America/Sao_Paulo',
    currency: 'BRL',
  });
  expect((await owner.call('listAgents')).agents[0].bonus).toMatchObject({
    currency: 'BRL',
    rule: { value: '280' },
  });
});

test("the agency's form shows what the server has, and sends only what was edited", async () => {
  const owner = await seedAgency(app.server, { name: 'Before' });
  const page = await app.open('/settings/agency', { as: owner });
  await expectPage(page.getByLabel('Agency name')).toHaveValue('Before');
  await expectPage.poll(() => page.evaluate(() => Object.values(localStorage).join())).toContain('Before');
  await owner.call('updateAgency', { body: { name: 'After' } });
  await page.reload();
  await expectPage(page.getByLabel('Agency name')).toHaveValue('After');
  await expectPage(page.getByRole('button', { name: 'Save' })).toBeDisabled();

  await page.getByLabel('Agency name').fill('Typed here');
  const elsewhere = { timeZone: 'Asia/Tokyo', currency: 'JPY' };
  await owner.call('updateAgency', { body: elsewhere });
  const request = page.waitForRequest((sent) => sent.method() === 'PATCH' && sent.url().endsWith('/agency'));
  await save(page);
  expect((await request).postDataJSON()).toEqual({ name: 'Typed here', was: { name: 'After' } });
  await expectPage.poll(() => owner.call('getAgency')).toMatchObject({ name: 'Typed here', ...elsewhere });
});

test('an agent finds the privacy policy, and deleting their account takes their unsent text along', async () => {
  app.server.services.config.billing.privacyUrl = `${app.server.url}/privacy`;
  const owner = await seedAgency(app.server);
  const page = await app.device({ as: await seedAgent(app.server, owner) });
  const stored = () => page.evaluate(() => JSON.stringify({ ...localStorage }));
  await page.routeWebSocket(/socket/, (socket) => socket.close());
  await page.goto(`/chat/${owner.agencyId}`);
  await page.getByRole('textbox').fill('Never sent');
  await page.getByRole('button', { name: 'Send', exact: true }).click();
  await expectPage.poll(stored).toContain('Never sent');

  await page.goto('/settings');
  await expectPage(page.getByRole('button', { name: 'Privacy policy' })).toBeVisible();
  await page.getByRole('button', { name: 'Delete account' }).click();
  await page.getByRole('button', { name: 'Delete', exact: true }).click();
  await expectPage(page.getByText('Your account was deleted.')).toBeVisible();
  await expectPage.poll(stored).not.toContain('Never sent');
});

test('the reminder turns on over plain HTTP, where browsers have no randomUUID', async () => {
  const page = await app.device({ as: await seedAgency(app.server) });
  await page.addInitScript(() => delete Crypto.prototype.randomUUID);
  await page.goto('/settings');
  await page.getByRole('button', { name: 'Turn on reminder' }).click();
  await expectPage(page.getByText('The reminder is on.')).toBeVisible();
});
