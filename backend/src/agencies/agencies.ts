import { randomInt, randomUUID } from 'node:crypto';
import type { Agency } from '@agency/core/agency/api';
import type { Role } from '@agency/core/accounts/api';
import { monthOf } from '@agency/core/calendar/dates';
import { newInviteCode } from '@agency/core/agency/invite-code';
import { readOnlyDaysLeft } from '@agency/core/agency/subscription';
import { defaultTierFloors } from '@agency/core/tiers/ladder';
import type { Updateable } from 'kysely';
import { enterAgency } from '../access/enter';
import type { Audience, Scope, WriteScope, Writing } from '../access/scope';
import { dayInZone } from '../clock';
import type { Reader } from '../db/database';
import { OWNER_ONLY, pushChange } from '../live/push';
import { currencyOf } from './regions';
import type { AgencyRow, MembershipRow } from '../db/tables/agencies';

export async function unusedInviteCode(db: Reader): Promise<string> {
  const code = newInviteCode((below) => randomInt(below));
  const taken = await db
    .selectFrom('agencies')
    .select('id')
    .where('inviteCode', '=', code)
    .executeTakeFirst();
  return taken ? unusedInviteCode(db) : code;
}

/** Makes the user an active member, reviving their earlier membership if they had one. Checks no seat. */
export async function addMember(scope: WriteScope, userId: string, role: Role): Promise<MembershipRow> {
  const channel = await scope.db
    .selectFrom('threads')
    .select('newest')
    .where('id', '=', scope.agency.id)
    .executeTakeFirst();
  const state = {
    role,
    earlierMessages: channel?.newest ?? 0,
    status: 'active',
    joinedAt: scope.now.toISOString(),
    endedAt: null,
  } as const;
  pushChange(scope, ['agency', 'team'], OWNER_ONLY);
  return scope.db
    .insertInto('memberships')
    .values({ ...state, id: randomUUID(), agencyId: scope.agency.id, userId })
    .onConflict((conflict) => conflict.columns(['agencyId', 'userId']).doUpdateSet(state))
    .returningAll()
    .executeTakeFirstOrThrow();
}

export async function createAgency(
  writing: Writing,
  ownerId: string,
  details: Pick<AgencyRow, 'name' | 'country' | 'timeZone'>,
): Promise<WriteScope & { member: MembershipRow }> {
  const id = randomUUID();
  await writing.db
    .insertInto('agencies')
    .values({
      ...details,
      id,
      ownerId,
      currency: currencyOf(details.country),
      inviteCode: await unusedInviteCode(writing.db),
      portalStatus: 'not_connected',
      tierFloors: JSON.stringify(defaultTierFloors(details.country)),
      carryTargets: 1,
      openMonth: monthOf(dayInZone(writing.now, details.timeZone)),
      rosterVersion: 0,
      createdAt: writing.now.toISOString(),
    })
    .execute();
  const scope = await enterAgency(writing, id);
  return { ...scope, member: await addMember(scope, ownerId, 'owner') };
}

/** `scope.agency` keeps its old values; use `reloaded` for the new ones. */
export async function updateAgency(scope: WriteScope, change: Updateable<AgencyRow>): Promise<void> {
  await scope.db.updateTable('agencies').set(change).where('id', '=', scope.agency.id).execute();
  pushChange(scope, ['agency']);
}

/** Call after any change that a roster shows, so that open apps read it again and cached copies are stale. */
export async function touchRoster(scope: WriteScope, audience?: Audience): Promise<void> {
  await scope.db
    .updateTable('agencies')
    .set((row) => ({ rosterVersion: row('rosterVersion', '+', 1) }))
    .where('id', '=', scope.agency.id)
    .execute();
  pushChange(scope, ['roster'], audience);
}

export function tierFloorsOf({ agency }: Scope): number[] {
  return JSON.parse(agency.tierFloors) as number[];
}

export function agencyReply(scope: Scope & { member: MembershipRow }): Agency {
  const { agency, member, plan } = scope;
  const { id, name, country, timeZone, currency, figuresThrough, portalStatus, lastSyncAt } = agency;
  return {
    ...{ id, name, country, timeZone, currency, figuresThrough, portalStatus, lastSyncAt },
    ...plan,
    readOnlyDaysLeft:
      plan.subscriptionState === 'lapsed_readonly' && plan.locksAt
        ? readOnlyDaysLeft(plan.locksAt, scope.now)
        : null,
    today: scope.today,
    tierFloors: tierFloorsOf(scope),
    carryTargets: agency.carryTargets === 1,
    membershipId: member.id,
    role: member.role,
    deputy: member.deputy === 1,
    ...(member.role === 'owner' && { inviteCode: agency.inviteCode }),
  };
}
