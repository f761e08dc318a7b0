import type { Month } from '@agency/core/calendar/dates';
import type { Person } from '@agency/core/team/api';
import type { Scope } from '../access/scope';
import type { MembershipRow } from '../db/tables/agencies';
import { notFound } from '../refusal';

/** A membership with its person, whose fields are `null` once the account is deleted. */
export type Member = MembershipRow & {
  displayName: string | null;
  email: string | null;
  confirmedAt: string | null;
};

/** Everyone who is or was in the agency, in the order they joined. */
export function listMembers({ db, agency }: Scope): Promise<Member[]> {
  return db
    .selectFrom('memberships')
    .leftJoin('users', 'users.id', 'memberships.userId')
    .selectAll('memberships')
    .select(['displayName', 'email', 'confirmedAt'])
    .where('agencyId', '=', agency.id)
    .orderBy('joinedAt')
    .orderBy('memberships.id')
    .execute();
}

/** The agents that a past month ended with. For any other month, those who are active now. */
export async function agentsOfMonth(scope: Scope, month: Month): Promise<Set<string>> {
  const agencyId = scope.agency.id;
  const agents =
    month < scope.month
      ? scope.db
          .selectFrom('closedTeams')
          .select('agentId as id')
          .where((row) => row.and({ agencyId, month }))
      : scope.db
          .selectFrom('memberships')
          .select('id')
          .where((row) => row.and({ agencyId, role: 'agent', status: 'active' }));
  return new Set((await agents.execute()).map(({ id }) => id));
}

/** Gives a function that names the memberships in a history. */
export async function memberNames(scope: Scope): Promise<(id: string | null | undefined) => Person | null> {
  const names = new Map((await listMembers(scope)).map(({ id, displayName }) => [id, displayName]));
  return (id) => (id ? { id, displayName: names.get(id) ?? null } : null);
}

/** An agent of this agency, of any status unless one is given. */
export async function requireAgent(
  { db, agency }: Scope,
  id: string,
  status?: MembershipRow['status'],
): Promise<MembershipRow> {
  const agent = await db
    .selectFrom('memberships')
    .selectAll()
    .where((row) => row.and({ id, agencyId: agency.id, role: 'agent', ...(status && { status }) }))
    .executeTakeFirst();
  return agent ?? notFound();
}

/** Creators can go to any active member, the owner included, or to nobody. */
export async function requireAssignees(scope: Scope, ids: readonly (string | null)[]): Promise<void> {
  const active = (await listMembers(scope)).filter(({ status }) => status === 'active');
  const allowed = new Set([null, ...active.map(({ id }) => id)]);
  if (!ids.every((id) => allowed.has(id))) notFound();
}
