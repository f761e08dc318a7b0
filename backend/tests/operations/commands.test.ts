import { appendFileSync, mkdirSync, readdirSync } from 'node:fs';
import path from 'node:path';
import { sql } from 'kysely';
import { describe, expect, onTestFinished, test } from 'vitest';
import { MIGRATIONS } from '../../src/db/migrations';
import { clientFor } from '../support/client';
import { freshServer } from '../support/fresh-server';
import { freePort } from '../support/postgres';
import { cli, scratchFolder, serveInProcess } from '../support/process';
import { reading, seedAgency, seedCreators } from '../support/seed';

async function installation(env = {}) {
  const server = await freshServer({ onDisk: true, now: new Date().toISOString(), env });
  const owner = await seedAgency(server, { plan: 'none' });
  const { today } = await owner.call('getAgency');
  await seedCreators(server, owner, [
    { handle: 'demo_a', target: 30_000, readings: [reading(today, 1_234)] },
  ]);
  return { server, owner, roster: { ...(await owner.call('listCreators')), version: expect.any(String) } };
}

test('--help lists the commands', async () => {
  expect((await cli({}, '--help')).output).toMatch(
    /serve[^]*backup[^]*restore[^]*rebuild-standings[^]*grant-plan[^]*sign-in-link/,
  );
});

test('commands work beside a running server', async () => {
  const { server, owner, roster } = await installation();
  expect((await cli(server.env, 'grant-plan', owner.email, '--seats', '31')).output).toContain(
    'from 1 to 30',
  );
  await cli(server.env, 'grant-plan', owner.email, '--seats', '7');
  expect(await owner.call('getAgency')).toMatchObject({ subscriptionState: 'active', seatsPaid: 7 });

  const token = (await cli(server.env, 'sign-in-link', owner.email)).output.split('#token=')[1];
  await server.write(owner.agencyId, ({ db }) => db.updateTable('standings').set({ diamonds: 1 }).execute());
  await cli(server.env, 'rebuild-standings');
  const linked = clientFor(server, await server.anonymous.call('exchangeMagicLink', { body: { token } }));
  expect(await linked.call('listCreators')).toEqual(roster);
});

test('a running server keeps a second one and a move off its SQLite folder, and a killed one does not', async () => {
  const env = { DATA_DIR: scratchFolder(), PORT: String(await freePort()) };
  const first = await serveInProcess(env);
  const refused = {
    code: 1,
    output: `A server is already running on DATA_DIR (${env.DATA_DIR}). Stop it first.`,
  };
  expect(await cli({ ...env, PORT: '0' }, 'serve', '--api-only')).toEqual(refused);
  const DATABASE_URL = `postgres://127.0.0.1:${env.PORT}/agency`;
  expect(await cli({ ...env, DATABASE_URL }, 'move-to-postgres')).toEqual(refused);
  await first.stop('SIGKILL');
  await serveInProcess(env);
});

test('a mistyped data folder is not taken for a new installation', async () => {
  expect(await cli({ DATA_DIR: scratchFolder() }, 'rebuild-standings')).toMatchObject({
    code: 1,
    output: expect.stringContaining('There is no database'),
  });
});

test('a database from a newer release is refused', async () => {
  const { server } = await installation();
  await sql`insert into kysely_migration values ('999-future', '2030-01-01')`.execute(
    server.services.database.admin,
  );
  await server.stop();
  await expect(server.resume()).rejects.toThrow('written by a newer release');
});

