import { ACTION_CAP } from '@agency/core/today/actions';
import type { Creator } from '@agency/core/roster/api';
import type { Briefing } from '@agency/core/today/api';
import { lastCloseOf, type LastClose } from '@agency/core/today/briefing';
import { addMonths, type Month } from '@agency/core/calendar/dates';
import type { Curve } from '@agency/core/figures/curves';
import { hasReached, type Milestone } from '@agency/core/milestones/milestones';
import { totalsOf } from '@agency/core/pace/totals';
import { visibleCreators } from '../access/creators';
import type { Scope } from '../access/scope';
import { listCreators } from '../creators/roster';
import { inBatches } from '../db/batches';
import { withMonth } from '../figures/monthly-rows';

async function lastCloseIn(
  scope: Scope,
  month: Month,
  creators: readonly Creator[],
): Promise<LastClose | null> {
  const rows = await withMonth(visibleCreators(scope), 'standings', month).select(['id', 'curve']).execute();
  const curves = new Map(rows.map(({ id, curve }) => [id, curve]));
  const earners = await inBatches(creators, async (batch) =>
    batch.flatMap(({ id, target, finishedThrough, status }) => {
      const curve = curves.get(id);
      if (!curve) return [];
      // Nothing more is expected of a creator who has left.
      return {
        curve: JSON.parse(curve) as Curve,
        target: status === 'active' ? target : null,
        finishedThrough,
      };
    }),
  );
  return lastCloseOf(earners.flat());
}

export async function briefingOf(
  scope: Scope,
  creators: readonly Creator[],
  milestones: ReadonlyMap<string, Milestone[]>,
): Promise<Briefing> {
  const { month, today } = scope;
  const active = creators.filter(({ status }) => status === 'active');
  const due = active
    .flatMap(({ id, displayName }) =>
      (milestones.get(id) ?? [])
        .filter(({ dueDate }) => dueDate === today)
        .map((milestone) => ({ ...milestone, creatorId: id, displayName })),
    )
    .sort(
      (a, b) => Number(hasReached(a)) - Number(hasReached(b)) || a.displayName.localeCompare(b.displayName),
    );
  const targeted = totalsOf(
    creators.filter(({ target }) => target !== null),
    month,
  );
  return {
    lastClose:
      (await lastCloseIn(scope, month, creators)) ??
      (await lastCloseIn(scope, addMonths(month, -1), await listCreators(scope, addMonths(month, -1)))),
    totals: totalsOf(creators, month),
    targetedProjectedAtClose:
      targeted.projectedAtClose === targeted.projected ? null : targeted.projectedAtClose,
    atRisk: active.filter(({ atRisk }) => atRisk).length,
    withoutTarget: active.filter(({ target }) => target === null).length,
    unassigned: active.filter(({ agentId }) => agentId === null).length,
    milestonesDue: due.length,
    milestones: due.slice(0, ACTION_CAP),
  };
}
