import { ownerMustChooseFirst, planAllows, type PlanNeed } from '@agency/core/agency/subscription';
import type { MembershipRow } from '../db/tables/agencies';
import { findSession, type Session } from './session';
import type { Reader } from '../db/database';
import { notFound, refuse } from '../refusal';
import type { Services } from './services';
import { enterAgency, readAgency } from './enter';
import { seenBy, type MemberScope, type Scope, type WriteScope } from './scope';
import { once, transact, type RequestKey } from './transact';

export interface MemberDoor {
  /** An `uploader` is the owner or a deputy. A deputy's scope is still an agent's. */
  who: 'member' | 'uploader' | 'owner';
  plan: PlanNeed;
}

export const MEMBER_READS = { who: 'member', plan: 'read' } as const;
export const MEMBER_EDITS = { who: 'member', plan: 'edit' } as const;
export const OWNER_READS = { who: 'owner', plan: 'read' } as const;
export const OWNER_EDITS = { who: 'owner', plan: 'edit' } as const;

/** For a program that holds a key instead of a session. It acts on the whole agency. */
export interface KeyDoor {
  who: 'key';
  plan: PlanNeed;
  /** The agency that a bearer key belongs to, if the key is good. */
  agencyOf(db: Reader, key: string): Promise<string | undefined>;
}

export interface Credentials {
  token: string | undefined;
  membershipId?: string | undefined;
  viewAs?: string | undefined;
  socketId?: string | undefined;
}

/** What a caller holds once past the door. */
interface Admission<S extends Scope> {
  scope: S;
  /** One transaction. Access and plan are checked again once the agency's lock is held. */
  write<T>(work: (scope: WriteScope<S>) => Promise<T>, request?: RequestKey | null): Promise<T>;
}

function requireRole({ role, deputy }: MembershipRow, { who }: MemberDoor): void {
  if (role === 'owner') return;
  if (who === 'owner') refuse('forbidden', 'Only the owner can do this');
  if (who === 'uploader' && !deputy) refuse('forbidden', 'Only the owner or a deputy can do this');
}

function requirePlan(scope: Scope, need: PlanNeed): void {
  const state = scope.plan.subscriptionState;
  if (!planAllows(state, need)) {
    if (state === 'locked') refuse('agency_locked', 'The agency is locked until its owner subscribes again');
    refuse('plan_required', 'This needs an active plan', { state });
  }
  if (scope.member?.role === 'owner' && ownerMustChooseFirst(scope.plan, need)) {
    const message = 'The plan has fewer seats than agents: remove agents or add seats first';
    refuse('plan_required', message, { state, reason: 'choose_agents' });
  }
}

async function namedMembership(db: Reader, userId: string, id: string | undefined): Promise<MembershipRow> {
  const all = await db.selectFrom('memberships').selectAll().where('userId', '=', userId).execute();
  const held = all.filter(({ status }) => status === 'active');
  const message = 'You are not a member of this agency';
  if (id === undefined) {
    if (held.length > 1)
      refuse('invalid_request', 'You belong to several agencies: name a membership in X-Membership');
    return held[0] ?? refuse('no_membership', message);
  }
  const named = all.find((membership) => membership.id === id);
  // A membership's row goes only with its agency.
  return named?.status === 'active'
    ? named
    : refuse('no_membership', message, { reason: named?.status ?? 'deleted' });
}

async function viewedAgent(db: Reader, viewer: MembershipRow, agentId: string): Promise<MembershipRow> {
  if (viewer.role !== 'owner') refuse('forbidden', 'Only the owner can view as an agent');
  const agent = await db
    .selectFrom('memberships')
    .selectAll()
    .where('id', '=', agentId)
    .where('agencyId', '=', viewer.agencyId)
    .where('role', '=', 'agent')
    .where('status', '=', 'active')
    .executeTakeFirst();
  return agent ?? notFound();
}

/** The one way in for people: routes and socket events alike. */
export async function admitMember(
  services: Services,
  { token, membershipId, viewAs, socketId }: Credentials,
  door: MemberDoor,
): Promise<Admission<MemberScope> & { session: Session }> {
  const { reader } = services.database;
  const session = await findSession(services, token);
  const { user } = session;
  const own = await namedMembership(reader, user.id, membershipId);
  const viewingAs = viewAs !== undefined;

  const narrow = <S extends Scope>(agency: S, member: MembershipRow): S & MemberScope => {
    requireRole(member, door);
    const scope = { ...seenBy(agency, member), user, viewingAs };
    requirePlan(scope, door.plan);
    return scope;
  };

  return {
    session,
    scope: narrow(
      await readAgency(services, own.agencyId),
      viewingAs ? await viewedAgent(reader, own, viewAs) : own,
    ),
    write: async (work, request = null) => {
      if (viewingAs) refuseWhileViewing();
      return transact(
        services,
        async (writing) => {
          writing.changes.socketId = socketId;
          const agency = await enterAgency(writing, own.agencyId);
          return once(services, writing, request, async () =>
            work(narrow(agency, await namedMembership(writing.db, user.id, own.id))),
          );
        },
        own.agencyId,
      );
    },
  };
}

export function refuseWhileViewing(): never {
  refuse('view_only', 'Nothing can be changed while viewing as an agent');
}

export async function admitKey(
  services: Services,
  key: string | undefined,
  door: KeyDoor,
): Promise<Admission<Scope>> {
  const agencyOfKey = async (db: Reader): Promise<string> =>
    (key && (await door.agencyOf(db, key))) || refuse('unauthorized', 'This key is not valid');
  const agencyId = await agencyOfKey(services.database.reader);
  const scope = await readAgency(services, agencyId);
  requirePlan(scope, door.plan);
  return {
    scope,
    write: (work, request = null) =>
      transact(
        services,
        async (writing) => {
          const locked = await enterAgency(writing, agencyId);
          await agencyOfKey(writing.db);
          requirePlan(locked, door.plan);
          return once(services, writing, request, () => work(locked));
        },
        agencyId,
      ),
  };
}
