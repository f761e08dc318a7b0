import { visibleCreators } from '../access/creators';
import { wholeAgency, type WriteScope } from '../access/scope';
import { logActivity } from '../agencies/activity';
import { requireAgent } from '../agencies/members';
import { keepStatement } from '../bonus/statements';
import { OWNER_ONLY, pushChange, pushEnded } from '../live/push';
import { passRecruitsToOwner } from '../recruits/recruits';
import { endCoversOf } from './cover';
import { endMatchesOf } from './managers';
import { moveCreators } from './moves';

/** Ends an active agent's membership and returns the creators that this unassigned. */
export async function endMembership(
  caller: WriteScope,
  agentId: string,
  status: 'left' | 'removed',
): Promise<string[]> {
  const scope = wholeAgency(caller);
  const { db, now } = scope;
  const agent = await requireAgent(scope, agentId, 'active');
  await keepStatement(scope, agentId, scope.month, scope.today);
  const creators = await visibleCreators(scope).select('id').where('agentId', '=', agentId).execute();
  const moves = creators.map(({ id }) => ({ creatorId: id, fromId: agentId, toId: null }));
  await moveCreators(scope, moves, status);
  await passRecruitsToOwner(scope, agentId);
  await endCoversOf(scope, agentId);
  await endMatchesOf(scope, agentId);
  await db
    .deleteFrom('scheduledMoves')
    .where((row) => row.and({ agencyId: agent.agencyId, toId: agentId }))
    .execute();
  await db
    .updateTable('memberships')
    .set({ status, endedAt: now.toISOString(), deputy: 0 })
    .where('id', '=', agentId)
    .execute();
  const actor = status === 'left' ? agent : scope.member;
  await logActivity({ ...scope, member: actor }, status, { memberId: agentId, count: moves.length });
  pushEnded(scope, [agentId]);
  pushChange(scope, ['agency', 'team', 'bonus', 'recruits'], OWNER_ONLY);
  return creators.map(({ id }) => id);
}

/** Lifts the bar on rejoining. The person still needs the current code and a free seat. */
export async function allowBack(scope: WriteScope, agentId: string): Promise<void> {
  const { status } = await requireAgent(scope, agentId);
  if (status !== 'removed') return;
  await scope.db.updateTable('memberships').set({ status: 'left' }).where('id', '=', agentId).execute();
  await logActivity(scope, 'allowed_back', { memberId: agentId });
  pushChange(scope, ['team'], OWNER_ONLY);
}
