import { expect, test } from 'vitest';
import {
  dailyReadings,
  reading,
  seedAgency,
  seedAgent,
  seedCreators,
  seedReadings,
  signInAgain,
} from '../backend/tests/support/seed';
import { browserApp, expectPage, settled } from './support/app';

const app = browserApp();

const april = (...days) => dailyReadings('2027-04-01', days);
const steady = (diamonds) => april(...new Array(10).fill(diamonds));
const button = (page, name) => page.getByRole('button', { name });
const row = (page, name) => page.getByRole('link', { name: new RegExp(`^${name},`) });
const shown = (page, text, exact = false) =>
  expectPage(page.getByText(text, { exact }).filter({ visible: true }).first()).toBeVisible();

async function expectListed(page, names) {
  const rows = page.getByRole('main').getByRole('link');
  await expectPage
    .poll(() => rows.evaluateAll((all) => all.map((each) => each.ariaLabel?.split(',')[0])))
    .toEqual(names);
}

/** Noon on the tenth of April. */
async function seedRoster() {
  const owner = await seedAgency(app.server);
  const ana = await seedAgent(app.server, owner, { displayName: 'Ana' });
  const [luna, isik, jose, quiet] = await seedCreators(app.server, owner, [
    { handle: 'luna', agent: ana, target: 30_000, readings: steady(1000) },
    { handle: 'isik_live', displayName: 'IŞIK', agent: ana, target: 30_000, readings: steady(500) },
    { handle: 'jn', displayName: 'José', target: 3000, readings: steady(95) },
    { handle: 'quiet', target: 20_000, readings: april(100, 9000, 100, 100, 100, 100, 0, 0, 0, 0) },
    { handle: 'free', readings: steady(10) },
  ]);
  return { owner, ana, luna, isik, jose, quiet };
}

test('acceptance 4', async () => {
  const { owner } = await seedRoster();
  const page = await app.open('/creators', { as: owner });
  await expectPage(row(page, 'luna')).toBeInViewport({ ratio: 1 });
  await expectPage(row(page, 'luna')).toContainText('33% reached');
  await row(page, 'luna').click();
  await expectPage(button(page, /^Projected: /).getByText('30,000', { exact: true })).toBeVisible();
  await expectPage(button(page, /^Required daily: /).getByText('952', { exact: true })).toBeVisible();

  await button(page, /^Required daily: /).click();
  await shown(page, '10,000 ÷ 10 × 30 = 30,000');
  await shown(page, '(30,000 − 10,000) ÷ 21 = 952');
});

test('search, views and order are in the URL, and survive going back and a reload', async () => {
  const { owner } = await seedRoster();
  const page = await app.open('/creators?view=nonsense&month=13', { as: owner, size: 'laptop' });
  await expectListed(page, ['luna', 'quiet', 'IŞIK', 'José', 'free']);
  await shown(page, '25,550', true);
  await shown(page, '30.7% reached');

  await button(page, 'Within reach · 3').click();
  await expectListed(page, ['luna', 'quiet', 'José']);
  await button(page, 'At risk · 2').click();
  await expectListed(page, ['IŞIK', 'quiet']);
  await expectPage(row(page, 'IŞIK')).toContainText('Projected shortfall: 15,000');
  await expectPage(row(page, 'quiet')).toContainText('No LIVE for 3 days');
  await button(page, /^Projected$/).click();
  await expectListed(page, ['quiet', 'IŞIK']);
  await page.getByLabel('Search name or handle').fill('ışık');
  await expectListed(page, ['IŞIK']);
  await expectPage(page).toHaveURL(/q=/);

  await row(page, 'IŞIK').click();
  await expectPage(page.getByRole('heading', { name: 'IŞIK' })).toBeVisible();
  await page.goBack();
  await expectListed(page, ['IŞIK']);
  await page.reload();
  await expectListed(page, ['IŞIK']);
  await page.getByLabel('Search name or handle').fill('');
  await expectListed(page, ['quiet', 'IŞIK']);

  await page.getByLabel('Search name or handle').fill('nobody');
  await button(page, 'Clear filters').click();
  await expectListed(page, ['luna', 'quiet', 'IŞIK', 'José', 'free']);
});

test('the owner filters by agent, and acts on a selection', async () => {
  const { owner } = await seedRoster();
  const page = await app.open('/creators', { as: owner });
  await button(page, 'Filter and sort').click();
  await button(page, 'Unassigned').click();
  await button(page, 'Show 3 creators').click();
  await expectListed(page, ['quiet', 'José', 'free']);
  await shown(page, '10,550', true);

  await button(page, /^Select$/).click();
  await button(page, 'Select all').click();
  await page.getByRole('checkbox', { name: /^free,/ }).click();
  await shown(page, '2 selected');
  await button(page, /^Assign$/).click();
  await expectPage(page.getByRole('dialog')).toContainText('Ana');

  // Those two now leave the filter, and must not go along with the next selection.
  await button(page.getByRole('dialog'), 'Ana').click();
  await button(page.getByRole('dialog'), /^Assign$/).click();
  await shown(page, 'Showing 1 of 5');
  await shown(page, '0 selected');
});

