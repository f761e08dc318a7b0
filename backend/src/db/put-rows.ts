import { sql, type Insertable, type InsertQueryBuilder, type Kysely, type RawBuilder } from 'kysely';
import { inBatches } from './batches';
import { isPostgres } from './dialect';

type Row = Record<string, unknown>;
type AnyTables = Record<string, Row>;
type Insert = InsertQueryBuilder<AnyTables, string, unknown>;

/** From this width, PostgreSQL reads a batch as one JSON parameter faster than it plans a parameter for each value. */
const MANY_COLUMNS = 8;

/** PostgreSQL refuses JSON that holds half of a surrogate pair, as a name that was cut short may. */
function wellFormed(_key: string, value: unknown): unknown {
  return typeof value === 'string' ? value.toWellFormed() : value;
}

function unpacked(table: string, columns: string[], rows: Row[]): RawBuilder<unknown> {
  return sql`select ${sql.join(columns.map((name) => sql.id(name)))}
    from json_populate_recordset(null::${sql.table(table)}, ${JSON.stringify(rows, wellFormed)})`;
}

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
  const columns = Object.keys(rows[0] ?? {});
  const asJson = columns.length >= MANY_COLUMNS && isPostgres(db);
  const insert = (db as unknown as Kysely<AnyTables>).insertInto<string>(table);
  await inBatches(rows as readonly Row[], (batch) => {
    const filled = asJson
      ? insert.columns(columns).expression(unpacked(table, columns, batch))
      : insert.values(batch);
    return (key ? replacing(filled, table, key, columns) : filled).execute();
  });
}
