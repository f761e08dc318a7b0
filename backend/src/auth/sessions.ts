import { randomUUID } from 'node:crypto';
import type { SignedIn } from '@agency/core/api/auth';
import { DAY_MS } from '@agency/core/calendar';
import { jwtVerify, SignJWT } from 'jose';
import type { Writing } from '../access/transact';
import { after, MINUTE_MS } from '../clock';
import { refuse } from '../refusal';
import type { Services } from '../services';
import { accountOf } from './accounts';
import type { UserRow } from './tables';

const SESSION_MS = 30 * DAY_MS;
const RESET_WINDOW_MS = 30 * MINUTE_MS;

export interface Session {
  id: string;
  user: UserRow;
  mayResetUntil: string | null;
}

/** Returns the bearer token: a JWT that names the session's row, so deleting the row revokes it. */
export async function openSession(
  services: Services,
  { db, now }: Writing,
  userId: string,
  { mayReset = false } = {},
): Promise<string> {
  const id = randomUUID();
  const expires = after(now, SESSION_MS);
  const mayResetUntil = mayReset ? after(now, RESET_WINDOW_MS).toISOString() : null;
  await db
    .insertInto('sessions')
    .values({ id, userId, mayResetUntil, expiresAt: expires.toISOString() })
    .execute();
  return new SignJWT()
    .setProtectedHeader({ alg: 'HS256' })
    .setJti(id)
    .setSubject(userId)
    .setExpirationTime(expires)
    .sign(services.secrets.sessionKey);
}

export async function signIn(
  services: Services,
  writing: Writing,
  userId: string,
  mayReset = false,
): Promise<SignedIn> {
  const token = await openSession(services, writing, userId, { mayReset });
  return { token, ...(await accountOf(writing.db, userId)) };
}

function signedOut(): never {
  refuse('unauthorized', 'Sign in first');
}

export async function findSession(services: Services, token: string | undefined): Promise<Session> {
  const options = { algorithms: ['HS256'], currentDate: services.clock() };
  const { payload } = await jwtVerify(token ?? signedOut(), services.secrets.sessionKey, options).catch(
    signedOut,
  );
  const id = payload.jti ?? signedOut();
  const row = await services.database.reader
    .selectFrom('sessions')
    .innerJoin('users', 'users.id', 'sessions.userId')
    .selectAll('users')
    .select('mayResetUntil')
    .where('sessions.id', '=', id)
    .executeTakeFirst();
  const { mayResetUntil, ...user } = row ?? signedOut();
  return { id, user, mayResetUntil };
}