describe('backups of SQLite', () => {
  const SQLITE = { DATABASE_URL: '' };
  const backupsOf = (server) =>
    readdirSync(path.join(server.env.DATA_DIR, 'backups')).filter((name) => name.endsWith('.gz'));

  test('one restores into a new folder with the same data and working secrets', async () => {
    const { server, owner, roster } = await installation(SQLITE);
    const sealed = await server.services.secrets.seal('a portal token');
    const backup = (await cli(server.env, 'backup')).output;
    expect((await cli(server.env, 'restore', backup)).output).toContain('exists already');

    const env = { ...SQLITE, DATA_DIR: scratchFolder() };
    expect((await cli(env, 'restore', backup)).code).toBe(0);
    const restored = await freshServer({ onDisk: true, clock: server.clock, env });
    expect(await clientFor(restored, { token: owner.token }).call('listCreators')).toEqual(roster);
    expect(await restored.services.secrets.unseal(sealed)).toBe('a portal token');

    appendFileSync(backup, 'damage');
    expect((await cli({ DATA_DIR: scratchFolder() }, 'restore', backup)).output).toContain(
      'does not match its checksum',
    );
  });

  test('one is made each day, and a clock that is far ahead deletes none and stops none', async () => {
    const server = await freshServer({ onDisk: true, env: SQLITE });
    const counts = [];
    for (const days of [0, 0, 1, 400, -399.9, 1]) {
      server.clock.advance({ days });
      await server.runJobs();
      counts.push(backupsOf(server).length);
    }
    expect(counts).toEqual([1, 1, 2, 3, 4, 5]);
  });

  test.each([
    ['older than 30 days go, beyond the newest 30', '20260101', 30],
    ['of the last 30 days all stay', '20270401', 41],
  ])('those %s', async (_rule, day, kept) => {
    const server = await freshServer({ onDisk: true, env: SQLITE });
    const names = Array.from({ length: 40 }, (_, index) => `agency-${day}T12${10 + index}00000Z.sqlite.gz`);
    for (const name of names) appendFileSync(path.join(server.env.DATA_DIR, 'backups', name), '');
    await server.runJobs();
    expect(backupsOf(server).sort().slice(0, -1)).toEqual(names.slice(41 - kept));
  });

  test('after a restore, no version of the lost roster is taken for the present one', async () => {
    const { server, owner, roster } = await installation(SQLITE);
    const setTarget = (client, diamondsTarget) =>
      client.call('setTargets', {
        body: { month: roster.month, targets: [{ creatorId: roster.creators[0].id, diamondsTarget }] },
      });
    const env = { ...SQLITE, DATA_DIR: scratchFolder() };
    await cli(env, 'restore', (await cli(server.env, 'backup')).output);
    await setTarget(owner, 111);
    const headers = { 'if-none-match': (await owner.send('listCreators')).headers.get('etag') };

    const restored = clientFor(await freshServer({ onDisk: true, clock: server.clock, env }), {
      token: owner.token,
    });
    await setTarget(restored, 999);
    expect((await restored.call('listCreators', { headers })).creators).toMatchObject([{ target: 999 }]);
  });

  test('one clears what a killed one left behind, and nothing else', async () => {
    const server = await freshServer({ onDisk: true, env: SQLITE });
    const folder = path.join(server.env.DATA_DIR, 'backups');
    const [killed, ...others] = [
      '.partial-20270409T120000000Z-a',
      '.partial-20270410T115900000Z-b',
      '0 mine',
    ];
    for (const name of [killed, ...others]) mkdirSync(path.join(folder, name, 'copy'), { recursive: true });
    await server.runJobs();
    expect(
      readdirSync(folder)
        .filter((name) => !name.startsWith('agency-'))
        .sort(),
    ).toEqual(others);
  });

  test('one is made before a migration, and a failed migration changes nothing', async () => {
    const { server, owner, roster } = await installation(SQLITE);
    await server.stop();
    onTestFinished(() => void delete MIGRATIONS['998-faulty']);
    MIGRATIONS['998-faulty'] = async (db) => {
      await db.schema.dropTable('standings').execute();
      throw new Error('half way');
    };
    await expect(server.resume()).rejects.toThrow('half way');
    expect(backupsOf(server)).toHaveLength(1);
    delete MIGRATIONS['998-faulty'];
    await server.resume();
    expect(await owner.call('listCreators')).toEqual(roster);
  });
});
