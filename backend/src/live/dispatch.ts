import type { PushEvents, Topic } from '@agency/core/live/api';
import type { BroadcastOperator } from 'socket.io';
import { withTheirCover } from '../access/covers';
import { visibleCreators } from '../access/creators';
import { wholeAgency, type Audience, type Changes, type Scope } from '../access/scope';
import { BATCH_SIZE } from '../db/batches';
import type { Reader } from '../db/database';
import { roomOf, scopeRoomOf, socketRoomOf } from './rooms';

/** Who is told what. It is plain data, since it also travels to the other instances. */
export interface Dispatch {
  scopeRooms: string[];
  listeners: { room: string; topics: Topic[] }[];
  /** The socket of the app that made the change. */
  exceptRooms: string[];
  /** The agencies whose own details or plan have changed. */
  editedAgencyIds: string[];
}

/** The members whom a change concerns besides the owner, or `null` for everyone. */
async function membersOf(scope: Scope, audience: Audience | undefined): Promise<Set<string | null> | null> {
  if (!audience) return null;
  if ('memberIds' in audience) return new Set(audience.memberIds);
  if (audience.creatorIds.length > BATCH_SIZE) return null;
  if (audience.creatorIds.length === 0) return new Set();
  const creators = await visibleCreators(scope)
    .select('agentId')
    .where('id', 'in', audience.creatorIds)
    .execute();
  return withTheirCover(
    scope,
    creators.map(({ agentId }) => agentId),
  );
}

export async function listenersOf(
  scope: Scope,
  changes: readonly Pick<Changes['data'][number], 'topics' | 'audience'>[],
): Promise<Dispatch['listeners']> {
  const news: { topics: readonly Topic[]; members: Set<string | null> | null }[] = [];
  for (const { topics, audience } of changes)
    news.push({ topics, members: await membersOf(scope, audience) });
  const signedIn = await scope.db
    .selectFrom('memberships')
    .innerJoin('sessions', 'sessions.userId', 'memberships.userId')
    .select(['memberships.id', 'role', 'sessions.id as sessionId'])
    .where('memberships.agencyId', '=', scope.agency.id)
    .where('memberships.status', '=', 'active')
    .where('sessions.expiresAt', '>', scope.now.toISOString())
    .execute();
  return signedIn.flatMap(({ id, role, sessionId }) => {
    const theirs = news.filter(({ members }) => role === 'owner' || members === null || members.has(id));
    const topics = [...new Set(theirs.flatMap((each) => each.topics))];
    return topics.length > 0 ? { room: roomOf(id, sessionId), topics } : [];
  });
}

/** Resolves a committed write's recipients as they are now. */
export async function dispatchOf(db: Reader, { data, scopes, socketId }: Changes): Promise<Dispatch> {
  const listeners: Dispatch['listeners'] = [];
  // Deleting an account changes every agency that it belonged to.
  for (const [agencyId, scope] of new Map(data.map((change) => [change.scope.agency.id, change.scope]))) {
    const changes = data.filter((change) => change.scope.agency.id === agencyId);
    listeners.push(...(await listenersOf({ ...wholeAgency(scope), db }, changes)));
  }
  return {
    scopeRooms: [...scopes].map(scopeRoomOf),
    listeners,
    exceptRooms: socketId === undefined ? [] : [socketRoomOf(socketId)],
    editedAgencyIds: data.flatMap(({ scope, topics }) => (topics.includes('agency') ? scope.agency.id : [])),
  };
}

type LocalSockets = Pick<BroadcastOperator<PushEvents, unknown>, 'to'>;

export function send(sockets: LocalSockets, { scopeRooms, listeners, exceptRooms }: Dispatch): void {
  // Socket.IO takes an empty list of rooms for every socket.
  if (scopeRooms.length > 0) sockets.to(scopeRooms).emit('scope:changed');
  for (const { room, topics } of listeners) {
    // An app whose scope has changed reads everything again anyway.
    const others = sockets.to(room).except([...exceptRooms, ...scopeRooms]);
    others.emit('data:changed', { topics });
  }
}
