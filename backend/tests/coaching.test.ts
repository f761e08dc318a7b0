import { expect, test } from 'vitest';
import { closeFollowUps, dueFollowUps, reopenFollowUps } from '../src/coaching/follow-ups';
import { freshServer } from './support/fresh-server';
import { seedAgency, seedAgent, seedCreators } from './support/seed';

const CONTENT = { date: '2027-04-05', topics: ['Schedule'], actions: 'Start at eight', followUp: null };

async function agency() {
  const server = await freshServer();
  const owner = await seedAgency(server);
  const agent = await seedAgent(server, owner, { displayName: 'Amir' });
  const [creatorId] = await seedCreators(server, owner, [{ handle: 'luna', agent }]);
  const write = (changes) => agent.call('createNote', { body: { ...CONTENT, creatorId, ...changes } });
  const notes = async (member = agent) =>
    (await member.call('listNotes', { params: { id: creatorId } })).notes;
  return { server, owner, agent, creatorId, write, notes };
}

test('notes list newest first, and one sent twice is stored once', async () => {
  const { write, notes } = await agency();
  const [first, again] = await Promise.all([write({ clientId: 'same' }), write({ clientId: 'same' })]);
  const later = await write({ date: '2027-04-09', topics: [' Gifts ', 'Gifts'] });
  expect(again).toEqual(first);
  expect(await notes()).toEqual([later, first]);
  expect(later).toMatchObject({ topics: ['Gifts'], authorName: 'Amir', editable: true });
});

test.each([
  { topics: [], actions: ' ' },
  { followUp: '2027-04-04' },
  { date: '2027-02-30' },
  { actions: 'x'.repeat(4001) },
  { topics: ['x'.repeat(61)] },
  { topics: [...'abcdefghijk'] },
])('a bad note is refused (%#)', async (changes) => {
  const { agent, creatorId, notes } = await agency();
  const body = { ...CONTENT, creatorId, ...changes };
  expect([await agent.outcome('createNote', { body }), await notes()]).toEqual(['400 invalid_request', []]);
});

test('notes move with the creator, and only their author or the owner changes them', async () => {
  const { server, owner, agent, creatorId, write, notes } = await agency();
  const params = { id: (await write()).id };
  const next = await seedAgent(server, owner);
  await owner.call('assignCreators', { body: { creatorIds: [creatorId], agentId: next.membershipId } });
  expect(await notes(next)).toMatchObject([{ authorName: 'Amir', editable: false }]);
  expect(await next.outcome('updateNote', { params, body: CONTENT })).toBe('403 forbidden');
  expect(await next.outcome('deleteNote', { params })).toBe('403 forbidden');
  expect(await agent.outcome('getNote', { params })).toBe('404 not_found');
  await owner.call('deleteNote', { params });
  expect(await notes(next)).toEqual([]);
});

test('a follow-up stays due until closed, can be reopened that day, and reopens with a new date', async () => {
  const { server, owner, agent, creatorId, write } = await agency();
  const inAgency = (work) => server.write(owner.agencyId, (scope) => work(scope, creatorId));
  const params = { id: (await write({ followUp: '2027-04-07' })).id };
  await write({ followUp: '2027-04-10' });
  await write({ followUp: '2027-04-12' });
  const overdue = { creatorId, followUp: '2027-04-07' };
  expect(await inAgency(dueFollowUps)).toEqual([{ ...overdue, closed: false }]);
  await inAgency(closeFollowUps);
  expect(await inAgency(dueFollowUps)).toEqual([{ ...overdue, closed: true }]);
  await inAgency(reopenFollowUps);
  expect(await inAgency(dueFollowUps)).toEqual([{ ...overdue, closed: false }]);

  await inAgency(closeFollowUps);
  server.clock.advance({ days: 1 });
  await inAgency(reopenFollowUps);
  expect(await inAgency(dueFollowUps)).toEqual([]);
  const rewrite = (followUp) => agent.call('updateNote', { params, body: { ...CONTENT, followUp } });
  expect(await rewrite('2027-04-07')).toMatchObject({ followUpDone: true });
  expect(await rewrite('2027-04-13')).toMatchObject({ followUpDone: false });
  server.clock.advance({ days: 1 });
  expect(await inAgency(dueFollowUps)).toEqual([{ creatorId, followUp: '2027-04-12', closed: false }]);
});
