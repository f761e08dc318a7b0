import { socketEvents } from '@agency/core/chat/api';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { SOCKET_EVENTS } from '../../src/chat/events';
import { setPlan, signInAgain } from '../support/seed';
import { startTestServer } from '../support/server';
import { connectAs } from '../support/sockets';
import { seedWorld, setCover } from './world';

const IN = 'let in';

/** One entry per socket event. `who` and `plan` repeat its door, so that loosening a door fails here. */
const CASES = {
  'message:send': { who: 'member', plan: 'edit', payload: { body: 'Hello', clientId: 'access' } },
  'thread:read': { who: 'member', plan: 'read', payload: { position: 1 } },
};

const BY_PLAN = {
  edit: { none: IN, active: IN, grace: IN, lapsed_readonly: 'plan_required', locked: 'agency_locked' },
  read: { none: IN, active: IN, grace: IN, lapsed_readonly: IN, locked: 'agency_locked' },
};

let server;
beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.close());

test('every socket event has an entry that states its door', () => {
  const doors = Object.entries(SOCKET_EVENTS).map(([event, { door }]) => [event, door]);
  const stated = Object.entries(CASES).map(([event, { who, plan }]) => [event, { who, plan }]);
  expect(Object.fromEntries(stated)).toEqual(Object.fromEntries(doors));
});

test('only a signed-in, active member can connect', async () => {
  const { ours, theirs, loner } = await seedWorld(server);
  await expect(connectAs(server)).rejects.toThrow('unauthorized');
  await expect(connectAs(server, { token: 'not a token' })).rejects.toThrow('unauthorized');
  await expect(connectAs(server, { token: 7 })).rejects.toThrow('invalid_request');
  for (const outsider of [loner, ours.removedAgent, { ...ours.owner, token: theirs.owner.token }]) {
    await expect(connectAs(server, outsider)).rejects.toThrow('no_membership');
  }
});

test('local mode refuses a socket by way of a proxy, another host name or another origin', async () => {
  const { owner } = (await seedWorld(server, {})).ours;
  const withHeaders = (extraHeaders) => connectAs(server, owner, { extraHeaders });
  for (const headers of [
    { 'x-forwarded-for': '192.0.2.1' },
    { host: 'agency.example' },
    { origin: 'https://agency.example' },
  ]) {
    await expect(withHeaders(headers)).rejects.toThrow('websocket error');
  }
  (await withHeaders({ origin: server.url })).close();
});

describe.each(Object.keys(SOCKET_EVENTS))('%s', (event) => {
  async function outcome(socket, threadId) {
    const answer = await socket.ask(event, { ...CASES[event].payload, threadId });
    if (!answer.error) expect(answer).toEqual(socketEvents[event].reply.parse(answer));
    return answer.error ?? IN;
  }

  test('reaches only the threads in scope, and others hear only of theirs', async () => {
    const { ours, theirs } = await seedWorld(server);
    const threads = [ours.owner.agencyId, ours.creatorId, ours.unassignedCreatorId, 'missing'];
    const callers = [
      [ours.owner, [IN, IN, IN, 'not_found']],
      [ours.agent, [IN, IN, 'not_found', 'not_found']],
      [ours.otherAgent, [IN, 'not_found', 'not_found', 'not_found']],
      [ours.deputy, [IN, 'not_found', 'not_found', 'not_found']],
      [theirs.owner, ['not_found', 'not_found', 'not_found', 'not_found']],
    ];
    const sockets = await Promise.all(callers.map(([member]) => connectAs(server, member)));
    for (const [index, [, expected]] of callers.entries()) {
      expect(await Promise.all(threads.map((id) => outcome(sockets[index], id)))).toEqual(expected);
    }
    for (const [index, [, expected]] of callers.entries()) {
      await sockets[index].caughtUp();
      const heardOf = new Set(sockets[index].heard.map(({ threadId }) => threadId));
      expect(heardOf).toEqual(new Set(threads.filter((_, at) => expected[at] === IN)));
    }
  });

  test('reaches a covered thread, and is heard by the cover, on the days of cover alone', async () => {
    const { ours } = await seedWorld(server, {});
    const [byCover, byOwner] = [await connectAs(server, ours.cover), await connectAs(server, ours.owner)];
    for (const [when, expected] of Object.entries({ ahead: 'not_found', today: IN, over: 'not_found' })) {
      await setCover(ours, when);
      await byOwner.say(ours.creatorId, when);
      expect(await outcome(byCover, ours.creatorId), when).toBe(expected);
      expect(await outcome(byCover, ours.otherCreatorId), when).toBe('not_found');
      await byCover.caughtUp();
      expect(byCover.heard.splice(0).length > 0, when).toBe(expected === IN);
    }
  });

  test('follows the plan on a socket that is already open', async () => {
    const { owner, agent, creatorId } = (await seedWorld(server, {})).ours;
    const socket = await connectAs(server, agent);
    for (const [state, expected] of Object.entries(BY_PLAN[CASES[event].plan])) {
      await setPlan(server, owner.agencyId, state, { seats: 10 });
      expect.soft(await outcome(socket, creatorId), state).toBe(expected);
    }
  });

  test('is refused on an open socket after a move, a sign-out and a removal', async () => {
    const { owner, agent, creatorId } = (await seedWorld(server, {})).ours;
    const first = await connectAs(server, agent);
    const second = await connectAs(server, await signInAgain(server, agent));
    await owner.call('assignCreators', { body: { creatorIds: [creatorId], agentId: null } });
    expect(await outcome(first, creatorId)).toBe('not_found');
    await agent.call('logout');
    expect(await outcome(first, owner.agencyId)).toBe('unauthorized');
    expect(await outcome(second, owner.agencyId)).toBe(IN);
    await owner.call('removeAgent', { params: { id: agent.membershipId } });
    expect(await outcome(second, owner.agencyId)).toBe('no_membership');
  });
});
