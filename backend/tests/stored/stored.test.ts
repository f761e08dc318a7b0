import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { gunzipSync } from 'node:zlib';
import Sqlite from 'better-sqlite3';
import { expect, test } from 'vitest';
import { migratorFor } from '../../src/db/migrate';
import { MIGRATIONS } from '../../src/db/migrations';
import { moveToPostgres } from '../../src/db/move-to-postgres';
import { openPostgres } from '../../src/db/postgres';
import { openSqlite } from '../../src/db/sqlite';
import { rebuildStandings } from '../../src/figures/standings';
import { clientFor } from '../support/client';
import { freshServer } from '../support/fresh-server';
import { createDatabase } from '../support/postgres';
import { scratchFolder } from '../support/process';

// Each fixture is a database of invented data, named after the last migration of the release that made it,
// with the answers that release gave. They are never made again.
const folder = path.join(import.meta.dirname, 'fixtures');
const formats = readdirSync(folder).flatMap((file) => file.match(/^.*(?=\.json$)/) ?? []);

function unpack(format) {
  const DATA_DIR = scratchFolder();
  writeFileSync(
    path.join(DATA_DIR, 'agency.sqlite'),
    gunzipSync(readFileSync(path.join(folder, `${format}.sqlite.gz`))),
  );
  return DATA_DIR;
}

function schemaIn(dataDir) {
  const database = new Sqlite(path.join(dataDir, 'agency.sqlite'), { readonly: true });
  const schema = database
    .prepare('select sql from sqlite_master where sql is not null order by name')
    .pluck()
    .all();
  database.close();
  return schema;
}

/** A roster comes in no particular order, and its version is new at every start. */
function inOrder({ version, ...reply }) {
  return reply.creators
    ? { ...reply, creators: reply.creators.toSorted((a, b) => a.id.localeCompare(b.id)) }
    : reply;
}

test("today's format has a fixture (make.ts makes one)", () => {
  expect(formats).toContain(Object.keys(MIGRATIONS).at(-1));
});

/** The fixture's rows in a PostgreSQL database that has only that format's migrations. */
async function onPostgres(format, dataDir) {
  const url = await createDatabase(process.env.TEST_CLUSTER_URL);
  const [from, to] = [openSqlite(path.join(dataDir, 'agency.sqlite')), openPostgres(url, console)];
  await migratorFor(to).migrateTo(format);
  await moveToPostgres(from, to);
  await Promise.all([from.close(), to.close()]);
  return url;
}

test.each(formats)(
  'a database in format %s gives its answers, also with standings rebuilt',
  async (format) => {
    const { now, answers } = JSON.parse(readFileSync(path.join(folder, `${format}.json`), 'utf8'));
    const DATA_DIR = unpack(format);
    const DATABASE_URL = process.env.TEST_CLUSTER_URL ? await onPostgres(format, DATA_DIR) : '';
    const server = await freshServer({ now, onDisk: true, env: { DATA_DIR, DATABASE_URL } });
    const expectAnswers = async () => {
      for (const { token, name, input, reply } of answers) {
        const answer = await clientFor(server, { token }).call(name, input);
        expect(inOrder(answer), name).toMatchObject(inOrder(reply));
      }
    };
    await expectAnswers();
    const agencies = await server.services.database.reader.selectFrom('agencies').select('id').execute();
    for (const { id } of agencies) await server.write(id, rebuildStandings);
    await expectAnswers();
  },
);

// A released migration that was edited would leave old and new installations with different tables.
test.each(formats)('format %s migrates to the tables of a new installation', async (format) => {
  const DATA_DIR = unpack(format);
  await freshServer({ onDisk: true, env: { DATA_DIR, DATABASE_URL: '' } });
  const fresh = await freshServer({ onDisk: true, env: { DATABASE_URL: '' } });
  expect(schemaIn(DATA_DIR)).toEqual(schemaIn(fresh.env.DATA_DIR));
});
