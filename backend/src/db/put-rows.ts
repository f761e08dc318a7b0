import { setImmediate } from 'node:timers/promises';
import {
  PostgresIntrospector,
  sql,
  type CompiledQuery,
  type Insertable,
  type InsertQueryBuilder,
  type Kysely,
} from 'kysely';
import { slicesOf } from './batches';

type Row = Record<string, string | number | null>;
type AnyTables = Kysely<Record<string, Row>>;
type Insert = InsertQueryBuilder<Record<string, Row>, string, unknown>;

/** Makes the statement for a batch of rows. `finish` adds what follows the rows. */
type Compile = (insert: Insert, columns: string[], finish: (insert: Insert) => Insert) => Statements;
type Statements = (batch: Row[]) => CompiledQuery;

/** Building a long list of values costs more than running it, so each length is built once. */
const asValues: Compile = (insert, columns, finish) => {
  const byLength = new Map<number, CompiledQuery>();
  return (batch) => {
    const statement = byLength.get(batch.length) ?? finish(insert.values(batch)).compile();
    byLength.set(batch.length, statement);
    const parameters: unknown[] = [];
    for (const row of batch) for (const column of columns) parameters.push(row[column]);
    return { ...statement, parameters };
  };
};

/** The driver would write this itself, but only once the database is already waiting for it. */
function arrayText(values: unknown[]): string {
  const quoted = (text: string): string => `"${text.replace(/["\\]/g, '\\$&')}"`;
  return `{${values.map((value) => (typeof value === 'string' ? quoted(value) : String(value))).join()}}`;
}

/** PostgreSQL is slow to plan thousands of parameters, so a column travels as one array, or as its one value. */
const asArrays: Compile = (insert, columns, finish) => (batch) => {
  const selected = columns.map((column) => {
    const values = batch.map((row) => row[column]);
    if (values.every((value) => value === values[0])) return sql`${values[0]}`;
    const type = values.some((value) => typeof value === 'number') ? 'bigint' : 'text';
    return sql`unnest(${arrayText(values)}::${sql.raw(type)}[])`;
  });
  return finish(insert.columns(columns).expression(sql`select ${sql.join(selected)}`)).compile();
};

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
 * Inserts many distinct rows that all have the same columns, holding text, whole numbers or `null`. With
 * `key`, each replaces the stored row that has its key. Rows may come from a generator: the next batch is
 * then made while the database stores the last.
 */
export async function putRows<Tables, Table extends keyof Tables & string>(
  db: Kysely<Tables>,
  table: Table,
  rows: Iterable<Insertable<Tables[Table]>>,
  key?: (keyof Tables[Table] & string)[],
): Promise<void> {
  const compile = db.introspection instanceof PostgresIntrospector ? asArrays : asValues;
  const insert: Insert = (db as unknown as AnyTables).insertInto<string>(table);
  let statementFor: Statements | undefined;
  let storing: Promise<unknown> | undefined;
  for (const batch of slicesOf(rows as Iterable<Row>)) {
    const columns = Object.keys(batch[0] ?? {});
    statementFor ??= compile(insert, columns, (given) =>
      key ? replacing(given, table, key, columns) : given,
    );
    const statement = statementFor(batch);
    await storing;
    storing = db.executeQuery(statement);
    // A failure is thrown by the next `await storing`.
    storing.catch(() => undefined);
    await setImmediate();
  }
  await storing;
}
