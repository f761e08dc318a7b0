import { randomUUID } from 'node:crypto';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { gunzipSync } from 'node:zlib';
import Sqlite from 'better-sqlite3';
import { expect, test } from 'vitest';
import { inBatches } from '../../src/db/batches';
import { closeAgency } from '../../src/deletion/agencies';
import { seededRandom } from '../../src/seeded-random';
import { seedWorld } from '../access/world';
import { freshServer } from '../support/fresh-server';
import { seedAgency, seedCreators, seedUser } from '../support/seed';
import { everyRow } from '../support/tables';

const onSqlite = () => freshServer({ onDisk: true, env: { DATABASE_URL: '' } });

/** Those of the texts that can be read in the database's files or in a backup. */
function readable({ env: { DATA_DIR } }, texts) {
  const files = readdirSync(DATA_DIR, { recursive: true })
    .filter((name) => /\.sqlite(-wal|\.gz)?$/.test(name))
    .map((name) => [name, readFileSync(path.join(DATA_DIR, name))])
    .map(([name, bytes]) => (name.endsWith('.gz') ? gunzipSync(bytes) : bytes));
  return texts.filter((text) => files.some((bytes) => bytes.includes(text)));
}

/** Two agencies' rows of all sizes, mixed on the same pages, so that SQLite moves them about as some go. */
async function mixRecruits(server, sides) {
  const random = seededRandom(7);
  const rows = Array.from({ length: 20_000 }, () => {
    const { owner, mark } = sides[random() < 0.6 ? 0 : 1];
    return {
      ...{
        id: randomUUID(),
        agencyId: owner.agencyId,
        agentId: owner.membershipId,
        stage: 'lead',
        updatedAt: '',
      },
      ...{ name: 'Demo', handle: 'demo', followers: 0, ageConfirmed: 0, noOtherAgency: 0, liveDaysLast30: 0 },
      notes: mark.agency.repeat(1 + random() * 12),
    };
  });
  await server.services.database.transact((db) =>
    inBatches(rows, (batch) => db.insertInto('recruits').values(batch).execute()),
  );
}

test('what was deleted has left the files when the call answers, and is in no later backup', async () => {
  const server = await onSqlite();
  const { ours, theirs } = await seedWorld(server);
  await mixRecruits(server, [ours, theirs]);
  for (const member of [ours.agent, ours.otherAgent, ours.removedAgent, ours.cover, ours.deputy])
    await member.call('deleteAccount');
  await ours.owner.call('updateProfile', { body: { displayName: 'An Unusual Name' } });
  await server.anonymous.call('sendMagicLink', { body: { email: ours.owner.email } });
  const [agencys, person] = [Object.values(ours.mark), [ours.owner.email, 'An Unusual Name']];
  expect(readable(server, [...agencys, ...person])).toEqual([...agencys, ...person]);

  await ours.owner.call('deleteAgency', { body: { name: ours.mark.agency } });
  expect(readable(server, agencys)).toEqual([]);
  await ours.owner.call('deleteAccount');
  expect(readable(server, person)).toEqual([]);

  await server.runJobs();
  expect(readdirSync(path.join(server.env.DATA_DIR, 'backups'))).toHaveLength(2);
  expect(readable(server, [...agencys, ...person, theirs.mark.agency])).toEqual([theirs.mark.agency]);
  expect((await theirs.owner.call('listCreators')).creators.length).toBeGreaterThan(0);
});

test('what release 0.1 deleted leaves the file at the next start', async () => {
  const server = await onSqlite();
  const { email } = await seedUser(server);
  await server.stop();
  const released = new Sqlite(path.join(server.env.DATA_DIR, 'agency.sqlite'));
  released.exec('delete from users; pragma user_version = 0').close();
  expect(readable(server, [email])).toEqual([email]);
  await server.resume();
  expect(readable(server, [email])).toEqual([]);
});

test('a deletion that was cut short leaves no way in, and is finished after a restart', async () => {
  const server = await freshServer({ onDisk: true });
  const owner = await seedAgency(server);
  await seedCreators(server, owner, [{ handle: 'demo_a', target: 100 }]);
  await server.write(owner.agencyId, closeAgency);
  await server.stop();
  await server.resume();
  expect(await owner.outcome('listCreators')).toBe('403 no_membership');
  expect(await owner.outcome('joinAgency', { body: { code: owner.inviteCode } })).toBe('404 invalid_code');
  await server.runJobs();
  expect(JSON.stringify(await everyRow(server))).not.toContain(owner.agencyId);
});

test('a neighbour keeps writing while a large agency is deleted', async () => {
  const server = await onSqlite();
  const [large, neighbour] = [await seedAgency(server), await seedAgency(server)];
  const creators = Array.from({ length: 1_000 }, (_, id) => ({ handle: `demo_${id}`, target: 100 }));
  await seedCreators(server, large, creators);
  const left = new Set();
  let deleting = true;
  const deletion = large
    .call('deleteAgency', { body: { name: 'Test Agency' } })
    .finally(() => (deleting = false));
  while (deleting) {
    const rows = await server.write(neighbour.agencyId, ({ db }) =>
      db.selectFrom('targets').select('month').execute(),
    );
    left.add(rows.length);
  }
  await deletion;
  expect([...left].filter((rows) => rows > 0 && rows < creators.length).length).toBeGreaterThan(2);
});
