import { DAY_MS } from '@agency/core/calendar/dates';
import type { Language } from '@agency/core/text/languages';
import { takeTry } from '../access/throttle';
import type { Writing } from '../access/scope';
import { transact } from '../access/transact';
import { after, MINUTE_MS } from '../clock';
import { refuse } from '../refusal';
import { hashToken, randomToken } from '../secrets';
import type { Services } from '../access/services';
import { translatorFor } from './labels';
import { createUser, findUser } from './accounts';
import type { AuthTables } from '../db/tables/auth';

type Link = AuthTables['mailLinks'];
type Purpose = Link['purpose'];

const LIFETIME_MS: Record<Purpose, number> = { magic: 15 * MINUTE_MS, confirm: 7 * DAY_MS };
const MAILS_PER_RECIPIENT = 10;
const MAILS_PER_ADDRESS = 100;

interface Recipient {
  email: string;
  locale: Language;
}

/** The token travels in the fragment, which browsers never send to a server or a log. */
export async function issueLink(
  services: Services,
  purpose: Purpose,
  { email, locale }: Recipient,
): Promise<string> {
  const token = randomToken();
  await transact(services, ({ db, now }) => {
    const expiresAt = after(now, LIFETIME_MS[purpose]).toISOString();
    return db
      .insertInto('mailLinks')
      .values({ tokenHash: hashToken(token), purpose, email, locale, expiresAt })
      .execute();
  });
  return `${services.publicUrl}/${purpose}#token=${token}`;
}

export async function mailLink(
  services: Services,
  purpose: Purpose,
  to: Recipient,
  address: string,
): Promise<void> {
  const giveBack = await takeTry(services, [
    { subject: `mail to ${to.email}`, most: MAILS_PER_RECIPIENT },
    { subject: `${purpose} mail from ${address}`, most: MAILS_PER_ADDRESS },
  ]);
  const link = await issueLink(services, purpose, to);
  const t = translatorFor(to.locale);
  try {
    await services.sendMail({
      to: to.email,
      subject: t(`mail.${purpose}.subject`),
      text: t(`mail.${purpose}.body`, { link }),
    });
  } catch (error) {
    services.log.error({ cause: (error as Error).message }, 'Could not send an e-mail');
    await giveBack();
    refuse('mail_unavailable', 'The e-mail could not be sent. Try again shortly');
  }
}

export function badLink(): never {
  refuse('invalid_link', 'This link has expired or was already used');
}

export async function consumeLink({ db, now }: Writing, purpose: Purpose, token: string): Promise<Link> {
  const link = await db
    .deleteFrom('mailLinks')
    .where('tokenHash', '=', hashToken(token))
    .where('purpose', '=', purpose)
    .where('expiresAt', '>', now.toISOString())
    .returningAll()
    .executeTakeFirst();
  return link ?? badLink();
}

/**
 * The id of the account of whoever has just proved an address, made if there is none. Someone else may have
 * registered that address first, so an unconfirmed account loses its password and its sessions.
 */
export async function claimAddress(writing: Writing, { email, locale }: Recipient): Promise<string> {
  const { db, now } = writing;
  const confirmedAt = now.toISOString();
  await createUser(writing, { email, locale, confirmedAt, displayName: email.slice(0, email.indexOf('@')) });
  const user = (await findUser(db, email)) ?? badLink();
  if (user.confirmedAt === null) {
    await db
      .updateTable('users')
      .set({ confirmedAt, passwordHash: null })
      .where('id', '=', user.id)
      .execute();
    await db.deleteFrom('sessions').where('userId', '=', user.id).execute();
  }
  return user.id;
}
