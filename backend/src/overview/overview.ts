import type { Creator } from '@agency/core/roster/api';
import type { Overview, OverviewAgent } from '@agency/core/overview/api';
import { addMonths, type Month } from '@agency/core/calendar/dates';
import { sumCurves, type Curve } from '@agency/core/figures/curves';
import { countPaces, summaryOf } from '@agency/core/roster/summary';
import { totalsOf } from '@agency/core/pace/totals';
import { visibleCreators } from '../access/creators';
import { wholeAgency, type Scope } from '../access/scope';
import { creditedCreators, groupedByAgent, rosterOf } from '../creators/roster';
import { inBatches } from '../db/batches';
import { withMonth } from '../figures/monthly-rows';
import { memberNames } from '../agencies/members';

async function groupCurve(scope: Scope, creators: readonly Creator[], month: Month): Promise<Curve> {
  const ids = creators.map(({ id }) => id);
  const sums = await inBatches(ids, async (batch) => {
    const rows = await withMonth(visibleCreators(scope).where('id', 'in', batch), 'standings', month)
      .select('curve')
      .execute();
    return sumCurves(rows.flatMap(({ curve }) => (curve === null ? [] : [JSON.parse(curve) as Curve])));
  });
  return sumCurves(sums);
}

function countAtRisk(creators: readonly Creator[]): number {
  return creators.filter((creator) => creator.atRisk).length;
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
      atRisk: countAtRisk(group),
      reached: group.filter((creator) => creator.pace === 'reached').length,
    }))
    .sort((a, b) => rank(b) - rank(a));
}

export async function overviewOf(scope: Scope, month: Month): Promise<Overview> {
  const roster = await rosterOf(scope, month);
  const { today, creators, movedAway } = roster;
  const isOwner = scope.agentId === null;
  const credited = isOwner ? creators : await creditedCreators(scope, month);
  const targeted = credited.filter((creator) => creator.target !== null);
  const charted = targeted.length > 0 ? targeted : credited;
  return {
    month,
    today,
    movedAway,
    ...summaryOf(roster, scope.agentId),
    curve: await groupCurve(wholeAgency(scope), charted, month),
    // An agent is owed this month of the creators who moved on, and no other month of theirs.
    lastMonthCurve: await groupCurve(scope, movedAway ? [] : charted, addMonths(month, -1)),
    paces: countPaces(creators, roster),
    atRisk: countAtRisk(creators),
    agents: isOwner ? await agentRows(scope, creators, month) : [],
  };
}
