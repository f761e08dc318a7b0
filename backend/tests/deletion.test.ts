import { sql } from 'kysely';
import { describe, expect, test } from 'vitest';
import { addMessage } from '../src/chat/messages';
import { seedWorld } from './access/world';
import { freshServer } from './support/fresh-server';
import { PASSWORD, seedAgency, setPlan } from './support/seed';
import { everyRow } from './support/tables';

/** What belongs to people or to the installation, and so outlives an agency. */
const NOT_AN_AGENCYS = ['installation', 'users', 'sessions', 'devices', 'mailLinks', 'attempts'];

/** Every row of every table, as text. */
async function allRows(server) {
  return Object.entries(await everyRow(server)).flatMap(([table, rows]) =>
    rows.map((text) => ({ table, id: JSON.parse(text).id, text })),
  );
}

const mentions = (traces) => (row) => traces.some((trace) => row.text.includes(trace));

describe('deleting an agency', () => {
  test('removes its rows from every table, and nothing else', async () => {
    const server = await freshServer();
    const { ours, theirs } = await seedWorld(server);
    await server.runJobs();
    const before = await allRows(server);
    const named = mentions([ours.owner.agencyId, ...Object.values(ours.mark)]);
    const inAgency = (row) => !NOT_AN_AGENCYS.includes(row.table);
    const ids = before
      .filter((row) => inAgency(row) && named(row) && typeof row.id === 'string')
      .map(({ id }) => id);
    const isOurs = (row) => inAgency(row) && (named(row) || mentions(ids)(row));
    expect(new Set(before.filter(isOurs).map(({ table }) => table)).size).toBeGreaterThan(10);

    await ours.owner.call('deleteAgency', { body: { name: ours.mark.agency } });

    expect(await allRows(server)).toEqual(before.filter((row) => !isOurs(row)));
    expect(await ours.agent.outcome('listCreators')).toBe('403 no_membership');
    expect((await ours.agent.call('getAccount')).memberships).toEqual([]);
    expect((await theirs.owner.call('listCreators')).creators).toHaveLength(3);
  });

  test('reaches every table through a cascade, including tables that no test fills', async () => {
    const server = await freshServer({ env: { DATABASE_URL: '' } });
    const { rows: cascades } = await sql`
      select tables.name as child, keys."table" as parent
      from sqlite_master as tables, pragma_foreign_key_list(tables.name) as keys
      where keys.on_delete = 'CASCADE'`.execute(server.services.database.admin);
    const reached = new Set(['agencies']);
    for (const table of reached)
      cascades.filter(({ parent }) => parent === table).forEach(({ child }) => reached.add(child));
    expect(
      Object.keys(await everyRow(server))
        .filter((table) => !reached.has(table))
        .sort(),
    ).toEqual(NOT_AN_AGENCYS.toSorted());
  });

  test('needs its name', async () => {
    const owner = await seedAgency(await freshServer(), { name: 'Night Owls' });
    expect(await owner.outcome('deleteAgency', { body: { name: 'Night Owl' } })).toBe('400 name_mismatch');
    expect(await owner.outcome('deleteAgency')).toBe('400 invalid_request');
    expect((await owner.call('getAgency')).name).toBe('Night Owls');
  });

  test.each(['\u200fNight Owl’s\u200f', "Night\u00a0\u200b Owl\ufe0f's\u3164"])(
    'takes %j as it looks',
    async (name) => {
      const owner = await seedAgency(await freshServer(), { name });
      for (const blank of ['\u200b', ' \u3164\u2800 ']) {
        expect(await owner.outcome('updateAgency', { body: { name: blank } })).toBe('400 invalid_request');
      }
      expect(await owner.outcome('deleteAgency', { body: { name: "Night Owl's" } })).toBe('200');
    },
  );
});

describe('deleting an account', () => {
  test("frees an agent's seat and creators, and leaves no trace of who they were", async () => {
    const server = await freshServer();
    const { owner, agent, creatorId } = (await seedWorld(server)).ours;
    await server.anonymous.call('sendMagicLink', { body: { email: agent.email } });
    await server.services.settled();
    const { seatsUsed } = await owner.call('getAgency');
    await setPlan(server, owner.agencyId, 'locked');

    await agent.call('deleteAccount');

    expect((await allRows(server)).filter(mentions([agent.userId, agent.email, agent.displayName]))).toEqual(
      [],
    );
    expect(await agent.outcome('getAccount')).toBe('401 unauthorized');
    await setPlan(server, owner.agencyId, 'active');
    expect((await owner.call('getAgency')).seatsUsed).toBe(seatsUsed - 1);
    expect((await owner.call('getCreator', { params: { id: creatorId } })).agentId).toBeNull();
    const again = { email: agent.email, password: PASSWORD, displayName: 'New' };
    expect((await server.anonymous.call('register', { body: again })).memberships).toEqual([]);
  });

  test('keeps their notes and messages, without a name', async () => {
    const server = await freshServer();
    const { owner, agent, creatorId, mark } = (await seedWorld(server)).ours;
    const message = { threadId: creatorId, body: 'Goodbye', clientId: 'last' };
    await server.write(owner.agencyId, (scope) => addMessage(scope, agent.membershipId, message));

    await agent.call('deleteAccount');

    const params = { id: creatorId };
    expect((await owner.call('listNotes', { params })).notes).toContainEqual(
      expect.objectContaining({ actions: mark.agent, authorName: null }),
    );
    expect((await owner.call('listMessages', { params })).messages.at(-1)).toMatchObject({
      body: 'Goodbye',
      senderName: null,
    });
  });

  test('is refused to an owner until the agency is gone', async () => {
    const owner = await seedAgency(await freshServer());
    expect(await owner.outcome('deleteAccount')).toBe('409 owns_agency');
    expect((await owner.call('getAccount')).user.email).toBe(owner.email);
    await owner.call('deleteAgency', { body: { name: 'Test Agency' } });
    expect(await owner.outcome('deleteAccount')).toBe('200');
  });
});
