import { sql, type Kysely } from 'kysely';
import { SetupError } from '../config/config';
import type { Connections } from './database';
import { tablesParentsFirst } from './sqlite-tables';

type Row = Record<string, unknown>;
type AnyTables = Kysely<Record<string, Row>>;

const PAGE = 500;

async function copyTable(source: AnyTables, target: AnyTables, table: string): Promise<number> {
  let copied = 0;
  for (let position: unknown = -1; ;) {
    const page = await source
      .selectFrom(table)
      .selectAll()
      .select('rowid as _position')
      .where('rowid', '>', position)
      .orderBy('rowid')
      .limit(PAGE)
      .execute();
    if (page.length === 0) return copied;
    position = page.at(-1)?.['_position'];
    await target
      .insertInto(table)
      .values(page.map(({ _position, ...row }) => row))
      .execute();
    copied += page.length;
  }
}

/** Copied rows keep their ids, so each counter has to start above them. */
async function advanceCounters(target: AnyTables, tables: string[]): Promise<void> {
  for (const { name, columns } of await target.introspection.getTables()) {
    for (const column of tables.includes(name) ? columns.filter((each) => each.isAutoIncrementing) : []) {
      await sql`select setval(pg_get_serial_sequence(${`"${name}"`}, ${column.name}), max(${sql.ref(column.name)}))
        from ${sql.table(name)}`.execute(target);
    }
  }
}

/** Copies every row of one moment into an empty, migrated database, all or nothing. Returns their number. */
export function moveToPostgres(sqlite: Connections, postgres: Connections): Promise<number> {
  return (sqlite.admin as AnyTables).transaction().execute((source) =>
    (postgres.admin as AnyTables).transaction().execute(async (target) => {
      if (await target.selectFrom('users').select('id').limit(1).executeTakeFirst()) {
        throw new SetupError('That PostgreSQL database already has accounts. Name an empty one.');
      }
      const tables = (await tablesParentsFirst(source)).map(({ name }) => name);
      let copied = 0;
      for (const table of tables) {
        // A server that was started on the empty database has left its own secret and jobs there.
        await target.deleteFrom(table).execute();
        copied += await copyTable(source, target, table);
      }
      await advanceCounters(target, tables);
      return copied;
    }),
  );
}
