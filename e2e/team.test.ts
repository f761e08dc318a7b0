import { expect, test } from 'vitest';
import { seedAgent, seedCreators, setPlan } from '../backend/tests/support/seed';
import { handlesOf, seedTwoAgents } from '../backend/tests/team/two-agents';
import { browserApp, expectPage } from './support/app';

const app = browserApp();
const button = (page, name) => page.getByRole('button', { name, exact: true });
const sheet = (page) => page.getByRole('dialog').last();

test('the owner reassigns from Creator detail, sees before and after, and undoes it', async () => {
  const { owner, ana, ben, a2 } = await seedTwoAgents(app.server);
  const page = await app.open(`/creator/${a2}`, { as: owner, size: 'laptop' });
  await button(page, 'Reassign').click();
  await button(sheet(page), 'Ben').click();

  const [gains, loses] = [0, 1].map((index) => page.getByTestId('workload').nth(index));
  await expectPage(gains.getByLabel('Creators: from 1 to 2')).toBeVisible();
  await expectPage(loses.getByLabel('Total target: from 101,000 to 1,000')).toBeVisible();
  await button(sheet(page), 'Assign').click();
  await expectPage(page.getByText(/Moved from Ana to Ben/)).toBeVisible();
  expect(await handlesOf(ben)).toEqual(['a2', 'b1']);

  await button(page, 'Undo').click();
  await expect.poll(() => handlesOf(ana)).toEqual(['a1', 'a2']);
});

test('the owner spreads a queue of hundreds evenly', async () => {
  const { owner, ana, ben } = await seedTwoAgents(app.server);
  await seedCreators(
    app.server,
    owner,
    Array.from({ length: 1199 }, (_, index) => ({ handle: `new${index}` })),
  );
  const page = await app.open('/assign', { as: owner });
  await page.getByRole('checkbox', { name: 'Select all' }).click();
  await button(page, 'Assign selected (1,200)').click();
  await expectPage(sheet(page)).toContainText('Creators: 1,200');
  await sheet(page).getByText('Spread evenly').click();
  await button(sheet(page), 'Assign').click();

  await expectPage(page.getByText('Every creator has an agent')).toBeVisible();
  expect([(await handlesOf(ana)).length, (await handlesOf(ben)).length]).toEqual([602, 601]);
});

test('an agent on Team opens their creators, which the owner moves in bulk', async () => {
  const { owner, ben } = await seedTwoAgents(app.server);
  const page = await app.open('/team', { as: owner, size: 'laptop' });
  await page.getByTestId('agent-row').filter({ hasText: 'Ana' }).click();
  await expectPage(page.getByText('10.8% reached')).toBeVisible();
  await expectPage(page.getByRole('link', { name: /^a1, 90% reached/ })).toBeVisible();
  await button(page, 'Show creators (2)').click();
  await button(page, 'Select').click();
  await page.getByText('Select all').click();
  await button(page, 'Assign').click();
  await button(sheet(page), 'Ben').click();
  await button(sheet(page), 'Assign').click();

  await expectPage(page.getByText('Creators moved: 2')).toBeVisible();
  expect(await handlesOf(ben)).toEqual(['a1', 'a2', 'b1']);
});

test("two agents of one name are told apart in the list's filter", async () => {
  const { owner } = await seedTwoAgents(app.server);
  const agent = await seedAgent(app.server, owner, { displayName: 'Ana', email: 'other@example.com' });
  await seedCreators(app.server, owner, [{ handle: 'theirs', agent }]);
  const page = await app.open('/creators', { as: owner });
  await button(page, 'Filter and sort').click();
  await button(sheet(page), 'other@example.com').click();
  await expectPage(button(page, 'Show creators (1)')).toBeVisible();
});

test('the owner confirms a suggested manager match', async () => {
  const { owner, ana } = await seedTwoAgents(app.server);
  await seedCreators(app.server, owner, [{ handle: 'managed', manager: 'ana@example.com' }]);
  const page = await app.open('/assign?tab=managers', { as: owner });
  await expectPage(page.getByText('Suggested')).toBeVisible();
  await button(page, 'Review matches (1)').click();
  await expectPage(page.getByLabel('Creators: from 2 to 3')).toBeVisible();
  await button(page, 'Confirm').click();

  await expectPage(page.getByText('Confirmed')).toBeVisible();
  expect(await handlesOf(ana)).toEqual(['a1', 'a2', 'managed']);
});

test('removing an agent replaces the code, offers the hand-over, and can be lifted', async () => {
  const { owner, ben } = await seedTwoAgents(app.server);
  const page = await app.open('/team', { as: owner });
  const row = page.getByTestId('agent-row').filter({ hasText: 'Ana' });
  await expectPage(row).toHaveText(/10\.8%.*Creators: 2/);
  await row.click();
  await button(page, 'Remove agent').click();
  await button(page, 'Remove').click();

  await expectPage(page.getByText('Hand over their creators')).toBeVisible();
  await button(sheet(page), 'Ben').click();
  await button(sheet(page), 'Assign').click();
  await expect.poll(() => handlesOf(ben)).toEqual(['a1', 'a2', 'b1']);
  expect((await owner.call('getAgency')).inviteCode).not.toBe(owner.inviteCode);

  await button(page, 'Allow back').click();
  await expectPage(page.getByText('May rejoin').last()).toBeVisible();
  await page.goto(`${app.server.url}/activity`);
  for (const line of [/Ana was allowed back/, /Assigned to Ben/, /Invite code replaced/, /Ana was removed/]) {
    await expectPage(page.getByText(line)).toBeVisible();
  }
});

test('when a smaller plan starts, the owner chooses who goes', async () => {
  const { owner, ana, ben } = await seedTwoAgents(app.server);
  await setPlan(app.server, owner.agencyId, 'grace', { seatsPending: 1 });
  const page = await app.open('/team', { as: owner });
  await expectPage(button(page, 'Remove selected (0)')).toBeDisabled();
  await page.getByRole('checkbox', { name: 'Ben' }).click();
  await button(page, 'Remove selected (1)').click();
  await button(page, 'Remove').click();

  await expectPage(button(page, 'Hand over')).toBeVisible();
  expect([await ana.outcome('listCreators'), await ben.outcome('listCreators')]).toEqual([
    '200',
    '403 no_membership',
  ]);
});

test('an agent leaves, and stays signed in', async () => {
  const { owner, ana } = await seedTwoAgents(app.server);
  const page = await app.open('/settings', { as: ana });
  await button(page, 'Leave agency').click();
  await button(sheet(page), 'Leave agency').click();

  await expectPage(page.getByRole('button', { name: /Join with code/ })).toBeVisible();
  expect((await owner.call('listAgents')).unassigned.creatorCount).toBe(3);
});
