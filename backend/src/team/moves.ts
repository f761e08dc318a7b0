import { randomUUID } from 'node:crypto';
import type { ActivityDetails, ActivityKind } from '@agency/core/agency/activity';
import type { AssignmentCause, AssignmentChange } from '@agency/core/team/assignments-api';
import { destinationsOf, handoutsOf, type Handout } from '@agency/core/team/assignment';
import type { SelectQueryBuilder } from 'kysely';
import type { Tables } from '../db/tables/all';
import {
  onlyVisible,
  requireCreator,
  requireCreators,
  updateCreators,
  visibleCreators,
} from '../access/creators';
import type { Scope, WriteScope } from '../access/scope';
import { logActivity } from '../agencies/activity';
import { touchCreators } from '../creators/changes';
import { inBatches } from '../db/batches';
import { putRows } from '../db/put-rows';
import { flag } from '../db/flag';
import { pushScopeChange } from '../live/push';
import { listMembers, memberNames } from '../agencies/members';

type ChangesQuery = SelectQueryBuilder<Omit<Tables, 'creators'>, 'assignmentChanges', object>;

export interface Move {
  creatorId: string;
  fromId: string | null;
  toId: string | null;
}

function byDestination(moves: readonly Move[]): Handout[] {
  return handoutsOf(moves.map(({ creatorId, toId }) => ({ id: creatorId, agentId: toId })));
}

/** One line in the activity log for each receiving agent. */
export async function logHandouts(
  scope: WriteScope,
  kind: ActivityKind,
  moves: readonly Move[],
  details?: ActivityDetails,
): Promise<void> {
  for (const { agentId, creatorIds } of byDestination(moves)) {
    const count = creatorIds.length;
    await logActivity(scope, kind, {
      ...details,
      count,
      memberId: agentId,
      ...(count === 1 && { creatorId: creatorIds[0] }),
    });
  }
}

async function announceMoves(scope: WriteScope, moves: readonly Move[]): Promise<void> {
  await pushScopeChange(
    scope,
    moves.flatMap(({ fromId, toId }) => [fromId, toId]),
  );
  await touchCreators(
    scope,
    moves.map(({ creatorId }) => creatorId),
  );
}

/** Changes creators' agents. `undoMoves` takes back the moves of one `batchId`. */
export async function moveCreators(
  scope: WriteScope,
  moves: readonly Move[],
  cause: AssignmentCause,
  batchId: string = randomUUID(),
): Promise<void> {
  if (moves.length === 0) return;
  const waiting = await visibleCreators(scope)
    .select('id')
    .where('agentId', 'is', null)
    .where('everAssigned', '=', 0)
    .execute();
  const neverAssigned = new Set(waiting.map(({ id }) => id));
  for (const { agentId, creatorIds } of byDestination(moves)) {
    await inBatches(creatorIds, (batch) =>
      updateCreators(scope).set({ agentId, everAssigned: 1 }).where('id', 'in', batch).execute(),
    );
  }
  // A departure has its own line in the log.
  if (cause !== 'removed' && cause !== 'left') await logHandouts(scope, 'assigned', moves);
  const stamp = {
    agencyId: scope.agency.id,
    cause,
    batchId,
    month: scope.month,
    at: scope.now.toISOString(),
  };
  await putRows(
    scope.db,
    'assignmentChanges',
    moves.map((move) => ({ ...move, ...stamp, isFirst: flag(neverAssigned.has(move.creatorId)) })),
  );
  await announceMoves(scope, moves);
}

/** The changes after which their creator has not moved again. */
function latestChanges({ db, agency }: Scope): ChangesQuery {
  return db
    .selectFrom('assignmentChanges')
    .where('assignmentChanges.agencyId', '=', agency.id)
    .where('assignmentChanges.id', '=', ({ selectFrom }) =>
      selectFrom('assignmentChanges as other')
        .select((row) => row.fn.max('other.id').as('id'))
        .whereRef('other.creatorId', '=', 'assignmentChanges.creatorId'),
    );
}

/**
 * Takes a batch's moves back and out of the history, as if they had not been made, and returns them. A creator
 * who has moved again since, or whose earlier agent has gone, stays where they are.
 */
export async function undoMoves(scope: WriteScope, batchId: string): Promise<Move[]> {
  const gone = new Set<string | null>(
    (await listMembers(scope)).flatMap(({ id, status }) => (status === 'active' ? [] : id)),
  );
  const latest = await latestChanges(scope).selectAll().where('batchId', '=', batchId).execute();
  const changes = latest.filter(({ fromId }) => !gone.has(fromId));
  if (changes.length === 0) return [];
  for (const isFirst of [0, 1]) {
    const back = changes.flatMap((change) =>
      change.isFirst === isFirst ? { id: change.creatorId, agentId: change.fromId } : [],
    );
    for (const { agentId, creatorIds } of handoutsOf(back)) {
      await inBatches(creatorIds, (batch) =>
        updateCreators(scope)
          .set({ agentId, everAssigned: flag(!isFirst) })
          .where('id', 'in', batch)
          .execute(),
      );
    }
  }
  await inBatches(
    changes.map(({ id }) => id),
    (ids) => scope.db.deleteFrom('assignmentChanges').where('id', 'in', ids).execute(),
  );
  await announceMoves(scope, changes);
  return changes;
}

/** The moves that these handouts make. One unknown creator makes it all a 404. */
export async function movesOf(scope: Scope, handouts: readonly Handout[]): Promise<Move[]> {
  const destinations = destinationsOf(handouts);
  const creators = await requireCreators(scope, [...destinations.keys()]);
  return creators
    .map(({ id, agentId }) => ({ creatorId: id, fromId: agentId, toId: destinations.get(id) ?? null }))
    .filter(({ fromId, toId }) => fromId !== toId);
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
  const releases = await latestChanges(scope)
    .select(['creatorId', 'fromId'])
    .where('cause', 'in', ['removed', 'left'])
    .execute();
  const visible = await onlyVisible(scope, releases);
  const released = visible.map(({ creatorId, fromId }) => ({ id: creatorId, agentId: fromId }));
  return new Map(handoutsOf(released).map(({ agentId, creatorIds }) => [agentId, creatorIds]));
}
