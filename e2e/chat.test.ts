import { expect, test } from 'vitest';
import { addMessage } from '../backend/src/chat/messages';
import { PASSWORD, seedAgency, seedAgent, seedCreators, setPlan } from '../backend/tests/support/seed';
import { connectAs, wholeThread } from '../backend/tests/support/sockets';
import { browserApp, expectPage, holdAnswer } from './support/app';

const app = browserApp({ onDisk: true });

async function seed() {
  const owner = await seedAgency(app.server, { owner: { displayName: 'Olga Owner' } });
  const agent = await seedAgent(app.server, owner, { displayName: 'Amir Agent' });
  const [creatorId] = await seedCreators(app.server, owner, [{ handle: 'luna', agent }]);
  return { owner, agent, creatorId, team: `/chat/${owner.agencyId}` };
}

const input = (page) => page.getByRole('textbox', { name: 'Message' });
const bubble = (page, text) => page.getByTestId('message').filter({ hasText: text });
const bodies = async (member, id) => (await wholeThread(member, id)).map(({ body }) => body);

async function say(page, text) {
  await input(page).fill(text);
  await page.getByRole('button', { name: 'Send', exact: true }).click();
}

async function sayOffline(member, address, text) {
  const page = await app.open(address, { as: member });
  await expectPage(page.getByText('Write to everyone')).toBeVisible();
  await page.context().setOffline(true);
  await say(page, text);
  return page;
}

const numbered = (length) => Array.from({ length }, (_, index) => `Line ${index + 1}.`);

function seedMessages(sender, threadId, texts) {
  return app.server.write(sender.agencyId, async (scope) => {
    for (const body of texts)
      await addMessage(scope, sender.membershipId, { threadId, body, clientId: body });
  });
}

test('acceptance 10: a message written offline shows as pending and is delivered once online', async () => {
  const { owner, agent, team } = await seed();
  const page = await sayOffline(agent, team, 'Back in an hour');
  await expectPage(bubble(page, 'Back in an hour')).toContainText('Pending');
  expect(await bodies(owner, owner.agencyId)).toEqual([]);

  await page.context().setOffline(false);
  await expectPage(bubble(page, 'Back in an hour')).not.toContainText('Pending');
  expect(await bodies(owner, owner.agencyId)).toEqual(['Back in an hour']);
});

test('two browsers exchange messages live, with an unread count until the thread is opened', async () => {
  const { owner, agent, team } = await seed();
  const laptop = await app.open(team, { as: owner, size: 'laptop' });
  const phone = await app.open('/chat', { as: agent });
  const row = phone.getByRole('link', { name: /Team channel/ });
  await expectPage(row).toContainText('No messages yet');

  await input(laptop).fill('<b>Good morning</b>');
  await input(laptop).press('Enter');
  await expectPage(row).toContainText('<b>Good morning</b>');
  await expectPage(row).toContainText('1 unread');
  await expectPage(phone.getByRole('tab', { name: /Chat/ })).toContainText('1');

  await row.click();
  await expectPage(bubble(phone, 'Good morning')).toContainText('Olga Owner');
  await say(phone, 'Morning!');
  await expectPage(bubble(laptop, 'Morning!')).toContainText('Amir Agent');
  await input(phone).fill('Half a thought');
  await phone.getByRole('button', { name: 'Back' }).click();
  await expectPage(row).toContainText('Morning!');
  await expectPage(row).not.toContainText('unread');
  await row.click();
  await expectPage(input(phone)).toHaveValue('Half a thought');
  await phone.reload();
  await expectPage(input(phone)).toHaveValue('Half a thought');
});

test('reconnecting fetches what was missed, and earlier pages load on request', async () => {
  const { owner, agent, team } = await seed();
  await seedMessages(agent, owner.agencyId, numbered(55));
  const page = await app.open(team, { as: agent });
  await expectPage(bubble(page, 'Line 55.')).toBeInViewport();
  // As long as a finger takes, so the button has to stay put while the list is still being drawn.
  await page.getByRole('button', { name: 'Show earlier messages' }).click({ delay: 100 });
  await expectPage(bubble(page, 'Line 1.')).toHaveCount(1);

  await seedMessages(owner, owner.agencyId, ['Never announced']);
  await app.server.stop();
  await app.server.resume();
  await expectPage(bubble(page, 'Never announced')).toHaveCount(1);
  await expectPage(bubble(page, 'Line 1.')).toHaveCount(1);
});

