import { SOCKET_HEADER } from '@agency/core/live/api';
import { expect, test, vi } from 'vitest';
import { seedAgency, seedAgent, seedUser } from '../support/seed';
import { connectAs } from '../support/sockets';
import { about, coverOf, handlesOf, percent, ruleFor, twoAgents } from './two-agents';

const SCOPE = { event: 'scope:changed' };
const until = (check) => vi.waitFor(check, { timeout: 60_000, interval: 25 });
const topicsOf = (socket) => socket.pushed.flatMap(({ topics }) => topics ?? []);

async function listening() {
  const world = await twoAgents();
  const { server, owner, ana, ben } = world;
  const people = { owner, ana, ben, cleo: await seedAgent(server, owner), rival: await seedAgency(server) };
  await server.services.settled();
  const sockets = {};
  for (const [name, person] of Object.entries(people)) sockets[name] = await connectAs(server, person);

  /** Who was told that their scope changed, and who that data did, since the last call. */
  async function told() {
    const names = { scope: [], data: [] };
    for (const [name, socket] of Object.entries(sockets)) {
      await socket.caughtUp();
      for (const { event } of socket.pushed.splice(0)) names[event.split(':')[0]].push(name);
    }
    return names;
  }
  return { ...world, ...people, sockets, told };
}

test('a move, cover and a removal tell those whose scope they change, once, and nobody else', async () => {
  const { owner, ana, ben, cleo, a1, free, assign, sockets, told } = await listening();
  const { scopeKey } = await ana.call('getAgency');
  const { batchId } = await assign([a1], ben);
  await sockets.ana.caughtUp();
  expect(sockets.ana.pushed).toEqual([SCOPE]);
  expect(await told()).toEqual({ scope: ['ana', 'ben'], data: ['owner'] });
  expect((await ana.call('getAgency')).scopeKey).not.toBe(scopeKey);
  await owner.call('undoAssignments', { body: { batchId } });
  expect(await told()).toEqual({ scope: ['ana', 'ben'], data: ['owner'] });

  await owner.call('setCover', coverOf(ana, cleo, '2027-04-11'));
  expect(await told()).toEqual({ scope: [], data: ['owner'] });
  await owner.call('setCover', coverOf(ana, cleo));
  expect(await told()).toEqual({ scope: ['cleo'], data: ['owner'] });
  await assign([free], ana);
  expect(await told()).toEqual({ scope: ['ana', 'cleo'], data: ['owner'] });

  await owner.call('removeAgent', about(ana));
  expect(await told()).toEqual({ scope: ['ana', 'cleo'], data: ['owner'] });
  expect((await ana.send('getAgency')).body.details).toEqual({ reason: 'removed' });
  await owner.call('updateAgency', { body: { name: 'Renamed' } });
  expect(await told()).toEqual({ scope: [], data: ['owner', 'ben', 'cleo'] });
});

test('data is pushed to those whom it concerns, except to the app that wrote it, and never for a refusal', async () => {
  const { server, owner, ana, a1, sockets, told } = await listening();
  await owner.call('setBonusRule', {
    ...ruleFor(ana, percent('1')),
    headers: { [SOCKET_HEADER]: sockets.owner.id },
  });
  expect(await told()).toEqual({ scope: [], data: ['ana'] });

  await owner.send('assignCreators', { body: { creatorIds: [a1, 'missing'], agentId: null } });
  expect(await told()).toEqual({ scope: [], data: [] });

  await (await seedUser(server)).call('joinAgency', { body: { code: owner.inviteCode } });
  await owner.call('setTargets', {
    body: { month: '2027-04', targets: [{ creatorId: a1, diamondsTarget: 5 }] },
  });
  await until(() => expect(topicsOf(sockets.owner)).toEqual(expect.arrayContaining(['agency', 'roster'])));
  await until(() => expect(topicsOf(sockets.ana)).toContain('roster'));
});

test('midnight begins and ends cover and makes a scheduled move, with no request from anyone', async () => {
  const { server, owner, ana, ben, cleo, b1, assign, sockets, told } = await listening();
  await owner.call('setCover', coverOf(ana, cleo, '2027-04-11', '2027-04-12'));
  await assign([b1], ana, '2027-05');
  await told();

  const midnights = { '04-11': ['cleo'], '04-12': [], '04-13': ['cleo'], '05-01': ['ana', 'ben'] };
  for (const [day, expected] of Object.entries(midnights)) {
    server.clock.set(`2027-${day}T00:00:00Z`);
    await until(() => expect(topicsOf(sockets.owner)).toContain('threads'));
    expect((await told()).scope, day).toEqual(expected);
  }
  expect(await handlesOf(ben)).toEqual([]);
});

test('a change of zone that begins cover is pushed too', async () => {
  const { owner, ana, cleo, sockets } = await listening();
  await owner.call('setCover', coverOf(ana, cleo, '2027-04-11'));
  await owner.call('updateAgency', { body: { timeZone: 'Pacific/Kiritimati' } });
  await until(() => expect(sockets.cleo.pushed).toContainEqual(SCOPE));
});
