import { randomUUID } from 'node:crypto';
import type { SignedIn } from '@agency/core/accounts/api';
import { DAY_MS } from '@agency/core/calendar/dates';
import { SignJWT } from 'jose';
import type { Writing } from '../access/scope';
import type { Services } from '../access/services';
import type { Session } from '../access/session';
import { after, latestExpiry, MINUTE_MS } from '../clock';
import { pushEnded } from '../live/push';
import { accountOf } from './accounts';

const SESSION_MS = 30 * DAY_MS;
const RESET_WINDOW_MS = 30 * MINUTE_MS;

/** Returns the bearer token: a JWT that names the session's row, so deleting the row revokes it. */
export async function openSession(
  services: Services,
  { db, now }: Writing,
  userId: string,
  { byLink = false } = {},
): Promise<string> {
  const id = randomUUID();
  const expires = after(now, SESSION_MS);
  const mayResetUntil = byLink ? after(now, RESET_WINDOW_MS).toISOString() : null;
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
  byLink = false,
): Promise<SignedIn> {
  const token = await openSession(services, writing, userId, { byLink });
  return { token, ...(await accountOf(writing.db, userId)) };
}

/** Whether the session may set a password without the current one: only a link's session may, for a while. */
export function mayReset({ user, mayResetUntil: until }: Session, now: Date): boolean {
  if (until === null) return false;
  if (user.passwordHash === null) return true;
  return until > now.toISOString() && until <= latestExpiry(now, RESET_WINDOW_MS);
}

export async function endSessions(writing: Writing, userId: string, { except = '' } = {}): Promise<void> {
  const ended = await writing.db
    .deleteFrom('sessions')
    .where('userId', '=', userId)
    .where('id', '!=', except)
    .returning('id')
    .execute();
  pushEnded(
    writing,
    ended.map(({ id }) => id),
  );
}
