import type { ColumnBuilderCallback, CreateTableBuilder, Kysely } from 'kysely';
import type { DatabaseKind } from './database';

// Column habits that suit both databases: ids, days, ISO instants and JSON are `text`, flags are
// `integer` 0 or 1, and anything that can pass two billion is `bigint`.

export type Migration = (db: Kysely<unknown>, kind: DatabaseKind) => Promise<void>;

export const key: ColumnBuilderCallback = (column) => column.primaryKey().notNull();
export const required: ColumnBuilderCallback = (column) => column.notNull();

/** A required link to a row of `table`, deleted with it. */
export function belongsTo(table: string): ColumnBuilderCallback {
  return (column) => column.notNull().references(`${table}.id`).onDelete('cascade');
}

/** An optional link to a row of `table`, cleared when that row goes. */
export function refersTo(table: string): ColumnBuilderCallback {
  return (column) => column.references(`${table}.id`).onDelete('set null');
}

/** A table whose rows go when their agency does. */
export function agencyTable(db: Kysely<unknown>, name: string): CreateTableBuilder<string, string> {
  return db.schema.createTable(name).addColumn('agencyId', 'text', belongsTo('agencies'));
}

/** Use with `$call`: an `id` that counts up, for rows whose order matters. */
export function serialId(kind: DatabaseKind) {
  return <T extends string, C extends string>(
    table: CreateTableBuilder<T, C>,
  ): CreateTableBuilder<T, C | 'id'> =>
    kind === 'postgres'
      ? table.addColumn('id', 'bigserial', (column) => column.primaryKey())
      : table.addColumn('id', 'integer', (column) => column.primaryKey().autoIncrement());
}

export async function addIndex(db: Kysely<unknown>, table: string, ...columns: string[]): Promise<void> {
  await db.schema
    .createIndex([table, ...columns].join('_'))
    .on(table)
    .columns(columns)
    .execute();
}

export async function addUnique(db: Kysely<unknown>, table: string, ...columns: string[]): Promise<void> {
  await db.schema
    .createIndex([table, ...columns].join('_'))
    .on(table)
    .columns(columns)
    .unique()
    .execute();
}
