import type { Month } from '@agency/core/calendar/dates';
import type { Goal } from '@agency/core/goals/api';
import { goalPaceOf, summaryOf } from '@agency/core/roster/summary';
import { MEMBER_READS, OWNER_EDITS } from '../access/door';
import { route, type Route } from '../access/route';
import type { Scope } from '../access/scope';
import { logActivity } from '../agencies/activity';
import { requireAssignees } from '../agencies/members';
import { creditedCreators } from '../creators/roster';
import { acceptedEdits } from '../edits';
import { pushChange } from '../live/push';
import { requireOpenMonth } from '../targets/open-month';
import { goalOf, goalsIn, storeGoal } from './store';

async function goalsWithPace(scope: Scope, month: Month): Promise<Goal[]> {
  const period = { month, today: scope.today };
  const goals = [...(await goalsIn(scope, month))].filter(
    ([id]) => scope.agentId === null || id === scope.agentId,
  );
  const credited = goals.length > 0 ? await creditedCreators(scope, month) : [];
  return goals.map(([agentId, diamondsGoal]) => {
    const creators = credited.filter((creator) => agentId === null || creator.agentId === agentId);
    const summary = summaryOf({ ...period, movedAway: null, creators }, null);
    const { requiredDaily, pace } = goalPaceOf(summary, diamondsGoal, period);
    return { agentId, diamondsGoal, ...summary, requiredDaily, pace };
  });
}

export const goalsRoutes: Route[] = [
  route('listGoals', MEMBER_READS, async ({ scope, query: { month = scope.month } }) => ({
    month,
    today: scope.today,
    goals: await goalsWithPace(scope, month),
  })),

  route('setGoal', OWNER_EDITS, ({ body, write }) =>
    write(async (scope) => {
      const { month, agentId, diamondsGoal: to } = body;
      await requireAssignees(scope, [agentId]);
      requireOpenMonth(scope, month);
      const from = await goalOf(scope, month, agentId);
      acceptedEdits(body, { diamondsGoal: from });
      if (from === to) return {};
      await storeGoal(scope, month, agentId, to);
      await logActivity(scope, 'goal_changed', { month, memberId: agentId, from, to });
      pushChange(scope, ['targets'], { memberIds: agentId === null ? [] : [agentId] });
      return {};
    }),
  ),
];
