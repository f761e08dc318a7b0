import type { Thread } from '@agency/core/chat/api';
import { byRecency, previewOf, unreadOf } from '@agency/core/chat/threads';
import { visibleCreators } from '../access/creators';
import type { MemberScope } from '../access/scope';
import { memberNames } from '../agencies/members';
import type { ChatTables } from '../db/tables/chat';
import { hiddenThrough } from './threads';

type Newest = Pick<ChatTables['messages'], 'position' | 'senderId' | 'body' | 'sentAt'>;

const UNMARKED = { readThrough: null, sentSince: null };

/** One row per thread, so the cost does not grow with the number of messages. */
export async function listThreads(scope: MemberScope): Promise<Thread[]> {
  const teamId = scope.agency.id;
  const hidden = hiddenThrough(scope, teamId);
  const team = await scope.db
    .selectFrom('threads')
    .innerJoin('messages', (join) =>
      join.onRef('threadId', '=', 'threads.id').onRef('position', '=', 'newest'),
    )
    .select(['position', 'senderId', 'body', 'sentAt'])
    .where('threads.id', '=', teamId)
    .where('newest', '>', hidden)
    .executeTakeFirst();
  const creators = await visibleCreators(scope)
    .leftJoin('threads', 'threads.id', 'creators.id')
    .leftJoin('messages', (join) =>
      join.onRef('threadId', '=', 'threads.id').onRef('position', '=', 'newest'),
    )
    .select(['creators.id', 'displayName', 'position', 'senderId', 'body', 'sentAt'])
    .execute();
  const markRows = await scope.db
    .selectFrom('readMarks')
    .select(['threadId', 'readThrough', 'sentSince'])
    .where('memberId', '=', scope.member.id)
    .execute();
  const marks = new Map(markRows.map((mark) => [mark.threadId, mark]));
  const named = await memberNames(scope);

  const stateOf = (
    id: string,
    newest: Newest,
    from: number,
  ): Pick<Thread, 'unread' | 'readThrough' | 'preview'> => ({
    // A mark may have moved on since the messages were read.
    unread: Math.max(0, unreadOf(newest.position, from, marks.get(id) ?? UNMARKED)),
    readThrough: Math.max(from, marks.get(id)?.readThrough ?? 0),
    preview: previewOf({ ...newest, senderName: named(newest.senderId)?.displayName ?? null }),
  });
  const threads: Thread[] = creators
    .filter((row): row is typeof row & Newest => row.position !== null)
    .map((row) => ({
      id: row.id,
      kind: 'creator',
      creatorName: row.displayName,
      ...stateOf(row.id, row, 0),
    }));
  threads.push({
    id: teamId,
    kind: 'team',
    creatorName: null,
    ...(team ? stateOf(teamId, team, hidden) : { unread: 0, readThrough: hidden, preview: null }),
  });
  return threads.sort(byRecency);
}
