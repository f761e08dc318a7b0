import { enterAgency } from '../access/enter';
import type { Writing } from '../access/scope';
import { endSessions } from '../auth/sessions';
import type { UserRow } from '../db/tables/auth';
import { refuse } from '../refusal';
import { endMembership } from '../team/departures';

/** The user's memberships stay behind without a name, so that what they wrote remains with the agency. */
export async function deleteAccount(writing: Writing, user: UserRow): Promise<void> {
  const { db } = writing;
  // Changing a unique column locks the row against new references, so a join that is under way either shows below or fails.
  await db.updateTable('users').set({ email: user.id }).where('id', '=', user.id).execute();
  const held = await db
    .selectFrom('memberships')
    .select(['id', 'agencyId', 'role'])
    .where('userId', '=', user.id)
    .where('status', '=', 'active')
    .orderBy('agencyId')
    .execute();
  if (held.some(({ role }) => role === 'owner'))
    refuse('owns_agency', 'Delete the agencies that you own first');
  for (const { id, agencyId } of held) await endMembership(await enterAgency(writing, agencyId), id, 'left');
  await endSessions(writing, user.id);
  await db.deleteFrom('mailLinks').where('email', '=', user.email).execute();
  await db.deleteFrom('users').where('id', '=', user.id).execute();
}
