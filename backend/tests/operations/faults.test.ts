import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { constants, deflateRawSync } from 'node:zlib';
import Sqlite from 'better-sqlite3';
import { Zip } from 'fflate';
import { sql } from 'kysely';
import pg from 'pg';
import { describe, expect, onTestFinished, test } from 'vitest';
import { openPostgres } from '../../src/db/postgres';
import { openSqlite } from '../../src/db/sqlite';
import { exportOf, importFiles } from '../imports/exports';
import { consent, startWithPortal } from '../portal/test-portal';
import { freshServer } from '../support/fresh-server';
import { serveInProcess } from '../support/process';
import { seedAgency, seedCreators } from '../support/seed';

const CREATORS = 4_000;
const now = new Date().toISOString();
const today = now.slice(0, 10);
const month = now.slice(0, 7);

function bigExport(diamonds, length = CREATORS) {
  return exportOf(
    today,
    Array.from({ length }, (_, id) => ({ id, handle: `demo_${id}`, diamonds })),
  );
}

/** Returns a function that tells whether another process is inside a write transaction. */
async function writeWatcher({ DATABASE_URL, DATA_DIR }) {
  if (DATABASE_URL) {
    const client = new pg.Client(DATABASE_URL);
    await client.connect();
    onTestFinished(() => client.end());
    const writing =
      'select from pg_stat_activity where datname = current_database() and backend_xid is not null';
    return async () => (await client.query(writing)).rowCount > 0;
  }
  return () => {
    const database = new Sqlite(path.join(DATA_DIR, 'agency.sqlite'), { timeout: 0 });
    try {
      database.exec('begin immediate; rollback');
      return false;
    } catch {
      return true;
    } finally {
      database.close();
    }
  };
}

/** The same for a large batch of targets, which takes many short transactions. */
async function batchWatcher({ DATABASE_URL, DATA_DIR }) {
  const database = DATABASE_URL
    ? openPostgres(DATABASE_URL, console)
    : openSqlite(path.join(DATA_DIR, 'agency.sqlite'));
  onTestFinished(() => database.close());
  return () => database.reader.selectFrom('pendingBatches').select('id').executeTakeFirst();
}

/** Short transactions, such as claiming a job, do not count. */
async function wellInsideWrite(isWriting) {
  let streak = 0;
  await expect
    .poll(async () => (streak = (await isWriting()) ? streak + 1 : 0), { interval: 5, timeout: 60_000 })
    .toBeGreaterThan(7);
}

/** Serves the data from another process, kills it well inside a write that `act` starts, and resumes here. */
async function killDuring(server, act, watcher = writeWatcher) {
  await server.stop();
  const isWriting = await watcher(server.env);
  const process = await serveInProcess(server.env);
  const acknowledged = Promise.resolve(act()).then(
    () => true,
    () => false,
  );
  await wellInsideWrite(isWriting);
  await process.stop('SIGKILL');
  await server.resume();
  return acknowledged;
}

/** The different values that a field has across the roster. */
async function valuesOf(owner, field) {
  return [...new Set((await owner.call('listCreators')).creators.map((creator) => creator[field]))];
}

describe('a killed server keeps what it acknowledged and applies nothing by half', () => {
  test('during an import', async () => {
    const server = await freshServer({ now, onDisk: true });
    const owner = await seedAgency(server);
    await importFiles(owner, bigExport(100));
    const { id } = await owner.call('previewImport', { files: [bigExport(200)] });
    const acknowledged = await killDuring(server, () => owner.call('applyImport', { params: { id } }));
    expect(acknowledged ? [[200]] : [[100], [200]]).toContainEqual(await valuesOf(owner, 'diamonds'));
    await importFiles(owner, bigExport(300));
    expect(await valuesOf(owner, 'diamonds')).toEqual([300]);
  });

  test('during a bulk target change', async () => {
    const server = await freshServer({ now, onDisk: true });
    const owner = await seedAgency(server);
    const ids = await seedCreators(
      server,
      owner,
      Array.from({ length: CREATORS * 2 }, (_, id) => ({ handle: `demo_${id}` })),
    );
    const setAll = (diamondsTarget) =>
      owner.call('setTargets', {
        body: { month, targets: ids.map((creatorId) => ({ creatorId, diamondsTarget })) },
      });

    await server.stop();
    const process = await serveInProcess(server.env);
    await setAll(1_000);
    await process.stop('SIGKILL');
    await server.resume();
    expect(await valuesOf(owner, 'target')).toEqual([1_000]);

    const acknowledged = await killDuring(server, () => setAll(2_000), batchWatcher);
    expect(acknowledged ? [[2_000]] : [[1_000], [2_000]]).toContainEqual(await valuesOf(owner, 'target'));
  });

  test('during a sync, which is then taken up again', async () => {
    const { server, close } = await startWithPortal({ creators: CREATORS, now, onDisk: true });
    onTestFinished(close);
    const owner = await seedAgency(server);
    await owner.call('finishPortalConnection', { body: await consent(server, owner) });
    await killDuring(server, () => undefined);
    expect([0, CREATORS]).toContain((await owner.call('listCreators')).creators.length);

    server.clock.advance({ minutes: 20 });
    await server.runJobs();
    expect((await owner.call('listCreators')).creators).toHaveLength(CREATORS);
    expect((await owner.call('getAgency')).portalStatus).toBe('ok');
  });
});

