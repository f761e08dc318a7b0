import type { Expression, SelectQueryBuilder } from 'kysely';
import { requireCreator } from '../access/creators';
import type { Scope, WriteScope } from '../access/scope';
import type { Tables } from '../db/tables/all';

export function isTeamChannel(scope: Scope, threadId: string): boolean {
  return threadId === scope.agency.id;
}

/** Every member has the Team channel; a creator's thread goes with the creator. */
export async function requireThread(scope: Scope, threadId: string): Promise<void> {
  if (!isTeamChannel(scope, threadId)) await requireCreator(scope, threadId);
}

/** The last position in the Team channel from before an instant. An agent reads only what follows joining. */
export function lastPositionBefore(
  scope: Scope,
  joinedAt: string | Expression<string>,
): SelectQueryBuilder<Omit<Tables, 'creators'>, 'messages', { position: number }> {
  return scope.db
    .selectFrom('messages')
    .select('position')
    .where('messages.threadId', '=', scope.agency.id)
    .where('sentAt', '<', joinedAt)
    .orderBy('sentAt', 'desc')
    .orderBy('position', 'desc')
    .limit(1);
}

/** The last position that the caller may not read. */
export async function hiddenThrough(scope: Scope, threadId: string): Promise<number> {
  if (scope.member?.role !== 'agent' || !isTeamChannel(scope, threadId)) return 0;
  return (await lastPositionBefore(scope, scope.member.joinedAt).executeTakeFirst())?.position ?? 0;
}

/** Makes the thread's row if this is its first use, and takes the next position in it. */
export async function takePosition(scope: WriteScope, threadId: string): Promise<number> {
  const creatorId = isTeamChannel(scope, threadId) ? null : threadId;
  const { newest } = await scope.db
    .insertInto('threads')
    .values({ id: threadId, agencyId: scope.agency.id, creatorId, newest: 1 })
    .onConflict((conflict) =>
      conflict.column('id').doUpdateSet((row) => ({ newest: row('threads.newest', '+', 1) })),
    )
    .returning('newest')
    .executeTakeFirstOrThrow();
  return newest;
}
