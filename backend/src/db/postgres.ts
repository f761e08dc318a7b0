import { CompiledQuery, Kysely, PostgresDialect } from 'kysely';
import pg from 'pg';
import type { Logger } from 'pino';
import type { Database, Db } from './database';

// Every bigint and sum that we store or ask for is a safe JavaScript integer.
pg.types.setTypeParser(pg.types.builtins.INT8, Number);
pg.types.setTypeParser(pg.types.builtins.NUMERIC, Number);

function poolFor(connectionString: string, log: Logger): pg.Pool {
  const pool = new pg.Pool({ connectionString, max: 10, connectionTimeoutMillis: 20_000 });
  // Without listeners, a connection that drops would end the process.
  pool.on('error', () => undefined);
  pool.on('connect', (client) =>
    client.on('error', (error) => log.warn({ cause: error.message }, 'Lost a database connection')),
  );
  return pool;
}

function handleOn(pool: pg.Pool): Db {
  // A month that is newer than PostgreSQL's statistics looks like one row to it. It would keep that
  // month's rows in memory and walk them all for each creator, instead of using the key.
  const useKeys = CompiledQuery.raw('set enable_material = off');
  const dialect = new PostgresDialect({
    pool,
    async onCreateConnection(connection) {
      await connection.executeQuery(useKeys);
    },
  });
  return new Kysely({ dialect });
}

export function openPostgres(url: string, log: Logger): Database {
  // Writers queue on their agency's row; with a pool of their own they cannot starve reads.
  const pool = poolFor(url, log);
  const reader = handleOn(pool);
  const writer = handleOn(poolFor(url, log));
  return {
    kind: 'postgres',
    reader,
    transact: (work) => writer.transaction().execute(work),
    admin: writer as Kysely<unknown>,
    pool,
    async close() {
      await writer.destroy();
      await pool.end();
    },
  };
}
