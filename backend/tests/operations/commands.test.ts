import { appendFileSync, mkdirSync, readdirSync } from 'node:fs';
import path from 'node:path';
import { sql } from 'kysely';
import { describe, expect, onTestFinished, test } from 'vitest';
import { MIGRATIONS } from '../../src/db/migrations';
import { clientFor } from '../support/client';
import { freshServer } from '../support/fresh-server';
import { cli, scratchFolder } from '../support/process';
import { reading, seedAgency, seedCreators } from '../support/seed';

async function installation(env = {}) {
  const server = await freshServer({ onDisk: true, now: new Date().toISOString(), env });
  const owner = await seedAgency(server, { plan: 'none' });
  const { today } = await owner.call('getAgency');
  await seedCreators(server, owner, [
    { handle: 'demo_a', target: 30_000, readings: [reading(today, 1_234)] },
  ]);
  return { server, owner, roster: await owner.call('listCreators') };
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

  test('one is made each day, and kept for 30', async () => {
    const server = await freshServer({ onDisk: true, env: SQLITE });
    const counts = [];
    for (const days of [0, 0, 1, 29, 1]) {
      server.clock.advance({ days });
      await server.runJobs();
      counts.push(backupsOf(server).length);
    }
    expect(counts).toEqual([1, 1, 2, 3, 3]);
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
