import { visibleCreators } from '../access/creators';
import { wholeAgency, type WriteScope } from '../access/scope';
import { logActivity } from '../agencies/activity';
import { passRecruitsToOwner } from '../recruits/recruits';
import { moveCreators } from './assignments';
import { requireAgent } from '../agencies/members';

/** Ends an active agent's membership and returns the creators that this unassigned. */
export async function endMembership(
  caller: WriteScope,
  agentId: string,
  status: 'left' | 'removed',
): Promise<string[]> {
  const scope = wholeAgency(caller);
  const { db, now } = scope;
  const agent = await requireAgent(scope, agentId, 'active');
  const creators = await visibleCreators(scope).select('id').where('agentId', '=', agentId).execute();
  const moves = creators.map(({ id }) => ({ creatorId: id, fromId: agentId, toId: null }));
  await moveCreators(scope, moves, status);
  await passRecruitsToOwner(scope, agentId);
  await db.deleteFrom('managerMatches').where('agentId', '=', agentId).execute();
  await db
    .updateTable('memberships')
    .set({ status, endedAt: now.toISOString() })
    .where('id', '=', agentId)
    .execute();
  const actor = status === 'left' ? agent : scope.member;
  await logActivity({ ...scope, member: actor }, status, { memberId: agentId, count: moves.length });
  return creators.map(({ id }) => id);
}

/** Lifts the bar on rejoining. The person still needs the current code and a free seat. */
export async function allowBack(scope: WriteScope, agentId: string): Promise<void> {
  const { status } = await requireAgent(scope, agentId);
  if (status !== 'removed') return;
  await scope.db.updateTable('memberships').set({ status: 'left' }).where('id', '=', agentId).execute();
  await logActivity(scope, 'allowed_back', { memberId: agentId });
}
