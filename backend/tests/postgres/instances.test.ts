import { describe, expect, onTestFinished, test } from 'vitest';
import { clientFor } from '../support/client';
import { freshServer } from '../support/fresh-server';
import { createDatabase, startCluster } from '../support/postgres';
import { cli } from '../support/process';
import { seedAgency, seedAgent, seedUser } from '../support/seed';
import { everyRow } from '../support/tables';
import { seedWorld } from '../access/world';

async function twoInstances() {
  const first = await freshServer();
  const second = await first.addInstance();
  onTestFinished(() => second.close());
  return [first, second];
}

describe('two instances on one database', () => {
  test('give the last seat to one person', async () => {
    const instances = await twoInstances();
    const { inviteCode: code } = await seedAgency(instances[0], { seats: 1 });
    const users = await Promise.all(Array.from({ length: 20 }, (_, index) => seedUser(instances[index % 2])));
    const outcomes = await Promise.all(users.map((user) => user.outcome('joinAgency', { body: { code } })));
    expect(outcomes.sort()).toEqual(['200', ...new Array(19).fill('409 agency_full')]);
  });

  test('share the count of wrong codes', async () => {
    const [first, second] = await twoInstances();
    const user = await seedUser(first);
    const guess = (instance) =>
      clientFor(instance, user).outcome('previewInvite', { body: { code: 'AAAAAAAA' } });
    expect(await guess(second)).toBe('404 invalid_code');
    for (let tries = 0; tries < 20; tries++) await guess(first);
    expect(await guess(second)).toBe('429 too_many_attempts');
  });

  test('both know of a removal at once', async () => {
    const [first, second] = await twoInstances();
    const owner = await seedAgency(first);
    const agent = await seedAgent(first, owner);
    expect(await clientFor(second, agent).outcome('listCreators')).toBe('200');
    await owner.call('removeAgent', { params: { id: agent.membershipId } });
    expect(await clientFor(second, agent).outcome('listCreators')).toBe('403 no_membership');
  });
});

test('a lost database gives a clear refusal, and service resumes when it is back', async () => {
  const cluster = await startCluster({ durable: true });
  onTestFinished(() => cluster.remove());
  const server = await freshServer({ env: { DATABASE_URL: cluster.url } });
  const owner = await seedAgency(server);
  cluster.halt();
  expect([await owner.outcome('getAgency'), await owner.outcome('getHealth')]).toEqual(
    new Array(2).fill('503 database_unavailable'),
  );
  cluster.start();
  await expect
    .poll(() => owner.outcome('updateAgency', { body: { name: 'Back' } }), { timeout: 30_000 })
    .toBe('200');
});

test('an SQLite installation moves to PostgreSQL whole', async () => {
  const before = await freshServer({ onDisk: true, env: { DATABASE_URL: '' } });
  const { ours } = await seedWorld(before);
  const rows = await everyRow(before);
  const roster = await ours.owner.call('listCreators');
  await before.stop();

  const env = { ...before.env, DATABASE_URL: await createDatabase(process.env.TEST_CLUSTER_URL) };
  expect(await cli(env, 'move-to-postgres')).toMatchObject({ code: 0 });
  expect((await cli(env, 'move-to-postgres')).output).toContain('already has accounts');
  const after = await freshServer({ env });
  expect(await everyRow(after)).toMatchObject(rows);
  expect((await ours.owner.call('listCreators')).creators).toEqual(expect.arrayContaining(roster.creators));
  // This adds to the activity log, whose ids must go on from the copied ones.
  expect(await ours.owner.outcome('regenerateInvite')).toBe('200');
});
