import { Kysely, PostgresIntrospector, sql, type RawBuilder } from 'kysely';
import type { Reader } from './database';

/** Columns as the text of one JSON array. For a wide row, parsing that costs half of what a driver does per column. */
export function jsonRow(db: Reader, columns: readonly string[]): RawBuilder<string> {
  const values = sql.join(columns.map((column) => sql.ref(column)));
  const isPostgres = db instanceof Kysely && db.introspection instanceof PostgresIntrospector;
  return isPostgres ? sql`json_build_array(${values})::text` : sql`json_array(${values})`;
}
