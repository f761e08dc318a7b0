import { expect, test } from 'vitest';
import { seedAgency, seedAgent } from '../backend/tests/support/seed';
import { browserApp, expectPage } from './support/app';

const app = browserApp();

const resultOf = (page, criterion) =>
  page
    .getByText(criterion)
    .first()
    .locator('xpath=ancestor::*[contains(., "Pass") or contains(., "Fail")][1]');

test('acceptance 11', async () => {
  const agent = await seedAgent(app.server, await seedAgency(app.server));
  const page = await app.open('/pipeline', { as: agent });
  await page.getByRole('button', { name: 'Add recruit' }).click();
  await page.getByLabel('Name', { exact: true }).fill('Mia');
  await page.getByLabel('Handle').fill('@mia.live');
  await page.getByLabel('Followers').fill('600');
  await page.getByRole('checkbox', { name: 'Confirmed 18 or over' }).click();
  await page.getByRole('checkbox', { name: 'Not with another agency' }).click();
  await page.getByRole('button', { name: 'Save' }).click();
  await page.getByRole('button', { name: 'Check eligibility' }).click();

  await expectPage(resultOf(page, 'At least 1,000 followers')).toContainText('Fail');
  await expectPage(page.getByText('Fail', { exact: true })).toHaveCount(1);
  await expectPage(page.getByText('Pass', { exact: true })).toHaveCount(2);
});

test('a recruit is edited, moved across the board, rechecked under new criteria and deleted', async () => {
  const owner = await seedAgency(app.server);
  const body = { name: 'Mia', handle: 'mia', followers: 600, ageConfirmed: true, noOtherAgency: true };
  await (await seedAgent(app.server, owner)).call('createRecruit', { body });
  const page = await app.open('/pipeline', { as: owner, size: 'laptop' });
  const press = (name) => page.getByRole('button', { name, exact: true }).click();
  const cardIn = (stage) => page.getByRole('group', { name: stage }).getByRole('link', { name: /Mia/ });

  await cardIn('Lead').click();
  await press('Edit');
  await page.getByRole('textbox', { name: 'Followers' }).fill('700');
  await press('Save');
  await press('Offer');
  await press('Eligibility criteria');
  await page.getByLabel('Minimum followers').fill('700');
  await press('Save');
  await expectPage(page.getByText('Saved')).toBeVisible();
  await press('Back');
  await press('Check eligibility');
  await press('Back');
  await expectPage(cardIn('Offer')).toContainText('Eligible');

  await cardIn('Offer').click();
  await press('Delete');
  await page.getByRole('dialog').getByRole('button', { name: 'Delete' }).click();
  await expectPage(page.getByText('No recruits yet')).toBeVisible();
  expect((await owner.call('listRecruits')).recruits).toEqual([]);
});

test('the edit form shows what has changed since it was cached, and saves only what was edited', async () => {
  const owner = await seedAgency(app.server);
  const agent = await seedAgent(app.server, owner);
  const { id } = await agent.call('createRecruit', { body: { name: 'Mia', handle: 'mia', followers: 600 } });
  const edit = (body) => owner.call('updateRecruit', { params: { id }, body });
  const page = await app.open(`/recruit/${id}/edit`, { as: agent });
  await page.waitForFunction(() => Object.values(localStorage).join('').includes('listRecruits'));
  await edit({ followers: 700 });
  await page.reload();
  await expectPage(page.getByLabel('Followers')).toHaveValue('700');

  await page.getByLabel('Name', { exact: true }).fill('Mia Moon');
  await edit({ notes: 'Call after six' });
  await page.getByRole('button', { name: 'Save' }).click();
  await expectPage(page.getByRole('heading', { name: 'Mia Moon' })).toBeVisible();
  expect(await agent.call('getRecruit', { params: { id } })).toMatchObject({
    followers: 700,
    notes: 'Call after six',
  });
});

test("a phone keeps its stage through another's edit, warns of a handle added twice, and reads offline", async () => {
  const owner = await seedAgency(app.server);
  const agent = await seedAgent(app.server, owner);
  const add = (name, rest) =>
    agent.call('createRecruit', { body: { name, handle: name, followers: 600, ...rest } });
  const { id } = await add('Mia', {});
  await add('Noor', { stage: 'offer', notes: 'Sings on Fridays' });
  const page = await app.open('/pipeline', { as: agent });
  const press = (name) => page.getByRole('button', { name, exact: true }).click();
  await press('Offer (1)');
  app.server.clock.advance({ minutes: 1 });
  await owner.call('updateRecruit', { params: { id }, body: { stage: 'signed' } });
  await expectPage(page.getByText('Signed (1)')).toBeVisible();
  await expectPage(page.getByRole('link', { name: /Noor/ })).toBeVisible();

  await press('Add recruit');
  await page.getByLabel('Name', { exact: true }).fill('Mia again');
  await page.getByLabel('Handle').fill('https://www.tiktok.com/@mia?lang=en');
  await page.getByLabel('Followers').fill('-1');
  await expectPage(page.getByLabel('Handle')).toHaveValue('mia');
  await expectPage(page.getByText('already in the pipeline: Mia (Signed)')).toBeVisible();
  await press('Save');
  await press('Save anyway');
  await expectPage(page.getByText('Enter a whole number from 0 to 1,000,000,000.')).toBeVisible();
  await page.getByLabel('Followers').fill('1');
  await press('Save');
  await press('Save anyway');
  await expectPage(page.getByRole('heading', { name: 'Mia again' })).toBeVisible();

  await press('Back');
  await page.context().setOffline(true);
  await press('Offer (1)');
  await page.getByRole('link', { name: /Noor/ }).click();
  await expectPage(page.getByText('Sings on Fridays')).toBeVisible();
});
