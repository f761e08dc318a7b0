import { LIMITS } from '@agency/core/contract/limits';
import { expect, test } from 'vitest';
import { inBatches } from '../src/db/batches';
import { freshServer } from './support/fresh-server';
import { seedAgency, seedAgent } from './support/seed';

const MIA = { name: 'Mia', handle: '@mia.live', followers: 600, ageConfirmed: true, noOtherAgency: true };

async function pipeline() {
  const server = await freshServer();
  const owner = await seedAgency(server);
  const agent = await seedAgent(server, owner, { displayName: 'Ada' });
  const recruit = await agent.call('createRecruit', { body: { ...MIA, notes: 'Sings' } });
  return { server, owner, agent, recruit, params: { id: recruit.id } };
}

test('a recruit starts as an unchecked lead, and moving them changes nothing else', async () => {
  const { server, agent, recruit, params } = await pipeline();
  expect(recruit).toMatchObject({ handle: 'mia.live', stage: 'lead', eligibility: null, agentName: 'Ada' });
  server.clock.advance({ hours: 1 });
  expect(await agent.call('updateRecruit', { params, body: { stage: 'offer' } })).toEqual({
    ...recruit,
    stage: 'offer',
    updatedAt: server.clock().toISOString(),
  });
  await agent.call('deleteRecruit', { params });
  expect(await agent.outcome('getRecruit', { params })).toBe('404 not_found');
});

test('600 followers fail that criterion alone, until the recruit or the criteria change', async () => {
  const { owner, agent, params } = await pipeline();
  const check = async () => (await agent.call('checkEligibility', { params })).eligibility;
  const shown = async () => (await agent.call('getRecruit', { params })).eligibility;
  expect(await check()).toEqual({
    eligible: false,
    minFollowers: 1_000,
    results: [
      { criterion: 'age', passed: true },
      { criterion: 'followers', passed: false },
      { criterion: 'no_other_agency', passed: true },
    ],
  });
  await agent.call('updateRecruit', { params, body: { notes: 'Dances' } });
  expect(await shown()).toMatchObject({ eligible: false });

  const body = { requireAdult: true, minFollowers: 500, requireNoOtherAgency: true };
  await owner.call('setEligibilityCriteria', { body });
  expect(await shown()).toBeNull();
  expect(await check()).toMatchObject({ eligible: true });
  await agent.call('updateRecruit', { params, body: { noOtherAgency: false } });
  expect(await shown()).toBeNull();
});

test('an edit that would overwrite a newer one is refused, for a recruit and for the criteria', async () => {
  const { owner, agent, params } = await pipeline();
  await owner.call('updateRecruit', { params, body: { notes: 'Sings and dances' } });
  const stale = { notes: 'Sings well', was: { notes: 'Sings' } };
  expect(await agent.outcome('updateRecruit', { params, body: stale })).toBe('409 edit_conflict');
  expect((await agent.call('listRecruits')).recruits).toMatchObject([{ notes: 'Sings and dances' }]);

  const criteria = await owner.call('setEligibilityCriteria', { body: { minFollowers: 500 } });
  expect(criteria).toEqual({ requireAdult: true, minFollowers: 500, requireNoOtherAgency: true });
  const body = { minFollowers: 800, was: { minFollowers: 1_000 } };
  expect(await owner.outcome('setEligibilityCriteria', { body })).toBe('409 edit_conflict');
});

test.each(['removed', 'left'])("a %s agent's recruits pass to the owner", async (how) => {
  const { server, owner, agent } = await pipeline();
  const other = await seedAgent(server, owner);
  await other.call('createRecruit', { body: { ...MIA, name: 'Noor' } });
  if (how === 'left') await agent.call('leaveAgency');
  else await owner.call('removeAgent', { params: { id: agent.membershipId } });
  const { recruits } = await owner.call('listRecruits');
  expect(Object.fromEntries(recruits.map(({ name, agentId }) => [name, agentId]))).toEqual({
    Mia: owner.membershipId,
    Noor: other.membershipId,
  });
});

test.each([
  { name: ' ' },
  { handle: '@' },
  { followers: -1 },
  { followers: 1.5 },
  { liveDaysLast30: 31 },
  { stage: 'won' },
])('%j is refused and changes nothing', async (body) => {
  const { agent, recruit, params } = await pipeline();
  expect(await agent.outcome('updateRecruit', { params, body })).toBe('400 invalid_request');
  expect(await agent.call('getRecruit', { params })).toEqual(recruit);
});

test('one recruit past the limit is refused by name', async () => {
  const { server, owner, agent } = await pipeline();
  await server.write(owner.agencyId, async ({ db }) => {
    const row = await db.selectFrom('recruits').selectAll().executeTakeFirstOrThrow();
    const copies = Array.from({ length: LIMITS.recruits - 2 }, (_, n) => ({ ...row, id: `copy-${n}` }));
    await inBatches(copies, (batch) => db.insertInto('recruits').values(batch).execute());
  });
  await agent.call('createRecruit', { body: MIA });
  expect((await agent.send('createRecruit', { body: MIA })).body).toMatchObject({
    error: 'too_many_recruits',
    details: { limit: LIMITS.recruits },
  });
});
