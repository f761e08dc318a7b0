import { expect, test } from 'vitest';
import { exportOf, rosterOf } from '../backend/tests/imports/exports';
import { connectPortal } from '../backend/tests/portal/test-portal';
import { clientFor } from '../backend/tests/support/client';
import { seedAgency, signInAgain } from '../backend/tests/support/seed';
import { browserApp, expectPage } from './support/app';

const app = browserApp();
const button = (page, name) => page.getByRole('button', { name, exact: true }).last();

async function answerConsent(page, opener, choice) {
  const popup = page.waitForEvent('popup');
  await page.getByRole('button', { name: opener, exact: true }).first().click();
  await (await popup).getByRole('link', { name: choice }).click();
}

test('connects through the consent page, limits Refresh, and removes the invented creators', async () => {
  const owner = await seedAgency(app.server);
  const page = await app.open('/settings/figures', { as: owner });
  await answerConsent(page, 'Connect portal', 'Deny');
  await expectPage(page.getByText('The portal did not grant access')).toBeVisible();

  await answerConsent(page, 'Connect portal', 'Allow');
  await expectPage(page.getByText('Connected', { exact: true })).toBeVisible();
  expect(Object.keys(await rosterOf(owner))).toHaveLength(40);
  await button(page, 'Refresh').click();
  await expectPage(page.getByText(/You can refresh again after .*Apr/)).toBeVisible();
  await expectPage(button(page, 'Refresh')).toBeDisabled();

  await expectPage(page.getByText('40 creators are invented')).toBeVisible();
  await button(page, 'Remove').click();
  await button(page.getByRole('dialog'), 'Remove').click();
  await expectPage(button(page, 'Connect portal')).toBeVisible();
  expect(await rosterOf(owner)).toEqual({});
});

test('an expired authorisation raises a banner that reconnects', async () => {
  const { server } = app;
  const owner = await seedAgency(server);
  await connectPortal(server, owner);
  server.clock.advance({ days: 91 });
  await server.runJobs();
  const page = await app.open('/settings/figures', { as: await signInAgain(server, owner) });
  await expectPage(page.getByText(/authorisation has expired. Last updated .*Apr/)).toBeVisible();
  await expectPage(page.getByText('No access', { exact: true })).toBeVisible();
  await answerConsent(page, 'Reconnect portal', 'Allow');
  await expectPage(page.getByText('Connected', { exact: true })).toBeVisible();
  await expectPage(page.getByText('authorisation has expired')).toHaveCount(0);
});

test('the upload key is shown once, its refused file reaches the banner, and it can be revoked', async () => {
  const page = await app.open('/settings/figures', { as: await seedAgency(app.server) });
  await button(page, 'Create key').click();
  const [, token] = (await page.getByText('curl ').textContent()).match(/Bearer ([\w-]+)/);
  const files = [exportOf('2027-04-09', [{ handle: 'ana', diamonds: 'lots' }], 'nightly.csv')];
  const upload = () => clientFor(app.server, { token }).outcome('importWithKey', { files });
  expect(await upload()).toBe('422 bad_rows');

  await page.reload();
  await expectPage(page.getByText(/automatic upload was refused: .?nightly.csv/)).toBeVisible();
  await expectPage(page.getByText(token)).toHaveCount(0);
  await button(page, 'Revoke key').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Revoke key' }).last().click();
  await expectPage(button(page, 'Create key')).toBeVisible();
  expect(await upload()).toBe('401 unauthorized');
});
