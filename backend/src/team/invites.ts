import type { Membership } from '@agency/core/accounts/api';
import { normaliseInviteCode } from '@agency/core/agency/invite-code';
import { planAllows } from '@agency/core/agency/subscription';
import { enterAgency } from '../access/enter';
import type { WriteScope } from '../access/scope';
import { limitGuesses } from '../access/throttle';
import type { Writing } from '../access/scope';
import { logActivity } from '../agencies/activity';
import { addMember, unusedInviteCode, updateAgency } from '../agencies/agencies';
import type { AgencyRow, MembershipRow } from '../db/tables/agencies';
import type { Reader } from '../db/database';
import { refuse } from '../refusal';
import type { Services } from '../access/services';

/** An address is allowed far more, because a whole team may join, and mistype, from one office. */
const WRONG_CODES = { perAccount: 15, perAddress: 100 };

export function limitCodeGuesses<T>(
  services: Services,
  userId: string,
  address: string,
  attempt: () => Promise<T>,
): Promise<T> {
  const allowances = [
    { subject: `invite:user:${userId}`, most: WRONG_CODES.perAccount },
    { subject: `invite:address:${address}`, most: WRONG_CODES.perAddress },
  ];
  return limitGuesses(services, allowances, 'invalid_code', attempt);
}

export async function invitingAgency(db: Reader, typed: string): Promise<Pick<AgencyRow, 'id' | 'name'>> {
  const agency = await db
    .selectFrom('agencies')
    .select(['id', 'name'])
    .where('inviteCode', '=', normaliseInviteCode(typed))
    .executeTakeFirst();
  return agency ?? refuse('invalid_code', 'No agency has this code');
}

/** Takes a seat for the user, unless they already belong. */
async function seatAgent(scope: WriteScope, userId: string): Promise<MembershipRow> {
  const { plan } = scope;
  const earlier = await scope.db
    .selectFrom('memberships')
    .selectAll()
    .where('agencyId', '=', scope.agency.id)
    .where('userId', '=', userId)
    .executeTakeFirst();
  if (earlier?.status === 'active') return earlier;
  if (earlier?.status === 'removed') refuse('removed', 'You were removed. The owner has to allow you back');
  if (!planAllows(plan.subscriptionState, 'paid')) refuse('agency_locked', 'The agency has no active plan');
  if (plan.seatsUsed >= plan.seatsPaid) refuse('agency_full', 'The agency is full: every seat is taken');
  const member = await addMember(scope, userId, 'agent');
  await logActivity({ ...scope, member }, 'joined');
  return member;
}

export async function joinByCode(writing: Writing, userId: string, typed: string): Promise<Membership> {
  const scope = await enterAgency(writing, (await invitingAgency(writing.db, typed)).id);
  // The code may have been replaced while this waited for the agency's lock.
  const { name: agencyName } = await invitingAgency(scope.db, typed);
  const { id, agencyId, role, joinedAt } = await seatAgent(scope, userId);
  return { id, agencyId, agencyName, role, joinedAt };
}

export async function replaceInviteCode(scope: WriteScope): Promise<string> {
  const inviteCode = await unusedInviteCode(scope.db);
  await updateAgency(scope, { inviteCode });
  await logActivity(scope, 'code_changed');
  return inviteCode;
}
