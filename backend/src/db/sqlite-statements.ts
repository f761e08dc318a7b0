import Sqlite from 'better-sqlite3';
import type { QueryResult } from 'kysely';

const KEPT_STATEMENTS = 300;

export interface Statement {
  sql: string;
  parameters: readonly unknown[];
}

export interface Opening {
  file: string;
  pragmas: readonly string[];
}

export interface Connection<Result = QueryResult<unknown>> {
  run(statement: Statement): Result;
  close(): unknown;
}

type Prepared = (parameters: readonly unknown[]) => QueryResult<unknown>;

function prepare(connection: Sqlite.Database, sql: string): Prepared {
  const statement = connection.prepare<unknown[], unknown[]>(sql);
  if (!statement.reader) {
    return (parameters) => ({ rows: [], numAffectedRows: BigInt(statement.run(parameters).changes) });
  }
  // The driver builds wide rows at half the speed at which JavaScript builds them from its raw arrays.
  const names = statement
    .raw()
    .columns()
    .map(({ name }) => name);
  // A parsed object holds its fields in place, which makes it quick to copy.
  const blank: Record<string, unknown> = JSON.parse(
    JSON.stringify(Object.fromEntries(names.map((name) => [name, null]))),
  );
  const toRow = (values: unknown[]): object => {
    const row = { ...blank };
    names.forEach((name, index) => (row[name] = values[index]));
    return row;
  };
  return (parameters) => ({ rows: statement.all(parameters).map(toRow) });
}

export function connect({ file, pragmas }: Opening): Connection {
  const connection = new Sqlite(file);
  for (const pragma of pragmas) connection.pragma(pragma);
  const kept = new Map<string, Prepared>();
  return {
    run({ sql, parameters }) {
      // On a full disk SQLite has rolled back by itself, and a second rollback would hide the cause.
      if (sql === 'rollback' && !connection.inTransaction) return { rows: [] };
      if (kept.size >= KEPT_STATEMENTS) kept.clear();
      const prepared = kept.get(sql) ?? prepare(connection, sql);
      kept.set(sql, prepared);
      return prepared(parameters);
    },
    close: () => connection.close(),
  };
}
