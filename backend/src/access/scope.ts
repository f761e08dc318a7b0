import type { Entitlement } from '@agency/core/agency/subscription';
import type { Day, Month } from '@agency/core/calendar/dates';
import type { Topic } from '@agency/core/live/api';
import type { Db, Reader } from '../db/database';
import type { AgencyRow, MembershipRow } from '../db/tables/agencies';
import type { UserRow } from '../db/tables/auth';

/** One agency at one instant, as far as the caller may see it. */
export interface Scope {
  db: Reader;
  agency: AgencyRow;
  plan: Entitlement;
  now: Date;
  /** In the agency's time zone. */
  today: Day;
  month: Month;
  /** When set, only this agent's creators, and those whom they cover today, are visible. */
  agentId: string | null;
  /** Who is acting; `null` for a job or an upload key. */
  member: MembershipRow | null;
}

export interface MemberScope extends Scope {
  member: MembershipRow;
  /** The signed-in person. While viewing as an agent this is the owner, and `member` the agent. */
  user: UserRow;
  viewingAs: boolean;
}

/** Whom a change concerns besides the owner: those who may see these creators, or these members. */
export type Audience = { creatorIds: readonly string[] } | { memberIds: readonly string[] };

/** What open apps are told once a transaction has committed. The functions of live/push.ts fill it. */
export interface Changes {
  data: { scope: Scope; topics: readonly Topic[]; audience: Audience | undefined }[];
  /** Memberships and sessions. */
  scopes: Set<string>;
  /** The socket of the app that asked for the write. */
  socketId?: string | undefined;
}

/** Inside a transaction. */
export interface Writing {
  db: Db;
  now: Date;
  changes: Changes;
  /** Runs in the background once the transaction has committed, and never if it fails. */
  afterCommit(effect: () => unknown): void;
  /** Brings an agency into the scope's month. The steps belong to features, so the server lists them. */
  turnMonths(scope: WriteScope): Promise<void>;
}

/** Inside a transaction that holds the agency's row, so an agency's writes run one at a time. */
export type WriteScope<S extends Scope = Scope> = Omit<S, 'db'> & Writing;

/** The agency as one member sees it: whole for the owner, and narrowed to their creators for an agent. */
export function seenBy<S extends Scope>(agency: S, member: MembershipRow): S & { member: MembershipRow } {
  return { ...agency, member, agentId: member.role === 'agent' ? member.id : null };
}

/** The same scope without an agent's limit, for bookkeeping whose result the agent is not shown. */
export function wholeAgency<S extends Scope>(scope: S): S {
  return { ...scope, agentId: null };
}

/** A caller's scope for reading, and their way to write. */
export interface Writer {
  scope: Scope;
  write<Result>(work: (scope: WriteScope) => Promise<Result>): Promise<Result>;
}
