import { UNPAID_LIMITS } from '@agency/core/contract/limits';
import { expect, test } from 'vitest';
import { addMessage } from '../src/chat/messages';
import { addNote } from '../src/coaching/notes';
import { inBatches } from '../src/db/batches';
import { freshServer } from './support/fresh-server';
import { seedAgency, seedAgent, seedCreators, setPlan } from './support/seed';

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

test('a follow-up is closed and opened from its note, and a new date opens it too', async () => {
  const { server, owner, agent, write } = await agency();
  const params = { id: (await write({ followUp: '2027-04-07' })).id };
  await write({ followUp: '2027-04-12' });
  const due = async () => (await agent.call('getToday')).actions.map(({ followUpOn }) => followUpOn);
  const set = (member, done) => member.outcome('setFollowUpDone', { params, body: { done } });
  expect([await set(owner, true), await due()]).toEqual(['403 forbidden', ['2027-04-07']]);
  expect([await set(agent, true), await due()]).toEqual(['200', []]);
  expect([await set(agent, false), await due()]).toEqual(['200', ['2027-04-07']]);

  await set(agent, true);
  const rewrite = (followUp) => agent.call('updateNote', { params, body: { ...CONTENT, followUp } });
  expect(await rewrite('2027-04-07')).toMatchObject({ followUpDone: true });
  expect(await rewrite('2027-04-13')).toMatchObject({ followUpDone: false });
  server.clock.advance({ days: 2 });
  expect(await due()).toEqual(['2027-04-12']);
});

test('edits of different fields both stay, and one that would overwrite another is refused', async () => {
  const { owner, agent, write } = await agency();
  const params = { id: (await write({ followUp: '2027-04-07' })).id };
  const edit = (body) => agent.outcome('editNote', { params, body });
  await owner.call('editNote', { params, body: { actions: 'Start at eight. Buy a light.' } });
  expect(await edit({ topics: ['Gifts'], was: { topics: ['Schedule'] } })).toBe('200');
  expect(await edit({ actions: 'Start at nine', was: { actions: 'Start at eight' } })).toBe(
    '409 edit_conflict',
  );
  expect(await edit({ date: '2027-04-08' })).toBe('400 invalid_request');
  expect(await agent.call('getNote', { params })).toMatchObject({
    date: '2027-04-05',
    topics: ['Gifts'],
    actions: 'Start at eight. Buy a light.',
    followUp: '2027-04-07',
  });
});

test("a creator's notes come 50 to a page", async () => {
  const { server, owner, creatorId } = await agency();
  await server.write(owner.agencyId, async (scope) => {
    for (let n = 0; n < 52; n++) await addNote(scope, owner.membershipId, { ...CONTENT, creatorId });
  });
  const first = await owner.call('listNotes', { params: { id: creatorId } });
  const second = await owner.call('listNotes', { params: { id: creatorId }, query: { page: 2 } });
  expect([first.notes.length, first.hasMore, second.hasMore]).toEqual([50, true, false]);
  expect(new Set([...first.notes, ...second.notes].map(({ id }) => id)).size).toBe(52);
});

test.each(['notes', 'messages', 'recruits'])('without a plan, %s stop at their limit', async (table) => {
  const { server, owner, creatorId } = await agency();
  await setPlan(server, owner.agencyId, 'none');
  const inAgency = (work) => server.write(owner.agencyId, work);
  const add = {
    notes: (clientId) => owner.outcome('createNote', { body: { ...CONTENT, creatorId, clientId } }),
    recruits: (name) => owner.outcome('createRecruit', { body: { name, handle: name, followers: 0 } }),
    messages: (clientId) =>
      inAgency((scope) =>
        addMessage(scope, owner.membershipId, { threadId: creatorId, body: 'Hi', clientId }),
      ).then(
        () => '200',
        ({ status, code }) => `${status} ${code}`,
      ),
  }[table];
  await add('first');
  await inAgency(async ({ db }) => {
    const row = await db.selectFrom(table).selectAll().executeTakeFirstOrThrow();
    const copies = Array.from({ length: UNPAID_LIMITS[table] - 2 }, (_, n) => ({
      ...row,
      id: `copy-${n}`,
      ...(row.clientId && { clientId: `copy-${n}` }),
      ...(row.position && { position: -n }),
    }));
    await inBatches(copies, (batch) => db.insertInto(table).values(batch).execute());
  });
  expect([await add('last'), await add('one_more')]).toEqual(['200', '409 plan_required']);
});
