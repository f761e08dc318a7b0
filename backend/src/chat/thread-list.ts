import type { Thread } from '@agency/core/api/chat';
import { byRecency, previewOf, unreadOf } from '@agency/core/threads';
import { visibleCreators } from '../access/creators';
import type { MemberScope } from '../access/scope';
import { hiddenThrough } from './threads';

/** One row per thread, so the cost does not grow with the number of messages. */
export async function listThreads(scope: MemberScope): Promise<Thread[]> {
  const teamId = scope.agency.id;
  const withNewest = scope.db
    .selectFrom('threads')
    .innerJoin('messages', (join) =>
      join.onRef('messages.threadId', '=', 'threads.id').onRef('position', '=', 'newest'),
    )
    .innerJoin('memberships', 'memberships.id', 'senderId')
    .leftJoin('users', 'users.id', 'memberships.userId')
    .leftJoin('readMarks', (join) =>
      join.onRef('readMarks.threadId', '=', 'threads.id').on('memberId', '=', scope.member.id),
    )
    .select(['threads.id', 'position', 'body', 'sentAt', 'readThrough', 'sentSince'])
    .select('users.displayName as senderName');

  const hidden = await hiddenThrough(scope, teamId);
  const team = await withNewest
    .where('threads.id', '=', teamId)
    .where('newest', '>', hidden)
    .executeTakeFirst();
  // Filtering threads by agency as well lets PostgreSQL compare every thread with every creator.
  const creators = await withNewest
    .innerJoin(visibleCreators(scope).select(['id', 'displayName']).as('seen'), 'seen.id', 'threads.id')
    .select('seen.displayName as creatorName')
    .execute();

  const threads: Thread[] = creators.map((row) => ({
    id: row.id,
    kind: 'creator',
    creatorName: row.creatorName,
    unread: unreadOf(row.position, 0, row),
    preview: previewOf(row),
  }));
  threads.push({
    id: teamId,
    kind: 'team',
    creatorName: null,
    unread: team ? unreadOf(team.position, hidden, team) : 0,
    preview: team ? previewOf(team) : null,
  });
  return threads.sort(byRecency);
}
