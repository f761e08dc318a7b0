import { createHash } from 'node:crypto';
import { CompiledQuery, Kysely, PostgresDialect, sql } from 'kysely';
import pg from 'pg';
import type { Logger } from 'pino';
import { fairQueue } from '../fair-queue';
import type { Connections, Db } from './database';

const POOL_SIZE = 10;
/** The other connections stay free for sign-ins and whatever else belongs to no agency. */
const AGENCIES_AT_ONCE = 8;

// Every bigint and sum that we store or ask for is a safe JavaScript integer.
pg.types.setTypeParser(pg.types.builtins.INT8, Number);
pg.types.setTypeParser(pg.types.builtins.NUMERIC, Number);

function poolFor(connectionString: string, log: Logger): pg.Pool {
  const pool = new pg.Pool({ connectionString, max: POOL_SIZE, connectionTimeoutMillis: 20_000 });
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
  // Compiling a query over a large roster takes longer than running it.
  const neverCompile = CompiledQuery.raw('set jit = off');
  const dialect = new PostgresDialect({
    pool,
    async onCreateConnection(connection) {
      for (const setting of [useKeys, neverCompile]) await connection.executeQuery(setting);
    },
  });
  return new Kysely({ dialect });
}

/** Restoring a dump makes new tables, and restoring the files restarts PostgreSQL. */
async function readGeneration(db: Db): Promise<string> {
  const { rows } =
    await sql`select current_database(), 'agencies'::regclass::oid, pg_postmaster_start_time()`.execute(db);
  return createHash('sha256').update(JSON.stringify(rows)).digest('hex').slice(0, 16);
}

export function openPostgres(url: string, log: Logger): Connections {
  // Writers queue on their agency's row; with a pool of their own they cannot starve reads.
  const pool = poolFor(url, log);
  const reader = handleOn(pool);
  const writer = handleOn(poolFor(url, log));
  const inTurn = fairQueue(AGENCIES_AT_ONCE);
  let generation: string | undefined;
  return {
    kind: 'postgres',
    reader,
    transact(work, agencyId) {
      const run = (): ReturnType<typeof work> => writer.transaction().execute(work);
      return agencyId ? inTurn(agencyId, run) : run();
    },
    generation: async () => (generation ??= await readGeneration(reader)),
    admin: writer as Kysely<unknown>,
    pool,
    async close() {
      await writer.destroy();
      await pool.end();
    },
  };
}
