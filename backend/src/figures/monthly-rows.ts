import type { Month } from '@agency/core/calendar';
import { sql, type CompiledQuery } from 'kysely';
import { inBatches } from '../db/batches';
import type { Db } from '../db/database';
import type { FigureTables } from './tables';

type MonthlyTable = 'figures' | 'targets' | 'standings';
const IDENTITY = ['agencyId', 'creatorId', 'month'];
/** Building a wide insert costs more than running it, so a transaction builds each shape once. */
const statementsOf = new WeakMap<Db, Map<string, CompiledQuery>>();

/** Inserts or replaces rows of a table keyed by creator and month. No key may occur twice. */
export async function putMonthlyRows<T extends MonthlyTable>(
  db: Db,
  table: T,
  rows: readonly FigureTables[T][],
): Promise<void> {
  const columns = Object.keys(rows[0] ?? {}) as (keyof FigureTables[T] & string)[];
  const changing = columns.filter((column) => !IDENTITY.includes(column));
  const replaced = Object.fromEntries(changing.map((column) => [column, sql.ref(`excluded.${column}`)]));
  const statements = statementsOf.get(db) ?? new Map<string, CompiledQuery>();
  statementsOf.set(db, statements);
  await inBatches(rows, (batch) => {
    const shape = [table, batch.length, columns].join();
    const statement =
      statements.get(shape) ??
      db
        .insertInto<MonthlyTable>(table)
        .values(batch as FigureTables[MonthlyTable][])
        .onConflict((conflict) => conflict.columns(['creatorId', 'month']).doUpdateSet(replaced))
        .compile();
    statements.set(shape, statement);
    const parameters: unknown[] = [];
    for (const row of batch) for (const column of columns) parameters.push(row[column]);
    return db.executeQuery({ ...statement, parameters });
  });
}

export async function deleteMonthlyRows(
  db: Db,
  table: MonthlyTable,
  month: Month,
  creatorIds: readonly string[],
): Promise<void> {
  await inBatches(creatorIds, (batch) =>
    db.deleteFrom(table).where('creatorId', 'in', batch).where('month', '=', month).execute(),
  );
}