test('a thread opens where unread begins, and only what has been shown is read, offline too', async () => {
  const { owner, agent, team } = await seed();
  await seedMessages(owner, owner.agencyId, numbered(70));
  await (await connectAs(app.server, agent)).ask('thread:read', { threadId: owner.agencyId, position: 10 });
  const unread = () =>
    expect.poll(async () => (await agent.call('listThreads')).threads[0].unread, { timeout: 30_000 });
  const page = await app.open(team, { as: agent });
  await expectPage(page.getByText('New messages')).toBeInViewport();
  await expectPage(bubble(page, 'Line 11.')).toBeInViewport();
  await unread().toBeLessThan(60);
  await unread().toBeGreaterThan(45);

  await bubble(page, 'Line 70.').scrollIntoViewIfNeeded();
  await unread().toBe(0);
  await bubble(page, 'Line 20.').scrollIntoViewIfNeeded();
  await (await connectAs(app.server, owner)).say(owner.agencyId, 'Meanwhile');
  await expectPage(page.getByRole('log')).toContainText(/New messages\s*Meanwhile/);
  await expectPage(bubble(page, 'Line 20.')).toBeInViewport();
  await unread().toBe(1);

  await page.setViewportSize({ width: 1366, height: 860 });
  const tab = page.getByRole('tab', { name: /Chat/ });
  await expectPage(tab).toHaveText('Chat1');
  await app.server.stop();
  await bubble(page, 'Meanwhile').scrollIntoViewIfNeeded();
  await expectPage(tab).toHaveText('Chat');
  await app.server.resume();
  await unread().toBe(0);
});

test('the Chat list takes pasted phone numbers, and shows a message that is pending', async () => {
  const { agent } = await seed();
  const page = await app.open('/chat', { as: agent });
  const press = (name) => page.getByRole('button', { name, exact: true }).last().click();
  await press('Phone numbers');
  await page.getByLabel('Handles and numbers').fill('luna\t07700 900123\nlnua\t07700 900124');
  await press('Save');
  await expectPage(page.getByText('1 handle is not one of your creators.')).toBeVisible();
  await expectPage(page.getByLabel('Handles and numbers')).toHaveValue('lnua\t07700 900124');
  await page.getByLabel('Handles and numbers').fill('luna\t07700 900124');
  await press('Save');

  const row = page.getByRole('link', { name: /luna/ });
  await row.click();
  await expectPage(page.getByRole('button', { name: 'Open messenger' })).toBeVisible();
  await page.context().setOffline(true);
  await say(page, 'From the train');
  await press('Back');
  await expectPage(row).toContainText(/Pending.*From the train/);
});

test("a creator's thread is a log on their detail, with a safe messenger link", async () => {
  const { agent, creatorId } = await seed();
  const page = await app.open(`/creator/${creatorId}?tab=chat`, { as: agent });
  await expectPage(page.getByText('Nothing here is sent to the creator')).toBeVisible();
  await input(page).fill('x'.repeat(2001));
  await expectPage(page.getByText(/2,000/)).toBeVisible();
  await say(page, 'Called about Friday');
  await expectPage(bubble(page, 'Called about Friday')).not.toContainText('Pending');
  expect(await bodies(agent, creatorId)).toEqual(['Called about Friday']);

  await page.getByRole('button', { name: 'Add messenger link' }).click();
  await page.getByRole('textbox', { name: 'Link' }).fill('javascript:void(0)');
  await page.getByRole('button', { name: 'Save' }).click();
  await expectPage(page.getByText('Use a whole phone number')).toBeVisible();
  await page.getByRole('textbox', { name: 'Link' }).fill('chat.example/luna');
  await page.getByRole('button', { name: 'Save' }).click();
  await page.evaluate(() => void (window.open = (address) => void (window.opened = address)));
  await page.getByRole('button', { name: 'Open messenger' }).click();
  expect(await page.evaluate(() => window.opened)).toBe('https://chat.example/luna');
});

test('a list that set out before a live message does not take it off the screen', async () => {
  const { owner, agent } = await seed();
  const page = await app.device({ as: agent });
  const admitted = page
    .waitForEvent('websocket')
    .then((socket) => socket.waitForEvent('framereceived', ({ payload }) => payload.startsWith('40')));
  await Promise.all([admitted, page.goto('/chat')]);
  const byOwner = await connectAs(app.server, owner);
  const row = page.getByRole('link', { name: /Team channel/ });
  await expectPage(row).toContainText('No messages yet');
  const handOver = await holdAnswer(page, '/api/threads', () =>
    page.evaluate(() => document.dispatchEvent(new Event('visibilitychange'))),
  );
  await byOwner.say(owner.agencyId, 'Just now');
  await expectPage(row).toContainText('1 unread');
  await handOver();
  expect(await row.innerText()).toMatch(/Just now\s+1 unread/);
});

