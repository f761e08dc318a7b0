import { expect, test } from 'vitest';
import {
  dailyReadings,
  reading,
  seedAgency,
  seedAgent,
  seedCreators,
  setPlan,
} from '../backend/tests/support/seed';
import { wholeThread } from '../backend/tests/support/sockets';
import { browserApp, expectPage } from './support/app';

const app = browserApp({ now: '2027-04-10T05:00:00Z' });

const earning = (perDay) => ({
  target: 30_000,
  readings: dailyReadings('2027-04-01', new Array(9).fill(perDay)),
});
const itemOf = (page, name) =>
  page.getByRole('link', { name: new RegExp(`${name}.*(Needs|milestone not met)`) });
const statuses = async (person) => (await person.call('getToday')).actions.map(({ status }) => status);

/** An agent with these creators, after the 06:00 build. */
async function morningWith(creators) {
  const { server } = app;
  const owner = await seedAgency(server);
  const agent = await seedAgent(server, owner);
  const ids = await seedCreators(
    server,
    owner,
    creators.map((creator) => ({ agent, ...creator })),
  );
  server.clock.set('2027-04-10T06:00:00Z');
  await server.runJobs();
  return { owner, agent, ids };
}

async function swipe(page, item, distance) {
  await item.hover();
  const { x, y, width } = await item.boundingBox();
  await page.mouse.move(x + width / 2, y + 20);
  await page.mouse.down();
  await page.mouse.move(x + width / 2 + distance, y + 20, { steps: 12 });
  await page.mouse.up();
}

test('acceptance 5', async () => {
  const { agent, ids } = await morningWith([
    { handle: 'steady', ...earning(1_000) },
    { handle: 'nearly', ...earning(950) },
    { handle: 'slipping', ...earning(800) },
  ]);
  const page = await app.open('/today', { as: agent });
  const items = itemOf(page, '');
  await expectPage(items).toHaveText([
    /slipping.*At risk.*Needs 1,086 a day, averaging 800/,
    /nearly.*Behind/,
  ]);
  await expectPage(page.getByText('250 below pace')).toBeVisible();
  await items.first().click();
  await expectPage(page).toHaveURL(new RegExp(`/creator/${ids[2]}`));
});

test('acceptance 6', async () => {
  const readings = dailyReadings('2027-03-27', new Array(14).fill(0).fill(100, -5));
  const { agent } = await morningWith([{ handle: 'newcomer', joinedOn: '2027-03-27', readings }]);
  const page = await app.open('/today', { as: agent, size: 'laptop' });
  const item = itemOf(page, 'newcomer');
  await expectPage(item).toContainText('14-day milestone not met. LIVE days: 5 of 7.');
  await page.getByRole('button', { name: 'Message: newcomer' }).click();
  await expect
    .poll(() => page.evaluate(() => navigator.clipboard.readText()), { timeout: 30_000 })
    .toContain('5 of 7 LIVE days');
  await item.click();
  await expectPage(page.getByRole('heading', { name: 'Tier history' })).toBeVisible();
  await expectPage(page.getByText('Not met', { exact: true }).filter({ visible: true })).toHaveCount(1);
});

test("a day that has barely begun keeps the finished days' projection behind a tap", async () => {
  const { target, readings } = earning(1_000);
  const { agent } = await morningWith([
    { handle: 'steady', target, readings: [...readings, reading('2027-04-10', 9_000)] },
  ]);
  const page = await app.open('/today', { as: agent });
  await page.getByRole('button').filter({ hasText: '27,000' }).click();
  await expectPage(page.getByRole('dialog').getByText(/: 30,000/)).toBeVisible();
});

test.each(['en', 'ar'])('a swipe marks done or snoozes, and opens nothing (%s)', async (language) => {
  const { agent } = await morningWith([
    { handle: 'first', ...earning(700) },
    { handle: 'second', ...earning(800) },
  ]);
  const page = await app.open('/today', { as: agent, language });
  await swipe(page, page.getByRole('link', { name: /first/ }), 130);
  await expect.poll(() => statuses(agent), { timeout: 30_000 }).toEqual(['done', 'open']);
  await expectPage(page.getByRole('button', { name: /first/ })).toHaveCount(1);
  await swipe(page, page.getByRole('link', { name: /second/ }), -130);
  await expect.poll(() => statuses(agent), { timeout: 30_000 }).toEqual(['done', 'snoozed']);
  await expectPage(page).toHaveURL(/\/today$/);
});

test('the buttons mark and undo, and are gone while the agency is read-only', async () => {
  const { owner, agent } = await morningWith([{ handle: 'slipping', ...earning(800) }]);
  const page = await app.open('/today', { as: agent });
  await page.getByRole('button', { name: /^Snooze to tomorrow/ }).click();
  await expectPage(page.getByText('Back tomorrow')).toBeVisible();
  await page.getByRole('button', { name: /^Undo/ }).click();
  await page.getByRole('button', { name: /^Done/ }).click();
  await expectPage(page.getByText('1 of 1 handled')).toBeVisible();
  await page.getByRole('button', { name: /^Undo/ }).click();
  await expectPage(page.getByText('0 of 1 handled')).toBeVisible();

  await setPlan(app.server, owner.agencyId, 'lapsed_readonly');
  await page.reload();
  await expectPage(itemOf(page, 'slipping')).toBeVisible();
  await expectPage(page.getByRole('button', { name: /^Done/ })).toHaveCount(0);
});

