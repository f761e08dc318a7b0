import { addMonths, type Month } from '@agency/core/calendar/dates';
import { standingOf } from '@agency/core/pace/standing';
import { visibleCreators } from '../access/creators';
import type { WriteScope } from '../access/scope';
import { touchRoster } from '../agencies/agencies';
import { flag } from '../db/flag';
import { areFew, deleteMonthlyRows, monthlyRows, putMonthlyRows, withMonth } from './monthly-rows';
import { loadMonth, type ReadingsByCreator } from './read-ledger';
import type { StandingRow } from '../db/tables/standings';
import type { CreatorRow } from '../db/tables/figures';

export type LedgerCreator = Pick<CreatorRow, 'id' | 'status' | 'joinedOn' | 'wentLive'>;

export function idsOf(creators: readonly { id: string }[]): string[] {
  return creators.map(({ id }) => id);
}

/** The months whose standings are made from the readings of `months`, oldest first. */
export function monthsAffected(months: readonly Month[]): Month[] {
  return [...new Set(months.flatMap((month) => [month, addMonths(month, 1)]))].sort();
}

/** In the order of their keys, so that each batch of writes touches few pages of an index. */
export async function loadCreators(scope: WriteScope, ids: readonly string[]): Promise<LedgerCreator[]> {
  if (ids.length === 0) return [];
  const wanted = new Set(ids);
  const creators = await visibleCreators(scope)
    .select(['id', 'status', 'joinedOn', 'wentLive'])
    .$if(areFew(ids), (query) => query.where('id', 'in', ids))
    .execute();
  return creators.filter(({ id }) => wanted.has(id)).sort((one, other) => (one.id < other.id ? -1 : 1));
}

/**
 * A row needs a target or figures of its own, or last month's figures once the month has begun. Otherwise
 * every import would write the next month too.
 */
async function writeMonth(
  scope: WriteScope,
  creators: readonly LedgerCreator[],
  month: Month,
  current: ReadingsByCreator,
  last: ReadingsByCreator,
): Promise<void> {
  const targetRows = await monthlyRows(scope, 'targets', month, idsOf(creators))
    .select(['creatorId', 'diamonds', 'carried'])
    .execute();
  const targets = new Map(targetRows.map((row) => [row.creatorId, row]));
  const blank: string[] = [];

  function* rows(): Generator<StandingRow> {
    for (const { id: creatorId, status, joinedOn } of creators) {
      const { diamonds: target = null, carried = 0 } = targets.get(creatorId) ?? {};
      const readings = current.get(creatorId) ?? [];
      const lastMonthReadings = last.get(creatorId) ?? [];
      const followsFigures = lastMonthReadings.length > 0 && month <= scope.month;
      if (target === null && readings.length === 0 && !followsFigures) {
        blank.push(creatorId);
        continue;
      }
      const standing = standingOf({ month, readings, lastMonthReadings, target, status, joinedOn });
      const stored = { silent: flag(standing.silent), curve: JSON.stringify(standing.curve) };
      yield Object.assign(standing, stored, { agencyId: scope.agency.id, creatorId, month, carried });
    }
  }
  await putMonthlyRows(scope, 'standings', month, rows());
  await deleteMonthlyRows(scope, 'standings', month, blank);
}

/**
 * Goes through `months`, which are in order, holding two at a time. `revise` may change a month's readings in
 * place, and names the creators whose standings of that month and the next are to be rewritten.
 */
export async function writeStandings(
  scope: WriteScope,
  creators: readonly LedgerCreator[],
  months: readonly Month[],
  revise: (month: Month, readings: ReadingsByCreator) => Promise<ReadonlySet<string>>,
): Promise<void> {
  let held: { month: Month; readings: ReadingsByCreator; changed: ReadonlySet<string> } | undefined;
  for (const month of creators.length > 0 ? months : []) {
    const lastMonth = addMonths(month, -1);
    const last = held?.month === lastMonth ? held : undefined;
    const readings = await loadMonth(scope, idsOf(creators), month);
    const changed = await revise(month, readings);
    held = { month, readings, changed };
    const outdated = creators.filter(({ id }) => changed.has(id) || last?.changed.has(id));
    if (outdated.length === 0) continue;
    const lastReadings = last?.readings ?? (await loadMonth(scope, idsOf(outdated), lastMonth));
    await writeMonth(scope, outdated, month, readings, lastReadings);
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
  const creators = await loadCreators(scope, creatorIds);
  await writeStandings(scope, creators, months, async () => new Set(creatorIds));
  await touchRoster(scope);
}

/** Writes the standings that were waiting for `month` to begin. */
export async function openStandings(scope: WriteScope, month: Month): Promise<void> {
  const waiting = await withMonth(visibleCreators(scope), 'standings', month)
    .select('id')
    .where('creatorId', 'is', null)
    .execute();
  await refreshStandings(scope, idsOf(waiting), month);
}

/** Throws the agency's standings away and works them out again from figures and targets. */
export async function rebuildStandings(scope: WriteScope): Promise<void> {
  await scope.db.deleteFrom('standings').where('agencyId', '=', scope.agency.id).execute();
  const creators = await visibleCreators(scope).select('id').execute();
  await refreshStandings(scope, idsOf(creators));
}