test("the overview's counts and agents open the list that they count", async () => {
  const { owner } = await seedRoster();
  const page = await app.open('/overview', { as: owner, size: 'laptop' });
  await shown(page, '30.7% reached');
  await button(page, /^Projected: 76,650/).click();
  await shown(page, 'Counting only finished days: 79,817');
  await page.keyboard.press('Escape');
  await expectPage(page.getByRole('link', { name: /^At risk/ })).toHaveAccessibleName('At risk: 2');
  await page.getByRole('link', { name: 'On pace: 2' }).click();
  await expectListed(page, ['luna', 'quiet']);
  await page.goBack();
  await page.getByRole('link', { name: /^Ana/ }).click();
  await expectListed(page, ['luna', 'IŞIK']);
});

test('detail says what limits its projection', async () => {
  const { owner, quiet } = await seedRoster();
  const [dropped, morning, stale, joiner] = await seedCreators(app.server, owner, [
    { handle: 'dropped', target: 30_000, readings: [reading('2027-04-03', 9000)] },
    { handle: 'morning', target: 30_000, readings: april(...new Array(9).fill(1000), 0) },
    { handle: 'stale', portalGroup: 'Weekly', target: 30_000, readings: [reading('2027-04-07', 6299)] },
    {
      handle: 'joiner',
      joinedOn: '2027-04-08',
      target: 900,
      readings: dailyReadings('2027-04-08', [5, 5, 5]),
    },
  ]);
  const page = await app.device({ as: owner });
  const expected = [
    [morning, 'On pace at the end of yesterday; today is not over yet.'],
    [dropped, /Not in the export since (3 Apr|Apr 3)/, 'Missed'],
    [stale, /As of (7 Apr|Apr 7)/, 'Projected 89%', 'At risk', 'A day appears here once'],
    [joiner, /Joined on (8 Apr|Apr 8)/, 'Early estimate'],
    [quiet, /brought 95% of this month's diamonds/, 'No LIVE for 3 days'],
    ['nobody', 'Creator not found'],
  ];
  for (const [id, ...texts] of expected) {
    await page.goto(`/creator/${id}`);
    for (const text of texts) await shown(page, text);
  }
});

test('tiers, days, hours, odds and milestones lead from the list to the page and the message', async () => {
  const { owner, luna } = await seedRoster();
  const [star] = await seedCreators(app.server, owner, [
    { handle: 'star', readings: [reading('2027-04-09', 1_460_000, { liveDays: 7, liveMinutes: 900 })] },
    { handle: 'fresh', joinedOn: '2027-04-08', readings: dailyReadings('2027-04-08', [5, 5]) },
  ]);
  const targets = [{ creatorId: star, diamondsTarget: 1_500_000, daysTarget: 8, hoursTarget: 20 }];
  await owner.call('setTargets', { body: { month: '2027-04', targets } });
  const page = await app.open('/creators', { as: owner });
  for (const text of ['1,460,000 of 1,500,000', '7/8 days · 15/20 h', '140,000 to tier 8']) {
    await expectPage(row(page, 'star')).toContainText(text);
  }
  await expectPage(row(page, 'José')).toBeInViewport({ ratio: 1 });

  await button(page, 'New · 1').click();
  await expectPage(row(page, 'fresh')).toContainText(/2\/7 days · 4\/10 h by (22 Apr|Apr 22)/);
  for (const view of ['Short of days or hours · 1', 'Near a tier · 1']) {
    await button(page, view).click();
    await expectListed(page, ['star']);
  }

  const update = page.waitForResponse(/since=/);
  await owner.call('setTargets', {
    body: { month: '2027-04', targets: [{ creatorId: luna, diamondsTarget: 5 }] },
  });
  expect((await (await update).json()).creators).toMatchObject([{ id: luna, target: 5 }]);
  await expectPage(button(page, 'Reached · 1')).toBeAttached();

  const calls = [];
  page.on(
    'request',
    (request) => request.url().includes('/api/creators') && calls.push(new URL(request.url()).pathname),
  );
  await row(page, 'star').click();
  await expectPage(page.getByRole('img', { name: /140,000 to tier 8: Needs 6,667 a day/ })).toBeVisible();
  for (const text of ['Odds of reaching the target', 'More than 9 in 10', '20 days to spare'])
    await shown(page, text);
  await button(page, 'Share progress').click();
  await shown(page, '140,000 more takes you to tier 8: that is 6,667 a day. You need 1 more valid LIVE day');
  expect(calls).toEqual([`/api/creators/${star}/page`]);
});

test('a laptop shows ten creators of the demo agency without scrolling', async () => {
  const as = await app.server.anonymous.call('openDemo', { body: { role: 'owner' } });
  const page = await app.device({ as, size: 'laptop' });
  await page.setViewportSize({ width: 1366, height: 800 });
  await page.goto('/creators');
  await expectPage(page.getByRole('main').getByRole('link').nth(9)).toBeInViewport({ ratio: 1 });
});

test('the charts read a day, and progress is shared in another language', async () => {
  const { owner, luna } = await seedRoster();
  const page = await app.open(`/creator/${luna}`, { as: owner, size: 'laptop' });
  const chart = page.getByRole('img', { name: /^The month so far/ });
  await expectPage(chart).toHaveAccessibleName(/Earned: 10,000/);
  await chart.hover();
  await expectPage(chart).toHaveAccessibleName(/15.*Line to target: 15,000, Projected: 15,000/);
  await expectPage(page.getByRole('img', { name: /^Last 30 days/ })).toHaveAccessibleName(
    /: Unknown; .*: 1,000$/,
  );
  await expectPage(page.getByRole('row').nth(1).getByRole('cell')).toHaveText([
    /10/,
    '1,000',
    '10,000',
    /^2/,
  ]);

  await button(page, 'Share progress').click();
  await shown(page, /33% of your 30,000 target. 952 a day/);
  await page
    .getByRole('dialog')
    .getByLabel(/Message language/)
    .click();
  await page.getByText('العربية').click();
  await shown(page, 'مرحبًا');
  await button(page, /^Copy$/).click();
  await expectPage.poll(() => page.evaluate(() => navigator.clipboard.readText())).toContain('مرحبًا luna');
});

test('a creator who was never opened still opens offline', async () => {
  const { owner } = await seedRoster();
  const page = await app.open('/creators', { as: owner });
  await expectPage(row(page, 'luna')).toBeVisible();
  await settled(page);
  await page.context().setOffline(true);
  await row(page, 'luna').click();
  await expectPage(button(page, /^Required daily: 952/)).toBeVisible();

  await button(page, 'Previous month').click();
  await expectPage(button(page, /^Required daily/)).toHaveCount(0);
  await button(page, 'Next month').click();
  await expectPage(button(page, /^Required daily: 952/)).toBeVisible();
});

test('offline, a message in a language that is not downloaded waits for the connection', async () => {
  const { owner, luna } = await seedRoster();
  const page = await app.open(`/creator/${luna}`, { as: owner });
  await button(page, 'Share progress').click();
  await shown(page, 'Hi luna!');
  await page.context().setOffline(true);
  const sheet = page.getByRole('dialog');
  await sheet.getByLabel(/Message language/).click();
  await page.getByText('Deutsch').click();
  await expectPage(sheet).toContainText('It will load when you reconnect');
  await expectPage(button(sheet, /^Copy$/)).toHaveCount(0);
  await page.context().setOffline(false);
  await shown(page, /luna.*10\.000/);
});

test('a past month awaits its figures, closes, and keeps its agents', async () => {
  const seeded = await seedRoster();
  app.server.clock.set('2027-05-02T12:00:00Z');
  const [owner, ana] = [
    await signInAgain(app.server, seeded.owner),
    await signInAgain(app.server, seeded.ana),
  ];
  await owner.call('assignCreators', { body: { creatorIds: [seeded.isik], agentId: null } });

  const page = await app.open(`/creator/${seeded.luna}`, { as: ana });
  await shown(page, 'Carried over');
  await button(page, 'Previous month').click();
  await shown(page, 'Awaiting final figures');
  expect(await button(page, /^Projected|^Required daily/).count()).toBe(0);

  await seedReadings(app.server, owner, {
    [seeded.luna]: [reading('2027-04-30', 29_999)],
    [seeded.isik]: [reading('2027-04-30', 31_000)],
  });
  await page.goto('/creators?month=2027-04');
  await expectPage(row(page, 'luna')).toContainText('99% reached');
  await expectPage(button(page, /^Missed\./)).toBeVisible();
  await shown(page, '1 creator who has since moved');
  await shown(page, '60,999', true);
  await expectListed(page, ['luna']);
});

test('a month from before the first figures awaits nothing', async () => {
  const { owner } = await seedRoster();
  const page = await app.open('/creators?month=2026-06', { as: owner });
  await shown(page, 'No figures yet');
  await expectPage(page.getByText('Awaiting final figures')).toHaveCount(0);
});

test('an empty list says what to do next', async () => {
  const owner = await seedAgency(app.server);
  const agent = await seedAgent(app.server, owner);
  await shown(await app.open('/creators', { as: agent }), 'No creators assigned yet');
  const page = await app.open('/creators', { as: owner });
  await button(page, 'Connect portal').click();
  await expectPage(page).toHaveURL(/settings\/figures/);
});
