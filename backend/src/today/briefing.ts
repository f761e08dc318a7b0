import { ACTION_CAP } from '@agency/core/today/actions';
import type { Creator } from '@agency/core/roster/api';
import type { Briefing } from '@agency/core/today/api';
import { lastCloseOf, type LastClose } from '@agency/core/today/briefing';
import { addMonths, type Month } from '@agency/core/calendar/dates';
import type { Curve } from '@agency/core/figures/curves';
import type { Milestone } from '@agency/core/milestones/milestones';
import { hasStopped } from '@agency/core/pace/pace';
import { countRisk } from '@agency/core/pace/quiet';
import { totalsOf } from '@agency/core/pace/totals';
import { summaryOf } from '@agency/core/roster/summary';
import { nearTierAim } from '@agency/core/roster/tier-aim';
import { ownCreators } from '../access/creators';
import type { Scope } from '../access/scope';
import { listCreators } from '../creators/roster';
import { inBatches } from '../db/batches';
import { withMonth } from '../figures/monthly-rows';

export type BuiltBriefing = Omit<Briefing, 'goal'>;

async function lastCloseIn(
  scope: Scope,
  month: Month,
  creators: readonly Creator[],
): Promise<LastClose | null> {
  const rows = await withMonth(ownCreators(scope), 'standings', month).select(['id', 'curve']).execute();
  const curves = new Map(rows.map(({ id, curve }) => [id, curve]));
  const earners = await inBatches(creators, async (batch) =>
    batch.flatMap((creator) => {
      const curve = curves.get(creator.id);
      if (!curve) return [];
      return {
        curve: JSON.parse(curve) as Curve,
        target: hasStopped(creator) ? null : creator.target,
        finishedThrough: creator.finishedThrough,
      };
    }),
  );
  return lastCloseOf(earners.flat());
}

/** Creators whom the caller only covers count in none of it. */
export async function briefingOf(
  scope: Scope,
  visible: readonly Creator[],
  milestones: ReadonlyMap<string, Milestone[]>,
): Promise<BuiltBriefing> {
  const { month, today } = scope;
  const creators = visible.filter(({ covered }) => !covered);
  const active = creators.filter(({ status }) => status === 'active');
  const due = active
    .filter(({ unlisted }) => !unlisted)
    .flatMap(({ id, displayName }) =>
      (milestones.get(id) ?? [])
        .filter(({ dueDate }) => dueDate === today)
        .map((milestone) => ({ ...milestone, creatorId: id, displayName })),
    )
    .sort((a, b) => Number(a.met) - Number(b.met) || a.displayName.localeCompare(b.displayName));
  const targeted = totalsOf(
    creators.filter(({ target }) => target !== null),
    month,
  );
  return {
    lastClose:
      (await lastCloseIn(scope, month, creators)) ??
      (await lastCloseIn(scope, addMonths(month, -1), await listCreators(scope, addMonths(month, -1)))),
    ...summaryOf({ month, today, creators, movedAway: null }, null),
    targetedProjectedAtClose:
      targeted.projectedAtClose === targeted.projected ? null : targeted.projectedAtClose,
    atRisk: active.filter(({ atRisk }) => atRisk).length,
    dormant: countRisk(active).dormant,
    nearTier: active.filter((creator) => nearTierAim(creator, scope) !== null).length,
    withoutTarget: active.filter(({ target }) => target === null).length,
    unassigned: active.filter(({ agentId }) => agentId === null).length,
    milestonesDue: due.length,
    milestones: due.slice(0, ACTION_CAP),
  };
}
