import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { gunzipSync } from 'node:zlib';
import Sqlite from 'better-sqlite3';
import { expect, test } from 'vitest';
import { MIGRATIONS } from '../../src/db/migrations';
import { rebuildStandings } from '../../src/figures/standings';
import { clientFor } from '../support/client';
import { freshServer } from '../support/fresh-server';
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

test("today's format has a fixture (make.ts makes one)", () => {
  expect(formats).toContain(Object.keys(MIGRATIONS).at(-1));
});

test.each(formats)('a database in format %s opens whole', async (format) => {
  const { now, answers } = JSON.parse(readFileSync(path.join(folder, `${format}.json`), 'utf8'));
  const DATA_DIR = unpack(format);
  const server = await freshServer({ now, onDisk: true, env: { DATA_DIR, DATABASE_URL: '' } });
  const agencies = await server.services.database.reader.selectFrom('agencies').select('id').execute();
  for (const { id } of agencies) await server.write(id, rebuildStandings);
  for (const { token, name, input, reply } of answers) {
    expect(await clientFor(server, { token }).call(name, input), name).toMatchObject(reply);
  }

  // A released migration that was edited would leave old and new installations with different tables.
  const fresh = await freshServer({ onDisk: true, env: { DATABASE_URL: '' } });
  expect(schemaIn(DATA_DIR)).toEqual(schemaIn(fresh.env.DATA_DIR));
});
