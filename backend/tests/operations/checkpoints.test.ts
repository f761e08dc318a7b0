import { statSync } from 'node:fs';
import path from 'node:path';
import { sql } from 'kysely';
import { expect, onTestFinished, test } from 'vitest';
import { openSqlite } from '../../src/db/sqlite';
import { scratchFolder } from '../support/process';

const BYTES = 8_000_000;

test("a large write reaches SQLite's file after its commit, and the log is then used again", async () => {
  const file = path.join(scratchFolder(), 'agency.sqlite');
  const database = openSqlite(file);
  onTestFinished(() => database.close());
  await sql`create table padding (bytes blob)`.execute(database.admin);
  const write = () =>
    database.transact((db) => sql`insert into padding values (zeroblob(${BYTES}))`.execute(db));
  const pagesLeft = async () => {
    const [pages] = (await sql`pragma wal_checkpoint(NOOP)`.execute(database.admin)).rows;
    return pages.log - pages.checkpointed;
  };

  await write();
  expect(statSync(file).size).toBeLessThan(BYTES);
  await expect.poll(pagesLeft, { timeout: 60_000 }).toBe(0);
  expect(statSync(file).size).toBeGreaterThan(BYTES);

  await write();
  expect(statSync(`${file}-wal`).size).toBeLessThan(2 * BYTES);
  const { rows } = await sql`select sum(length(bytes)) as total from padding`.execute(database.reader);
  expect(rows).toEqual([{ total: 2 * BYTES }]);
});
