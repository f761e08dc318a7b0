import { setImmediate } from 'node:timers/promises';
import { addMonths, monthOf, type Day, type Month } from '@agency/core/calendar/dates';
import type { Curve } from '@agency/core/figures/curves';
import { reachesBack, STANDING_RULES, standingOf } from '@agency/core/pace/standing';
import { visibleCreators } from '../access/creators';
import { wholeAgency, type WriteScope } from '../access/scope';
import { touchRoster } from '../agencies/agencies';
import { inBatches } from '../db/batches';
import type { CreatorRow } from '../db/tables/figures';
import { deleteMonthlyRows, putMonthlyRows } from './monthly-rows';
import { loadMonth } from './read-ledger';
import { earlierStandings } from './read-standings';

/** How many creators one step of a rebuild takes, with all their months. */
const REBUILD_STEP = 50;

type Joiner = Pick<CreatorRow, 'id' | 'joinedOn'>;

function idsOf(creators: readonly { id: string }[]): string[] {
  return creators.map(({ id }) => id);
}

/** Every month in which the agency has figures, or had them when its standings were last written. Oldest first. */
async function recordedMonths(scope: WriteScope): Promise<Month[]> {
  const monthsOf = (table: 'figures' | 'standings'): Promise<{ month: Month }[]> =>
    scope.db.selectFrom(table).select('month').distinct().where('agencyId', '=', scope.agency.id).execute();
  const rows = [...(await monthsOf('figures')), ...(await monthsOf('standings'))];
  return [...new Set(rows.map((row) => row.month))].sort();
}

/** For those who have joined again since `month`, the joining day that they had when it ended. */
async function formerJoiningDays(
  scope: WriteScope,
  creators: readonly Joiner[],
  month: Month,
): Promise<Map<string, Day | null>> {
  const rejoined = creators.filter(({ joinedOn }) => joinedOn !== null && monthOf(joinedOn) > month);
  if (rejoined.length === 0) return new Map();
  const rows = await scope.db
    .selectFrom('closedRosters')
    .select(['creatorId', 'joinedOn'])
    .where('creatorId', 'in', idsOf(rejoined))
    .where('month', '=', month)
    .execute();
  return new Map(rows.map((row) => [row.creatorId, row.joinedOn]));
}

/** Returns the creators whose standing in the next month can depend, through this one, on the month before. */
async function writeMonth(
  scope: WriteScope,
  creators: readonly Joiner[],
  month: Month,
): Promise<Set<string>> {
  const readings = await loadMonth(scope, idsOf(creators), month);
  const listed = creators.filter(({ id }) => readings.has(id));
  const earlier = await earlierStandings(scope, idsOf(listed), month);
  const formerly = await formerJoiningDays(scope, listed, month);
  const rows = listed.map(({ id, joinedOn }) => {
    const before = earlier.get(id);
    const standing = standingOf({
      month,
      readings: readings.get(id) ?? [],
      earlier: before && { ...before, curve: JSON.parse(before.curve) as Curve },
      joinedOn: formerly.get(id) ?? joinedOn,
    });
    return {
      agencyId: scope.agency.id,
      creatorId: id,
      month,
      ...standing,
      curve: JSON.stringify(standing.curve),
    };
  });
  await putMonthlyRows(scope, 'standings', month, rows);
  await deleteMonthlyRows(scope, 'standings', month, idsOf(creators.filter(({ id }) => !readings.has(id))));
  return new Set(rows.filter(reachesBack).map(({ creatorId }) => creatorId));
}

/** A month's figures also shape the month after it, a silence that runs on, and a later month of rejoining. */
async function writeBatch(
  scope: WriteScope,
  ids: readonly string[],
  changed: readonly Month[],
): Promise<void> {
  const creators = await visibleCreators(scope).select(['id', 'joinedOn']).where('id', 'in', ids).execute();
  const [first = ''] = changed.toSorted();
  const later = await scope.db
    .selectFrom('standings')
    .select('month')
    .distinct()
    .where('creatorId', 'in', ids)
    .where('month', '>', first)
    .execute();
  let handedOn = new Set<string>();
  for (const month of [...new Set([...changed, ...later.map((row) => row.month)])].sort()) {
    const everyone = changed.includes(month) || changed.includes(addMonths(month, -1));
    const outdated = creators.filter(
      ({ id, joinedOn }) => everyone || handedOn.has(id) || joinedOn?.startsWith(month),
    );
    handedOn = outdated.length > 0 ? await writeMonth(scope, outdated, month) : new Set();
    await setImmediate();
  }
}

/**
 * Call in the transaction that changed creators' figures, naming those months, or their joining days, naming
 * none.
 */
export async function refreshStandings(
  scope: WriteScope,
  creatorIds: readonly string[],
  months?: readonly Month[],
): Promise<void> {
  if (creatorIds.length === 0) return;
  const changed = months ?? (await recordedMonths(scope));
  // In the order of their keys, so that each batch of writes touches few pages of an index.
  await inBatches([...new Set(creatorIds)].sort(), (ids) => writeBatch(wholeAgency(scope), ids, changed));
  await touchRoster(scope);
}

/** Takes one short step towards standings that follow the present rules. Returns false when they already do. */
export async function stepRebuild(scope: WriteScope): Promise<boolean> {
  const { db, agency } = scope;
  const rules = await db
    .selectFrom('standingRules')
    .selectAll()
    .where('agencyId', '=', agency.id)
    .executeTakeFirst();
  const after = rules?.version === STANDING_RULES ? rules.rebuiltThrough : '';
  if (after === null) return false;

  const next = visibleCreators(scope).select('id').where('id', '>', after).orderBy('id').limit(REBUILD_STEP);
  const ids = idsOf(await next.execute());
  if (ids.length > 0) {
    const months = await db
      .selectFrom('figures')
      .select('month')
      .distinct()
      .where('creatorId', 'in', ids)
      .execute();
    await db.deleteFrom('standings').where('creatorId', 'in', ids).execute();
    await writeBatch(
      scope,
      ids,
      months.map(({ month }) => month),
    );
  }
  const progress = { version: STANDING_RULES, rebuiltThrough: ids[REBUILD_STEP - 1] ?? null };
  await db
    .insertInto('standingRules')
    .values({ agencyId: agency.id, ...progress })
    .onConflict((conflict) => conflict.column('agencyId').doUpdateSet(progress))
    .execute();
  if (progress.rebuiltThrough === null) await touchRoster(scope);
  return true;
}

/** Works all the agency's standings out again from its figures, in one go. */
export async function rebuildStandings(scope: WriteScope): Promise<void> {
  await scope.db.deleteFrom('standingRules').where('agencyId', '=', scope.agency.id).execute();
  while (await stepRebuild(scope));
}
