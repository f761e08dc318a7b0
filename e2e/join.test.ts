import { expect, test } from 'vitest';
import { PASSWORD, seedAgency, seedAgent, seedUser } from '../backend/tests/support/seed';
import { browserApp, expectPage } from './support/app';

const app = browserApp();
const button = (page, name) => page.getByRole('button', { name, exact: true });

async function enterCode(page, code) {
  await page.getByRole('textbox', { name: 'Invite code' }).fill(code);
  await button(page, 'Continue').click();
}

test('acceptance 1: a new user joins with a code and lands on an empty Agent Home', async () => {
  const owner = await seedAgency(app.server, { name: 'Northern Lights' });
  const page = await app.open('/', { as: await seedUser(app.server) });
  await page.getByRole('button', { name: /Join with code/ }).click();

  await enterCode(page, 'ZZZZ-ZZZ0');
  await expectPage(page.getByText('Invalid code. Check it')).toBeVisible();
  await enterCode(page, owner.inviteCode.toLowerCase().replace(/^..../, '$& '));
  await expectPage(page.getByText('Northern Lights')).toBeVisible();
  await button(page, 'Join agency').click();

  await expectPage(page).toHaveURL(/\/today$/);
  await expectPage(page.getByText('No creators assigned yet')).toBeVisible();
});

test('acceptance 2: a second user is told that a one-seat agency is full', async () => {
  const owner = await seedAgency(app.server, { seats: 1 });
  await seedAgent(app.server, owner);
  const page = await app.open('/join', { as: await seedUser(app.server) });

  await enterCode(page, owner.inviteCode);
  await button(page, 'Join agency').click();

  await expectPage(page.getByText('Agency full')).toBeVisible();
  expect((await owner.call('listAgents')).agents).toHaveLength(1);
});

test('an agency without a plan says that it is locked, and what to do', async () => {
  const owner = await seedAgency(app.server, { plan: 'none' });
  const page = await app.open(`/join?code=${owner.inviteCode}`, { as: await seedUser(app.server) });
  await button(page, 'Join agency').click();
  await expectPage(page.getByText('Ask the owner to subscribe')).toBeVisible();
});

test('the shared link survives registering, and the owner then sees who came in', async () => {
  const owner = await seedAgency(app.server, { name: 'Northern Lights' });
  const team = await app.open('/team', { as: owner, size: 'laptop' });
  await button(team, 'Share link').click();
  const link = new URL(/http\S+/.exec(await team.evaluate(() => navigator.clipboard.readText()))[0]);

  const page = await app.open(link.pathname + link.search);
  await page.getByRole('button', { name: /Create.* account/ }).click();
  await page.getByRole('textbox', { name: /name/i }).fill('Ana Lima');
  await page.getByRole('textbox', { name: /e-mail/i }).fill('ana@example.com');
  await page.locator('input[type=password]:visible').fill(PASSWORD);
  await page.getByRole('button', { name: /Create.* account/ }).click();
  await button(page, 'Join agency').click();
  await expectPage(page.getByText('No creators assigned yet')).toBeVisible();

  await expectPage(team.getByTestId('agent-row')).toHaveText(
    /Ana Lima.*ana@example.com.*Just joined.*not confirmed/,
  );
  await expectPage(team.getByText('1 of 5 seats used')).toBeVisible();
});

test('the owner replaces the code, and is told that the new link is their own', async () => {
  const owner = await seedAgency(app.server);
  const page = await app.open('/team', { as: owner });
  await button(page, 'New code').click();
  await button(page.getByRole('dialog'), 'New code').click();
  await expectPage(page.getByText('New code ready')).toBeVisible();

  const { inviteCode } = await owner.call('getAgency');
  expect(inviteCode).not.toBe(owner.inviteCode);
  await expectPage(page.getByTestId('invite-code')).toHaveText(inviteCode.replace(/^..../, '$&-'));

  await page.goto(`/join?code=${inviteCode}`);
  await expectPage(page.getByText('This is your agency')).toBeVisible();
  await expectPage(button(page, 'Join agency')).toHaveCount(0);
});
