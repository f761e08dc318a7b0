import type { Month } from '@agency/core/calendar';
import { sql } from 'kysely';
import { inBatches } from '../db/batches';
import type { Db } from '../db/database';
import type { FigureTables } from './tables';

type MonthlyTable = 'figures' | 'targets' | 'standings';
const IDENTITY = ['agencyId', 'creatorId', 'month'];

/** Inserts or replaces rows of a table keyed by creator and month. No key may occur twice. */
export async function putMonthlyRows<T extends MonthlyTable>(
  db: Db,
  table: T,
  rows: readonly FigureTables[T][],
): Promise<void> {
  const changing = Object.keys(rows[0] ?? {}).filter((column) => !IDENTITY.includes(column));
  const replaced = Object.fromEntries(changing.map((column) => [column, sql.ref(`excluded.${column}`)]));
  await inBatches<FigureTables[MonthlyTable], unknown>(rows, (batch) =>
    db
      .insertInto<MonthlyTable>(table)
      .values(batch)
      .onConflict((conflict) => conflict.columns(['creatorId', 'month']).doUpdateSet(replaced))
      .execute(),
  );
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
