import { randomUUID } from 'node:crypto';
import type { SignedIn } from '@agency/core/accounts/api';
import { DAY_MS } from '@agency/core/calendar/dates';
import { SignJWT } from 'jose';
import type { Writing } from '../access/scope';
import { after, MINUTE_MS } from '../clock';
import type { Services } from '../access/services';
import { accountOf } from './accounts';

const SESSION_MS = 30 * DAY_MS;
const RESET_WINDOW_MS = 30 * MINUTE_MS;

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
