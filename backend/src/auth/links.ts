import type { LinkPurpose } from '@agency/core/accounts/api';
import { DAY_MS } from '@agency/core/calendar/dates';
import type { Language } from '@agency/core/text/languages';
import type { Writing } from '../access/scope';
import type { Services } from '../access/services';
import { transact } from '../access/transact';
import { after, latestExpiry, MINUTE_MS } from '../clock';
import type { Reader } from '../db/database';
import type { AuthTables } from '../db/tables/auth';
import { refuse } from '../refusal';
import { hashToken, randomToken } from '../secrets';

type Link = AuthTables['mailLinks'];

const KINDS: Record<LinkPurpose, { page: string; lifetimeMs: number }> = {
  magic: { page: 'magic', lifetimeMs: 15 * MINUTE_MS },
  reset: { page: 'magic', lifetimeMs: 15 * MINUTE_MS },
  confirm: { page: 'confirm', lifetimeMs: 7 * DAY_MS },
};

export interface Recipient {
  email: string;
  locale: Language;
}

/** The token travels in the fragment, which browsers never send to a server or a log. */
export async function issueLink(
  services: Services,
  purpose: LinkPurpose,
  { email, locale }: Recipient,
): Promise<string> {
  const token = randomToken();
  const { page, lifetimeMs } = KINDS[purpose];
  await transact(services, ({ db, now }) => {
    const expiresAt = after(now, lifetimeMs).toISOString();
    return db
      .insertInto('mailLinks')
      .values({ tokenHash: hashToken(token), purpose, email, locale, expiresAt })
      .execute();
  });
  return `${services.publicUrl}/${page}#token=${token}`;
}

export function badLink(): never {
  refuse('invalid_link', 'This link has expired or was already used');
}

export async function findLink(db: Reader, now: Date, token: string): Promise<Link> {
  const row = db.selectFrom('mailLinks').selectAll().where('tokenHash', '=', hashToken(token));
  const link = (await row.executeTakeFirst()) ?? badLink();
  const { expiresAt, purpose } = link;
  const isLive = expiresAt > now.toISOString() && expiresAt <= latestExpiry(now, KINDS[purpose].lifetimeMs);
  return isLive ? link : badLink();
}

/** Ends every link that signs in to the address, and returns their hashes. */
export async function endSignInLinks({ db }: Writing, email: string): Promise<string[]> {
  const ended = await db
    .deleteFrom('mailLinks')
    .where('email', '=', email)
    .where('purpose', '!=', 'confirm')
    .returning('tokenHash')
    .execute();
  return ended.map(({ tokenHash }) => tokenHash);
}

/** Using one link ends the address's others, so an older one that is left in an inbox opens nothing. */
export async function consumeSignInLink(writing: Writing, token: string): Promise<Link> {
  const link = await findLink(writing.db, writing.now, token);
  return (await endSignInLinks(writing, link.email)).includes(link.tokenHash) ? link : badLink();
}

export async function consumeConfirmation({ db, now }: Writing, token: string, email: string): Promise<void> {
  const link = await findLink(db, now, token);
  if (link.purpose !== 'confirm') badLink();
  if (link.email !== email) {
    refuse('invalid_link', `This link is for ${link.email}. Sign in with that address to confirm it`, {
      email: link.email,
    });
  }
  await db.deleteFrom('mailLinks').where('tokenHash', '=', link.tokenHash).execute();
}
