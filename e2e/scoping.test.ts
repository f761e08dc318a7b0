import { expect, test } from 'vitest';
import { PASSWORD, reading, seedAgency, seedAgent, seedCreators } from '../backend/tests/support/seed';
import { coverOf } from '../backend/tests/team/two-agents';
import { browserApp, expectPage } from './support/app';

const app = browserApp();
const shown = (page, text) => page.getByText(text).filter({ visible: true });
const creatorsOn = async (page) =>
  [...new Set((await page.locator('body').innerText()).match(/(ana|ben)_(one|two)/g))].sort();

/** Everything that the browser keeps for the app. */
const stored = (page) => page.evaluate(() => JSON.stringify([{ ...localStorage }, { ...sessionStorage }]));
const expectStored = (page) => expect.poll(() => stored(page), { timeout: 20_000 });
const expectCreators = (page) => expect.poll(() => creatorsOn(page), { timeout: 20_000 });

async function twoEach() {
  const owner = await seedAgency(app.server);
  const ana = await seedAgent(app.server, owner, { displayName: 'Ana', email: 'ana@example.com' });
  const ben = await seedAgent(app.server, owner, { displayName: 'Ben', email: 'ben@example.com' });
  const figures = { target: 30_000, readings: [reading('2027-04-09', 1_000)] };
  const [anaOne, , benOne] = await seedCreators(app.server, owner, [
    { handle: 'ana_one', agent: ana, ...figures },
    { handle: 'ana_two', agent: ana, ...figures },
    { handle: 'ben_one', agent: ben, ...figures },
    { handle: 'ben_two', agent: ben, ...figures },
  ]);
  return { owner, ana, ben, anaOne, benOne };
}

/** Ana's Creators list, after she has been to each screen that names a creator. */
async function anaHasLookedAround(ana, creatorId) {
  const page = await app.open('/today', { as: ana });
  for (const path of ['/today', '/bonus', '/chat', `/creator/${creatorId}`, '/creators']) {
    await page.goto(app.server.url + path, { waitUntil: 'networkidle' });
  }
  await expectCreators(page).toEqual(['ana_one', 'ana_two']);
  await expectStored(page).toContain('ana_one');
  return page;
}

test("acceptance 3: an agent's list has only their own creators, and another's is not found", async () => {
  const { ana, benOne } = await twoEach();
  const page = await app.open('/creators', { as: ana });
  await expectCreators(page).toEqual(['ana_one', 'ana_two']);

  expect(await ana.outcome('getCreator', { params: { id: benOne } })).toBe('404 not_found');
  await page.goto(`${app.server.url}/creator/${benOne}`);
  await expectPage(shown(page, 'Creator not found')).toBeVisible();
  expect(await stored(page)).not.toContain('ben_');
});

test('a move, cover and a removal reach an open screen and its stored copy, with no action from the agent', async () => {
  const { owner, ana, ben, anaOne } = await twoEach();
  const page = await anaHasLookedAround(ana, anaOne);

  await owner.call('assignCreators', { body: { creatorIds: [anaOne], agentId: ben.membershipId } });

  await expectCreators(page).toEqual(['ana_two']);
  await expectStored(page).not.toContain('ana_one');
  await expectStored(page).toContain('ana_two');

  await owner.call('setCover', coverOf(ben, ana, '2027-04-10', '2027-04-10'));
  await expectCreators(page).toEqual(['ana_one', 'ana_two', 'ben_one', 'ben_two']);
  await expectPage(shown(page, 'Covering for Ben')).toHaveCount(3);
  await expectStored(page).toContain('ben_one');
  app.server.clock.set('2027-04-11T00:00:00Z');
  await expectCreators(page).toEqual(['ana_two']);
  await expectStored(page).not.toContain('ben_');

  await owner.call('removeAgent', { params: { id: ana.membershipId } });

  await expectPage(page.getByRole('button', { name: /Join with code/ })).toBeVisible();
  await expectPage(shown(page, /removed/)).toBeVisible();
  expect(await page.content()).not.toContain('ana_');
  await expectStored(page).not.toContain('ana_');
});

test('after a change of user, nothing of the previous one can be seen or is stored', async () => {
  const { ana, ben, anaOne } = await twoEach();
  const page = await anaHasLookedAround(ana, anaOne);
  await page.goto(`${app.server.url}/profile`);
  await page.getByRole('button', { name: 'Sign out' }).click();

  await page.getByRole('textbox', { name: /e-mail/i }).fill(ben.email);
  await expectStored(page).not.toMatch(/ana_|ana@/);
  await page.locator('input[type=password]').fill(PASSWORD);
  await page.getByRole('button', { name: 'Sign in', exact: true }).click();

  await expectCreators(page).toEqual(['ben_one', 'ben_two']);
  await expectStored(page).toContain('ben_one');
  expect((await page.content()) + (await stored(page))).not.toMatch(/ana_|ana@/);
});

test('the owner views as an agent, clearly marked and read-only, then sees everyone again', async () => {
  const { owner, ana } = await twoEach();
  const page = await app.open(`/agent/${ana.membershipId}`, { as: owner });
  await page.getByRole('button', { name: /View as this agent/ }).click();

  await expectPage(shown(page, /Viewing as Ana/)).toBeVisible();
  await page.getByRole('tab', { name: 'Creators' }).click();
  await expectCreators(page).toEqual(['ana_one', 'ana_two']);
  await expectPage(page.getByRole('tab', { name: 'My bonus' })).toBeVisible();

  await page.getByRole('button', { name: 'Stop viewing' }).click();
  await page.getByRole('tab', { name: 'Creators' }).click();
  await expectCreators(page).toEqual(['ana_one', 'ana_two', 'ben_one', 'ben_two']);
});

test("an agent who follows a link to the owner's screens is offered none of their tools", async () => {
  const { ana } = await twoEach();
  const page = await app.open('/team', { as: ana });
  await expectPage(shown(page, 'Your role does not allow this')).toBeVisible();
  await expectPage(page.getByRole('button', { name: /Assign creators|Activity log/ })).toHaveCount(0);
  for (const path of ['/assign', '/targets']) {
    await page.goto(path);
    await expectPage(page).toHaveURL('/creators');
  }
});
