import { TOPICS } from '@agency/core/live/api';
import { sql } from 'kysely';
import { expect, onTestFinished, test, vi } from 'vitest';
import { freshServer } from '../support/fresh-server';
import { seedAgency, seedAgent, seedCreators } from '../support/seed';
import { connectAs } from '../support/sockets';

const until = (check) => vi.waitFor(check, { timeout: 60_000, interval: 50 });

async function twoInstances() {
  const first = await freshServer();
  const second = await first.addInstance();
  onTestFinished(() => second.close());
  const owner = await seedAgency(first);
  const [agent, witness] = [await seedAgent(first, owner), await seedAgent(first, owner)];
  const byOwner = await connectAs(first, owner);
  const byWitness = await connectAs(second, witness);
  /** An instance opens its listening connection in the background. */
  const linked = (body) =>
    until(async () => {
      await byOwner.say(owner.agencyId, body);
      await byWitness.say(owner.agencyId, `${body} back`);
      expect(byWitness.bodies()).toContain(body);
      expect(byOwner.bodies()).toContain(`${body} back`);
    });
  await linked('Ready');
  return { first, second, owner, agent, team: owner.agencyId, byOwner, byWitness, linked };
}

// Only PostgreSQL serves several instances.
test('chat crosses between instances, a message too long for NOTIFY included', async () => {
  const { second, agent, team, byOwner } = await twoInstances();
  const byAgent = await connectAs(second, agent);
  const long = '💎'.repeat(2000);
  const { position } = await byOwner.say(team, long);
  await until(() => expect(byAgent.bodies()).toContain(long));
  await until(() =>
    expect(byAgent.heard).toContainEqual({
      event: 'unread:update',
      threadId: team,
      unread: position,
      position,
    }),
  );
  await byAgent.say(team, 'Received');
  await until(() => expect(byOwner.bodies()).toContain('Received'));
});

test('a removal on one instance reaches and silences the agent on both', async () => {
  const { first, second, owner, agent, team, linked } = await twoInstances();
  const sockets = [await connectAs(first, agent), await connectAs(second, agent)];
  await owner.call('removeAgent', { params: { id: agent.membershipId } });
  await linked('Private');
  for (const socket of sockets) {
    await until(() => expect(socket.pushed).toContainEqual({ event: 'scope:changed' }));
    expect(await socket.say(team, 'Still here?')).toMatchObject({ error: 'no_membership' });
    expect(socket.bodies().filter((body) => body.startsWith('Private'))).toEqual([]);
  }
});

test('a move and a change of data on one instance are pushed on the other', async () => {
  const { first, second, owner, agent, byWitness } = await twoInstances();
  const creatorIds = await seedCreators(first, owner, [{ handle: 'mover' }]);
  const byAgent = await connectAs(second, agent);
  await owner.call('assignCreators', { body: { creatorIds, agentId: agent.membershipId } });
  await owner.call('updateAgency', { body: { name: 'Renamed' } });
  await until(() => expect(byAgent.pushed).toContainEqual({ event: 'scope:changed' }));
  await until(() => expect(byWitness.pushed).toContainEqual({ event: 'data:changed', topics: ['agency'] }));
  expect(byWitness.pushed).not.toContainEqual({ event: 'scope:changed' });
});

test('instances find each other again after losing their listening connections, and have apps read again', async () => {
  const { first, byWitness, linked } = await twoInstances();
  const { rows } = await sql`
    select pg_terminate_backend(pid) from pg_stat_activity
    where datname = current_database() and query like 'LISTEN%'
  `.execute(first.services.database.admin);
  expect(rows).toHaveLength(2);
  await linked('Again');
  expect(byWitness.pushed).toContainEqual({ event: 'data:changed', topics: TOPICS });
});
