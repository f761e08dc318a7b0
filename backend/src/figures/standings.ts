import { setImmediate } from 'node:timers/promises';
import { addMonths, monthOf, type Day, type Month } from '@agency/core/calendar/dates';
import type { Curve } from '@agency/core/figures/curves';
import { reachesBack, STANDING_RULES, standingOf } from '@agency/core/pace/standing';
import { visibleCreators } from '../access/creators';
import { wholeAgency, type WriteScope } from '../access/scope';
import { touchRoster } from '../agencies/agencies';
import { inBatches, mapInBatches } from '../db/batches';
import type { CreatorRow } from '../db/tables/figures';
import { atLeast, deleteMonthlyRows, putMonthlyRows } from './monthly-rows';
import { loadMonth } from './read-ledger';
import { earlierStandings } from './read-standings';

/** How many creators one step of a rebuild takes, with all their months. */
const REBUILD_STEP = 50;

type Joiner = Pick<CreatorRow, 'id' | 'joinedOn'>;

function idsOf(creators: readonly { id: string }[]): string[] {
  return creators.map(({ id }) => id);
}

/** The agency's months in a table. It hops from each to the next, where `distinct` would read every row. */
async function monthsAfter(
  scope: WriteScope,
  table: 'figures' | 'standings',
  after: Month,
): Promise<Month[]> {
  const next = await scope.db
    .selectFrom(table)
    .select('month')
    .where('agencyId', '=', scope.agency.id)
    .where('month', '>', after)
    .orderBy('month')
    .limit(1)
    .executeTakeFirst();
  return next ? [next.month, ...(await monthsAfter(scope, table, next.month))] : [];
}

/** Every month in which the agency has figures, or had them when its standings were last written. */
async function recordedMonths(scope: WriteScope): Promise<Month[]> {
  return [...(await monthsAfter(scope, 'figures', '')), ...(await monthsAfter(scope, 'standings', ''))];
}

/** For those who have joined again since `month`, the joining day that they had when it ended. */
async function formerJoiningDays(
  scope: WriteScope,
  creators: readonly Joiner[],
  month: Month,
): Promise<Map<string, Day | null>> {
  const rejoined = creators.filter(({ joinedOn }) => joinedOn !== null && monthOf(joinedOn) > month);
  const batches = await inBatches(idsOf(rejoined), (ids) =>
    scope.db
      .selectFrom('closedRosters')
      .select(['creatorId', 'joinedOn'])
      .where('creatorId', 'in', ids)
      .where('month', '=', month)
      .execute(),
  );
  return new Map(batches.flat().map((row) => [row.creatorId, row.joinedOn]));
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
  const rows = await mapInBatches(listed, ({ id, joinedOn }) => {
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

/** In the order of their keys, so that each batch of writes touches few pages of an index. */
async function joinersAmong(scope: WriteScope, ids: readonly string[]): Promise<Joiner[]> {
  const wanted = new Set(ids);
  const creators = await atLeast(visibleCreators(scope), ids)
    .select(['id', 'joinedOn'])
    .orderBy('id')
    .execute();
  return creators.filter(({ id }) => wanted.has(id));
}

/** A month's figures also shape the month after it, a silence that runs on, and a later month of rejoining. */
async function writeMonths(
  scope: WriteScope,
  creators: readonly Joiner[],
  changed: readonly Month[],
  later: readonly Month[] = [],
): Promise<void> {
  let handedOn = new Set<string>();
  for (const month of [...new Set([...changed, ...later])].sort()) {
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
  const [first = ''] = changed.toSorted();
  const later = await monthsAfter(scope, 'standings', first);
  await writeMonths(wholeAgency(scope), await joinersAmong(wholeAgency(scope), creatorIds), changed, later);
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

  const next = visibleCreators(scope).select(['id', 'joinedOn']).where('id', '>', after).orderBy('id');
  const creators = await next.limit(REBUILD_STEP).execute();
  const ids = idsOf(creators);
  if (ids.length > 0) {
    const months = await db
      .selectFrom('figures')
      .select('month')
      .distinct()
      .where('creatorId', 'in', ids)
      .execute();
    await db.deleteFrom('standings').where('creatorId', 'in', ids).execute();
    await writeMonths(
      scope,
      creators,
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