test("a creator's thread stays unread behind another tab, and keeps its draft", async () => {
  const { owner, agent, creatorId } = await seed();
  const page = await app.open(`/creator/${creatorId}?tab=chat`, { as: agent, size: 'laptop' });
  const show = (name) => page.getByRole('main').getByText(name, { exact: true }).click();
  const chat = page.getByRole('banner').getByRole('tab', { name: /Chat/ });
  await input(page).fill('Half a thought');
  await show('Notes');
  const byOwner = await connectAs(app.server, owner);
  await byOwner.say(creatorId, 'Any news?');
  await expectPage(chat).toHaveText('Chat1');
  await byOwner.say(owner.agencyId, 'Morning');
  await expectPage(chat).toHaveText('Chat2');
  expect((await agent.call('listThreads')).threads.map(({ unread }) => unread)).toEqual([1, 1]);

  await show('Chat');
  await expectPage(chat).toHaveText('Chat1');
  await expectPage(input(page)).toHaveValue('Half a thought');
});

test('a draft that is sent from the full thread is gone from the detail underneath', async () => {
  const { agent, creatorId } = await seed();
  await seedMessages(agent, creatorId, [...'123456789']);
  const page = await app.open(`/creator/${creatorId}?tab=chat`, { as: agent });
  await input(page).fill('Only once');
  await page.getByRole('button', { name: 'Show earlier messages' }).click();
  await expectPage(page).toHaveURL(/\/chat\//);
  await expectPage(input(page)).toHaveValue('Only once');
  await page.getByRole('button', { name: 'Send', exact: true }).click();
  await page.getByRole('button', { name: 'Back' }).click();
  await expectPage(page).toHaveURL(/\/creator\//);
  await expectPage(input(page)).toHaveValue('');
});

test("an agent's draft is not shown to the owner who views as them on the same device", async () => {
  const { owner, agent, team } = await seed();
  const page = await app.open(team, { as: agent });
  const press = (role, name) => page.getByRole(role, { name }).click();
  await input(page).fill('Better left unsaid');
  await press('button', 'Back');
  await press('button', 'Profile');
  await press('button', 'Sign out');
  await page.getByRole('textbox', { name: /e-mail/i }).fill(owner.email);
  await page.locator('input[type=password]').fill(PASSWORD);
  await press('button', /^Sign in$/);
  await press('tab', 'Team');
  await page.getByTestId('agent-row').filter({ hasText: 'Amir Agent' }).click();
  await press('button', 'View as this agent');
  await press('tab', 'Chat');
  await press('link', 'Team channel');
  await expectPage(input(page)).toHaveValue('');
});

test('a message refused after a lapse shows "Not sent" with its text, and the input is disabled', async () => {
  const { owner, agent, team } = await seed();
  const page = await sayOffline(agent, team, 'Just too late');
  await setPlan(app.server, owner.agencyId, 'lapsed_readonly');
  await page.context().setOffline(false);
  await expectPage(bubble(page, 'Just too late')).toContainText('Not sent');
  await expectPage(input(page)).not.toBeEditable();

  await setPlan(app.server, owner.agencyId, 'active');
  await page.goto('/chat');
  await expectPage(page.getByText('Just too late')).toBeVisible();
  await page.getByRole('button', { name: 'Try again' }).click();
  await expect.poll(() => bodies(owner, owner.agencyId), { timeout: 30_000 }).toEqual(['Just too late']);
});

test('an agent removed while offline keeps their unsent text, and nobody else is shown it', async () => {
  const { owner, agent, team } = await seed();
  const page = await sayOffline(agent, team, 'Parting words');
  await owner.call('removeAgent', { params: { id: agent.membershipId } });
  await page.context().setOffline(false);
  await expectPage(page).toHaveURL(/role/);
  await expectPage(page.getByText('Parting words')).toBeVisible();
  await expectPage(page.getByText('Not sent', { exact: true })).toBeVisible();

  await page.evaluate((token) => {
    localStorage.removeItem('persist:session');
    localStorage.setItem('session-token', token);
  }, owner.token);
  await page.goto('/chat');
  await expectPage(page.getByRole('link', { name: /Team channel/ })).toContainText('No messages yet');
  await expectPage(page.getByText('Parting words')).toHaveCount(0);
});
