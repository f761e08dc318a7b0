import { sql, type Insertable, type InsertQueryBuilder, type Kysely } from 'kysely';
import { inBatches } from './batches';

type AnyTables = Record<string, Record<string, unknown>>;
type Insert = InsertQueryBuilder<AnyTables, string, unknown>;

/** A row that would not change is left alone, which spares its page and its index entries. */
function replacing(insert: Insert, table: string, key: string[], columns: string[]): Insert {
  const changing = columns.filter((column) => !key.includes(column));
  const valuesIn = (source: string): unknown => sql.join(changing.map((name) => sql.id(source, name)));
  return insert.onConflict((conflict) =>
    conflict
      .columns(key)
      .doUpdateSet(Object.fromEntries(changing.map((name) => [name, sql.id('excluded', name)])))
      .where(sql<boolean>`(${valuesIn(table)}) is distinct from (${valuesIn('excluded')})`),
  );
}

/**
 * Inserts many distinct rows that all have the same columns. With `key`, each replaces the stored row that
 * has its key.
 */
export async function putRows<Tables, Table extends keyof Tables & string>(
  db: Kysely<Tables>,
  table: Table,
  rows: readonly Insertable<Tables[Table]>[],
  key?: (keyof Tables[Table] & string)[],
): Promise<void> {
  await inBatches(rows as readonly Record<string, unknown>[], (batch) => {
    const insert = (db as unknown as Kysely<AnyTables>).insertInto<string>(table).values(batch);
    return (key ? replacing(insert, table, key, Object.keys(batch[0] ?? {})) : insert).execute();
  });
}
