import { randomUUID } from 'node:crypto';
import { addMonths, type Month } from '@agency/core/calendar/dates';
import { destinationsOf, type Handout } from '@agency/core/team/assignment';
import { requireCreators } from '../access/creators';
import type { WriteScope } from '../access/scope';
import { requireUnpaidRoom } from '../access/unpaid';
import { logActivity } from '../agencies/activity';
import { requireAssignees } from '../agencies/members';
import { OWNER_ONLY, pushChange } from '../live/push';
import { refuse } from '../refusal';
import { moveCreators, movesOf, undoMoves } from './moves';
import { replaceScheduled, scheduleMoves, undoScheduled } from './scheduled-moves';

/** Moves creators now, or from next month. One unknown creator or agent makes it all a 404. */
export async function assignCreators(
  scope: WriteScope,
  handouts: readonly Handout[],
  fromMonth: Month = scope.month,
): Promise<{ moved: number; batchId: string }> {
  const nextMonth = addMonths(scope.month, 1);
  if (fromMonth !== scope.month && fromMonth !== nextMonth) {
    refuse('invalid_request', `fromMonth must be ${scope.month} or ${nextMonth}`);
  }
  await requireAssignees(
    scope,
    handouts.map(({ agentId }) => agentId),
  );
  const moves = await movesOf(scope, handouts);
  const batchId = randomUUID();
  await replaceScheduled(scope, [...destinationsOf(handouts).keys()], batchId);
  if (fromMonth === nextMonth) {
    // An agency that has never had a plan has no agents to hand over to, and could pile up rows for nothing.
    if (scope.plan.subscriptionState === 'none')
      refuse('plan_required', 'This needs an active plan', { state: 'none' });
    await scheduleMoves(scope, moves, nextMonth, batchId);
  } else {
    await requireUnpaidRoom(scope, 'assignmentChanges', moves.length);
    await moveCreators(scope, moves, 'owner', batchId);
  }
  pushChange(scope, ['team'], OWNER_ONLY);
  return { moved: moves.length, batchId };
}

/** Returns how many creators it concerned. */
export async function undoAssignments(scope: WriteScope, batchId: string): Promise<number> {
  const count = (await undoMoves(scope, batchId)).length + (await undoScheduled(scope, batchId));
  if (count > 0) await logActivity(scope, 'move_undone', { count });
  pushChange(scope, ['team'], OWNER_ONLY);
  return count;
}

export async function cancelScheduledMoves(scope: WriteScope, creatorIds: readonly string[]): Promise<void> {
  await requireCreators(scope, creatorIds);
  const count = await replaceScheduled(scope, creatorIds, randomUUID());
  if (count > 0) await logActivity(scope, 'move_cancelled', { count });
  pushChange(scope, ['team'], OWNER_ONLY);
}
