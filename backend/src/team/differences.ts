import { addMonths } from '@agency/core/calendar/dates';
import { destinationsOf, type Handout } from '@agency/core/team/assignment';
import type { Difference } from '@agency/core/team/assignments-api';
import { requireCreators } from '../access/creators';
import type { Scope, WriteScope } from '../access/scope';
import { requireAssignees } from '../agencies/members';
import { inBatches } from '../db/batches';
import { putRows } from '../db/put-rows';
import { OWNER_ONLY, pushChange } from '../live/push';
import { matchedCreators } from './managers';
import { scheduledFor } from './scheduled-moves';

async function declinedMoves({ db, agency }: Scope): Promise<Map<string, string>> {
  const rows = await db.selectFrom('declinedMoves').selectAll().where('agencyId', '=', agency.id).execute();
  return new Map(rows.map(({ creatorId, toId }) => [creatorId, toId]));
}

/** The moves that would follow the portal, apart from those that are declined or already scheduled. */
export async function listDifferences(scope: Scope): Promise<Difference[]> {
  const differing = (await matchedCreators(scope)).filter(
    ({ creator, toId }) => creator.status === 'active' && creator.agentId !== toId,
  );
  if (differing.length === 0) return [];
  const scheduled = destinationsOf(await scheduledFor(scope, addMonths(scope.month, 1)));
  const declined = await declinedMoves(scope);
  return differing
    .filter(({ creator: { id }, toId }) => declined.get(id) !== toId && scheduled.get(id) !== toId)
    .map(({ creator: { id, handle, displayName, agentId }, toId, name }) => ({
      ...{ creatorId: id, handle, displayName, agentId },
      portalAgentId: toId,
      portalName: name,
    }))
    .sort((a, b) => a.portalName.localeCompare(b.portalName) || a.handle.localeCompare(b.handle));
}

export async function declineDifferences(scope: WriteScope, handouts: readonly Handout[]): Promise<void> {
  const destinations = destinationsOf(handouts);
  await requireAssignees(scope, [...destinations.values()]);
  await requireCreators(scope, [...destinations.keys()]);
  const rows = [...destinations].flatMap(([creatorId, toId]) =>
    toId === null ? [] : { agencyId: scope.agency.id, creatorId, toId },
  );
  await putRows(scope.db, 'declinedMoves', rows, ['creatorId']);
  pushChange(scope, ['team'], OWNER_ONLY);
}

/** A decline holds until the portal puts the creator with someone else. A move back is then a new move. */
export async function forgetOutdatedDeclines(scope: WriteScope): Promise<void> {
  const declined = await declinedMoves(scope);
  if (declined.size === 0) return;
  const outdated = (await matchedCreators(scope)).flatMap(({ creator: { id }, toId }) =>
    declined.has(id) && declined.get(id) !== toId ? id : [],
  );
  await inBatches(outdated, (ids) =>
    scope.db.deleteFrom('declinedMoves').where('creatorId', 'in', ids).execute(),
  );
}
