import { expect, test } from 'vitest';
import { seedAgency, seedUser } from '../backend/tests/support/seed';
import { browserApp, expectPage } from './support/app';

const app = browserApp();

const EXPORT = `Data period,Creator ID,Creator's username,Diamonds
2027-04-01 ~ 2027-04-09,7100000000000000011,luna.sings,9000
`;

test('setup can be left at each step, and resumes at the first unfinished one', async () => {
  const user = await seedUser(app.server);
  const page = await app.open('/setup', { as: user, timeZone: 'America/Sao_Paulo' });
  const press = (name) => page.getByRole('button', { name }).click();
  const expectStep = (number) => expectPage(page.getByText(`Step ${number} of 4`)).toBeVisible();

  await expectStep(1);
  await page.getByLabel('Agency name').fill('Aurora Live');
  await press('Create agency');
  await expectStep(2);
  expect(await user.call('getAgency')).toMatchObject({
    name: 'Aurora Live',
    country: 'BR',
    timeZone: 'America/Sao_Paulo',
  });

  await press('Skip for now');
  await expectStep(3);
  await page.goto('/');
  await expectStep(2);
  const chooser = page.waitForEvent('filechooser');
  await press(/^Choose/);
  await (await chooser).setFiles({ name: 'export.csv', mimeType: 'text/csv', buffer: Buffer.from(EXPORT) });
  await expectPage(page.getByRole('button', { name: /^Apply/ })).toBeInViewport({ ratio: 1 });
  await press(/^Apply/);
  await expectStep(3);

  await press('Finish later');
  await press(/Continue setup/);
  await expectStep(3);
  await press('Subscribe');
  await press(/^Pay$/);
  await expectStep(4);

  await page.goto('/today');
  await press(/Continue setup/);
  await expectStep(4);
  await press('Finish setup');
  await press('Turn on reminder');
  await expectPage(page.getByText('The reminder is on.')).toBeVisible();
  await press('Open Today');
  await expectPage(page.getByText(/without a target|no target/).first()).toBeVisible();
  await expectPage(page.getByText('Continue setup')).toHaveCount(0);
  const devices = () => app.server.services.database.reader.selectFrom('devices').selectAll().execute();
  await expect.poll(devices, { timeout: 30_000 }).toMatchObject([{ userId: user.userId, platform: 'local' }]);
});

test('connecting the portal finishes step 2, and no second load is offered before the plan', async () => {
  const page = await app.open('/setup', { as: await seedAgency(app.server, { plan: 'none' }) });
  const popup = page.waitForEvent('popup');
  await page.getByRole('button', { name: 'Connect portal' }).click();
  await (await popup).getByRole('link', { name: 'Allow' }).click();
  await expectPage(page.getByText('Connected', { exact: true })).toBeVisible();
  await expectPage(page.getByRole('button', { name: 'Choose files' })).toBeHidden();
  await page.getByRole('button', { name: 'Continue', exact: true }).click();
  await expectPage(page.getByText('Step 3 of 4')).toBeVisible();
});

test('an owner can create another agency', async () => {
  const owner = await seedAgency(app.server);
  const page = await app.open('/setup?new=1', { as: owner, timeZone: 'Europe/Istanbul' });
  await page.getByLabel('Agency name').fill('Second Agency');
  await page.getByRole('button', { name: 'Create agency' }).click();
  await expectPage(page.getByText('Step 2 of 4')).toBeVisible();
  expect((await owner.call('getAccount')).memberships).toHaveLength(2);
});

test.each([
  ['Asia/Riyadh', 'ar', 'SA'],
  ['Asia/Riyadh', 'ar-KW', 'KW'],
  ['Europe/Berlin', 'en-US', 'DE'],
  ['Asia/Calcutta', 'en-US', 'IN'],
  ['UTC', 'en-GB', 'GB'],
])('a device in %s set to %s suggests the country %s', async (timeZone, language, country) => {
  const user = await seedUser(app.server);
  const page = await app.open('/setup', { as: user, timeZone, language });
  await page.getByRole('textbox').fill('Aurora Live');
  await page.getByRole('textbox').press('Enter');
  await expectPage.poll(async () => (await user.send('getAgency')).body.country).toBe(country);
});

test('choosing a country brings its only time zone, and asks for one among several', async () => {
  const page = await app.open('/setup', { as: await seedUser(app.server) });
  for (const [country, zone] of [
    ['Sweden', 'Stockholm · Sweden'],
    ['Spain', 'Choose'],
  ]) {
    await page.getByRole('button', { name: 'Country:' }).click();
    await page.getByLabel('Search', { exact: true }).fill(country);
    await page.getByRole('radio', { name: country }).click();
    await expectPage(page.getByRole('button', { name: `Time zone: ${zone}` })).toBeVisible();
  }
});
