import { requireCreator } from '../access/creators';
import type { Scope, WriteScope } from '../access/scope';

export function isTeamChannel(scope: Scope, threadId: string): boolean {
  return threadId === scope.agency.id;
}

/** Every member has the Team channel; a creator's thread goes with the creator. */
export async function requireThread(scope: Scope, threadId: string): Promise<void> {
  if (!isTeamChannel(scope, threadId)) await requireCreator(scope, threadId);
}

/** The last position that the caller may not read. An agent reads the Team channel from joining. */
export function hiddenThrough(scope: Scope, threadId: string): number {
  return isTeamChannel(scope, threadId) ? (scope.member?.earlierMessages ?? 0) : 0;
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
