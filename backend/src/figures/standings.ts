import { addMonths, type Month } from '@agency/core/calendar';
import { standingOf } from '@agency/core/standing';
import { visibleCreators } from '../access/creators';
import type { WriteScope } from '../access/scope';
import { touchRoster } from '../agencies/agencies';
import { inBatches } from '../db/batches';
import { flag } from '../db/schema';
import { deleteMonthlyRows, putMonthlyRows } from './monthly-rows';
import { creatorMonth, loadReadings, type ReadingsLookup } from './read-ledger';
import type { StandingRow } from './tables';

/** The months whose readings the standings of `months` are made from. */
export function monthsRead(months: readonly Month[]): Month[] {
  return [...new Set(months.flatMap((month) => [addMonths(month, -1), month]))];
}

/** The months whose standings are made from the readings of `months`. */
export function monthsAffected(months: readonly Month[]): Month[] {
  return [...new Set(months.flatMap((month) => [month, addMonths(month, 1)]))];
}

/** Rewrites one batch of creators. A month with no target and no figures in or before it has no row. */
export async function writeStandings(
  scope: WriteScope,
  creatorIds: readonly string[],
  months: readonly Month[],
  readingsOf: ReadingsLookup,
): Promise<void> {
  const { db } = scope;
  const agencyId = scope.agency.id;
  const creators = await visibleCreators(scope)
    .select(['id', 'status', 'joinedOn'])
    .where('id', 'in', creatorIds)
    .execute();
  const targetRows = await db
    .selectFrom('targets')
    .select(['creatorId', 'month', 'diamonds', 'carried'])
    .where('creatorId', 'in', creatorIds)
    .where('month', 'in', months)
    .execute();
  const targets = new Map(targetRows.map((row) => [creatorMonth(row.creatorId, row.month), row]));

  for (const month of months) {
    const lastMonth = addMonths(month, -1);
    const rows: StandingRow[] = [];
    const blank: string[] = [];
    for (const { id: creatorId, status, joinedOn } of creators) {
      const { diamonds: target = null, carried = 0 } = targets.get(creatorMonth(creatorId, month)) ?? {};
      const readings = readingsOf(creatorId, month);
      const lastMonthReadings = readingsOf(creatorId, lastMonth);
      if (target === null && readings.length + lastMonthReadings.length === 0) {
        blank.push(creatorId);
        continue;
      }
      const standing = standingOf({
        month,
        readings,
        lastMonthReadings,
        target,
        status,
        joinedOn,
      });
      const stored = { silent: flag(standing.silent), curve: JSON.stringify(standing.curve) };
      rows.push({ agencyId, creatorId, month, carried, ...standing, ...stored });
    }
    await putMonthlyRows(db, 'standings', rows);
    await deleteMonthlyRows(db, 'standings', month, blank);
  }
}

/** Every month in which the agency has figures or targets, oldest first. */
export async function recordedMonths(scope: WriteScope): Promise<Month[]> {
  const monthsOf = (table: 'figures' | 'targets'): Promise<{ month: Month }[]> =>
    scope.db.selectFrom(table).select('month').distinct().where('agencyId', '=', scope.agency.id).execute();
  const rows = [...(await monthsOf('figures')), ...(await monthsOf('targets'))];
  return [...new Set(rows.map((row) => row.month))].sort();
}

/**
 * Call in the transaction that changed a creator's target (naming its month), or their status or joining
 * day (naming none, for all). The ledger does it itself for figures.
 */
export async function refreshStandings(
  scope: WriteScope,
  creatorIds: readonly string[],
  only?: Month,
): Promise<void> {
  if (creatorIds.length === 0) return;
  const months = only ? [only] : monthsAffected(await recordedMonths(scope));
  await inBatches(months.length > 0 ? [...new Set(creatorIds)] : [], async (batch) =>
    writeStandings(scope, batch, months, await loadReadings(scope, batch, monthsRead(months))),
  );
  await touchRoster(scope);
}

/** Throws the agency's standings away and works them out again from figures and targets. */
export async function rebuildStandings(scope: WriteScope): Promise<void> {
  await scope.db.deleteFrom('standings').where('agencyId', '=', scope.agency.id).execute();
  const creators = await visibleCreators(scope).select('id').execute();
  await refreshStandings(
    scope,
    creators.map(({ id }) => id),
  );
}
