import type { UnreadUpdate } from '@agency/core/chat/api';
import { unreadOf } from '@agency/core/chat/threads';
import type { MemberScope, WriteScope } from '../access/scope';
import { hiddenThrough, requireThread } from './threads';

/**
 * Keeps a sender's own message out of their unread count. Sending is not reading: a message queued offline
 * may land after others that its sender has not seen.
 */
export async function countOwnMessage(scope: WriteScope, memberId: string, threadId: string): Promise<void> {
  const hidden = hiddenThrough(scope, threadId);
  await scope.db
    .insertInto('readMarks')
    .values({ agencyId: scope.agency.id, threadId, memberId, readThrough: hidden, sentSince: 1 })
    .onConflict((conflict) =>
      conflict.columns(['threadId', 'memberId']).doUpdateSet((row) => {
        // A mark from before leaving and rejoining starts afresh.
        const outdated = row.case().when('readMarks.readThrough', '<', hidden);
        return {
          readThrough: outdated.then(row.lit(hidden)).else(row.ref('readMarks.readThrough')).end(),
          sentSince: outdated
            .then(row.lit(1))
            .else(row('readMarks.sentSince', '+', 1))
            .end(),
        };
      }),
    )
    .execute();
}

/** Moves the caller's mark forward to a position, never back. */
export async function markRead(
  scope: WriteScope<MemberScope>,
  threadId: string,
  position: number,
): Promise<UnreadUpdate> {
  const { db, member } = scope;
  await requireThread(scope, threadId);
  const thread = await db
    .selectFrom('threads')
    .leftJoin('readMarks', (join) => join.onRef('threadId', '=', 'threads.id').on('memberId', '=', member.id))
    .select(['newest', 'readThrough'])
    .where('threads.id', '=', threadId)
    .executeTakeFirst();
  if (!thread) return { threadId, unread: 0, position: 0 };

  const hidden = hiddenThrough(scope, threadId);
  const readThrough = Math.max(Math.min(position, thread.newest), thread.readThrough ?? 0, hidden);
  const { sentSince } = await db
    .selectFrom('messages')
    .select(({ fn }) => fn.countAll<number>().filterWhere('senderId', '=', member.id).as('sentSince'))
    .where('threadId', '=', threadId)
    .where('position', '>', readThrough)
    .executeTakeFirstOrThrow();
  const mark = { readThrough, sentSince };
  await db
    .insertInto('readMarks')
    .values({ agencyId: scope.agency.id, threadId, memberId: member.id, ...mark })
    .onConflict((conflict) => conflict.columns(['threadId', 'memberId']).doUpdateSet(mark))
    .execute();
  return { threadId, unread: unreadOf(thread.newest, hidden, mark), position: thread.newest };
}
