import { api, type Api } from '@agency/core/api';
import { HEADERS, type Endpoint, type ParsedOf, type ReplyOf } from '@agency/core/contract/endpoint';
import { SOCKET_HEADER } from '@agency/core/live/api';
import type { FastifyRequest } from 'fastify';
import { findSession, type Session } from './session';
import type { RawReply } from '../http/raw-reply';
import type { Services } from './services';
import { admitKey, admitMember, refuseWhileViewing, type KeyDoor, type MemberDoor } from './door';
import type { MemberScope, Scope, WriteScope } from './scope';
import type { Writing } from './scope';
import { once, transact, type RequestKey } from './transact';

/** Who may call a route, and in which plan states. */
export type Door = ({ who: 'public' } | { who: 'user' } | MemberDoor | KeyDoor) & { localOnly?: true };

/** One transaction. With an Idempotency-Key, a repeat gets the first result, so keep checks inside. */
type Write<W> = <T>(work: (writing: W) => Promise<T>) => Promise<T>;

interface PassByWho {
  public: { write: Write<Writing> };
  user: { session: Session; write: Write<Writing> };
  member: { session: Session; scope: MemberScope; write: Write<WriteScope<MemberScope>> };
  uploader: PassByWho['member'];
  owner: PassByWho['member'];
  key: { scope: Scope; write: Write<WriteScope> };
}

export type Pass = PassByWho[Door['who']];

type Call<E extends Endpoint, Who extends Door['who']> = ParsedOf<E> &
  PassByWho[Who] & { services: Services; request: FastifyRequest };

export interface Route {
  name: keyof Api;
  endpoint: Endpoint;
  door: Door;
  handle(call: never): Promise<unknown>;
}

/** The only way to add a route, so none exists without a door. */
export function route<Name extends keyof Api, D extends Door>(
  name: Name,
  door: D,
  handle: (call: Call<Api[Name], D['who']>) => Promise<ReplyOf<Api[Name]> | RawReply>,
): Route {
  return { name, endpoint: api[name], door, handle };
}

function header(request: FastifyRequest, name: string): string | undefined {
  return request.headers[name]?.toString() || undefined;
}

/** Checks the caller before the request's body is read. */
export async function admit(services: Services, door: Door, request: FastifyRequest): Promise<Pass> {
  const token = /^Bearer (\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
  const sentKey = header(request, HEADERS.idempotencyKey);
  let writes = 0;
  const keyFor = (userId: string | null, agencyId: string | null): RequestKey | null => {
    if (sentKey === undefined) return null;
    const parts = [sentKey, writes++, userId, agencyId, request.method, request.url, request.body];
    return { key: services.secrets.fingerprint(JSON.stringify(parts)), userId, agencyId };
  };
  const writeAs =
    (userId: string | null): Write<Writing> =>
    (work) =>
      transact(services, (writing) => once(services, writing, keyFor(userId, null), () => work(writing)));

  if (door.who === 'public') return { write: writeAs(null) };
  if (door.who === 'user') {
    const session = await findSession(services, token);
    return { session, write: writeAs(session.user.id) };
  }
  if (door.who === 'key') {
    const { scope, write } = await admitKey(services, token, door);
    const pass: PassByWho['key'] = { scope, write: (work) => write(work, keyFor(null, scope.agency.id)) };
    return pass;
  }
  const credentials = {
    token,
    membershipId: header(request, HEADERS.membership),
    viewAs: header(request, HEADERS.viewAs),
    socketId: header(request, SOCKET_HEADER),
  };
  const { session, scope, write } = await admitMember(services, credentials, door);
  if (scope.viewingAs && request.method !== 'GET') refuseWhileViewing();
  const pass: PassByWho['member'] = {
    session,
    scope,
    write: (work) => write(work, keyFor(session.user.id, scope.agency.id)),
  };
  return pass;
}
