import type { LinkPurpose } from '@agency/core/accounts/api';
import type { Services } from '../access/services';
import { takeTry } from '../access/throttle';
import type { UserRow } from '../db/tables/auth';
import { refuse } from '../refusal';
import { translatorFor } from './labels';
import { issueLink, type Recipient } from './links';

const MAILS_PER_RECIPIENT = 10;
const MAILS_PER_ADDRESS = 100;

/** `noAccount` answers a reset for an unknown address, so that only its owner learns that it is unknown. */
type Letter = LinkPurpose | 'noAccount';

export async function sendLetter(
  services: Services,
  letter: Letter,
  to: Recipient,
  address: string,
): Promise<void> {
  const giveBack = await takeTry(services, [
    { subject: `mail to ${to.email}`, most: MAILS_PER_RECIPIENT },
    {
      subject: `${letter === 'confirm' ? 'confirm' : 'magic'} mail from ${address}`,
      most: MAILS_PER_ADDRESS,
    },
  ]);
  const link =
    letter === 'noAccount' ? `${services.publicUrl}/register` : await issueLink(services, letter, to);
  const t = translatorFor(to.locale);
  try {
    await services.sendMail({
      to: to.email,
      subject: t(`mail.${letter}.subject`),
      text: t(`mail.${letter}.body`, { link }),
    });
  } catch (error) {
    services.log.error({ cause: (error as Error).message }, 'Could not send an e-mail');
    await giveBack();
    refuse('mail_unavailable', 'The e-mail could not be sent. Try again shortly');
  }
}

/** The account remembers whether the last try failed, so that no screen points to a link that never left. */
export async function sendConfirmation(services: Services, user: UserRow, address: string): Promise<void> {
  const remember = (mailFailedAt: string | null): Promise<unknown> =>
    services.database.transact((db) =>
      db.updateTable('users').set({ mailFailedAt }).where('id', '=', user.id).execute(),
    );
  try {
    await sendLetter(services, 'confirm', user, address);
  } catch (error) {
    await remember(services.clock().toISOString());
    throw error;
  }
  if (user.mailFailedAt !== null) await remember(null);
}
