import type { Creator } from '@agency/core/roster/api';
import type { Headcount, Overview, OverviewAgent } from '@agency/core/overview/api';
import { addMonths, type Month } from '@agency/core/calendar/dates';
import { sumCurves, type Curve } from '@agency/core/figures/curves';
import { countRisk } from '@agency/core/pace/quiet';
import { countViews } from '@agency/core/roster/filter';
import { groupedByAgent } from '@agency/core/roster/groups';
import { countPaces, summaryOf } from '@agency/core/roster/summary';
import { totalsOf } from '@agency/core/pace/totals';
import type { Scope } from '../access/scope';
import { creditedCreators, rosterOf } from '../creators/roster';
import { inBatches } from '../db/batches';
import { monthlyRows } from '../figures/monthly-rows';
import { goalOf } from '../goals/store';
import { memberNames } from '../agencies/members';
import { openFollowUps } from './cues';

async function groupCurve(scope: Scope, creators: readonly Creator[], month: Month): Promise<Curve> {
  const ids = new Set(creators.map(({ id }) => id));
  const rows =
    ids.size > 0
      ? await monthlyRows(scope, 'standings', month, [...ids])
          .select(['creatorId', 'curve'])
          .execute()
      : [];
  const sums = await inBatches(
    rows.filter(({ creatorId }) => ids.has(creatorId)),
    async (batch) => sumCurves(batch.map(({ curve }) => JSON.parse(curve) as Curve)),
  );
  return sumCurves(sums);
}

function headcountOf(creators: readonly Creator[]): Headcount {
  const count = (counts: (creator: Creator) => boolean): number => creators.filter(counts).length;
  return {
    active: count(({ status }) => status === 'active'),
    atRisk: count(({ atRisk }) => atRisk),
    dormant: countRisk(creators).dormant,
    reached: count(({ pace }) => pace === 'reached'),
    rankedUp: count(({ rankedUp }) => rankedUp),
  };
}

/** Most diamonds first, and those without an agent last. */
async function agentRows(scope: Scope, creators: readonly Creator[], month: Month): Promise<OverviewAgent[]> {
  const named = await memberNames(scope);
  const rank = (row: OverviewAgent): number => (row.agentId === null ? -1 : (row.totals.diamonds ?? 0));
  return [...groupedByAgent(creators)]
    .map(([agentId, group]) => ({
      agentId,
      displayName: named(agentId)?.displayName ?? null,
      totals: totalsOf(group, month),
      ...headcountOf(group),
    }))
    .sort((a, b) => rank(b) - rank(a));
}

export async function overviewOf(scope: Scope, month: Month): Promise<Overview> {
  const roster = await rosterOf(scope, month);
  const { today, creators, movedAway } = roster;
  const isOwner = scope.agentId === null;
  const credited = isOwner ? creators : await creditedCreators(scope, month);
  const targeted = credited.filter((creator) => creator.target !== null);
  const goal = await goalOf(scope, month, scope.agentId);
  const charted = goal === null && targeted.length > 0 ? targeted : credited;
  const own = creators.filter(({ covered }) => !covered);
  const followUps = new Set((await openFollowUps(scope)).map(({ creatorId }) => creatorId));
  return {
    month,
    today,
    movedAway,
    goal,
    ...summaryOf(roster, scope.agentId),
    curve: await groupCurve(scope, charted, month),
    // An agent is owed this month of the creators who moved on, and no other month of theirs.
    lastMonthCurve: await groupCurve(scope, movedAway ? [] : charted, addMonths(month, -1)),
    paces: countPaces(own, roster),
    views: countViews(own, { month, today, followUps }),
    ...headcountOf(credited),
    agents: isOwner ? await agentRows(scope, creators, month) : [],
  };
}
