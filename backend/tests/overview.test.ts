import { expect, test } from 'vitest';
import { updateCreators } from '../src/access/creators';
import { freshServer } from './support/fresh-server';
import { dailyReadings, reading, seedAgency, seedAgent, seedCreators, signInAgain } from './support/seed';

const daily = (first, days, diamonds) => dailyReadings(first, new Array(days).fill(diamonds));

async function agencyInApril() {
  const server = await freshServer();
  const owner = await seedAgency(server);
  const ana = await seedAgent(server, owner, { displayName: 'Ana' });
  const ben = await seedAgent(server, owner, { displayName: 'Ben' });
  const ids = await seedCreators(server, owner, [
    { handle: 'steady', agent: ana, target: 30_000, readings: daily('2027-03-01', 41, 1000) },
    { handle: 'slow', agent: ana, target: 30_000, readings: daily('2027-03-01', 41, 100) },
    { handle: 'done', agent: ben, target: 1000, readings: daily('2027-04-01', 10, 200) },
    { handle: 'free', readings: daily('2027-04-01', 10, 5000) },
  ]);
  return { server, owner, ana, ben, ids };
}

test("the owner's overview adds up everyone, and charts those with a target", async () => {
  const { owner } = await agencyInApril();
  const overview = await owner.call('getOverview');
  expect(overview).toMatchObject({
    totals: { creators: 4, diamonds: 63_000, targetedDiamonds: 13_000, target: 61_000, projected: 189_000 },
    figuresThrough: '2027-04-10',
    finishedThrough: '2027-04-09',
    paces: { on_pace: 1, at_risk: 1, reached: 1, no_target: 1, behind: 0 },
    atRisk: 1,
  });
  expect(overview.curve).toEqual(Array.from({ length: 11 }, (_, day) => day * 1300));
  expect(overview.lastMonthCurve.at(-1)).toBe(34_100);
  expect(
    overview.agents.map((row) => [row.displayName, row.totals.diamonds, row.atRisk, row.reached]),
  ).toEqual([
    ['Ana', 11_000, 1, 0],
    ['Ben', 2000, 0, 1],
    [null, 50_000, 0, 0],
  ]);
});

test("an agent's overview covers only their creators and names no agent", async () => {
  const { ben } = await agencyInApril();
  const overview = await ben.call('getOverview');
  expect(overview).toMatchObject({ totals: { creators: 1, diamonds: 2000 }, atRisk: 0, agents: [] });
  expect([overview.curve.at(-1), overview.lastMonthCurve]).toEqual([2000, [0]]);
});

test('a month without targets charts everyone, and one without figures is unknown', async () => {
  const { owner } = await agencyInApril();
  expect((await owner.call('getOverview', { query: { month: '2027-03' } })).curve.at(-1)).toBe(34_100);
  expect(await owner.call('getOverview', { query: { month: '2026-01' } })).toMatchObject({
    totals: { diamonds: null, target: null },
    curve: [0],
  });
  expect(await owner.outcome('getOverview', { query: { month: '2027-13' } })).toBe('400 invalid_request');
});

test('a past month credits the agent it ended with, without naming who has moved', async () => {
  const { server, ids, ...people } = await agencyInApril();
  server.clock.set('2027-05-02T12:00:00Z');
  const [owner, ana, ben] = await Promise.all(Object.values(people).map((one) => signInAgain(server, one)));
  await server.write(owner.agencyId, (scope) =>
    updateCreators(scope).set({ agentId: ben.membershipId }).where('id', '=', ids[0]).execute(),
  );
  const query = { month: '2027-04' };

  const anas = await ana.send('getOverview', { query });
  expect(anas.body).toMatchObject({
    totals: { creators: 2, diamonds: 11_000 },
    movedAway: { creators: 1, diamonds: 10_000 },
    paces: { awaiting: 1 },
    lastMonthCurve: [0],
  });
  expect(anas.body.curve.at(-1)).toBe(11_000);
  expect(anas.text).not.toContain(ids[0]);
  expect(await ana.outcome('getCreatorCurves', { params: { id: ids[0] }, query })).toBe('404 not_found');
  expect((await ben.call('getOverview', { query })).totals.diamonds).toBe(2000);
  expect((await owner.call('getOverview', { query })).agents[0]).toMatchObject({
    displayName: 'Ana',
    totals: anas.body.totals,
  });
});

test("a creator's curves leave days between two files unknown", async () => {
  const server = await freshServer();
  const owner = await seedAgency(server);
  const readings = [
    reading('2027-03-02', 70),
    reading('2027-04-02', 100, { liveMinutes: 60 }),
    reading('2027-04-04', 500, { liveMinutes: 60 }),
  ];
  const [id] = await seedCreators(server, owner, [{ handle: 'gaps', readings }]);
  expect(await owner.call('getCreatorCurves', { params: { id } })).toEqual({
    month: '2027-04',
    curve: [0, null, 100, null, 500],
    liveMinutesCurve: [0, null, 60, 60, 60],
    lastMonthCurve: [0, null, 70],
  });
});

test("covered creators are marked in an agent's list, and stay out of their overview", async () => {
  const { owner, ana, ben } = await agencyInApril();
  const before = await ben.call('getOverview');
  const body = { coverId: ben.membershipId, from: '2027-04-10', through: '2027-04-12' };
  await owner.call('setCover', { params: { id: ana.membershipId }, body });
  const { creators } = await ben.call('listCreators');
  expect(creators.map(({ handle, covered }) => [handle, covered]).sort()).toEqual([
    ['done', false],
    ['slow', true],
    ['steady', true],
  ]);
  expect(await ben.call('getOverview')).toEqual(before);
});

test('each person has their own goal, and with one the chart counts everyone', async () => {
  const { owner, ana, ben } = await agencyInApril();
  for (const [agentId, diamondsGoal] of [
    [null, 200_000],
    [ana.membershipId, 50_000],
  ]) {
    await owner.call('setGoal', { body: { month: '2027-04', agentId, diamondsGoal } });
  }
  const overviews = await Promise.all([owner, ana, ben].map((person) => person.call('getOverview')));
  expect(overviews.map(({ goal }) => goal)).toEqual([200_000, 50_000, null]);
  expect(overviews[0].curve.at(-1)).toBe(63_000);
});
