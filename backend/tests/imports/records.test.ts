import { expect, test } from 'vitest';
import { addMessage } from '../../src/chat/messages';
import { MERGES } from '../../src/imports/merge-creators';
import { seedAgent } from '../support/seed';
import { diamondsOf, leaver, portalId, rosterOf, row } from './exports';
import { setUp } from './set-up';

/** One person, who was renamed and left between two files that do not say so. */
async function twoRecords(secondPeriod = '2027-04-05') {
  const world = await setUp();
  await world.load('2027-04-04', [row(1, 'ana', 1), row(2, 'old', 500)]);
  const second = await world.load(secondPeriod, [row(1, 'ana', 1), leaver('renamed', 600)]);
  const roster = await rosterOf(world.owner);
  const merge = ({ id }, other) =>
    world.owner.outcome('mergeCreators', { params: { id }, body: { otherId: other.id } });
  return { ...world, ...roster, second, merge };
}

/** The tables in which any row holds this text. */
async function tablesNaming({ services }, text) {
  const { admin } = services.database;
  const found = [];
  for (const { name } of await admin.introspection.getTables()) {
    if (JSON.stringify(await admin.selectFrom(name).selectAll().execute()).includes(text)) found.push(name);
  }
  // It only tells an open app which rows to read again.
  return found.filter((name) => name !== 'rosterChanges');
}

test('a merge has a rule for every table that refers to a creator', async () => {
  const { server } = await setUp();
  const tables = await server.services.database.admin.introspection.getTables();
  const referring = tables.filter(({ columns }) => columns.some(({ name }) => name === 'creatorId'));
  expect(referring.map(({ name }) => name).filter((name) => !(name in MERGES))).toEqual([]);
});

test.each([
  ['old', 'renamed'],
  ['renamed', 'old'],
])(
  'merging into %s keeps the figures, agent, target, notes and messages of both',
  async (keptName, goneName) => {
    const world = await twoRecords();
    const { server, owner, merge, [keptName]: kept, [goneName]: gone } = world;
    const agent = await seedAgent(server, owner);
    await owner.call('assignCreators', { body: { creatorIds: [gone.id], agentId: agent.membershipId } });
    const targets = [{ creatorId: gone.id, diamondsTarget: 900 }];
    await owner.call('setTargets', { body: { month: '2027-04', targets } });
    for (const [{ id }, body] of [
      [kept, 'one'],
      [gone, 'two'],
      [kept, 'three'],
    ]) {
      server.clock.advance({ minutes: 1 });
      const clientId = body === 'three' ? 'second' : 'first';
      const note = { creatorId: id, clientId, date: '2027-04-10', topics: [], actions: body, followUp: null };
      await owner.call('createNote', { body: note });
      await server.write(owner.agencyId, (scope) =>
        addMessage(scope, owner.membershipId, { threadId: id, body, clientId }),
      );
    }

    expect(await merge(kept, gone)).toBe('200');
    expect(Object.values(await rosterOf(agent))).toMatchObject([
      {
        id: kept.id,
        handle: 'renamed',
        portalCreatorId: portalId(2),
        status: 'left',
        diamonds: 600,
        target: 900,
      },
    ]);
    expect(await diamondsOf(owner)).toBe(601);
    const params = { id: kept.id };
    expect((await agent.call('listNotes', { params })).notes).toHaveLength(3);
    const { messages } = await agent.call('listMessages', { params });
    expect(messages.map(({ position, body }) => [position, body])).toEqual([
      [1, 'one'],
      [2, 'two'],
      [3, 'three'],
    ]);
    const unreadFor = async (member) =>
      (await member.call('listThreads')).threads.find(({ id }) => id === kept.id).unread;
    expect([await unreadFor(agent), await unreadFor(owner)]).toEqual([3, 0]);
    expect(await tablesNaming(server, gone.id)).toEqual([]);
  },
);

test.each(['old', 'renamed'])(
  'single days add up once merged into %s, and can still be undone',
  async (keptName) => {
    const { owner, old, renamed, second, merge, undo } = await twoRecords('2027-04-05 ~ 2027-04-05');
    await (keptName === 'old' ? merge(old, renamed) : merge(renamed, old));
    expect((await rosterOf(owner)).renamed.diamonds).toBe(1100);
    await undo(second);
    expect(await rosterOf(owner)).toEqual({
      ana: expect.anything(),
      old: expect.objectContaining({ status: 'active', diamonds: 500 }),
    });
  },
);

test('two accounts with IDs of their own are not merged, nor a record with itself', async () => {
  const { ana, old, merge } = await twoRecords();
  expect([await merge(ana, old), await merge(ana, ana)]).toEqual([
    '409 different_creators',
    '400 invalid_request',
  ]);
});

test('a deleted creator leaves the totals, and undo does not bring them back', async () => {
  const { owner, old, second, undo } = await twoRecords();
  await owner.call('deleteCreator', { params: { id: old.id } });
  expect(await diamondsOf(owner)).toBe(601);
  expect(await owner.outcome('getCreator', { params: { id: old.id } })).toBe('404 not_found');
  await undo(second);
  expect(Object.keys(await rosterOf(owner))).toEqual(['ana']);
});

test('two records to which one file gives diamonds of their own are not merged, and lose nothing', async () => {
  const { owner, ana, renamed, merge } = await twoRecords();
  const before = await rosterOf(owner);
  expect(await merge(ana, renamed)).toBe('409 different_creators');
  expect(await rosterOf(owner)).toEqual(before);
});