const risky = (...handles) => handles.map((handle, n) => ({ handle, ...earning(700 + n) }));
const press = (page, name) => page.getByRole('button', { name }).click();

test('a double tap is one action and one request, and a snooze can name its day', async () => {
  const { agent } = await morningWith(risky('first', 'second', 'third', 'fourth'));
  const page = await app.device({ as: agent });
  await Promise.all([page.waitForResponse(/offline\/pages/), page.goto('/today')]);
  await expectPage(page.getByTestId('action').nth(2)).toBeInViewport({ ratio: 1 });
  const requests = [];
  page.on('request', (request) => request.url().includes('/api/') && requests.push(request.method()));

  for (const name of ['Snooze to tomorrow: first', 'Done: second']) {
    await press(page, name);
    await page.mouse.down();
    await page.mouse.up();
  }
  await press(page, 'Choose another day: first');
  await press(page, /17/);
  await expectPage(page.getByText(/Back on .*17/)).toBeVisible();
  expect(await statuses(agent)).toEqual(['snoozed', 'done', 'open', 'open']);
  expect(requests).toEqual(['PATCH', 'PATCH', 'PATCH']);
  await expectPage(page).toHaveURL(/\/today$/);
});

test('Message opens the messenger with the text, one tap logs it, and the owner sees it handled', async () => {
  const { owner, agent, ids } = await morningWith(risky('luna'));
  await agent.call('setMessengerLink', { params: { id: ids[0] }, body: { link: '+44 7700 900123' } });
  const owners = await app.open('/today', { as: owner, size: 'laptop' });
  await expectPage(owners.getByTestId('action')).toContainText(/Test Agent.*No contact logged/);
  const page = await app.open('/today', { as: agent });
  await page.evaluate(() => void (window.open = (address) => void (window.opened = address)));
  await press(page, 'Message: luna');
  const opened = new URL(await page.evaluate(() => window.opened));
  expect([opened.pathname, opened.searchParams.get('text')]).toEqual([
    '/447700900123',
    expect.stringContaining('6,300'),
  ]);

  await press(page, 'Sent: log it and mark done');
  await expectPage(owners.getByTestId('action')).toContainText(
    /Done by Test Agent.*Last contact .*, by Test Agent/,
  );
  expect(await wholeThread(agent, ids[0])).toMatchObject([{ body: opened.searchParams.get('text') }]);
});

test("Done says that it is saving while the connection hangs, and past midnight it brings today's list", async () => {
  const { agent } = await morningWith(risky('first', 'second'));
  const page = await app.open('/today', { as: agent });
  let hold;
  const held = new Promise((resolve) => (hold = resolve));
  await page.route('**/api/actions/*', hold, { times: 1 });
  await press(page, 'Done: first');
  await expectPage(page.getByText('Saving…')).toBeVisible();

  app.server.clock.set('2027-04-11T00:01:00Z');
  await (await held).continue();
  await expectPage(page.getByText(/April 11|11 April|Apr 11/)).toBeVisible();
  await expectPage(page.getByText('1 of 2 handled')).toBeVisible();
});

test('a follow-up shows what was agreed and opens its note, where it can be closed', async () => {
  const { agent, ids } = await morningWith([{ handle: 'luna', ...earning(1_000) }]);
  const note = { date: '2027-04-08', topics: [], actions: 'Buy a ring light', followUp: '2027-04-10' };
  await agent.call('createNote', { body: { ...note, creatorId: ids[0] } });
  const page = await app.open('/today', { as: agent });
  await page.waitForFunction(() => Object.entries(localStorage).join('').includes('listNotes'));
  // The note itself cannot be read, so it has to come from the device's copy.
  await page.route('**/api/notes/*', (route) => route.abort());
  await page.getByRole('link', { name: /Buy a ring light/ }).click();
  await press(page, 'Close follow-up');
  await expectPage(page.getByTestId('note')).toContainText(/Follow-up of .* done/);
  await press(page, 'Back');
  await expectPage(page.getByText('Nobody to chase today')).toBeVisible();
});

test('the owner edits the milestone criteria, and an impossible one is refused beside its field', async () => {
  const owner = await seedAgency(app.server);
  const page = await app.open('/settings/milestones', { as: owner });
  const days = page.getByLabel('Minimum LIVE days').first();
  const hours = page.getByLabel('Minimum LIVE hours').first();
  await days.fill('15');
  await hours.fill('7.5');
  await page.getByRole('button', { name: 'Save' }).click();
  await expectPage(page.getByRole('alert').filter({ hasText: '14' })).toBeVisible();
  await expectPage(page.getByText('Enter a whole number from 0 to 336.')).toBeVisible();
  await days.fill('5');
  await hours.fill('10');
  await page.getByRole('button', { name: 'Save' }).click();
  await expectPage(page.getByText('Saved')).toBeVisible();
  expect((await owner.call('getMilestoneCriteria')).t14).toEqual({ liveDays: 5, liveHours: 10 });
});
