import { expect, test } from 'vitest';
import {
  dailyReadings,
  reading,
  seedAgency,
  seedAgent,
  seedCreators,
  setPlan,
} from '../backend/tests/support/seed';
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
  await item.scrollIntoViewIfNeeded();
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
  await item.click();
  await expectPage(page.getByRole('heading', { name: 'Tier history' })).toBeVisible();
  await expectPage(page.getByText('Not met', { exact: true }).filter({ visible: true })).toHaveCount(1);
});

test("a day that has barely begun shows the projection at last night's close too", async () => {
  const { target, readings } = earning(1_000);
  const { agent } = await morningWith([
    { handle: 'steady', target, readings: [...readings, reading('2027-04-10', 9_000)] },
  ]);
  const page = await app.open('/today', { as: agent });
  await expectPage(page.getByText(/projected 27,000\sAt last night's close: 30,000/)).toBeVisible();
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

test('the owner edits the milestone criteria, and an impossible one is refused beside its field', async () => {
  const owner = await seedAgency(app.server);
  const page = await app.open('/settings/milestones', { as: owner });
  const days = page.getByLabel('Minimum LIVE days').first();
  await days.fill('15');
  await page.getByRole('button', { name: 'Save' }).click();
  await expectPage(page.getByRole('alert').filter({ hasText: '14' })).toBeVisible();
  await days.fill('5');
  await page.getByRole('button', { name: 'Save' }).click();
  await expectPage(page.getByText('Saved')).toBeVisible();
  expect((await owner.call('getMilestoneCriteria')).t14).toEqual({ liveDays: 5, liveHours: 10 });
});
