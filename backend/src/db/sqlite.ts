import { randomBytes } from 'node:crypto';
import { setImmediate, setTimeout } from 'node:timers/promises';
import Sqlite from 'better-sqlite3';
import {
  CompiledQuery,
  Kysely,
  SqliteAdapter,
  SqliteDialect,
  SqliteDriver,
  type DatabaseConnection,
  type SqliteDatabase,
  type SqliteStatement,
} from 'kysely';
import { fairQueue } from '../fair-queue';
import type { Database, Db } from './database';
import { startCheckpoints } from './sqlite-checkpoints';

const KEPT_STATEMENTS = 300;
const LOCK_TRIES = 1_000;
const LOCK_PAUSE_MS = 20;

/** Takes the write lock at the start, so an operator command beside the server waits instead of failing. */
class ImmediateDriver extends SqliteDriver {
  constructor(private readonly handle: SqliteDatabase & Pick<Sqlite.Database, 'inTransaction'>) {
    super({ database: handle });
  }

  override async beginTransaction(connection: DatabaseConnection): Promise<void> {
    for (let tries = 1; ; tries++) {
      try {
        await connection.executeQuery(CompiledQuery.raw('begin immediate'));
        return;
      } catch (error) {
        const isBusy = error instanceof Sqlite.SqliteError && error.code.startsWith('SQLITE_BUSY');
        if (!isBusy || tries === LOCK_TRIES) throw error;
        await setTimeout(LOCK_PAUSE_MS);
      }
    }
  }

  /** On a full disk SQLite has rolled back by itself, and a second rollback would hide the cause. */
  override async rollbackTransaction(connection: DatabaseConnection): Promise<void> {
    if (this.handle.inTransaction) await super.rollbackTransaction(connection);
  }
}

/** Makes Kysely run migrations in a transaction, so that a failed one leaves nothing behind. */
class TransactionalAdapter extends SqliteAdapter {
  override get supportsTransactionalDdl(): boolean {
    return true;
  }
}

/** The driver builds wide rows at half the speed at which JavaScript builds them from its raw arrays. */
function prepare(connection: Sqlite.Database, text: string): SqliteStatement {
  const statement = connection.prepare<unknown[], unknown[]>(text);
  if (!statement.reader) return statement;
  const names = statement
    .raw()
    .columns()
    .map(({ name }) => name);
  const blank = Object.fromEntries<unknown>(names.map((name) => [name, null]));
  const toRow = (values: unknown[]): object => {
    const row = { ...blank };
    names.forEach((name, index) => (row[name] = values[index]));
    return row;
  };
  const all = (parameters: readonly unknown[]): object[] => statement.all(parameters).map(toRow);
  return {
    reader: true,
    all,
    iterate: (parameters) => all(parameters).values(),
    run: (parameters) => statement.run(parameters),
  };
}

function connect(connection: Sqlite.Database): Db {
  const statements = new Map<string, SqliteStatement>();
  const handle = {
    close: () => connection.close(),
    get inTransaction(): boolean {
      return connection.inTransaction;
    },
    prepare(text: string): SqliteStatement {
      if (statements.size >= KEPT_STATEMENTS) statements.clear();
      const statement = statements.get(text) ?? prepare(connection, text);
      statements.set(text, statement);
      return statement;
    },
  };
  const dialect = new SqliteDialect({ database: handle });
  dialect.createDriver = () => new ImmediateDriver(handle);
  dialect.createAdapter = () => new TransactionalAdapter();
  return new Kysely({ dialect });
}

export function openSqlite(file: string): Database {
  const connection = new Sqlite(file);
  connection.pragma('journal_mode = WAL');
  // What was acknowledged survives a power cut too.
  connection.pragma('synchronous = FULL');
  connection.pragma('foreign_keys = ON');
  // Room for a large import's changed pages, and for the undo logs of its statements, which otherwise go to disk.
  connection.pragma('cache_size = -48000');
  connection.pragma('temp_store = MEMORY');
  // SQLite's own wait for a lock would stop the event loop, so the driver above does the waiting.
  connection.pragma('busy_timeout = 1');
  const stopCheckpoints = startCheckpoints(connection);
  const writer = connect(connection);
  // A second connection keeps reads going while a long write holds the first.
  const reader = connection.memory ? writer : connect(new Sqlite(file, { readonly: true }));
  const inTurn = fairQueue(1);
  const generation = randomBytes(8).toString('hex');
  return {
    kind: 'sqlite',
    file: connection.memory ? undefined : file,
    reader,
    transact: (work, agencyId = '') =>
      inTurn(agencyId, async () => {
        await setImmediate();
        return writer.transaction().execute(work);
      }),
    generation: async () => generation,
    admin: writer as Kysely<unknown>,
    async close() {
      await stopCheckpoints();
      if (reader !== writer) await reader.destroy();
      await writer.destroy();
    },
  };
}
