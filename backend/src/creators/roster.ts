import type { Creator, Roster } from '@agency/core/roster/api';
import { addMonths, type Month } from '@agency/core/calendar/dates';
import { isAtRisk, requiredDailyOf } from '@agency/core/pace/pace';
import { tierOf } from '@agency/core/tiers/ladder';
import { totalsOf } from '@agency/core/pace/totals';
import { visibleCreators, type CreatorsQuery } from '../access/creators';
import { wholeAgency, type Scope } from '../access/scope';
import { tierFloorsOf } from '../agencies/agencies';
import { inBatches } from '../db/batches';
import { withMonth } from '../figures/monthly-rows';
import { notFound } from '../refusal';

/** Who each creator was with when a past month ended, as far as the caller may know. */
async function creditedAgents(
  scope: Scope,
  month: Month,
  creators: CreatorsQuery,
): Promise<Map<string, string | null>> {
  const rows = await withMonth(creators, 'closedAssignments', month)
    .select(['id', 'closedAssignments.agentId'])
    .execute();
  const known = rows.filter(({ agentId }) => scope.agentId === null || agentId === scope.agentId);
  return new Map(known.map((row) => [row.id, row.agentId]));
}

type Opening = Pick<Creator, 'lastMonthDiamonds' | 'recentDaily'>;

/** Until a month begins most creators have no standing in it, and bring only this from the month before. */
async function openingsOf(month: Month, creators: CreatorsQuery): Promise<Map<string | null, Opening>> {
  const rows = await withMonth(creators, 'standings', addMonths(month, -1))
    .select(['creatorId', 'diamonds as lastMonthDiamonds', 'recentDaily'])
    .execute();
  return new Map(rows.map(({ creatorId, ...opening }) => [creatorId, opening]));
}

async function present(scope: Scope, month: Month, creators: CreatorsQuery): Promise<Creator[]> {
  const { today } = scope;
  const floors = tierFloorsOf(scope);
  const credited = month < scope.month ? await creditedAgents(scope, month, creators) : null;
  const openings = month > scope.month ? await openingsOf(month, creators) : null;
  const rows = await withMonth(creators, 'standings', month)
    .select(['id', 'portalCreatorId', 'handle', 'displayName', 'agentId', 'status', 'joinedOn', 'wentLive'])
    .select(['diamonds', 'liveMinutes', 'liveDays', 'figuresThrough', 'finishedThrough', 'diamondsAtClose'])
    .select(['lastMonthDiamonds', 'recentDaily', 'target', 'carried', 'projected', 'pace', 'silent'])
    .select(['statedTier', 'tierMove'])
    .execute();
  return rows.map((row) => {
    if (openings && row.diamonds === null) Object.assign(row, openings.get(row.id));
    const creator: Creator = {
      id: row.id,
      portalCreatorId: row.portalCreatorId,
      handle: row.handle,
      displayName: row.displayName,
      agentId: credited ? (credited.get(row.id) ?? null) : row.agentId,
      status: row.status,
      joinedOn: row.joinedOn,
      tier: tierOf(row, floors),
      tierMove: row.tierMove,
      diamonds: row.diamonds,
      liveMinutes: row.liveMinutes,
      liveDays: row.liveDays,
      figuresThrough: row.figuresThrough,
      finishedThrough: row.finishedThrough,
      diamondsAtClose: row.diamondsAtClose,
      lastMonthDiamonds: row.lastMonthDiamonds,
      recentDaily: row.recentDaily,
      target: row.target,
      carriedOver: row.carried === 1,
      projected: row.projected,
      requiredDaily: requiredDailyOf(row, month, today),
      pace: row.pace ?? 'no_target',
      silent: row.silent === 1 && month <= scope.month,
      atRisk: false,
      neverLive: row.wentLive === 0,
    };
    creator.atRisk = isAtRisk(creator, month, today);
    return creator;
  });
}

/** Everyone the caller may see, in no particular order. Every screen and report starts from this. */
export function listCreators(scope: Scope, month: Month): Promise<Creator[]> {
  return present(scope, month, visibleCreators(scope));
}

export async function getCreator(scope: Scope, month: Month, id: string): Promise<Creator> {
  const [creator] = await present(scope, month, visibleCreators(scope).where('creators.id', '=', id));
  return creator ?? notFound();
}

/** By `agentId`, in order of first appearance. */
export function groupedByAgent(creators: readonly Creator[]): Map<string | null, Creator[]> {
  const groups = new Map<string | null, Creator[]>();
  for (const creator of creators) {
    const group = groups.get(creator.agentId);
    if (group) group.push(creator);
    else groups.set(creator.agentId, [creator]);
  }
  return groups;
}

/**
 * The creators whom a month credits to the caller: for an agent's past month, those it ended with.
 * For totals only, since they may include creators whom the agent must no longer be shown.
 */
export async function creditedCreators(scope: Scope, month: Month): Promise<Creator[]> {
  const { agentId } = scope;
  if (agentId === null || month >= scope.month) return listCreators(scope, month);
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

async function movedAwayTotals(scope: Scope, month: Month, shown: Creator[]): Promise<Roster['movedAway']> {
  if (scope.agentId === null || month >= scope.month) return null;
  const kept = new Set(shown.map(({ id }) => id));
  const moved = (await creditedCreators(scope, month)).filter(({ id }) => !kept.has(id));
  return moved.length > 0 ? totalsOf(moved, month) : null;
}

export async function rosterOf(scope: Scope, month: Month): Promise<Roster> {
  const creators = await listCreators(scope, month);
  return { month, today: scope.today, movedAway: await movedAwayTotals(scope, month, creators), creators };
}
