import type { Month } from '@agency/core/calendar/dates';
import { openingStanding } from '@agency/core/pace/standing';
import { totalsOf } from '@agency/core/pace/totals';
import type { Creator, Leavers, Roster } from '@agency/core/roster/api';
import { creatorOf } from '@agency/core/roster/creator';
import { ownCreators, visibleCreators, type CreatorsQuery } from '../access/creators';
import { wholeAgency, type Scope } from '../access/scope';
import { inBatches, mapInBatches } from '../db/batches';
import { earlierStandings } from '../figures/read-standings';
import { notFound } from '../refusal';
import { asMonthEnded } from './closed-months';
import { storedRows, type StoredRow } from './stored-rows';
import { tierLadders } from './tiers';
import { unlistedAmong } from './unlisted';

function hasSomething({ status, hasStanding, target, daysTarget, hoursTarget }: StoredRow): boolean {
  return status === 'active' || !!hasStanding || (target ?? daysTarget ?? hoursTarget) !== null;
}

/** Gives those who have no figures in the month what earlier months hand on. */
async function fillOpenings(scope: Scope, month: Month, rows: readonly StoredRow[]): Promise<void> {
  const waiting = rows.filter(({ hasStanding }) => !hasStanding);
  const earlier = await earlierStandings(
    scope,
    waiting.map(({ id }) => id),
    month,
  );
  for (const row of waiting) {
    const before = earlier.get(row.id);
    Object.assign(row, openingStanding(month, before), { listedThrough: before?.figuresThrough ?? null });
  }
}

async function present(
  scope: Scope,
  month: Month,
  creators: CreatorsQuery,
  leavers: Leavers = 'all',
): Promise<Creator[]> {
  const isClosed = month < scope.agency.openMonth;
  const wanted = (row: StoredRow): boolean => leavers === 'all' || hasSomething(row);
  // Who had left by the end of a closed month is known only further down.
  const stored = (await storedRows(scope, month, creators)).filter((row) => isClosed || wanted(row));
  await fillOpenings(scope, month, stored);
  const rows = isClosed ? (await asMonthEnded(scope, month, creators, stored)).filter(wanted) : stored;

  const unlisted = await unlistedAmong(scope, month, rows);
  const floors = (await tierLadders(scope))(month);
  const period = { month, today: scope.today };
  return mapInBatches(rows, (row) => {
    if (unlisted.has(row.id)) row.unlistedSince = row.listedThrough;
    return creatorOf(row, row, period, floors);
  });
}

/** Everyone the caller may see, in no particular order. Every screen and report starts from this. */
export function listCreators(scope: Scope, month: Month, leavers: Leavers = 'all'): Promise<Creator[]> {
  return present(scope, month, visibleCreators(scope), leavers);
}

/** Those of these creators whom the caller may see and the month holds. */
export async function listSome(
  scope: Scope,
  month: Month,
  ids: readonly string[],
  leavers: Leavers = 'all',
): Promise<Creator[]> {
  const batches = await inBatches(ids, (batch) =>
    present(scope, month, visibleCreators(scope).where('creators.id', 'in', batch), leavers),
  );
  return batches.flat();
}

export async function getCreator(scope: Scope, month: Month, id: string): Promise<Creator> {
  const [creator] = await listSome(scope, month, [id]);
  return creator ?? notFound();
}

/**
 * The creators whom a month credits to the caller: not those whom an agent covers, and for their past month
 * those it ended with. For totals only, since they may include creators whom the agent must no longer be shown.
 */
export async function creditedCreators(scope: Scope, month: Month): Promise<Creator[]> {
  const { agentId } = scope;
  if (agentId === null || month >= scope.agency.openMonth) return present(scope, month, ownCreators(scope));
  const ended = await scope.db
    .selectFrom('closedAssignments')
    .select('creatorId')
    .where((row) => row.and({ agentId, month }))
    .execute();
  const batches = await inBatches(
    ended.map(({ creatorId }) => creatorId),
    (ids) => present(scope, month, visibleCreators(wholeAgency(scope)).where('creators.id', 'in', ids)),
  );
  return batches.flat();
}

export async function movedAwayTotals(scope: Scope, month: Month): Promise<Roster['movedAway']> {
  if (scope.agentId === null || month >= scope.month) return null;
  const kept = new Set((await visibleCreators(scope).select('id').execute()).map(({ id }) => id));
  const moved = (await creditedCreators(scope, month)).filter(({ id }) => !kept.has(id));
  return moved.length > 0 ? totalsOf(moved, month) : null;
}

export async function rosterOf(scope: Scope, month: Month): Promise<Roster> {
  const creators = await listCreators(scope, month);
  return { month, today: scope.today, movedAway: await movedAwayTotals(scope, month), creators };
}