test('asked to stop, the server finishes the write under way and exits cleanly', async () => {
  const server = await freshServer({ now, onDisk: true });
  const owner = await seedAgency(server);
  const { id } = await owner.call('previewImport', { files: [bigExport(100)] });
  await server.stop();
  const isWriting = await writeWatcher(server.env);
  const process = await serveInProcess(server.env);
  const applying = owner.outcome('applyImport', { params: { id } });
  await wellInsideWrite(isWriting);
  expect([await process.stop(), await applying]).toEqual([0, '200']);
});

async function fillDisk(server) {
  const run = (statement) => sql.raw(statement).execute(server.services.database.admin);
  await run('vacuum');
  await run('pragma max_page_count = 1');
  return () => run('pragma max_page_count = 1000000');
}

test('on a full disk, reads still work in a new month', async () => {
  const server = await freshServer({ now: '2027-04-30T12:00:00Z', onDisk: true, env: { DATABASE_URL: '' } });
  const owner = await seedAgency(server);
  const creators = Array.from({ length: 200 }, (_, id) => ({ handle: `demo_${id}`, target: 500 }));
  const [id] = await seedCreators(server, owner, creators);
  const freeDisk = await fillDisk(server);
  server.clock.advance({ days: 1 });
  for (const name of ['getAgency', 'listCreators', 'getCreator', 'getToday', 'getOverview', 'listAgents']) {
    expect(await owner.outcome(name, { params: { id } }), name).toBe('200');
  }
  expect(await owner.outcome('getHealth')).toBe('507 storage_full');
  await freeDisk();
  expect(await valuesOf(owner, 'target')).toEqual([500]);
});

test('a full disk gives a clear refusal, changes nothing, shows in the health check, and passes', async () => {
  const server = await freshServer({ now, onDisk: true, env: { DATABASE_URL: '' } });
  const owner = await seedAgency(server);
  const { id } = await owner.call('previewImport', { files: [bigExport(100)] });
  const freeDisk = await fillDisk(server);
  expect(await owner.outcome('applyImport', { params: { id } })).toBe('507 storage_full');
  expect(await valuesOf(owner, 'diamonds')).toEqual([]);
  expect(await owner.outcome('getHealth')).toBe('507 storage_full');
  await freeDisk();
  expect(await owner.outcome('getHealth')).toBe('200');
  await owner.call('applyImport', { params: { id } });
  expect(await valuesOf(owner, 'diamonds')).toEqual([100]);
});

/** A 3 MB workbook whose sheet unpacks to 3 GB, and claims to be tiny. */
function swellingWorkbook() {
  const block = deflateRawSync(Buffer.alloc(2 ** 24, ' '), { finishFlush: constants.Z_FULL_FLUSH });
  const parts = [];
  const zip = new Zip((_error, part) => parts.push(part));
  const sheet = { filename: 'xl/worksheets/sheet1.xml', size: 1_000, crc: 0, compression: 8 };
  zip.add(sheet);
  sheet.ondata(null, Buffer.concat([...new Array(192).fill(block), deflateRawSync('')]), true);
  zip.end();
  return { name: 'swelling.xlsx', bytes: Buffer.concat(parts) };
}

test('each limit is refused by name, under a cap on memory', async () => {
  const server = await freshServer({ now, onDisk: true });
  const owner = await seedAgency(server);
  const [creatorId] = await seedCreators(server, owner, [{ handle: 'demo_a' }]);
  await server.stop();
  const { pid } = await serveInProcess({ ...server.env, NODE_OPTIONS: '--max-old-space-size=256' });
  const refusal = async (name, input) => (await owner.send(name, input)).body.message;

  expect(await refusal('previewImport', { files: [swellingWorkbook()] })).toMatch(/100 MB|padded/);
  expect(
    await refusal('previewImport', { files: [{ name: 'big.csv', bytes: Buffer.alloc(11 * 2 ** 20, 'a') }] }),
  ).toContain('10 MB');
  expect(await refusal('previewImport', { files: [bigExport(1, 10_001)] })).toMatch(/10,?000/);
  expect(
    await refusal('setTargets', { body: { month, targets: [{ creatorId, diamondsTarget: 1e9 + 1 }] } }),
  ).toMatch(/1,?000,?000,?000/);
  expect(await refusal('updateAgency', { body: { name: 'a'.repeat(2 ** 21) } })).toContain('2 MB');
  const megabyte = 'a'.repeat(2 ** 20 - 1);
  const textFields = Object.fromEntries(Array.from({ length: 300 }, (_, field) => [field, megabyte]));
  expect(await refusal('previewImport', { body: textFields, files: [] })).toContain('field "file"');
  expect(await owner.outcome('getAgency')).toBe('200');

  const status = `/proc/${pid}/status`;
  if (existsSync(status))
    expect(Number(/VmHWM:\s+(\d+)/.exec(readFileSync(status, 'utf8'))[1]) / 1024).toBeLessThan(500);
});
