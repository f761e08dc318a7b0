import { expect, test } from 'vitest';
import { addMessage } from '../../src/chat/messages';
import { seedAgent, signInAgain } from '../support/seed';
import { diamondsOf, rosterOf, row } from './exports';
import { setUp, storedState } from './set-up';

test('undo walks back through the last ten imports, newest first', async () => {
  const { owner, load, undo } = await setUp();
  const imports = [];
  for (let total = 1; total <= 12; total++) imports.push(await load('2027-04-09', [row(1, 'ana', total)]));
  const refused = ({ id }) => owner.outcome('undoImport', { params: { id } });
  expect(await refused(imports[10])).toBe('409 import_not_undoable');
  while (imports.length > 2) {
    const newest = imports.pop();
    await Promise.all([undo(newest), undo(newest)]);
    expect(await diamondsOf(owner)).toBe(imports.length);
  }
  expect(await refused(imports[1])).toBe('409 import_not_undoable');
});

test('it reverses the assignments that the import made, and no others', async () => {
  const { server, owner, load, undo } = await setUp();
  const agent = await seedAgent(server, owner);
  const manager = 'coach@example.com';
  await load('2027-04-04', [row(1, 'ana', 1, { manager }), row(2, 'bo', 1), row(3, 'cy', 1)]);
  await owner.call('matchManagers', { body: { matches: [{ name: manager, agentId: agent.membershipId }] } });
  const wrong = ['ana', 'bo', 'cy', 'di'].map((handle, index) => row(index + 1, handle, 2, { manager }));

  const before = await storedState(server, owner);
  const first = await load('2027-04-05', wrong);
  expect(Object.keys(await rosterOf(agent))).toHaveLength(4);
  await undo(first);
  expect(await storedState(server, owner)).toEqual(before);

  const second = await load('2027-04-05', wrong);
  const creatorIds = [(await rosterOf(owner)).cy.id];
  await owner.call('assignCreators', { body: { creatorIds, agentId: owner.membershipId } });
  await undo(second);
  expect(await rosterOf(owner)).toMatchObject({ bo: { agentId: null }, cy: { agentId: owner.membershipId } });
});

test('after a month end it gives back the targets that were not carried over', async () => {
  const { server, owner, load, preview, apply } = await setUp();
  const rows = Array.from({ length: 10 }, (_, id) => row(id, `c${id}`, 1));
  await load('2027-04-04', rows);
  const targets = Object.values(await rosterOf(owner)).map(({ id }) => ({
    creatorId: id,
    diamondsTarget: 30_000,
  }));
  await owner.call('setTargets', { body: { month: '2027-04', targets } });
  const statuses = async (member) =>
    Object.values(await rosterOf(member, '2027-04')).map(({ status }) => status);
  const before = await statuses(owner);
  const wrong = await preview('2027-04-09', rows.slice(0, 4));
  await apply(wrong, { markLeft: wrong.missing.map(({ id }) => id) });

  server.clock.advance({ days: 22 });
  const inMay = await signInAgain(server, owner);
  const carried = async () =>
    Object.values(await rosterOf(inMay)).reduce((sum, { target }) => sum + target, 0);
  expect(await carried()).toBe(120_000);
  await inMay.call('undoImport', { params: { id: wrong.id } });
  expect(await carried()).toBe(300_000);
  expect(await statuses(inMay)).toEqual(before);
});

test('a creator whom it added stays, without figures, if they have a note, a message or a target', async () => {
  const { server, owner, load, undo } = await setUp();
  const rows = ['noted', 'messaged', 'targeted', 'untouched'].map((handle, id) => row(id, handle, 5));
  const wrong = await load('2027-04-04', rows);
  const { noted, messaged, targeted } = await rosterOf(owner);
  const note = { clientId: 'n', date: '2027-04-10', topics: [], actions: 'Stream daily', followUp: null };
  await owner.call('createNote', { body: { creatorId: noted.id, ...note } });
  await server.write(owner.agencyId, (scope) =>
    addMessage(scope, owner.membershipId, { threadId: messaged.id, body: 'Hello', clientId: 'm' }),
  );
  const targets = [{ creatorId: targeted.id, diamondsTarget: 900 }];
  await owner.call('setTargets', { body: { month: '2027-04', targets } });

  await undo(wrong);
  const after = await rosterOf(owner);
  expect(Object.keys(after).sort()).toEqual(['messaged', 'noted', 'targeted']);
  expect(after.targeted).toMatchObject({ diamonds: null, target: 900 });
  expect((await owner.call('listNotes', { params: { id: noted.id } })).notes).toHaveLength(1);
  expect((await owner.call('listMessages', { params: { id: messaged.id } })).messages).toHaveLength(1);
  await load('2027-04-03', rows);
  expect((await rosterOf(owner)).noted).toMatchObject({ id: noted.id, diamonds: 5 });
});
