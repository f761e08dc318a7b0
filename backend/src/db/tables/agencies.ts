import type { ActivityKind } from '@agency/core/agency/activity';
import type { PortalStatus } from '@agency/core/agency/api';
import type { Role } from '@agency/core/accounts/api';
import type { Day, Month } from '@agency/core/calendar/dates';
import type { Generated, Selectable } from 'kysely';
import type { Flag } from '../flag';

export interface AgencyRow {
  id: string;
  ownerId: string;
  name: string;
  country: string;
  timeZone: string;
  currency: string;
  inviteCode: string;
  portalStatus: PortalStatus;
  lastSyncAt: string | null;
  figuresThrough: Day | null;
  /** The day on which the agency first had figures. */
  firstFiguresOn: Day | null;
  /** JSON: numbers, ascending from 0. */
  tierFloors: string;
  carryTargets: Flag;
  /** The month that has been rolled into. Earlier ones are closed. */
  openMonth: Month;
  /** Rises with every change to figures, targets, assignments, cover or creators. */
  rosterVersion: number;
  createdAt: string;
}

interface MembershipsTable {
  id: string;
  agencyId: string;
  /** `null` once the account is deleted. The row stays, so what it wrote remains. */
  userId: string | null;
  role: Role;
  /** `removed` cannot rejoin; `left` can. */
  status: 'active' | 'left' | 'removed';
  joinedAt: string;
  endedAt: string | null;
  /** How many messages the Team channel had when they joined. They may not read those. */
  earlierMessages: Generated<number>;
  /** An agent who may upload the daily file. */
  deputy: Generated<Flag>;
  /** A new random number whenever a write gives the agent creators or takes some away. */
  scopeVersion: Generated<number>;
}

export type MembershipRow = Selectable<MembershipsTable>;

export interface AgencyTables {
  agencies: AgencyRow;
  memberships: MembershipsTable;
  activity: {
    id: Generated<number>;
    agencyId: string;
    /** A membership, or `null` for the server or an upload key. */
    actorId: string | null;
    kind: ActivityKind;
    /** JSON */
    details: string;
    at: string;
  };
}
