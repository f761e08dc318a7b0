import type { Month } from '@agency/core/calendar/dates';
import type { SelectQueryBuilder, SelectQueryBuilderWithLeftJoin } from 'kysely';
import type { CreatorsQuery } from '../access/creators';
import type { Scope, WriteScope } from '../access/scope';
import { BATCH_SIZE, inBatches } from '../db/batches';
import { putRows } from '../db/put-rows';
import type { Tables } from '../db/tables/all';

// The tables that are keyed by creator and month. Ids given here are of creators in the caller's scope.

type MonthlyTable = 'figures' | 'targets' | 'standings' | 'closedAssignments';
type MonthlyQuery<T extends MonthlyTable> = SelectQueryBuilder<{ row: Tables[T] }, 'row', object>;
type JoinedQuery<T extends MonthlyTable> = SelectQueryBuilderWithLeftJoin<Tables, 'creators', object, T>;

/**
 * Each creator beside their row of `month`; `creatorId` is null where there is none. Filter on that row
 * in code: a `where` on it lets PostgreSQL turn the join round and walk the agency once for each row.
 */
export function withMonth<T extends MonthlyTable>(
  creators: CreatorsQuery,
  table: T,
  month: Month,
): JoinedQuery<T> {
  return creators.leftJoin(table as 'targets', (join) =>
    join.onRef('creatorId', '=', 'creators.id').on('month', '=', month),
  ) as unknown as JoinedQuery<T>;
}

/** A few creators are looked up by id. For more, one pass over the whole agency is faster. */
export function areFew(creatorIds: readonly string[]): boolean {
  return creatorIds.length <= BATCH_SIZE;
}

/** At least the creators with these ids, of whom there must be some. */
export function atLeast(creators: CreatorsQuery, ids: readonly string[]): CreatorsQuery {
  return areFew(ids) ? creators.where('creators.id', 'in', ids) : creators;
}

/** A month's rows for at least these creators, of whom there must be some. */
export function monthlyRows<T extends MonthlyTable>(
  { db, agency }: Scope,
  table: T,
  month: Month,
  creatorIds: readonly string[],
): MonthlyQuery<T> {
  return db
    .selectFrom(table as MonthlyTable)
    .where((row) =>
      areFew(creatorIds) ? row('creatorId', 'in', creatorIds) : row('agencyId', '=', agency.id),
    )
    .where('month', '=', month) as unknown as MonthlyQuery<T>;
}

/** Inserts or replaces rows of `month`. No creator may occur twice. */
export async function putMonthlyRows<T extends MonthlyTable>(
  { db, agency }: WriteScope,
  table: T,
  month: Month,
  rows: readonly Tables[T][],
): Promise<void> {
  // A month's first rows have nothing to replace, and a plain insert is a quarter faster.
  const stored = await db
    .selectFrom(table as MonthlyTable)
    .select('month')
    .where((row) => row.and({ agencyId: agency.id, month }))
    .limit(1)
    .executeTakeFirst();
  await putRows(db, table as MonthlyTable, rows, stored && ['creatorId', 'month']);
}

export async function deleteMonthlyRows(
  scope: WriteScope,
  table: MonthlyTable,
  month: Month,
  creatorIds: readonly string[],
): Promise<void> {
  if (creatorIds.length === 0) return;
  const stored = await monthlyRows(scope, table, month, creatorIds).select('creatorId').execute();
  const unwanted = new Set(creatorIds);
  await inBatches(
    stored.map((row) => row.creatorId).filter((id) => unwanted.has(id)),
    (batch) =>
      scope.db.deleteFrom(table).where('creatorId', 'in', batch).where('month', '=', month).execute(),
  );
}
