import { expect, onTestFinished, test } from 'vitest';
import { migratorFor } from '../../src/db/migrate';
import { openPostgres } from '../../src/db/postgres';
import { openSqlite } from '../../src/db/sqlite';
import { createDatabase } from '../support/postgres';

test('months that an earlier release closed get the agents they had', async () => {
  const cluster = process.env.TEST_CLUSTER_URL;
  const database = cluster ? openPostgres(await createDatabase(cluster), console) : openSqlite(':memory:');
  onTestFinished(() => database.close());
  const insert = (table, rows) => database.admin.insertInto(table).values(rows).execute();
  await migratorFor(database).migrateTo('014-bulk-writes');

  const made = { timeZone: 'Asia/Tokyo', createdAt: '2027-01-01T00:00:00.000Z' };
  await insert('users', {
    ...made,
    id: 'u',
    email: 'u',
    displayName: 'U',
    locale: 'en',
    briefingTime: '08:00',
  });
  await insert('agencies', {
    ...{ ...made, id: 'a', ownerId: 'u', name: 'A', country: 'JP', currency: 'JPY', inviteCode: 'A' },
    ...{ portalStatus: 'ok', tierFloors: '[0]', carryTargets: 1, openMonth: '2027-03', rosterVersion: 0 },
  });
  const agent = (id, joinedAt, endedAt = null) => ({
    id,
    agencyId: 'a',
    role: 'agent',
    status: endedAt ? 'left' : 'active',
    joinedAt,
    endedAt,
  });
  await insert('memberships', [
    agent('late', '2027-01-31T16:00:00.000Z'),
    agent('leaver', '2027-01-05T00:00:00.000Z', '2027-02-10T00:00:00.000Z'),
    agent('rejoined', '2027-03-02T00:00:00.000Z'),
  ]);
  await insert('creators', { id: 'c', agencyId: 'a', handle: 'c', displayName: 'c', status: 'active' });
  await insert('closedAssignments', { agencyId: 'a', creatorId: 'c', month: '2027-01', agentId: 'rejoined' });

  expect((await migratorFor(database).migrateToLatest()).error).toBeUndefined();
  const teams = await database.admin.selectFrom('closedTeams').selectAll().execute();
  expect(teams.map(({ month, agentId }) => `${month} ${agentId}`).sort()).toEqual([
    '2027-01 leaver',
    '2027-01 rejoined',
    '2027-02 late',
  ]);
});
