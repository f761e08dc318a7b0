import { expect, test } from 'vitest';
import { seedAgency, seedAgent, seedCreators, signInAgain } from '../backend/tests/support/seed';
import { wholeThread } from '../backend/tests/support/sockets';
import { browserApp, expectPage } from './support/app';

const app = browserApp();

const kept = (page) => page.evaluate(() => Object.values(localStorage).join(''));
const DAY_MS = 24 * 60 * 60_000;

async function joinSouth(person) {
  const south = await seedAgency(app.server, { name: 'South' });
  await person.call('joinAgency', { body: { code: (await south.call('getAgency')).inviteCode } });
  return south;
}

test('a removal closes the open form, and every ending says what happened and where the user is', async () => {
  const north = await seedAgency(app.server, { name: 'North' });
  const agent = await seedAgent(app.server, north);
  const south = await joinSouth(agent);
  const page = await app.open('/pipeline', { as: agent });
  await expectPage(page.getByText('North', { exact: true })).toBeVisible();
  await page.getByRole('button', { name: 'Add recruit' }).first().click();
  await page.getByRole('textbox', { name: /^Name/ }).fill('Rae');

  await north.call('removeAgent', { params: { id: agent.membershipId } });
  await expectPage(page.getByText('The owner removed you from North.')).toBeVisible();
  await expectPage(page.getByText('You are now in South.')).toBeVisible();
  await expectPage(page).toHaveURL('/today');
  await expectPage(page.getByRole('textbox')).toHaveCount(0);

  await south.call('deleteAgency', { body: { name: 'South' } });
  await expectPage(page.getByText('South was deleted.')).toBeVisible();
  await expectPage(page.getByText('You can join or create another agency.')).toBeVisible();
  await expectPage(page).toHaveURL('/role');

  await agent.call('logout');
  await page.reload();
  await expectPage(page.getByText('Your session has ended.')).toBeVisible();
  await expectPage(page).toHaveURL('/welcome');
});

test('a switch of agency takes the Undo toast along, and coming back shows what changed meanwhile', async () => {
  const north = await seedAgency(app.server, { name: 'North' });
  await joinSouth(north);
  const [creatorId] = await seedCreators(app.server, north, [{ handle: 'luna' }]);
  const page = await app.open(`/creator/${creatorId}`, { as: north, size: 'laptop' });
  const switchTo = async (name) => {
    await page.getByRole('button', { name: 'Profile' }).click();
    await page.getByRole('button', { name }).click();
    await expectPage(page.getByRole('banner')).toContainText(name);
  };
  await page.getByRole('button', { name: 'Set target' }).click();
  await page.getByLabel('Target for April 2027').fill('30000');
  await page.getByRole('button', { name: 'Save' }).click();
  const undo = page.getByRole('alert').getByRole('button', { name: 'Undo' });
  await expectPage(undo).toBeVisible();
  await switchTo('South');
  expect(await undo.count()).toBe(0);

  await north.call('updateAgency', { body: { name: 'North Star' } });
  await switchTo('North');
  await expectPage(page.getByRole('banner')).toContainText('North Star');
});

test('without a connection, signing out ends the session later, and expiry drops all but the outbox', async () => {
  const owner = await seedAgency(app.server);
  await seedCreators(app.server, owner, [{ handle: 'luna' }]);
  const leaving = await signInAgain(app.server, owner);
  const first = await app.open('/profile', { as: leaving });
  await expectPage.poll(() => kept(first)).toContain('luna');
  await first.route('**/api/**', (route) => route.abort());
  await first.getByRole('button', { name: 'Sign out' }).click();
  await expectPage(first).toHaveURL('/welcome');
  await expectPage.poll(() => kept(first)).not.toContain('luna');
  await first.reload();
  await leaving.call('getAccount');
  await first.unroute('**/api/**');
  await expectPage.poll(() => kept(first)).not.toContain(leaving.token);
  await expect(leaving.call('getAccount')).rejects.toThrow('unauthorized');

  const page = await app.device({ as: owner });
  await page.routeWebSocket('**/api/socket/**', (socket) => socket.close());
  await page.goto(`/chat/${owner.agencyId}`);
  await expectPage.poll(() => kept(page)).toContain('luna');
  await page.route('**/api/**', (route) => route.abort());
  await page.getByRole('textbox', { name: 'Message' }).fill('Not sent yet');
  await page.getByRole('button', { name: 'Send', exact: true }).click();
  await page.clock.setSystemTime(Date.now() + 31 * DAY_MS);
  await page.reload();
  await expectPage(page.getByText('Your session has ended.')).toBeVisible();
  await expectPage.poll(() => kept(page)).not.toContain('luna');
  expect(await kept(page)).toContain('Not sent yet');
});

test('what version 0.1 left unsent on a device is sent after the upgrade', async () => {
  const owner = await seedAgency(app.server);
  const [creatorId] = await seedCreators(app.server, owner, [{ handle: 'luna' }]);
  const { userId, membershipId, agencyId } = owner;
  const queued = (clientId, queuedAt, writing) => [
    `outbox:${clientId}`,
    JSON.stringify({ ...writing, userId, membershipId, clientId, queuedAt, refusal: null }),
  ];
  const note = { date: '2027-04-09', topics: ['Gifts'], actions: '', followUp: null };
  const key = JSON.stringify([membershipId, 'listThreads', []]);
  const released = [
    queued('b', 1_800_000_000_000, { kind: 'message', threadId: agencyId, body: 'First' }),
    queued('a', 1_800_000_000_001, { kind: 'message', threadId: agencyId, body: 'Second' }),
    queued('c', 1_800_000_000_002, { kind: 'note', threadId: creatorId, note }),
    [
      'persist:replies:0',
      JSON.stringify([{ key, viewer: membershipId, name: 'listThreads', data: { threads: [] } }]),
    ],
  ];
  const page = await app.device({ as: owner });
  await page.addInitScript((rows) => Object.assign(localStorage, Object.fromEntries(rows)), released);
  await page.goto(`/creator/${creatorId}?tab=notes`);
  await expectPage(page.getByTestId('note')).toContainText('Gifts');
  await expectPage.poll(() => kept(page)).not.toMatch(/queuedAt|"viewer"/);
  expect((await wholeThread(owner, agencyId)).map(({ body }) => body)).toEqual(['First', 'Second']);
  expect((await owner.call('listNotes', { params: { id: creatorId } })).notes).toMatchObject([note]);
});
