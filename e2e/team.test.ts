import { expect, test } from 'vitest';
import { seedAgent, seedCreators, setPlan } from '../backend/tests/support/seed';
import { handlesOf, percent, seedTwoAgents } from '../backend/tests/team/two-agents';
import { browserApp, expectPage } from './support/app';

const app = browserApp();
const button = (page, name) => page.getByRole('button', { name, exact: true });
const sheet = (page) => page.getByRole('dialog').last();
const shown = (page, text) => page.getByText(text).filter({ visible: true });
const rowOf = (page, name) => page.getByTestId('agent-row').filter({ hasText: name });

async function twoAgentsOnOnePercent() {
  const world = await seedTwoAgents(app.server);
  await world.owner.call('setAllBonusRules', { body: { rule: percent('1') } });
  return world;
}

test('a move shows its money, can be undone, and can wait for next month', async () => {
  const { owner, ana, ben, a2 } = await twoAgentsOnOnePercent();
  const page = await app.open(`/creator/${a2}`, { as: owner, size: 'laptop' });
  await button(page, 'History').click();
  await button(page, 'Reassign').click();
  await button(sheet(page), 'Ben').click();

  const [gains, loses] = [0, 1].map((index) => page.getByTestId('workload').nth(index));
  await expectPage(gains.getByLabel('Creators: from 1 to 2')).toBeVisible();
  await expectPage(gains.getByLabel('Projected bonus: from £10.00 to £343.33')).toBeVisible();
  await expectPage(loses.getByLabel('Total target: from 101,000 to 1,000')).toBeVisible();
  await button(sheet(page), 'Assign').click();
  await expectPage(page.getByText(/Moved from Ana to Ben/)).toBeVisible();
  expect((await ben.call('getMyBonus')).amount).toBe('343.33');
  await button(page, 'Undo').click();
  await expectPage(page.getByText(/Moved from Ana to Ben/)).toBeHidden();

  await button(page, 'Reassign').click();
  await button(sheet(page), 'Ben').click();
  await sheet(page).getByText('From next month').click();
  await expectPage(loses.getByLabel('Projected bonus: from £363.33 to £363.33')).toBeVisible();
  await button(sheet(page), 'Assign').click();
  await expectPage(page.getByText(/From .*May.*: Ben/)).toBeVisible();
  expect(await handlesOf(ana)).toEqual(['a1', 'a2']);
  await button(page, 'Cancel move').click();
  await expect.poll(async () => (await owner.call('listMembers')).scheduled).toEqual([]);
});

test('after a first import the owner matches groups, also after undoing a spread, and follows the portal', async () => {
  const { owner, ana, ben, assign } = await seedTwoAgents(app.server);
  const ids = await seedCreators(
    app.server,
    owner,
    Array.from({ length: 1199 }, (_, index) => ({
      handle: `new${index}`,
      manager: `coach${index % 137}`,
      portalGroup: `Team ${(index % 137) % 22}`,
    })),
  );
  const counts = async () => [(await handlesOf(ana)).length, (await handlesOf(ben)).length];
  const page = await app.open('/assign', { as: owner });
  await expectPage(button(page, '137 managers')).toBeVisible();

  await page.getByRole('tab', { name: 'Unassigned' }).click();
  await page.getByRole('checkbox', { name: 'Select all' }).click();
  await button(page, 'Assign 1,200 creators').click();
  await sheet(page).getByText('Spread evenly').click();
  await button(sheet(page), 'Assign').click();
  await expectPage(page.getByText('Every creator has an agent')).toBeVisible();
  expect(await counts()).toEqual([602, 601]);
  await button(page, 'Undo').click();
  await expectPage(page.getByText('Every creator has an agent')).toBeHidden();

  await page.getByRole('tab', { name: 'As in the portal' }).click();
  await button(page.getByRole('group', { name: 'Agent for Team 0' }), 'Ana').click();
  await page.getByLabel('Search').fill('team 2');
  await page.getByRole('button', { name: /One agent for all/ }).click();
  await page.getByRole('radio', { name: 'Ben' }).click();
  await button(page, 'Review 4 matches').click();
  await expectPage(page.getByLabel('Creators: from 2 to 63')).toBeVisible();
  await button(page, 'Confirm').click();
  await expect.poll(counts).toEqual([63, 166]);

  await assign([ids[0], ids[22]], ben);
  await expectPage(page.getByText('2 differ from the portal')).toBeVisible();
  await button(page, 'Review').click();
  await page.getByRole('checkbox', { name: /new22/ }).click();
  await button(page, 'Move them').click();
  await button(sheet(page), 'Assign').click();
  await expectPage(page.getByRole('checkbox', { name: /new0/ })).toBeHidden();
  await page.getByRole('checkbox', { name: /new22/ }).click();
  await button(page, 'Keep as they are').click();
  await expectPage(page.getByText('No moves to review')).toBeVisible();
  expect(await counts()).toEqual([62, 167]);
});

