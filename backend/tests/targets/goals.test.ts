import { expect, test } from 'vitest';
import { freshServer } from '../support/fresh-server';
import { reading, seedAgency, seedAgent, seedCreators } from '../support/seed';
import { APRIL, MAY } from './support';

async function setUp() {
  const server = await freshServer();
  const owner = await seedAgency(server);
  const [amy, ben] = [await seedAgent(server, owner), await seedAgent(server, owner)];
  const earned = (diamonds) => [reading('2027-04-10', diamonds)];
  await seedCreators(server, owner, [
    { handle: 'ana', agent: amy, target: 20_000, readings: earned(6000) },
    { handle: 'untargeted', agent: amy, readings: earned(4000) },
    { handle: 'bo', agent: ben, readings: earned(5000) },
  ]);
  const setGoal = (agent, diamondsGoal, more = {}) =>
    owner.outcome('setGoal', {
      body: { month: APRIL, agentId: agent?.membershipId ?? null, diamondsGoal, ...more },
    });
  return { server, owner, amy, ben, setGoal };
}

const goalsOf = async (caller, month?) => (await caller.call('listGoals', { query: { month } })).goals;

test('a goal counts everyone of its own, with a target or not, and an agent sees only theirs', async () => {
  const { owner, amy, ben, setGoal } = await setUp();
  await setGoal(null, 100_000);
  await setGoal(amy, 30_000);
  const body = { coverId: amy.membershipId, from: '2027-04-10', through: '2027-04-20' };
  await owner.call('setCover', { params: { id: ben.membershipId }, body });

  const [hers, ...others] = await goalsOf(amy);
  expect(hers).toMatchObject({
    diamondsGoal: 30_000,
    totals: { diamonds: 10_000, target: 20_000 },
    requiredDaily: 952,
    pace: 'on_pace',
  });
  expect([others, await goalsOf(ben)]).toEqual([[], []]);
  const all = await goalsOf(owner);
  expect(all).toContainEqual(hers);
  expect(all.find(({ agentId }) => agentId === null)).toMatchObject({
    totals: { diamonds: 15_000 },
    pace: 'at_risk',
  });
  const overviews = await Promise.all([owner, amy, ben].map((caller) => caller.call('getOverview')));
  expect(overviews.map(({ goal }) => goal)).toEqual([100_000, 30_000, null]);
});

test('a change is logged with its old value, and refused if its author has not seen that value', async () => {
  const { owner, setGoal } = await setUp();
  await setGoal(null, 100);
  expect(await setGoal(null, 300, { was: { diamondsGoal: null } })).toBe('409 edit_conflict');
  for (const bad of [0, -1, 1.5]) expect(await setGoal(null, bad)).toBe('400 invalid_request');
  await setGoal(null, null);
  expect(await goalsOf(owner)).toEqual([]);
  const { entries } = await owner.call('listActivity');
  expect(entries[0]).toMatchObject({ kind: 'goal_changed', details: { month: APRIL, from: 100, to: null } });
});

test('a closed month keeps its goals, whoever moves or goes afterwards', async () => {
  const { server, owner, amy, setGoal } = await setUp();
  await setGoal(amy, 30_000);
  await setGoal(amy, 40_000, { month: MAY });
  server.clock.set('2027-05-02T09:00:00Z');
  expect(await setGoal(amy, 1)).toBe('409 month_closed');
  await owner.call('removeAgent', { params: { id: amy.membershipId } });
  expect(await goalsOf(owner, APRIL)).toMatchObject([{ diamondsGoal: 30_000, totals: { diamonds: 10_000 } }]);
  expect(await goalsOf(owner)).toEqual([]);
  expect(await setGoal(amy, 1, { month: MAY })).toBe('404 not_found');
});
