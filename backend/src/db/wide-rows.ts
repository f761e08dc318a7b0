import { sql, type SelectQueryBuilder } from 'kysely';
import { mapInBatches } from './batches';
import type { Reader } from './database';
import { isPostgres } from './dialect';

/**
 * Selects many columns of many rows, and hands each row's values to `rowOf` in the order of `columns`. From SQLite a
 * row comes as one JSON array, which costs half of what its driver does for thirty columns.
 */
export async function wideRows<Tables, From extends keyof Tables, Values extends unknown[], Row>(
  db: Reader,
  query: SelectQueryBuilder<Tables, From, object>,
  columns: readonly string[],
  rowOf: (values: Values) => Row,
): Promise<Row[]> {
  const refs = columns.map((column) => sql.ref(column));
  if (isPostgres(db)) {
    const rows = await query.select(refs.map((ref, index) => ref.as(`c${index}`))).execute();
    return mapInBatches(rows, (row) => rowOf(Object.values(row) as Values));
  }
  const rows = await query
    .select(sql<string>`json_array(${sql.join(refs)})`.as('json'))
    .$castTo<{ json: string }>()
    .execute();
  return mapInBatches(rows, ({ json }) => rowOf(JSON.parse(json) as Values));
}
