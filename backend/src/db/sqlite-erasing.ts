import { setTimeout } from 'node:timers/promises';
import { sql, type Kysely, type RawBuilder } from 'kysely';
import type { Database } from './database';
import { LOCK_WAIT } from './sqlite';
import { tablesParentsFirst } from './sqlite-tables';
import type { Tables } from './tables/all';

const TURN_MS = 20;
const MOST_ROWS_IN_A_TURN = 4_096;
/** These grow with every agency, and keep no words in an index. */
const LONG_TABLES: (keyof Tables)[] = ['creators', 'threads', 'messages', 'notes', 'recruits'];
const LOG_TRIES = 240;
const LOG_PAUSE_MS = 250;

/** Runs `work` with a setting changed. No other write can come between, since it holds the one connection. */
function withPragma<T>(
  { admin }: Pick<Database, 'admin'>,
  [changed, usual]: [string, string],
  work: (db: Kysely<unknown>) => Promise<T>,
): Promise<T> {
  return admin.connection().execute(async (db) => {
    await sql.raw(`pragma ${changed}`).execute(db);
    try {
      return await work(db);
    } finally {
      await sql.raw(`pragma ${usual}`).execute(db);
    }
  });
}

/** Repeats a statement until it meets fewer rows than it was allowed. Others have their turns in between. */
async function inShortTurns(
  database: Database,
  statementFor: (rows: number) => RawBuilder<unknown>,
): Promise<void> {
  // A row may hold a few numbers or a whole import, so the batch grows for as long as a turn stays short.
  for (let rows = 1, more = true; more;) {
    more = await database.transact(async (db) => {
      const start = performance.now();
      const wasFull = Number((await statementFor(rows).execute(db)).numAffectedRows) === rows;
      if (performance.now() - start < TURN_MS) rows = Math.min(rows * 2, MOST_ROWS_IN_A_TURN);
      return wasFull;
    }, 'erasing');
  }
}

export async function deleteInTurns(database: Database, agencyId: string): Promise<void> {
  for (const { name, columns } of (await tablesParentsFirst(database.admin)).reverse()) {
    if (!columns.some((column) => column.name === 'agencyId')) continue;
    const table = sql.table(name);
    await inShortTurns(
      database,
      (rows) => sql`delete from ${table} where rowid in
        (select rowid from ${table} where "agencyId" = ${agencyId} limit ${rows})`,
    );
  }
}

/** Moves the rows up to `last` from the table's start to its end, which frees the pages that they were on. */
function rewriteInTurns(database: Database, name: keyof Tables, last: number): Promise<void> {
  const table = sql.table(name);
  const span = sql`(select max(rowid) from ${table}) - (select min(rowid) from ${table}) + 1`;
  return inShortTurns(
    database,
    (rows) => sql`update ${table} set rowid = rowid + ${span} where rowid in
      (select rowid from ${table} where rowid <= ${last} order by rowid limit ${rows})`,
  );
}

function rewriteAtOnce(database: Database, name: keyof Tables): Promise<void> {
  const table = sql.table(name);
  // With foreign keys on, emptying the table would take its rows' children along.
  return withPragma(database, ['foreign_keys = OFF', 'foreign_keys = ON'], (connection) =>
    connection.transaction().execute(async (db) => {
      await sql`create table kept as select * from ${table}`.execute(db);
      await sql`delete from ${table}`.execute(db);
      await sql`insert into ${table} select * from kept`.execute(db);
      await sql`drop table kept`.execute(db);
    }),
  );
}

/** The log holds earlier states of each page. A backup that is under way keeps it from being emptied. */
async function emptyLog(database: Database): Promise<void> {
  for (let tries = 0; tries < LOG_TRIES; tries++) {
    const { rows } = await withPragma(database, [`busy_timeout = ${TURN_MS}`, LOCK_WAIT], (db) =>
      sql<{ busy: number }>`pragma wal_checkpoint(TRUNCATE)`.execute(db),
    );
    if (rows[0]?.busy === 0) return;
    await setTimeout(LOG_PAUSE_MS);
  }
  throw new Error('Another program keeps reading the database, so its log could not be emptied');
}

/**
 * Leaves nothing in the database's files of the rows that were deleted from these tables. SQLite overwrites a
 * deleted row and a freed page, but not the copy that stays behind when it moves a row to another page.
 */
export async function wipeDeleted(database: Database, tables: readonly (keyof Tables)[]): Promise<void> {
  if (!database.file) return;
  for (const name of tables) {
    const size = sql<{
      count: number;
      last: number;
    }>`select count(*) as count, max(rowid) as last from ${sql.table(name)}`;
    const { count = 0, last = 0 } = (await size.execute(database.admin)).rows[0] ?? {};
    if (count > MOST_ROWS_IN_A_TURN && LONG_TABLES.includes(name)) await rewriteInTurns(database, name, last);
    else await rewriteAtOnce(database, name);
  }
  await emptyLog(database);
}

/** Release 0.1 overwrote nothing, so its file is rebuilt once. `user_version` records that. */
export async function wipeEarlierDeletions(database: Pick<Database, 'admin'>): Promise<void> {
  const { rows } = await sql<{ user_version: number }>`pragma user_version`.execute(database.admin);
  if (rows[0]?.user_version !== 0) return;
  await withPragma(database, ['temp_store = FILE', 'temp_store = MEMORY'], async (db) => {
    await sql`vacuum`.execute(db);
    await sql`pragma user_version = 1`.execute(db);
    await sql`pragma wal_checkpoint(TRUNCATE)`.execute(db);
  });
}
