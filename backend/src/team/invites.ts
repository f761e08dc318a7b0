import type { Membership } from '@agency/core/accounts/api';
import { DEMO_DOMAIN } from '@agency/core/agency/demo';
import { normaliseInviteCode } from '@agency/core/agency/invite-code';
import { planAllows } from '@agency/core/agency/subscription';
import { enterAgency } from '../access/enter';
import type { WriteScope, Writing } from '../access/scope';
import { limitGuesses } from '../access/throttle';
import { logActivity } from '../agencies/activity';
import { addMember, unusedInviteCode, updateAgency } from '../agencies/agencies';
import type { AgencyRow, MembershipRow } from '../db/tables/agencies';
import type { UserRow } from '../db/tables/auth';
import { setBonusRule } from '../bonus/rules';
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

async function invitingAgency(db: Reader, typed: string): Promise<Pick<AgencyRow, 'id' | 'name'>> {
  const agency = await db
    .selectFrom('agencies')
    .select(['id', 'name'])
    .where('inviteCode', '=', normaliseInviteCode(typed))
    .executeTakeFirst();
  return agency ?? refuse('invalid_code', 'No agency has this code');
}

function membershipIn(db: Reader, agencyId: string, userId: string): Promise<MembershipRow | undefined> {
  return db
    .selectFrom('memberships')
    .selectAll()
    .where((row) => row.and({ agencyId, userId }))
    .executeTakeFirst();
}

function describe({ id, agencyId, role, joinedAt }: MembershipRow, agencyName: string): Membership {
  return { id, agencyId, agencyName, role, joinedAt };
}

export async function previewInvite(
  db: Reader,
  userId: string,
  typed: string,
): Promise<{ agencyName: string; membership?: Membership }> {
  const { id, name } = await invitingAgency(db, typed);
  const own = await membershipIn(db, id, userId);
  return { agencyName: name, ...(own?.status === 'active' && { membership: describe(own, name) }) };
}

/** Takes a seat for the user, unless they already belong. */
async function seatAgent(scope: WriteScope, user: UserRow): Promise<MembershipRow> {
  const { plan } = scope;
  const earlier = await membershipIn(scope.db, scope.agency.id, user.id);
  if (earlier?.status === 'active') return earlier;
  // Anyone who opens the demo is that account, so it must never get into a real agency.
  if (user.email.endsWith(`@${DEMO_DOMAIN}`)) refuse('demo_account', 'A demo account cannot join an agency');
  if (earlier?.status === 'removed') refuse('removed', 'You were removed. The owner has to allow you back');
  if (!planAllows(plan.subscriptionState, 'paid')) refuse('agency_locked', 'The agency has no active plan');
  if (plan.seatsUsed >= plan.seatsPaid) refuse('agency_full', 'The agency is full: every seat is taken');
  const member = await addMember(scope, user.id, 'agent');
  await logActivity({ ...scope, member }, 'joined');
  // Someone who comes back starts afresh: the owner decides on their bonus again.
  if (earlier) await setBonusRule(scope, member.id, null);
  return member;
}

export async function joinByCode(writing: Writing, user: UserRow, typed: string): Promise<Membership> {
  const scope = await enterAgency(writing, (await invitingAgency(writing.db, typed)).id);
  // The code may have been replaced while this waited for the agency's lock.
  const { name } = await invitingAgency(scope.db, typed);
  return describe(await seatAgent(scope, user), name);
}

export async function replaceInviteCode(scope: WriteScope): Promise<string> {
  const inviteCode = await unusedInviteCode(scope.db);
  await updateAgency(scope, { inviteCode });
  await logActivity(scope, 'code_changed');
  return inviteCode;
}