test("on an agent's page the owner reviews them, arranges cover, names a deputy and moves their creators", async () => {
  const { owner, ana, ben } = await seedTwoAgents(app.server);
  await seedCreators(app.server, owner, [{ handle: 'quit', agent: ana, status: 'left' }]);
  const page = await app.open('/team', { as: owner, size: 'laptop' });
  await expectPage(rowOf(page, 'Ana')).toHaveText(/10\.8%.*2 creators.*0 notes/);
  await rowOf(page, 'Ana').click();
  await expectPage(page.getByRole('link', { name: /^a1/ })).toBeVisible();
  await expectPage(page.getByText('Follow-ups overdue', { exact: true })).toBeVisible();

  await page.getByRole('switch', { name: 'Deputy' }).click();
  await page.getByRole('button', { name: /Arrange cover/ }).click();
  await button(sheet(page), 'Ben').click();
  await sheet(page).getByLabel('Last day').fill('2027-04-20');
  await button(sheet(page), 'Save').click();
  await expectPage(shown(page, /Ben covers/)).toBeVisible();
  expect([await handlesOf(ben), (await ana.call('getAgency')).deputy]).toEqual([
    ['a1', 'a2', 'b1', 'quit'],
    true,
  ]);

  await button(page, 'Show 2 creators').click();
  await button(page, 'Select').click();
  await page.getByText('Select all').click();
  await button(page, 'Assign').click();
  await button(sheet(page), 'Ben').click();
  await button(sheet(page), 'Assign').click();
  await expectPage(page.getByText('2 creators moved')).toBeVisible();
  expect(await handlesOf(ana)).toEqual(['quit']);
});

test("two agents of one name are told apart in the list's filter", async () => {
  const { owner } = await seedTwoAgents(app.server);
  const agent = await seedAgent(app.server, owner, { displayName: 'Ana', email: 'other@example.com' });
  await seedCreators(app.server, owner, [{ handle: 'theirs', agent }]);
  const page = await app.open('/creators', { as: owner });
  await button(page, 'Filter and sort').click();
  await button(sheet(page), 'other@example.com').click();
  await expectPage(button(page, 'Show 1 creator')).toBeVisible();
});

test('removing an agent shows each bonus, hands over, keeps a statement and can be lifted', async () => {
  const { owner, ana, ben } = await twoAgentsOnOnePercent();
  const page = await app.open(`/agent/${ana.membershipId}`, { as: owner });
  await button(page, 'Remove agent').click();
  await expectPage(page.getByLabel('Projected bonus: from £363.33 to £0.00')).toBeVisible();
  await button(sheet(page), 'Ben').click();
  await expectPage(page.getByLabel('Projected bonus: from £10.00 to £373.33')).toBeVisible();
  await button(page, 'Remove').click();

  await expectPage(page.getByRole('dialog')).toHaveCount(0);
  for (const text of [/Statement as of/, '£109.00', '£363.33'])
    await expectPage(shown(page, text)).toBeVisible();
  expect(await handlesOf(ben)).toEqual(['a1', 'a2', 'b1']);
  expect((await owner.call('getAgency')).inviteCode).not.toBe(owner.inviteCode);

  await button(page, 'Allow back').click();
  await expectPage(page.getByText('May rejoin').last()).toBeVisible();
  await page.goto(`${app.server.url}/activity`);
  for (const line of [
    /Ana was allowed back/,
    /Assigned to Ben/,
    /Invite code replaced/,
    /Ana was removed/,
    /Bonus rule changed for Ben/,
  ]) {
    await expectPage(page.getByText(line)).toBeVisible();
  }
});

test('when a smaller plan starts, the owner removes one of two namesakes, and can undo the hand-over', async () => {
  const { owner, ana } = await seedTwoAgents(app.server);
  const namesake = await seedAgent(app.server, owner, { displayName: 'Ana' });
  await setPlan(app.server, owner.agencyId, 'grace', { seatsPending: 2 });
  const page = await app.open('/team', { as: owner, size: 'laptop' });
  await expectPage(button(page, 'Remove 0 agents')).toBeDisabled();
  await expectPage(page.getByTestId('invite-code')).toHaveCount(0);
  await page.getByRole('checkbox', { name: 'ana@example.com' }).click();
  await button(page, 'Remove 1 agent').click();
  await button(page, 'Remove').click();

  await button(page, 'Hand over').click();
  expect([await namesake.outcome('listCreators'), await ana.outcome('listCreators')]).toEqual([
    '200',
    '403 no_membership',
  ]);
  await button(sheet(page), 'Ben').click();
  await button(sheet(page), 'Assign').click();
  await expectPage(page.getByText(/need an agent/)).toBeHidden();
  await button(page, 'Undo').click();
  await expectPage(button(page, 'Hand over')).toBeVisible();
});

test('an agent leaves, and stays signed in', async () => {
  const { owner, ana } = await seedTwoAgents(app.server);
  const page = await app.open('/settings', { as: ana });
  await button(page, 'Leave agency').click();
  await button(sheet(page), 'Leave agency').click();

  await expectPage(page.getByRole('button', { name: /Join with code/ })).toBeVisible();
  expect((await owner.call('listAgents')).unassigned.creatorCount).toBe(3);
});
