import type { Writing } from '../access/scope';
import type { UserRow } from '../db/tables/auth';
import { createUser, findUser } from './accounts';
import { badLink, consumeSignInLink } from './links';
import { endSessions } from './sessions';

/**
 * The account of whoever has just proved an address with a link. A sign-in link makes one if there is none.
 * Someone else may have registered that address first, so an unconfirmed account loses its password and its
 * sessions.
 */
export async function claimAddress(writing: Writing, token: string): Promise<UserRow> {
  const { db } = writing;
  const now = writing.now.toISOString();
  const { email, locale, purpose } = await consumeSignInLink(writing, token);
  if (purpose === 'magic') {
    const displayName = email.slice(0, email.indexOf('@'));
    await createUser(writing, { email, locale, displayName, confirmedAt: now });
  }
  const taken = await db
    .updateTable('users')
    .set({ confirmedAt: now, passwordHash: null, passwordDroppedAt: now })
    .where('email', '=', email)
    .where('confirmedAt', 'is', null)
    .returningAll()
    .executeTakeFirst();
  if (!taken) return (await findUser(db, email)) ?? badLink();
  await endSessions(writing, taken.id);
  await db.deleteFrom('devices').where('userId', '=', taken.id).execute();
  return taken;
}
