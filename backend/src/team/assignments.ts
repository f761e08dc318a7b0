import type { AssignmentCause, AssignmentChange } from '@agency/core/team/api';
import { destinationsOf, handoutsOf, type Handout } from '@agency/core/team/assignment';
import { onlyVisible, requireCreator, requireCreators, updateCreators } from '../access/creators';
import type { Scope, WriteScope } from '../access/scope';
import { logActivity } from '../agencies/activity';
import { touchRoster } from '../agencies/agencies';
import { inBatches } from '../db/batches';
import { putRows } from '../db/put-rows';
import { memberNames, requireAssignees } from '../agencies/members';

interface Move {
  creatorId: string;
  fromId: string | null;
  toId: string | null;
}

/** The one place where a creator's agent changes. */
export async function moveCreators(
  scope: WriteScope,
  moves: readonly Move[],
  cause: AssignmentCause,
): Promise<void> {
  if (moves.length === 0) return;
  const handouts = handoutsOf(moves.map(({ creatorId, toId }) => ({ id: creatorId, agentId: toId })));
  for (const { agentId, creatorIds } of handouts) {
    await inBatches(creatorIds, (batch) =>
      updateCreators(scope).set({ agentId, everAssigned: 1 }).where('id', 'in', batch).execute(),
    );
    // A departure has its own line in the log.
    if (cause === 'removed' || cause === 'left') continue;
    const count = creatorIds.length;
    await logActivity(scope, 'assigned', {
      count,
      memberId: agentId,
      ...(count === 1 && { creatorId: creatorIds[0] }),
    });
  }
  const stamp = { agencyId: scope.agency.id, cause, at: scope.now.toISOString() };
  await putRows(
    scope.db,
    'assignmentChanges',
    moves.map((move) => ({ ...move, ...stamp })),
  );
  await touchRoster(scope);
}

/** Returns how many creators changed hands. One unknown creator or agent makes it all a 404. */
export async function assignCreators(scope: WriteScope, handouts: readonly Handout[]): Promise<number> {
  await requireAssignees(
    scope,
    handouts.map(({ agentId }) => agentId),
  );
  const destinations = destinationsOf(handouts);
  const creators = await requireCreators(scope, [...destinations.keys()]);
  const moves = creators
    .map(({ id, agentId }) => ({ creatorId: id, fromId: agentId, toId: destinations.get(id) ?? null }))
    .filter(({ fromId, toId }) => fromId !== toId);
  await moveCreators(scope, moves, 'owner');
  return moves.length;
}

export async function assignmentHistory(scope: Scope, creatorId: string): Promise<AssignmentChange[]> {
  await requireCreator(scope, creatorId);
  const named = await memberNames(scope);
  const changes = await scope.db
    .selectFrom('assignmentChanges')
    .selectAll()
    .where('creatorId', '=', creatorId)
    .orderBy('id', 'desc')
    .execute();
  return changes.map(({ at, cause, fromId, toId }) => ({ at, cause, from: named(fromId), to: named(toId) }));
}

/** By former agent: the creators whom their going unassigned, and who have not moved since. */
export async function releasedCreators(scope: Scope): Promise<Map<string | null, string[]>> {
  const releases = await scope.db
    .selectFrom('assignmentChanges as release')
    .select(['release.creatorId', 'release.fromId'])
    .where('release.agencyId', '=', scope.agency.id)
    .where('release.cause', 'in', ['removed', 'left'])
    .where(({ not, exists, selectFrom }) =>
      not(
        exists(
          selectFrom('assignmentChanges as later')
            .select('later.id')
            .whereRef('later.creatorId', '=', 'release.creatorId')
            .whereRef('later.id', '>', 'release.id'),
        ),
      ),
    )
    .execute();
  const visible = await onlyVisible(scope, releases);
  const released = visible.map(({ creatorId, fromId }) => ({ id: creatorId, agentId: fromId }));
  return new Map(handoutsOf(released).map(({ agentId, creatorIds }) => [agentId, creatorIds]));
}
