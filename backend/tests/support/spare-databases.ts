import pg from 'pg';
import { createDatabase } from './postgres';

// Emptying a database is much quicker than copying the template, so a process uses its own again.

const SCHEMA = `select (select count(*) from pg_depend) as objects, max(xmin::text::bigint) as altered,
  (select count(*) from kysely_migration) as migrations from pg_class`;
const spare = [];

async function copyTemplate() {
  const url = await createDatabase(process.env.TEST_CLUSTER_URL, process.env.TEST_TEMPLATE);
  const client = new pg.Client(url).on('error', () => undefined);
  await client.connect();
  const schema = async () => JSON.stringify((await client.query(SCHEMA)).rows);
  const migrated = await schema();
  const tables = await client.query(
    `select tablename from pg_tables where schemaname = 'public' and tablename not like 'kysely%'`,
  );
  const deletions = tables.rows.map(({ tablename }) => `delete from "${tablename}"`);
  const database = {
    url,
    /** One whose tables a test has altered, or whose connections it has cut, is not used again. */
    async giveBack() {
      if ((await schema().catch(() => '')) !== migrated) return client.end();
      await client.query(['set session_replication_role = replica', ...deletions].join(';'));
      spare.push(database);
    },
  };
  return database;
}

/** An empty, migrated database on the test cluster. */
export async function borrowDatabase() {
  return spare.pop() ?? copyTemplate();
}
