import type { UnreadUpdate } from '@agency/core/chat/api';
import { unreadOf } from '@agency/core/chat/threads';
import { coversToday } from '../access/covers';
import { visibleCreators } from '../access/creators';
import { wholeAgency, type Scope } from '../access/scope';
import { roomOf } from '../live/rooms';
import { isTeamChannel } from './threads';

export interface Listener {
  memberId: string;
  room: string;
  update: UnreadUpdate;
}

/**
 * Who may hear of a thread at this moment, and what each has unread in it. Sockets subscribe to nothing, so
 * there is no subscription to withdraw when a session ends, an agent goes or a creator moves.
 */
export async function audienceOf(scope: Scope, threadId: string): Promise<Listener[]> {
  const isTeam = isTeamChannel(scope, threadId);
  const assigned = visibleCreators(wholeAgency(scope)).select('agentId').where('creators.id', '=', threadId);
  const covering = coversToday(scope).select('coverId').where('covers.agentId', 'in', assigned);
  const rows = await scope.db
    .selectFrom('memberships')
    .innerJoin('sessions', 'sessions.userId', 'memberships.userId')
    .innerJoin('threads', (join) => join.on('threads.id', '=', threadId))
    .leftJoin('readMarks', (join) =>
      join.on('readMarks.threadId', '=', threadId).onRef('memberId', '=', 'memberships.id'),
    )
    .select(['memberships.id', 'sessions.id as sessionId', 'role', 'newest', 'readThrough', 'sentSince'])
    .select('earlierMessages')
    .where('memberships.agencyId', '=', scope.agency.id)
    .where('memberships.status', '=', 'active')
    .where('sessions.expiresAt', '>', scope.now.toISOString())
    .$if(!isTeam, (query) =>
      query.where((row) =>
        row.or([
          row('role', '=', 'owner'),
          row('memberships.id', 'in', assigned),
          row('memberships.id', 'in', covering),
        ]),
      ),
    )
    .execute();
  return rows.map((row) => {
    const hidden = isTeam ? row.earlierMessages : 0;
    return {
      memberId: row.id,
      room: roomOf(row.id, row.sessionId),
      update: { threadId, unread: unreadOf(row.newest, hidden, row), position: row.newest },
    };
  });
}
